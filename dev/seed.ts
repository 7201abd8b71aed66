import { requireSetting, runCommand } from "../scripts/command";
import { seedIfEmpty } from "./demo";
import { devSettings } from "./settings";

await runCommand(async () => {
  requireSetting("DATABASE_URL");
  if (!(await seedIfEmpty(devSettings()))) throw new Error("This database already has a venue, so it was left alone.");
  console.log("The demo venues are ready. Their logins are in dev/logins.json.");
});
