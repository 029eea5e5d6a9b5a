import { expect, test } from "vitest";
import { copenhagenIso, isOpenThrough, openingAt, readOpeningHours } from "../src/index.ts";

const brief = (text) =>
  readOpeningHours(text)
    ?.map(({ days, start, end, season }) =>
      [days.join(""), `${start}-${end}`, ...Object.values(season ?? {})].join(" "),
    )
    .join("; ");

test.each([
  ["24/7", "12345678 00:00-24:00"],
  ["07:00-21:00", "12345678 07:00-21:00"],
  ["Mo-Fr 07:00-20:30; Su 11:00-15:00", "12345 07:00-20:30; 78 11:00-15:00"],
  ["PH,Mo-Su 07:00-22:00", "12345678 07:00-22:00"],
  ["PH off; Sa-Su 10:00-14:00", "67 10:00-14:00"],
  ["Mo-Su 08:00-20:00; We 08:00-12:00; Su off", "12456 08:00-20:00; 3 08:00-12:00"],
  ["Mo-We 08:00-12:00, We 14:00-16:00", "123 08:00-12:00; 3 14:00-16:00"],
  ["Mo 00:00-07:00,17:00-24:00", "1 00:00-07:00; 1 17:00-24:00"],
  ["Mo-Fr 15:00-08:00,Sa,Su", "12345 15:00-08:00; 678 00:00-24:00"],
  ["Fr-Mo", "15678 00:00-24:00"],
  ["22:00-31:00", "12345678 22:00-07:00"],
  [" mo – fr: 8.00 - 18.00 ;", "12345 08:00-18:00"],
  ["Apr-Sep 06:00-22:00", "12345678 06:00-22:00 04-01 09-30"],
  ["Nov 15-Feb: Sa 10:00-14:00", "6 10:00-14:00 11-15 02-29"],
  ["24/7; Dec 24 off", "12345678 00:00-24:00 12-25 12-23"],
  ["closed", ""],
])("reads %j", (text, hours) => expect(brief(text)).toBe(hours));

test.each([
  "",
  "sunrise-sunset",
  '"Efter aftale"',
  "Mo-Su,PH 07:00+",
  "Sa,Su,SH",
  "9-18 (9-14) 2 hours max",
  "06:00-19:00 06:00-14:00",
  "Mo-Fr 08:00-18:00; Sa[1] 10:00-14:00",
  "Mo-Fr 08:00-18:00; 12:00-13:00 off",
  "25:00-26:00",
  "08:00-40:00",
  "Feb 30-Mar 05",
  "Su off",
])("takes nothing from %j", (text) => expect(readOpeningHours(text)).toBeNull());

const at = (time) => Date.parse(`2027-${time}:00+01:00`);

test.each([
  ["Mo-Fr 07:00-22:00", "01-12T10:00", true, "01-12T22:00"],
  ["Mo-Fr 07:00-22:00", "01-15T22:00", false, "01-18T07:00"],
  ["Mo-Fr 07:00-22:00", "03-24T23:00", false, "03-30T07:00"],
  ["Fr 18:00-02:00", "01-16T01:00", true, "01-16T02:00"],
  ["Mo-We", "01-11T12:00", true, "01-14T00:00"],
  ["24/7", "01-12T10:00", true, null],
  ["May-Sep", "01-12T10:00", false, null],
])("%j at %s: open is %s until %s", (text, time, open, until) => {
  const state = openingAt(text, at(time));
  expect([state.open, state.until && copenhagenIso(state.until).slice(5, 16)]).toEqual([
    open,
    until,
  ]);
});

test("a stay fits the hours only if it ends by closing time", () => {
  const fits = (text, end) => isOpenThrough(text, at("01-12T20:00"), at(`01-12T${end}`));
  expect(fits("07:00-22:00", "22:00")).toBe(true);
  expect(fits("07:00-22:00", "22:01")).toBe(false);
  expect(fits("07:00-18:00", "21:00")).toBe(false);
  expect([fits("by appointment", "21:00"), fits(null, "21:00")]).toEqual([null, null]);
});
