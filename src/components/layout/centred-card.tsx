import type { ReactNode } from "react";
import { Mark } from "./mark";

interface CentredCardProps {
  title?: string;
  description?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of every page outside the dashboard. */
export function CentredCard({ title, description, footer, children }: CentredCardProps): ReactNode {
  return (
    <main className="flex min-h-dvh flex-col items-center justify-center gap-x6 bg-bg-layer-basement px-x4 py-x10">
      <p className="flex items-center gap-x2_5 t8-bold">
        <Mark size={36} /> Houselights
      </p>
      <div className="w-full max-w-md rounded-r4 bg-bg-layer-default p-x6 sm:p-x8">
        {title && (
          <div className="mb-x6">
            <h1 className="t9-bold">{title}</h1>
            <p className="mt-x1 text-fg-neutral-muted">{description}</p>
          </div>
        )}
        {children}
      </div>
      {footer && <div className="max-w-md text-center text-fg-neutral-muted">{footer}</div>}
    </main>
  );
}
