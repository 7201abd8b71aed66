import type { ReactNode } from "react";
import { CentredCard } from "@/components/layout/centred-card";
import DashboardNotFound from "./dashboard/not-found";

export default function NotFound(): ReactNode {
  return (
    <CentredCard>
      <DashboardNotFound />
    </CentredCard>
  );
}
