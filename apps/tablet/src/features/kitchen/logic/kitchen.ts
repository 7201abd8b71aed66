import { applyTap, nextTapTime } from "@houselights/core/kitchen/taps";
import type { Tap, Ticket } from "@houselights/core/kitchen/ticket-schemas";
import { isOpen } from "@houselights/core/kitchen/ticket-state";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { TabletCore } from "~/lib/device/tablet-core";
import { cardsMoved, soundFor } from "./board-changes";
import { createTapQueue, type QueueState, type TapStorage } from "./tap-queue";
import { createTicketFeed, withTap } from "./ticket-feed";

export interface BoardState extends Omit<QueueState, "taps"> {
  /** False until there is something true to show, even if that is an empty board. */
  isLoaded: boolean;
  /** The cards, oldest first. */
  open: Ticket[];
  bumped: Ticket[];
  openTickets: number;
  queuedTaps: number;
  /** Counts the times that cards have changed places. */
  moves: number;
}

export interface Kitchen {
  store: StoreApi<BoardState>;
  /** Without an item, each of these is for the whole ticket. */
  bump: (ticketId: string, itemId?: string) => void;
  recall: (ticketId: string, itemId?: string) => void;
  /** One try at sending the queue. */
  flush: () => Promise<void>;
  /** One try at reading the server's snapshot. */
  refresh: () => Promise<void>;
}

/** The board, as plain TypeScript: the server's tickets with the queue of taps laid over them. */
export function createKitchen(tablet: TabletCore, storage: TapStorage): Kitchen {
  const { device, newId, play } = tablet;
  const store = createStore<BoardState>(() => ({
    isLoaded: false,
    open: [],
    bumped: [],
    openTickets: 0,
    queuedTaps: 0,
    isSaving: false,
    isStalled: false,
    moves: 0,
  }));

  const queue = createTapQueue(device, storage, async (tap, { result }) => {
    // "Ignored" may mean that it was applied before, so the card stays as it is until the server has said.
    await (result === "applied" ? feed.absorb(tap) : feed.refresh());
  });
  const feed = createTicketFeed(tablet, (id) =>
    queue.store.getState().taps.some(({ kind, ticketId }) => kind === "recall" && ticketId === id),
  );

  function show(): void {
    const { tickets } = feed.store.getState();
    const { taps, ...progress } = queue.store.getState();
    const shown = taps.reduce(withTap, tickets ?? []);
    const open = shown.filter(isOpen);
    store.setState((before) => ({
      isLoaded: tickets !== undefined,
      open,
      bumped: shown.filter((ticket) => !isOpen(ticket)),
      openTickets: open.length,
      queuedTaps: taps.length,
      ...progress,
      moves: before.moves + Number(cardsMoved(before.open, open)),
    }));
  }

  function showNews(): void {
    const before = store.getState();
    show();
    const sound = before.isLoaded && soundFor(before.open, store.getState().open);
    if (sound) play(sound);
  }

  // Shown any sooner, a cached board would flash up tickets whose bumps are still queued.
  void queue.restored.then(() => {
    queue.store.subscribe(({ taps, ...progress }, before) =>
      taps === before.taps ? store.setState(progress) : show(),
    );
    feed.store.subscribe(showNews);
    show();
  });

  function tapping(kind: Tap["kind"]): Kitchen["bump"] {
    return (ticketId, itemId) => {
      const { open, bumped } = store.getState();
      const ticket = [...open, ...bumped].find(({ id }) => id === ticketId);
      if (!ticket) return;
      const now = device.clock.now();
      const tap = { kind, id: newId(), ticketId, itemId, at: nextTapTime(ticket, now) };
      if (applyTap(ticket, tap, now)) queue.add(tap);
    };
  }

  return { store, bump: tapping("bump"), recall: tapping("recall"), flush: queue.flush, refresh: feed.refresh };
}
