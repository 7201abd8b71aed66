import type { LucideIcon } from "lucide-react";
import type { ReactNode } from "react";

interface EmptyHintProps {
  icon: LucideIcon;
  title: string;
  /** What to do next. */
  hint: ReactNode;
  /** "h1" when this is the whole page. */
  level?: "h1" | "p";
  children?: ReactNode;
}

export function EmptyHint({ icon: Icon, title, hint, level: Title = "p", children }: EmptyHintProps): ReactNode {
  return (
    <div className="flex flex-col items-center px-x5 py-x10 text-center">
      <div className="grid size-12 place-items-center rounded-r3 bg-bg-neutral-weak text-fg-neutral-muted">
        <Icon className="size-6" />
      </div>
      <Title className="mt-x4 t5-bold">{title}</Title>
      <p className="mt-x1 max-w-sm text-balance text-fg-neutral-muted">{hint}</p>
      {children && <div className="mt-x5 flex flex-wrap justify-center gap-x2">{children}</div>}
    </div>
  );
}
