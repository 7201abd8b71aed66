import { now } from "@/lib/runtime/runtime";
import { ANYONE, ASSIGNED_SCREENS, KIOSK, SCREENS } from "../callers";
import { attempt, newcomer, the } from "../samples";

const BUILD = { os: "iPadOS 19", appVersion: "1.0.0" };
const HEALTH = {
  ...BUILD,
  model: "iPad",
  updatePublishedAt: "2030-01-01T12:00:00Z",
  updates: "current",
  battery: { percent: 80, pluggedIn: true },
  queuedTaps: 0,
};
const CRASH = { ...BUILD, updateId: null, name: "TypeError", message: "Invalid value", frames: ["render 1:20"] };

// A tap that can never apply is ignored, since an error would have the screen send it for ever.
const IGNORED = { unknown: "ignored", wrongRole: "ignored" };
const tap = (fields) => attempt({ ...fields, at: now().toISOString() });

export const DEVICE_API = {
  "GET /healthz": [ANYONE],
  "GET /api/openapi.json": [ANYONE],
  "GET /logos/:id/:hashedName": [ANYONE, the("venue", { hashedName: "logo.png" })],
  "GET /updates/manifest": [ANYONE, () => ({ "expo-platform": "ios", "expo-runtime-version": "1" })],
  "GET /updates/assets/:hash{[\\w-]+}": [ANYONE, () => ({ hash: "a-font" })],
  "POST /error-reports": [ANYONE, () => CRASH],
  "POST /pair": [ANYONE, (_, secrets) => ({ code: secrets.pairingCode })],

  "CONNECT /": [SCREENS],
  "DELETE /pair": [SCREENS],
  "GET /config": [SCREENS],
  "POST /health": [SCREENS, () => HEALTH],

  "GET /checkins": [ASSIGNED_SCREENS, () => ({ status: "pending_staff" })],
  "GET /checkins/:id/decision": [ASSIGNED_SCREENS, the("referral")],
  "POST /checkins/:id/decision": [ASSIGNED_SCREENS, the("referral", { decision: "approved" })],

  "POST /lookup": [KIOSK, (ids) => ({ qrCode: ids.qrCode }), { unknown: 200 }],
  "POST /checkins": [
    KIOSK,
    (ids) => attempt({ guestId: ids.guest, entitlementId: ids.entitlement }),
    { repeats: "checkIn" },
  ],
  "POST /guests": [KIOSK, newcomer, { repeats: "registration" }],
  "POST /guests/:id/terms": [KIOSK, the("guest", { termsVersion: 1 })],
  "GET /products": [KIOSK],
  "POST /orders": [
    KIOSK,
    (ids) =>
      attempt({ guestId: ids.guest, productId: ids.product, friends: [{ name: "Kit", contact: "kit@example.com" }] }),
    { repeats: "order" },
  ],

  "GET /tickets": [["kitchen"]],
  "EMIT / bump": [["kitchen"], (ids) => tap({ ticketId: ids.ticket, itemId: ids.ticketItem }), IGNORED],
  "EMIT / recall": [["kitchen"], (ids) => tap({ ticketId: ids.bumpedTicket }), IGNORED],

  "GET /scoreboard": [["scoreboard"]],
};
