import { randomUUID } from "node:crypto";
import { describe, expect } from "vitest";
import { ANYONE, refusalOf } from "./callers";
import { linesOf, takeSnapshot } from "./snapshots";
import { TABLE } from "./table";
import { test } from "./world";

const UUID = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/g;

/** Which of a venue's things an entry's input names. */
function thingsNamedBy({ input }, { ids, secrets }) {
  const sent = JSON.stringify(input(ids, secrets));
  return Object.keys(ids).filter((thing) => sent.includes(ids[thing]));
}

/** Sends as the other venue, and checks that nothing of ours was changed, pointed at or told. */
async function sendAsNeighbour(world, { name, allowed }, input) {
  const answer = await world.send(name, world.theirs.callers[allowed[0]], input);
  const rows = linesOf(await takeSnapshot());
  const newRows = rows.filter((row) => !world.allRows.includes(row));
  const sent = JSON.stringify(input);
  const gained = JSON.stringify([answer.body, newRows]);
  const ourMarks = [world.ours.name, ...new Set(world.ourRows.join().match(UUID))];

  expect(
    world.ourRows.filter((row) => !rows.includes(row)),
    `changed by ${sent}`,
  ).toEqual([]);
  expect(
    ourMarks.filter((mark) => gained.includes(mark) && !sent.includes(mark)),
    `gained by ${sent}`,
  ).toEqual([]);
  if (rows.join() !== world.allRows.join()) await world.reset();
  return answer;
}

test("every route, socket event and Server Action has an entry in the table", ({ world }) => {
  expect(world.waysIn.toSorted()).toEqual(TABLE.map(({ name }) => name).toSorted());
});

describe.for(TABLE)("$name", (entry) => {
  const { name, allowed, input, repeats, unknown } = entry;

  test("works for those who are allowed, and changes nothing for anyone else", async ({ world }) => {
    const { callers, ids, secrets } = world.ours;
    const sendAs = (caller) => world.send(name, callers[caller], input(ids, secrets));

    for (const caller of ANYONE.filter((each) => !allowed.includes(each))) {
      expect((await sendAs(caller)).status, caller).toBe(refusalOf(caller, entry));
    }
    expect(linesOf(await takeSnapshot())).toEqual(world.allRows);

    for (const [turn, caller] of allowed.entries()) {
      if (turn > 0) await world.reset();
      const { status, body } = await sendAs(caller);
      expect(status, `${caller}: ${body?.error?.message}`).toBeOneOf([200, 204]);
    }
  });

  if (allowed === ANYONE) return;

  test("shows another venue nothing of ours, and treats our ids as unknown", async ({ world }) => {
    const { ours, theirs } = world;
    const inputWith = (ids) => input({ ...theirs.ids, ...ids }, theirs.secrets);
    expect((await sendAsNeighbour(world, entry, inputWith({}))).status).toBe(200);

    const named = thingsNamedBy(entry, theirs);
    const eachThenAll = [...named.map((thing) => [thing]), ...(named.length > 1 ? [named] : [])];
    for (const things of eachThenAll) {
      const naming = (idOf) => inputWith(Object.fromEntries(things.map((thing) => [thing, idOf(thing)])));
      const withOurs = await sendAsNeighbour(
        world,
        entry,
        naming((thing) => ours.ids[thing]),
      );
      const withMadeUp = await sendAsNeighbour(
        world,
        entry,
        naming(() => randomUUID()),
      );
      expect(withOurs.status, `our ${things}`).toBe(unknown);
      expect(withOurs, `our ${things}`).toEqual(withMadeUp);
    }

    if (repeats) {
      const { status } = await sendAsNeighbour(world, entry, { ...inputWith({}), id: ours.ids[repeats] });
      expect(status).toBeOneOf([200, 404, 409]);
    }
  });
});
