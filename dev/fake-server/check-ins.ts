import { decideCheckIn, isWaiting } from "@houselights/core/checkins/decision";
import { applyRuling, withExpiry } from "@houselights/core/checkins/referrals";
import type { CheckIn } from "@houselights/core/checkins/schemas";
import { notFound } from "@houselights/core/common/refusal";
import type { DeviceServices } from "@/server/device-api/services";
import type { FakeGuests } from "./guests";
import type { FakeWorld } from "./world";

type CheckInServices = Pick<
  DeviceServices["door"],
  "checkInGuest" | "listReferrals" | "readDecision" | "decideReferral"
>;

export function createFakeCheckIns({ venue, now, publish }: FakeWorld, guests: FakeGuests): CheckInServices {
  function find(id: string): CheckIn {
    const checkIn = guests.all.flatMap(({ checkIns }) => checkIns).find((each) => each.id === id);
    if (!checkIn) throw notFound("check-in");
    return checkIn;
  }

  return {
    async checkInGuest(kiosk, request) {
      const guest = guests.find(request.guestId);
      const decision = decideCheckIn({ ...request, deviceId: kiosk.id }, guest, now());
      if (decision.outcome === "choose") return { choices: decision.choices };
      const { checkIn, entitlement } = decision;
      if (decision.outcome === "new") {
        guest.checkIns.push(checkIn);
        guest.entitlements = guest.entitlements.map((held) => (held.id === entitlement?.id ? entitlement : held));
        publish({ type: "checkin.created", venueId: venue.id, checkIn });
      }
      return { checkIn, entitlement, needsTerms: guest.termsVersion !== venue.termsVersion };
    },
    listReferrals: async () => ({
      items: guests.all.flatMap(({ checkIns, displayName }) =>
        checkIns.filter((checkIn) => isWaiting(checkIn, now())).map((checkIn) => ({ ...checkIn, displayName })),
      ),
    }),
    readDecision: async (_screen, { id }) => ({ checkIn: withExpiry(find(id), now()) }),
    async decideReferral(_screen, { id, decision }) {
      const checkIn = Object.assign(find(id), applyRuling(find(id), decision, now()));
      publish({ type: "checkin.decided", venueId: venue.id, checkIn });
      return { checkIn };
    },
  };
}
