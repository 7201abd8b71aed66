CREATE TABLE "League" (
  "id" uuid PRIMARY KEY,
  "venueId" uuid NOT NULL REFERENCES "Venue" ON DELETE CASCADE,
  "name" text NOT NULL
);
CREATE INDEX ON "League" ("venueId");
