import { MINUTE } from "../common/time";

/** No 0, O, 1, I or L, which are read as one another. */
export const UNAMBIGUOUS_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ";
export const PAIRING_CODE_LENGTH = 8;
export const PAIRING_CODE_LIFETIME = 10 * MINUTE;
export const PAIRING_CODE_REFUSED = "Code not recognised or expired";

export function normalisePairingCode(typed: string): string {
  return typed.replace(/[\s-]/g, "").toUpperCase();
}

/** "ABCD-EFGH", which is easier to read across a room. */
export function formatPairingCode(code: string): string {
  const half = PAIRING_CODE_LENGTH / 2;
  return code.length > half ? `${code.slice(0, half)}-${code.slice(half)}` : code;
}
