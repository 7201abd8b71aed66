CREATE EXTENSION IF NOT EXISTS pg_trgm;

CREATE TYPE "EntitlementType" AS ENUM ('booking', 'membership', 'pass');

CREATE TYPE "EntitlementStatus" AS ENUM ('active', 'expired', 'suspended');

CREATE TABLE "Guest" (
  "id" uuid PRIMARY KEY,
  "venueId" uuid NOT NULL REFERENCES "Venue" ON DELETE CASCADE,
  "name" text NOT NULL,
  "searchName" text NOT NULL,
  "email" text,
  "phone" text,
  "memberNumber" text,
  "qrCode" text NOT NULL,
  "dateOfBirth" date,
  "termsAcceptedAt" timestamptz(3),
  "termsVersion" integer,
  "importDigest" integer,
  "createdAt" timestamptz(3) NOT NULL,
  "erasedAt" timestamptz(3),
  UNIQUE ("venueId", "qrCode")
);
CREATE INDEX ON "Guest" ("venueId", "searchName", "id");
CREATE UNIQUE INDEX "Guest_memberNumber_key" ON "Guest" ("venueId", upper("memberNumber"));
CREATE INDEX ON "Guest" ("venueId", "email" text_pattern_ops) WHERE "email" IS NOT NULL;
CREATE INDEX ON "Guest" ("venueId", "phone") WHERE "phone" IS NOT NULL;
CREATE INDEX "Guest_search_idx" ON "Guest" USING gin ("searchName" gin_trgm_ops);

CREATE TABLE "Entitlement" (
  "id" uuid PRIMARY KEY,
  "venueId" uuid NOT NULL,
  "guestId" uuid NOT NULL REFERENCES "Guest" ON DELETE CASCADE,
  "type" "EntitlementType" NOT NULL,
  "label" text NOT NULL,
  "validFrom" timestamptz(3) NOT NULL,
  "validTo" timestamptz(3) NOT NULL,
  "startsAt" timestamptz(3),
  "visitsLeft" integer CHECK ("visitsLeft" >= 0),
  "status" "EntitlementStatus" NOT NULL DEFAULT 'active',
  "importDigest" integer,
  "createdAt" timestamptz(3) NOT NULL
);
CREATE INDEX ON "Entitlement" ("guestId");
CREATE INDEX ON "Entitlement" ("venueId", "type", "validFrom");
