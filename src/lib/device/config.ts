import { notFound } from "@houselights/core/common/refusal";
import type { ById } from "@houselights/core/common/schemas";
import type { DeviceConfig, PairedDevice } from "@houselights/core/device/config";
import type { PairRequest } from "@houselights/core/screens/schemas";
import type { Screen, Venue } from "@/generated/prisma/client";
import { now } from "@/lib/runtime/runtime";
import { prepared, rows } from "@/lib/runtime/sql";
import { redeemPairingCode } from "@/lib/screens/pairing";
import { logoPathOf } from "@/lib/venues/settings";

interface StoredConfig extends Pick<DeviceConfig, "station" | "terms"> {
  screen: Omit<Screen, "lastSeenAt" | "pairedAt">;
  venue: Omit<Venue, "createdAt">;
}

/** One statement, because every connected screen asks for this again and again. */
export async function readDeviceConfig({ id }: ById): Promise<DeviceConfig> {
  const [stored] = await rows<StoredConfig>(prepared`
    SELECT to_json(s) AS screen, to_json(v) AS venue,
      (SELECT to_json(station) FROM (
        SELECT id, name, "amberAfterSeconds", "redAfterSeconds" FROM "Station" WHERE id = s."stationId") station) AS station,
      (SELECT to_json(terms) FROM (
        SELECT version, body FROM "Terms"
        WHERE s.role = 'kiosk' AND "venueId" = v.id AND version = v."termsVersion") terms) AS terms
    FROM "Screen" s JOIN "Venue" v ON v.id = s."venueId" WHERE s.id = ${id}`);
  if (!stored) throw notFound("screen");

  const { screen, venue, station, terms } = stored;
  return {
    deviceId: screen.id,
    name: screen.name,
    role: screen.role,
    stationId: screen.stationId,
    leagueIds: screen.leagueIds,
    soundOn: screen.soundOn,
    venueId: venue.id,
    venueName: venue.name,
    region: { timeZone: venue.timeZone, country: venue.country, currency: venue.currency },
    logoPath: logoPathOf(venue),
    staffPinHash: venue.staffPinHash ?? "",
    nightlyWindow: { start: venue.nightlyStart, end: venue.nightlyEnd },
    station,
    terms,
    configVersion: screen.configVersion + venue.configVersion,
    serverTime: now().toISOString(),
  };
}

export async function pairDevice(address: string, { code }: PairRequest): Promise<PairedDevice> {
  const screen = await redeemPairingCode(address, code);
  return { ...(await readDeviceConfig(screen)), deviceToken: screen.token };
}
