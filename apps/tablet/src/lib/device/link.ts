import { SECOND } from "@houselights/core/common/time";
import {
  type ScreenToServerEvents,
  type ServerToScreenEvents,
  SOCKET_UNAUTHORISED,
} from "@houselights/core/device/socket";
import { io, type Socket } from "socket.io-client";
import { createStore, type StoreApi } from "zustand/vanilla";
import { type Credential, REQUEST_TIMEOUT } from "./api";

/** Socket.IO keeps no missed events, so even a connected screen reads its state again this often. */
const SYNC_INTERVAL = 20 * SECOND;

export interface LinkStatus {
  /** "connecting" is only the first try. After that a link is online or offline until it is closed. */
  state: "closed" | "connecting" | "online" | "offline";
  /** When the server was last heard from, news or not, or else when the link was opened. Server time. */
  lastContactAt: number;
}

export interface Link {
  store: StoreApi<LinkStatus>;
  /** The same socket for the life of the app, across reconnections and pairings. */
  socket: Socket<ServerToScreenEvents, ScreenToServerEvents>;
  /** Calls back whenever state should be read afresh over REST. Returns how to stop. */
  onSync: (listener: () => void) => () => void;
  /** Calls them all now. */
  sync: () => void;
  open: () => void;
  close: () => void;
  /** Drops the connection, if there is one, and tries again without waiting for the backoff. */
  redial: () => void;
}

export function createLink(serverUrl: string, credential: Credential, now: () => number): Link {
  const store = createStore<LinkStatus>(() => ({ state: "closed", lastContactAt: now() }));
  const syncListeners = new Set<() => void>();
  const sync = (): void => syncListeners.forEach((listener) => listener());
  let syncTimer: ReturnType<typeof setInterval> | undefined;
  let presentedToken: string | undefined;

  const socket: Link["socket"] = io(serverUrl, {
    transports: ["websocket"],
    autoConnect: false,
    forceNew: true,
    timeout: REQUEST_TIMEOUT,
    reconnectionDelay: SECOND / 2,
    reconnectionDelayMax: 5 * SECOND,
    auth(present): void {
      presentedToken = credential.current();
      present({ token: presentedToken });
    },
  });

  function goOffline(): void {
    clearInterval(syncTimer);
    if (store.getState().state !== "closed") store.setState({ state: "offline" });
  }

  socket.on("connect", () => {
    store.setState({ state: "online", lastContactAt: now() });
    syncTimer = setInterval(sync, SYNC_INTERVAL);
    sync();
  });
  socket.io.on("ping", () => store.setState({ lastContactAt: now() }));
  socket.on("disconnect", (reason) => {
    goOffline();
    // The server hangs up on an unpaired screen, but only its refusal of the token is proof.
    if (reason === "io server disconnect") socket.connect();
  });
  socket.on("connect_error", ({ message }) => {
    goOffline();
    if (message === SOCKET_UNAUTHORISED && presentedToken) credential.reject(presentedToken);
  });

  return {
    store,
    socket,
    sync,
    onSync(listener) {
      syncListeners.add(listener);
      return (): void => void syncListeners.delete(listener);
    },
    open(): void {
      store.setState({ state: "connecting", lastContactAt: now() });
      socket.connect();
    },
    close(): void {
      store.setState({ state: "closed" });
      socket.disconnect();
    },
    redial(): void {
      if (store.getState().state !== "closed") socket.disconnect().connect();
    },
  };
}
