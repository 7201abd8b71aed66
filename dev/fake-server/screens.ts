import { Refusal } from "@houselights/core/common/refusal";
import type { ById } from "@houselights/core/common/schemas";
import type { DeviceConfig, PairedDevice } from "@houselights/core/device/config";
import {
  normalisePairingCode,
  PAIRING_CODE_LIFETIME,
  PAIRING_CODE_REFUSED,
} from "@houselights/core/screens/pairing-code";
import type { ScreenRole } from "@houselights/core/venues/permissions";
import { hashSync } from "bcryptjs";
import { randomUUID } from "node:crypto";
import { newPairingCode } from "@/lib/screens/pairing";
import type { ScreenActor } from "@/lib/screens/screen-actor";
import type { DeviceServices } from "@/server/device-api/services";
import type { FakeWorld } from "./world";

export const FAKE_PIN = "2468";
export const FAKE_STATION = { id: randomUUID(), name: "Grill", amberAfterSeconds: 300, redAfterSeconds: 600 };
export const FAKE_LEAGUE_ID = randomUUID();

export interface FakeScreens {
  services: DeviceServices["screen"];
  /** The screen that uses the code starts in this role. */
  newPairingCode: (role?: ScreenRole) => string;
  assign: (id: string, role: ScreenRole) => void;
  unpair: (id: string) => void;
}

function assignmentFor(role: ScreenRole): Pick<ScreenActor, "role" | "stationId" | "leagueIds"> {
  return {
    role,
    stationId: role === "kitchen" ? FAKE_STATION.id : null,
    leagueIds: role === "scoreboard" ? [FAKE_LEAGUE_ID] : [],
  };
}

export function createFakeScreens({ venue, now, publish }: FakeWorld): FakeScreens {
  const staffPinHash = hashSync(FAKE_PIN, 4);
  const codes = new Map<string, { role: ScreenRole; expiresAt: number }>();
  const screens = new Map<string, ScreenActor>();
  const idsByToken = new Map<string, string>();

  function paired(id: string): ScreenActor {
    const screen = screens.get(id);
    if (!screen) throw new Refusal("unauthorised", "This screen has been unpaired.");
    return screen;
  }

  async function readDeviceConfig({ id }: ById): Promise<DeviceConfig> {
    const { name, role, configVersion } = paired(id);
    return {
      ...assignmentFor(role),
      deviceId: id,
      name,
      configVersion,
      staffPinHash,
      soundOn: true,
      venueId: venue.id,
      venueName: venue.name,
      region: { timeZone: venue.timeZone, country: venue.country, currency: venue.currency },
      logoPath: null,
      nightlyWindow: { start: "03:00", end: "05:00" },
      station: role === "kitchen" ? FAKE_STATION : null,
      terms: role === "kiosk" ? { version: venue.termsVersion, body: "Please follow our staff's instructions." } : null,
      serverTime: now().toISOString(),
    };
  }

  async function pairDevice(_address: string, request: { code: string }): Promise<PairedDevice> {
    const code = normalisePairingCode(request.code);
    const offer = codes.get(code);
    if (!offer || offer.expiresAt <= now().getTime()) throw new Refusal("invalid_pairing_code", PAIRING_CODE_REFUSED);
    codes.delete(code);

    const [id, deviceToken] = [randomUUID(), randomUUID()];
    idsByToken.set(deviceToken, id);
    screens.set(id, {
      id,
      venue,
      name: `Screen ${idsByToken.size}`,
      formerStationIds: [],
      configVersion: 1,
      ...assignmentFor(offer.role),
    });
    return { ...(await readDeviceConfig({ id })), deviceToken };
  }

  function unpair(id: string): void {
    screens.delete(id);
    publish({ type: "config.changed", venueId: venue.id });
  }

  return {
    unpair,
    newPairingCode(role = "unassigned"): string {
      const code = newPairingCode();
      codes.set(code, { role, expiresAt: now().getTime() + PAIRING_CODE_LIFETIME });
      return code;
    },
    assign(id, role): void {
      const screen = paired(id);
      const formerStationIds = screen.stationId ? [screen.stationId] : screen.formerStationIds;
      screens.set(id, { ...screen, ...assignmentFor(role), formerStationIds, configVersion: screen.configVersion + 1 });
      publish({ type: "config.changed", venueId: venue.id });
    },
    services: {
      pairDevice,
      readDeviceConfig,
      authenticateScreen: async (token) => screens.get(idsByToken.get(token) ?? ""),
      findPairedScreens: async (ids) => ids.flatMap((id) => screens.get(id) ?? []),
      // With no dashboard, nobody asks how screens are doing.
      recordConnected: async () => undefined,
      recordDisconnected: async () => undefined,
      recordHealth: async () => ({}),
      takeErrorReport: async () => ({}),
      async unpairSelf({ id }): Promise<Record<string, never>> {
        unpair(id);
        return {};
      },
    },
  };
}
