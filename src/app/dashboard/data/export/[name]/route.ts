import { venueDate } from "@houselights/core/venues/calendar";
import { notFound } from "next/navigation";
import { Readable } from "node:stream";
import { staffWhoMay } from "@/actions/support/current-staff";
import { exportCheckIns } from "@/lib/exports/check-ins";
import { exportGuests } from "@/lib/exports/guests";
import { exportOrders } from "@/lib/exports/orders";
import { exportTables } from "@/lib/exports/tables";
import { now } from "@/lib/runtime/runtime";

const EXPORTS = new Map([
  ["guests", exportGuests],
  ["check-ins", exportCheckIns],
  ["orders", exportOrders],
  ["tables", exportTables],
]);

export async function GET(_request: Request, { params }: { params: Promise<{ name: string }> }): Promise<Response> {
  const staff = await staffWhoMay("data.transfer");
  const { name } = await params;
  const write = EXPORTS.get(name) ?? notFound();
  const file = Readable.from(write(staff), { objectMode: false });
  // The strategy counts batches, so a slow download doesn't gather the whole file in memory.
  return new Response(Readable.toWeb(file, { strategy: { highWaterMark: 2 } }) as ReadableStream, {
    headers: {
      "content-type": "text/csv; charset=utf-8",
      "content-disposition": `attachment; filename="${name}-${venueDate(now(), staff.venue.timeZone)}.csv"`,
      "cache-control": "no-store",
    },
  });
}
