CREATE TYPE "TieBreaker" AS ENUM ('goal_difference', 'goals_for', 'head_to_head', 'wins');

CREATE TYPE "MatchStatus" AS ENUM ('scheduled', 'live', 'finished');

CREATE TYPE "Side" AS ENUM ('home', 'away');

CREATE TABLE "League" (
  "id" uuid PRIMARY KEY,
  "venueId" uuid NOT NULL REFERENCES "Venue" ON DELETE CASCADE,
  "name" text NOT NULL,
  "winPoints" integer NOT NULL DEFAULT 3,
  "drawPoints" integer NOT NULL DEFAULT 1,
  "lossPoints" integer NOT NULL DEFAULT 0,
  "tieBreakers" "TieBreaker"[] NOT NULL DEFAULT '{goal_difference,goals_for}',
  "forfeitGoals" integer NOT NULL DEFAULT 3,
  "matchMinutes" integer NOT NULL DEFAULT 40
);
CREATE INDEX ON "League" ("venueId");

CREATE TABLE "Team" (
  "id" uuid PRIMARY KEY,
  "leagueId" uuid NOT NULL REFERENCES "League" ON DELETE CASCADE,
  "name" text NOT NULL,
  "nameKey" text NOT NULL,
  "colour" text NOT NULL,
  UNIQUE ("leagueId", "nameKey")
);

CREATE TABLE "Match" (
  "id" uuid PRIMARY KEY,
  "venueId" uuid NOT NULL,
  "leagueId" uuid NOT NULL REFERENCES "League" ON DELETE CASCADE,
  "homeTeamId" uuid NOT NULL REFERENCES "Team" ON DELETE CASCADE,
  "awayTeamId" uuid NOT NULL REFERENCES "Team" ON DELETE CASCADE,
  "startAt" timestamptz(3) NOT NULL,
  "pitch" text,
  "status" "MatchStatus" NOT NULL,
  "postponed" boolean NOT NULL,
  "homeScore" integer NOT NULL,
  "awayScore" integer NOT NULL,
  "forfeitedBy" "Side",
  "clockMs" double precision NOT NULL,
  "clockRunning" boolean NOT NULL,
  "clockUpdatedAt" timestamptz(3) NOT NULL,
  "importKey" text,
  "version" integer NOT NULL
);
CREATE INDEX ON "Match" ("leagueId", "startAt");
CREATE INDEX ON "Match" ("venueId", "status", "startAt");
CREATE INDEX ON "Match" ("homeTeamId");
CREATE INDEX ON "Match" ("awayTeamId");

CREATE TABLE "Goal" (
  "id" uuid PRIMARY KEY,
  "matchId" uuid NOT NULL REFERENCES "Match" ON DELETE CASCADE,
  "side" "Side" NOT NULL,
  "enteredBy" text NOT NULL,
  "scoredAt" timestamptz(3) NOT NULL,
  "undone" boolean NOT NULL DEFAULT false
);
CREATE INDEX ON "Goal" ("matchId");

CREATE TABLE "Adjustment" (
  "id" uuid PRIMARY KEY,
  "teamId" uuid NOT NULL REFERENCES "Team" ON DELETE CASCADE,
  "points" integer NOT NULL,
  "reason" text NOT NULL,
  "createdAt" timestamptz(3) NOT NULL
);
CREATE INDEX ON "Adjustment" ("teamId");
