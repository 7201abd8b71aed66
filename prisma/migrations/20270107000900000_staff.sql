CREATE TABLE "Invitation" (
  "id" uuid PRIMARY KEY,
  "venueId" uuid NOT NULL REFERENCES "Venue" ON DELETE CASCADE,
  "role" "StaffRole" NOT NULL,
  "tokenHash" text NOT NULL UNIQUE,
  "expiresAt" timestamptz(3) NOT NULL
);
CREATE INDEX ON "Invitation" ("venueId");
