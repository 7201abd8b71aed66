import { isAdmitted, REFERRAL_LIFETIME } from "@houselights/core/checkins/decision";
import type { CheckIn, CheckInReply, DecidedCheckIn, RecordedCheckIn } from "@houselights/core/checkins/schemas";
import type { List } from "@houselights/core/common/schemas";
import type { Lookup, PublicGuest } from "@houselights/core/guests/schemas";
import type { TabletCore } from "~/lib/device/tablet-core";
import type { Stage } from "./stage";
import type { StepNamed } from "./steps";

export interface CheckingIn {
  /** Starts a new guest's visit, whoever was on the screen. */
  identify: (lookup: Lookup) => Promise<void>;
  checkIn: (guest: PublicGuest, entitlementId?: string) => Promise<void>;
  offerFamily: () => void;
  /** Shows a decision if it is about the guest on the screen, and says whether it was. */
  hearDecision: (checkIn: CheckIn) => boolean;
  /** Goes back to a result after one of its offers. */
  returnTo: (result: StepNamed<"recorded">) => void;
  sendToDesk: () => void;
}

export function createCheckingIn(stage: Stage, { device, activity, newId, play }: TabletCore): CheckingIn {
  /** Attempts that may have been stored though no reply came. A guest who tries again repeats theirs. */
  const unanswered = new Map<string, { id: string; at: number }>();

  function attemptIdFor(guest: PublicGuest): string {
    // Unlike the time of day, this doesn't jump when the tablet's clock is put right.
    const now = performance.now();
    unanswered.forEach(({ at }, guestId) => now - at > REFERRAL_LIFETIME && unanswered.delete(guestId));
    const attempt = unanswered.get(guest.id) ?? { id: newId(), at: now };
    unanswered.set(guest.id, attempt);
    return attempt.id;
  }

  function sendToDesk(): void {
    stage.show({ name: "see_desk" });
    play("trouble");
  }

  function showRecord(guest: PublicGuest, record: RecordedCheckIn): void {
    stage.store.setState(({ family }) => ({ family: family.filter(({ id }) => id !== guest.id) }));
    stage.show({ name: "recorded", guest, record });
    play(isAdmitted(record.checkIn) ? "success" : "trouble");
  }

  async function checkIn(guest: PublicGuest, entitlementId?: string): Promise<void> {
    if (stage.store.getState().busy) return;
    const request = { id: attemptIdFor(guest), guestId: guest.id, entitlementId };
    const reply = await stage.ask(device.api<CheckInReply>("post", "/checkins", request));
    if (!reply) return;
    if (!reply.ok) return sendToDesk();

    unanswered.delete(guest.id);
    if ("choices" in reply.value) stage.show({ name: "choose", guest, choices: reply.value.choices });
    else showRecord(guest, reply.value);
  }

  async function identify(lookup: Lookup): Promise<void> {
    if (stage.isPaused()) return;
    stage.reset();
    // A queue of people who only scan is a kiosk in use, though nobody touches it.
    activity.touch();
    if (device.link.store.getState().state === "offline") return sendToDesk();

    const reply = await stage.ask(device.api<List<PublicGuest>>("post", "/lookup", lookup));
    if (!reply) return;
    if (!reply.ok && reply.failure.code !== "invalid_input") return sendToDesk();

    const guests = reply.ok ? reply.value.items : [];
    const [first] = guests;
    if (!first) {
      stage.show({ name: "no_match", typed: lookup });
      return play("trouble");
    }
    if (guests.length === 1) return checkIn(first);
    stage.store.setState({ family: guests });
    offerFamily();
  }

  function offerFamily(): void {
    stage.show({ name: "who", guests: stage.store.getState().family });
  }

  function hearDecision(decided: CheckIn): boolean {
    const { step } = stage.store.getState();
    if (step.name !== "recorded" || step.record.checkIn.id !== decided.id) return false;
    const isNews = step.record.checkIn.status === "pending_staff" && decided.status !== "pending_staff";
    if (isNews) showRecord(step.guest, { ...step.record, checkIn: decided });
    return true;
  }

  async function catchUpOnDecision(): Promise<void> {
    const { step } = stage.store.getState();
    if (step.name !== "recorded" || step.record.checkIn.status !== "pending_staff") return;
    const reply = await device.api<DecidedCheckIn>("get", `/checkins/${step.record.checkIn.id}/decision`);
    if (reply.ok) hearDecision(reply.value.checkIn);
  }

  function returnTo(result: StepNamed<"recorded">): void {
    stage.show(result);
    void catchUpOnDecision();
  }

  device.link.socket.on("checkin:decided", hearDecision);
  device.link.onSync(catchUpOnDecision);

  return { identify, checkIn, offerFamily, hearDecision, returnTo, sendToDesk };
}
