import { totalOf } from "@houselights/core/reports/totals";
import { formatMoney } from "@houselights/core/venues/formats";
import type { ReactNode } from "react";
import { FigureTiles } from "@/components/ui/figure-tiles";
import { readAttention } from "@/lib/reports/attention";
import { readToday } from "@/lib/reports/report";
import type { Actor } from "@/lib/venues/actor";
import { doorFigures, kitchenFigure } from "../reports/_components/report-figures";
import { AttentionPanel } from "./attention-panel";
import { KitchenPanel, SalesPanel } from "./today-panels";

export async function TodayOverview({ staff }: { staff: Actor }): Promise<ReactNode> {
  const [today, attention] = await Promise.all([readToday(staff), readAttention(staff)]);
  const takenMinor = totalOf(today.sales.byProduct, "takenMinor") + today.tillMinor;
  return (
    <>
      <FigureTiles
        figures={[
          ...doorFigures(today),
          { label: "Sales", value: formatMoney(takenMinor, staff.venue), note: "Door and till" },
          kitchenFigure(today),
          { label: "Screens online", value: today.screens.online, note: `Of ${today.screens.paired} paired` },
        ]}
      />
      <AttentionPanel attention={attention} />
      <div className="grid grid-cols-1 items-start gap-x5 xl:grid-cols-2">
        <SalesPanel today={today} region={staff.venue} />
        <KitchenPanel stations={today.stations} />
      </div>
    </>
  );
}
