import { clsx } from "clsx";
import type { ReactNode } from "react";

export function WaitingCount({ count, className }: { count: number | undefined; className: string }): ReactNode {
  if (!count) return null;
  return (
    <span
      className={clsx(
        "grid h-5 min-w-5 place-items-center rounded-full bg-bg-brand-solid px-x1_5 t2-bold text-fg-neutral-inverted tabular-nums",
        className,
      )}
    >
      {count}
      <span className="sr-only"> waiting</span>
    </span>
  );
}
