import { isRefusal, Refusal } from "@houselights/core/common/refusal";
import { wallClockText } from "@houselights/core/imports/dates";
import type { Columns } from "@houselights/core/imports/headings";
import { SPLIT_IT } from "@houselights/core/imports/limits";
import { findHeader, isFilled, type Line, type Table, toTable } from "@houselights/core/imports/table";
import { unzipSync } from "fflate";
import readSheets from "read-excel-file/universal";

const MAX_UNPACKED_MEGABYTES = 300;
// A spreadsheet keeps 15 digits of a number, and pads a longer one with zeros.
const FIRST_ROUNDED_NUMBER = 1e15;

/** Goes by the sizes that the archive declares. The reader gives each part that much room and no more. */
function refuseIfHuge(bytes: Uint8Array): void {
  let unpacked = 0;
  unzipSync(bytes, {
    filter({ size, originalSize }) {
      unpacked += Math.max(size, originalSize);
      return false;
    },
  });
  if (unpacked <= MAX_UNPACKED_MEGABYTES * 2 ** 20) return;
  throw new Refusal(
    "too_large",
    `That workbook unpacks to more than the limit of ${MAX_UNPACKED_MEGABYTES} MB. ${SPLIT_IT}`,
  );
}

function textOf(value: unknown): string {
  if (value instanceof Date) return Number.isNaN(value.getTime()) ? "#####" : wallClockText(value.getTime());
  if (typeof value === "number" && value >= FIRST_ROUNDED_NUMBER) return value.toExponential(5);
  return String(value ?? "");
}

async function unpack(bytes: Uint8Array<ArrayBuffer>): Promise<{ sheet: string; lines: Line[] }[]> {
  try {
    refuseIfHuge(bytes);
    return (await readSheets(new Blob([bytes]))).map(({ sheet, data }) => ({
      sheet,
      lines: data
        .map((cells, at) => ({ row: at + 1, cells: cells.map(textOf) }))
        .filter(({ cells }) => cells.some(isFilled)),
    }));
  } catch (error) {
    if (isRefusal(error)) throw error;
    throw new Refusal(
      "invalid_input",
      "That file is damaged, or isn't an .xlsx workbook. Save it again as .xlsx or CSV.",
    );
  }
}

/** Reads the first of the sheets whose headings fit best. */
export async function readWorkbook(bytes: Uint8Array<ArrayBuffer>, columns: Columns): Promise<Table> {
  const sheets = (await unpack(bytes)).filter(({ lines }) => lines.length > 0);
  const likenesses = sheets.map(({ lines }) => findHeader(lines, columns).likeness);
  const best = sheets[likenesses.indexOf(Math.max(...likenesses))];
  return { ...toTable(best?.lines ?? [], columns), sheet: sheets.length > 1 ? best?.sheet : undefined };
}
