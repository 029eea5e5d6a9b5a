import { question, type SignAnswers } from "../text/doubts.ts";
import { isBreak, isDuty, statesTerms, type Token, type WordMeaning } from "../text/token.ts";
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
  red: boolean;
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

const isWord = (token: Token) => !isBreak(token) && token.kind !== "open" && token.kind !== "close";
const meaningsOf = (text: string) => tokenise(text).filter(isWord);

interface Span {
  from: number;
  to: number;
}

export const within = (line: Span) => (part: Span) => part.from < line.to && line.from < part.to;

/** A phrase that is broken over lines stands in each of them. */
export const meaningsIn = (line: Span, words: Token[]) => words.filter(within(line)).filter(isWord);

/** The lines as one text, and where in it each stands. */
export function runningText(lines: PlateLine[]) {
  let text = "";
  const spans = new Map<PlateLine, Span>();
  for (const line of lines) {
    // Hours that take their days from above run on in that line: "alle dage", "1 time 8-18".
    if (text) text += isHours(line) && line.plainText === line.text ? " " : "\n";
    spans.set(line, { from: text.length, to: text.length + line.plainText.length });
    text += line.plainText;
  }
  return { text, spans };
}

function wordsLine(typed: string, source: "limit" | number): PlateLine {
  const text = withDanishLetters(tidyText(typed).trim());
  return { source, text, plainText: text, meanings: [], red: false };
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
    red: print === "red",
    mistyped,
  };
}

export const isHours = ({ source }: PlateLine) => HOUR_PRINTS.some((print) => print === source);

/** Days that have no hours yet take the black hours under them: "Torsdag" above "8-10". */
function daysAwaitHours(above: PlateLine[]): boolean {
  const kinds = above.flatMap(({ meanings }) => meanings.map(({ kind }) => kind));
  return kinds.includes("days") && !kinds.includes("hours");
}

/** Hours under such words would be theirs, and not the rule's. */
export const isException = (word: WordMeaning) =>
  word.kind === "exception" || isDuty(word, "other");

/** A line as one letter: a Ban, another Duty, Weekdays, Hours, a Timed duty, or the Rest. */
function letterOf({ meanings }: PlateLine): string {
  const has = (kind: string) => meanings.some((word) => word.kind === kind);
  const isTerms = (word: WordMeaning) => statesTerms(word) && !isException(word);
  if (has("hours") && meanings.some(isTerms)) return "T";
  if (meanings[0]?.kind === "hours") return "H";
  if (meanings.some((word) => !isTerms(word) && word.kind !== "days")) return "R";
  if (has("days")) return "W";
  return meanings.some((word) => isDuty(word, "ban")) ? "B" : "D";
}

const linesMatching = (pattern: RegExp, lines: PlateLine[]) =>
  pattern.exec(lines.map(letterOf).join(""))?.[0].length ?? 0;

/** Under any leading bans, unless that would part a ban from its own days or hours. */
const placeForLimit = (lines: PlateLine[]) => linesMatching(/^B+(?![BWH])/, lines);

/** Under the first duties. A ban that follows another duty stays below, and so is not cut short. */
function placeForHours(lines: PlateLine[], underBan: boolean): number {
  return linesMatching(underBan ? /^B*[DW]*H*/ : /^(R*(?=[BDT]))?(W*T|B*[DW]*)H*/, lines);
}

/** The same hours may stand in black too. The red ones are those under Saturday's, or else the last. */
function isSaidRed(line: PlateLine, lines: PlateLine[], answers?: SignAnswers): boolean {
  if (!question("red", line.text, answers).answer) return false;
  const isSame = ({ text }: PlateLine) => text === line.text;
  const underSaturday = lines.filter(
    (each, at) => isSame(each) && lines[at - 1]?.text.endsWith(")"),
  );
  return underSaturday.length > 0 ? underSaturday.includes(line) : line === lines.findLast(isSame);
}

const inRed = (line: PlateLine) => ({
  ...line,
  red: true,
  plainText: `${DAYS_OF.red} ${line.text}`,
});

function typedLines({ face, words, answers }: PostedSign): PlateLine[] {
  const heading = face === "private" ? PRIVATE_HEADING.toLowerCase() : "";
  const lines = words
    .split("\n")
    .map(wordsLine)
    .filter(({ text }) => text && text.toLowerCase() !== heading)
    .map((line, _, all) => (isSaidRed(line, all, answers) ? inRed(line) : line));
  const { text, spans } = runningText(lines);
  const tokens = tokenise(text);
  return lines.map((line) => ({ ...line, meanings: meaningsIn(spans.get(line)!, tokens) }));
}

const periodsIn = ({ meanings }: PlateLine) =>
  meanings.flatMap((word) => {
    if (word.kind === "free_period") return word.minutes;
    return (word.kind === "duty" && word.terms.maxMinutes) || [];
  });

/** The plate from the top. Typed lines keep their order, since it decides what belongs together. */
export function plateLines(sign: PostedSign): PlateLine[] {
  const { face, limit, hours } = sign;
  const lines = typedLines(sign);
  const tile = { ...wordsLine(limit, "limit"), meanings: meaningsOf(limit) };
  // A limit that is both tapped and typed stands on the plate once.
  const typedToo = lines.flatMap(periodsIn).includes(periodsIn(tile)[0]!);
  if (limit && !typedToo) lines.splice(placeForLimit(lines), 0, tile);

  const at = placeForHours(lines, forbids(face));
  const daysNamed = daysAwaitHours(lines.slice(0, at));
  const timed = HOUR_PRINTS.filter((print) => hours[print]).map((print) =>
    hoursLine(hours[print], print, daysNamed),
  );
  lines.splice(at, 0, ...timed.filter(({ text }) => text));
  return lines;
}

export function withoutLine(sign: PostedSign, { source }: PlateLine): PostedSign {
  if (source === "limit") return { ...sign, limit: "" };
  if (typeof source === "string") return { ...sign, hours: { ...sign.hours, [source]: "" } };
  const kept = sign.words.split("\n").filter((_, at) => at !== source);
  return { ...sign, words: kept.join("\n") };
}
