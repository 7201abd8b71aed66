import type { ReactNode } from "react";

export function Mark({ size }: { size: number }): ReactNode {
  return <img src="/icon.svg" alt="" width={size} height={size} className="shrink-0" />;
}
