import { prepareDashboard } from "./dashboard";
import { serve } from "./serve";
import { readSettings } from "./settings";

try {
  await serve(readSettings(process.env), { dashboard: await prepareDashboard("built") });
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
}
