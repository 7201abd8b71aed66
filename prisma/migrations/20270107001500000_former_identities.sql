CREATE TABLE "FormerIdentity" (
  "id" uuid PRIMARY KEY,
  "guestId" uuid NOT NULL REFERENCES "Guest" ON DELETE CASCADE,
  "name" text NOT NULL,
  "email" text,
  "phone" text,
  "memberNumber" text,
  "qrCode" text NOT NULL
);
CREATE INDEX ON "FormerIdentity" ("guestId");
