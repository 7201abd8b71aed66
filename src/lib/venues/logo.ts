import { hash } from "node:crypto";
import { fieldRefusal, notFound } from "@houselights/core/common/refusal";
import type { ById } from "@houselights/core/common/schemas";
import type { LogoUpload } from "@houselights/core/venues/schemas";
import sharp from "sharp";
import { db } from "@/lib/runtime/runtime";
import { transaction } from "@/lib/runtime/transaction";
import type { Actor } from "./actor";
import { reconfigureScreens } from "./settings";

const MAX_MEGAPIXELS = 25;

/** Only pixels survive, so nothing else in an upload ever reaches a browser or a tablet. */
async function reencode(file: File): Promise<Uint8Array<ArrayBuffer>> {
  try {
    const image = sharp(await file.arrayBuffer(), { limitInputPixels: MAX_MEGAPIXELS * 1e6, autoOrient: true });
    const fitted = image.resize(960, 480, { fit: "inside", withoutEnlargement: true }).timeout({ seconds: 10 });
    return new Uint8Array(await fitted.png().toBuffer());
  } catch {
    throw fieldRefusal("file", `Use a PNG, JPEG, WebP or SVG image of up to ${MAX_MEGAPIXELS} megapixels.`);
  }
}

export async function setLogo({ venue }: Actor, { file }: LogoUpload): Promise<void> {
  const png = await reencode(file);
  const venueId = venue.id;
  await transaction(async (tx) => {
    await tx.db.venueLogo.upsert({ where: { venueId }, create: { venueId, png }, update: { png } });
    await reconfigureScreens(tx, venueId, { logoHash: hash("sha1", png) });
  });
}

export function removeLogo({ venue }: Actor): Promise<void> {
  return transaction(async (tx) => {
    await tx.db.venueLogo.deleteMany({ where: { venueId: venue.id } });
    await reconfigureScreens(tx, venue.id, { logoHash: null });
  });
}

/** A logo is public: it hangs over the venue's door. */
export async function readLogo({ id }: ById): Promise<Uint8Array<ArrayBuffer>> {
  const logo = await db().venueLogo.findUnique({ where: { venueId: id } });
  if (!logo) throw notFound("logo");
  return logo.png;
}
