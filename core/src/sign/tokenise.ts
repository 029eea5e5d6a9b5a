import { DUTY_WORDS } from "./duty-words.ts";
import { TIME_WORDS } from "./time-words.ts";
import { UNKNOWN, isAboutTime, wording, type Meaning, type Token, type Wording } from "./token.ts";
import { VEHICLE_WORDS } from "./vehicle-words.ts";

const mark = (pattern: RegExp, meaning: Meaning): Wording => ({ pattern, read: () => meaning });

/** The first that matches wins. Each looks a bounded way ahead, so reading takes linear time. */
const WORDINGS = [
  mark(/:\n|[ :/&+"'-]/y, { kind: "filler" }),
  mark(/\n/y, { kind: "break", lineBreak: true }),
  mark(/[,;.!|]/y, { kind: "break", lineBreak: false }),
  mark(/\(/y, { kind: "open" }),
  mark(/\)/y, { kind: "close" }),
  ...TIME_WORDS,
  ...DUTY_WORDS,
  ...VEHICLE_WORDS,
  wording("(?:p-|parkerings)?zone|parkering|p|restriktion|i tidsrummet|og|samt|på|om|i", {
    kind: "filler",
  }),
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
  return spreadUnknown(
    tokens.filter(({ kind }) => kind !== "filler"),
    text,
  );
}
