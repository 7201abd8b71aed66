export function KitchenKeeper(): null {
  return null;
}
