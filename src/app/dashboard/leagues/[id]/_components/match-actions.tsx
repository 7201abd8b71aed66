"use client";

import type { Match } from "@houselights/core/leagues/match-schemas";
import { Trash2 } from "lucide-react";
import type { ReactNode } from "react";
import { changeMatchAction, removeMatchAction } from "@/actions/leagues";
import { ActionButton } from "@/components/ui/action-button";
import { ButtonLink } from "@/components/ui/button";
import { FormDialog } from "@/components/ui/form-dialog";
import { KickOffFields } from "./match-fields";
import { ResultFields } from "./result-fields";

interface MatchActionsProps {
  match: Match;
  /** On the venue's clocks, as a date and time field takes it. */
  kickOff: string;
}

export function MatchActions({ match, kickOff }: MatchActionsProps): ReactNode {
  const { id, status, postponed, forfeitedBy, homeScore, awayScore, pitch } = match;
  const teams = `${match.home} v ${match.away}`;
  const resultLabel = status === "finished" ? "Correct result" : "Enter result";
  return (
    <div className="flex shrink-0 flex-wrap items-center gap-x1_5 xl:w-80 xl:justify-end">
      <FormDialog
        button={{ size: "small", children: resultLabel }}
        title={resultLabel}
        description={teams}
        action={changeMatchAction}
        defaults={{ id, status: "finished", forfeitedBy, homeScore, awayScore }}
        submitLabel="Save"
        done="Result saved"
      >
        <ResultFields match={match} />
      </FormDialog>
      <FormDialog
        button={{ size: "small", children: "Move" }}
        title="Move the match"
        description={teams}
        action={changeMatchAction}
        defaults={{ id, startAt: kickOff, pitch }}
        submitLabel="Move match"
        done="Match moved"
      >
        <KickOffFields />
      </FormDialog>
      {status === "live" && (
        <ButtonLink size="small" look="dark" className="w-20" href={`/dashboard/scoring/${id}`}>
          Score
        </ButtonLink>
      )}
      {status === "scheduled" && (
        <ActionButton
          size="small"
          className="min-w-20"
          action={changeMatchAction}
          input={{ id, postponed: !postponed }}
          done={postponed ? "Match is on again" : "Match postponed. Move it once it has a new date."}
        >
          {postponed ? "Reinstate" : "Postpone"}
        </ActionButton>
      )}
      <ActionButton
        look="plain"
        size="icon"
        icon={<Trash2 />}
        aria-label={`Delete ${teams}`}
        action={removeMatchAction}
        input={{ id }}
        done="Match deleted"
        confirm={{
          title: "Delete this match?",
          description: `${teams} comes off the table and the scoreboard. This can't be undone.`,
          label: "Delete match",
        }}
      />
    </div>
  );
}
