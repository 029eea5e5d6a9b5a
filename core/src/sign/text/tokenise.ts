import { DUTY_WORDS } from "./duty-words.ts";
import { TIME_WORDS } from "./time-words.ts";
import { UNKNOWN, isAboutTime, wording } from "./token.ts";
import type { WordMeaning, Token, TokenOf, Wording } from "./token.ts";
import { VEHICLE_WORDS } from "./vehicle-words.ts";

const mark = (pattern: RegExp, meaning: WordMeaning): Wording => ({ pattern, read: () => meaning });

/** The first that matches wins. Each looks a bounded way ahead, so reading takes linear time. */
const WORDINGS = [
  mark(/:\n|[ :/"'-]/y, { kind: "filler" }),
  mark(/[&+]/y, { kind: "filler", sense: "and" }),
  // ".5 time" is not five hours.
  mark(/(?<!\S)[.,]\d+/y, UNKNOWN),
  mark(/\n/y, { kind: "break", lineBreak: true }),
  mark(/[,;.!|]/y, { kind: "break", lineBreak: false }),
  mark(/\(/y, { kind: "open" }),
  mark(/\)/y, { kind: "close" }),
  ...TIME_WORDS,
  ...DUTY_WORDS,
  ...VEHICLE_WORDS,
  wording("(?:p-|parkerings)?zone|restriktion|i tidsrummet|på|om|i", { kind: "filler" }),
  wording("og|samt", { kind: "filler", sense: "and" }),
  wording("parkering|p", { kind: "filler", sense: "parking" }),
  mark(/[^ \n,;()]+/y, UNKNOWN),
];

/** Leaves one kind of dash, space and line break. */
export function tidyText(text: string): string {
  return text
    .normalize("NFC")
    .replace(/[\u2010-\u2015\u2212]/g, "-")
    .replace(/\s+/g, (gap) => (/[\r\n]/.test(gap) ? "\n" : " "));
}

function tokenAt(text: string, from: number): Token {
  let match: RegExpExecArray | null = null;
  const { pattern, read } = WORDINGS.find((candidate) => {
    candidate.pattern.lastIndex = from;
    return (match = candidate.pattern.exec(text));
  })!;
  return { ...read(match!), from, to: pattern.lastIndex };
}

const permitsParking = (token?: Token) => token?.kind === "duty" && token.aspect !== "ban";

/** Whether dropping a filler could change what the times around it are for. */
function bearsOnTimes(filler: TokenOf<"filler">, tokens: Token[]): boolean {
  const words = tokens.filter(({ kind }) => kind !== "filler");
  const before = words.filter(({ from }) => from < filler.from).reverse();
  const after = words.slice(before.length);
  // In "P-forbud, parkering 18-7", the hours are not the ban's.
  if (filler.sense === "parking") {
    const neighbours = [before[0], after.find((token) => !isAboutTime(token))];
    return isAboutTime(after[0]) && !neighbours.some(permitsParking);
  }
  // In "7-9 samt lørdag", the hours are not Saturday's.
  const areLoneDays = (side: Token[]) =>
    side[0]?.kind === "days" && side.find(({ kind }) => kind !== "days")?.kind !== "hours";
  return (
    (before[0]?.kind === "hours" && areLoneDays(after)) ||
    (after[0]?.kind === "hours" && areLoneDays(before))
  );
}

function withoutFillers(tokens: Token[]): Token[] {
  return tokens.flatMap((token) => {
    if (token.kind !== "filler") return token;
    return token.sense && bearsOnTimes(token, tokens) ? { ...token, ...UNKNOWN } : [];
  });
}

/** Times beside an unknown word may be that word's: "varelevering 8-10", "søndag undtaget". */
function spreadUnknown(tokens: Token[], text: string): Token[] {
  const forget = (index: number) =>
    (tokens[index] = { ...tokens[index]!, kind: "unknown", timeLike: true });
  tokens.forEach((token, index) => {
    const brokenHours =
      token.kind === "unknown" && /\d ?- ?\d/.test(text.slice(token.from, token.to));
    if (brokenHours || (isAboutTime(token) && tokens[index - 1]?.kind === "unknown")) forget(index);
  });
  for (let index = tokens.length - 2; index >= 0; index--) {
    if (tokens[index]!.kind === "days" && tokens[index + 1]!.kind === "unknown") forget(index);
  }
  return tokens;
}

/** Takes tidy text. Every character is part of a token, and only fillers are dropped. */
export function tokenise(text: string): Token[] {
  const tokens: Token[] = [];
  for (let at = 0; at < text.length; at = tokens.at(-1)!.to) tokens.push(tokenAt(text, at));
  return spreadUnknown(withoutFillers(tokens), text);
}
