import { newSecret } from "@/lib/runtime/secrets";
import { readSettings, type Settings } from "@/server/settings";
import { devDatabaseUrl } from "./databases";

type Environment = Record<string, string | undefined>;

const SECRET_OF_THIS_RUN = newSecret("dev");

/** Keeps a developer signed in across restarts. Anyone can read it here, so production refuses it. */
export const PUBLIC_DEV_SECRET = "only-for-development-never-for-a-real-venue";

/** Fills in the three settings that production insists on. */
export function devEnvironment(given: Environment): Environment {
  return {
    DATABASE_URL: devDatabaseUrl(),
    APP_URL: `http://localhost:${given.PORT ?? 3000}`,
    BETTER_AUTH_SECRET: SECRET_OF_THIS_RUN,
    LOG_LEVEL: "warn",
    ...given,
  };
}

export function devSettings(given: Environment = process.env): Settings {
  return readSettings(devEnvironment(given));
}
