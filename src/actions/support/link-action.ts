import { parseInput } from "@houselights/core/common/parse-input";
import type { LinkToken } from "@houselights/core/staff/schemas";
import type { z } from "zod";
import { type Action, outcomeOf } from "./define";

/** An action for someone who can't sign in yet. The token of their one-time link is their credential. */
export function linkAction<Schema extends z.ZodType<LinkToken>, Value>(
  schema: Schema,
  run: (input: z.output<Schema>) => Promise<Value>,
): Action<z.input<Schema>, Value> {
  return async (input) => outcomeOf(async () => run(parseInput(schema, input)));
}
