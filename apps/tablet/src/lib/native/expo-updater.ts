import { reloadAppAsync } from "expo";
import * as Updates from "expo-updates";
import type { Updater } from "../platform";

const { isEnabled, isEmbeddedLaunch, updateId, createdAt } = Updates;

export const expoUpdater: Updater = {
  takesUpdates: isEnabled,
  running: !isEmbeddedLaunch && updateId && createdAt ? { id: updateId, publishedAt: createdAt.toISOString() } : null,
  async download(): Promise<boolean> {
    // Only the check passes over an update that has already failed to start on this tablet.
    const offer = await Updates.checkForUpdateAsync();
    if (!offer.isAvailable && !offer.isRollBackToEmbedded) return false;
    const fetched = await Updates.fetchUpdateAsync();
    return fetched.isNew || fetched.isRollBackToEmbedded;
  },
  restart: () => (isEnabled ? Updates.reloadAsync() : reloadAppAsync()),
};
