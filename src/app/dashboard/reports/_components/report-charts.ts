import { HOUR, MINUTE } from "@houselights/core/common/time";
import { formatDay, formatTime, type Region } from "@houselights/core/venues/formats";
import type { Report } from "@/lib/reports/report";
import type { ChartData } from "./chart-data";

const TICKS = [0, 1, 2, 3, 4];

function formatHour(hour: number, region: Region): string {
  return formatTime(hour * HOUR, { ...region, timeZone: "UTC" });
}

/** Ticks on whole minutes that reach past the longest time. */
function minuteTicks(times: number[]): number[] {
  const step = Math.ceil(Math.max(1, ...times) / MINUTE / (TICKS.length - 1)) * MINUTE;
  return TICKS.map((tick) => tick * step);
}

export function chartsOf(
  { door, sales, stations }: Report,
  region: Region,
): Record<"days" | "hours" | "sales" | "stations", ChartData> {
  const dayLabels = door.byDay.map(({ start }) => formatDay(start, region));
  const onDay = (values: number[], day: number): ChartData["rows"][number] => ({ label: dayLabels[day] ?? "", values });
  return {
    days: {
      each: "Day",
      series: ["Check-ins"],
      asides: ["Referrals"],
      rows: door.byDay.map(({ admitted, referred }) => [admitted, referred]).map(onDay),
    },
    hours: {
      each: "Hour",
      series: ["Check-ins"],
      rows: door.byHour.map(({ hour, admitted }) => ({ label: formatHour(hour, region), values: [admitted] })),
    },
    sales: {
      each: "Day",
      series: ["Single visits", "Packs"],
      rows: sales.byDay.map(({ visit, pack }) => [visit, pack]).map(onDay),
    },
    stations: {
      each: "Station",
      series: ["Average", "9 in 10 within"],
      unit: "milliseconds",
      layout: "across",
      ticks: minuteTicks(stations.flatMap(({ average, ninthDecile }) => [average, ninthDecile])),
      rows: stations.map(({ name, average, ninthDecile }) => ({ label: name, values: [average, ninthDecile] })),
    },
  };
}
