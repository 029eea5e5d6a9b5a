import { holidayOn, type CalendarDay, type Holiday } from "../time/calendar.ts";
import { wallClock } from "../time/copenhagen.ts";
import { DAY_MINUTES } from "../time/instant.ts";
import type { Terms } from "../timeline/terms.ts";
import type { Timeline } from "../timeline/timeline.ts";
import { isValidOn } from "../when/index.ts";

/** Minutes are the wall clock's, so every day is 1440 wide, also when the clocks change. */
export interface DayBand {
  startMinute: number;
  endMinute: number;
  terms: Terms;
  /** The price as a share of the highest price at the place on that date, from 0 to 1. */
  relativePrice: number;
}

export interface DayChart {
  day: CalendarDay;
  holiday: Holiday | null;
  bands: DayBand[];
  /** The minutes to name under the bar. They have room on the narrowest phone. */
  ticks: number[];
}

/** Half the width of "08" or "08:30", in minutes of the bar. */
const tickReach = (minute: number) => (minute % 60 === 0 ? 55 : 120);

const QUARTERS_OF_THE_DAY = [6 * 60, 12 * 60, 18 * 60];

function edgesOf(bands: readonly DayBand[]) {
  return bands.slice(1).map(({ startMinute, terms }, index) => {
    const before = bands[index]!.terms;
    const changed = (key: keyof Terms) => Number(terms[key] !== before[key]);
    const weight = 2 * changed("status") + changed("maxMinutes") + changed("pricePerHourDkk");
    return { minute: startMinute, weight };
  });
}

/** Where two edges are too close for both times to be shown, the weightier change keeps its own. */
function chooseTicks(...days: DayBand[][]): number[] {
  const ticks: number[] = [];
  for (const { minute } of days.flatMap(edgesOf).sort((a, b) => b.weight - a.weight)) {
    const fits = (tick: number) => Math.abs(tick - minute) >= tickReach(tick) + tickReach(minute);
    if (ticks.every(fits)) ticks.push(minute);
  }
  return ticks.length > 0 ? ticks.sort((a, b) => a - b) : QUARTERS_OF_THE_DAY;
}

export function dayChart(timeline: Timeline, day: CalendarDay): DayChart {
  const periods = timeline.periodsOn(day);
  const valid = timeline.ruleSets.flatMap(({ rules }) => rules.filter((it) => isValidOn(it, day)));
  // Last night's price may hold into a date on which it is no longer valid.
  const priced = [...valid, ...periods.map(({ terms }) => terms)];
  const highestPrice = Math.max(1, ...priced.map((it) => it.pricePerHourDkk ?? 0));
  const bands: DayBand[] = [];
  for (const { end, terms } of periods) {
    const startMinute = bands.at(-1)?.endMinute ?? 0;
    const endMinute = wallClock(end).minute || DAY_MINUTES;
    const relativePrice = terms.priceRule
      ? (terms.pricePerHourDkk ?? highestPrice) / highestPrice
      : 0;
    // The hour that autumn repeats is drawn once.
    if (endMinute > startMinute) bands.push({ startMinute, endMinute, terms, relativePrice });
  }
  return { day, holiday: holidayOn(day), bands, ticks: chooseTicks(bands) };
}

/** Seven days from `firstDay`, and the next holiday if none is among them. */
export function weekChart(timeline: Timeline, firstDay: CalendarDay) {
  const days = Array.from({ length: 7 }, (_, offset) => dayChart(timeline, firstDay + offset));
  let holiday = firstDay;
  while (!holidayOn(holiday)) holiday++;
  return {
    days,
    ticks: chooseTicks(...days.map(({ bands }) => bands)),
    nextHoliday: holiday < firstDay + 7 ? null : dayChart(timeline, holiday),
  };
}
