import { readGuestLines } from "@houselights/core/imports/guest-cells";
import { GUEST_COLUMNS } from "@houselights/core/imports/guest-columns";
import { layOut } from "@houselights/core/imports/layout";
import { readMatchLines } from "@houselights/core/imports/match-cells";
import { MATCH_COLUMNS } from "@houselights/core/imports/match-columns";
import { readTable } from "../worker/read-table";

const VENUE = { country: "GB", timeZone: "Europe/London", now: new Date("2027-01-15T12:00:00Z") };

const reader =
  (columns, readLines) =>
  async (content, choices = {}) => {
    const table = await readTable(Buffer.from(content), columns);
    const layout = layOut(table, columns, choices);
    return { ...layout, ...(layout.dateOrder && readLines(table, { ...layout, ...VENUE })) };
  };

/** The worker's reading of a file, in this process and with no database. */
export const readGuests = reader(GUEST_COLUMNS, readGuestLines);
export const readMatches = reader(MATCH_COLUMNS, readMatchLines);

export const contentOf = ({ rows, problems }) => ({ problems, rows: rows.map(({ row, ...content }) => content) });
