import type { VenueEvent } from "@/lib/runtime/events";
import type { ActingVenue } from "@/lib/venues/actor";

/** What the fake server's in-memory services share. It has one venue. */
export interface FakeWorld {
  venue: ActingVenue;
  now: () => Date;
  publish: (event: VenueEvent) => void;
}
