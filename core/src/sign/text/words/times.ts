import { MONDAY_TO_FRIDAY, RULE_DAYS, type RuleDay } from "../../../model/catalogue.ts";
import { DAY_MINUTES } from "../../../time/instant.ts";
import { UNKNOWN, type WordMeaning } from "../token.ts";
import { FREE } from "./duties.ts";
import { AND, AT_PHRASE_END, EXCEPT, wordList, wording } from "./wording.ts";

const dayNames = (danish: string, english: string, rest = "") =>
  String.raw`${danish}(?:dag(?:en|e)?|d?\.)?|${english}(?:${rest}days?|\.)?`;

const WEEKDAYS = wordList<RuleDay>([
  [dayNames("man", "mon"), 1],
  [dayNames("tirs?", "tues?"), 2],
  [dayNames("ons", "wed", "nes"), 3],
  [dayNames("tors?", "thu(?:rs?)?"), 4],
  [dayNames("fre", "fri"), 5],
  [dayNames("lør", "sat", "ur"), 6],
  [dayNames("søn", "sun"), 7],
]);
const DAY_SETS = wordList<RuleDay[]>([
  [
    "alle (?:ugens )?dage|hver[ ]dag|dagligt?|hele ugen|every day|all days|daily(?! (?:max|rate|price|charge))",
    [...RULE_DAYS],
  ],
  [String.raw`(?:alle )?hverd(?:age?|\.)|skoledage|weekdays?`, MONDAY_TO_FRIDAY],
  ["weekend(?:en|er|s)?", [6, 7, 8]],
  [String.raw`helligd(?:age?|\.)|(?:public |bank )?holidays?`, [8]],
]);

/** Signs treat holidays as Sundays. */
function daysFromTo(firstName: string, lastName = firstName): RuleDay[] {
  const [first, last] = [WEEKDAYS.valueOf(firstName)!, WEEKDAYS.valueOf(lastName)!];
  const length = ((last - first + 7) % 7) + 1;
  const days = Array.from({ length }, (_, step) => (((first - 1 + step) % 7) + 1) as RuleDay);
  return days.includes(7) ? [...days, 8] : days;
}

const daysOf = (name: string) => DAY_SETS.valueOf(name) ?? daysFromTo(name);

const DAY = `(?:${DAY_SETS.any}|${WEEKDAYS.any})`;
const DAY_LIST = `(${DAY}(?:(?:${AND}|, ?)${DAY}){0,6})`;

function readDaysOff([, list]: RegExpExecArray): WordMeaning {
  return { kind: "days_off", days: list!.split(new RegExp(`${AND}|, ?`, "i")).flatMap(daysOf) };
}

export const TO = String.raw`(?:\s?-\s?| (?:til(?: og med)?|to|until) )`;
const O_CLOCK = String.raw`(?:kl(?:okken|\.)?:? )?`;
/** The last look ahead keeps "16,30" from being read as 16. */
const CLOCK = String.raw`${O_CLOCK}(\d\d?)(?:[.:](\d\d))?(?: ?([ap])\.?m\b\.?)?(?!\d|,\d\d${AT_PHRASE_END})`;

function minuteOfDay([hour, minute = "0", half]: (string | undefined)[]): number {
  if (Number(minute) > 59 || (half && Number(hour) > 12)) return NaN;
  const hours = half ? (Number(hour) % 12) + (/p/i.test(half) ? 12 : 0) : Number(hour);
  return hours * 60 + Number(minute);
}

function readHours([text, ...parts]: RegExpExecArray): WordMeaning {
  const [from, to] = [parts.slice(0, 3), parts.slice(3)];
  const [start, end] = [minuteOfDay(from), minuteOfDay(to)];
  const onTheClock = start < DAY_MINUTES - 1 && end <= DAY_MINUTES && !from[2] === !to[2];
  // "01.05-15.09" is as likely a season as a time of day.
  const mayBeDates =
    !text.includes(":") && [from[1], to[1]].map(Number).every((month) => month >= 1 && month <= 12);
  // "9-5" may end in the afternoon.
  const mayBeTwelveHour = end < start && start <= DAY_MINUTES / 2 && /[^\d.:][1-9]$/.test(text);
  if (!onTheClock || mayBeDates || mayBeTwelveHour || start === end) return UNKNOWN;
  return { kind: "hours", start, end: end === 0 || end === DAY_MINUTES - 1 ? DAY_MINUTES : end };
}

function readOpenHours([, after, ...clock]: RegExpExecArray): WordMeaning {
  const edge = minuteOfDay(clock);
  const [start, end] = after ? [edge, DAY_MINUTES] : [0, edge];
  return edge > 0 && edge < DAY_MINUTES ? { kind: "hours", start, end, openEnded: true } : UNKNOWN;
}

const NUMBERED = String.raw`(?:zone|plads(?:er)?|hus|kælder|beboere|\bp)`;
const ALL_DAY =
  "hele (?:døgnet|dagen)|døgnet rundt|24 timer i døgnet|24/7|24 hours a day|at (?:any time|all times)|all day";

export const TIME_WORDS = [
  // "Zone 1-3", "plads 1-10" and "beboere i 12-18" number zones, bays and houses.
  wording(
    String.raw`(?<=${NUMBERED}:? ?)(?:[1-5] ?- ?\d|[1-4] ?- ?\d\d)(?![.:]?\d)|(?<=\s(?:i|på) ?)\d\d? ?- ?\d\d?`,
    UNKNOWN,
  ),
  // "0-2 timer" is a part of the stay.
  wording(String.raw`(?:fra |from )?${CLOCK}${TO}${CLOCK}(?! ?(?:timer?|hours?)\b)`, readHours),
  wording(`(?:mellem|between) ${CLOCK}(?: og | and |${TO})${CLOCK}`, readHours),
  wording(
    String.raw`(?:(efter|after)|før|before) ${CLOCK}(?![.,]?\d|\.? ?(?:tim|min|hour))`,
    readOpenHours,
  ),
  wording(`(?<=(?:betaling|forbudt?|gælder)[ ])24 timer(?! i døgnet)|${ALL_DAY}`, {
    kind: "hours",
    start: 0,
    end: DAY_MINUTES,
    roundTheClock: true,
  }),
  wording(
    "(?:al |alle )?(?:øvrige?|andre) tid(?:er|spunkter)?|resten af tiden|uden for (?:dette|disse) tidsrum|" +
      `(?:ellers|resten af døgnet)(?=:? ${FREE}${AT_PHRASE_END})|(?:at )?(?:all )?other times`,
    { kind: "other_times" },
  ),
  wording(
    `(?:${EXCEPT}|dog ikke|ikke)(?: på| i| om| on)? ${DAY_LIST}${AT_PHRASE_END}`,
    readDaysOff,
  ),
  wording(`${DAY_LIST} ?(?:er )?(?:undtaget|excepted)${AT_PHRASE_END}`, (match) =>
    // In "hverdage, onsdag undtaget", only the last is left out.
    match[1]!.includes(",") ? null : readDaysOff(match),
  ),
  wording(
    String.raw`(?<=(?:${ALL_DAY}|alle (?:ugens )?dage)[ ,\n-]{1,3})(?:også|in[kc]l\.?|inklusive?|including)(?: på| i| om)? ${DAY_LIST}${AT_PHRASE_END}`,
    { kind: "days", days: [...RULE_DAYS] },
  ),
  // A night has no hours unless they follow.
  wording(
    String.raw`(?:om natten|natten over|hver nat|at night|overnight)(?=[,:]? (?:alle dage )?(?:fra )?${O_CLOCK}\d\d?(?:[.:]\d\d)?${TO})`,
    { kind: "days", days: [...RULE_DAYS] },
  ),
  // "man-ons-fre" may be a list.
  wording(`${WEEKDAYS.any}-${WEEKDAYS.any}-${WEEKDAYS.any}`, UNKNOWN),
  wording(`(?:fra |from )?(${WEEKDAYS.any})${TO}(${WEEKDAYS.any})`, ([, first, last]) => ({
    kind: "days",
    days: daysFromTo(first!, last),
  })),
  // "man fre" and "man → fre" may be a span that has lost its dash.
  wording(`(${WEEKDAYS.any})[ .:=*>→-]{0,5}(${WEEKDAYS.any})`, ([, first, last]) =>
    daysFromTo(first!, last).filter((day) => day <= 7).length > 2 ? UNKNOWN : null,
  ),
  wording(String.raw`man(?:dag)?[\s.,/-]{1,4}fre(?:dag)?`, UNKNOWN),
  // "Fri" and "sat" are Danish words too.
  wording(
    String.raw`(?:hver |every )??(?!fri\b|sat\b(?![ .:]{0,3}[\d&/]))(${DAY})`,
    ([, name]) => ({
      kind: "days",
      days: daysOf(name!),
    }),
  ),
];
