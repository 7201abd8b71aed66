import type { List } from "@houselights/core/common/schemas";
import { applyTap } from "@houselights/core/kitchen/taps";
import type { Tap, Ticket } from "@houselights/core/kitchen/ticket-schemas";
import { oldestFirst } from "@houselights/core/kitchen/ticket-state";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { TabletCore } from "~/lib/device/tablet-core";
import { takingTurns } from "./in-turn";

const CACHE_KEY = "kitchen.board.v1";

export interface FeedState {
  stationId: string | null;
  /** Oldest first. Undefined until the server, or the cache, has said. */
  tickets: Ticket[] | undefined;
}

/** What the server has said about this screen's station. It is cached, for a restart with no network. */
export interface TicketFeed {
  store: StoreApi<FeedState>;
  refresh: () => Promise<void>;
  /** Keeps the effect of a tap that the server has applied, since its receipt can come before the changed ticket. */
  absorb: (tap: Tap) => Promise<void>;
}

export function withTap(tickets: Ticket[], tap: Tap): Ticket[] {
  return tickets.map((ticket) => (ticket.id === tap.ticketId && applyTap(ticket, tap, Date.parse(tap.at))) || ticket);
}

function merge(held: Ticket[], received: Ticket[]): Ticket[] {
  const byId = new Map(held.map((ticket) => [ticket.id, ticket]));
  for (const ticket of received) {
    if (ticket.version > (byId.get(ticket.id)?.version ?? 0)) byId.set(ticket.id, ticket);
  }
  return [...byId.values()].sort(oldestFirst);
}

/** `isAwaited` marks tickets to keep although a snapshot no longer lists them. */
export function createTicketFeed({ device, cache }: TabletCore, isAwaited: (ticketId: string) => boolean): TicketFeed {
  const store = createStore<FeedState>(() => ({ stationId: null, tickets: undefined }));
  const cacheTurn = takingTurns();
  /** For each snapshot on its way, oldest first, the tickets that have arrived since it was asked for. */
  let requests: Set<string>[] = [];
  let saved = store.getState();

  const held = (): Ticket[] => store.getState().tickets ?? [];
  const isHere = ({ stationId }: Ticket): boolean => stationId === store.getState().stationId;

  function save(): Promise<void> {
    // A board that can't be cached still works, and is saved again at its next change.
    return cacheTurn(async () => {
      if (saved === store.getState()) return;
      saved = store.getState();
      await (saved.tickets ? cache.setItem(CACHE_KEY, JSON.stringify(saved)) : cache.removeItem(CACHE_KEY));
    }).catch(() => undefined);
  }

  function hold(tickets: Ticket[]): Promise<void> {
    store.setState({ tickets });
    return save();
  }

  function hear(ticket: Ticket): void {
    if (!isHere(ticket)) return;
    requests.forEach((arrived) => arrived.add(ticket.id));
    void hold(merge(held(), [ticket]));
  }

  async function refresh(): Promise<void> {
    if (!store.getState().stationId) return;
    const current = new Set<string>();
    requests.push(current);
    const versionsWhenAsked = new Map(held().map(({ id, version }) => [id, version]));
    const reply = await device.api<List<Ticket>>("get", "/tickets");
    const place = requests.indexOf(current);
    if (place < 0) return;
    if (!reply.ok) return void requests.splice(place, 1);

    // Any snapshot that was asked for before this one is old news now.
    requests = requests.slice(place + 1);
    const snapshot = reply.value.items.filter(isHere);
    snapshot.forEach(({ id }) => current.add(id));
    // A ticket that is older than it was before asking isn't late: the server has gone back to a backup.
    const wentBack = snapshot
      .filter(({ id, version }) => version < (versionsWhenAsked.get(id) ?? 0))
      .map(({ id }) => id);
    const kept = held().filter(({ id }) => (current.has(id) || isAwaited(id)) && !wentBack.includes(id));
    await hold(merge(kept, snapshot));
  }

  async function restore(): Promise<void> {
    const cached = JSON.parse((await cache.getItem(CACHE_KEY)) ?? "null") as FeedState | null;
    const { stationId, tickets } = store.getState();
    if (cached?.stationId === stationId && !tickets) store.setState(cached);
  }

  function followStation(): void {
    const stationId = device.store.getState().config?.stationId ?? null;
    if (stationId === store.getState().stationId) return;
    requests = [];
    store.setState({ stationId, tickets: undefined });
    cacheTurn(restore).then(save, save);
    if (device.link.socket.connected) void refresh();
  }

  device.link.socket.on("ticket:new", hear).on("ticket:update", hear);
  device.link.onSync(refresh);
  device.onWipe(() => cacheTurn(() => cache.removeItem(CACHE_KEY)));
  device.store.subscribe(followStation);
  followStation();

  return {
    store,
    refresh,
    absorb: async (tap) => (held().some(({ id }) => id === tap.ticketId) ? hold(withTap(held(), tap)) : undefined),
  };
}
