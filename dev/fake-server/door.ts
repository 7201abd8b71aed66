import { decideCheckIn } from "@houselights/core/checkins/decision";
import type { CheckIn, CheckInReply } from "@houselights/core/checkins/schemas";
import { notFound } from "@houselights/core/common/refusal";
import type { Entitlement } from "@houselights/core/guests/entitlement-schemas";
import { displayNameOf } from "@houselights/core/guests/names";
import { normalisePhone, phoneReadings } from "@houselights/core/guests/phone";
import type { Lookup, NewGuest } from "@houselights/core/guests/schemas";
import { randomUUID } from "node:crypto";
import { resolveValidity, toEntitlement } from "@/lib/guests/entitlements";
import { newQrCode } from "@/lib/guests/guest-rows";
import type { DeviceServices } from "@/server/device-api/services";
import type { GuestSketch } from "../demo/cast";
import type { FakeWorld } from "./world";

type FakeGuest = NewGuest & { id: string; entitlements: Entitlement[]; checkIns: CheckIn[] };

export interface FakeDoor {
  services: DeviceServices["door"];
  addGuest: (sketch: GuestSketch) => FakeGuest;
}

export function createFakeDoor({ venue, now, publish }: FakeWorld): FakeDoor {
  const guests: FakeGuest[] = [];

  function matches(guest: FakeGuest, { email, phone, memberNumber, qrCode }: Lookup): boolean {
    if (phone) return phoneReadings(phone, venue.country).includes(guest.phone ?? "");
    if (memberNumber) return guest.memberNumber?.toUpperCase() === memberNumber.toUpperCase();
    return email ? guest.email === email : guest.qrCode === qrCode;
  }

  return {
    addGuest({ holds = [], ...details }): FakeGuest {
      const id = randomUUID();
      const entitlements = holds.map((held) =>
        toEntitlement({
          id: randomUUID(),
          venueId: venue.id,
          guestId: id,
          status: "active",
          visitsLeft: null,
          ...held,
          ...resolveValidity(held, venue.timeZone),
        }),
      );
      const guest = {
        qrCode: newQrCode(),
        ...details,
        id,
        phone: details.phone && normalisePhone(details.phone, venue.country),
        entitlements,
        checkIns: [],
      };
      guests.push(guest);
      return guest;
    },
    services: {
      lookUpGuests: async (_kiosk, lookup) => ({
        items: guests
          .filter((guest) => matches(guest, lookup))
          .map(({ id, name }) => ({ id, displayName: displayNameOf(name) })),
      }),
      async checkInGuest(kiosk, request): Promise<CheckInReply> {
        const guest = guests.find(({ id }) => id === request.guestId);
        if (!guest) throw notFound("guest");
        const decision = decideCheckIn({ ...request, deviceId: kiosk.id }, guest, now());
        if (decision.outcome === "choose") return { choices: decision.choices };
        const { checkIn, entitlement } = decision;
        if (decision.outcome === "new") {
          guest.checkIns.push(checkIn);
          guest.entitlements = guest.entitlements.map((held) => (held.id === entitlement?.id ? entitlement : held));
          publish({ type: "checkin.created", venueId: venue.id, checkIn });
        }
        return { checkIn, entitlement, needsTerms: true };
      },
    },
  };
}
