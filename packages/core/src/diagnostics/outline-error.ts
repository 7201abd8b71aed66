export const MAX_FRAMES = 20;
export const MAX_MESSAGE_LENGTH = 200;
export const ERROR_NAME = /^[A-Za-z]{0,40}Error$/;
/** A function's name, then its line and column in the bundle. */
export const FRAME = /^[\w$.<>?]{1,80} \d{1,9}:\d{1,9}$/;

const LEFT_OUT = "…";

// No pattern can tell a guest's name from any other word, so only the words of JavaScript's and React's own errors pass.
const ENGINE_WORDS = new Set(
  `a an and are array assign assignment be been before bigint boolean but call callable called can can't cannot character
  child circular component const constant constructor convert currency date defined depth doesn't during element end
  error exceeded exist expected failed fewer find for found from function got has hook hooks in index infinite
  initialization input invalid is iterable iterator json length loop many maximum memory method module more must native
  no not null number object objects of on only or out parse previous properties property range re-renders react read
  reading render rendered set size stack string strings structure symbol text than the time to token too type undefined
  unexpected uninitialized update valid value variable was with within zone`.split(/\s+/),
);

export function withoutData(message: string): string {
  const isEngineWord = (word: string): boolean => ENGINE_WORDS.has(word.toLowerCase().replace(/[.,:]$/, ""));
  return message
    .split(/\s+/, MAX_MESSAGE_LENGTH)
    .map((word) => (isEngineWord(word) ? word : LEFT_OUT))
    .filter((word, index, words) => word !== LEFT_OUT || words[index - 1] !== LEFT_OUT)
    .join(" ")
    .slice(0, MAX_MESSAGE_LENGTH);
}

/** The file is left out: on an iPad its path holds an id of the installation. */
function toFrame(line: string): string {
  const name = /^\s+at (?:async |new )?(\S+) \(/.exec(line)?.[1] ?? "anonymous";
  const position = /^\s+at .*:(\d+:\d+)\)?$/.exec(line)?.[1];
  return `${name} ${position}`;
}

export interface ErrorOutline {
  name: string;
  message: string;
  frames: string[];
}

/** What went wrong and where in the code, with nothing of the data that it went wrong on. */
export function outlineError(thrown: unknown): ErrorOutline {
  if (!(thrown instanceof Error)) return { name: "Error", message: typeof thrown, frames: [] };
  const trace = (thrown.stack ?? "").replace(thrown.message, "").split("\n");
  return {
    name: ERROR_NAME.test(thrown.name) ? thrown.name : "Error",
    message: withoutData(thrown.message),
    frames: trace
      .map(toFrame)
      .filter((frame) => FRAME.test(frame))
      .slice(0, MAX_FRAMES),
  };
}
