import { parseInput } from "@houselights/core/common/parse-input";
import { byIdSchema } from "@houselights/core/common/schemas";
import { parseArgs } from "node:util";
import { type Release, rollBackTo, rollBackToBuiltIn } from "@/lib/updates/releases";
import { runDatabaseCommand } from "../database-command";
import { loadSigner } from "./signing-files";

async function rollBack(id: string | undefined, builtInVersion: string | undefined): Promise<Release> {
  if (id && !builtInVersion) return rollBackTo(parseInput(byIdSchema, { id }), await loadSigner());
  if (builtInVersion && !id) return rollBackToBuiltIn(builtInVersion, await loadSigner());
  throw new Error(
    "Give either --to <release id> or --to-built-in <runtime version>. `npm run updates:list` shows both.",
  );
}

await runDatabaseCommand(async () => {
  const { values } = parseArgs({ options: { to: { type: "string" }, "to-built-in": { type: "string" } } });
  const { id, runtimeVersion, note } = await rollBack(values.to, values["to-built-in"]);
  console.log(`Published release ${id} for runtime version ${runtimeVersion}: ${note}.`);
});
