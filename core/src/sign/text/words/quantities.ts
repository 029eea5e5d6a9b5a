import { DAY_MINUTES } from "../../../time/instant.ts";
import { HORIZON_DAYS } from "../../../timeline/timeline.ts";
import { wholeMatch, wordList } from "./wording.ts";

const SPELT = wordList([
  ["halvanden|[eé]n og en halv", 1.5],
  ["to og en halv", 2.5],
  ["fireogtyve", 24],
  ["femogfyrre", 45],
  ["halvfems|ninety", 90],
  ["tres|sixty", 60],
  ["(?:en )?halve?|half(?: an)?", 0.5],
  ["(?:en )?kvart", 0.25],
  ["[eé][nt]|one", 1],
  ["to|two", 2],
  ["tre|three", 3],
  ["fire|four", 4],
  ["femten|fifteen", 15],
  ["fem|five", 5],
  ["seks|six", 6],
  ["syv|seven", 7],
  ["otte|eight", 8],
  ["ni|nine", 9],
  ["fjorten", 14],
  ["fyrre|forty", 40],
  ["ti|ten", 10],
  ["tolv|twelve", 12],
  ["tyve|twenty", 20],
  ["tredive|thirty", 30],
]);
const FRACTIONS = wordList([
  ["¼|1/4", 0.25],
  ["½|1/2", 0.5],
  ["¾|3/4", 0.75],
]);
export const UNITS = wordList([
  [String.raw`time(?:rs?|s)?|hours?|stunden?|std\.?|hrs?\.?|tim\.|t\.?|h`, 60],
  [String.raw`minut(?:ters?|es?)?|mii?ns?\.?`, 1],
  ["kvarter(?:ers?|s)?", 15],
  ["uger?s?|weeks?", 7 * DAY_MINUTES],
  ["døgns?|dage?s?|days?", DAY_MINUTES],
]);

const NUMBER = String.raw`\d{1,3}(?:[.,]\d\d?)?`;
const DURATION_PARTS =
  String.raw`(?:(?:(\d) ?)?(${FRACTIONS.any})|(${NUMBER})|(${SPELT.any}))(?:[ ]sammenhængende)?[\s-]?(${UNITS.any})` +
  String.raw`(?: ?(?:og |and )?(\d\d?) ?min(?:utter|utes|\.)?)?`;
const durationParts = wholeMatch(DURATION_PARTS);

/** Captures nothing, so that it can stand anywhere in a wording. */
export const DURATION = DURATION_PARTS.replace(/\((?!\?)/g, "(?:");

const decimal = (text: string) => Number(text.replace(",", "."));

/** Of a `DURATION`. Null if it is impossible, or could mean something else. */
export function minutesOf(text: string): number | null {
  const [, whole = "0", fraction, figure, spelt, unit = "", extra] = durationParts(text)!;
  const amount = fraction
    ? Number(whole) + FRACTIONS.valueOf(fraction)!
    : figure
      ? decimal(figure)
      : SPELT.valueOf(spelt!)!;
  const unitMinutes = UNITS.valueOf(unit)!;
  const minutes = amount * unitMinutes + Number(extra ?? 0);
  // Only quarters are clear: "1.30 time" may be 90 minutes or 78.
  const clear = Number.isInteger(amount * 4) && (!extra || unitMinutes === 60);
  const possible =
    Number.isInteger(minutes) && minutes > 0 && minutes <= HORIZON_DAYS * DAY_MINUTES;
  // "3,5 t" is as likely a weight, and "tit" is not ten hours.
  const otherSense =
    /^[th]\.?$/i.test(unit) && (spelt || (amount > 3 && !Number.isInteger(amount)));
  return clear && possible && !otherSense ? minutes : null;
}

/** Here "derefter" can only mean after so long a stay, and not after some hour of the day. */
export const THEREAFTER = String.raw`(?<=(?:timer?|min(?:utter)?|timers parkering)[ ,.\n]{1,3})[dh]erefter`;

const KRONER = String.raw`(?:kroner|d?kr\.?|dkk)`;
const SUM = String.raw`(?:[1-9]\d?\.\d{3}(?:,\d\d?)?|\d{1,4}(?:[.,]\d\d?)?)(?![.,]?\d)`;
export const MONEY = `(?:${SUM}(?:\\n(?=${KRONER} ?[a-z/])| ?)(?:[,.]-(?!\\d\\.)(?: ?${KRONER})?|${KRONER})|${KRONER} ?${SUM}(?:[,.]-)?)`;

/** Of `MONEY`. A full stop before three digits sets off the thousands. */
export const kronerOf = (text: string) =>
  decimal(/\d+(?:[.,]\d+)?/.exec(text.replace(/(\d)\.(?=\d{3})/, "$1"))![0]);

export const AT_MOST =
  "(?:dog )?(?:ma(?:x|ks)(?:imal[te]?|imum)?|højst|højeste?|længste?|op til|indtil|ikke over|må ikke overstige|(?:ikke|aldrig) (?:mere|længere) end|(?:tids)?begrænset til|limited to|up to)[.:]{0,2}";
