export const LINE_HEIGHT = 1.2;

/** Generous widths for Pretendard Bold, in ems. The first that matches applies. */
const LETTER_WIDTHS: [RegExp, number][] = [
  [/[ iIjl.,:;'’!|]/, 0.3],
  [/[frt()-]/, 0.42],
  [/[MWmw@%ЖМШЩЮжмшщю]/, 1],
  [/[a-zß-ÿα-ωа-я]/, 0.61],
  [/[!-\u2dff]/, 0.72],
];
const WIDEST_LETTER = 1.05;

/** A word, or one character of Chinese or Japanese, which wrap without spaces. */
const UNBREAKABLE = /[\u2e80-\u9fff]|[^ \u2e80-\u9fff]+/g;

function widthOf(text: string): number {
  const widths = [...text].map((letter) => LETTER_WIDTHS.find(([kind]) => kind.test(letter))?.[1] ?? WIDEST_LETTER);
  return widths.reduce((sum, width) => sum + width, 0);
}

function linesNeeded(words: number[], room: number): number {
  let [lines, used] = [1, 0];
  for (const word of words) {
    if (word > room) return Infinity;
    if (used + word > room) [lines, used] = [lines + 1, 0];
    used += word + widthOf(" ");
  }
  return lines;
}

export interface Box {
  width: number;
  height: number;
}

/**
 * The largest size up to `largest` at which the text fits the box with no word broken, down to a third of it.
 * `adjustsFontSizeToFit` is not used because it does nothing in a browser.
 */
export function fitText(text: string, { width, height }: Box, largest: number): { size: number; lines: number } {
  const words = (text.match(UNBREAKABLE) ?? []).map(widthOf);
  const linesAt = (size: number): number => Math.floor(height / (size * LINE_HEIGHT));
  let size = largest;
  while (size > largest / 3 && linesNeeded(words, width / size) > linesAt(size)) size *= 0.95;
  return { size, lines: Math.max(1, linesAt(size)) };
}
