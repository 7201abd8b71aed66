import type { ReactNode } from "react";

export default function DashboardLoading(): ReactNode {
  return (
    <div role="status" aria-label="Loading" className="*:bg-bg-neutral-weak motion-safe:animate-pulse">
      <div className="h-9 w-48 rounded-r2" />
      <div className="mt-x2 h-5 w-80 max-w-full rounded-r2" />
      <div className="mt-x8 h-80 rounded-r4" />
    </div>
  );
}
