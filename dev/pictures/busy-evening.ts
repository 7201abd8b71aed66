import { randomUUID } from "node:crypto";
import { checkInGuest } from "@/lib/checkins/admit";
import { listStations } from "@/lib/kitchen/stations";
import { changeMatch } from "@/lib/leagues/matches";
import { listMatchesToScore } from "@/lib/leagues/scoring";
import { furnish } from "../demo";
import { lapsedMembership } from "../demo/cast";
import { createDice } from "../dice";
import logins from "../logins.json" with { type: "json" };
import type { TestServer } from "../testing/server";
import { type Assignment, createTestVenue, type TestVenue } from "../testing/venue";

export interface BusyEvening {
  venue: TestVenue;
  screens: (Assignment & { name: string })[];
}

/** The demo venue with a match in play and a guest waiting for staff, and the screens that it would have. */
export async function stageBusyEvening(server: TestServer): Promise<BusyEvening> {
  const venue = await createTestVenue(server, { name: logins.venues[0]?.name });
  const { owner } = venue;
  await furnish({ owner, clock: server.clock, dice: createDice(7) });

  const guest = await venue.addGuest({ name: "Isla Murray", holds: [lapsedMembership()] });
  await checkInGuest(owner, { id: randomUUID(), guestId: guest.id });

  const [match] = (await listMatchesToScore(owner)).tonight;
  if (!match) throw new Error("The demo has no match tonight.");
  await changeMatch(owner, { id: match.id, status: "live", homeScore: 3, awayScore: 2, clockSeconds: 34 * 60 });

  const stations = (await listStations(owner)).items;
  return {
    venue,
    screens: [
      { name: "Front door", role: "kiosk" },
      { name: "Pitch side", role: "scoreboard", leagueIds: [match.leagueId] },
      ...stations.map(({ id, name }) => ({ name, role: "kitchen" as const, stationId: id })),
    ],
  };
}
