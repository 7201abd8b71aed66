import type { CheckIn } from "../checkins/schemas";
import type { Failure } from "../common/refusal";
import { SECOND } from "../common/time";
import type { Bump, Recall, TapReceipt, Ticket } from "../kitchen/ticket-schemas";
import type { Match } from "../leagues/match-schemas";
import type { DeviceConfig } from "./config";

/** The only `connect_error` message that means the token is dead. */
export const SOCKET_UNAUTHORISED = "unauthorised";

/** Together these bound how long either end takes to notice a silent link. */
export const PING_INTERVAL = 5 * SECOND;
export const PING_TIMEOUT = 7 * SECOND;

export type ScreenCommand = "identify" | "restart";

export interface ServerToScreenEvents {
  config: (config: DeviceConfig) => void;
  command: (command: ScreenCommand) => void;
  "checkin:decided": (checkIn: CheckIn) => void;
  "ticket:new": (ticket: Ticket) => void;
  "ticket:update": (ticket: Ticket) => void;
  "match:update": (match: Match) => void;
  /** Something that the screen reads over REST is worth reading again. */
  stale: (what: "approvals" | "scoreboard") => void;
}

/** An `error` means that nothing was decided, so the event should be sent again. */
export type Acknowledgement<Reply> = Reply | { error: Failure };

export interface ScreenToServerEvents {
  bump: (bump: Bump, acknowledge: (receipt: Acknowledgement<TapReceipt>) => void) => void;
  recall: (recall: Recall, acknowledge: (receipt: Acknowledgement<TapReceipt>) => void) => void;
}
