import type { ReactNode } from "react";
import { RowLink } from "@/components/ui/link";

interface GuestLinkProps {
  id: string;
  /** Null for a guest who has been erased. */
  name: string | null;
  needsTerms?: boolean;
}

export function GuestLink({ id, name, needsTerms }: GuestLinkProps): ReactNode {
  if (name === null) return <span className="text-fg-neutral-muted">Erased guest</span>;
  return (
    <span className="inline-flex max-w-xs flex-wrap items-center gap-x-x2 gap-y-x1">
      <RowLink href={`/dashboard/guests/${id}`}>{name}</RowLink>
      {needsTerms && <span className="t2-medium text-fg-warning">Terms not accepted</span>}
    </span>
  );
}
