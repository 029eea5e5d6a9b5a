import type { WordMeaning } from "../text/token.ts";
import { tidyText, tokenise } from "../text/tokenise.ts";
import { bareHours, hoursProblem } from "./typed-hours.ts";
import { HOUR_PRINTS, forbids, type HourPrint, type PostedSign } from "./signpost.ts";
import { withDanishLetters } from "./danish-letters.ts";

export interface PlateLine {
  /** Where it was entered. A number counts the lines of the sign's `words`. */
  source: "limit" | HourPrint | number;
  /** As it stands on the plate. */
  text: string;
  /** The same, with the days that its colour or brackets stand for. */
  plainText: string;
  meanings: WordMeaning[];
  /** Hours that make no sense. They narrow nothing, so the duty holds all through their days. */
  mistyped?: boolean;
}

/** It stands on every private sign, and says no more than the black P does. */
export const PRIVATE_HEADING = "Privat område";

const DAYS_OF: Record<HourPrint, string> = {
  black: "hverdage",
  bracketed: "lørdag",
  red: "søndag",
};

function meaningsOf(text: string): WordMeaning[] {
  const spelt = text.replace(/\( ?(?=\d)/g, `(${DAYS_OF.bracketed} `);
  return tokenise(spelt).filter(({ kind }) => kind !== "break");
}

function wordsLine(typed: string, source: "limit" | number): PlateLine {
  const text = withDanishLetters(tidyText(typed).trim());
  return { source, text, plainText: text, meanings: meaningsOf(text) };
}

function hoursLine(typed: string, print: HourPrint, daysNamed: boolean): PlateLine {
  const mistyped = hoursProblem(typed, print) !== null;
  const hours = bareHours(typed, print);
  const days = daysNamed && print === "black" ? "" : `${DAYS_OF[print]} `;
  return {
    source: print,
    text: hours && print === "bracketed" ? `(${hours})` : hours,
    plainText: days + (mistyped ? "0-24" : hours),
    meanings: meaningsOf(days + hours),
    mistyped,
  };
}

export const isHours = ({ source }: PlateLine) => HOUR_PRINTS.some((print) => print === source);

/** Days that have no hours yet take the black hours under them: "Torsdag" above "8-10". */
function daysAwaitHours(above: PlateLine[]): boolean {
  const kinds = above.flatMap(({ meanings }) => meanings.map(({ kind }) => kind));
  return kinds.includes("days") && !kinds.includes("hours");
}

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
const placeForLimit = (lines: PlateLine[]) => linesMatching(/^B+(?![BWH])/, lines);

/** Under the first duties. A ban that follows another duty stays below, and so is not cut short. */
function placeForHours(lines: PlateLine[], underBan: boolean): number {
  return linesMatching(underBan ? /^B*[DW]*H*/ : /^(R*(?=[BDT]))?(W*T|B*[DW]*)H*/, lines);
}

/** The plate from the top. Typed lines keep their order, since it decides what belongs together. */
export function plateLines({ face, limit, words, hours }: PostedSign): PlateLine[] {
  const heading = face === "private" ? PRIVATE_HEADING.toLowerCase() : "";
  const lines = words
    .split("\n")
    .map(wordsLine)
    .filter(({ text }) => text && text.toLowerCase() !== heading);
  if (limit) lines.splice(placeForLimit(lines), 0, wordsLine(limit, "limit"));

  const at = placeForHours(lines, forbids(face));
  const daysNamed = daysAwaitHours(lines.slice(0, at));
  const timed = HOUR_PRINTS.map((print) => hoursLine(hours[print], print, daysNamed));
  lines.splice(at, 0, ...timed.filter(({ text }) => text));
  return lines;
}

export function withoutLine(sign: PostedSign, { source }: PlateLine): PostedSign {
  if (source === "limit") return { ...sign, limit: "" };
  if (typeof source === "string") return { ...sign, hours: { ...sign.hours, [source]: "" } };
  const kept = sign.words.split("\n").filter((_, at) => at !== source);
  return { ...sign, words: kept.join("\n") };
}
