import type { ById } from "@houselights/core/common/schemas";
import type { DeviceConfig, PairedDevice } from "@houselights/core/device/config";
import type { PairRequest } from "@houselights/core/screens/schemas";
import { db, now } from "@/lib/runtime/runtime";
import { redeemPairingCode } from "@/lib/screens/pairing";
import { logoPathOf } from "@/lib/venues/settings";

export async function readDeviceConfig({ id }: ById): Promise<DeviceConfig> {
  // The versions are read first, so a change that lands between these reads is sent again.
  const { venue, ...screen } = await db().screen.findUniqueOrThrow({ where: { id }, include: { venue: true } });
  const station = screen.stationId
    ? await db().station.findUnique({
        where: { id: screen.stationId },
        select: { id: true, name: true, amberAfterSeconds: true, redAfterSeconds: true },
      })
    : null;
  const terms =
    screen.role === "kiosk"
      ? await db().terms.findUnique({
          where: { venueId_version: { venueId: venue.id, version: venue.termsVersion } },
          select: { version: true, body: true },
        })
      : null;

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
