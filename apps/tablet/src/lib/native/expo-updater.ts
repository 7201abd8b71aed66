import { reloadAppAsync } from "expo";
import type { Updater } from "../platform";

export const expoUpdater: Updater = {
  restart: () => reloadAppAsync(),
};
