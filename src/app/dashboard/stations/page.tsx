import { formatStopwatch, SECOND } from "@houselights/core/common/time";
import { ChefHat } from "lucide-react";
import type { Metadata } from "next";
import type { ReactNode } from "react";
import { staffWhoMay } from "@/actions/support/current-staff";
import { RefreshOn } from "@/components/live/live-topics";
import { type Column, DataTable } from "@/components/ui/data-table";
import { EmptyHint } from "@/components/ui/empty-hint";
import { PageHeading } from "@/components/ui/page-heading";
import { Panel } from "@/components/ui/panel";
import { Tag } from "@/components/ui/tag";
import { listStationLoads, type StationLoad } from "@/lib/kitchen/station-loads";
import { AddStation, StationActions } from "./_components/station-forms";

export const metadata: Metadata = { title: "Stations" };

function describeWait(seconds: number): string {
  return `${seconds % 60 === 0 ? seconds / 60 : formatStopwatch(seconds * SECOND)} min`;
}

function ScreensTag({ screens, screensOnline }: StationLoad): ReactNode {
  if (screens === 0) return <Tag tint="warning">No screen</Tag>;
  if (screensOnline === screens) return <Tag tint="positive">{screens} online</Tag>;
  return <Tag tint="critical">{screensOnline === 0 ? "Offline" : `${screensOnline} of ${screens} online`}</Tag>;
}

const COLUMNS: Column<StationLoad>[] = [
  { heading: "Station", cell: ({ name }) => <b className="wrap-anywhere">{name}</b> },
  { heading: "Screens", cell: (station) => <ScreensTag {...station} /> },
  { heading: "Amber from", minor: true, cell: ({ amberAfterSeconds }) => describeWait(amberAfterSeconds) },
  { heading: "Red after", minor: true, cell: ({ redAfterSeconds }) => describeWait(redAfterSeconds) },
  { heading: "Open tickets", minor: true, kind: "number", cell: ({ openTickets }) => openTickets },
  { heading: "Actions", kind: "actions", cell: (station) => <StationActions station={station} /> },
];

export default async function StationsPage(): Promise<ReactNode> {
  const stations = await listStationLoads(await staffWhoMay("kitchen.manage"));
  const hint = "Add one for each place that makes things, such as Grill or Bar.";
  return (
    <>
      <RefreshOn topics={["screens", "tickets", "menu"]} />
      <PageHeading title="Stations" description="Where things are made. Each gets its own tickets on its own screens.">
        <AddStation />
      </PageHeading>
      <Panel flush>
        <DataTable
          label="Stations"
          rows={stations}
          rowKey={({ id }) => id}
          onPhone={["Station", "Screens", "Actions"]}
          columns={COLUMNS}
          empty={<EmptyHint icon={ChefHat} title="No stations yet" hint={hint} />}
        />
      </Panel>
    </>
  );
}
