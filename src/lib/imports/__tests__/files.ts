import { strToU8, zipSync } from "fflate";

export const csv = (...lines) => lines.join("\n");

/** Sends a file to one of the venue API's import routes. */
export function upload(venue, content, { path = "/imports/guests", ...fields } = {}) {
  const form = new FormData();
  form.set("file", new File([content], "list.csv"));
  for (const [name, value] of Object.entries(fields)) form.set(name, value);
  return venue.api.post(path, form);
}

export const manyGuests = (count) =>
  Array.from({ length: count }, (_, index) => `G${index},Guest ${index},Annual membership`).join("\n");

function cellXml(value, address) {
  if (value === null) return "";
  if (value instanceof Date) return `<c r="${address}" s="1"><v>${value.getTime() / 86_400_000 + 25_569}</v></c>`;
  if (typeof value === "number") return `<c r="${address}"><v>${value}</v></c>`;
  return `<c r="${address}" t="inlineStr"><is><t>${value}</t></is></c>`;
}

function sheetXml(rows) {
  const rowXml = (cells, row) =>
    `<row r="${row}">${cells.map((value, at) => cellXml(value, String.fromCharCode(65 + at) + row)).join("")}</row>`;
  return `<worksheet><sheetData>${rows.map((cells, at) => rowXml(cells, at + 1)).join("")}</sheetData></worksheet>`;
}

/** An .xlsx file from rows by sheet name, with numbers and dates stored as a spreadsheet stores them. */
export function workbook(sheets) {
  const KINDS = "http://schemas.openxmlformats.org/officeDocument/2006/relationships";
  const each = (write) => Object.keys(sheets).map(write).join("");
  const parts = {
    "xl/workbook.xml": `<workbook xmlns:r="${KINDS}"><sheets>${each((name, at) => `<sheet name="${name}" sheetId="${at + 1}" r:id="s${at}"/>`)}</sheets></workbook>`,
    "xl/_rels/workbook.xml.rels": `<Relationships><Relationship Id="styles" Type="${KINDS}/styles" Target="styles.xml"/>${each((_, at) => `<Relationship Id="s${at}" Type="${KINDS}/worksheet" Target="s${at}.xml"/>`)}</Relationships>`,
    "xl/styles.xml": `<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/></cellXfs></styleSheet>`,
    ...Object.fromEntries(Object.values(sheets).map((rows, at) => [`xl/s${at}.xml`, sheetXml(rows)])),
  };
  return zipSync(Object.fromEntries(Object.entries(parts).map(([path, xml]) => [path, strToU8(xml)])));
}
