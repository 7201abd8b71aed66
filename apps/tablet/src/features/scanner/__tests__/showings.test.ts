import { SECOND } from "@houselights/core/common/time";
import { expect, test } from "vitest";
import { createShowingFilter, createSightingFilter } from "../showings";

test("a code counts again only after 5 s out of view", () => {
  const isNewShowing = createShowingFilter();
  const seen = [
    ["A", 0],
    ["A", 4],
    ["B", 5],
    ["A", 8.9],
    ["A", 13.9],
  ];
  expect(seen.map(([code, seconds]) => isNewShowing(code, seconds * SECOND))).toEqual([true, false, true, false, true]);
});

test("a card with a barcode beside its QR code is one attempt, and the next guest's barcode is another", () => {
  const counts = createSightingFilter();
  const seen = [
    ["qr", "card", 0],
    ["code128", "its stripe", 0.1],
    ["code128", "its stripe", 2],
    ["code128", "next card", 3],
  ];
  expect(seen.map(([type, data, seconds]) => counts({ type, data }, seconds * SECOND))).toEqual([
    true,
    false,
    false,
    true,
  ]);
});
