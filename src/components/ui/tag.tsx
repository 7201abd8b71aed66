import { clsx } from "clsx";
import type { ReactNode } from "react";

export const TINTS = {
  neutral: "bg-bg-neutral-weak text-fg-neutral-muted",
  brand: "bg-bg-brand-weak text-fg-brand-contrast",
  positive: "bg-bg-positive-weak text-fg-positive-contrast",
  warning: "bg-bg-warning-weak text-fg-warning-contrast",
  critical: "bg-bg-critical-weak text-fg-critical-contrast",
} as const;

export type Tint = keyof typeof TINTS;

/** A status, always in words as well as colour. */
export function Tag({ tint = "neutral", children }: { tint?: Tint; children: ReactNode }): ReactNode {
  return (
    <span
      className={clsx(
        "inline-flex h-6 shrink-0 items-center gap-x1 rounded-r1_5 px-x2 t2-bold whitespace-nowrap [&_svg]:size-3.5",
        TINTS[tint],
      )}
    >
      {children}
    </span>
  );
}
