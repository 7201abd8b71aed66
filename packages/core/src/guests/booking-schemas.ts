import { z } from "zod";
import { dateSchema, idSchema, plannedDateSchema, requiredText } from "../common/schemas";

const timeSchema = z.iso.time({ precision: -1, error: "Enter a time." });

export const newBookingSchema = z
  .object({
    id: idSchema,
    guestIds: z.array(idSchema).min(1, "Add at least one guest.").max(100, "Add at most 100 guests."),
    label: requiredText(80, "Say what is booked, such as Court 2."),
    date: plannedDateSchema,
    start: timeSchema,
    /** An end before the start is on the next day. */
    end: timeSchema,
  })
  .refine(({ start, end }) => start !== end, { path: ["end"], error: "The end must differ from the start." });
export type NewBooking = z.output<typeof newBookingSchema>;

export const bookingDaySchema = z.object({ date: dateSchema.optional() });
