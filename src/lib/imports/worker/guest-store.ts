import type { HeldPlan } from "@houselights/core/imports/guest-changes";
import type { FormerIdentity, KnownGuest } from "@houselights/core/imports/guest-matching";
import { endOfDate, startOfDate, venueDate } from "@houselights/core/venues/calendar";
import type { Client } from "pg";
import { raw, sql } from "@/lib/runtime/sql";
import type { GuestColumns, GuestWrites, Holdings, NewPlan, Revision } from "./guest-writes";
import type { Job, Report } from "./protocol";

const BATCH_SIZE = 2000;
const NO_END = "9999-12-31";

const GUEST_RECORD = raw(`id uuid, name text, "searchName" text, email text, phone text,
  "memberNumber" text, "qrCode" text, "dateOfBirth" date, "importDigest" int`);
const PLAN_RECORD = raw(`id uuid, "guestId" uuid, type "EntitlementType", label text,
  "validFrom" float8, "validTo" float8, "visitsLeft" int, status "EntitlementStatus", "importDigest" int`);

/** Takes no lock, so guests check in while their rows are compared. */
export async function readHoldings(client: Client, { venue }: Job): Promise<Holdings> {
  const guests = await client.query<KnownGuest>(sql`
    SELECT id, name, email, phone, "memberNumber", "qrCode", "importDigest",
      to_char("dateOfBirth", 'YYYY-MM-DD') AS "dateOfBirth"
    FROM "Guest" WHERE "venueId" = ${venue.id} AND "erasedAt" IS NULL`);
  const plans = await client.query<HeldPlan & { guestId: string }>(sql`
    SELECT e.id, "guestId", label, status, "visitsLeft", e."importDigest",
      (extract(epoch FROM "validFrom") * 1000)::float8 AS "validFrom",
      (extract(epoch FROM "validTo") * 1000)::float8 AS "validTo"
    FROM "Entitlement" e JOIN "Guest" g ON g.id = e."guestId" WHERE g."venueId" = ${venue.id}`);
  const merged = await client.query<FormerIdentity>(sql`
    SELECT f.* FROM "FormerIdentity" f JOIN "Guest" g ON g.id = f."guestId" WHERE g."venueId" = ${venue.id}`);

  const plansByGuest = new Map(guests.rows.map(({ id }): [string, HeldPlan[]] => [id, []]));
  for (const plan of plans.rows) plansByGuest.get(plan.guestId)?.push(plan);
  return { guests: guests.rows, formerIdentities: merged.rows, plansByGuest };
}

async function insertGuests(client: Client, { venue, now }: Job, guests: GuestColumns[]): Promise<void> {
  await client.query(sql`
    INSERT INTO "Guest" (id, name, "searchName", email, phone, "memberNumber", "qrCode", "dateOfBirth",
      "importDigest", "venueId", "createdAt")
    SELECT listed.*, ${venue.id}, ${now} FROM json_to_recordset(${JSON.stringify(guests)}) AS listed(${GUEST_RECORD})`);
}

/** A plan with no start runs from today, and one with no end never lapses. */
async function insertPlans(client: Client, { venue, now }: Job, plans: NewPlan[]): Promise<void> {
  const today = startOfDate(venueDate(now, venue.timeZone), venue.timeZone);
  await client.query(sql`
    INSERT INTO "Entitlement" (id, "venueId", "createdAt", "guestId", type, label, "visitsLeft", "importDigest",
      status, "validFrom", "validTo")
    SELECT gen_random_uuid(), ${venue.id}, ${now}, "guestId", type, label, "visitsLeft", "importDigest",
      coalesce(status, 'active'),
      coalesce(to_timestamp("validFrom" / 1000), least(${today}, to_timestamp("validTo" / 1000))),
      coalesce(to_timestamp("validTo" / 1000), ${endOfDate(NO_END, venue.timeZone)})
    FROM json_to_recordset(${JSON.stringify(plans)}) AS listed(${PLAN_RECORD})
    WHERE (SELECT "erasedAt" FROM "Guest" WHERE id = listed."guestId") IS NULL`);
}

/** A visit spent, or a guest erased, since `readHoldings` stays so. */
async function revise(client: Client, _job: Job, revisions: Revision[]): Promise<void> {
  const ids = revisions.map(({ guestId }) => guestId);
  const guests = revisions.flatMap(({ guest }) => guest ?? []);
  const plans = revisions.flatMap((revision) => revision.plans);
  await client.query(sql`SELECT FROM "Guest" WHERE id = ANY(${ids}) ORDER BY id FOR NO KEY UPDATE`);
  await client.query(sql`
    UPDATE "Guest" g SET
      name = coalesce(listed.name, g.name), "searchName" = coalesce(listed."searchName", g."searchName"),
      email = coalesce(listed.email, g.email), phone = coalesce(listed.phone, g.phone),
      "memberNumber" = coalesce(listed."memberNumber", g."memberNumber"), "qrCode" = coalesce(listed."qrCode", g."qrCode"),
      "dateOfBirth" = coalesce(listed."dateOfBirth", g."dateOfBirth"), "importDigest" = listed."importDigest"
    FROM json_to_recordset(${JSON.stringify(guests)}) AS listed(${GUEST_RECORD})
    WHERE g.id = listed.id AND g."erasedAt" IS NULL`);
  await client.query(sql`
    UPDATE "Entitlement" e SET
      "validFrom" = to_timestamp(listed."validFrom" / 1000), "validTo" = to_timestamp(listed."validTo" / 1000),
      status = listed.status, "visitsLeft" = least(e."visitsLeft", listed."visitsLeft"),
      "importDigest" = listed."importDigest"
    FROM json_to_recordset(${JSON.stringify(plans)}) AS listed(${PLAN_RECORD})
    WHERE e.id = listed.id`);
}

export async function storeGuestWrites(client: Client, job: Job, writes: GuestWrites, report: Report): Promise<void> {
  const { newGuests, newPlans, revisions } = writes;
  const total = newGuests.length + newPlans.length + revisions.length;
  let done = 0;

  async function inBatches<Row>(
    all: Row[],
    write: (client: Client, job: Job, batch: Row[]) => Promise<void>,
  ): Promise<void> {
    for (let start = 0; start < all.length; start += BATCH_SIZE) {
      const batch = all.slice(start, start + BATCH_SIZE);
      await write(client, job, batch);
      done += batch.length;
      report({ stage: "saving", done, total });
    }
  }

  await inBatches(newGuests, insertGuests);
  // With statistics from before these guests, PostgreSQL can scan a whole index to find each plan's holder.
  if (newGuests.length > BATCH_SIZE) await client.query(`ANALYZE "Guest" (id)`);
  await inBatches(newPlans, insertPlans);
  // These locks last until the commit, so they are taken last, and in id order as everywhere else.
  await inBatches(
    revisions.toSorted((one, other) => (one.guestId < other.guestId ? -1 : 1)),
    revise,
  );
}
