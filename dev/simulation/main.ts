import { parseArgs } from "node:util";
import { z } from "zod";
import { simulateNight } from "./night";

const { values } = parseArgs({
  options: {
    seed: { type: "string", default: "1" },
    operations: { type: "string", default: "100000" },
    faults: { type: "string", default: "210" },
  },
});
const count = z.coerce.number().int().min(0);
const plan = z.object({ seed: count, operations: count, faults: count }).parse(values);

const { problems, ...figures } = await simulateNight({
  ...plan,
  longFaultPercent: 15,
  onProgress(operations, faults): void {
    if (faults % 10 === 0) console.log(`${operations} operations, ${faults} faults`);
  },
});

console.log(figures);
console.log(problems.join("\n") || "Nothing was lost or doubled, and every screen agrees with the database.");
process.exitCode = problems.length > 0 ? 1 : 0;
