import { z } from "zod";
import { idSchema, text } from "../common/schemas";
import { screenHealthSchema } from "./health";
import { ERROR_NAME, FRAME, MAX_FRAMES, MAX_MESSAGE_LENGTH, withoutData } from "./outline-error";

export const errorReportSchema = screenHealthSchema.pick({ os: true, appVersion: true }).extend({
  updateId: idSchema.nullable().describe("The release that was running, which every screen on it shares."),
  name: z.string().regex(ERROR_NAME, "Must be the name of an error class."),
  message: text(MAX_MESSAGE_LENGTH).overwrite(withoutData),
  frames: z.array(z.string().regex(FRAME, "Use the form “name line:column”.")).max(MAX_FRAMES),
});
export type ErrorReport = z.output<typeof errorReportSchema>;
