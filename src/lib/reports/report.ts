import { type DateRange, periodOf } from "@houselights/core/reports/range";
import { tradingDate } from "@houselights/core/venues/calendar";
import { now } from "@/lib/runtime/runtime";
import { listScreens } from "@/lib/screens/screens";
import type { Actor } from "@/lib/venues/actor";
import { type DoorReport, reportOnDoor } from "./door";
import { reportOnKitchen, type StationTimes } from "./kitchen";
import { reportOnSales, type SalesReport, sumTillOrders } from "./sales";

export interface Report {
  door: DoorReport;
  sales: SalesReport;
  stations: StationTimes[];
}

export interface Today extends Report {
  tillMinor: number;
  screens: { online: number; paired: number };
}

export async function readReport(actor: Actor, range: DateRange): Promise<Report> {
  const period = periodOf(range, actor.venue.timeZone);
  const [stations, sales, door] = await Promise.all([
    reportOnKitchen(actor, period),
    reportOnSales(actor, period),
    reportOnDoor(actor, period),
  ]);
  return { door, sales, stations };
}

export async function readToday(actor: Actor): Promise<Today> {
  const date = tradingDate(now(), actor.venue.timeZone);
  const today = { from: date, to: date };
  const [report, tillMinor, { items }] = await Promise.all([
    readReport(actor, today),
    sumTillOrders(actor, periodOf(today, actor.venue.timeZone)),
    listScreens(actor),
  ]);
  return {
    ...report,
    tillMinor,
    screens: { online: items.filter(({ online }) => online).length, paired: items.length },
  };
}
