import { randomBytes } from "node:crypto";
import { describe, expect, test } from "vitest";
import { csv, manyGuests, workbook } from "./files";
import { contentOf, readGuests } from "./reading";

const HEADER = "Member number,Name,Email,Phone,Date of birth,Plan,Status,Valid from,Valid to,Visits left";
const INES = "0071,Inês Araújo,ines@example.com,+447700900411,1988-03-25,Swim pack,active,2026-09-01,2030-08-31,7";
const KOFI = "0072,Kofi Mensah,,+12025550188,1952-11-04,Gold,suspended,2026-12-01,2030-11-30,";
const CLEAN = csv(HEADER, INES, KOFI);

const EXPECTED = [
  {
    memberNumber: "0071",
    name: "Inês Araújo",
    email: "ines@example.com",
    phone: "+447700900411",
    dateOfBirth: "1988-03-25",
    plan: {
      label: "Swim pack",
      type: "pass",
      status: "active",
      validFrom: Date.parse("2026-08-31T23:00:00Z"),
      validTo: Date.parse("2030-08-31T22:59:59.999Z"),
      visitsLeft: 7,
      reference: "",
    },
  },
  {
    memberNumber: "0072",
    name: "Kofi Mensah",
    phone: "+12025550188",
    dateOfBirth: "1952-11-04",
    plan: {
      label: "Gold",
      type: "membership",
      status: "suspended",
      validFrom: Date.parse("2026-12-01T00:00:00Z"),
      validTo: Date.parse("2030-11-30T23:59:59.999Z"),
      reference: "",
    },
  },
];

const withCells = (change, separator = ",") =>
  csv(...[HEADER, INES, KOFI].map((line) => line.split(",").map(change).join(separator)));
const withDates = (write) => CLEAN.replace(/(\d{4})-(\d\d)-(\d\d)/g, write);
const inLocale = (locale, dateStyle) =>
  withDates((date) => `"${new Date(date).toLocaleDateString(locale, { dateStyle, timeZone: "UTC" })}"`);
const withPhone = (phone) => CLEAN.replace("+447700900411", phone);
const splitNames = (headings) => CLEAN.replace("Name", headings).replace(/(Inês|Kofi) /g, "$1,");
const typed = (text) =>
  /^\d{4}-/.test(text) ? new Date(text) : /^\+?[1-9]\d*$/.test(text) ? Number(text) : text || null;
const SHEET = [HEADER, INES, KOFI].map((line) => line.split(",").map(typed));

const FORMS = {
  "nothing unusual": CLEAN,
  semicolons: CLEAN.replaceAll(",", ";"),
  tabs: CLEAN.replaceAll(",", "\t"),
  bars: CLEAN.replaceAll(",", "|"),
  "a line that names the separator": csv("sep=;", CLEAN.replaceAll(",", ";")),
  "a byte order mark and Windows line ends": `\uFEFF${CLEAN.replaceAll("\n", "\r\n")}`,
  "mixed line ends": `${HEADER}\r\n${INES}\r${KOFI}\n`,
  "a title with commas above semicolons": csv(
    "Members, by name, all sites",
    "Status:;All",
    "",
    CLEAN.replaceAll(",", ";"),
  ),
  "empty rows": csv("", HEADER, ",,,,,,,,,", INES, "  ", KOFI, ",,,", ""),
  "repeated headings and a total": csv(HEADER, INES, HEADER, KOFI, "Total,,,,,,,,,7"),
  "ruled lines and a code fence": csv("```csv", HEADER, "-----,-----", INES, KOFI, "```"),
  "every cell quoted": withCells((text) => `"${text}"`),
  "a space before each quoted cell": withCells((text) => `"${text}"`, ", "),
  "padded cells and no-break spaces": withCells((text) => ` ${text.replace(" ", "\u00a0")} `),
  "accents as separate characters": CLEAN.normalize("NFD"),
  "the columns reversed": csv(...[HEADER, INES, KOFI].map((line) => line.split(",").reverse().join())),
  "headings in capitals": csv(HEADER.toUpperCase().replaceAll(" ", "_"), INES, KOFI),
  "other headings": csv(
    "Client ID,Customer,E-mail,Cell,DOB,Package,Status,Date start,Expiry,Remaining sessions",
    INES,
    KOFI,
  ),
  "first and last names": splitNames("First name,Last name"),
  "names and surnames": splitNames("Name,Surname"),
  "surnames first": CLEAN.replace(/(Inês|Kofi) ([^,]+)/g, '"$2, $1"'),
  "the day first": withDates("$3/$2/$1"),
  "the month first": withDates("$2/$3/$1"),
  "dotted dates": withDates("$3.$2.$1"),
  "dates run together": withDates("$1$2$3"),
  "dates with a time": withDates("$2/$3/$1 12:00:00 AM"),
  "two-digit years": inLocale("en-US", "short"),
  "short month names": inLocale("en-GB", "medium"),
  "weekdays and long month names": inLocale("en-US", "full"),
  "dates as serial numbers": withDates((date) => Date.parse(date) / 86_400_000 + 25_569),
  "a national phone number": withPhone("07700 900411"),
  "a phone without its zero": withPhone("7700900411"),
  "a phone with a bracketed zero": withPhone("+44 (0)7700 900–411"),
  "phones without their plus": CLEAN.replaceAll("+", ""),
  "phones with a dialling prefix": CLEAN.replaceAll("+", "00"),
  "numbers guarded as text": CLEAN.replace("0071", '="0071"').replace("0072", "'0072").replaceAll("+", "'+"),
  "visits with a decimal point": CLEAN.replace(",7\n", ",7.0\n"),
  "other words for status and no limit": `${CLEAN.replace("active", "CURRENT").replace("suspended", "Frozen")}Unlimited`,
  "a placeholder for no email": CLEAN.replace("Mensah,", "Mensah,N/A"),
  "typed cells in a workbook": workbook({ Members: SHEET }),
  "a cover sheet and a title in a workbook": workbook({
    Cover: [["Member report"]],
    Members: [["Members"], [], ...SHEET],
  }),
};

test.each(Object.keys(FORMS))("a file with %s reads as the clean one does", async (form) => {
  expect(contentOf(await readGuests(FORMS[form]))).toEqual({ rows: EXPECTED, problems: [] });
});

test.each([
  ["+447700900411", "4.47701E+11", /^Phone is “4.47701E\+11”\. A spreadsheet turned it into scientific notation/],
  ["0071", "5.01235E+12", /^Member number .* scientific notation/],
  ["+447700900411", "411", /^Phone .* 7 to 15 digits/],
  ["ines@example.com", "ines at example", /^Email is “ines at example”/],
  ["1988-03-25", "1988-02-30", /^Date of birth .* real date/],
  ["1988-03-25", "1988", /^Date of birth .* real date/],
  ["1988-03-25", "2088-03-25", /in the future/],
  ["2030-08-31", "2020-08-31", /^Valid to .* before the start/],
  ["active", "prospect", /^Status is “prospect”/],
  [/7$/, "2.5", /^Visits left .* whole number/],
  [/7$/, "1.000", /^Visits left .* whole number/],
  [/7$/, "#REF!", /^Visits left is “#REF!”/],
  [/Swim pack(.*)7$/, "10-visit pack$1", /how many visits are left/],
  ["Inês Araújo", "Araújo, Inês", /more cells than there are headings/],
])("%s written as %s is a problem with its row and cause", async (good, bad, cause) => {
  const { rows, problems } = await readGuests(csv("Members", "", HEADER, INES.replace(good, bad), KOFI));
  expect(problems).toEqual([{ row: 4, message: expect.stringMatching(cause) }]);
  expect(rows).toMatchObject([{ row: 5, name: "Kofi Mensah" }]);
});

describe("the order of day and month", () => {
  const born = (...dates) => csv("Member number,Name,Born", ...dates.map((date, at) => `${at},Ada,${date}`));
  const datesIn = ({ rows }) => rows?.map(({ dateOfBirth }) => dateOfBirth);

  test("is asked for when the file leaves it open", async () => {
    const open = await readGuests(born("03/04/1990"));
    expect(open.dateDoubt).toContain("“03/04/1990” in row 2");
    expect(datesIn(open)).toBeUndefined();
    expect(datesIn(await readGuests(born("03/04/1990"), { dateOrder: "dmy" }))).toEqual(["1990-04-03"]);
    expect(datesIn(await readGuests(born("03/04/1990"), { dateOrder: "mdy" }))).toEqual(["1990-03-04"]);
  });

  test("is settled for the whole file by one date", async () => {
    expect(datesIn(await readGuests(born("03/04/1990", "03/24/1990")))).toEqual(["1990-03-04", "1990-03-24"]);
  });

  test("isn't asked for when it makes no difference", async () => {
    expect(datesIn(await readGuests(born("01/01/1990")))).toEqual(["1990-01-01"]);
  });

  test("is asked for when dates disagree, and those that don't fit the answer are problems", async () => {
    const mixed = born("24/03/1990", "03/24/1990");
    expect((await readGuests(mixed)).dateDoubt).toContain("disagree");
    expect((await readGuests(mixed, { dateOrder: "dmy" })).problems).toMatchObject([{ row: 3 }]);
  });
});

test("headings in another language can be mapped by hand", async () => {
  const file = csv("Nom;Courriel;Formule", "Léa Roux;lea@example.com;Membership");
  expect((await readGuests(file)).missingColumns).toContain("Name");
  const { rows } = await readGuests(file, { mapping: { name: 0, email: 1 } });
  expect(rows).toEqual([{ row: 2, name: "Léa Roux", email: "lea@example.com" }]);
});

/** Rewrites the size that the archive's directory gives for its last part, the sheet. */
function claimingSize(bytes) {
  const file = Buffer.from(workbook({ Members: [[randomBytes(400_000).toString("hex")]] }));
  file.writeUInt32LE(bytes, file.lastIndexOf("PK\x01\x02") + 24);
  return file;
}

test.each([
  ["nothing in it", "", /is empty/],
  ["only headings", HEADER, /no rows below/],
  ["another encoding", Buffer.from(CLEAN, "latin1"), /Save it as “CSV UTF-8”/],
  ["an unclosed quote", CLEAN.replace("Inês", '"Inês'), /^Row 2 has a quotation mark/],
  ["half a workbook", workbook({ Members: SHEET }).slice(0, 400), /damaged/],
  ["a sheet that unpacks to 301 MB", claimingSize(301 * 2 ** 20), /unpacks to more than the limit of 300 MB/],
  ["a sheet larger than it claims", claimingSize(100), /damaged/],
  ["200,001 rows", csv("Member number,Name,Plan", manyGuests(200_001)), /limit of 200,000 rows/],
])("a file with %s is refused with the cause", async (_form, content, cause) => {
  await expect(readGuests(content)).rejects.toThrow(cause);
});
