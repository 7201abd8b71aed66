export interface MovableClock {
  now: () => Date;
  /** Jumps to a time, and runs on from there. */
  set: (time: Date | string) => void;
  advance: (milliseconds: number) => void;
  reset: () => void;
}

export function createMovableClock(): MovableClock {
  let offset = 0;
  return {
    now: () => new Date(Date.now() + offset),
    set: (time) => void (offset = new Date(time).getTime() - Date.now()),
    advance: (milliseconds) => void (offset += milliseconds),
    reset: () => void (offset = 0),
  };
}
