export function ScoreboardKeeper(): null {
  return null;
}
