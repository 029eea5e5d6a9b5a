import { addDays, inLeapYear } from "../../time/date-text.ts";
import type { When } from "../../when/index.ts";
import type { Doubts } from "./doubts.ts";
import { cutBefore, phrasesAndBreaks } from "./pairing.ts";
import { readWeek } from "./schedule.ts";
import { isAboutTime, type Token } from "./token.ts";

const isDates = (token?: Token) => token?.kind === "dates";
const has = (tokens: Token[], kind: Token["kind"]) => tokens.some((it) => it.kind === kind);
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

/** Dates are for the times in their own phrase and, if they lead it, for those that follow. */
function sectionsOf(tokens: Token[]): Token[][] {
  const endsInDates = (phrase: Token[]) => isDates(phrase.at(-1)) && phrase.some(isWeekly);
  const sections = cutBefore(
    phrasesAndBreaks(tokens),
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
  const at = tokens.findLastIndex(
    (token) => token.kind === "days_off" || (token.kind === "dates" && token.excepted),
  );
  if (at === -1) return false;
  const [before, after] = [tokens.slice(0, at), tokens.slice(at + 1)];
  return after.some(isAboutTime) && !(has(before, "hours") && has(after, "hours"));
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
    if (dates.length > 1 || (namesWeek && !section.some(isWeekly))) {
      doubts.markUnread(section);
      return [];
    }
    const week = readWeek(
      section.filter((token) => !isDates(token)),
      doubts,
      dates.some(isFewDays),
    );
    return week.map((when) => ({ ...when, ...dates[0]?.dates }));
  });
}
