import { z } from "zod";
import {
  byIdSchema,
  clearable,
  dateSchema,
  idSchema,
  instantSchema,
  requiredText,
  wholeNumber,
} from "../common/schemas";

const typeSchema = z.enum(["booking", "membership", "pass"], "Choose booking, membership or pass.");
const statusSchema = z.enum(["active", "expired", "suspended"], "Choose active, expired or suspended.");

export const entitlementSchema = z
  .object({
    id: idSchema,
    guestId: idSchema,
    type: typeSchema,
    label: z.string(),
    validFrom: instantSchema,
    validTo: instantSchema,
    visitsLeft: z.int().nullable(),
    status: statusSchema,
  })
  .meta({ id: "Entitlement" });
export type Entitlement = z.output<typeof entitlementSchema>;

/** A plain date means the start, or the end, of that date at the venue. */
const boundSchema = z.union([instantSchema, dateSchema], "Enter a date (YYYY-MM-DD) or a time.");

const entitlementTermsSchema = z.object({
  type: typeSchema,
  label: requiredText(80, "Enter a name, such as Annual membership."),
  validFrom: boundSchema,
  validTo: boundSchema,
  visitsLeft: clearable(wholeNumber(0, 100_000)),
  status: statusSchema.optional(),
});

export const newEntitlementSchema = entitlementTermsSchema.extend({ id: idSchema.optional(), guestId: idSchema });
export type NewEntitlement = z.output<typeof newEntitlementSchema>;

export const entitlementChangeSchema = byIdSchema.extend(entitlementTermsSchema.partial().shape);
export type EntitlementChange = z.output<typeof entitlementChangeSchema>;
