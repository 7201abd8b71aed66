import { SECOND } from "@houselights/core/common/time";

const OUT_OF_VIEW = 5 * SECOND;

/**
 * The camera reports a code many times a second for as long as it is held up. The returned function
 * is true once for each showing: the same code counts again only after it has been out of view.
 */
export function createShowingFilter(): (code: string, now: number) => boolean {
  const lastSeen = new Map<string, number>();
  return (code, now) => {
    lastSeen.forEach((at, seen) => Math.abs(now - at) >= OUT_OF_VIEW && lastSeen.delete(seen));
    const isNew = !lastSeen.has(code);
    lastSeen.set(code, now);
    return isNew;
  };
}

/** The same for a camera, which also sees any barcode beside a QR code. That mustn't take over the guest's result. */
export function createSightingFilter(): (sighting: { type: string; data: string }, now: number) => boolean {
  const isNewShowing = createShowingFilter();
  let qrSeenAt = -Infinity;
  return ({ type, data }, now) => {
    if (type === "qr") qrSeenAt = now;
    return isNewShowing(data, now) && (type === "qr" || Math.abs(now - qrSeenAt) >= SECOND);
  };
}
