"use client";

import { SECOND } from "@houselights/core/common/time";
import { clockReading } from "@houselights/core/leagues/match-clock";
import type { Match } from "@houselights/core/leagues/match-schemas";
import { Flag, Pause, Play, Timer } from "lucide-react";
import type { ReactNode } from "react";
import { setClockAction, whistleAction } from "@/actions/scoring";
import { useServerTime } from "@/components/live/server-clock";
import { ActionButton } from "@/components/ui/action-button";
import { TextField } from "@/components/ui/fields";
import { FormDialog } from "@/components/ui/form-dialog";

function SetClock({ match }: { match: Match }): ReactNode {
  const shown = Math.floor(clockReading(match, useServerTime()) / SECOND);
  return (
    <FormDialog
      button={{ size: "large", icon: <Timer />, children: "Set clock" }}
      title="Set the clock"
      action={setClockAction}
      defaults={{ id: match.id, minutes: Math.floor(shown / 60), seconds: shown % 60 }}
      submitLabel="Set"
    >
      <div className="grid grid-cols-2 gap-x4">
        <TextField name="minutes" label="Minutes" type="number" inputMode="numeric" min={0} />
        <TextField name="seconds" label="Seconds" type="number" inputMode="numeric" min={0} max={59} />
      </div>
    </FormDialog>
  );
}

function LiveControls({ match }: { match: Match }): ReactNode {
  const { id, clockRunning, home, away, homeScore, awayScore } = match;
  return (
    <div className="grid grid-cols-2 gap-x3">
      <ActionButton
        size="large"
        look={clockRunning ? "grey" : "brand"}
        className="col-span-2"
        icon={clockRunning ? <Pause /> : <Play />}
        action={whistleAction}
        input={{ id, call: clockRunning ? "pause" : "resume" }}
      >
        {clockRunning ? "Pause" : "Resume"}
      </ActionButton>
      <SetClock match={match} />
      <ActionButton
        size="large"
        icon={<Flag />}
        action={whistleAction}
        input={{ id, call: "finish" }}
        done="The result is in the table"
        confirm={{
          title: "End the match?",
          description: `${home} ${homeScore}–${awayScore} ${away} goes into the table.`,
          label: "End match",
        }}
      >
        Full time
      </ActionButton>
    </div>
  );
}

export function MatchControls({ match }: { match: Match }): ReactNode {
  const { id, status } = match;
  if (status === "live") return <LiveControls match={match} />;
  if (status === "scheduled") {
    return (
      <ActionButton size="large" look="brand" icon={<Play />} action={whistleAction} input={{ id, call: "start" }}>
        Start match
      </ActionButton>
    );
  }
  const description =
    "It leaves the table until the next full time, and goes back on the scoreboard with its clock stopped.";
  return (
    <ActionButton
      size="large"
      action={whistleAction}
      input={{ id, call: "reopen" }}
      confirm={{ title: "Reopen the match?", description, label: "Reopen" }}
    >
      Reopen match
    </ActionButton>
  );
}
