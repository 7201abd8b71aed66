import type { DeviceConfig } from "@houselights/core/device/config";

const TOKEN_KEY = "deviceToken";
// A new shape takes a new key, and a migration from this one.
const CONFIG_KEY = "config.v1";

export interface KeyValueStore {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

export interface CachedConfig {
  config: DeviceConfig;
  clockOffset: number;
}

export interface PairingStorage {
  load: () => Promise<(CachedConfig & { token: string }) | undefined>;
  saveToken: (token: string) => Promise<void>;
  saveConfig: (cached: CachedConfig) => Promise<void>;
  clear: () => Promise<void>;
}

export function createPairingStorage(secrets: KeyValueStore, cache: KeyValueStore): PairingStorage {
  return {
    async load() {
      const [token, cached] = await Promise.all([secrets.getItem(TOKEN_KEY), cache.getItem(CONFIG_KEY)]);
      // The iOS keychain outlives a reinstall, so a token without its config is no pairing.
      return token && cached ? { ...(JSON.parse(cached) as CachedConfig), token } : undefined;
    },
    saveToken: (token) => secrets.setItem(TOKEN_KEY, token),
    saveConfig: (cached) => cache.setItem(CONFIG_KEY, JSON.stringify(cached)),
    async clear(): Promise<void> {
      await Promise.all([secrets.removeItem(TOKEN_KEY), cache.removeItem(CONFIG_KEY)]);
    },
  };
}
