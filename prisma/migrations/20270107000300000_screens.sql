CREATE TYPE "ScreenRole" AS ENUM ('unassigned', 'kiosk', 'kitchen', 'scoreboard');

CREATE TABLE "Screen" (
  "id" uuid PRIMARY KEY,
  "venueId" uuid NOT NULL REFERENCES "Venue" ON DELETE CASCADE,
  "name" text NOT NULL,
  "role" "ScreenRole" NOT NULL DEFAULT 'unassigned',
  "stationId" uuid,
  "formerStationIds" uuid[] NOT NULL DEFAULT '{}',
  "leagueIds" uuid[] NOT NULL DEFAULT '{}',
  "soundOn" boolean NOT NULL DEFAULT true,
  "tokenHash" text UNIQUE,
  "configVersion" integer NOT NULL DEFAULT 1,
  "connectionId" text,
  "health" jsonb,
  "lastSeenAt" timestamptz(3) NOT NULL,
  "pairedAt" timestamptz(3) NOT NULL
);
CREATE INDEX ON "Screen" ("venueId");

CREATE TABLE "PairingCode" (
  "id" uuid PRIMARY KEY,
  "venueId" uuid NOT NULL REFERENCES "Venue" ON DELETE CASCADE,
  "codeHash" text NOT NULL UNIQUE,
  "screenId" uuid REFERENCES "Screen" ON DELETE CASCADE,
  "replacesId" uuid,
  "expiresAt" timestamptz(3) NOT NULL
);
