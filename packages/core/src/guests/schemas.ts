import { z } from "zod";
import {
  byIdSchema,
  clearable,
  dateSchema,
  idSchema,
  instantSchema,
  pageQuerySchema,
  requiredText,
  text,
} from "../common/schemas";
import { entitlementSchema } from "./entitlement-schemas";
import { isPhone } from "./phone";

export const guestNameSchema = requiredText(120, "Enter a name.");
export const emailSchema = text(254)
  .toLowerCase()
  .regex(/^[^\s@,;<>"]+@[^\s@.,;<>"]+(\.[^\s@.,;<>"]+)+$/, "Enter an email such as name@example.com.");
export const phoneSchema = text(40).refine(isPhone, "Enter a phone number of 7 to 15 digits.");
export const memberNumberSchema = requiredText(40, "Enter a member number.");
export const qrCodeSchema = requiredText(200, "Enter a code.");

export const guestSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    email: z.string().nullable(),
    phone: z.string().nullable(),
    memberNumber: z.string().nullable(),
    qrCode: z.string(),
    dateOfBirth: dateSchema.nullable(),
    termsAcceptedAt: instantSchema.nullable(),
    termsVersion: z.int().nullable(),
    createdAt: instantSchema,
  })
  .meta({ id: "Guest" });
export type Guest = z.output<typeof guestSchema>;

export const guestRecordSchema = guestSchema.extend({ entitlements: z.array(entitlementSchema) });
export type GuestRecord = z.output<typeof guestRecordSchema>;

const guestDetailsSchema = z.object({
  name: guestNameSchema,
  email: clearable(emailSchema),
  phone: clearable(phoneSchema),
  memberNumber: clearable(memberNumberSchema),
  qrCode: qrCodeSchema.optional(),
  dateOfBirth: clearable(dateSchema),
});

/** With an `id`, sending the request twice makes one guest. */
export const newGuestSchema = guestDetailsSchema.extend({ id: idSchema.optional() });
export type NewGuest = z.output<typeof newGuestSchema>;

export const guestChangeSchema = byIdSchema.extend(guestDetailsSchema.partial().shape);
export type GuestChange = z.output<typeof guestChangeSchema>;

export const guestSearchSchema = pageQuerySchema.extend({ q: text(120).optional() });
export type GuestSearch = z.output<typeof guestSearchSchema>;

export const lookupSchema = z
  .object({
    email: requiredText(254, "Enter an email.").toLowerCase(),
    phone: requiredText(40, "Enter a phone number."),
    memberNumber: memberNumberSchema,
    qrCode: qrCodeSchema,
  })
  .partial()
  .refine((lookup) => Object.keys(lookup).length === 1, "Give exactly one of email, phone, memberNumber and qrCode.");
export type Lookup = z.output<typeof lookupSchema>;

/** All that a kiosk, which anyone can walk up to, learns of who a guest is. */
export const publicGuestSchema = z.object({ id: idSchema, displayName: z.string() });
export type PublicGuest = z.output<typeof publicGuestSchema>;
