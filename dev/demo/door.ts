import { HOUR, MINUTE } from "@houselights/core/common/time";
import { searchableName } from "@houselights/core/guests/names";
import type { GuestRecord } from "@houselights/core/guests/schemas";
import { atVenueTime, venueDate, venueTime } from "@houselights/core/venues/calendar";
import { randomUUID } from "node:crypto";
import { checkInGuest } from "@/lib/checkins/admit";
import { decideReferral } from "@/lib/checkins/referrals";
import { addBooking } from "@/lib/guests/bookings";
import { acceptTerms } from "@/lib/guests/registration";
import { placeOrder } from "@/lib/sales/place-order";
import { createProduct } from "@/lib/sales/products";
import { sellAtDesk } from "@/lib/sales/settle-order";
import { lapsedMembership, membership, pack } from "./cast";
import { daysFromToday, type Demo } from "./context";
import { addSketchedGuest } from "./guests";
import { inventName } from "./names";
import { PRODUCTS } from "./products";

const REGULARS = 120;
const DAYS_OF_HISTORY = 28;
/** Repeats make the evening the busy time. */
const ARRIVAL_HOURS = [7, 8, 9, 10, 11, 12, 12, 13, 14, 15, 16, 17, 17, 18, 18, 18, 19, 19, 19, 20, 20, 21];

function addRegulars({ owner, dice }: Demo): Promise<GuestRecord[]> {
  return Promise.all(
    Array.from({ length: REGULARS }, async (_, index) => {
      const name = inventName(dice);
      const guest = await addSketchedGuest(owner, {
        name,
        email: `${searchableName(name).replace(" ", ".")}@example.com`,
        phone: `07700 900${200 + index}`,
        holds: dice.pick([
          [membership()],
          [membership()],
          [membership({ label: "Off-peak membership" })],
          [pack(10)],
          [lapsedMembership()],
          [],
        ]),
      });
      if (index % 12 > 0) await acceptTerms(owner, { id: guest.id, termsVersion: owner.venue.termsVersion });
      return guest;
    }),
  );
}

function pastArrivalTimes({ owner, dice }: Demo): Date[] {
  const daily = Array.from({ length: DAYS_OF_HISTORY + 1 }, (_, daysAgo) => daysFromToday(-daysAgo)).flatMap((date) => {
    const isBusy = new Date(date).getUTCDay() >= 5;
    return Array.from({ length: dice.between(14, 22) * (isBusy ? 2 : 1) }, () =>
      atVenueTime(date, `${dice.pick(ARRIVAL_HOURS)}:${dice.between(0, 59)}`, owner.venue.timeZone),
    );
  });
  // Whatever the hour, somebody has just come in.
  const justNow = [4, 9, 17, 26, 38].map((minutes) => new Date(Date.now() - minutes * MINUTE));
  return [...daily, ...justNow].filter((time) => time < new Date()).sort((a, b) => a.getTime() - b.getTime());
}

/** Whoever is referred buys something, or now and then is waved through or turned away. */
async function arrive({ owner, dice }: Demo, guestId: string, productIds: string[]): Promise<void> {
  const reply = await checkInGuest(owner, { id: randomUUID(), guestId });
  if ("choices" in reply || reply.checkIn.status === "done") return;
  if (reply.checkIn.reason !== "duplicate" && dice.chance(80)) {
    await sellAtDesk(owner, { id: randomUUID(), guestId, productId: dice.pick(productIds), checkIn: true });
  } else {
    await decideReferral(owner, { id: reply.checkIn.id, decision: dice.chance(70) ? "approved" : "rejected" });
  }
}

async function book({ owner }: Demo, label: string, hoursAhead: number, guests: GuestRecord[]): Promise<void> {
  const { timeZone } = owner.venue;
  const start = new Date((Math.ceil(Date.now() / HOUR) + hoursAhead) * HOUR);
  await addBooking(owner, {
    id: randomUUID(),
    guestIds: guests.map(({ id }) => id),
    label,
    date: venueDate(start, timeZone),
    start: venueTime(start, timeZone),
    end: venueTime(new Date(start.getTime() + HOUR), timeZone),
  });
}

export async function seedDoor(demo: Demo): Promise<void> {
  const { owner, clock, dice } = demo;
  clock.set(daysFromToday(-DAYS_OF_HISTORY - 1));
  const productIds: string[] = [];
  for (const product of PRODUCTS) {
    const { id } = await createProduct(owner, product);
    productIds.push(...Array<string>(product.kind === "visit" ? 5 : 1).fill(id));
  }
  const regulars = await addRegulars(demo);

  for (const time of pastArrivalTimes(demo)) {
    clock.set(time);
    await arrive(demo, dice.pick(regulars).id, productIds);
  }

  clock.reset();
  await book(demo, "Badminton, court 2", 0, regulars.slice(0, 4));
  await book(demo, "Climbing induction", 1, regulars.slice(4, 7));
  await book(demo, "Squash, court 1", 24, regulars.slice(7, 9));
  const friends = [{ name: "Ivy Larsen", contact: "ivy@example.com" }];
  await placeOrder(owner, {
    id: randomUUID(),
    guestId: dice.pick(regulars).id,
    productId: dice.pick(productIds),
    friends,
  });
}
