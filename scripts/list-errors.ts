import { parseInput } from "@houselights/core/common/parse-input";
import { wholeNumber } from "@houselights/core/common/schemas";
import { counted } from "@houselights/core/common/wording";
import { parseArgs } from "node:util";
import { listErrorReports, REPORT_LIFETIME_DAYS } from "@/lib/diagnostics/error-reports";
import { runDatabaseCommand } from "./database-command";

/** Anyone can send a report, and a terminal obeys control characters. */
const printable = (text: string): string => text.replace(/\p{C}/gu, "");

await runDatabaseCommand(async () => {
  const { values } = parseArgs({ options: { days: { type: "string", default: "7" } } });
  const days = parseInput(wholeNumber(1, REPORT_LIFETIME_DAYS), Number(values.days));
  const reports = await listErrorReports(days);
  if (reports.length === 0) console.log(`No crashes in the last ${counted(days, "day")}.`);

  for (const { day, count, os, appVersion, updateId, name, message, frames } of reports) {
    const code = updateId ? `release ${updateId}` : "built-in code";
    console.log(
      printable(`${day.toISOString().slice(0, 10)}, ${counted(count, "time")}: ${os}, app ${appVersion}, ${code}`),
    );
    console.log([`${name}: ${message}`, ...frames].join("\n    at "), "\n");
  }
});
