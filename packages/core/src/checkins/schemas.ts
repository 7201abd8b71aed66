import { z } from "zod";
import { idSchema, instantSchema, pageQuerySchema } from "../common/schemas";
import { entitlementSchema } from "../guests/entitlement-schemas";
import { REFERRAL_REASONS } from "./reasons";

const statusSchema = z.enum(["done", "pending_staff", "approved", "rejected"]);

export const checkInSchema = z
  .object({
    id: idSchema,
    guestId: idSchema,
    entitlementId: idSchema.nullable(),
    deviceId: idSchema.nullable().describe("Null when staff checked the guest in."),
    status: statusSchema,
    reason: z.enum(REFERRAL_REASONS).nullable(),
    createdAt: instantSchema,
    decidedAt: instantSchema.nullable(),
  })
  .meta({ id: "CheckIn" });
export type CheckIn = z.output<typeof checkInSchema>;

export const checkInRequestSchema = z.object({ id: idSchema, guestId: idSchema, entitlementId: idSchema.nullish() });
export type CheckInRequest = z.output<typeof checkInRequestSchema>;

const recordedCheckInSchema = z.object({
  checkIn: checkInSchema,
  entitlement: entitlementSchema.optional(),
  needsTerms: z.boolean().describe("The guest hasn't accepted the venue's current terms."),
});
export type RecordedCheckIn = z.output<typeof recordedCheckInSchema>;

export const checkInReplySchema = z.union([recordedCheckInSchema, z.object({ choices: z.array(entitlementSchema) })]);
export type CheckInReply = z.output<typeof checkInReplySchema>;

export const checkInQuerySchema = pageQuerySchema.extend({
  guestId: idSchema.optional(),
  status: statusSchema.optional(),
});
export type CheckInQuery = z.output<typeof checkInQuerySchema>;
