import { notFound, Refusal } from "@houselights/core/common/refusal";
import type { ById } from "@houselights/core/common/schemas";
import { DAY } from "@houselights/core/common/time";
import { clashBetween, type Fixture, scheduleFixtures } from "@houselights/core/leagues/fixtures";
import type { FixturePlan, Team } from "@houselights/core/leagues/league-schemas";
import type { Match } from "@houselights/core/leagues/match-schemas";
import { missingPairings, type Pairing } from "@houselights/core/leagues/round-robin";
import { rows, type Sql, sql, sqlTransaction } from "@/lib/runtime/sql";
import type { Actor } from "@/lib/venues/actor";
import { draftMatch, insertMatches, teamColumns } from "./match-rows";
import { openRoster } from "./teams";

/** Selects the venue's matches that may hold a pitch from a time on, as fixtures between team ids. */
function bookedFrom(venue: ById, from: string): Sql {
  return sql`
    SELECT m.id, m."homeTeamId" AS home, m."awayTeamId" AS away, m."startAt", m.pitch, l."matchMinutes" AS minutes
    FROM "League" l JOIN "Match" m ON m."leagueId" = l.id
    WHERE l."venueId" = ${venue.id} AND m."startAt" > ${new Date(Date.parse(from) - 2 * DAY)}
      AND NOT m.postponed AND m."forfeitedBy" IS NULL`;
}

/** Adds only the matches that the league lacks, so it can be run again, or after a team joins late. */
export function generateFixtures({ venue }: Actor, plan: FixturePlan): Promise<{ created: number }> {
  return sqlTransaction(async (tx) => {
    // A venue's leagues share its pitches, so they take turns at booking them.
    await tx.rows(sql`SELECT pg_advisory_xact_lock(hashtextextended(${`pitches ${venue.id}`}, 0))`);
    const { league, teams } = await openRoster(tx, venue, plan.leagueId);
    if (teams.length < 2) throw new Refusal("conflict", "Add at least two teams first.");

    const existing = await tx.rows<Pairing>(sql`
      SELECT "homeTeamId" AS home, "awayTeamId" AS away FROM "Match" WHERE "leagueId" = ${league.id}`);
    const teamIds = teams.map(({ id }) => id);
    const fixtures = scheduleFixtures(missingPairings(teamIds, plan.format, existing), {
      ...plan,
      minutes: league.matchMinutes,
      timeZone: venue.timeZone,
      booked: await tx.rows<Fixture>(bookedFrom(venue, plan.firstDate)),
    });

    function teamWith(id: string): Team {
      const team = teams.find((each) => each.id === id);
      if (!team) throw notFound("team");
      return team;
    }
    const matches = fixtures.map(({ home, away, startAt, pitch }) =>
      draftMatch(league, teamColumns(teamWith(home), teamWith(away)), startAt, pitch),
    );
    await insertMatches(tx, league, matches);
    return { created: matches.length };
  });
}

export type Clashes = Map<string, ReturnType<typeof clashBetween>>;

/** For each of these matches, given in order of kick-off: whether another one needs its pitch or a team. */
export async function findClashes({ venue }: Actor, matches: Match[]): Promise<Clashes> {
  const toPlay = matches.filter(({ status }) => status === "scheduled");
  const booked = toPlay[0] ? await rows<Fixture & ById>(bookedFrom(venue, toPlay[0].startAt)) : [];
  const wanted = new Set(toPlay.map(({ id }) => id));
  const clashes: Clashes = new Map();
  for (const fixture of booked.filter(({ id }) => wanted.has(id))) {
    const rival = booked.find((other) => other !== fixture && clashBetween(fixture, other));
    if (rival) clashes.set(fixture.id, clashBetween(fixture, rival));
  }
  return clashes;
}
