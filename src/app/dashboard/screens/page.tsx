import { TabletSmartphone } from "lucide-react";
import type { Metadata } from "next";
import type { ReactNode } from "react";
import { staffWhoMay } from "@/actions/support/current-staff";
import { RefreshOn } from "@/components/live/live-topics";
import { EmptyHint } from "@/components/ui/empty-hint";
import { PageHeading } from "@/components/ui/page-heading";
import { Panel } from "@/components/ui/panel";
import { listAssignmentChoices, listScreens } from "@/lib/screens/screens";
import { readVenueSettings } from "@/lib/venues/settings";
import { PairScreen } from "./_components/pair-screen";
import { ReplacementFlow } from "./_components/replace-tablet";
import { ScreenCard } from "./_components/screen-card";

export const metadata: Metadata = { title: "Screens" };

export default async function ScreensPage(): Promise<ReactNode> {
  const staff = await staffWhoMay("screens.manage");
  const [{ items: screens }, choices, { hasStaffPin }] = await Promise.all([
    listScreens(staff),
    listAssignmentChoices(staff),
    readVenueSettings(staff),
  ]);
  return (
    <ReplacementFlow>
      <RefreshOn topics={["screens"]} />
      <PageHeading title="Screens" description="Every tablet in your venue, its job, and how it is doing.">
        <PairScreen hasStaffPin={hasStaffPin} choices={choices} />
      </PageHeading>
      {screens.length === 0 ? (
        <Panel flush>
          <EmptyHint
            icon={TabletSmartphone}
            title="No screens yet"
            hint="Open Houselights on a tablet, then choose “Pair a screen”."
          />
        </Panel>
      ) : (
        <div className="grid grid-cols-1 gap-x5 xl:grid-cols-2">
          {screens.map((screen) => (
            <ScreenCard key={screen.deviceId} screen={screen} choices={choices} region={staff.venue} />
          ))}
        </div>
      )}
    </ReplacementFlow>
  );
}
