"use client";

import { MINUTE } from "@houselights/core/common/time";
import { counted } from "@houselights/core/common/wording";
import type { League } from "@houselights/core/leagues/league-schemas";
import { CalendarPlus } from "lucide-react";
import type { ReactNode } from "react";
import { toast } from "sonner";
import { generateFixturesAction } from "@/actions/leagues";
import { ChoiceField } from "@/components/ui/choice-fields";
import { FieldRow, TextField } from "@/components/ui/fields";
import { FormDialog } from "@/components/ui/form-dialog";
import { ListField, WeekdaysField } from "./slot-fields";

interface GenerateFixturesProps {
  league: League;
  teamCount: number;
  today: string;
}

const matchCount = (count: number): string => counted(count, "match", "matches");

function later(time: string | undefined, minutes: number): string {
  return time ? new Date(Date.parse(`2000-01-01T${time}Z`) + minutes * MINUTE).toISOString().slice(11, 16) : "";
}

function announce({ created }: { created: number }): void {
  if (created > 0) toast.success(`${matchCount(created)} added`);
  else toast.info("Nothing to add: every pair of teams already has its matches.");
}

export function GenerateFixtures({ league, teamCount, today }: GenerateFixturesProps): ReactNode {
  const pairs = (teamCount * (teamCount - 1)) / 2;
  const round = `A round is ${matchCount(Math.floor(teamCount / 2))}${teamCount % 2 === 1 ? ", and one team has a bye" : ""}.`;
  return (
    <FormDialog
      button={{ look: "brand", icon: <CalendarPlus />, children: "Generate fixtures" }}
      title="Generate fixtures"
      description="Adds the matches that this league doesn't have yet, around those that already hold a pitch."
      action={generateFixturesAction}
      defaults={{
        leagueId: league.id,
        format: "single",
        firstDate: today,
        weekdays: [new Date(today).getUTCDay()],
        times: ["19:00", later("19:00", league.matchMinutes)],
        pitches: ["Pitch 1"],
      }}
      submitLabel="Generate"
      onDone={announce}
    >
      <ChoiceField
        name="format"
        label="Teams play each other"
        options={[
          { value: "single", label: `Once (${matchCount(pairs)})` },
          { value: "double", label: `Twice, home and away (${matchCount(2 * pairs)})` },
        ]}
      />
      <TextField name="firstDate" label="Starting from" type="date" />
      <WeekdaysField name="weekdays" label="Every week on" hint={`${round} No team plays twice in a day.`} />
      <FieldRow>
        <ListField
          name="times"
          label="Kick-off times"
          entry="time"
          type="time"
          suggestNext={(times) => later(times.at(-1), league.matchMinutes)}
          hint={`A match holds its pitch for ${league.matchMinutes} minutes.`}
        />
        <ListField
          name="pitches"
          label="Pitches"
          entry="pitch"
          type="text"
          suggestNext={({ length }) => `Pitch ${length + 1}`}
        />
      </FieldRow>
    </FormDialog>
  );
}
