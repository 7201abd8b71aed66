import { Refusal } from "@houselights/core/common/refusal";
import type { ById } from "@houselights/core/common/schemas";
import {
  normalisePairingCode,
  PAIRING_CODE_LENGTH,
  PAIRING_CODE_LIFETIME,
  PAIRING_CODE_REFUSED,
  UNAMBIGUOUS_ALPHABET,
} from "@houselights/core/screens/pairing-code";
import type { NewPairingCode, PairingCode, Screen } from "@houselights/core/screens/schemas";
import { customAlphabet } from "nanoid";
import { allowance } from "@/lib/runtime/limits";
import { db, now } from "@/lib/runtime/runtime";
import { hashSecret, newSecret } from "@/lib/runtime/secrets";
import { type Transaction, transaction } from "@/lib/runtime/transaction";
import type { Actor } from "@/lib/venues/actor";
import { readVenueSettings } from "@/lib/venues/settings";
import { pairedAt, readScreen, revokeScreen, toScreen } from "./screens";

export const newPairingCode: () => string = customAlphabet(UNAMBIGUOUS_ALPHABET, PAIRING_CODE_LENGTH);

export async function createPairingCode(actor: Actor, { replacesId }: NewPairingCode = {}): Promise<PairingCode> {
  if (replacesId) await readScreen(actor, { id: replacesId });
  const { hasStaffPin } = await readVenueSettings(actor);
  if (!hasStaffPin) throw new Refusal("conflict", "Set the staff PIN before pairing a screen.");

  const code = newPairingCode();
  const expiresAt = new Date(now().getTime() + PAIRING_CODE_LIFETIME);
  const { id } = await db().pairingCode.create({
    data: { venueId: actor.venue.id, codeHash: hashSecret(code), replacesId, expiresAt },
  });
  return { id, code, expiresAt: expiresAt.toISOString() };
}

async function redeem(tx: Transaction, code: string, token: string): Promise<string | undefined> {
  const at = now();
  // Ending the code's life is the claim: of two tablets that race, only one updates the row.
  const [claimed] = await tx.db.pairingCode.updateManyAndReturn({
    where: { codeHash: hashSecret(normalisePairingCode(code)), screenId: null, expiresAt: { gt: at } },
    data: { expiresAt: at },
  });
  if (!claimed) return undefined;

  const { venueId, replacesId } = claimed;
  const replaced = replacesId ? await revokeScreen(tx, { id: venueId }, replacesId) : undefined;
  const screen = await tx.db.screen.create({
    data: {
      venueId,
      name: replaced?.name ?? `Screen ${(await tx.db.screen.count({ where: { venueId } })) + 1}`,
      role: replaced?.role,
      stationId: replaced?.stationId,
      leagueIds: replaced?.leagueIds,
      soundOn: replaced?.soundOn,
      tokenHash: hashSecret(token),
      pairedAt: at,
      lastSeenAt: at,
      pairingCodes: { connect: { id: claimed.id } },
    },
  });
  tx.record({ type: "screen.status-changed", venueId });
  return screen.id;
}

export async function redeemPairingCode(address: string, code: string): Promise<{ id: string; token: string }> {
  const token = newSecret("hl_screen");
  const id = await allowance("wrongPairingCodes", address).guess(
    () => transaction((tx) => redeem(tx, code, token)),
    (screenId) => !screenId,
  );
  if (id) return { id, token };

  throw new Refusal("invalid_pairing_code", PAIRING_CODE_REFUSED);
}

/** The screen that has paired with this code, if one has yet. */
export async function findScreenPairedBy({ venue }: Actor, { id }: ById): Promise<Screen | null> {
  const screen = await db().screen.findFirst({ where: { ...pairedAt(venue), pairingCodes: { some: { id } } } });
  return screen && toScreen(screen);
}
