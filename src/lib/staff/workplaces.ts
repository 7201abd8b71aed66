import { notFound } from "@houselights/core/common/refusal";
import type { ById } from "@houselights/core/common/schemas";
import type { StaffRole } from "@houselights/core/venues/permissions";
import { db } from "@/lib/runtime/runtime";
import { type Account, moveSession } from "@/lib/venues/staff-sessions";

export interface Workplace {
  id: string;
  name: string;
  role: StaffRole;
}

export async function listWorkplaces(account: Account): Promise<Workplace[]> {
  const posts = await db().staffMember.findMany({
    where: { userId: account.id },
    select: { role: true, venue: { select: { id: true, name: true } } },
    orderBy: { createdAt: "asc" },
  });
  return posts.map(({ role, venue }) => ({ ...venue, role }));
}

export async function worksAt(account: Account, venueId: string): Promise<boolean> {
  return (await db().staffMember.count({ where: { userId: account.id, venueId } })) > 0;
}

export async function switchVenue(account: Account, { id }: ById): Promise<void> {
  if (!(await worksAt(account, id))) throw notFound("venue");
  await moveSession(account, id);
}
