import type { z } from "zod";
import { byIdSchema, idSchema } from "../common/schemas";

/** `id` is the record that stays. */
export const guestMergeSchema = byIdSchema
  .extend({ duplicateId: idSchema })
  .refine(({ id, duplicateId }) => id !== duplicateId, "Choose two different records.");
export type GuestMerge = z.output<typeof guestMergeSchema>;
