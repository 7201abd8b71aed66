import { Refusal } from "@houselights/core/common/refusal";
import type { CommandRequest, Screen } from "@houselights/core/screens/schemas";
import { runtime } from "@/lib/runtime/runtime";
import type { Actor } from "@/lib/venues/actor";
import { readScreen } from "./screens";

/** A command isn't kept for later: a restart that arrived hours on could land in the middle of service. */
export async function commandScreen(actor: Actor, { id, command }: CommandRequest): Promise<Screen> {
  const screen = await readScreen(actor, { id });
  if (!screen.online) throw new Refusal("conflict", "That screen is offline. Check its power and Wi-Fi.");
  runtime().publish({ type: "screen.commanded", venueId: actor.venue.id, screenId: id, command });
  return screen;
}
