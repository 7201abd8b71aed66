import { type DateRange, daysUpTo } from "@houselights/core/reports/range";
import Form from "next/form";
import type { ReactNode } from "react";
import { Button } from "@/components/ui/button";
import { ListToolbar } from "@/components/ui/list-controls";
import { RangePills } from "./range-pills";

const PRESET_DAYS = { "7 days": 7, "30 days": 30, "90 days": 90, "12 months": 365 };
const BOUNDS = [
  ["from", "From"],
  ["to", "To"],
] as const;

export function RangePicker({ range, today }: { range: DateRange; today: string }): ReactNode {
  const presets = Object.entries(PRESET_DAYS).map(([label, days]) => ({ label, ...daysUpTo(today, days) }));
  return (
    <ListToolbar>
      <RangePills presets={presets} chosen={range} />
      <Form
        key={range.from + range.to}
        action="/dashboard/reports"
        prefetch={false}
        className="flex flex-wrap items-center gap-x2 max-sm:*:w-full xl:ml-auto"
      >
        {BOUNDS.map(([name, label]) => (
          <label
            key={name}
            className="flex h-10 items-center justify-between gap-x2 rounded-r2 bg-bg-neutral-weak px-x3 pointer-coarse:h-11"
          >
            <span className="text-fg-neutral-muted">{label}</span>
            <input type="date" name={name} required defaultValue={range[name]} className="t4-medium" />
          </label>
        ))}
        <Button type="submit" look="dark">
          Show
        </Button>
      </Form>
    </ListToolbar>
  );
}
