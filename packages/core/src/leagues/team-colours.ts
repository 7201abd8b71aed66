const KIT_COLOURS = [
  "#d92d20",
  "#175cd3",
  "#fdb022",
  "#087f45",
  "#6938ef",
  "#ef6820",
  "#22ccee",
  "#c11574",
  "#85e13a",
  "#e4e7ec",
  "#9f1239",
  "#107569",
] as const;

/** The kit colour that the fewest of these teams wear. */
export function spareColour(teams: { colour: string }[]): string {
  const wearers = (kit: string): number => teams.filter(({ colour }) => colour === kit).length;
  return KIT_COLOURS.reduce((best, kit) => (wearers(kit) < wearers(best) ? kit : best));
}

/** Above this relative luminance black has more contrast than white. Either way it is over 4.5. */
const BLACK_READS_BETTER = 0.179;

/** Black or white, whichever reads better on a team's colour. */
export function inkOn(colour: string): string {
  const luminance = [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(colour.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    return sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4);
  }, 0);
  return luminance > BLACK_READS_BETTER ? "#000000" : "#ffffff";
}
