"use client";

import type { ReactNode } from "react";
import { CentredCard } from "@/components/layout/centred-card";
import DashboardError from "./dashboard/error";

export default function RootError({ reset }: { reset: () => void }): ReactNode {
  return (
    <CentredCard>
      <DashboardError reset={reset} />
    </CentredCard>
  );
}
