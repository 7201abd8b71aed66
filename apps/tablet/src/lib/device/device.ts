import type { DeviceConfig, PairedDevice } from "@houselights/core/device/config";
import { createStore, type StoreApi } from "zustand/vanilla";
import { type Api, createApi, type Credential, type Reply } from "./api";
import { type Clock, createClock } from "./clock";
import { createLink, type Link } from "./link";
import { createPairingStorage, type KeyValueStore } from "./pairing-storage";

export type DeviceState =
  { phase: "starting" | "unpaired"; config: undefined } | { phase: "paired"; config: DeviceConfig };

export interface DeviceParts {
  serverUrl: string;
  secrets: KeyValueStore;
  cache: KeyValueStore;
  localNow?: () => number;
}

/** This tablet's pairing and its connection to the server. It knows nothing of React or of any role. */
export interface Device {
  store: StoreApi<DeviceState>;
  api: Api;
  link: Link;
  clock: Clock;
  /** Takes up the stored pairing, if there is one. It doesn't wait for the network. */
  start: () => Promise<void>;
  pair: (code: string) => Promise<Reply<unknown>>;
  /** Forgets the venue, and has every feature do the same. */
  wipe: () => Promise<void>;
  onWipe: (forget: () => unknown) => void;
}

export function createDevice({ serverUrl, secrets, cache, localNow = (): number => Date.now() }: DeviceParts): Device {
  const store = createStore<DeviceState>(() => ({ phase: "starting", config: undefined }));
  const storage = createPairingStorage(secrets, cache);
  const forgetters: (() => unknown)[] = [storage.clear];
  let token: string | undefined;
  let wiping: Promise<unknown> = Promise.resolve();

  const credential: Credential = {
    current: () => token,
    reject: (rejected) => void (rejected === token && wipe()),
  };
  const clock = createClock(localNow);
  const api = createApi(serverUrl, credential);
  const link = createLink(serverUrl, credential, clock.now);

  async function wipe(): Promise<void> {
    token = undefined;
    link.close();
    store.setState({ phase: "unpaired", config: undefined });
    wiping = Promise.allSettled(forgetters.map(async (forget) => forget()));
    await wiping;
  }

  function resume(pairedToken: string, config: DeviceConfig): void {
    token = pairedToken;
    store.setState({ phase: "paired", config });
    link.open();
  }

  /** A reply that is older than what was held before asking isn't late: the server has gone back to a backup. */
  function adopt(received: DeviceConfig, heldWhenAsked?: DeviceConfig): void {
    const held = store.getState().config;
    if (held?.deviceId !== received.deviceId) return;
    const wentBack = received.configVersion < (heldWhenAsked?.configVersion ?? 0);
    const config = wentBack || received.configVersion > held.configVersion ? received : held;
    if (config !== held) store.setState({ phase: "paired", config });
    void storage.saveConfig({ config, clockOffset: clock.offset });
  }

  link.socket.on("config", (received) => {
    // The socket hears a role's events only from now, so a role that was taken up earlier over REST has missed some.
    if (received.configVersion === store.getState().config?.configVersion) link.sync();
    else adopt(received);
  });
  link.onSync(async () => {
    const setClock = clock.startReading();
    const heldWhenAsked = store.getState().config;
    const reply = await api<DeviceConfig>("get", "/config");
    if (!reply.ok) return;
    setClock(reply.value.serverTime);
    adopt(reply.value, heldWhenAsked);
  });

  return {
    store,
    api,
    link,
    clock,
    wipe,
    onWipe: (forget) => void forgetters.push(forget),
    async start(): Promise<void> {
      const stored = await storage.load();
      // This also finishes a wipe that a power cut interrupted.
      if (!stored) return wipe();
      clock.offset = stored.clockOffset;
      resume(stored.token, stored.config);
    },
    async pair(code): Promise<Reply<unknown>> {
      await wiping;
      const setClock = clock.startReading();
      const reply = await api<PairedDevice>("post", "/pair", { code });
      if (!reply.ok) return reply;

      const { deviceToken, ...config } = reply.value;
      setClock(config.serverTime);
      await storage.saveToken(deviceToken);
      await storage.saveConfig({ config, clockOffset: clock.offset });
      resume(deviceToken, config);
      return reply;
    },
  };
}
