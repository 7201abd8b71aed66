import { ArrowLeft } from "lucide-react";
import type { ReactNode } from "react";
import { Link } from "./link";

interface PageHeadingProps {
  title: string;
  description?: ReactNode;
  back?: { href: string; label: string };
  /** The page's actions, with the main one last. */
  children?: ReactNode;
}

export function PageHeading({ title, description, back, children }: PageHeadingProps): ReactNode {
  return (
    <div className="mb-x6 md:mb-x8 print:hidden">
      {back && (
        <Link
          href={back.href}
          className="mb-x1 inline-flex h-8 items-center gap-x1 t4-medium text-fg-neutral-muted hover:text-fg-neutral"
        >
          <ArrowLeft className="size-4" />
          {back.label}
        </Link>
      )}
      <div className="flex flex-wrap items-end justify-between gap-x4">
        <div className="min-w-0 grow basis-64">
          <h1 className="t8-bold md:t10-bold">{title}</h1>
          {description && <p className="mt-x1 text-fg-neutral-muted md:t5-regular">{description}</p>}
        </div>
        {children && <div className="flex flex-wrap items-center gap-x2">{children}</div>}
      </div>
    </div>
  );
}
