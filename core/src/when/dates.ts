import type { InferOutput } from "valibot";
import type { CalendarDay } from "../time/calendar.ts";
import { addDays, dateText, shiftDayOfYear } from "../time/date-text.ts";
import type { datesSchema } from "./schema.ts";

/** The dates on which a rule's windows may open. With no field set, that is every date. */
export type Dates = InferOutput<typeof datesSchema>;
type Season = NonNullable<Dates["season"]>;

const firstDate = ({ validFrom }: Dates) => validFrom ?? "0";
const lastDate = ({ validUntil }: Dates) => validUntil ?? "Z";

/** Leaves out the fields that are not set. */
export function datesOf({ validFrom, validUntil, season }: Dates): Dates {
  return {
    ...(validFrom && { validFrom }),
    ...(validUntil && { validUntil }),
    ...(season && { season: { from: season.from, until: season.until } }),
  };
}

/** In every year: a season stays. */
export function withoutValidity<Timed extends Dates>(dated: Timed): Timed {
  const { validFrom, validUntil, ...rest } = dated;
  return rest as Timed;
}

export const isDated = (dates: Dates) =>
  Boolean(dates.validFrom ?? dates.validUntil ?? dates.season);

export const hasBegun = ({ validFrom }: Dates, day: CalendarDay) =>
  !validFrom || validFrom <= dateText(day);

export const hasEnded = ({ validUntil }: Dates, day: CalendarDay) =>
  Boolean(validUntil && validUntil < dateText(day));

/** Whatever the season. */
export const isValidOn = (dates: Dates, day: CalendarDay) =>
  hasBegun(dates, day) && !hasEnded(dates, day);

function includes({ from, until }: Season, dayOfYear: string): boolean {
  return from <= until
    ? from <= dayOfYear && dayOfYear <= until
    : from <= dayOfYear || dayOfYear <= until;
}

export const isInSeason = ({ season }: Dates, day: CalendarDay) =>
  !season || includes(season, dateText(day).slice(5));

/** Whether neither their dates nor their seasons keep them apart. */
export function datesMeet(a: Dates, b: Dates): boolean {
  if (firstDate(a) > lastDate(b) || firstDate(b) > lastDate(a)) return false;
  if (!a.season || !b.season) return true;
  return includes(a.season, b.season.from) || includes(b.season, a.season.from);
}

/** Whether every date of `inner` is one of `outer`'s. */
export function coversDates(outer: Dates, inner: Dates): boolean {
  if (firstDate(inner) < firstDate(outer) || lastDate(outer) < lastDate(inner)) return false;
  if (!outer.season) return true;
  const after = shiftDayOfYear(outer.season.until, 1);
  if (after === outer.season.from) return true;
  const offSeason = { from: after, until: shiftDayOfYear(outer.season.from, -1) };
  return !datesMeet({ season: offSeason }, inner);
}

const inOrder = (edges: (string | undefined)[]) =>
  [...new Set(edges)].filter((edge): edge is string => Boolean(edge)).sort();

/** The dates on which one of `all` begins, or no longer holds. */
export const changeDates = (all: readonly Dates[]) =>
  inOrder(all.flatMap((it) => [it.validFrom, it.validUntil && addDays(it.validUntil, 1)]));

/** Cuts the calendar into spans within which none of `all` begins or ends. */
export function spansBetween(all: readonly Dates[]): Dates[] {
  const starts = changeDates(all);
  const turns = inOrder(
    all.flatMap(({ season }) => (season ? [season.from, shiftDayOfYear(season.until, 1)] : [])),
  );
  const seasons = turns.map((from, index) => ({
    from,
    until: shiftDayOfYear(turns[(index + 1) % turns.length]!, -1),
  }));
  return [undefined, ...starts].flatMap((validFrom, index) => {
    const validUntil = starts[index] && addDays(starts[index], -1);
    return (seasons.length > 1 ? seasons : [undefined]).map((season) =>
      datesOf({ validFrom, validUntil, season }),
    );
  });
}
