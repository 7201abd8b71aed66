"use client";

import { PLACING_NAMES, TIE_BREAKERS, type TieBreaker } from "@houselights/core/leagues/league-rules";
import { ArrowUp } from "lucide-react";
import type { ReactNode } from "react";
import { Button } from "@/components/ui/button";
import { Tick } from "@/components/ui/choice-fields";
import { FieldNote } from "@/components/ui/fields";
import { useFieldValue } from "@/components/ui/form-context";

export function TieBreakersField(): ReactNode {
  const [chosen, setChosen] = useFieldValue<TieBreaker[]>("tieBreakers");
  const without = (rule: TieBreaker): TieBreaker[] => chosen.filter((other) => other !== rule);
  return (
    <fieldset className="min-w-0">
      <legend className="mb-x1_5 t4-medium">When teams are level on points</legend>
      <div className="grid gap-x2">
        {[...new Set([...chosen, ...TIE_BREAKERS])].map((rule, index) => {
          const isUsed = index < chosen.length;
          return (
            <div key={rule} className="relative">
              <Tick
                label={isUsed ? `${index + 1}. ${PLACING_NAMES[rule]}` : PLACING_NAMES[rule]}
                checked={isUsed}
                onChange={() => setChosen(isUsed ? without(rule) : [...chosen, rule])}
              />
              {isUsed && index > 0 && (
                <Button
                  look="plain"
                  size="icon"
                  className="absolute inset-y-0 right-1 my-auto"
                  aria-label={`Use ${PLACING_NAMES[rule].toLowerCase()} earlier`}
                  icon={<ArrowUp />}
                  onClick={() => setChosen(without(rule).toSpliced(index - 1, 0, rule))}
                />
              )}
            </div>
          );
        })}
      </div>
      <FieldNote hint="Tried from the top. Teams that are still level are listed by name." />
    </fieldset>
  );
}
