import type { PlateLine } from "./plate-lines.ts";

/** A line as one letter: a Ban, another Duty, Weekdays, Hours, a Timed duty, or the Rest. */
function letterOf({ meanings }: PlateLine): string {
  const has = (kind: string) => meanings.some((word) => word.kind === kind);
  if (has("hours") && has("duty")) return "T";
  if (meanings[0]?.kind === "hours") return "H";
  if (meanings.some(({ kind }) => kind !== "duty" && kind !== "days")) return "R";
  if (has("days")) return "W";
  return meanings.some((word) => word.kind === "duty" && word.aspect === "ban") ? "B" : "D";
}

const linesMatching = (pattern: RegExp, lines: PlateLine[]) =>
  pattern.exec(lines.map(letterOf).join(""))?.[0].length ?? 0;

/** Under any leading bans, unless that would part a ban from its own days or hours. */
export const placeForLimit = (lines: PlateLine[]) => linesMatching(/^B+(?![BWH])/, lines);

/** Under the first duties. A ban that follows another duty stays below, and so is not cut short. */
export function placeForHours(lines: PlateLine[], underBan: boolean): number {
  return linesMatching(underBan ? /^B*[DW]*H*/ : /^(R*(?=[BDT]))?(W*T|B*[DW]*)H*/, lines);
}
