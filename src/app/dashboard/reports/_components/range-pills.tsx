"use client";

import type { DateRange } from "@houselights/core/reports/range";
import type { ReactNode } from "react";
import { Link } from "@/components/ui/link";
import { pillStyles } from "@/components/ui/list-controls";

interface RangePillsProps {
  presets: (DateRange & { label: string })[];
  chosen: DateRange;
}

export function RangePills({ presets, chosen }: RangePillsProps): ReactNode {
  return (
    <nav aria-label="Date range" className="flex flex-wrap gap-x1_5">
      {presets.map(({ label, from, to }) => {
        const isChosen = from === chosen.from && to === chosen.to;
        return (
          <Link key={label} href={{ query: { from, to } }} aria-current={isChosen} className={pillStyles(isChosen)}>
            {label}
          </Link>
        );
      })}
    </nav>
  );
}
