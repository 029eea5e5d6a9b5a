// Punctuation, and the words that hold the others together.
import { UNKNOWN, type WordMeaning } from "../token.ts";
import { MONTHS } from "./dates.ts";
import { WEB_ADDRESS } from "./names.ts";
import { MONEY } from "./quantities.ts";
import { WEEKDAYS } from "./times.ts";
import { AT_PHRASE_END, PARK, WORD_END, loosely, mark, wording } from "./wording.ts";

const filler = (sense?: (WordMeaning & { kind: "filler" })["sense"]): WordMeaning => ({
  kind: "filler",
  sense,
});

const SYMBOLS = Object.entries({
  "»": /[←-⇿⟵-⟺➔➜➡⬅-⬍◀▶◄►]/,
  "·": /•/,
  '"': /[“”„«»]/,
  "'": /[‘’]/,
  "¤": /♿/,
  " ": /\ufe0f/,
});
const standIn = (symbol: string) => SYMBOLS.find(([, symbols]) => symbols.test(symbol))?.[0] ?? "¿";

/**
 * The text as wordings see it, letter for letter: in lower case and Latin-1, with "»" for any arrow.
 * Patterns take several times as long to compile if they ignore case or meet other characters.
 */
export function folded(text: string): string {
  const lower = text
    .replaceAll("🅿", "p ")
    .replace(/[«»¤\u0100-\uffff]/g, standIn)
    .toLowerCase();
  return String.fromCharCode(...lower.split("").map((letter) => letter.charCodeAt(0)));
}

/** At the end of a line it joins "tids-begrænset", but not "mandag-fredag" or "søn- og helligdage". */
export const SOFT_HYPHEN = new RegExp(
  loosely(
    `(?<=[a-zæøå]{2})-\n(?=[a-zæøå]{3})(?!(?:eller|${WEEKDAYS.any}|${MONTHS.any})${WORD_END})`,
  ),
  "g",
);

export const MARKS = [
  mark(/["'*]|(?<=^|\n)[-·](?= )/y, filler()),
  // ".5 time" is not five hours.
  mark(/(?<!\S)[.,]\d+/y, UNKNOWN),
  mark(/[\n;.!?]/y, { kind: "break", lineBreak: true }),
  mark(/[,|·]|(?<= )\/(?= )/y, { kind: "break", lineBreak: false }),
  mark(/(?<= )-(?= )/y, { kind: "break", lineBreak: false, dash: true }),
  mark(/(?:<-{1,3}>?|-{1,3}>|»)(?: {0,2}»)?/y, {
    kind: "aside",
    topic: "arrow",
  }),
  mark(/:\n|[:=]/y, filler("colon")),
  // "1. juni -" has no end.
  mark(/(?<=[ \d.])-(?=\n|$)/y, { kind: "unknown", timeLike: true }),
  mark(/-\n?/y, filler()),
  // A surcharge is neither another price nor a maximum.
  wording(String.raw`\+ ?(?:${MONEY}|gebyr)`, UNKNOWN),
  mark(/(?:[&+/]|(?:og|samt|and)(?![a-zæøåé]))\n?/y, filler("and")),
  mark(/\(/y, { kind: "open" }),
  mark(/\)/y, { kind: "close" }),
  wording(WEB_ADDRESS, { kind: "aside", topic: "small_print" }),
];

const ONE = "(?:du|der|man)";
const MAY = "(?:må|kan)";

export const FILLER_WORDS = [
  wording("hele året|året rundt|alle måneder|all year(?: round)?", filler("all_year")),
  wording(String.raw`in[kc]l\.?|inklusive?|including`, filler("including")),
  wording(
    `(?:park(?:er)?ing |kun )?(?:er |is )?(?:tilladte?|allowed|permitted)(?: at ${PARK})?|` +
      `(?:${MAY} ${ONE}|${ONE} ${MAY}|(?<=her )${MAY})(?: gerne| kun)?(?: ${PARK}|(?= (?:højst|ma[xk])))|` +
      "du er velkommen til at (?:parkere|holde)|(?:holder|parkerer) (?:du|man)|du (?:holder|parkerer)|you (?:may|can) park(?: here)?(?: for)?",
    filler("allowed"),
  ),
  wording(
    "samkørselsplads|pendlerplads|park(?:[eé]r)? (?:og|&|and) (?:rejs|ride)|" +
      `(?:pendler|langtids|long[- ](?:term|stay) |for (?=parkering(?::| [\\d(]|${AT_PHRASE_END})))?(?:park(?:er)?ing(?:en)?|p)|park[eé]r`,
    filler("parking"),
  ),
  // A line that ends in a preposition goes on in the next.
  wording(
    String.raw`(?:(?:i |inden for )?(?:tidsrum(?:met|mene)?|tiden|perioden?|månederne)|på|om|i|on|both|både)\n?`,
    filler(),
  ),
  wording(
    "zone med(?= p)|(?:p-|parkerings)?(?:zone|restriktion(?:en|er)?)|(?:(?:forbuddet|(?:tids)?begrænsningen|reglerne|bestemmelserne|vilkårene|ordningen) (?:gælder|håndhæves)|gælder)(?: kun)?|" +
      "gældende|appl(?:ies|y)|here?|de[nrt]?|the|er|is|are|bemærk|obs|nb|at parkere|vigtigt|tak(?<=[a-z] tak)|offentlig|kommunal|(?<=\n)(?:øvrige|andre) (?:køretøjer|biler)(?<=(?:busser|lastbiler).{0,20}\\d[^]{0,50})(?=:? ?(?:ma[xk]|\\d))|men|venligst|please|strictly|nyd|vi tilbyder|uafbrudt|i træk|fra ankomst(?:tidspunktet|en)?|(?:altid|fast)(?=[ ](?:\\d|pris|takst))|i alt|ad gangen|" +
      String.raw`(?:pr\.?|per) (?:bil|køretøj|besøg|gang|parkering)|(?<=(?:betaling|forbudt?) )kun|kun(?= ${MONEY})|(?<=^|\n)\d[.)](?=[ ](?:ma[xk]|p-|park|kun|husk|betal|kontrol|overtr))`,
    filler(),
  ),
];

const ABBREVIATION = String.raw`\b(?:[a-z]{1,2}|min(?:dst)?|evt|eks(?:kl)?|excl|undt|iht|vedr|ma(?:x|ks)|ift|dvs|hhv|tlf|tel|reg|pga|ifm)|\d`;

/** A comma between digits ends no phrase, so that no part of a figure is read alone. */
export const STRANGE_WORD = mark(
  new RegExp(String.raw`(?:\d,(?=\d)|[^ \n,;()!?.:]|[.:](?=\S)|(?<=${ABBREVIATION})\.)+`, "y"),
  ([word]) => ({ kind: "unknown", timeLike: /\d-\d/.test(word) }),
);
