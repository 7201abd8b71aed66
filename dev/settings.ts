import { readSettings, type Settings } from "@/server/settings";
import { devDatabaseUrl } from "./databases";

type Environment = Record<string, string | undefined>;

/** Fills in the three settings that production insists on. */
export function devEnvironment(given: Environment): Environment {
  return {
    DATABASE_URL: devDatabaseUrl(),
    APP_URL: `http://localhost:${given.PORT ?? 3000}`,
    BETTER_AUTH_SECRET: "only-for-development-never-for-a-real-venue",
    LOG_LEVEL: "warn",
    ...given,
  };
}

export function devSettings(given: Environment = process.env): Settings {
  return readSettings(devEnvironment(given));
}
