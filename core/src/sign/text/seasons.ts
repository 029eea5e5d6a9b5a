import { addDays, inLeapYear } from "../../time/date-text.ts";
import type { When } from "../../when/index.ts";
import type { Doubts } from "./doubts.ts";
import { cutBefore, phrasesOf } from "./phrases.ts";
import { readWeek } from "./schedule.ts";
import { exceptsTimes, has, isAboutTime, isBreak, meansAlways, type Token } from "./token.ts";

const isDates = (token?: Token) => token?.kind === "dates";
const isWeekly = (token: Token) => isAboutTime(token) && !isDates(token);

/** Dates that span less than a week name their days, be they Saturdays or holidays. */
export function isFewDays(token: Token): boolean {
  if (token.kind !== "dates") return false;
  const { season, validFrom, validUntil } = token.dates;
  const [first, last] = season
    ? [season.from, season.until].map(inLeapYear)
    : [validFrom, validUntil];
  return first! <= last! && last! < addDays(first!, 6);
}

/** The "lørdag" of "lørdag 5. juni" tells no more than the date. */
const namesDate = (token: Token, next?: Token) =>
  token.kind === "days" &&
  token.days.filter((day) => day <= 7).length === 1 &&
  next !== undefined &&
  isFewDays(next);

/** Dates are for the times in their own phrase and, if they lead it, for those that follow. */
function sectionsOf(tokens: Token[]): Token[][] {
  const endsInDates = (phrase: Token[]) => isDates(phrase.at(-1)) && phrase.some(isWeekly);
  const sections = cutBefore(
    cutBefore(tokens, isBreak),
    (phrase, previous) => phrase.some(isDates) || endsInDates(previous),
  )
    .map((phrases) => phrases.flat())
    .filter((section) => section.some(isAboutTime));
  // On a last line that only completes those above, they are for all of them.
  const [above = [], last = []] = sections;
  const ownTimes = (["hours", "days"] as const).some((kind) => has(last, kind) && has(above, kind));
  const forAll = sections.length === 2 && !has(above, "dates") && !ownTimes;
  return forAll ? [tokens] : sections;
}

/** In "undtagen søndag, 10-12" and "undtagen lørdag, søndag", the exception may go on. */
function mayContinueException(tokens: Token[]): boolean {
  const at = tokens.findLastIndex(exceptsTimes);
  if (at === -1) return false;
  const [before, after] = [tokens.slice(0, at), tokens.slice(at + 1)];
  return after.some(isAboutTime) && !(has(before, "hours") && has(after, "hours"));
}

/**
 * Dates or days off that share a phrase with some of the times may not be for the rest:
 * "8-18, i juli alle dage", "8-18 og søndag 10-14 i december", "7-9, 15-18 undtagen fredag".
 */
function mayBeForPart(section: Token[]): boolean {
  const at = section.findLastIndex((token) => isDates(token) || exceptsTimes(token));
  const phrase = phrasesOf(section).find((each) => each.includes(section[at]!));
  if (!phrase) return false;
  const above = section.slice(0, section.indexOf(phrase[0]!));
  const hasOwn = has(phrase, "hours") || has(phrase, "days");
  const kinds = phrase.slice(0, phrase.indexOf(section[at]!)).map(({ kind }) => kind);
  return (hasOwn && has(above, "hours")) || /hours(?: days)+ hours/.test(kinds.join(" "));
}

/** All the times of one duty. */
export function readSchedule(tokens: Token[], doubts: Doubts): When[] {
  if (mayContinueException(tokens)) {
    doubts.markUnread(tokens);
    return [];
  }
  const namesWeek = tokens.some(isWeekly);
  return sectionsOf(tokens).flatMap((section) => {
    const dates = section.filter((token) => token.kind === "dates");
    const dated = dates.some(isFewDays);
    const weekly = section.filter(
      (token, at) => !isDates(token) && !namesDate(token, section[at + 1]),
    );
    // "Søndage, 24. december" is not only a Christmas Eve that falls on a Sunday.
    const addsDays = dated && weekly.some((it) => it.kind === "days" && !meansAlways([it]));
    if (dates.length > 1 || addsDays || (namesWeek && !section.some(isWeekly))) {
      doubts.markUnread(section);
      return [];
    }
    if (mayBeForPart(section)) doubts.markUnread(section);
    return readWeek(weekly, doubts, dated).map((when) => ({ ...when, ...dates[0]?.dates }));
  });
}
