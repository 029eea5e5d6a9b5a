export {
  hasSundayWithoutHolidays,
  holdsAlways,
  isOccasionalNight,
  isOver,
  overlaps,
  sameTimeOfDay,
  splitByCover,
  windowsOverlap,
} from "./compare.ts";
export * from "./combine.ts";
export {
  changeDates,
  datesOf,
  hasBegun,
  hasEnded,
  isValidOn,
  spansBetween,
  withoutValidity,
} from "./dates.ts";
export type { Dates } from "./dates.ts";
export * from "./opening-hours.ts";
export * from "./overlay.ts";
export * from "./timetable.ts";
export * from "./when.ts";
