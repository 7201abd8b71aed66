import type { ReactNode } from "react";
import { FieldRow, TextField } from "@/components/ui/fields";
import { TieBreakersField } from "./tie-breakers-field";

export function LeagueFields(): ReactNode {
  return (
    <>
      <TextField name="name" label="Name" hint="A league is one season, such as Monday Fives, Spring." />
      <div className="grid grid-cols-3 gap-x4">
        {["Win", "Draw", "Loss"].map((outcome) => (
          <TextField key={outcome} name={`points.${outcome.toLowerCase()}`} label={`${outcome} points`} type="number" />
        ))}
      </div>
      <TieBreakersField />
      <FieldRow>
        <TextField
          name="matchMinutes"
          label="Minutes a match takes"
          hint="With half-time."
          type="number"
          inputMode="numeric"
        />
        <TextField
          name="forfeitGoals"
          label="Goals for a forfeit"
          hint="3 makes it a 3–0 win."
          type="number"
          inputMode="numeric"
        />
      </FieldRow>
    </>
  );
}
