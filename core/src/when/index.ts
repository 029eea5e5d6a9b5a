export {
  hasSundayWithoutHolidays,
  holdsAlways,
  isOccasionalNight,
  overlaps,
  sameTimeOfDay,
  splitByCover,
} from "./compare.ts";
export * from "./combine.ts";
export * from "./timetable.ts";
export * from "./when.ts";
