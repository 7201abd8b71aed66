import { formatStopwatch } from "@houselights/core/common/time";
import { formatMoney, type Region } from "@houselights/core/venues/formats";
import { ChefHat, ReceiptText } from "lucide-react";
import type { ReactNode } from "react";
import { DataTable } from "@/components/ui/data-table";
import { EmptyHint } from "@/components/ui/empty-hint";
import { Panel } from "@/components/ui/panel";
import type { Today } from "@/lib/reports/report";

export function SalesPanel({ today: { sales, tillMinor }, region }: { today: Today; region: Region }): ReactNode {
  const lines = sales.byProduct.map(({ id, name, sold, takenMinor }) => ({
    id,
    what: `${sold} × ${name}`,
    takenMinor,
  }));
  if (tillMinor > 0) lines.push({ id: "till", what: "Food and drink at the till", takenMinor: tillMinor });
  return (
    <Panel flush title="Sold today">
      <DataTable
        label="Today's sales"
        rows={lines}
        rowKey={({ id }) => id}
        columns={[
          { heading: "What", cell: ({ what }) => <span className="wrap-anywhere">{what}</span> },
          { heading: "Taken", kind: "number", cell: ({ takenMinor }) => formatMoney(takenMinor, region) },
        ]}
        empty={
          <EmptyHint icon={ReceiptText} title="No sales yet" hint="Paid visits, packs and till orders add up here." />
        }
      />
    </Panel>
  );
}

export function KitchenPanel({ stations }: Pick<Today, "stations">): ReactNode {
  return (
    <Panel flush title="Kitchen today">
      <DataTable
        label="Today's ticket times"
        rows={stations}
        rowKey={({ id }) => id}
        columns={[
          { heading: "Station", cell: ({ name }) => <span className="wrap-anywhere">{name}</span> },
          { heading: "Tickets", kind: "number", cell: ({ tickets }) => tickets.toLocaleString("en") },
          { heading: "Average", kind: "number", cell: ({ average }) => formatStopwatch(average) },
          {
            heading: "9 in 10 within",
            kind: "number",
            minor: true,
            cell: ({ ninthDecile }) => formatStopwatch(ninthDecile),
          },
        ]}
        empty={
          <EmptyHint
            icon={ChefHat}
            title="No tickets bumped yet"
            hint="Each station's times show here once its cooks bump a ticket."
          />
        }
      />
    </Panel>
  );
}
