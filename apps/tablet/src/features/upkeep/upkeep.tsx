export function Upkeep(): null {
  return null;
}
