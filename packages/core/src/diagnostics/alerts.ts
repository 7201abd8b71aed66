import { DAY, MINUTE } from "../common/time";
import type { Screen } from "../screens/schemas";
import { formatDateTime, formatTime, type Region } from "../venues/formats";

const OFFLINE_TOO_LONG = 2 * MINUTE;

/** Why somebody should go and look at a screen, if they should. */
export function alertFor(
  { online, lastSeenAt, health }: Pick<Screen, "online" | "lastSeenAt" | "health">,
  now: Date,
  region: Region,
): string | undefined {
  const silentFor = now.getTime() - Date.parse(lastSeenAt);
  if (!online && silentFor >= OFFLINE_TOO_LONG) {
    const format = silentFor < DAY / 2 ? formatTime : formatDateTime;
    return `Offline since ${format(lastSeenAt, region)}.`;
  }
  const battery = health?.battery;
  return battery && !battery.pluggedIn ? `Unplugged, with ${battery.percent}% of its battery left.` : undefined;
}
