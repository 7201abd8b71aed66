import { inspect } from "node:util";
import { expect, onTestFinished, vi } from "vitest";
import { test } from "@dev/testing/fixtures";
import { postToAuth } from "@/lib/staff/__tests__/auth-calls";
import { createLog } from "../log";
import { db, runtime } from "../runtime";

const PRIVATE = "Maya Thompson\n    at maya@example.com";
const query = (text, ...values) => runtime().pool.query(text, values);

function asLogged(entries) {
  const lines = [];
  const log = createLog("error", { write: (line) => lines.push(line) });
  for (const entry of entries) log.error(entry);
  return lines.join("");
}

test.for([
  ["a value of the wrong type", () => query("SELECT $1::uuid", PRIVATE), "invalid input syntax for type uuid"],
  ["a number out of range", () => query("SELECT $1::int", "447700900101"), "22003"],
  ["a failing row", () => query('INSERT INTO "Guest" (name) VALUES ($1)', PRIVATE), "23502"],
  ["PostgreSQL's error inside Prisma's", () => db().guest.findUnique({ where: { id: PRIVATE } }), "invalid input"],
  ["Prisma's own complaint", () => db().guest.create({ data: { name: PRIVATE } }), "PrismaClientValidationError"],
])("%s is logged by its cause and place, without the value", async ([, fail, cause], { venue }) => {
  const logged = asLogged([{ error: await fail(venue).catch((error) => error) }]);
  expect(logged).toContain(cause);
  expect(JSON.parse(logged).error.stack).not.toEqual([]);
  expect(logged).not.toMatch(/maya|447700900101/i);
});

test("a database fault that quotes a guest or a session is a 503, and neither is printed", async ({
  server,
  venue,
}) => {
  await query(`
    CREATE FUNCTION quote_row() RETURNS trigger LANGUAGE plpgsql AS 'BEGIN PERFORM NEW::text::int; END';
    CREATE TRIGGER fault BEFORE INSERT ON "Guest" FOR EACH ROW EXECUTE FUNCTION quote_row();
    CREATE TRIGGER fault BEFORE INSERT ON "Session" FOR EACH ROW EXECUTE FUNCTION quote_row()`);
  onTestFinished(() => query("DROP FUNCTION quote_row CASCADE").then(vi.restoreAllMocks));
  const logged = vi.spyOn(runtime().log, "error").mockReturnValue();
  const printed = vi.spyOn(console, "error").mockReturnValue();

  expect((await venue.api.post("/guests", { name: "Maya Thompson" })).status).toBe(503);
  expect((await postToAuth(server, "sign-in/email", venue.login)).status).toBe(503);

  expect(logged).toHaveBeenCalledTimes(2);
  const output = asLogged(logged.mock.calls.map(([entry]) => entry)) + inspect(printed.mock.calls, { depth: 9 });
  for (const secret of ["Maya", venue.apiKey, venue.owner.id, venue.login.password])
    expect(output).not.toContain(secret);
});
