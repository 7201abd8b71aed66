import { fieldRefusal, Refusal } from "../common/refusal";
import type { Side } from "./league-rules";
import { type ExactClock, setClock, toWireClock } from "./match-clock";
import type { Match, MatchChange, Whistle } from "./match-schemas";

/** The part of a match that changes as it is played. */
export type Play = ExactClock & Pick<Match, "status" | "postponed" | "forfeitedBy" | "homeScore" | "awayScore">;

export type PlayChange = Omit<MatchChange, "id" | "home" | "away" | "startAt" | "pitch">;

/** A match as it is kept. */
export type MatchState = Play & Omit<Match, keyof Play | "clockSeconds" | "startAt"> & { startAt: Date };

export function toMatch(state: MatchState): Match {
  return {
    id: state.id,
    leagueId: state.leagueId,
    home: state.home,
    away: state.away,
    homeColour: state.homeColour,
    awayColour: state.awayColour,
    homeScore: state.homeScore,
    awayScore: state.awayScore,
    status: state.status,
    postponed: state.postponed,
    forfeitedBy: state.forfeitedBy,
    ...toWireClock(state),
    startAt: state.startAt.toISOString(),
    pitch: state.pitch,
    version: state.version,
  };
}

export function unplayed(now: Date): Play {
  return {
    status: "scheduled",
    postponed: false,
    forfeitedBy: null,
    homeScore: 0,
    awayScore: 0,
    clockMs: 0,
    clockRunning: false,
    clockUpdatedAt: now,
  };
}

export function forfeit(side: Side, goals: number): PlayChange {
  const [homeScore, awayScore] = side === "home" ? [0, goals] : [goals, 0];
  return { status: "finished", forfeitedBy: side, homeScore, awayScore };
}

function statusAfter({ status }: Play, change: PlayChange): Play["status"] {
  if (change.status) return change.status;
  if (!change.clockRunning) return status;
  if (status === "finished") throw fieldRefusal("clockRunning", "This match has finished.", "conflict");
  return "live";
}

/** Going live starts the clock, finishing stops it, and going back to scheduled clears the score and the clock. */
export function playOn(before: Play, change: PlayChange, now: Date): Play {
  const status = statusAfter(before, change);
  if (change.postponed && status !== "scheduled") {
    throw fieldRefusal("postponed", "Only a match that hasn't started can be postponed.", "conflict");
  }

  const from = status === "scheduled" && before.status !== "scheduled" ? unplayed(now) : before;
  const { homeScore = from.homeScore, awayScore = from.awayScore, postponed = from.postponed } = change;
  const resultStands = status === "finished" && homeScore === from.homeScore && awayScore === from.awayScore;
  const { forfeitedBy = resultStands ? from.forfeitedBy : null } = change;
  const running = status === "live" && (change.clockRunning ?? (from.clockRunning || from.status === "scheduled"));
  return {
    status,
    postponed: postponed && status === "scheduled",
    forfeitedBy,
    homeScore,
    awayScore,
    ...setClock(from, running, change.clockSeconds, now),
  };
}

const CALLS: Record<Whistle["call"], { from: Play["status"]; change: PlayChange }> = {
  start: { from: "scheduled", change: { status: "live" } },
  pause: { from: "live", change: { clockRunning: false } },
  resume: { from: "live", change: { clockRunning: true } },
  finish: { from: "live", change: { status: "finished" } },
  reopen: { from: "finished", change: { status: "live" } },
};

export function notInPlay(status: Play["status"]): Refusal {
  return new Refusal("conflict", status === "finished" ? "This match has finished." : "This match hasn't started.");
}

/** A scorer's page may be behind, so a call that another scorer has made already does nothing. */
export function changeForCall(call: Whistle["call"], status: Play["status"]): PlayChange {
  const { from, change } = CALLS[call];
  if (status === from) return change;
  if (status === change.status) return {};
  throw notInPlay(status);
}
