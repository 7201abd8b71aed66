import type { Match, Scoreboard } from "@houselights/core/leagues/match-schemas";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { TabletCore } from "~/lib/device/tablet-core";
import { isOvertaken, type Moment, momentsBetween } from "./moments";
import { createScoreCache } from "./score-cache";

export interface Scores {
  board: Scoreboard | undefined;
  moments: Moment[];
  /** When the board was saved, for as long as it is one from before a restart. */
  savedAt: number | undefined;
}

const NO_SCORES: Scores = { board: undefined, moments: [], savedAt: undefined };

const byId = (matches: Match[]): Map<string, Match> => new Map(matches.map((match) => [match.id, match]));

/** Both lists together. Where they share a match, the other's is taken only if it is newer. */
function merge(matches: Match[], others: Match[]): Match[] {
  const merged = byId(matches);
  for (const other of others) {
    if (other.version > (merged.get(other.id)?.version ?? 0)) merged.set(other.id, other);
  }
  return [...merged.values()];
}

function narrowTo(leagueIds: string[], { leagues, matches, tables, tonight }: Scoreboard): Scoreboard {
  return {
    leagues: leagues.filter(({ id }) => leagueIds.includes(id)),
    matches: matches.filter(({ leagueId }) => leagueIds.includes(leagueId)),
    tables: tables.filter(({ leagueId }) => leagueIds.includes(leagueId)),
    tonight,
  };
}

/** This screen's scores: the server's last snapshot, with every newer match that has been heard of laid over it. */
export function createScoreFeed({ device, cache }: TabletCore): StoreApi<Scores> {
  const store = createStore<Scores>(() => NO_SCORES);
  const saved = createScoreCache(cache);
  /** One snapshot is read at a time, so that an older one can never follow a newer. */
  let reading: { heard: Match[]; again: boolean } | undefined;

  function show(next: Scoreboard, savedAt?: number): void {
    const { config } = device.store.getState();
    if (config?.role !== "scoreboard") return;
    const held = store.getState();
    const [board, before, now] = [
      narrowTo(config.leagueIds, next),
      byId(held.board?.matches ?? []),
      device.clock.now(),
    ];
    const moments = board.matches.flatMap((match) =>
      isOvertaken(before.get(match.id), match)
        ? momentsBetween(before.get(match.id), match, now)
        : held.moments.filter(({ matchId, until }) => matchId === match.id && until > now),
    );
    // What happened while the tablet was off isn't news.
    store.setState({ board, moments: held.savedAt === undefined ? moments : [], savedAt });
    void saved.save({ deviceId: config.deviceId, board, savedAt: savedAt ?? now });
  }

  async function refresh(): Promise<void> {
    if (device.store.getState().config?.role !== "scoreboard") return;
    if (reading) return void (reading.again = true);

    reading = { heard: [], again: false };
    const reply = await device.api<Scoreboard>("get", "/scoreboard");
    const { heard, again } = reading;
    reading = undefined;
    if (reply.ok) show({ ...reply.value, matches: merge(reply.value.matches, heard) });
    if (again) await refresh();
  }

  function hear(match: Match): void {
    reading?.heard.push(match);
    const { board } = store.getState();
    if (board) show({ ...board, matches: merge(board.matches, [match]) });
  }

  async function restore(): Promise<void> {
    const found = await saved.load();
    if (!found || store.getState().board || found.deviceId !== device.store.getState().config?.deviceId) return;
    show(found.board, found.savedAt);
  }

  function forget(): Promise<void> {
    store.setState(NO_SCORES);
    return saved.clear();
  }

  device.onWipe(forget);
  device.link.onSync(refresh);
  device.link.socket.on("match:update", hear);
  device.link.socket.on("stale", (what) => void (what === "scoreboard" && refresh()));
  device.store.subscribe(({ config }, before) => {
    if (before.phase === "starting") return void restore();
    if (config?.role !== "scoreboard") return void (before.config?.role === "scoreboard" && forget());
    const { board, savedAt } = store.getState();
    if (board) show(board, savedAt);
    void refresh();
  });
  return store;
}
