import { Refusal } from "@houselights/core/common/refusal";
import type { StaffRole } from "@houselights/core/venues/permissions";
import { db, runtime } from "@/lib/runtime/runtime";
import { prepared, rows } from "@/lib/runtime/sql";
import { ACTING_VENUE, type Actor } from "./actor";

/** Someone who is signed in, whether or not they work at a venue. */
export interface Account {
  id: string;
  name: string;
  email: string;
  sessionId: string;
}

export interface StaffActor extends Actor, Account {
  role: StaffRole;
}

export function signedOut(): Refusal {
  return new Refusal("unauthorised", "You have been signed out. Sign in and try again.");
}

export async function authenticateAccount(headers: Headers): Promise<Account | undefined> {
  // A page can't set cookies, so the open dashboard renews its session with a call of its own.
  const found = await runtime().auth.api.getSession({ headers, query: { disableRefresh: true } });
  if (!found) return undefined;
  return { id: found.user.id, name: found.user.name, email: found.user.email, sessionId: found.session.id };
}

/** Who each session is now, at the venue that it chose or else at its account's first. */
export function findStaffBySession(sessionIds: string[]): Promise<StaffActor[]> {
  return rows<StaffActor>(prepared`
    SELECT DISTINCT ON (s.id) u.id, u.name, u.email, s.id AS "sessionId", m.role, ${ACTING_VENUE}
    FROM "Session" s
    JOIN "User" u ON u.id = s."userId"
    JOIN "StaffMember" m ON m."userId" = u.id
    JOIN "Venue" v ON v.id = m."venueId"
    WHERE s.id = ANY(${sessionIds}) AND s."expiresAt" > now()
    ORDER BY s.id, (v.id = s."activeVenueId") IS TRUE DESC, m."createdAt"`);
}

export async function staffOf(account: Account | undefined): Promise<StaffActor | undefined> {
  return account && (await findStaffBySession([account.sessionId]))[0];
}

/** Chooses the venue that this browser works in. It grants nothing: a session acts only where its account has a role. */
export async function moveSession({ sessionId }: Account, venueId: string): Promise<void> {
  await db().session.updateMany({ where: { id: sessionId }, data: { activeVenueId: venueId } });
}
