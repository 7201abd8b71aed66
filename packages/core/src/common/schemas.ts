import { z } from "zod";

export const MAX_AMOUNT = 2 ** 31 - 1;

export const idSchema = z.guid("Must be a UUID.").toLowerCase();
export const byIdSchema = z.object({ id: idSchema });
export type ById = z.output<typeof byIdSchema>;

export const nothingSchema = z.object({});

const isThisEra = (value: string): boolean => {
  const year = new Date(value).getUTCFullYear();
  return year >= 1900 && year <= 9999;
};
const OUT_OF_ERA = "Use a year from 1900 to 9999.";

export const instantSchema = z.iso
  .datetime({ offset: true, error: "Must be a time such as 2030-01-31T19:30:00Z." })
  .refine(isThisEra, OUT_OF_ERA);

export const dateSchema = z.iso.date("Enter a full date.").refine(isThisEra, OUT_OF_ERA);

/** A booking or a season runs on from its date, which must leave it room before years have five digits. */
export const isPlannable = (date: string): boolean => date < "3000";
export const TOO_FAR_AHEAD = "Use a year before 3000.";
export const plannedDateSchema = dateSchema.refine(isPlannable, TOO_FAR_AHEAD);

export function wholeNumber(min: number, max: number): z.ZodInt {
  const error = `Enter a whole number from ${min} to ${max}.`;
  return z.int(error).min(min, error).max(max, error);
}

export const amountSchema = z
  .int("Enter an amount.")
  .min(0, "An amount can't be negative.")
  .max(MAX_AMOUNT, "That amount is too large.");

// PostgreSQL can store neither NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\uD800-\uDFFF]/u;

/** Trimmed text that may be empty. */
export function text(maxLength: number, error: string = "Must be text."): z.ZodString {
  return z
    .string(error)
    .trim()
    .max(maxLength, { error: `Use at most ${maxLength} characters.`, abort: true })
    .refine((value) => !UNSTORABLE.test(value), "Contains a character that can't be stored.");
}

export function requiredText(maxLength: number, whenEmpty: string): z.ZodString {
  return text(maxLength, whenEmpty).min(1, whenEmpty);
}

/** An optional field. Null or blank text clears it; leaving it out leaves it alone. */
export function clearable<Schema extends z.ZodType>(
  schema: Schema,
): z.ZodOptional<z.ZodType<z.output<Schema> | null, z.input<Schema> | null>> {
  const blankToNull = (value: z.input<Schema> | null): unknown =>
    typeof value === "string" && value.trim() === "" ? null : value;
  return z.preprocess(blankToNull, schema.nullable()).optional();
}

export interface List<Item> {
  items: Item[];
  nextCursor?: string;
}

export function listOf<Schema extends z.ZodType>(item: Schema): z.ZodType<List<z.output<Schema>>> {
  return z.object({ items: z.array(item), nextCursor: z.string().optional() });
}

/** A page is asked for by the id of the last row of the page before. */
export const pageQuerySchema = z.object({ cursor: idSchema.optional() });
