import { z } from "zod";
import { byIdSchema, clearable, dateSchema, idSchema, wholeNumber } from "../common/schemas";
import { emailSchema, guestNameSchema, phoneSchema, publicGuestSchema } from "./schemas";

const termsVersionSchema = wholeNumber(1, 1_000_000).describe("The version that the guest was shown.");

/** What a first-time guest types. */
export const newcomerSchema = z
  .object({
    name: guestNameSchema,
    email: clearable(emailSchema),
    phone: clearable(phoneSchema),
    dateOfBirth: clearable(dateSchema),
  })
  .refine(({ email, phone }) => email ?? phone, { path: ["email"], error: "Enter an email or a phone number." });
export type Newcomer = z.output<typeof newcomerSchema>;

export const registrationSchema = newcomerSchema.safeExtend({
  id: idSchema.describe("Names this attempt. It isn't the guest's id."),
  termsAcceptedAt: z.iso
    .datetime({ offset: true, error: "The terms must be accepted." })
    .describe("The server stores its own time."),
  termsVersion: termsVersionSchema.optional(),
});
export type Registration = z.output<typeof registrationSchema>;

/** The code and number are given only to a guest who is new. */
export const registeredGuestSchema = publicGuestSchema.extend({
  qrCode: z.string().optional(),
  memberNumber: z.string().optional(),
});
export type RegisteredGuest = z.output<typeof registeredGuestSchema>;

export const termsAcceptanceSchema = byIdSchema.extend({ termsVersion: termsVersionSchema });
export type TermsAcceptance = z.output<typeof termsAcceptanceSchema>;
