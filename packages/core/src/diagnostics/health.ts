import { z } from "zod";
import { instantSchema, MAX_AMOUNT, text, wholeNumber } from "../common/schemas";

/** What a tablet says of itself, for its own venue's dashboard. */
export const screenHealthSchema = z.object({
  model: text(100),
  os: text(100),
  appVersion: text(40),
  updatePublishedAt: instantSchema.nullable().describe("Null while it runs the code that it was built with."),
  updates: z.enum(["off", "current", "waiting", "failing"]),
  battery: z.object({ percent: wholeNumber(0, 100), pluggedIn: z.boolean() }).nullable(),
  queuedTaps: wholeNumber(0, MAX_AMOUNT).describe("Bumps and recalls that it has yet to send."),
});
export type ScreenHealth = z.output<typeof screenHealthSchema>;
