import { z } from "zod";
import { clearable, idSchema, wholeNumber } from "../common/schemas";

const dateOrderSchema = z.enum(["dmy", "mdy"], "Choose dmy (day first) or mdy (month first).");
export type DateOrder = z.output<typeof dateOrderSchema>;

export const uploadSchema = z.object({
  file: z.file("Attach a CSV, TSV or .xlsx file."),
  dateOrder: clearable(dateOrderSchema),
});

export const importChoicesSchema = z.object({
  /** The league that the file's matches are for. Without one, it is a file of guests. */
  leagueId: idSchema.optional(),
  /** Replaces the proposed mapping. */
  mapping: z.record(z.string().max(40), wholeNumber(0, 20_000).optional()).optional(),
  dateOrder: clearable(dateOrderSchema),
});
export type ImportChoices = z.output<typeof importChoicesSchema>;

/** Which column, counted from 0, holds each field. */
export type Mapping<Field extends string = string> = Partial<Record<Field, number>>;

const problemSchema = z.object({ row: z.int(), message: z.string() });
export type Problem = z.output<typeof problemSchema>;

export const importResultSchema = z
  .object({ created: z.int(), updated: z.int(), unchanged: z.int(), problems: z.array(problemSchema) })
  .meta({ id: "ImportResult" });
export type ImportResult = z.output<typeof importResultSchema>;
export type ImportCounts = Omit<ImportResult, "problems">;

/** How a file is laid out, and what has to be settled before it can be read. */
export interface Layout {
  /** Named when the workbook has several. */
  sheet?: string;
  rowCount: number;
  columns: { heading: string; example: string }[];
  mapping: Mapping;
  missingColumns?: string;
  /** Why the file doesn't settle whether the day or the month comes first. */
  dateDoubt?: string;
}

/** What importing would do. */
export interface Forecast {
  counts?: ImportCounts;
  readableRows: number;
  problemCount: number;
  firstProblems: Problem[];
  /** The first rows as they were understood, by heading. */
  sample: { row: number; cells: Record<string, string> }[];
}

export interface ImportPreview extends Layout {
  forecast?: Forecast;
}

export type ImportProgress = { stage: "reading" } | { stage: "saving"; done: number; total: number };
