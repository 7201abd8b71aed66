import { serve } from "@/server/serve";
import { devSettings } from "../settings";
import { fastClock } from "./fast-clock";

const [since = 0, speed = 1] = process.argv.slice(2).map(Number);

// It mustn't outlive the test that started it.
process.on("disconnect", () => process.exit());
await serve(devSettings(), { now: fastClock({ since, speed }) });
process.send?.("listening");
