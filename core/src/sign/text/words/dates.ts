import { inLeapYear, isRealDate, shiftDayOfYear } from "../../../time/date-text.ts";
import type { Dates } from "../../../when/index.ts";
import { UNKNOWN, type WordMeaning } from "../token.ts";
import { TO, WEEKDAYS } from "./times.ts";
import { AT_PHRASE_END, NOT_ON, wholeMatch, wordList, wording } from "./wording.ts";

const MONTH_NAMES =
  "jan(?:uary?)? feb(?:ruary?)? mar(?:ts|ch)? apr(?:il)? ma[jy] jun[ie]? jul[iy]? aug(?:ust)? " +
  "sep(?:tember|t)? o[kc]t(?:ober)? nov(?:ember)? dec(?:ember)?";
export const MONTHS = wordList(
  MONTH_NAMES.split(" ").map((name, index) => [String.raw`${name}\.?`, index + 1] as const),
);

/** A month with no day is meant in full. */
interface Edge {
  day?: string;
  month: number;
  year?: string;
}

const YEAR = String.raw`(20\d\d)`;
const NAMED = String.raw`(?:(\d\d?)\.? ?)?(${MONTHS.any})(?: ?${YEAR})?`;
const SLASHED = String.raw`(\d\d?)/(\d\d?)(?:[ /-]${YEAR})?(?!\d)`;
/** Without its last full stop, "1.10" could be a time of day. */
const DOTTED = String.raw`(\d\d?)\.(\d\d?)\.(20\d\d|(?<=\d\d\.\d\d\.)[23]\d)?(?!\d)`;
const FORMS = [NAMED, SLASHED, DOTTED];
const formMatchers = FORMS.map(wholeMatch);

const THE = String.raw`(?:den |d\. )?`;
const EDGE = `(${FORMS.join("|").replace(/\((?!\?)/g, "(?:")})`;
const DATES =
  `(?:(?:i perioden|i|in):? )?(?:(?:fra (?:og med )?|from |mellem )?(?:${WEEKDAYS.any} (?=[^\n]{4,24}${TO}${WEEKDAYS.any} ${THE}\\d))?${THE}(?:${EDGE}|` +
  String.raw`(\d\d?)\.)(?:${TO}(?:${WEEKDAYS.any} )?|( og | and )))?${THE}${EDGE}(?: måned)?(?:,? ?\(?begge dage (?:inkl(?:\.|usive)?|medregnet)\)?)?`;

function edgeOf(text: string): Edge {
  const [, day, month = "", year] = formMatchers.map((matches) => matches(text)).find(Boolean)!;
  return { day, month: MONTHS.valueOf(month) ?? Number(month), year: year?.padStart(4, "20") };
}

const dayOfYear = (month: number, day: string | number) =>
  [month, day].map((part) => String(part).padStart(2, "0")).join("-");

function datesBetween(first: Edge, last: Edge): Dates | null {
  const exists = (day: string, year?: string) =>
    isRealDate(year ? `${year}-${day}` : inLeapYear(day));
  const from = dayOfYear(first.month, first.day ?? 1);
  const until = (last.day ? [last.day] : [31, 30, 29, 28])
    .map((day) => dayOfYear(last.month, day))
    .find((day) => exists(day, last.year));
  if (!until || !exists(from, first.year ?? last.year)) return null;
  if (!last.year) return first.year ? null : { season: { from, until } };
  const [validFrom, validUntil] = [`${first.year ?? last.year}-${from}`, `${last.year}-${until}`];
  return validFrom <= validUntil ? { validFrom, validUntil } : null;
}

function datesOf([text, firstText, firstDay, and, lastText = ""]: RegExpExecArray): Dates | null {
  const last = edgeOf(lastText);
  const first = firstText ? edgeOf(firstText) : { ...last, day: firstDay ?? last.day };
  // "1/2" alone is no date, and "juni og august" is no unbroken season.
  const bareFigures = !firstText && !firstDay && !last.year && !/[a-z]/i.test(lastText);
  const adjoin = first.day
    ? first.month === last.month && Number(first.day) + 1 === Number(last.day)
    : !last.day && (first.month % 12) + 1 === last.month;
  const apart = and && !adjoin && !text.includes("mellem");
  return bareFigures || apart ? null : datesBetween(first, last);
}

const UNCLEAR_TIMES: WordMeaning = { kind: "unknown", timeLike: true };

function readDates(match: RegExpExecArray): WordMeaning | null {
  const dates = datesOf(match);
  // One date beside an arrow or a dash may be a first or a last day.
  const [before, after] = [
    match.input.slice(0, match.index),
    match.input.slice(match.index + match[0].length),
  ];
  const isOpen =
    !match[1] && !match[2] && (/(?:[>»-]|gældende) ?$/.test(before) || /^ ?(?:->|»)/.test(after));
  return dates && (isOpen ? UNCLEAR_TIMES : { kind: "dates", dates });
}

function readOffSeason(match: RegExpExecArray): WordMeaning {
  const off = datesOf(match)?.season;
  if (!off || shiftDayOfYear(off.until, 1) === off.from) return UNKNOWN;
  const season = { from: shiftDayOfYear(off.until, 1), until: shiftDayOfYear(off.from, -1) };
  return { kind: "dates", dates: { season }, excepted: true };
}

/** "Juni, juli og august" is a season only if no month is left out. */
function readMonths([, list]: RegExpExecArray): WordMeaning {
  const months = list!
    .split(/\s?(?:,|og|and)\s?/)
    .map((name) => ({ month: MONTHS.valueOf(name)! }));
  const unbroken = months.slice(1).every(({ month }, at) => month === (months[at]!.month % 12) + 1);
  return unbroken
    ? { kind: "dates", dates: datesBetween(months[0]!, months.at(-1)!)! }
    : UNCLEAR_TIMES;
}

export const DATE_WORDS = [
  // "1-15 juni" may be a fortnight, or hours in June. "8-19 juli undtaget" is plainly hours.
  wording(
    String.raw`(?:fra |from )?(\d\d?)${TO}\d\d?\.? ?${MONTHS.any}(?!\.?${TO}${MONTHS.any})( ?undtaget)?`,
    ([, first, excepted]) => (excepted && first !== "1" ? null : UNCLEAR_TIMES),
  ),
  wording(String.raw`\d\d-(?:0\d|1[0-2])${TO}\d\d-(?:0\d|1[0-2])`, UNCLEAR_TIMES),
  wording(String.raw`${MONTHS.any} ?\d\d? ?- ?\d\d?(?![\d.:])`, UNCLEAR_TIMES),
  wording(`${NOT_ON} ${DATES}${AT_PHRASE_END}`, readOffSeason),
  wording(`${DATES} ?(?:er )?(?:undtaget|excepted)${AT_PHRASE_END}`, readOffSeason),
  wording(
    `(?:i |in )?((?:${MONTHS.any}, ){1,10}${MONTHS.any} (?:og|and) ${MONTHS.any})`,
    readMonths,
  ),
  wording(
    String.raw`(?:(?:i )?(?:perioden|sæsonen):? |(?=(?:\d\d?\.\d\d? ?- ?)?(?:2[5-9]|3[01])\.))(\d\d?)\.(\d\d?)${TO}(\d\d?)\.(\d\d?)(?![\d.])`,
    ([, ...parts]) => {
      const [first, last] = [0, 2].map((at) => ({ day: parts[at], month: Number(parts[at + 1]) }));
      const dates = datesBetween(first!, last!);
      return dates && { kind: "dates", dates };
    },
  ),
  wording(DATES, readDates),
  // A season's name says no more than the dates that follow.
  wording(
    String.raw`(?:i |om )?(?:(?:sommer|vinter|høj|lav|bade|turist)?-?(?:sæson|periode|halvår)(?:en|et|n)?|(?:sommer|vinter)(?:en)?|` +
      String.raw`summer|winter|(?:high |low )?season)(?=[\s:,(]{1,3}(?:fra )?(?:\d\d?(?:/\d|\.\d\d?\.)|(?:\d\d?\.? ?)?${MONTHS.any}))`,
    { kind: "filler" },
  ),
];
