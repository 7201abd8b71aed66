CREATE TYPE "TicketStatus" AS ENUM ('open', 'bumped', 'recalled');

CREATE TABLE "Station" (
  "id" uuid PRIMARY KEY,
  "venueId" uuid NOT NULL REFERENCES "Venue" ON DELETE CASCADE,
  "name" text NOT NULL,
  "amberAfterSeconds" integer NOT NULL DEFAULT 300,
  "redAfterSeconds" integer NOT NULL DEFAULT 600,
  "removedAt" timestamptz(3)
);
CREATE INDEX ON "Station" ("venueId");
CREATE UNIQUE INDEX "Station_name_key" ON "Station" ("venueId", lower("name")) WHERE "removedAt" IS NULL;

CREATE TABLE "MenuCategory" (
  "id" uuid PRIMARY KEY,
  "venueId" uuid NOT NULL REFERENCES "Venue" ON DELETE CASCADE,
  "name" text NOT NULL,
  "position" integer NOT NULL
);
CREATE INDEX ON "MenuCategory" ("venueId");

CREATE TABLE "MenuItem" (
  "id" uuid PRIMARY KEY,
  "venueId" uuid NOT NULL,
  "categoryId" uuid NOT NULL REFERENCES "MenuCategory" ON DELETE CASCADE,
  "stationId" uuid NOT NULL REFERENCES "Station" ON DELETE CASCADE,
  "name" text NOT NULL,
  "priceMinor" integer NOT NULL,
  "soldOut" boolean NOT NULL DEFAULT false,
  "optionGroups" jsonb NOT NULL
);
CREATE INDEX ON "MenuItem" ("categoryId");
CREATE INDEX ON "MenuItem" ("stationId");

CREATE TABLE "KitchenOrder" (
  "id" uuid PRIMARY KEY,
  "venueId" uuid NOT NULL REFERENCES "Venue" ON DELETE CASCADE,
  "number" integer NOT NULL,
  "label" text NOT NULL,
  "createdAt" timestamptz(3) NOT NULL,
  "servedAt" timestamptz(3)
);
CREATE INDEX ON "KitchenOrder" ("venueId", "createdAt");

CREATE TABLE "Ticket" (
  "id" uuid PRIMARY KEY,
  "venueId" uuid NOT NULL,
  "orderId" uuid NOT NULL REFERENCES "KitchenOrder" ON DELETE CASCADE,
  "stationId" uuid NOT NULL REFERENCES "Station" ON DELETE CASCADE,
  "requestId" uuid NOT NULL,
  "position" integer NOT NULL,
  "status" "TicketStatus" NOT NULL DEFAULT 'open',
  "cancelled" boolean NOT NULL DEFAULT false,
  "version" integer NOT NULL DEFAULT 1,
  "receivedAt" timestamptz(3) NOT NULL,
  "bumpedAt" timestamptz(3),
  "turnedAt" timestamptz(3),
  "closedItemIds" uuid[] NOT NULL DEFAULT '{}',
  "tapIds" uuid[] NOT NULL DEFAULT '{}',
  "ignoredTapIds" uuid[] NOT NULL DEFAULT '{}',
  UNIQUE ("requestId", "position")
);
CREATE INDEX ON "Ticket" ("venueId", "bumpedAt");
CREATE INDEX ON "Ticket" ("venueId", "receivedAt");
CREATE INDEX ON "Ticket" ("orderId");

CREATE TABLE "TicketItem" (
  "id" uuid PRIMARY KEY,
  "ticketId" uuid NOT NULL REFERENCES "Ticket" ON DELETE CASCADE,
  "position" integer NOT NULL,
  "name" text NOT NULL,
  "qty" integer NOT NULL,
  "voidedQty" integer NOT NULL DEFAULT 0,
  "options" text[] NOT NULL DEFAULT '{}',
  "note" text,
  "priceMinor" integer,
  "bumpedAt" timestamptz(3)
);
CREATE INDEX ON "TicketItem" ("ticketId");

ALTER TABLE "Screen" ADD FOREIGN KEY ("stationId") REFERENCES "Station" ON DELETE SET NULL;
