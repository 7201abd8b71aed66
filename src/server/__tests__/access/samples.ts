import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";

export const LOGO = new File([readFileSync("dev/demo/logo.svg")], "logo.svg");
export const GUEST_LIST = new File(["Name,Email\nAda Okafor,ada@example.com"], "guests.csv");
export const FIXTURE_LIST = new File(["Date,Time,Home,Away\n2030-05-17,19:00,Cedar,Elm"], "fixtures.csv");

export const GUEST = {
  name: "Noor Haddad",
  email: "noor@example.com",
  phone: "07700 900123",
  dateOfBirth: "1990-04-02",
};
export const PASS = { type: "pass", label: "Ten swims", validFrom: "2030-01-01", validTo: "2030-06-30T21:00:00Z" };
export const PRODUCT = { name: "Five climbs", kind: "pack", visits: 5, priceMinor: 4000 };
export const MATCH = { home: "Cedar", away: "Elm", startAt: "2030-05-17T18:00:00Z" };

/** A request with an id of its sender's making. */
export const attempt = (fields) => ({ id: randomUUID(), ...fields });

export const newcomer = () => attempt({ ...GUEST, termsAcceptedAt: "2030-01-01T12:00:00Z" });

export const reassignment = (ids) => ({
  id: ids.screen,
  role: "kitchen",
  stationId: ids.station,
  leagueIds: [ids.league],
});

/** The input that names one of a venue's things as its `id`. */
export const the =
  (thing, fields = {}) =>
  (ids) => ({ id: ids[thing], ...fields });
