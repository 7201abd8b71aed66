import { clsx } from "clsx";
import { CircleAlert, Info } from "lucide-react";
import type { ReactNode } from "react";
import { type Tint, TINTS } from "./tag";

export function Callout({ tint = "neutral", children }: { tint?: Tint; children: ReactNode }): ReactNode {
  const isTrouble = tint === "critical" || tint === "warning";
  const Icon = isTrouble ? CircleAlert : Info;
  return (
    <div
      role={isTrouble ? "alert" : undefined}
      className={clsx("flex gap-x2 rounded-r3 p-x3_5 t4-medium", TINTS[tint])}
    >
      <Icon className="mt-px size-4 shrink-0" />
      <div className="min-w-0">{children}</div>
    </div>
  );
}
