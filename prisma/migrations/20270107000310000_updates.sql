CREATE TYPE "ReleaseKind" AS ENUM ('manifest', 'directive');

CREATE TYPE "TabletPlatform" AS ENUM ('ios', 'android');

CREATE TABLE "Release" (
  "id" uuid PRIMARY KEY,
  "runtimeVersion" text NOT NULL,
  "kind" "ReleaseKind" NOT NULL,
  "note" text NOT NULL,
  "createdAt" timestamptz(3) NOT NULL,
  UNIQUE ("runtimeVersion", "createdAt")
);

CREATE TABLE "ReleasePart" (
  "releaseId" uuid NOT NULL REFERENCES "Release" ON DELETE CASCADE,
  "platform" "TabletPlatform" NOT NULL,
  "body" text NOT NULL,
  "signature" text NOT NULL,
  PRIMARY KEY ("releaseId", "platform")
);

CREATE TABLE "ReleaseAsset" (
  "hash" text PRIMARY KEY,
  "contentType" text NOT NULL,
  "gzipped" bytea NOT NULL
);
