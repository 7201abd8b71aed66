import type { ReactNode } from "react";

export function TeamName({ colour, children }: { colour: string; children: ReactNode }): ReactNode {
  return (
    <span className="flex min-w-0 items-center gap-x2 font-bold">
      <span className="size-3.5 shrink-0 rounded-r1 border" style={{ backgroundColor: colour }} />
      <span className="wrap-anywhere">{children}</span>
    </span>
  );
}
