CREATE TABLE "Station" (
  "id" uuid PRIMARY KEY,
  "venueId" uuid NOT NULL REFERENCES "Venue" ON DELETE CASCADE,
  "name" text NOT NULL,
  "amberAfterSeconds" integer NOT NULL DEFAULT 300,
  "redAfterSeconds" integer NOT NULL DEFAULT 600,
  "removedAt" timestamptz(3)
);
CREATE INDEX ON "Station" ("venueId");

CREATE TABLE "MenuCategory" (
  "id" uuid PRIMARY KEY,
  "venueId" uuid NOT NULL REFERENCES "Venue" ON DELETE CASCADE,
  "name" text NOT NULL,
  "position" integer NOT NULL
);
CREATE INDEX ON "MenuCategory" ("venueId");

CREATE TABLE "KitchenOrder" (
  "id" uuid PRIMARY KEY,
  "venueId" uuid NOT NULL REFERENCES "Venue" ON DELETE CASCADE,
  "number" integer NOT NULL,
  "label" text NOT NULL,
  "createdAt" timestamptz(3) NOT NULL
);
CREATE INDEX ON "KitchenOrder" ("venueId", "createdAt");

ALTER TABLE "Screen" ADD FOREIGN KEY ("stationId") REFERENCES "Station" ON DELETE SET NULL;
