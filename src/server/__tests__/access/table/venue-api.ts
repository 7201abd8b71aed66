import { API_KEY } from "../callers";
import { attempt, FIXTURE_LIST, GUEST, GUEST_LIST, MATCH, PASS, PRODUCT, reassignment, the } from "../samples";

const lines = (ids) => [{ stationId: ids.station, name: "Chips", qty: 2, options: ["Large"], note: "No salt" }];

const INPUTS = {
  "POST /pairing-codes": [(ids) => ({ replacesId: ids.screen })],
  "GET /screens": [],
  "PATCH /screens/:id": [reassignment],
  "POST /screens/:id/commands": [the("screen", { command: "identify" })],
  "DELETE /screens/:id": [the("screen")],

  "GET /guests": [(ids) => ({ q: ids.qrCode }), { unknown: 200 }],
  "POST /guests": [() => GUEST, { repeats: "guest" }],
  "GET /guests/:id": [the("guest")],
  "PATCH /guests/:id": [the("guest", GUEST)],
  "DELETE /guests/:id": [the("guest")],
  "POST /guests/:guestId/entitlements": [(ids) => ({ ...PASS, guestId: ids.guest }), { repeats: "entitlement" }],
  "PATCH /entitlements/:id": [the("entitlement", { ...PASS, visitsLeft: 3 })],

  "GET /checkins": [(ids) => ({ guestId: ids.guest })],
  "POST /checkins/:id/undo": [the("checkIn")],
  "GET /products": [],
  "POST /products": [() => PRODUCT, { repeats: "product" }],
  "GET /orders": [(ids) => ({ cursor: ids.order }), { unknown: 200 }],
  "POST /orders/:id/payment": [the("order", { checkIn: true })],
  "POST /orders/:id/cancellation": [the("order")],

  "GET /stations": [],
  "POST /stations": [() => ({ name: "Bar" }), { repeats: "station" }],
  "PATCH /stations/:id": [the("station", { name: "Bar", amberAfterSeconds: 60 })],
  "DELETE /stations/:id": [the("idleStation")],
  "POST /kitchen-orders": [(ids) => attempt({ label: "Table 9", items: lines(ids) }), { repeats: "kitchenOrder" }],
  "GET /kitchen-orders/:id": [the("kitchenOrder")],
  "POST /kitchen-orders/:orderId/additions": [
    (ids) => attempt({ orderId: ids.kitchenOrder, items: lines(ids) }),
    { repeats: "kitchenOrder" },
  ],
  "DELETE /kitchen-orders/:id": [the("kitchenOrder")],
  "PATCH /ticket-items/:id": [the("ticketItem", { voidedQty: 1 })],

  "GET /leagues": [],
  "POST /leagues": [
    () => ({ name: "Sunday Sixes", points: { win: 2, draw: 1, loss: 0 }, tieBreakers: ["head_to_head", "wins"] }),
    { repeats: "league" },
  ],
  "PATCH /leagues/:id": [the("league", { name: "Sunday Sixes" })],
  "GET /leagues/:id/table": [the("league")],
  "GET /leagues/:id/teams": [the("league")],
  "PATCH /teams/:id": [the("team", { name: "Oak" })],
  "POST /leagues/:leagueId/adjustments": [
    (ids) => ({ leagueId: ids.league, team: "Ash", points: -3, reason: "Late" }),
    { repeats: "adjustment" },
  ],
  "DELETE /adjustments/:id": [the("adjustment")],
  "GET /leagues/:leagueId/matches": [(ids) => ({ leagueId: ids.league })],
  "POST /leagues/:leagueId/matches": [(ids) => ({ ...MATCH, leagueId: ids.league }), { repeats: "match" }],
  "PATCH /matches/:id": [the("match", { homeScore: 4, clockRunning: true, clockSeconds: 90 })],
  "DELETE /matches/:id": [the("match")],
  "POST /matches/:matchId/goals": [(ids) => attempt({ matchId: ids.match, side: "home" }), { repeats: "goal" }],
  "DELETE /goals/:id": [the("goal")],

  "POST /imports/guests": [() => ({ file: GUEST_LIST })],
  "POST /leagues/:id/imports": [the("league", { file: FIXTURE_LIST })],
};

/** An API key may call all of these, and nobody else any. */
export const VENUE_API = Object.fromEntries(
  Object.entries(INPUTS).map(([route, entry]) => [route.replace(" ", " /api/v1"), [API_KEY, ...entry]]),
);
