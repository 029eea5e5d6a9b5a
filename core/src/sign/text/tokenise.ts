import { withoutFillers } from "./fillers.ts";
import { mapUnknownPhrases } from "./phrases.ts";
import { UNKNOWN, isAboutTime, type Token } from "./token.ts";
import { ASIDE_WORDS } from "./words/asides.ts";
import { CONDITION_WORDS } from "./words/conditions.ts";
import { DATE_WORDS } from "./words/dates.ts";
import { DUTY_WORDS } from "./words/duties.ts";
import { FILLER_WORDS, MARKS, SOFT_HYPHEN, STRANGE_WORD, folded } from "./words/glue.ts";
import { PRICE_WORDS } from "./words/prices.ts";
import { gistOf } from "./words/small-print.ts";
import { TIME_WORDS } from "./words/times.ts";
import { VEHICLE_WORDS } from "./words/vehicles.ts";
import { shortlist } from "./words/wording.ts";

/** The first that matches wins. Each looks a bounded way ahead, so reading takes linear time. */
const wordingsAt = shortlist([
  ...MARKS,
  ...DATE_WORDS,
  ...TIME_WORDS,
  ...CONDITION_WORDS,
  ...VEHICLE_WORDS,
  ...PRICE_WORDS,
  ...DUTY_WORDS,
  ...ASIDE_WORDS,
  ...FILLER_WORDS,
  STRANGE_WORD,
]);

/** Leaves one kind of dash, space and line break. */
export function tidyText(text: string): string {
  return text
    .normalize("NFC")
    .replace(/[\u2010-\u2015\u2212]/g, "-")
    .replace(/\s{2,}|[^\S \n]/g, (gap) => (/[\r\n]/.test(gap) ? "\n" : " "));
}

function tokenAt(text: string, from: number): Token {
  for (const read of wordingsAt(text, from)) {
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

function wordsOf(text: string): Token[] {
  const tokens: Token[] = [];
  for (let at = 0; at < text.length; at = Math.max(at + 1, tokens.at(-1)?.to ?? 0))
    if (text[at] !== " ") tokens.push(tokenAt(text, at));
  return mapUnknownPhrases(tokens, (phrase) => withGist(phrase, text));
}

/** A phrase that no wording fits may be small print. Before a colon, it can only be a title. */
function withGist(phrase: Token[], text: string): Token[] {
  const { from } = phrase[0]!;
  const { to } = phrase.at(-1)!;
  const whole = gistOf(text.slice(from, to));
  // Its times may be meant for the terms above it, so they are not passed over with the rest.
  if (whole.length > 0)
    return [...whole.map((meaning) => ({ ...meaning, from, to })), ...phrase.filter(isAboutTime)];
  const colon = phrase.find((token) => token.kind === "filler" && token.sense === "colon");
  const title = colon && gistOf(text.slice(from, colon.from))[0];
  if (title?.kind !== "aside" || !["name", "small_print"].includes(title.topic)) return phrase;
  return [
    { ...title, from, to: colon!.from },
    ...mapUnknownPhrases(phrase.slice(phrase.indexOf(colon!) + 1), (rest) => withGist(rest, text)),
  ];
}

/** Takes tidy text. Only spaces and fillers are dropped. */
export function tokenise(text: string): Token[] {
  const lower = folded(text);
  const words = wordsOf(lower.replace(SOFT_HYPHEN, ""));
  // Each word gets back its place in the text that has the hyphens.
  for (const { index } of lower.includes("-\n") ? lower.matchAll(SOFT_HYPHEN) : [])
    for (const word of words)
      for (const edge of ["from", "to"] as const) if (word[edge] > index) word[edge] += 2;
  return withoutFillers(words.map((word) => withNoteFrom(text, word)));
}
