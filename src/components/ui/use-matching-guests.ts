import type { Guest } from "@houselights/core/guests/schemas";
import { useEffect, useState } from "react";
import { searchGuestsAction } from "@/actions/guests";
import { callAction } from "./use-action";

const TYPING_PAUSE = 150;

/** The first few guests that match what is being typed. Undefined while they are being looked for. */
export function useMatchingGuests(query: string): Guest[] | undefined {
  const [found, setFound] = useState<{ query: string; guests: Guest[] }>();
  useEffect(() => {
    if (!query) return undefined;
    const pause = setTimeout(async () => {
      const outcome = await callAction(searchGuestsAction, { q: query });
      setFound({ query, guests: outcome.ok ? outcome.value.items.slice(0, 6) : [] });
    }, TYPING_PAUSE);
    return () => clearTimeout(pause);
  }, [query]);
  if (!query) return [];
  return found?.query === query ? found.guests : undefined;
}
