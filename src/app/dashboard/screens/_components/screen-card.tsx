import type { Screen } from "@houselights/core/screens/schemas";
import type { Region } from "@houselights/core/venues/formats";
import { SCREEN_ROLE_NAMES } from "@houselights/core/venues/permissions";
import type { ReactNode } from "react";
import { Panel } from "@/components/ui/panel";
import { Tag } from "@/components/ui/tag";
import type { AssignmentChoices } from "@/lib/screens/screens";
import { HealthFacts } from "./health-facts";
import { ScreenButtons } from "./screen-buttons";

interface ScreenCardProps {
  screen: Screen;
  choices: AssignmentChoices;
  region: Region;
}

function describeJob({ role, stationId, leagueIds }: Screen, { stations, leagues }: AssignmentChoices): string {
  const assigned = [...stations, ...leagues].filter(({ id }) => id === stationId || leagueIds.includes(id));
  return [SCREEN_ROLE_NAMES[role], assigned.map(({ name }) => name).join(", ")].filter(Boolean).join(" · ");
}

export function ScreenCard({ screen, choices, region }: ScreenCardProps): ReactNode {
  const { name, online } = screen;
  return (
    <Panel
      title={name}
      description={describeJob(screen, choices)}
      actions={<Tag tint={online ? "positive" : "critical"}>{online ? "Online" : "Offline"}</Tag>}
    >
      <HealthFacts screen={screen} region={region} />
      <ScreenButtons screen={screen} choices={choices} />
    </Panel>
  );
}
