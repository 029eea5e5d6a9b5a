import { expect, test } from "vitest";
import { dayAndTimeText, quickStay, readStayChoice } from "../src/index.ts";
import { instantOf } from "./support/case-places.ts";

const now = instantOf("Tue 10:05");

test.each([
  ["three_hours", "Tue 22:30", "Tue 22:30", "Wed 01:30"],
  ["overnight", "Tue 18:00", "Tue 18:00", "Wed 08:00"],
  ["overnight", "Wed 00:30", "Wed 00:30", "Wed 08:00"],
  ["weekend", "Tue 10:05", "Fri 17:00", "2027-01-18T08:00+01:00"],
  ["weekend", "Sun 12:00", "Sun 12:00", "2027-01-18T08:00+01:00"],
  ["overnight", "2027-03-27T20:00+01:00", "2027-03-27T20:00+01:00", "2027-03-28T08:00+02:00"],
])("%s, chosen for %s, is from %s until %s", (kind, chosen, from, until) => {
  expect(quickStay(kind, instantOf(chosen))).toEqual({
    from: instantOf(from),
    until: instantOf(until),
  });
});

test.each([
  dayAndTimeText(instantOf("Fri 18:00")),
  "15.1 18",
  " 15.01. kl. 18.00 ",
  "15-1-27 1800",
  "15/01/2027, 18:00",
  "2027-01-15T18:00",
])("reads %j, and an end on the same day", (from) => {
  expect(readStayChoice({ from, until: "23" }, now)).toEqual({
    from: instantOf("Fri 18:00"),
    until: instantOf("Fri 23:00"),
    problems: {},
  });
});

test("empty fields are now, with no end", () => {
  const choice = readStayChoice({ from: "", until: " " }, now);
  expect(choice).toEqual({ from: now, until: null, problems: {} });
});

test("January is next year's at Christmas", () => {
  const { until } = readStayChoice({ from: "", until: "2/1 8" }, instantOf("2027-12-24T12:00Z"));
  expect(until).toBe(instantOf("2028-01-02T08:00+01:00"));
});

test.each([
  ["15/1 18:00", "15/1 17:00", { until: "before_start" }],
  ["15/1 18:00", "18:00", { until: "before_start" }],
  ["", "31/2 12:00", { until: "no_such_time" }],
  ["15/13 12:00", "25:00", { from: "no_such_time", until: "no_such_time" }],
  ["", "28/3 02:30", { until: "no_such_time" }],
  ["", "26/1 10:06", { until: "too_far" }],
  ["", "26/1 10:05", {}],
  ["11/1 12:00", "", { from: "past" }],
  ["fredag", "", { from: "unreadable" }],
])("from %j until %j gives %o", (from, until, problems) => {
  expect(readStayChoice({ from, until }, now).problems).toEqual(problems);
});
