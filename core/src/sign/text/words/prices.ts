import * as v from "valibot";
import { kroner } from "../../../schemas/fields.ts";
import { DAY_MINUTES } from "../../../time/instant.ts";
import { UNKNOWN, type WordMeaning } from "../token.ts";
import { PERMIT } from "./groups.ts";
import { AT_MOST, DURATION, MONEY, UNITS, kronerOf, minutesOf } from "./quantities.ts";
import { AND, AT_PHRASE_END, duty, mentioned, wordList, wording } from "./wording.ts";

const PER = String.raw`(?:/|pr\.?|per|for hver|hver|each|every)`;
const STARTED = String.raw`(påbegyndte?|påbeg\.?|påb\.?|started|commenced)`;
const PERIOD = `(${DURATION}|${UNITS.any})`;
const OR_PART = "( or part(?: thereof)?| eller del (?:heraf|deraf))?";
const A_DAY = `(?:${PER} (?:kalender)?(?:dag|døgn|day|24 (?:timer|hours))|for (?:24 timer|(?:et|1) døgn)|i døgnet|om dagen|a day)`;
const PRICE = "(?:pris|takst|betaling|price|rate|charge)";
const DAY_PRICE = `(?:døgn|dags|daily )(?:${PRICE}|${AT_MOST})`;

const lengthOf = (period: string) => UNITS.valueOf(period) ?? minutesOf(period);

/** In kroner. So much for each started day is what operators fine, whatever they call it. */
const LEAST_FINE = 500;

function rate(money: string, period: string, started?: string): WordMeaning {
  const minutes = lengthOf(period);
  if (!minutes || minutes > (started ? DAY_MINUTES : 60)) return UNKNOWN;
  if (minutes > 60 && kronerOf(money) >= LEAST_FINE) return UNKNOWN;
  const pricePerHourDkk = (Math.round(kronerOf(money) * 100) * 60) / minutes / 100;
  if (!v.is(kroner(), pricePerHourDkk)) return UNKNOWN;
  const inBlocks = Boolean(started) && minutes > 1;
  return duty("price", { pricePerHourDkk, ...(inBlocks && { billingMinutes: minutes }) });
}

function readDailyMax([, money]: RegExpExecArray): WordMeaning {
  const most = kronerOf(money!);
  return v.is(kroner(1), most) ? { kind: "daily_max", kroner: most } : UNKNOWN;
}

const ORDINALS = wordList([
  ["første|first", 1],
  ["anden|second", 2],
  ["tredje|third", 3],
  ["fjerde|fourth", 4],
  ["femte|fifth", 5],
]);
const NTH = String.raw`(${ORDINALS.any}|[1-9]\d?(?:\.|st|nd|rd|th))`;
const THE = "(?:(?:for|i) )?(?:den |de |the )?";
const HOUR = "(?:timer?|hours?)";
const LATER = "(?:efterfølgende|følgende|næste|øvrige|yderligere|additional|subsequent|following)";

const endOfHour = (nth: string) => 60 * (ORDINALS.valueOf(nth) ?? parseInt(nth));
const stage = (after: number | null, until: number | null): WordMeaning => ({
  kind: "stage",
  after,
  until,
});

const STAGE_WORDS = [
  wording(`${THE}(?:første|first) (${DURATION}|kvarter)`, ([, period]) => {
    const minutes = lengthOf(period!);
    return minutes ? stage(0, minutes) : UNKNOWN;
  }),
  wording(
    `fra (?:og med )?${THE}${NTH} ${HOUR}|${NTH} ${HOUR} og (?:derefter|derover|frem)`,
    ([, a, b]) => stage(endOfHour((a ?? b)!) - 60, null),
  ),
  wording(
    `${THE}${NTH}(?:(?: ?- ?| til |( og | and ))${NTH})? ${HOUR}`,
    ([, first, and, last = first]) => {
      const [after, until] = [endOfHour(first!) - 60, endOfHour(last!)];
      return and && until - after !== 120 ? UNKNOWN : stage(after, until);
    },
  ),
  wording(String.raw`(\d) ?- ?(\d\d?) ?${HOUR}`, ([, after, until]) =>
    stage(Number(after) * 60, Number(until) * 60),
  ),
  wording(`(?:efter|after|ud over) (${DURATION})`, ([, period]) => {
    const minutes = minutesOf(period!);
    return minutes ? stage(minutes, null) : UNKNOWN;
  }),
  wording(
    `[dh]erefter(?! kontrol)|then|thereafter|after that|(?:${PER} )?${THE}${LATER} ${HOUR}|efterfølgende`,
    stage(null, null),
  ),
];

export const PAY_APPS = "(?:easy park|parkman|parkpark|oparko|apcoa flow)";
const MEANS =
  "(?:the )?(?:(?:p-|parkerings|billet|betalings)?(?:automat(?:en)?|app(?:en)?|kort)|dankort|mønter|" +
  `mobil(?:en| pay)?|sms|online|${PAY_APPS}|(?:pay |ticket )?machine|card|phone|` +
  "udkørse?l(?:en)?|ankomst|afgang|exit|arrival|leaving)";
const BY = "(?:i|med|via|ved|før|inden|på|at|by|with|in|on|before)";
const HOW = `(?: ${BY} ${MEANS}(?:(?:${AND}|, )(?:${BY} )?${MEANS}){0,4}){0,2}`;
const IN_TIME = `(?: (?:senest|inden(?: for)?|within) ${DURATION}(?: (?:efter|after|of) ${MEANS})?)?`;
const TICKET = "(?:(?:gyldig|valid) )?(?:p[- ]?|parkerings|parking )?(?:billet|ticket)";
const PAYMENT =
  "(?:mod )?(?:p-)?betaling(?:s(?:zone|parkering|pligt|område))?(?: sker| skal ske)?|(?:betale?|der skal betales)(?: for parkering(?:en)?)?|" +
  "betalt parkering|parking fee|(?:p-|parkerings)?gebyr|(?:mod )?(?:p[- ]?|parkerings)?afgift(?:s(?:parkering|pligtig|pligt|zone))?|" +
  `(?:træk |køb |løs |med |buy a )?${TICKET}|paid parking|payment|pay(?: (?:and|&) display)?`;

export const PRICE_WORDS = [
  wording(`(?:${AT_MOST} (?:${PRICE}:? )?)?(${MONEY}) ${A_DAY}`, readDailyMax),
  wording(`(?:${AT_MOST} )?(?:(?:${PRICE} )?${A_DAY}|${DAY_PRICE}):? (${MONEY})`, readDailyMax),
  wording(
    `(${MONEY}) ${PER} (?:${STARTED} )?${PERIOD}${OR_PART}`,
    ([, money, started, period, part]) => rate(money!, period!, started ?? part),
  ),
  wording(`${PER} (?:${STARTED} )?${PERIOD}:? (${MONEY})`, ([, started, period, money]) =>
    rate(money!, period!, started),
  ),
  wording(`(${MONEY}) (?:i timen|an hour)|(?:time|hourly )${PRICE}:? (${MONEY})`, ([, a, b]) =>
    rate((a ?? b)!, "time"),
  ),
  wording(`(?<=${LATER} ${HOUR}:? )${MONEY}`, ([money]) => rate(money, "time")),
  wording(MONEY, ([money]) => ({ kind: "amount", kroner: kronerOf(money) })),
  ...STAGE_WORDS,
  // The "afgift" that follows a limit may be the fine.
  wording(`(?<=[dh]erefter:? )(?:p[- ]?|parkerings)?(?:afgift|gebyr)${AT_PHRASE_END}`, UNKNOWN),
  wording(`${mentioned(`(?:${PAYMENT})(?: eller ${PERMIT})?`)}${HOW}${IN_TIME}`, {
    ...duty("price", { priceUnknown: true }),
    vague: true,
  }),
];
