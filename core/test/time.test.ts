import { describe, expect, test } from "vitest";
import {
  DAY_MS,
  HOUR_MS,
  calendarDay,
  copenhagenIso,
  holidayOn,
  instantAt,
  minuteOfText,
  wallClock,
} from "../src/index.ts";
import { publicHolidays } from "./support/reference.ts";
import { DEVICE_TIME_ZONES, runInTimeZone } from "./support/time-zones.ts";

const dateText = (day) => new Date(day * DAY_MS).toISOString().slice(0, 10);

describe.each(DEVICE_TIME_ZONES)("on a device in %s", (timeZone) => {
  runInTimeZone(timeZone);

  test("the wall clock matches Intl for every hour of three years", () => {
    const intl = new Intl.DateTimeFormat("sv-SE", {
      timeZone: "Europe/Copenhagen",
      dateStyle: "short",
      timeStyle: "short",
    });
    const wrong = [];
    for (let at = Date.UTC(2026, 0); at < Date.UTC(2029, 0); at += HOUR_MS) {
      const [date, time] = intl.format(at).split(" ");
      const { day, minute } = wallClock(at);
      if (dateText(day) !== date || minute !== minuteOfText(time)) wrong.push(at);
    }
    expect(wrong).toEqual([]);
  });

  test.each([
    ["2027-01-12", "00:00", "2027-01-12T00:00:00+01:00"],
    ["2027-03-28", "01:59", "2027-03-28T01:59:00+01:00"],
    ["2027-03-28", "02:30", "2027-03-28T03:00:00+02:00"],
    ["2027-03-28", "03:30", "2027-03-28T03:30:00+02:00"],
    ["2027-10-31", "02:30", "2027-10-31T02:30:00+02:00"],
    ["2027-10-31", "03:00", "2027-10-31T03:00:00+01:00"],
  ])("%s %s is first reached at %s", (date, time, iso) => {
    expect(copenhagenIso(instantAt(Date.parse(date) / DAY_MS, minuteOfText(time)))).toBe(iso);
  });

  test("the holidays match date-holidays from 2022 to 2040", () => {
    for (let year = 2022; year <= 2040; year++) {
      const days = [];
      for (let day = calendarDay(year, 1, 1); day <= calendarDay(year, 12, 31); day++) {
        if (holidayOn(day)) days.push(dateText(day));
      }
      expect(days).toEqual(publicHolidays(year));
    }
  });
});
