import { readFile } from "node:fs/promises";
import { openRuntime, type RuntimeSettings } from "@/lib/runtime/open-runtime";
import { db, now } from "@/lib/runtime/runtime";
import { hashSecret } from "@/lib/runtime/secrets";
import { setLogo } from "@/lib/venues/logo";
import { setStaffPin } from "@/lib/venues/settings";
import type { StaffActor } from "@/lib/venues/staff-sessions";
import { createMovableClock } from "../clock";
import { createDice } from "../dice";
import logins from "../logins.json" with { type: "json" };
import { BRITAIN, openVenue, signUp } from "../open-venue";
import type { Demo } from "./context";
import { seedDoor } from "./door";
import { seedGuests } from "./guests";
import { seedKitchen } from "./kitchen";
import { seedLeagues } from "./leagues";
import { seedStaff } from "./staff";

const OWNER_NAMES = ["Morgan Reid", "Anika Shah"];

async function openDemoVenue(login: (typeof logins.venues)[number], index: number): Promise<StaffActor> {
  const { account } = await signUp({ ...login.owner, name: OWNER_NAMES[index] ?? "Owner" });
  const owner = await openVenue(account, { name: login.name, ...BRITAIN });
  await setStaffPin(owner, { pin: login.staffPin });
  await db().apiKey.create({
    data: {
      venueId: owner.venue.id,
      name: "Demo key",
      keyHash: hashSecret(login.apiKey),
      ending: login.apiKey.slice(-4),
      createdAt: now(),
    },
  });
  return owner;
}

/** Fills a new venue with staff, guests, a kitchen, leagues and four weeks of history. */
export async function furnish(demo: Demo): Promise<void> {
  await setLogo(demo.owner, { file: new File([await readFile(new URL("logo.svg", import.meta.url))], "logo.svg") });
  for (const seed of [seedStaff, seedGuests, seedDoor, seedKitchen, seedLeagues]) {
    await seed(demo);
    demo.clock.reset();
  }
}

/** Puts the demo venues into a database that has no venue, and says whether it did. */
export async function seedIfEmpty(settings: RuntimeSettings): Promise<boolean> {
  const clock = createMovableClock();
  const { pool } = openRuntime(settings, { now: clock.now });
  try {
    if ((await db().venue.count()) > 0) return false;
    for (const [index, login] of logins.venues.entries()) {
      const owner = await openDemoVenue(login, index);
      if (index === 0) await furnish({ owner, clock, dice: createDice(7) });
    }
    return true;
  } finally {
    await pool.end();
  }
}
