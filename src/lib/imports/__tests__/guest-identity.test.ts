import { identifyPeople } from "@houselights/core/imports/guest-matching";
import { expect, test } from "vitest";
import { listGuestWrites } from "../worker/guest-writes";
import { csv } from "./files";
import { readGuests } from "./reading";

const ADA = {
  id: "ada",
  name: "Ada Obi",
  email: "obi@example.com",
  phone: "+447700900500",
  memberNumber: "007",
  qrCode: "CARD-7",
  dateOfBirth: null,
};
const PACK = {
  id: "pack",
  label: "Swim",
  status: "active",
  validFrom: Date.parse("2027-01-01"),
  validTo: Date.parse("2027-12-31T23:59:59.999Z"),
  visitsLeft: 4,
};

async function compare(file, plans = []) {
  const { rows, problems } = identifyPeople((await readGuests(file)).rows, [ADA]);
  return { problems, ...listGuestWrites(rows, { guests: [ADA], plansByGuest: new Map([["ada", plans]]) }) };
}

const people = (...rows) => compare(csv("Member number,Name,Email,Phone,Barcode", ...rows));
const passes = (held, ...rows) => compare(csv("Member number,Pass,Start,End,Visits left", ...rows), held);
const counts = (created, updated, unchanged) => ({ problems: [], counts: { created, updated, unchanged } });

test.each([
  ["her number and nothing else", "007,,,,", counts(0, 0, 1)],
  ["her number and a new name", "007,Ada Cole,,,", counts(0, 1, 0)],
  ["her name and email", ",Ada Obi,OBI@example.com,,", counts(0, 0, 1)],
  ["her name in capitals and her email", ",ADA OBI,obi@example.com,,", counts(0, 0, 1)],
  ["her name and phone with a new email", ",Ada Obi,new@example.com,07700 900500,", counts(0, 1, 0)],
  ["her name and barcode", ",Ada Obi,,,CARD-7", counts(0, 0, 1)],
  ["her name and email with the old system's number", "A-12,Ada Obi,obi@example.com,,", counts(0, 1, 0)],
  ["her number without its zeros", "7,Ada Obi,obi@example.com,,", counts(0, 0, 1)],
  ["only her name and her number without its zeros", "7,Ada Obi,,,", counts(0, 0, 1)],
  ["her number without its zeros under another name", "7,Tom Ray,,,", counts(1, 0, 0)],
  ["her contacts under another name", ",Chidi Obi,obi@example.com,07700 900500,", counts(1, 0, 0)],
  ["her name with another email", ",Ada Obi,other@example.com,,", counts(1, 0, 0)],
])("a row with %s", async (_what, row, expected) => {
  expect(await people(row)).toMatchObject(expected);
});

test("namesakes who share a contact stay apart when the file gives each a number", async () => {
  expect(await people("008,Ada Obi,obi@example.com,,", "007,Ada Obi,obi@example.com,,")).toMatchObject(counts(1, 0, 1));
});

test("several rows about one new person make one guest, in any order", async () => {
  const { newGuests, problems } = await people("b1,,,,", ",Tom Ray,tom@example.com,,", "B1,Tom Ray,tom@example.com,,");
  expect({ newGuests, problems }).toMatchObject({ newGuests: [{ name: "Tom Ray", memberNumber: "B1" }], problems: [] });
});

test.each([
  [["99,,,,"], /no guest has number “99”/],
  [[",,tom@example.com,,"], /no name and no member number/],
  [[",Tom Ray,,,"], /needs an email, a phone/],
  [["1,Tom Ray,,,CARD-7"], /Another guest has the barcode/],
  [["1,Tom Ray,,,", "1,Sue Lam,,,"], /Row 2 gives the same member number to “Tom Ray”/],
  [["1,Tom Ray,,,A", "1,Tom Ray,,,B"], /another barcode/],
  [["1,Tom Ray,t@example.com,,", "2,Tom Ray,t@example.com,,", ",Tom Ray,t@example.com,,"], /Several guests/],
])("the last of %j is a problem", async (rows, cause) => {
  expect((await people(...rows)).problems).toEqual([{ row: rows.length + 1, message: expect.stringMatching(cause) }]);
});

test("a pass's visits go down with the file, and never up", async () => {
  expect(await passes([PACK], "007,swim,2027-01-01,2027-12-31,10")).toMatchObject(counts(0, 0, 1));
  expect((await passes([PACK], "007,Swim,,,1")).revisions).toMatchObject([{ plans: [{ ...PACK, visitsLeft: 1 }] }]);
});

test("a later end extends a pass, and a later start and end make another", async () => {
  expect(await passes([PACK], "007,Swim,2027-01-01,2028-01-31,10")).toMatchObject({
    newPlans: [],
    revisions: [{ plans: [{ visitsLeft: 4, validTo: Date.parse("2028-01-31T23:59:59.999Z") }] }],
  });
  expect(await passes([PACK], "007,Swim,2027-06-01,2028-05-31,10")).toMatchObject({
    newPlans: [{ visitsLeft: 10 }],
    revisions: [],
  });
});

test("a repeated row is one pass, and two passes bought on one day keep their own visits", async () => {
  expect((await passes([], "007,Swim,,,5", "007,Swim,,,5")).newPlans).toHaveLength(1);
  const held = [{ ...PACK, id: "full", visitsLeft: 9 }, PACK];
  expect(await passes(held, "007,Swim,2027-01-01,,5", "007,Swim,2027-01-01,,10")).toMatchObject(counts(0, 0, 1));
});

test("rows past 5,000 for one guest are problems", async () => {
  const { problems } = await passes([], ...Array.from({ length: 5001 }, (_, at) => `007,Swim ${at},,,1`));
  expect(problems).toEqual([{ row: 5002, message: expect.stringContaining("5,000 plans") }]);
});
