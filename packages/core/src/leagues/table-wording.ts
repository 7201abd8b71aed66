import { counted } from "../common/wording";
import type { TableRow } from "./league-schemas";
import type { Outcome } from "./table";

export const OUTCOME_LETTERS: Record<Outcome, string> = { win: "W", draw: "D", loss: "L" };

const ADJUSTED = "*";
const HEAD_TO_HEAD = "†";

/** "+4", "0", "−2" */
export function signed(number: number): string {
  return number < 0 ? `−${-number}` : number > 0 ? `+${number}` : "0";
}

/** The marks after a team's name that lead to its footnotes. With no space, a dagger reads as a "t". */
export function footnoteMarks({ adjustments, placedBy }: TableRow): string {
  return (adjustments.length > 0 ? ADJUSTED : "") + (placedBy === "head_to_head" ? ` ${HEAD_TO_HEAD}` : "");
}

export function describeAdjustment(points: number): string {
  return `${counted(Math.abs(points), "point")} ${points < 0 ? "deducted" : "awarded"}`;
}

export function footnotesOf(rows: TableRow[]): string[] {
  const notes = rows.flatMap(({ team, adjustments }) =>
    adjustments.map(({ points, reason }) => `${ADJUSTED} ${team}: ${describeAdjustment(points)} (${reason})`),
  );
  const hasHeadToHead = rows.some(({ placedBy }) => placedBy === "head_to_head");
  return hasHeadToHead ? [...notes, `${HEAD_TO_HEAD} Placed on head-to-head results`] : notes;
}
