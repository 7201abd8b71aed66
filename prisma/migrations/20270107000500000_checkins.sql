CREATE TYPE "CheckInStatus" AS ENUM ('done', 'pending_staff', 'approved', 'rejected');

CREATE TYPE "ReferralReason" AS ENUM ('duplicate', 'suspended', 'not_yet_valid', 'no_visits', 'expired', 'no_entitlement');

CREATE TABLE "CheckIn" (
  "id" uuid PRIMARY KEY,
  "venueId" uuid NOT NULL,
  "guestId" uuid NOT NULL REFERENCES "Guest" ON DELETE CASCADE,
  "entitlementId" uuid REFERENCES "Entitlement" ON DELETE SET NULL,
  "deviceId" uuid,
  "status" "CheckInStatus" NOT NULL,
  "reason" "ReferralReason",
  "spentVisit" boolean NOT NULL DEFAULT false,
  "joinedIds" uuid[] NOT NULL DEFAULT '{}',
  "createdAt" timestamptz(3) NOT NULL,
  "decidedAt" timestamptz(3),
  "decidedBy" text,
  "undoneAt" timestamptz(3)
);
CREATE INDEX ON "CheckIn" ("guestId", "createdAt");
CREATE INDEX ON "CheckIn" ("venueId", "createdAt");
CREATE INDEX "CheckIn_waiting_idx" ON "CheckIn" ("venueId", "createdAt") WHERE "status" = 'pending_staff';
