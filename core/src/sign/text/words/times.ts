import { MONDAY_TO_FRIDAY, RULE_DAYS, type RuleDay } from "../../../model/catalogue.ts";
import { DAY_MINUTES } from "../../../time/instant.ts";
import { UNKNOWN, type WordMeaning } from "../token.ts";
import { FREE } from "./duties.ts";
import { NAME_WORD } from "./names.ts";
import { MONEY } from "./quantities.ts";
import { AND, AT_PHRASE_END, NOT_ON, wholeMatch, wordList, wording } from "./wording.ts";

const dayNames = (danish: string, english: string, rest = "") =>
  String.raw`${danish}(?:dag(?:ene|en|e)?|d?\.)?|${english}(?:${rest}days?|\.)?`;

/** Alone, "ti", "on" and "to" are other words. */
const SHORT_DAYS = wordList(
  ["man", "tirs", "ons", "tors", "fre", "lør", "søn"].map(
    (name) => [name.slice(0, 2), name] as const,
  ),
);

export const WEEKDAYS = wordList<RuleDay>([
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
    "alle (?:ugens (?:7 |syv )?|uge)?dage(?: i ugen)?|alle årets dage|365 dage om året|(?:7|syv) dage om ugen|7 days a week|hver[ ]dag|dagligt?|hele ugen|ugen rundt|every day|all days|daily(?! (?:max|rate|price|charge))",
    [...RULE_DAYS],
  ],
  [
    String.raw`(?:alle )?hverd(?:age(?:ne|n)?|ag|\.)?|hvd\.?|skoledage|arbejdsdage|weekdays?`,
    MONDAY_TO_FRIDAY,
  ],
  ["weekend(?:en|er(?:ne)?|s|takst|pris)?", [6, 7, 8]],
  [String.raw`(?:søgne)?helligd(?:age(?:ne)?|ag|\.)|(?:public |bank )?holidays?`, [8]],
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

export const TO = String.raw`(?:\s?-\s?| (?:til(?: og med)?|indtil|t/m|t\.o\.m\.?|to|until|through) )`;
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
  const atMidnight = end === 0 || end === DAY_MINUTES - 1;
  return { kind: "hours", start, end: atMidnight ? DAY_MINUTES : end, inWords: /[a-z]/.test(text) };
}

function readOpenHours([, after, ...clock]: RegExpExecArray): WordMeaning {
  const edge = minuteOfDay(clock);
  const [start, end] = after ? [edge, DAY_MINUTES] : [0, edge];
  return edge > 0 && edge < DAY_MINUTES ? { kind: "hours", start, end, openEnded: true } : UNKNOWN;
}

const NUMBERED = String.raw`(?:zone|plads(?:er)?|hus|kælder|beboere|reservere(?:t|de)|\bp)`;
const ADDRESSED = String.raw`(?:port|garage|(?:ind|op)gang|(?<!\d ?)\b(?:plads(?:er)?|båse?))`;
const isName = wholeMatch(NAME_WORD);
const wordBefore = (text: string, at: number) =>
  /([a-zæøåé']*) ?$/.exec(text.slice(Math.max(0, at - 40), at))![1]!;
const DAILY = "(?:alle (?:ugens )?dage|every day|daily)";
const ALL_DAY =
  "hele (?:døgnet|dagen)|døgnet rundt|dag og nat|til enhver tid|(?:på |til )?alle tid(?:spunkt)?er(?: af døgnet)?|(?<=gælder )altid|(?:alle )?døgnets (?:24 )?timer|24 timer i døgnet|24/7|24 hours a day|at (?:any time|all times)|all day";

const OTHER_TIMES =
  "(?:al |alle |den )?(?:øvrige?|andre|anden) (?:tid(?:er|spunkter|srum)?|dage|måneder)|resten af (?:tiden|ugen|året)|" +
  "uden for (?:(?:dette|disse|de angivne) (?:tidsrum|tid(?:spunkt)?er)|tidsrummet|sæson(?:en)?)|(?:at )?(?:all )?other times|outside these hours";
const WAIVED = `(?:${FREE}|ingen (?:betaling|(?:tids)?begrænsning))`;
const SPARE_TIME = `(?:${OTHER_TIMES}|ellers|resten af døgnet|uden for betalingstid(?:en)?|(?:om )?(?:aften(?:en)?|nat(?:ten)?)|evenings?|(?:at )?nights?|otherwise)`;
const SPARE_TIMES = `${SPARE_TIME}(?:(?:${AND}|, )${SPARE_TIME}){0,4}`;
const HOURS_FOLLOW = String.raw`[,:]? \(?(?:alle dage )?(?:fra |mellem )?${O_CLOCK}\d\d?(?:[.:]\d\d)?(?:${TO}| og )`;

export const TIME_WORDS = [
  // "Zone 1-3", "plads 1-10", "beboere i 12-18" and "Torvet 2-6" number zones, bays and houses.
  wording(
    String.raw`(?<=${NUMBERED}:? ?)(?:[1-5] ?- ?\d|[1-4] ?- ?\d\d)(?![.:]?\d)|(?<=\s(?:i|på|den|perioden|månederne) ?)\d\d? ?- ?\d\d?|` +
      String.raw`(?<=${ADDRESSED} ?)[1-9]\d? ?- ?\d\d?(?![.:]?\d)`,
    UNKNOWN,
  ),
  wording(String.raw`[1-9]\d? ?- ?\d\d?(?![.:]?\d)`, ({ input, index }) =>
    isName(wordBefore(input, index)) ? { kind: "unknown", timeLike: true } : null,
  ),
  // "0-2 timer" is a part of the stay.
  wording(
    String.raw`(?:fra |from )?${CLOCK}${TO}${CLOCK}(?! ?(?:timer?|hours?|min(?:utter|utes)?|meter|m(?![./æøå]))\b)`,
    readHours,
  ),
  wording(`(?:mellem|between) ${CLOCK}(?: og | and |${TO})${CLOCK}`, readHours),
  wording(
    String.raw`(?:(efter|after)|før|before) ${CLOCK}(?![.,]?\d|\.? ?(?:tim|min|hour))`,
    readOpenHours,
  ),
  wording(
    `(?<=(?:betaling|forbudt?|gælder|no parking)[ ])24 (?:timer|hours)(?! i døgnet| a day)|(?!hele dagen:? ${MONEY}${AT_PHRASE_END})(?:${ALL_DAY})`,
    {
      kind: "hours",
      start: 0,
      end: DAY_MINUTES,
      roundTheClock: true,
    },
  ),
  // What is free asks nothing, so its times need not be exact: "gratis aften og weekend".
  wording(
    `${SPARE_TIMES}(?=:? (?:er )?(?:der |det |parkering )?${WAIVED}${AT_PHRASE_END})|(?<=${WAIVED} ?)${SPARE_TIMES}${AT_PHRASE_END}`,
    { kind: "other_times" },
  ),
  wording(
    `(?:(?<=${WAIVED} ?)|(?=[^\\n\\d]{0,60}${WAIVED}${AT_PHRASE_END}))${SPARE_TIMES}(?:,|[ ]og|[ ]samt|[ ]and)(?= (?:i |på |om )?${DAY})`,
    { kind: "filler" },
  ),
  wording(`(?:${OTHER_TIMES}):? (?:er )?(?:parkering )?tilladt\\.?$`, {
    kind: "aside",
    topic: "otherwise_allowed",
  }),
  wording(OTHER_TIMES, { kind: "other_times" }),
  wording(`${NOT_ON}(?: på| i| om| on)? ${DAY_LIST}${AT_PHRASE_END}`, readDaysOff),
  wording(`${DAY_LIST} ?(?:er )?(?:undtaget|excepted)${AT_PHRASE_END}`, (match) =>
    // In "hverdage, onsdag undtaget", only the last is left out.
    match[1]!.includes(",") ? null : readDaysOff(match),
  ),
  wording(
    String.raw`(?:også|in[kc]l\.?|inklusive?|including)(?: på| i| om)? ${DAY_LIST}${AT_PHRASE_END}`,
    { kind: "filler", sense: "every_day" },
  ),
  // A part of the day has no hours unless they follow.
  wording(
    `(?:om natten|natten over|hver nat|alle nætter|at night|overnight)(?:,? alle dage)?(?=${HOURS_FOLLOW})`,
    { kind: "days", days: [...RULE_DAYS] },
  ),
  wording(
    `(?:(?:dag|aften|morgen)timer(?:ne)?|(?:myldre|dag|skole|arbejds|(?:[a-zæøå]{3,16}(?:ens|ets|nes) )?åbnings(?<=\\bi[ ][^\\n]{7,30}))tid(?:en)?|dag|aften(?:(?:${AND})nat)?|day(?:time)?|evening|(?:nat(?:tetimerne)?|nætter|night)(?:(?<=${DAILY}[^]{0,99})|(?=[^]{0,99}${DAILY})))(?=${HOURS_FOLLOW})`,
    { kind: "filler" },
  ),
  wording(
    String.raw`(${SHORT_DAYS.any})\.? ?- ?(${SHORT_DAYS.any})\.?(?!-)`,
    ([, first, last]) => ({
      kind: "days",
      days: daysFromTo(SHORT_DAYS.valueOf(first!)!, SHORT_DAYS.valueOf(last!)),
    }),
  ),
  wording(String.raw`(ma|fr|lø|sø)\.?(?=${HOURS_FOLLOW})`, ([, name]) => ({
    kind: "days",
    days: daysFromTo(SHORT_DAYS.valueOf(name!)!),
  })),
  // "man-ons-fre" may be a list.
  wording(`${WEEKDAYS.any}-${WEEKDAYS.any}-${WEEKDAYS.any}`, UNKNOWN),
  wording(`(?:fra |from )?(${WEEKDAYS.any})${TO}(${WEEKDAYS.any})`, ([, first, last]) => ({
    kind: "days",
    days: daysFromTo(first!, last),
  })),
  // "man fre" and "man → fre" may be a span that has lost its dash.
  wording(
    `(${WEEKDAYS.any})[ .:=*>»-]{0,5}(?!(?<=dage?:? )fri)(${WEEKDAYS.any})`,
    ([, first, last]) =>
      daysFromTo(first!, last).filter((day) => day <= 7).length > 2 ? UNKNOWN : null,
  ),
  wording(String.raw`man(?:dag)?[\s.,/-]{1,4}fre(?:dag)?`, UNKNOWN),
  // "Fri", "sat" and "man" are Danish words too.
  wording(
    String.raw`(?:hver |every )??(?!fri\b|(?<=(?:må|kan|skal|når|hvis|parkerer|betaler|holder) )man\b|man (?:må|kan|skal)|sat\b(?![ .:]{0,3}[\d&/]))(${DAY})`,
    ([, name]) => ({
      kind: "days",
      days: daysOf(name!),
    }),
  ),
];
