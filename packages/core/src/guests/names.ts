const wordsOf = (name: string): string[] => name.normalize("NFC").trim().split(/\s+/);

/** "Siobhán O.": all of a name that a public screen may show. */
export function displayNameOf(name: string): string {
  // "Bell, Arthur" puts the surname first.
  const [first = "", ...rest] = wordsOf(name.replace(/^\s*([^\s,]+),(.+)/, "$2 $1"));
  const [initial] = rest.at(-1) ?? "";
  return initial ? `${first} ${initial.toUpperCase()}.` : first;
}

/** Equal for two spellings of one name that differ only in letter case or spacing. */
export function nameKey(name: string): string {
  return wordsOf(name).join(" ").toLowerCase();
}

// Letters whose mark is part of the character, so that decomposing leaves them as they are.
const PLAIN_LETTERS: Record<string, string> = { ł: "l", ø: "o", đ: "d", ı: "i", ß: "ss", æ: "ae", œ: "oe" };

/** Lets "oconnor" find O'Connor, and "lukasz" find Łukasz. */
export function searchableName(name: string): string {
  return nameKey(name)
    .normalize("NFD")
    .replace(/[\u0300-\u036f]|['’]/g, "")
    .replace(/[łøđıßæœ]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .normalize("NFC");
}
