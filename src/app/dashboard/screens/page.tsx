import type { Screen } from "@houselights/core/screens/schemas";
import { formatDateTime } from "@houselights/core/venues/formats";
import { SCREEN_ROLE_NAMES } from "@houselights/core/venues/permissions";
import { TabletSmartphone } from "lucide-react";
import type { Metadata } from "next";
import type { ReactNode } from "react";
import { unpairScreenAction } from "@/actions/screens";
import { staffWhoMay } from "@/actions/support/current-staff";
import { RefreshOn } from "@/components/live/live-topics";
import { ActionButton } from "@/components/ui/action-button";
import { Aside, DataTable } from "@/components/ui/data-table";
import { EmptyHint } from "@/components/ui/empty-hint";
import { PageHeading } from "@/components/ui/page-heading";
import { Panel } from "@/components/ui/panel";
import { Tag } from "@/components/ui/tag";
import { type AssignmentChoices, listAssignmentChoices, listScreens } from "@/lib/screens/screens";
import { readVenueSettings } from "@/lib/venues/settings";
import { PairScreen } from "./_components/pair-screen";
import { EditScreen } from "./_components/screen-form";

export const metadata: Metadata = { title: "Screens" };

function describeAssignment({ stationId, leagueIds }: Screen, { stations, leagues }: AssignmentChoices): string {
  const assigned = [...stations, ...leagues].filter(({ id }) => id === stationId || leagueIds.includes(id));
  return assigned.map(({ name }) => name).join(", ");
}

export default async function ScreensPage(): Promise<ReactNode> {
  const staff = await staffWhoMay("screens.manage");
  const [screens, choices, { hasStaffPin }] = await Promise.all([
    listScreens(staff),
    listAssignmentChoices(staff),
    readVenueSettings(staff),
  ]);
  return (
    <>
      <RefreshOn topics={["screens"]} />
      <PageHeading title="Screens" description="Every tablet in your venue, and the job that it does.">
        <PairScreen hasStaffPin={hasStaffPin} choices={choices} />
      </PageHeading>
      <Panel flush>
        <DataTable
          label="Screens"
          rows={screens.items}
          rowKey={({ deviceId }) => deviceId}
          empty={
            <EmptyHint
              icon={TabletSmartphone}
              title="No screens yet"
              hint="Open Houselights on a tablet, then choose “Pair a screen”."
            />
          }
          columns={[
            { heading: "Screen", cell: ({ name }) => <b className="wrap-anywhere">{name}</b> },
            {
              heading: "Role",
              cell: (screen) => (
                <>
                  {SCREEN_ROLE_NAMES[screen.role]}
                  <Aside>{describeAssignment(screen, choices)}</Aside>
                </>
              ),
            },
            {
              heading: "Status",
              cell: ({ online }) => <Tag tint={online ? "positive" : "critical"}>{online ? "Online" : "Offline"}</Tag>,
            },
            {
              heading: "Last seen",
              minor: true,
              cell: ({ online, lastSeenAt }) => (online ? "Now" : formatDateTime(lastSeenAt, staff.venue)),
            },
            {
              heading: "Actions",
              kind: "actions",
              cell: (screen) => (
                <>
                  <EditScreen screen={screen} choices={choices} />
                  <ActionButton
                    size="small"
                    action={unpairScreenAction}
                    input={{ id: screen.deviceId }}
                    done="Screen unpaired"
                    confirm={{
                      title: `Unpair ${screen.name}?`,
                      description: "The tablet forgets your venue, along with anything that it hasn't sent yet.",
                      label: "Unpair",
                    }}
                  >
                    Unpair
                  </ActionButton>
                </>
              ),
            },
          ]}
        />
      </Panel>
    </>
  );
}
