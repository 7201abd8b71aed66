CREATE TABLE "Invitation" (
  "id" uuid PRIMARY KEY,
  "venueId" uuid NOT NULL REFERENCES "Venue" ON DELETE CASCADE,
  "name" text NOT NULL,
  "role" "StaffRole" NOT NULL,
  "tokenHash" text NOT NULL UNIQUE,
  "invitedById" text NOT NULL REFERENCES "User" ON DELETE CASCADE,
  "acceptedById" text REFERENCES "User" ON DELETE CASCADE,
  "expiresAt" timestamptz(3) NOT NULL
);
CREATE INDEX ON "Invitation" ("venueId");

CREATE TABLE "ResetLink" (
  "userId" text PRIMARY KEY REFERENCES "User" ON DELETE CASCADE,
  "tokenHash" text NOT NULL UNIQUE,
  "issuedById" text REFERENCES "User" ON DELETE CASCADE,
  "expiresAt" timestamptz(3) NOT NULL
);
