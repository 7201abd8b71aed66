import { migrate } from "@/lib/runtime/migrate";
import { requireSetting, runCommand } from "./command";

await runCommand(async () => {
  const applied = await migrate(requireSetting("DATABASE_URL"));
  console.log(applied.length > 0 ? `Applied:\n${applied.join("\n")}` : "The database is up to date.");
});
