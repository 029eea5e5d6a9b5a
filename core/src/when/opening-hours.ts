// OpenStreetMap's opening_hours syntax, as far as a rule's days, window and season can hold it.
import { RULE_DAYS, type RuleDay } from "../model/catalogue.ts";
import { calendarDay, weekdayAfter } from "../time/calendar.ts";
import { dateText, inLeapYear, isRealDate } from "../time/date-text.ts";
import { DAY_MINUTES } from "../time/instant.ts";
import { joinDays } from "./combine.ts";
import { coversDates, spansBetween, type Dates } from "./dates.ts";
import { clockTimesOf, type RuleWindow, type When } from "./when.ts";

const DAY_NAMES = "mo tu we th fr sa su ph".split(" ");
const MONTH_NAMES = "jan feb mar apr may jun jul aug sep oct nov dec".split(" ");

const listOf = (item: string) => `${item}(?:,${item})*`;
const WEEKDAY = `(?:${DAY_NAMES.slice(0, 7).join("|")})`;
// The figure after a month is a day of it, unless it is the hour of a time.
const DATE = `(?:${MONTH_NAMES.join("|")})(?: \\d\\d?(?!\\d|[:.]\\d\\d-))?`;
const TIME = "\\d\\d?[:.][0-5]\\d";

const SENTENCE = new RegExp(
  `(?:(${listOf(`${DATE}(?:-${DATE})?`)}):? ?)?` +
    `(?:(${listOf(`(?:ph|${WEEKDAY}(?:-${WEEKDAY})?)`)}):? ?)?` +
    `(${listOf(`${TIME}-${TIME}`)})? ?(off|closed|open)?([;,]|$)`,
  "y",
);

interface Sentence {
  seasons: Dates[];
  days: RuleDay[];
  windows: RuleWindow[];
  closes: boolean;
  /** After a comma it adds to what was said of its days. After a semicolon it replaces that. */
  adds: boolean;
}

function daysOf(range: string): RuleDay[] {
  const [first, last = first] = range.split("-").map((name) => DAY_NAMES.indexOf(name) + 1);
  const days = [first as RuleDay];
  while (days.at(-1) !== last) days.push(weekdayAfter(days.at(-1)!)!);
  return days;
}

function dayOfYear(date: string, edge: "first" | "last"): string {
  const [name, day = edge === "first" ? "1" : null] = date.split(" ");
  const month = MONTH_NAMES.indexOf(name!) + 1;
  if (day === null) return dateText(calendarDay(2000, month + 1, 0)).slice(5);
  return [month, day].map((part) => String(part).padStart(2, "0")).join("-");
}

function seasonOf(range: string): Dates | null {
  const [first, last = first] = range.split("-");
  const season = { from: dayOfYear(first!, "first"), until: dayOfYear(last!, "last") };
  return Object.values(season).map(inLeapYear).every(isRealDate) ? { season } : null;
}

/** A night may be written 22:00-07:00 or 22:00-31:00. */
function windowIn(range: string): RuleWindow | null {
  const [start, to] = range.split("-").map((time) => {
    const [hour, minute] = time.split(/[:.]/).map(Number);
    return hour! * 60 + minute!;
  }) as [number, number];
  const end = to > start ? to : to + DAY_MINUTES;
  return start < DAY_MINUTES && end - start <= DAY_MINUTES ? { start, end } : null;
}

function eachOf<Item>(list: string, read: (text: string) => Item | null): Item[] | null {
  const items = list.split(",").map(read);
  return items.includes(null) ? null : (items as Item[]);
}

function sentencesOf(text: string): Sentence[] | null {
  const sentences: Sentence[] = [];
  const sundayTakesHolidays = !text.includes("ph");
  let adds = false;
  for (SENTENCE.lastIndex = 0; SENTENCE.lastIndex < text.length;) {
    const [, dates, dayList, times, state, separator] = SENTENCE.exec(text) ?? [];
    const closes = state === "off" || state === "closed";
    const seasons = dates ? eachOf(dates, seasonOf) : [{}];
    const windows = eachOf(times ?? "00:00-24:00", windowIn);
    if (!(dates ?? dayList ?? times ?? state) || !seasons || !windows) return null;
    if (closes && times) return null;
    const days = dayList?.split(",").flatMap(daysOf) ?? [...RULE_DAYS];
    if (sundayTakesHolidays && days.includes(7)) days.push(8);
    sentences.push({ seasons, days, windows, closes, adds });
    adds = separator === ",";
  }
  return sentences;
}

/** "Mo-Fr 08:00-18:00; Su off" as days and windows. Null unless all of the text is understood. */
export function readOpeningHours(text: string): When[] | null {
  const tidy = text
    .toLowerCase()
    .replace(/\s+/g, " ")
    .replace(/–/g, "-")
    .replace(/ ?([-,;]) ?/g, "$1")
    .replace("24/7", "00:00-24:00")
    .trim();
  if (tidy === "off" || tidy === "closed") return [];
  const sentences = sentencesOf(tidy);
  // "Su off" alone does not say when it is open.
  if (!sentences || sentences.every(({ closes }) => closes)) return null;

  const hoursOn = (span: Dates, day: RuleDay) =>
    sentences
      .filter((it) => it.days.includes(day) && it.seasons.some((dates) => coversDates(dates, span)))
      .reduce<RuleWindow[]>(
        (earlier, { closes, adds, windows }) =>
          closes ? [] : [...(adds ? earlier : []), ...windows],
        [],
      )
      .map((window): When => ({ days: [day], ...clockTimesOf(window), ...span }));
  const spans = spansBetween(sentences.flatMap(({ seasons }) => seasons));
  return joinDays(spans.flatMap((span) => RULE_DAYS.flatMap((day) => hoursOn(span, day))));
}
