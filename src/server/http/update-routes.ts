import { parseInput } from "@houselights/core/common/parse-input";
import { updateRequestSchema } from "@houselights/core/updates/schemas";
import { accepts } from "hono/accepts";
import { promisify } from "node:util";
import { gunzip } from "node:zlib";
import { ASSETS_PATH } from "@/lib/updates/manifest";
import { findOffer, type Offer, readReleaseAsset } from "@/lib/updates/offers";
import type { Api } from "./api";

// A delimiter starts a line, and the JSON between them is all on one.
const BOUNDARY = "houselights-update";

/** The iOS client needs `expo-signature` in lower case, and a line break after the closing delimiter. */
function toMultipart({ kind, body, signature }: Offer): string {
  return [
    `--${BOUNDARY}`,
    `content-disposition: form-data; name="${kind}"`,
    "content-type: application/json; charset=utf-8",
    `expo-signature: sig="${signature}", keyid="root", alg="rsa-v1_5-sha256"`,
    "",
    body,
    `--${BOUNDARY}--`,
    "",
  ].join("\r\n");
}

/** The Expo Updates protocol, version 1. It only reads: releases are added by the operator's commands. */
export function serveUpdates(api: Api): void {
  api.get("/updates/manifest", async (context) => {
    context.header("expo-protocol-version", "1");
    context.header("expo-sfv-version", "0");
    context.header("cache-control", "private, max-age=0");
    const offer = await findOffer(parseInput(updateRequestSchema, context.req.header()));
    // An empty reply is the one way to say "no update" that needs no signature.
    if (!offer) return context.body(null, 204);
    return context.body(toMultipart(offer), 200, { "content-type": `multipart/mixed; boundary=${BOUNDARY}` });
  });

  api.get(`${ASSETS_PATH}/:hash{[\\w-]+}`, async (context) => {
    const { gzipped, contentType } = await readReleaseAsset(context.req.param("hash"));
    context.header("content-type", contentType);
    context.header("cache-control", "public, max-age=31536000, immutable");
    context.header("vary", "accept-encoding");
    return accepts(context, { header: "Accept-Encoding", supports: ["gzip"], default: "identity" }) === "gzip"
      ? context.body(gzipped, 200, { "content-encoding": "gzip" })
      : context.body(new Uint8Array(await promisify(gunzip)(gzipped)));
  });
}
