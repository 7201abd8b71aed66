export const MAX_FRIENDS = 3;

/** Each friend gets the same product as the buyer, at the same price. */
export function orderTotal(priceMinor: number, friends: number): number {
  return priceMinor * (1 + friends);
}
