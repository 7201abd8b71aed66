CREATE TABLE "ErrorTally" (
  "day" date NOT NULL,
  "fingerprint" text NOT NULL,
  "name" text NOT NULL,
  "message" text NOT NULL,
  "frames" text[] NOT NULL,
  "os" text NOT NULL,
  "appVersion" text NOT NULL,
  "updateId" uuid,
  "count" integer NOT NULL DEFAULT 1,
  PRIMARY KEY ("day", "fingerprint")
);
