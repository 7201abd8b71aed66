import type { CheckIn } from "@houselights/core/checkins/schemas";
import { notFound } from "@houselights/core/common/refusal";
import type { Entitlement } from "@houselights/core/guests/entitlement-schemas";
import { displayNameOf, nameKey } from "@houselights/core/guests/names";
import { normalisePhone, phoneReadings } from "@houselights/core/guests/phone";
import type { RegisteredGuest, Registration } from "@houselights/core/guests/registration-schemas";
import type { Lookup, NewGuest, PublicGuest } from "@houselights/core/guests/schemas";
import { randomUUID } from "node:crypto";
import { resolveValidity, toEntitlement } from "@/lib/guests/entitlements";
import { newMemberNumber, newQrCode } from "@/lib/guests/guest-rows";
import type { DeviceServices } from "@/server/device-api/services";
import type { GuestSketch } from "../demo/cast";
import type { FakeWorld } from "./world";

export type FakeGuest = NewGuest &
  PublicGuest & { termsVersion?: number; entitlements: Entitlement[]; checkIns: CheckIn[] };

export interface FakeGuests {
  services: Pick<DeviceServices["door"], "lookUpGuests" | "registerGuest" | "acceptTerms">;
  all: FakeGuest[];
  find: (id: string) => FakeGuest;
  add: (sketch: GuestSketch) => FakeGuest;
}

export function createFakeGuests({ venue }: FakeWorld): FakeGuests {
  const all: FakeGuest[] = [];
  const registrations = new Map<string, RegisteredGuest>();

  function find(id: string): FakeGuest {
    const guest = all.find((each) => each.id === id);
    if (!guest) throw notFound("guest");
    return guest;
  }

  function add({ holds = [], ...details }: GuestSketch): FakeGuest {
    const id = randomUUID();
    const blank = { venueId: venue.id, guestId: id, status: "active", visitsLeft: null } as const;
    all.push({
      qrCode: newQrCode(),
      memberNumber: newMemberNumber(),
      ...details,
      id,
      displayName: displayNameOf(details.name),
      phone: details.phone && normalisePhone(details.phone, venue.country),
      entitlements: holds.map((held) =>
        toEntitlement({ id: randomUUID(), ...blank, ...held, ...resolveValidity(held, venue.timeZone) }),
      ),
      checkIns: [],
    });
    return find(id);
  }

  function matching({ email, phone, memberNumber, qrCode }: Lookup): FakeGuest[] {
    return all.filter((guest) => {
      if (phone) return phoneReadings(phone, venue.country).includes(guest.phone ?? "");
      if (memberNumber) return guest.memberNumber?.toUpperCase() === memberNumber.toUpperCase();
      return email ? guest.email === email : guest.qrCode === qrCode;
    });
  }

  function register({ name, email, phone }: Registration): RegisteredGuest {
    const sharers = [...matching({ email: email ?? undefined }), ...matching({ phone: phone ?? undefined })];
    const known = sharers.find((sharer) => nameKey(sharer.name) === nameKey(name));
    const guest = Object.assign(known ?? add({ name, email, phone }), { termsVersion: venue.termsVersion });
    const { id, displayName, qrCode, memberNumber } = guest;
    return known ? { id, displayName } : { id, displayName, qrCode, memberNumber: memberNumber ?? undefined };
  }

  return {
    all,
    find,
    add,
    services: {
      lookUpGuests: async (_kiosk, lookup) => ({
        items: matching(lookup).map(({ id, displayName }) => ({ id, displayName })),
      }),
      async registerGuest(kiosk, registration) {
        const attempt = kiosk.id + registration.id;
        const registered = registrations.get(attempt) ?? register(registration);
        registrations.set(attempt, registered);
        return registered;
      },
      async acceptTerms(_kiosk, acceptance) {
        find(acceptance.id).termsVersion = acceptance.termsVersion;
        return acceptance;
      },
    },
  };
}
