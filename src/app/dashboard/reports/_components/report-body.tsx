import type { DateRange } from "@houselights/core/reports/range";
import { totalOf } from "@houselights/core/reports/totals";
import { formatMoney } from "@houselights/core/venues/formats";
import { Ticket } from "lucide-react";
import type { ReactNode } from "react";
import { DataTable } from "@/components/ui/data-table";
import { EmptyHint } from "@/components/ui/empty-hint";
import { FigureTiles } from "@/components/ui/figure-tiles";
import { Panel } from "@/components/ui/panel";
import { readReport } from "@/lib/reports/report";
import type { Actor } from "@/lib/venues/actor";
import { ChartPanel } from "./chart-panel";
import { chartsOf } from "./report-charts";
import { doorFigures, kitchenFigure } from "./report-figures";

export async function ReportBody({ staff, range }: { staff: Actor; range: DateRange }): Promise<ReactNode> {
  const report = await readReport(staff, range);
  const charts = chartsOf(report, staff.venue);
  const { byProduct } = report.sales;
  const takings = {
    label: "Visits and packs",
    value: formatMoney(totalOf(byProduct, "takenMinor"), staff.venue),
    note: `${totalOf(byProduct, "sold").toLocaleString("en")} sold`,
  };
  return (
    <div className="grid grid-cols-1 gap-x5">
      <FigureTiles figures={[...doorFigures(report), takings, kitchenFigure(report)]} />
      <ChartPanel title="Check-ins by day" description="Guests let in, at a kiosk or by staff." data={charts.days} />
      <div className="grid grid-cols-1 gap-x5 xl:grid-cols-2">
        <ChartPanel title="Check-ins by hour" description="Added up over these dates." data={charts.hours} />
        <ChartPanel
          title="Ticket times by station"
          description="Minutes from the till to the last bump."
          data={charts.stations}
        />
        <ChartPanel
          title="Visits and packs sold"
          description="On the day that they were paid for."
          data={charts.sales}
        />
        <Panel flush title="Sales by product" description="Each friend on an order counts as one sold.">
          <DataTable
            label="Products sold"
            rows={byProduct}
            rowKey={({ id }) => id}
            empty={
              <EmptyHint
                icon={Ticket}
                title="Nothing sold on these dates"
                hint="An order counts once it is marked paid."
              />
            }
            columns={[
              { heading: "Product", cell: ({ name }) => <b className="wrap-anywhere">{name}</b> },
              { heading: "Sold", kind: "number", cell: ({ sold }) => sold.toLocaleString("en") },
              { heading: "Taken", kind: "number", cell: ({ takenMinor }) => formatMoney(takenMinor, staff.venue) },
            ]}
          />
        </Panel>
      </div>
    </div>
  );
}
