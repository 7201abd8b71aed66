"use client";

import type { Guest } from "@houselights/core/guests/schemas";
import { type ReactNode, useState } from "react";
import { Tick } from "@/components/ui/choice-fields";
import { CONTROL_STYLES, Labelled } from "@/components/ui/fields";
import { useFieldValue } from "@/components/ui/form-context";
import { useMatchingGuests } from "@/components/ui/use-matching-guests";

/** Picks one or several guests by searching for each. Those who are ticked stay in view. */
export function GuestsField(): ReactNode {
  const [guestIds, setGuestIds] = useFieldValue<string[]>("guestIds");
  const [typed, setTyped] = useState("");
  const [chosen, setChosen] = useState<Guest[]>([]);
  const matches = useMatchingGuests(typed.trim());
  const offered = matches?.filter(({ id }) => !guestIds.includes(id)) ?? [];

  function toggle(guest: Guest): void {
    const next = chosen.includes(guest) ? chosen.filter((other) => other !== guest) : [...chosen, guest];
    setChosen(next);
    setGuestIds(next.map(({ id }) => id));
  }

  return (
    <div className="grid grid-cols-1 gap-x2">
      <Labelled name="guestIds" label="Guests" hint={typed && matches?.length === 0 && "Nobody matches that."}>
        {(links) => (
          <input
            type="search"
            name="guestIds"
            placeholder="Search, then tick each guest"
            autoComplete="off"
            maxLength={120}
            value={typed}
            onChange={(event) => setTyped(event.target.value)}
            className={CONTROL_STYLES}
            {...links}
          />
        )}
      </Labelled>
      {[...chosen, ...offered].map((guest) => (
        <Tick
          key={guest.id}
          label={guest.name}
          hint={guest.email ?? guest.phone}
          checked={chosen.includes(guest)}
          onChange={() => toggle(guest)}
        />
      ))}
    </div>
  );
}
