import type { ReactNode } from "react";
import { Callout } from "@/components/ui/callout";
import { pillStyles } from "@/components/ui/list-controls";
import { Panel } from "@/components/ui/panel";
import { FilePicker } from "./file-picker";
import type { Importing } from "./use-import";

export interface LeagueChoice {
  id: string;
  name: string;
}

export function FileStep({ importing, leagues }: { importing: Importing; leagues: LeagueChoice[] }): ReactNode {
  const { leagueId } = importing.choices;
  const kinds = [
    { id: undefined, label: "Guests" },
    ...leagues.map(({ id, name }) => ({ id, label: `Matches: ${name}` })),
  ];
  return (
    <Panel
      title="Import"
      description={
        leagueId
          ? "A row for each match, with its date and teams. Leave the score empty if it hasn't been played."
          : "A row for each guest, or for each membership or pass. Your old system's export should work as it is."
      }
    >
      <div className="flex flex-col gap-x4">
        {leagues.length > 0 && (
          <div role="group" aria-label="What the file holds" className="flex flex-wrap gap-x1_5">
            {kinds.map(({ id, label }) => (
              <button
                key={id ?? label}
                type="button"
                aria-pressed={id === leagueId}
                className={`max-w-full ${pillStyles(id === leagueId)}`}
                onClick={() => importing.restart({ leagueId: id })}
              >
                <span className="truncate">{label}</span>
              </button>
            ))}
          </div>
        )}
        {importing.trouble && <Callout tint="critical">{importing.trouble}</Callout>}
        <FilePicker
          title={leagueId ? "Drop your fixtures and results here" : "Drop your guest list here"}
          busy={importing.isReading}
          onPick={importing.open}
        />
      </div>
    </Panel>
  );
}
