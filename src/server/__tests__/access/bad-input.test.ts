import fc from "fast-check";
import { expect } from "vitest";
import { BRITAIN } from "@dev/open-venue";
import { DECLARED_ROUTES } from "./declared-routes";
import { spoiled } from "./odd-values";
import { noFields, TABLE } from "./table";
import { test } from "./world";

const SEED = Number(process.env.SEED ?? 1);
const ODD_INPUTS = Number(process.env.ODD_INPUTS ?? 15);

const MALFORMED_BODIES = ["{", "[]", "null", '"text"', "a=1", "[".repeat(100_000), new Uint8Array([0xff, 0xfe, 0])];
const TAKING_FIELDS = TABLE.filter(({ input }) => input !== noFields);
const TAKING_A_BODY = TABLE.filter(
  ({ name }) => /^(POST|PATCH|DELETE) /.test(name) && !/dashboard|sign-out/.test(name),
);

test.for(TAKING_FIELDS)(
  "$name takes an odd value or refuses it clearly",
  async ({ name, allowed, input }, { world }) => {
    const { callers, ids, secrets } = world.ours;
    const optional = Object.keys(DECLARED_ROUTES.get(name)?.input.shape ?? {}).map((field) => [field, undefined]);
    const good = { ...Object.fromEntries(optional), ...input(ids, secrets) };

    await fc.assert(
      fc.asyncProperty(spoiled(good), async (odd) => {
        const { status, body } = await world.send(name, callers[allowed[0]], odd);
        if ([200, 204, "ignored"].includes(status)) return world.reset();
        // A 401 makes a tablet wipe itself, so only a wrong password may get one.
        expect(status).toBeOneOf([400, 404, 409, 429, ...(name.includes("sign-in") ? [401] : [])]);
        expect(body.error).toMatchObject({ code: expect.any(String), message: expect.stringMatching(/^.{10,2000}$/s) });
      }),
      // Each import that is accepted starts a process.
      { seed: SEED, numRuns: good.file ? Math.min(ODD_INPUTS, 6) : ODD_INPUTS, endOnFailure: true },
    );
  },
);

test.for(TAKING_A_BODY)(
  "$name refuses a body that is malformed or too large",
  async ({ name, allowed, input }, { world }) => {
    const { callers, ids, secrets } = world.ours;
    const good = input(ids, secrets);
    const codeFor = async (rawBody) =>
      (await world.send(name, callers[allowed[0]], { ...good, rawBody })).body.error?.code;

    for (const body of MALFORMED_BODIES) expect(await codeFor(body)).toBe("invalid_input");
    if (!good.file) expect(await codeFor(JSON.stringify(good).padEnd(256 * 1024 + 1))).toBe("too_large");
  },
);

test.for([
  ["addBookingAction", { date: "9999-12-31" }],
  ["generateFixturesAction", { firstDate: "9999-12-31" }],
  ["addMatchAction", { startAt: "9999-12-31T23:59" }],
  [
    "POST /api/v1/leagues/:id/imports",
    { file: new File(["Date,Time,Home,Away\n9999-12-31,23:00,Oak,Elm"], "late.csv") },
  ],
])("%s plans nothing that could run past the year 9999", async ([name, late], { world }) => {
  const { callers, ids, secrets } = world.ours;
  const { allowed, input } = TABLE.find((entry) => entry.name === name);
  const { body } = await world.send(name, callers[allowed[0]], { ...input(ids, secrets), ...late });
  expect(JSON.stringify(body)).toContain("Use a year before 3000.");
});

test("a pass that never ends is exported from east of Greenwich too", async ({ world }) => {
  const { callers, ids } = world.ours;
  const validTo = "9999-12-31T23:59:59.000Z";
  await world.send("changeVenueDetailsAction", callers.owner, {
    ...BRITAIN,
    name: "Annexe",
    timeZone: "Europe/Berlin",
  });
  await world.send("changeEntitlementAction", callers.owner, { id: ids.entitlement, validTo });
  const { body } = await world.send("GET /dashboard/data/export/[name]", callers.owner, { name: "guests" });
  expect(body).toContain(validTo);
});
