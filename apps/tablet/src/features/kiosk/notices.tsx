import ConciergeBell from "lucide-react-native/icons/concierge-bell";
import type { ReactNode } from "react";
import { Statement } from "~/design/statement";

export function OneMoment(): ReactNode {
  return <Statement icon="spinner" tint="brand" title="One moment" />;
}

export function SeeDesk(): ReactNode {
  return (
    <Statement
      icon={ConciergeBell}
      tint="warning"
      title="Please see the front desk"
      detail="Our staff will be glad to help you there."
    />
  );
}
