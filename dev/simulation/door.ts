import type { CheckIn } from "@houselights/core/checkins/schemas";
import { createVisit, type Visit } from "~/features/kiosk/visit/visit";
import { createProduct } from "@/lib/sales/products";
import type { Dice } from "../dice";
import { createHeadlessTablet, type HeadlessTablet } from "../testing/headless-tablet";
import type { TestVenue } from "../testing/venue";
import { checkIn, order, register } from "./kiosk-guest";
import { type Department, insist, keepTrying, several, type Turn } from "./people";
import { addRegulars, type Regular } from "./regulars";
import { installScreen } from "./screens";
import type { World } from "./world";

const KIOSKS = 4;
/** Rare enough to stay under a kiosk's limit on registrations, which keeps real time. */
const TURNS_PER_NEWCOMER = 200;
const PACK = { name: "3-visit pack", kind: "pack", visits: 3, priceMinor: 1500, validDays: 365 } as const;

export async function openDoor(world: World, venue: TestVenue): Promise<Department> {
  const { ledger } = world;
  const [regulars, product, screens] = await Promise.all([
    addRegulars(world, venue.owner.venue.id),
    createProduct(venue.owner, PACK),
    several(KIOSKS, () => installScreen(world, venue, { role: "kiosk" }, createHeadlessTablet)),
  ]);
  let arrivals = 0;

  /** One of the few at the head of the queue, so that kiosks often race for the same guest. */
  function nextInQueue(dice: Dice): Regular {
    const head = arrivals++ % regulars.length;
    return dice.pick(regulars.slice(head, head + KIOSKS));
  }

  async function buy(visit: Visit, guestId: string, dice: Dice): Promise<void> {
    const friends = [dice.pick(regulars)].filter(({ id }) => id !== guestId && dice.chance(30));
    const basket = { productId: product.id, friends: friends.map(({ name, email }) => ({ name, contact: email })) };
    const { id } = await order(visit, guestId, basket);
    ledger.acknowledge("counter order", id);

    const payment = { checkIn: dice.chance(70) };
    await insist(() => venue.api.post(`/orders/${id}/payment`, payment));
    ledger.acknowledge("payment", id);
    for (const holder of [{ id: guestId }, ...friends]) ledger.grant(holder.id, PACK.visits);
  }

  async function decide({ device }: HeadlessTablet, { id }: CheckIn, decision: string): Promise<void> {
    const reply = await keepTrying(async () => {
      const answer = await device.api("post", `/checkins/${id}/decision`, { decision });
      // A conflict is an answer: somebody else decided first, or the referral ran out.
      return answer.ok || answer.failure.code === "conflict" ? answer : undefined;
    });
    if (reply.ok) ledger.acknowledge("decision", `${id} ${decision}`);
  }

  async function undo({ id }: CheckIn): Promise<void> {
    await insist(() => venue.api.post(`/checkins/${id}/undo`, {}));
    ledger.acknowledge("undone check-in", id);
  }

  function queueAt(tablet: HeadlessTablet): Turn {
    const visit = createVisit(tablet);
    let turns = 0;
    return async (dice) => {
      if (turns++ % TURNS_PER_NEWCOMER === 0) {
        const { id } = await register(visit);
        ledger.acknowledge("registration", id);
        return buy(visit, id, dice);
      }
      const result = await checkIn(visit, nextInQueue(dice).email, dice);
      ledger.acknowledge("check-in", result.id);
      if (result.status === "done" && dice.chance(20)) return undo(result);
      if (result.status !== "pending_staff") return;
      if (dice.chance(result.reason === "duplicate" ? 5 : 60)) return buy(visit, result.guestId, dice);
      if (dice.chance(80)) return decide(tablet, result, dice.pick(["approved", "rejected"]));
    };
  }

  return { screens, people: screens.map(({ tablet }) => queueAt(tablet)) };
}
