import { formatStopwatch } from "@houselights/core/common/time";
import { counted } from "@houselights/core/common/wording";
import { totalOf } from "@houselights/core/reports/totals";
import type { Figure } from "@/components/ui/figure-tiles";
import { averageTicketTime } from "@/lib/reports/kitchen";
import type { Report } from "@/lib/reports/report";

export function doorFigures({ door }: Report): Figure[] {
  return [
    { label: "Check-ins", value: totalOf(door.byDay, "admitted").toLocaleString("en"), note: "Guests let in" },
    { label: "Referrals", value: totalOf(door.byDay, "referred").toLocaleString("en"), note: "Sent to staff" },
  ];
}

export function kitchenFigure({ stations }: Report): Figure {
  const average = averageTicketTime(stations);
  const label = "Kitchen time";
  return average === undefined
    ? { label, value: "–", note: "No tickets bumped" }
    : { label, value: formatStopwatch(average), note: `Average of ${counted(totalOf(stations, "tickets"), "ticket")}` };
}
