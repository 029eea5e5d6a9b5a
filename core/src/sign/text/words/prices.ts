import * as v from "valibot";
import { kroner } from "../../../schemas/fields.ts";
import { DAY_MINUTES } from "../../../time/instant.ts";
import { UNKNOWN, type WordMeaning } from "../token.ts";
import { PERMIT } from "./groups.ts";
import { AT_MOST, DURATION, MONEY, UNITS, kronerOf, minutesOf } from "./quantities.ts";
import { AND, AT_PHRASE_END, duty, lacking, mentioned, wordList, wording } from "./wording.ts";

const PER = String.raw`(?:/|pr\.?|per|(?:for )?(?:hvert?|each|every))`;
const STARTED = String.raw`(påbegyndte?|påbeg\.?|påb\.?|started|commenced)`;
const PERIOD = `(${DURATION}|${UNITS.any})`;
const OR_PART = "( or part(?: thereof)?| eller del (?:heraf|deraf))?";
const A_DAY =
  `(?:${PER} (?:kalender|(?<=ma[xk].{4,30})påbegyndt )?(?:dag|døgn|day|24 (?:timer|hours|[th]))|for (?:24 timer|(?:et|1) (?:helt )?døgn|en (?:hel )?dag|hele dagen)|` +
  "(?:i|om) døgnet|om dagen|a day)";
const PRICE = "(?:pris(?:en)?|takst(?:en)?|betaling|beløb|price|rate|charge|fee)";
const DAY_PRICE = `(?:døgn|(?:hel)?dags|daily |day )(?:${AT_MOST}(?: ?${PRICE})?|${PRICE}|loft|cap)|prisloft(?= ${MONEY} ${A_DAY})`;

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

function readDailyMax([text, money]: RegExpExecArray): WordMeaning {
  const most = kronerOf(money!);
  const mayBeFine = most >= LEAST_FINE && !/ma[xk]|højst/.test(text);
  return v.is(kroner(1), most) && !mayBeFine ? { kind: "daily_max", kroner: most } : UNKNOWN;
}

const ORDINALS = wordList([
  ["første|first", 1],
  ["anden|second", 2],
  ["tredje|third", 3],
  ["fjerde|fourth", 4],
  ["femte|fifth", 5],
]);
const NTH = String.raw`(${ORDINALS.any}|[1-9]\d?(?:\.|st|nd|rd|th))`;
const THE = "(?:(?:for|i) )?(?:de[nt]? |the )?";
const HOUR = "(?:(?:påbegyndte? )?timer?|hours?)";
const LATER =
  "(?:efterfølgende|følgende|næste|øvrige|yderligere|ekstra|extra|additional|subsequent|following)";

const endOfHour = (nth: string) => 60 * (ORDINALS.valueOf(nth) ?? parseInt(nth));
const stage = (after: number | null, until: number | null): WordMeaning => ({
  kind: "stage",
  after,
  until,
});

const STAGE_WORDS = [
  wording(`${THE}(\\d\\d?|to|tre) første (timer|minutter)`, ([, count, unit]) =>
    stage(0, minutesOf(`${count} ${unit}`)),
  ),
  wording(
    `${THE}(?:næste|følgende|next) (${DURATION}|time(?=[^]{0,40}[dh]erefter))`,
    ([, period]) => {
      const minutes = lengthOf(period!);
      return minutes ? stage(null, minutes) : UNKNOWN;
    },
  ),
  wording(`${THE}(?:første|first) (${DURATION}|kvarter)(?: parkering)?`, ([, period]) => {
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
  wording(String.raw`(\d\d?) ?- ?(\d{2,3}) ?min(?:utter|utes|\.)?`, ([, after, until]) =>
    stage(Number(after), Number(until)),
  ),
  wording(`(?:efter|after|(?:ud )?over) (${DURATION})`, ([, period]) => {
    const minutes = minutesOf(period!);
    return minutes ? stage(minutes, null) : UNKNOWN;
  }),
  wording(
    `(?:[dh]erefter|hvorefter)(?! kontrol)(?: (?:koster (?:det|parkering(?:en)?)|betale[rs](?: du| der)?(?= ${MONEY})))?|then|thereafter|after that|afterwards|(?:ekstra|yderligere) (?:parkerings)?tid|(?:ved )?længere (?:ophold|(?:tids )?parkering)|(?:ud over dette|[dh]erudover)|(?:ønsker|vil) du (?:at )?(?:holde|parkere) længere|(?:${PER} )?${THE}${LATER} ${HOUR}|efterfølgende`,
    stage(null, null),
  ),
];

export const PAY_APPS = "(?:easy park|parkman|parkpark|parkone|parkster|oparko|apcoa flow)";
export const MEANS =
  "(?:the )?(?:(?:p-|parkerings|billet|betalings|kredit)?-?(?:automat(?:en|er(?:ne)?)?|app(?:'?en|s)?|kort)|dankort|visa|mastercard|" +
  `mønt(?:er)?|sedler|kontant(?:er)?|mobile? pay|(?:mobil|app|kort)-?(?:betaling|parkering)|mobil(?:en|telefon)?|(?<=(?:eller|og|,) )ok|sms|online|${PAY_APPS}|(?:pay |ticket )?(?:machine|meter)|(?:credit )?cards?|coins|phone)`;
const WAY = `(?:${MEANS}|udkørse?l(?:en)?|ankomst|afgang|exit|arrival|leaving)`;
const BY = "(?:i|med|via|ved|før|inden|på|at|by|with|in|on|before)";
const HOW = `(?: ${BY} ${WAY}(?:(?:${AND}|, )(?:${BY} )?${WAY}){0,4}){1,2}`;
const TICKET = "(?:(?:gyldig|valid) )?(?:p[- ]?|parkerings|parking )?(?:billet|ticket)";
const PAYMENT =
  "(?:mod |(?:kun )?digital |(?:der )?opkræves )?(?:p-)?betaling(?:s(?:zone|parkering|pligt(?:igt?(?: område)?)?|område|plads|tid(?:er|srum)?|periode))?(?: sker| skal ske)?|(?:du betaler|betales(?= for)|betale?|(?:der |du )?skal (?:der |du )?betales?)(?: for parkering(?:en)?)?|" +
  `betalt parkering|parking (?:fee|charge)s?|(?:fees|charges) apply|(?:p-|parkerings)?gebyr|(?:mod |der opkræves )?(?:p[- ]?|parkerings)?afgift(?:s(?:parkering|pligtigt?|pligt|belagt|zone))?(?: opkræves|en (?:udgør|er)(?= ${MONEY} ${PER}))?|` +
  `(?:træk |tag |køb |løs |med |buy a )?${TICKET}|paid parking|payment|pay(?: (?:and|&) display)?`;

const PAYMENT_DUE: WordMeaning = { ...duty("price", { priceUnknown: true }), vague: true };
const TICKET_DUE: WordMeaning = { ...PAYMENT_DUE, topic: "ticket" };
export const HOW_TO_PAY: WordMeaning = { ...PAYMENT_DUE, topic: "how_to_pay" };

export const PRICE_WORDS = [
  wording(
    `(?:(?:du betaler )?(?:${AT_MOST} (?:${PRICE}:? )?|${DAY_PRICE}:? ))?(${MONEY}) ${A_DAY}`,
    readDailyMax,
  ),
  wording(
    `(?:${AT_MOST} )?(?:(?:${PRICE} )?${A_DAY}|${DAY_PRICE}|(?:24 timer|(?:1|et) døgn|hele dagen)(?=:? ?${MONEY}${AT_PHRASE_END}(?!\\.? ?${PER})))(?: er| på)?:? (?:${AT_MOST} )?(${MONEY})`,
    readDailyMax,
  ),
  wording(
    `(${MONEY}) ${PER} time[.,]? (?:der )?(?:afregnes|betales|afregning) ${PER} ${STARTED} ${PERIOD}`,
    ([, money, , period]) => {
      const [hourly, block] = [rate(money!, "time"), lengthOf(period!)];
      if (hourly.kind !== "duty" || !block || block > 60) return UNKNOWN;
      return block > 1 ? duty("price", { ...hourly.terms, billingMinutes: block }) : hourly;
    },
  ),
  wording(
    `(${MONEY}) ${PER} (?:${STARTED} )?${PERIOD}${OR_PART}`,
    ([, money, started, period, part]) => rate(money!, period!, started ?? part),
  ),
  wording(
    `(?:${PRICE} )?${PER} (?:${STARTED} )?${PERIOD}(?: er| koster)?:? (${MONEY})`,
    ([, started, period, money]) => rate(money!, period!, started),
  ),
  wording(
    `(${MONEY}) (?:(?:i |om |/ )?timen|an hour)|(?:(?:time|hourly )${PRICE}|${PRICE} i timen)(?: er)?:? (${MONEY})(?: ${PER} time)?`,
    ([, a, b]) => rate((a ?? b)!, "time"),
  ),
  wording(`minut${PRICE}:? (${MONEY})`, ([, money]) => rate(money!, "minut")),
  wording(String.raw`(\d\d) øre ${PER} minut`, ([, ore]) => rate(`0,${ore}`, "minut")),
  wording(
    `(?<=${LATER} ${HOUR}:? )${MONEY}|(?<=[dh]erefter:? )${MONEY} ${PER} ${LATER} time`,
    ([money]) => rate(money, "time"),
  ),
  wording(
    `(?<=(?:dage?|tid|weekend):? )0 kr\\.?${AT_PHRASE_END}(?!\\.? ?${PER})`,
    duty("price", {}),
  ),
  wording(MONEY, ([money]) => ({ kind: "amount", kroner: kronerOf(money) })),
  ...STAGE_WORDS,
  // The "afgift" that follows a limit may be the fine.
  wording(
    `(?:p[- ]?|parkerings)?(?:afgift|gebyr)(?:(?<=(?:efter|længere|over|ekstra|yderligere)[^\\n,.]{0,30})${AT_PHRASE_END}|(?= (?:efter|ud over)))`,
    UNKNOWN,
  ),
  wording(String.raw`(?<=^|\n)(?:p-|parkerings|billet|betalings)automat`, HOW_TO_PAY),
  wording(lacking(`(?:gyldig )?betaling|${TICKET}`), PAYMENT_DUE),
  wording(
    `${mentioned(`(?:${PAYMENT})(?: eller ${PERMIT})?`)}(?! ved overtræd)(${HOW})?`,
    ([words, how]) => (how ? HOW_TO_PAY : /billet|ticket/.test(words) ? TICKET_DUE : PAYMENT_DUE),
  ),
];
