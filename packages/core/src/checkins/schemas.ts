import { z } from "zod";
import { byIdSchema, dateSchema, idSchema, instantSchema, pageQuerySchema, text } from "../common/schemas";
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

export const checkInLogQuerySchema = checkInQuerySchema.extend({
  date: dateSchema.optional(),
  q: text(120).optional(),
});
export type CheckInLogQuery = z.output<typeof checkInLogQuerySchema>;

export const referralQuerySchema = z.object({
  status: z.literal("pending_staff", "A screen can list only pending_staff.").optional(),
});

export const referralSchema = checkInSchema.extend({ displayName: z.string() });
export type Referral = z.output<typeof referralSchema>;

export const rulingSchema = byIdSchema.extend({
  decision: z.enum(["approved", "rejected"], "Use approved or rejected."),
});
export type Ruling = z.output<typeof rulingSchema>;

export const decidedCheckInSchema = z.object({ checkIn: checkInSchema });
export type DecidedCheckIn = z.output<typeof decidedCheckInSchema>;
