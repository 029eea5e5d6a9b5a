import fc from "fast-check";
import { expect, test } from "vitest";
import { HOUR_MS, RULE_DAYS, lineInForce, ruleLines, textOfMinute } from "../src/index.ts";
import { caseZones, instantOf, ruleSetOf, timelineOf } from "./support/case-places.ts";

const brief = ({ days, windows }) =>
  `${days.join("")} ${windows.map(({ start, end }) => `${start / 60}-${end / 60}`)}`;

// prettier-ignore
test.each([
  ["split", ["12345 8-18"]],
  ["night-ban", ["4 22-28"]],
  ["always-two-hours", ["12345678 0-24"]],
  ["electric-exempt", ["12345 8-18", "12345 8-18"]],
  ["city", ["12345 8-18", "12345 18-23", "12345 23-32", "6 8-17", "6 17-18", "678 18-23", "67 23-32", "78 8-18", "8 0-8,23-24"]],
])("the lines of %s", (zone, lines) => {
  expect(ruleLines(caseZones[zone]).map(brief)).toEqual(lines);
});

test.each([
  ["city", "Tue 10:00", null, ["12345 8-18"]],
  ["city", "Sat 03:00", null, ["12345 23-32"]],
  ["city", "Mon 03:00", null, ["67 23-32"]],
  ["city", "2027-05-06T03:00+02:00", null, ["8 0-8,23-24"]],
  ["city", "2027-05-07T03:00+02:00", null, ["12345 23-32"]],
  ["rush-ban", "Tue 16:00", null, ["12345 15-18"]],
  ["paid", "Tue 19:00", null, []],
  ["charger", "Tue 10:00", { fuel: "electric", size: "car" }, []],
])("in force in %s at %s", (zone, at, vehicle, inForce) => {
  const timeline = timelineOf(zone, vehicle);
  const lines = ruleLines(caseZones[zone]).filter((line) =>
    lineInForce(line, timeline, instantOf(at)),
  );
  expect(lines.map(brief)).toEqual(inForce);
});

test("the lines, read back as rules, give the same week as the rules", () => {
  const hour = fc.constantFrom("00:00", "06:00", "12:00", "22:00", "24:00");
  const rule = fc.record({
    days: fc.subarray([...RULE_DAYS], { minLength: 1 }),
    start: hour.filter((text) => text !== "24:00"),
    end: hour,
    maxMinutes: fc.constantFrom(60, 120),
  });
  const week = (ruleSet) => {
    const timeline = timelineOf(ruleSet);
    const limitAt = (_, hours) =>
      timeline.termsAt(instantOf("Mon 00:00") + hours * HOUR_MS).maxMinutes;
    return Array.from({ length: 7 * 24 }, limitAt);
  };
  const property = fc.property(fc.array(rule, { minLength: 1, maxLength: 6 }), (rules) => {
    const ruleSet = ruleSetOf("time_limited", ...rules);
    const readBack = ruleLines(ruleSet).flatMap(({ days, windows, rule: { maxMinutes } }) =>
      windows.map((window) => {
        const [start, end] = [window.start, window.end % 1440].map(textOfMinute);
        return { days, start, end, maxMinutes };
      }),
    );
    expect(week(ruleSetOf("time_limited", ...readBack))).toEqual(week(ruleSet));
  });
  fc.assert(property, { seed: 2027, numRuns: 500 });
});
