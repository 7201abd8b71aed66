/** "1 visit", "9 visits". Hermes has no Intl.PluralRules. */
export function counted(count: number, one: string, many: string = `${one}s`): string {
  return `${count.toLocaleString("en")} ${count === 1 ? one : many}`;
}
