import { DAY_MINUTES } from "../../time/instant.ts";
import { HORIZON_DAYS } from "../../timeline/timeline.ts";
import { timeLimit, type Duty } from "../duties.ts";
import { UNKNOWN, wording, type Aspect, type WordMeaning } from "./token.ts";

const SPELT_AMOUNTS: Record<string, number> = {
  "en halv": 0.5,
  halvanden: 1.5,
  halv: 0.5,
  en: 1,
  én: 1,
  et: 1,
  to: 2,
  tre: 3,
  fire: 4,
  fem: 5,
  seks: 6,
  ti: 10,
};
const FRACTIONS: Record<string, number> = {
  "¼": 0.25,
  "1/4": 0.25,
  "½": 0.5,
  "1/2": 0.5,
  "¾": 0.75,
  "3/4": 0.75,
};
const MINUTES_BY_UNIT_INITIAL: Record<string, number> = { m: 1, k: 15, t: 60, d: DAY_MINUTES };

const anyOf = (table: object) => Object.keys(table).join("|");
const NUMBER = String.raw`\d{1,3}(?:[.,]\d\d?)?`;
const AMOUNT = String.raw`(?:(\d) ?)?(${anyOf(FRACTIONS)})|(${NUMBER}|${anyOf(SPELT_AMOUNTS)})`;
const MINUTES = String.raw`minut(?:ters?)?|mii?n\.?`;
const UNIT = String.raw`time(?:rs?|s)?|t\.?|${MINUTES}|kvarter|døgn|dage?`;
const DURATION = String.raw`(?:${AMOUNT})[ -]?(${UNIT})(?: (?:og )?(\d\d?) ?(?:${MINUTES}))?`;
const KRONER = String.raw`(?:kr\.?|kroner|dkk)`;
const PER_HOUR = String.raw` ?(?:(?:/|pr\.?|per) ?(?:time|t\.?|h)|i timen)`;

const decimal = (text: string) => Number(text.replace(",", "."));
const duty = (aspect: Aspect, terms: Duty, vague = false): WordMeaning => ({
  kind: "duty",
  aspect,
  terms,
  vague,
});

function withDuration(meaningOf: (minutes: number) => WordMeaning) {
  return ([, whole = "0", fraction, plain = "", unit, extra]: RegExpExecArray): WordMeaning => {
    const amount = fraction
      ? Number(whole) + FRACTIONS[fraction]!
      : (SPELT_AMOUNTS[plain.toLowerCase()] ?? decimal(plain));
    const unitMinutes = MINUTES_BY_UNIT_INITIAL[unit![0]!.toLowerCase()]!;
    const minutes = amount * unitMinutes + Number(extra ?? 0);
    // Only quarters are clear: "1.30 time" may be 90 minutes or 78.
    const clear = Number.isInteger(amount * 4) && (!extra || unitMinutes === 60);
    const possible =
      Number.isInteger(minutes) && minutes > 0 && minutes <= HORIZON_DAYS * DAY_MINUTES;
    // "3,5 t" is as likely a weight.
    const mayBeTonnes = /^t\.?$/i.test(unit!) && amount > 3 && !Number.isInteger(amount);
    return clear && possible && !mayBeTonnes ? meaningOf(minutes) : UNKNOWN;
  };
}

const readPrice = ([, amount]: RegExpExecArray) =>
  duty("price", { pricePerHourDkk: decimal(amount!) });

export const DUTY_WORDS = [
  wording(`(${NUMBER}) ?(?:,- ?${KRONER}?|${KRONER})${PER_HOUR}`, readPrice),
  wording(`${KRONER} ?(${NUMBER})(?:,-)?${PER_HOUR}`, readPrice),
  wording(
    `(?:(?:de )?første )?${DURATION} (?:er )?gratis`,
    withDuration((freeMinutes) =>
      freeMinutes > DAY_MINUTES ? UNKNOWN : duty("free_minutes", { freeMinutes }),
    ),
  ),
  wording(
    String.raw`(?:første|1\.) time (?:er )?gratis`,
    duty("free_minutes", { freeMinutes: 60 }),
  ),
  wording(
    String.raw`(?:tilladt (?:i )?)?(?:(?:ma(?:x|ks)(?:imalt|imum)?|højst)[.:]? ?)?${DURATION}`,
    withDuration((minutes) => duty("limit", timeLimit(minutes))),
  ),
  wording(
    "(?:p[- ]?|parkerings ?|standsnings ?|stop ?)forbudt?|ingen parkering|" +
      "(?:al )?(?:standsning og parkering|parkering|standsning)[ \n](?:er )?forbudt",
    duty("ban", { noParking: true }),
  ),
  wording("(?:uden|ingen) tidsbegrænsning", duty("limit", {})),
  wording("gratis|(?:uden|ingen) (?:betaling|(?:p-)?afgift)", duty("price", {})),
  wording(
    "(?:husk )?(?:p[- ]?|parkerings)skive(?: påkrævet)?|tidsbegræns(?:et|ning)",
    duty("limit", { discRequired: true }, true),
  ),
  wording(
    "(?:mod )?(?:betaling(?:szone|sparkering)?|(?:p[- ]?|parkerings)?(?:afgift|billet))(?: påkrævet)?",
    duty("price", { priceUnknown: true }, true),
  ),
];
