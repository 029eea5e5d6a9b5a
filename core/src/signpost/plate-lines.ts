import type { Meaning } from "../sign/token.ts";
import { tidyText, tokenise } from "../sign/tokenise.ts";
import { bareHours, hoursProblem } from "./hours.ts";
import { HOUR_PRINTS, type HourPrint, type PostedSign } from "./signpost.ts";
import { withDanishLetters } from "./spelling.ts";

export type WordMeaning = Meaning;

export interface PlateLine {
  /** Where it was entered. A number counts the lines of the sign's `words`. */
  source: "limit" | HourPrint | number;
  /** As it stands on the plate. */
  text: string;
  /** The same for a reader that sees no colour. Null for hours that make no sense. */
  plainText: string | null;
  meanings: WordMeaning[];
}

function line(source: PlateLine["source"], text: string, plainText: string | null = text) {
  const meanings = tokenise(plainText ?? "").filter(({ kind }) => kind !== "break");
  return { source, text, plainText, meanings };
}

function hoursLine(typed: string, print: HourPrint): PlateLine {
  const hours = bareHours(typed, print);
  const text = hours && print === "bracketed" ? `(${hours})` : hours;
  if (hoursProblem(typed, print)) return line(print, text, null);
  return line(print, text, print === "red" ? `søndag ${text}` : text);
}

/** Hours go to the duty just above them, so a ban that stands first is never cut short by mistake. */
const ORDER = ["ban", "duty", "days", "hours", "rest"] as const;

function partOf({ source, meanings }: PlateLine): (typeof ORDER)[number] {
  if (source !== "limit" && typeof source === "string") return "hours";
  if (meanings.some(({ kind }) => kind !== "duty" && kind !== "days")) return "rest";
  if (meanings.some(({ kind }) => kind === "days")) return "days";
  return meanings.some((word) => word.kind === "duty" && word.aspect === "ban") ? "ban" : "duty";
}

/** The plate from the top, laid out as Danish plates are: what is asked, when, and then the rest. */
export function plateLines({ limit, words, hours }: PostedSign): PlateLine[] {
  return [
    line("limit", limit),
    ...words.split("\n").map((typed, at) => line(at, withDanishLetters(tidyText(typed).trim()))),
    ...HOUR_PRINTS.map((print) => hoursLine(hours[print], print)),
  ]
    .filter(({ text }) => text)
    .sort((a, b) => ORDER.indexOf(partOf(a)) - ORDER.indexOf(partOf(b)));
}

export function withoutLine(sign: PostedSign, { source }: PlateLine): PostedSign {
  if (source === "limit") return { ...sign, limit: "" };
  if (typeof source === "string") return { ...sign, hours: { ...sign.hours, [source]: "" } };
  const kept = sign.words.split("\n").filter((_, at) => at !== source);
  return { ...sign, words: kept.join("\n") };
}
