import type { Problem } from "@houselights/core/imports/schemas";
import type { ReactNode } from "react";
import { Panel } from "@/components/ui/panel";

interface ProblemsPanelProps {
  listed: Problem[];
  count: number;
  advice: string;
  actions?: ReactNode;
}

export function ProblemsPanel({ listed, count, advice, actions }: ProblemsPanelProps): ReactNode {
  if (count === 0) return null;
  const description = count > listed.length ? `${advice} These are the first ${listed.length}.` : advice;
  return (
    <Panel flush title="Rows with problems" count={count} description={description} actions={actions}>
      <ul>
        {listed.map(({ row, message }) => (
          <li key={row} className="flex gap-x-x4 border-t px-x5 py-x3 max-sm:flex-col">
            <span className="w-22 shrink-0 font-bold tabular-nums">Row {row}</span>
            <span className="min-w-0">{message}</span>
          </li>
        ))}
      </ul>
    </Panel>
  );
}
