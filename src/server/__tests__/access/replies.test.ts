import { expect } from "vitest";
import { DECLARED_ROUTES } from "./declared-routes";
import { TABLE } from "./table";
import { test } from "./world";

const within = (path, fields) => fields.replace(/\S+/g, `${path}.$&`);
const listOf = (fields) => within("items.0", fields);

const CONFIG = "deviceId venueId venueName role stationId leagueIds staffPinHash configVersion";
const GUEST = "id name email phone memberNumber qrCode termsAcceptedAt createdAt";
const ENTITLEMENT = "id guestId type label validFrom validTo visitsLeft status";
const CHECK_IN = "id guestId entitlementId deviceId status reason createdAt decidedAt";
const PRODUCT = "id name kind visits priceMinor currency";
const ORDER = "id number guestId productId friends totalMinor status createdAt";
const STATION = "id name amberAfterSeconds redAfterSeconds";
const ITEM = "id name qty options note bumpedAt voidedQty";
const TICKET = `id orderNumber stationId label receivedAt status version ${listOf(ITEM)}`;
const LEAGUE = "id name points.win points.draw points.loss tieBreakers";
const MATCH = "id leagueId home away homeScore awayScore status clockSeconds clockRunning clockUpdatedAt startAt pitch";
const TABLE_ROW = "leagueId team played won drawn lost points rank goalsFor goalsAgainst";
const SCREEN = "deviceId name role stationId leagueIds";
const IMPORT = "created updated unchanged problems";

/** The fields that other people's programs rely on. A reply may gain a field, but never lose one of these. */
const PROMISED = {
  "POST /pair": `${CONFIG} deviceToken`,
  "GET /config": `${CONFIG} serverTime`,
  "POST /lookup": listOf("id displayName"),
  "POST /checkins": within("checkIn", CHECK_IN),
  "GET /checkins": listOf(`${CHECK_IN} displayName`),
  "GET /checkins/:id/decision": within("checkIn", CHECK_IN),
  "POST /checkins/:id/decision": within("checkIn", CHECK_IN),
  "POST /guests": "id displayName qrCode memberNumber",
  "GET /products": listOf(PRODUCT),
  "POST /orders": `${ORDER} friends.0.name friends.0.contact`,
  "GET /tickets": listOf(TICKET),
  "GET /scoreboard": `${within("matches.0", MATCH)} ${within("tables.0", TABLE_ROW)}`,
  "POST /api/v1/pairing-codes": "code expiresAt",
  "GET /api/v1/screens": listOf(SCREEN),
  "PATCH /api/v1/screens/:id": SCREEN,
  "GET /api/v1/guests": listOf(GUEST),
  "POST /api/v1/guests": `${GUEST} entitlements`,
  "GET /api/v1/guests/:id": `${GUEST} ${within("entitlements.0", ENTITLEMENT)}`,
  "PATCH /api/v1/guests/:id": `${GUEST} entitlements`,
  "POST /api/v1/guests/:guestId/entitlements": ENTITLEMENT,
  "PATCH /api/v1/entitlements/:id": ENTITLEMENT,
  "GET /api/v1/checkins": listOf(CHECK_IN),
  "GET /api/v1/products": listOf(PRODUCT),
  "POST /api/v1/products": PRODUCT,
  "POST /api/v1/orders/:id/payment": ORDER,
  "GET /api/v1/stations": listOf(STATION),
  "POST /api/v1/stations": STATION,
  "POST /api/v1/kitchen-orders": `id number ${within("tickets.0", TICKET)}`,
  "PATCH /api/v1/ticket-items/:id": ITEM,
  "GET /api/v1/leagues": listOf(LEAGUE),
  "POST /api/v1/leagues": LEAGUE,
  "POST /api/v1/leagues/:leagueId/matches": MATCH,
  "PATCH /api/v1/matches/:id": MATCH,
  "POST /api/v1/leagues/:leagueId/adjustments": "team points reason",
  "GET /api/v1/leagues/:id/table": listOf(TABLE_ROW),
  "POST /api/v1/imports/guests": IMPORT,
  "POST /api/v1/leagues/:id/imports": IMPORT,
};

test("every promised route is still served", () => {
  expect([...DECLARED_ROUTES.keys()]).toEqual(expect.arrayContaining(Object.keys(PROMISED)));
});

test.for(TABLE.filter(({ name }) => DECLARED_ROUTES.has(name)))(
  "$name replies with what it documents and no more, with times in UTC",
  async ({ name, allowed, input }, { world }) => {
    const { callers, ids, secrets } = world.ours;
    const { body } = await world.send(name, callers[allowed[0]], input(ids, secrets));

    expect(body).toEqual(DECLARED_ROUTES.get(name).reply.parse(body));
    for (const field of PROMISED[name]?.split(" ") ?? []) expect(body).toHaveProperty(field);
    expect(JSON.stringify(body)).not.toMatch(/\dT\d\d:[\d:.]+["+-]/);
  },
);
