import type { z } from "zod";
import { Refusal } from "./refusal";

/** Checks input from outside, or throws a refusal that names each field at fault. */
export function parseInput<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const parsed = schema.safeParse(input);
  if (parsed.success) return parsed.data;

  const problems = new Map<string, string>();
  for (const { path, message } of parsed.error.issues.slice(0, 20)) {
    const field = path.join(".");
    if (!problems.has(field)) problems.set(field, message);
  }
  const message = [...problems].map(([field, problem]) => (field ? `${field}: ${problem}` : problem)).join(" ");
  problems.delete("");
  throw new Refusal("invalid_input", message, { fields: Object.fromEntries(problems) });
}
