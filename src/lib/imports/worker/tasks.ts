import { Refusal } from "@houselights/core/common/refusal";
import { MINUTE, SECOND } from "@houselights/core/common/time";
import { quoted } from "@houselights/core/imports/cells";
import { describeGuest, describeMatch, forecastOf } from "@houselights/core/imports/forecast";
import { type GuestLine, readGuestLines } from "@houselights/core/imports/guest-cells";
import { GUEST_COLUMNS } from "@houselights/core/imports/guest-columns";
import { identifyPeople } from "@houselights/core/imports/guest-matching";
import type { Columns } from "@houselights/core/imports/headings";
import { inRowOrder, layOut, type Reading, type Sifted } from "@houselights/core/imports/layout";
import { type MatchLine, readMatchLines } from "@houselights/core/imports/match-cells";
import { MATCH_COLUMNS } from "@houselights/core/imports/match-columns";
import type { Layout, Problem } from "@houselights/core/imports/schemas";
import type { Table } from "@houselights/core/imports/table";
import { MAX_MATCHES } from "@houselights/core/leagues/league-rules";
import { Client, DatabaseError } from "pg";
import { checkRows } from "@/lib/leagues/import-rows";
import { tooManyMatches } from "@/lib/leagues/match-rows";
import { ABANDONED_AFTER } from "@/lib/runtime/pool";
import { sql } from "@/lib/runtime/sql";
import { readHoldings, storeGuestWrites } from "./guest-store";
import { type GuestWrites, listGuestWrites } from "./guest-writes";
import type { Answers, Job, Report, Task } from "./protocol";
import { readTable } from "./read-table";

// A unique index, a foreign key or a deadlock: each means that someone changed a guest meanwhile.
const OVERTAKEN: unknown[] = ["23505", "23503", "40P01"];

interface ReadFile<Row> {
  layout: Layout;
  /** Missing until the layout's questions are answered. */
  read?: Sifted<Row>;
}

async function readFile<Row>(
  { bytes, choices, venue, now }: Job,
  columns: Columns,
  readLines: (table: Table, reading: Reading) => Sifted<Row>,
): Promise<ReadFile<Row>> {
  const table = await readTable(bytes, columns);
  const { dateOrder, ...layout } = layOut(table, columns, choices);
  if (layout.missingColumns || !dateOrder) return { layout };
  return { layout, read: readLines(table, { ...venue, mapping: layout.mapping, dateOrder, now }) };
}

function settled<Row>({ layout, read }: ReadFile<Row>): Sifted<Row> {
  if (read) return read;
  if (layout.missingColumns) {
    const headings = layout.columns.slice(0, 20).map(({ heading }) => quoted(heading));
    throw new Refusal("invalid_input", `${layout.missingColumns} Its headings are ${headings.join(", ")}.`);
  }
  const message = `${layout.dateDoubt} The order is ambiguous, so send dateOrder as dmy or mdy.`;
  throw new Refusal("invalid_input", message, { fields: { dateOrder: message } });
}

/** Closing the connection, as the end of this process also does, undoes whatever wasn't committed. */
async function inTransaction<Result>(job: Job, work: (client: Client) => Promise<Result>): Promise<Result> {
  const client = new Client({
    connectionString: job.databaseUrl,
    connectionTimeoutMillis: 5 * SECOND,
    // Long enough to compare the largest file, which is done between two statements.
    idle_in_transaction_session_timeout: 2 * MINUTE,
  });
  // A broken connection also fails the statement under way, or the next one.
  client.on("error", () => undefined);
  await client.connect();
  try {
    await client.query("BEGIN");
    const result = await work(client);
    await client.query("COMMIT");
    return result;
  } catch (error) {
    if (!(error instanceof DatabaseError && OVERTAKEN.includes(error.code))) throw error;
    throw new Refusal("conflict", "A guest in the file was changed meanwhile, so nothing was imported. Try again.");
  } finally {
    await client.end();
  }
}

async function compare(
  client: Client,
  job: Job,
  read: Sifted<GuestLine>,
): Promise<GuestWrites & { problems: Problem[] }> {
  const holdings = await readHoldings(client, job);
  const people = identifyPeople(read.rows, holdings.guests, holdings.formerIdentities);
  return { ...listGuestWrites(people.rows, holdings), problems: inRowOrder(read.problems, people.problems) };
}

function readSoundMatches(table: Table, reading: Reading): Sifted<MatchLine> {
  if (table.lines.length > MAX_MATCHES) throw tooManyMatches();
  const read = readMatchLines(table, reading);
  const { sound, problems } = checkRows(read.rows);
  return { rows: sound, problems: inRowOrder(read.problems, problems) };
}

export const TASKS: { [Name in Task]: (job: Job, report: Report) => Promise<Answers[Name]> } = {
  async previewGuests(job) {
    const { layout, read } = await readFile(job, GUEST_COLUMNS, readGuestLines);
    if (!read) return layout;
    const { counts, problems } = await inTransaction(job, (client) => compare(client, job, read));
    const forecast = forecastOf({ rows: read.rows, problems }, (guest) => describeGuest(guest, job.venue));
    return { ...layout, forecast: { ...forecast, counts } };
  },

  async importGuests(job, report) {
    const read = settled(await readFile(job, GUEST_COLUMNS, readGuestLines));
    return inTransaction(job, async (client) => {
      // A venue's imports take turns, so a file that is sent twice finds its own guests the second time.
      await client.query(sql`SELECT pg_advisory_xact_lock(hashtextextended(${`import ${job.venue.id}`}, 0))`);
      const { problems, ...writes } = await compare(client, job, read);
      // Guests are locked from here on, and mustn't be left so if this machine dies.
      await client.query(`SET LOCAL idle_in_transaction_session_timeout = ${ABANDONED_AFTER}`);
      await storeGuestWrites(client, job, writes, report);
      return { ...writes.counts, problems };
    });
  },

  async previewMatches(job) {
    const { layout, read } = await readFile(job, MATCH_COLUMNS, readSoundMatches);
    return { ...layout, forecast: read && forecastOf(read, (match) => describeMatch(match, job.venue)) };
  },

  readMatches: async (job) => settled(await readFile(job, MATCH_COLUMNS, readSoundMatches)),
};
