import type { Mapping } from "./schemas";

const LONGEST_HEADING = 48;

export interface FieldRule {
  label: string;
  /** The headings that mean this field, surest first. */
  headings: RegExp[];
  /** Only offered for a file that seems to have it. */
  isRare?: boolean;
}

/** What one kind of file can hold. */
export interface Columns<Field extends string = string> {
  fields: Record<Field, FieldRule>;
  dateFields: Field[];
  /** Says which necessary column a mapping lacks. */
  missingFrom(mapping: Mapping<Field>): string | undefined;
}

/**
 * Matches a heading made of one word, or of two in either order, and any padding. Each is a list such as "end|expiry".
 * Any other word rules a heading out, so "Emergency contact phone" is not a phone.
 */
export function heading([first, second]: [string, string?], padding: string = "the"): RegExp {
  const gap = `(?:${padding})*`;
  const words = second ? `(?:${first})${gap}(?:${second})|(?:${second})${gap}(?:${first})` : first;
  return new RegExp(`^${gap}(?:${words})${gap}$`);
}

const FORMAT_NOTE = /[([](?:[dmyh\s/.:-]+|optional|required|local)[)\]]/g;

/** "E-mail Address", "email_address" and "EmailAddress" are one heading. */
function lettersOf(text: string): string {
  if (text.length > LONGEST_HEADING) return "";
  const plain = text.normalize("NFKD").toLowerCase();
  return plain
    .replace(FORMAT_NOTE, "")
    .replace("#", "number")
    .replace(/['’]s\b|[^\p{L}\d]/gu, "");
}

export function proposeMapping<Field extends string>(headings: string[], { fields }: Columns<Field>): Mapping<Field> {
  const unclaimed = headings.map(lettersOf);
  const mapping: Mapping<Field> = {};
  for (const field of Object.keys(fields) as Field[]) {
    const column = fields[field].headings
      .map((pattern) => unclaimed.findIndex((letters) => pattern.test(letters)))
      .find((index) => index >= 0);
    if (column === undefined) continue;
    mapping[field] = column;
    unclaimed[column] = "";
  }
  return mapping;
}

export function mapsAny<Field extends string>(mapping: Mapping<Field>, ...fields: NoInfer<Field>[]): boolean {
  return fields.some((field) => mapping[field] !== undefined);
}
