import { groupsOf } from "../groups.ts";
import { instantAt, wallClock } from "../time/copenhagen.ts";
import { DAY_MINUTES, type Instant } from "../time/instant.ts";
import { HORIZON_DAYS } from "../timeline/timeline.ts";
import { Timetable, datesOf, hoursLines, inWeekOrder, readOpeningHours } from "../when/index.ts";
import type { Dates, HoursLine, When } from "../when/index.ts";

export interface OpenState {
  open: boolean;
  /** When that changes. Null if it holds to the horizon. */
  until: Instant | null;
}

type HoursText = string | null | undefined;

/** Null where the hours are not stated or not understood. */
export function openingAt(text: HoursText, at: Instant): OpenState | null {
  const hours = text && readOpeningHours(text);
  if (!hours) return null;
  const timetable = new Timetable(hours);
  const now = wallClock(at);
  const open = timetable.partAt(now.day, now.minute).inForce.size > 0;
  for (let day = now.day; day <= now.day + HORIZON_DAYS; day++) {
    for (let minute = day === now.day ? now.minute : 0; minute < DAY_MINUTES;) {
      const { inForce, endMinute } = timetable.partAt(day, minute);
      if (inForce.size > 0 !== open) return { open, until: instantAt(day, minute) };
      minute = endMinute;
    }
  }
  return { open, until: null };
}

/** Null where the hours are not stated or not understood. */
export function isOpenThrough(text: HoursText, from: Instant, to: Instant): boolean | null {
  const state = openingAt(text, from);
  return state && state.open && (state.until ?? Infinity) >= to;
}

/** The hours season by season, as a person would list them. Null if they are not understood. */
export function openingLines(text: string): (HoursLine<When> & Dates)[] | null {
  const hours = readOpeningHours(text);
  if (!hours) return null;
  return groupsOf(hours, datesOf).flatMap((ofSeason) =>
    hoursLines(ofSeason)
      .sort(inWeekOrder)
      .map((line) => ({ ...line, ...datesOf(ofSeason[0]) })),
  );
}
