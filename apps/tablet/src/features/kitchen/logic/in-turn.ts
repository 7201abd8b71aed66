export type InTurn = (work: () => Promise<void>) => Promise<void>;

/** Runs each piece of work after the one before has ended, so that a wipe is never overtaken by a write. */
export function takingTurns(): InTurn {
  let last = Promise.resolve();
  return (work) => (last = last.then(work, work));
}
