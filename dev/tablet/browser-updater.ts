import type { Updater } from "~/lib/platform";

export const browserUpdater: Updater = {
  restart: async () => window.location.reload(),
};
