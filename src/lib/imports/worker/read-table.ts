import type { Columns } from "@houselights/core/imports/headings";
import type { Table } from "@houselights/core/imports/table";
import { readText } from "./read-text";
import { readWorkbook } from "./read-workbook";

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];

/** Goes by the content, since other systems often give a CSV file an Excel name. */
export async function readTable(bytes: Uint8Array<ArrayBuffer>, columns: Columns): Promise<Table> {
  const isWorkbook = ZIP_SIGNATURE.every((byte, at) => bytes[at] === byte);
  return isWorkbook ? readWorkbook(bytes, columns) : readText(bytes, columns);
}
