import type { Permission } from "./permissions";

export const STAFF_NAMESPACE = "/staff";

/** What an open dashboard can be told has changed, and who is told. */
export const LIVE_TOPICS = {
  screens: "desk.operate",
  arrivals: "desk.operate",
  referrals: "desk.operate",
  orders: "desk.operate",
  tickets: "till.operate",
  menu: "till.operate",
  matches: "matches.score",
} as const satisfies Record<string, Permission>;

export type LiveTopic = keyof typeof LIVE_TOPICS;

/** The message carries no data: the page reads it afresh, through its own permission check. */
export interface ServerToStaffEvents {
  changed: (topic: LiveTopic) => void;
}
