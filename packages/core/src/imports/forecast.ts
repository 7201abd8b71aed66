import { counted } from "../common/wording";
import { STANDING_NAMES } from "../guests/entitlement-standing";
import { formatDate, formatDateTime, type Region } from "../venues/formats";
import type { GuestLine } from "./guest-cells";
import type { Sifted } from "./layout";
import { LISTED_PROBLEMS } from "./limits";
import type { MatchLine } from "./match-cells";
import type { ListedPlan } from "./plan-cells";
import type { Forecast } from "./schemas";

const SAMPLE_ROWS = 6;

/** A line break in a cell starts its second, quieter line. */
const lines = (...parts: (string | null | undefined)[]): string => parts.filter(Boolean).join("\n");

function describePlan({ label, visitsLeft, status = "active" }: ListedPlan): string {
  const visits = visitsLeft === undefined ? "Unlimited visits" : `${counted(visitsLeft, "visit")} left`;
  return lines(label, status === "active" ? visits : `${STANDING_NAMES[status]} · ${visits}`);
}

function describeValidity({ validFrom, validTo }: ListedPlan, region: Region): string {
  return lines(
    validTo === undefined ? "No end date" : `Until ${formatDate(validTo, region)}`,
    validFrom === undefined ? undefined : `From ${formatDate(validFrom, region)}`,
  );
}

export function describeGuest(guest: GuestLine, region: Region): Record<string, string> {
  const { name, dateOfBirth, memberNumber, qrCode, email, phone, plan } = guest;
  return {
    Name: lines(name, dateOfBirth && `Born ${formatDate(dateOfBirth, { ...region, timeZone: "UTC" })}`),
    "Member number": lines(memberNumber, qrCode && `Barcode ${qrCode}`),
    Contact: lines(email, phone),
    "Membership or pass": plan ? describePlan(plan) : "None",
    Valid: plan ? describeValidity(plan, region) : "",
  };
}

export function describeMatch(
  { startAt, home, away, score, pitch }: MatchLine,
  region: Region,
): Record<string, string> {
  return {
    Start: lines(formatDateTime(startAt, region), pitch),
    Home: home,
    Away: away,
    Score: score ? `${score.home} – ${score.away}` : "Not played",
  };
}

export function forecastOf<Row extends { row: number }>(
  { rows, problems }: Sifted<Row>,
  describe: (row: Row) => Record<string, string>,
): Forecast {
  const refused = new Set(problems.map(({ row }) => row));
  const readable = rows.filter(({ row }) => !refused.has(row));
  return {
    readableRows: readable.length,
    problemCount: problems.length,
    firstProblems: problems.slice(0, LISTED_PROBLEMS),
    sample: readable.slice(0, SAMPLE_ROWS).map((line) => ({ row: line.row, cells: describe(line) })),
  };
}
