CREATE TYPE "ProductKind" AS ENUM ('visit', 'pack');

CREATE TYPE "OrderStatus" AS ENUM ('unpaid', 'paid', 'cancelled');

CREATE TABLE "Registration" (
  "screenId" uuid NOT NULL,
  "id" uuid NOT NULL,
  "guestId" uuid NOT NULL REFERENCES "Guest" ON DELETE CASCADE,
  "madeGuest" boolean NOT NULL DEFAULT false,
  "createdAt" timestamptz(3) NOT NULL,
  PRIMARY KEY ("screenId", "id")
);

CREATE TABLE "Product" (
  "id" uuid PRIMARY KEY,
  "venueId" uuid NOT NULL REFERENCES "Venue" ON DELETE CASCADE,
  "name" text NOT NULL,
  "kind" "ProductKind" NOT NULL,
  "visits" integer NOT NULL,
  "priceMinor" integer NOT NULL,
  "validDays" integer NOT NULL,
  "position" integer NOT NULL,
  "archivedAt" timestamptz(3)
);
CREATE INDEX ON "Product" ("venueId");

CREATE TABLE "OrderNumberRun" (
  "venueId" uuid PRIMARY KEY REFERENCES "Venue" ON DELETE CASCADE,
  "tradingDate" text NOT NULL,
  "lastNumber" integer NOT NULL
);

CREATE TABLE "CounterOrder" (
  "id" uuid PRIMARY KEY,
  "venueId" uuid NOT NULL REFERENCES "Venue" ON DELETE CASCADE,
  "number" integer NOT NULL,
  "guestId" uuid NOT NULL REFERENCES "Guest" ON DELETE CASCADE,
  "productId" uuid NOT NULL REFERENCES "Product" ON DELETE CASCADE,
  "productName" text NOT NULL,
  "visits" integer NOT NULL,
  "validDays" integer NOT NULL,
  "people" integer NOT NULL,
  "totalMinor" integer NOT NULL,
  "status" "OrderStatus" NOT NULL DEFAULT 'unpaid',
  "createdAt" timestamptz(3) NOT NULL,
  "settledAt" timestamptz(3)
);
CREATE INDEX ON "CounterOrder" ("venueId", "createdAt");
CREATE INDEX ON "CounterOrder" ("venueId", "status", "createdAt");
CREATE INDEX ON "CounterOrder" ("guestId");
CREATE UNIQUE INDEX "CounterOrder_unpaid_number_key" ON "CounterOrder" ("venueId", "number") WHERE "status" = 'unpaid';

CREATE TABLE "OrderFriend" (
  "orderId" uuid NOT NULL REFERENCES "CounterOrder" ON DELETE CASCADE,
  "position" integer NOT NULL,
  "name" text NOT NULL,
  "contact" text NOT NULL,
  "guestId" uuid REFERENCES "Guest" ON DELETE SET NULL,
  PRIMARY KEY ("orderId", "position")
);
CREATE INDEX ON "OrderFriend" ("guestId");
