import { BRITAIN } from "@dev/open-venue";
import { DESK, MANAGERS, SCORERS } from "../callers";
import { attempt, FIXTURE_LIST, GUEST, LOGO, MATCH, PASS, PRODUCT, reassignment, the } from "../samples";

const BOOKING = { label: "Court 2", date: "2030-05-17", start: "19:00", end: "20:00" };
const DISH = {
  name: "Soup",
  priceMinor: 500,
  optionGroups: [{ name: "Size", pick: "one", options: [{ name: "Large", priceMinor: 100 }] }],
};
const SEASON = { format: "double", firstDate: "2030-05-17", weekdays: [5], times: ["19:00"], pitches: ["Pitch 1"] };

const DOOR = {
  checkInGuestAction: [
    DESK,
    (ids) => attempt({ guestId: ids.guest, entitlementId: ids.entitlement }),
    { repeats: "checkIn" },
  ],
  decideReferralAction: [DESK, the("referral", { decision: "rejected" })],
  undoCheckInAction: [DESK, the("checkIn")],
  payOrderAction: [DESK, the("order", { checkIn: [true] })],
  cancelOrderAction: [DESK, the("order")],
  sellAtDeskAction: [
    DESK,
    (ids) => attempt({ guestId: ids.guest, productId: ids.product, checkIn: true }),
    { repeats: "order" },
  ],
  addBookingAction: [
    DESK,
    (ids) => attempt({ ...BOOKING, guestIds: [ids.guest, ids.visitor] }),
    { repeats: "entitlement" },
  ],
  cancelBookingAction: [DESK, the("entitlement")],

  createProductAction: [MANAGERS, () => PRODUCT, { repeats: "product" }],
  changeProductAction: [MANAGERS, the("product", PRODUCT)],
  archiveProductAction: [MANAGERS, the("product", { archived: true })],
  arrangeProductsAction: [MANAGERS, (ids) => ({ ids: [ids.product] })],
};

const GUESTS = {
  searchGuestsAction: [DESK, (ids) => ({ cursor: ids.guest }), { unknown: 200 }],
  createGuestAction: [DESK, () => GUEST, { repeats: "guest" }],
  changeGuestAction: [DESK, the("guest", GUEST)],
  reissueQrCodeAction: [DESK, the("guest")],
  addEntitlementAction: [DESK, (ids) => ({ ...PASS, guestId: ids.guest }), { repeats: "entitlement" }],
  changeEntitlementAction: [DESK, the("entitlement", { status: "suspended" })],
  readGuestFileAction: [DESK, the("guest")],
  eraseGuestAction: [MANAGERS, the("guest")],
  mergeGuestsAction: [MANAGERS, (ids) => ({ id: ids.guest, duplicateId: ids.visitor })],
};

const KITCHEN = {
  ringUpOrderAction: [
    DESK,
    (ids) =>
      attempt({ orderId: ids.kitchenOrder, label: "Bar", items: [{ menuItemId: ids.dish, qty: 1, choices: [] }] }),
    { repeats: "kitchenOrder" },
  ],
  voidOrderItemsAction: [DESK, (ids) => ({ id: ids.kitchenOrder, items: [{ id: ids.ticketItem, voidedQty: 1 }] })],
  voidWholeOrderAction: [DESK, the("kitchenOrder")],
  markOrderServedAction: [DESK, the("readyOrder")],
  setSoldOutAction: [DESK, the("dish", { soldOut: true })],

  saveCategoryAction: [MANAGERS, () => attempt({ name: "Drinks" }), { repeats: "category" }],
  orderCategoriesAction: [MANAGERS, (ids) => ({ ids: [ids.category] })],
  removeCategoryAction: [MANAGERS, the("category")],
  saveMenuItemAction: [
    MANAGERS,
    (ids) => attempt({ ...DISH, categoryId: ids.category, stationId: ids.station }),
    { repeats: "dish" },
  ],
  removeMenuItemAction: [MANAGERS, the("dish")],
  createStationAction: [MANAGERS, () => ({ name: "Bar" }), { repeats: "station" }],
  changeStationAction: [MANAGERS, the("station", { name: "Bar" })],
  clearStationAction: [MANAGERS, the("station")],
  removeStationAction: [MANAGERS, the("idleStation")],
};

const LEAGUES = {
  scoreGoalAction: [SCORERS, (ids) => attempt({ matchId: ids.match, side: "home" }), { repeats: "goal" }],
  undoGoalAction: [SCORERS, the("goal")],
  whistleAction: [SCORERS, the("match", { call: "finish" })],
  setClockAction: [SCORERS, the("match", { minutes: 12, seconds: 30 })],
  correctScoreAction: [SCORERS, the("match", { homeScore: 2, awayScore: 2 })],

  createLeagueAction: [MANAGERS, () => ({ name: "Sunday Sixes" }), { repeats: "league" }],
  changeLeagueAction: [MANAGERS, the("league", { name: "Sunday Sixes" })],
  removeLeagueAction: [MANAGERS, the("league")],
  addTeamAction: [MANAGERS, (ids) => ({ leagueId: ids.league, name: "Oak" }), { repeats: "team" }],
  changeTeamAction: [MANAGERS, the("team", { colour: "#135fcd" })],
  removeTeamAction: [MANAGERS, the("team")],
  addAdjustmentAction: [
    MANAGERS,
    (ids) => ({ leagueId: ids.league, team: "Ash", kind: "deduction", points: 3, reason: "Late" }),
    { repeats: "adjustment" },
  ],
  removeAdjustmentAction: [MANAGERS, the("adjustment")],
  generateFixturesAction: [MANAGERS, (ids) => ({ ...SEASON, leagueId: ids.league })],
  addMatchAction: [MANAGERS, (ids) => ({ ...MATCH, leagueId: ids.league }), { repeats: "match" }],
  changeMatchAction: [MANAGERS, the("match", { pitch: "Pitch 2" })],
  removeMatchAction: [MANAGERS, the("match")],
};

const OFFICE = {
  createPairingCodeAction: [MANAGERS, (ids) => ({ replacesId: ids.screen })],
  findScreenPairedByAction: [MANAGERS, the("usedCode"), { unknown: 200 }],
  changeScreenAction: [MANAGERS, reassignment],
  unpairScreenAction: [MANAGERS, the("screen")],
  commandScreenAction: [MANAGERS, the("screen", { command: "restart" })],
  setNightlyWindowAction: [MANAGERS, () => ({ start: "02:00", end: "04:00" })],

  changeVenueDetailsAction: [MANAGERS, () => ({ name: "Annexe", ...BRITAIN })],
  setStaffPinAction: [MANAGERS, () => ({ pin: "7302" })],
  setLogoAction: [MANAGERS, () => ({ file: LOGO })],
  removeLogoAction: [MANAGERS],
  createApiKeyAction: [MANAGERS, () => ({ name: "Till" })],
  revokeApiKeyAction: [MANAGERS, the("apiKey")],
  publishTermsAction: [MANAGERS, () => ({ body: "No running." })],

  "GET /dashboard/data/export/[name]": [MANAGERS, () => ({ name: "guests" })],
  "POST /dashboard/data/import/[step]": [
    MANAGERS,
    (ids) => ({ step: "apply", leagueId: ids.league, file: FIXTURE_LIST }),
  ],
};

export const DASHBOARD = { ...DOOR, ...GUESTS, ...KITCHEN, ...LEAGUES, ...OFFICE };
