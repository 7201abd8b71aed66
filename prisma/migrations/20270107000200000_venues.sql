CREATE TYPE "StaffRole" AS ENUM ('owner', 'manager', 'front_desk', 'scorer');

CREATE TABLE "Venue" (
  "id" uuid PRIMARY KEY,
  "name" text NOT NULL,
  "timeZone" text NOT NULL,
  "country" text NOT NULL,
  "currency" text NOT NULL,
  "currencyFixed" boolean NOT NULL DEFAULT false,
  "staffPinHash" text,
  "logoHash" text,
  "termsVersion" integer NOT NULL DEFAULT 1,
  "nightlyStart" text NOT NULL DEFAULT '03:00',
  "nightlyEnd" text NOT NULL DEFAULT '05:00',
  "configVersion" integer NOT NULL DEFAULT 0,
  "createdAt" timestamptz(3) NOT NULL
);

CREATE TABLE "VenueLogo" (
  "venueId" uuid PRIMARY KEY REFERENCES "Venue" ON DELETE CASCADE,
  "png" bytea NOT NULL
);

CREATE TABLE "Terms" (
  "venueId" uuid NOT NULL REFERENCES "Venue" ON DELETE CASCADE,
  "version" integer NOT NULL,
  "body" text NOT NULL,
  "createdAt" timestamptz(3) NOT NULL,
  PRIMARY KEY ("venueId", "version")
);

CREATE TABLE "StaffMember" (
  "id" uuid PRIMARY KEY,
  "venueId" uuid NOT NULL REFERENCES "Venue" ON DELETE CASCADE,
  "userId" text NOT NULL REFERENCES "User" ON DELETE CASCADE,
  "role" "StaffRole" NOT NULL,
  "createdAt" timestamptz(3) NOT NULL,
  UNIQUE ("userId", "venueId")
);
CREATE INDEX ON "StaffMember" ("venueId");

CREATE TABLE "ApiKey" (
  "id" uuid PRIMARY KEY,
  "venueId" uuid NOT NULL REFERENCES "Venue" ON DELETE CASCADE,
  "name" text NOT NULL,
  "keyHash" text NOT NULL UNIQUE,
  "ending" text NOT NULL,
  "createdAt" timestamptz(3) NOT NULL
);
CREATE INDEX ON "ApiKey" ("venueId");
