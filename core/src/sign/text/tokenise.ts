import { withoutFillers } from "./fillers.ts";
import { UNKNOWN, type Token } from "./token.ts";
import { ASIDE_WORDS } from "./words/asides.ts";
import { CONDITION_WORDS } from "./words/conditions.ts";
import { DATE_WORDS } from "./words/dates.ts";
import { DUTY_WORDS } from "./words/duties.ts";
import { PRICE_WORDS } from "./words/prices.ts";
import { MONEY } from "./words/quantities.ts";
import { TIME_WORDS } from "./words/times.ts";
import { VEHICLE_WORDS } from "./words/vehicles.ts";
import { mark, wording } from "./words/wording.ts";

/** The first that matches wins. Each looks a bounded way ahead, so reading takes linear time. */
const WORDINGS = [
  mark(/(?:<-{1,3}>?|-{1,3}>|[←-⇿⟵-⟺➔➜➡⬅-⬍]\ufe0f?)(?: ?[←-⇿])?/y, {
    kind: "aside",
    topic: "arrow",
  }),
  mark(/(?<= )\/(?= )/y, { kind: "break", lineBreak: false }),
  mark(/[ "']/y, { kind: "filler" }),
  mark(/:\n|[:=]/y, { kind: "filler", sense: "colon" }),
  mark(/[/*-]/y, { kind: "filler", sense: "divider" }),
  // A surcharge is neither another price nor a maximum.
  wording(String.raw`\+ ?(?:${MONEY}|gebyr)`, UNKNOWN),
  mark(/(?:[&+]|(?:og|samt|and)(?![a-zæøåé]))\n?/y, { kind: "filler", sense: "and" }),
  // ".5 time" is not five hours.
  mark(/(?<!\S)[.,]\d+/y, UNKNOWN),
  mark(/\n/y, { kind: "break", lineBreak: true }),
  mark(/[,;.!|·•]/y, { kind: "break", lineBreak: false }),
  mark(/\(/y, { kind: "open" }),
  mark(/\)/y, { kind: "close" }),
  ...DATE_WORDS,
  ...TIME_WORDS,
  ...CONDITION_WORDS,
  ...VEHICLE_WORDS,
  ...PRICE_WORDS,
  ...DUTY_WORDS,
  ...ASIDE_WORDS,
  // A line that ends in a preposition goes on in the next.
  wording(String.raw`(?:i tidsrummet|på|om|i|on)\n?`, { kind: "filler" }),
  wording("(?:p-|parkerings)?zone|restriktion|gælder(?: kun)?|gældende|applies|her", {
    kind: "filler",
  }),
  wording("hele året|året rundt|all year", { kind: "filler", sense: "all_year" }),
  wording(String.raw`in[kc]l\.?|inklusive?|including`, { kind: "filler", sense: "including" }),
  wording(
    "(?:park(?:er)?ing )?(?:er |is )?(?:tilladt|allowed|permitted)|(?:må (?:du|der)|(?:du|der) må) (?:holde|parkere)s?|you may park",
    {
      kind: "filler",
      sense: "allowed",
    },
  ),
  wording(
    "(?:p-|parkerings)(?:plads|hus|kælder)|samkørselsplads|park[eé]r (?:og|&) rejs|" +
      "(?:offentlig |pendler|langtids)?park(?:er)?ing|p",
    {
      kind: "filler",
      sense: "parking",
    },
  ),
  // A comma between digits ends no phrase, so that no part of a figure is read alone.
  mark(/(?:\d,(?=\d)|[^ \n,;()])+/y, ([word]) => ({
    kind: "unknown",
    timeLike: /\d-\d/.test(word),
  })),
];

/** Leaves one kind of dash, space and line break. */
export function tidyText(text: string): string {
  return text
    .normalize("NFC")
    .replace(/[\u2010-\u2015\u2212]/g, "-")
    .replace(/\s+/g, (gap) => (/[\r\n]/.test(gap) ? "\n" : " "));
}

function tokenAt(text: string, from: number): Token {
  for (const read of WORDINGS) {
    const token = read(text, from);
    if (token) return token;
  }
  return { ...UNKNOWN, from, to: from + 1 };
}

/** A note quotes the sign, capitals and all. */
function withNoteFrom(text: string, token: Token): Token {
  if (!("terms" in token) || !token.terms.note) return token;
  return { ...token, terms: { ...token.terms, note: text.slice(token.from, token.to) } };
}

/** Takes tidy text. Every character is part of a token, and only fillers are dropped. */
export function tokenise(text: string): Token[] {
  // Patterns that ignore case take several times as long to compile.
  const lower = text.replace(/[A-ZÀ-Þ]/g, (letter) => letter.toLowerCase());
  const tokens: Token[] = [];
  for (let at = 0; at < text.length; at = tokens.at(-1)!.to)
    tokens.push(withNoteFrom(text, tokenAt(lower, at)));
  return withoutFillers(tokens);
}
