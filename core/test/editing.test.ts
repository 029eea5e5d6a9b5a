import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { checkCarPark, checkOperator, checkOutline, checkRules, checkZone } from "../src/index.ts";
import { attachRules, ruleContent, ruleWarnings, rulesFingerprint } from "../src/index.ts";
import { matchesSearch } from "../src/index.ts";
import catalogue from "./cases/catalogue.json" with { type: "json" };

const zones = attachRules(catalogue);
const faultsOf = ({ problems }) =>
  problems.map(({ path, code }) => `${path} ${code}`.trim()).join();
const ringOf = (text) => text.split(", ").map((corner) => corner.split(" ").map(Number));

test.each([
  ["10 56, 11 56, 11 57, 10 56", ""],
  ["10 56 3, 11 56 3, 11 57 3, 10 56 3", ""],
  ["10 56, 12 57, 12 55, 10 56.5, 10 56", ""],
  ["10 56, 11 56, 11 57", "ring_open"],
  ["10 56, 11 56, 10 56", "too_few_corners"],
  ["10 56, 11 56, 12 56, 10 56", "no_area"],
  ["56 10, 56 11, 57 11, 56 10", "axes_swapped"],
  ["10 56, 11 56, 11 60, 10 56", "outside_denmark"],
  ["10 56, 11 x, 11 57, 10 56", "not_outline"],
])("the ring %s gives '%s'", (ring, fault) => {
  expect(faultsOf(checkOutline({ type: "Polygon", coordinates: [ringOf(ring)] }))).toBe(fault);
  expect(faultsOf(checkOutline({ type: "MultiPolygon", coordinates: [[ringOf(ring)]] }))).toBe(
    fault,
  );
});

const stepsAt = (...minutes) =>
  minutes.map((afterMinutes) => ({ afterMinutes, pricePerHourDkk: 9 }));

test.each([
  [{ start: "22:00", end: "04:00", pricePerHourDkk: 19.99 }, ""],
  [{ days: [] }, "0.days required"],
  [{ days: [1, 1] }, "0.days repeated"],
  [{ days: [0] }, "0.days.0 invalid"],
  [{ start: "24:00" }, "0.start not_time"],
  [{ end: "18:60" }, "0.end not_time"],
  [{ maxMinutes: 0 }, "0.maxMinutes too_small"],
  [{ maxMinutes: 1.5 }, "0.maxMinutes not_whole"],
  [{ pricePerHourDkk: -1 }, "0.pricePerHourDkk too_small"],
  [{ pricePerHourDkk: 1.005 }, "0.pricePerHourDkk not_money"],
  [{ pricePerHourDkk: NaN }, "0.pricePerHourDkk invalid"],
  [{ pricePerHourDkk: 5, priceUnknown: true }, "0.pricePerHourDkk price_contradicts"],
  [{ priceSteps: stepsAt(60) }, "0.pricePerHourDkk price_missing"],
  [{ pricePerHourDkk: 0, priceSteps: stepsAt(60, 30) }, "0.priceSteps.1 step_out_of_order"],
  [{ pricePerHourDkk: 0, priceSteps: stepsAt(30, 60, 60) }, "0.priceSteps.2 step_repeated"],
])("the rule %j gives '%s'", (given, fault) => {
  expect(faultsOf(checkRules([ruleContent(given)]))).toBe(fault);
});

test.each([
  [{ name: "Blå 🅿️", note: "Two\nlines", rules: undefined }, ""],
  [{ name: "  " }, "name required"],
  [{ kind: undefined }, "kind required"],
  [{ name: "x".repeat(201) }, "name too_long"],
  [{ note: "a\0b" }, "note bad_characters"],
  [{ code: "\ud83d" }, "code bad_characters"],
  [{ id: ".." }, "id bad_characters"],
  [{ source: { publisher: "Town", outlineDate: "27/06/2026" } }, "source.outlineDate not_date"],
])("a zone with %j gives '%s'", (given, fault) => {
  expect(faultsOf(checkZone({ ...zones[0], ...given }))).toBe(fault);
});

test.each([
  ["zone", checkZone, zones[0]],
  ["car park", checkCarPark, catalogue.privateCarParks[0]],
  ["operator", checkOperator, catalogue.operators[0]],
])("any value in any field of a %s is refused, or tidied once and for all", (_, check, valid) => {
  const holds = fc.property(
    fc.constantFrom(...Object.keys(valid)),
    fc.jsonValue(),
    (key, given) => {
      const { value, problems } = check({ ...valid, [key]: given });
      if (value) expect(JSON.stringify(check(value).value)).toBe(JSON.stringify(value));
      else expect(problems[0].path).toContain(key);
    },
  );
  fc.assert(holds, { seed: 1, numRuns: 1000 });
});

describe("warnings", () => {
  const warnings = (...rules) =>
    ruleWarnings(
      rules.map((rule) => ruleContent({ maxMinutes: 60, days: [1], ...rule })),
      "paid",
    );

  test("a whole city tariff has none", () => {
    expect(ruleWarnings(zones.find(({ id }) => id === "city").rules, "paid")).toEqual([]);
  });

  test("a night overlaps the next morning, unless they bind different vehicles", () => {
    const night = { start: "22:00", end: "09:00", allowedSizes: ["car"] };
    expect(warnings(night, { days: [2], start: "08:00" })).toEqual([
      { code: "overlap", rule: 1, other: 0 },
    ]);
    expect(warnings(night, { days: [2], start: "09:00" })).toEqual([]);
    expect(warnings(night, { days: [2], allowedSizes: ["van"] })).toEqual([]);
  });

  test("Sunday without holidays, and a rule that asks nothing", () => {
    expect(warnings({ days: [6, 7] }, { maxMinutes: null })).toEqual([
      { code: "sunday_without_holidays", rule: 0 },
      { code: "no_duty", rule: 1 },
    ]);
  });
});

test("rules that say the same have one fingerprint", () => {
  const of = (given) => rulesFingerprint([ruleContent({ days: [1, 2], ...given })]);
  expect(of({ id: "x", days: [2, 1], allowedSizes: [], noParking: false })).toBe(of({}));
  expect(of({ freeMinutes: 60 })).not.toBe(of({}));
});

test.each([
  ["rod", true],
  ["roed ZONE", true],
  ["norrebro rød", true],
  ["rad", false],
])("a search for %j finds Rød zone, Nørrebro: %s", (words, found) => {
  expect(matchesSearch("Rød zone, Nørrebro", words)).toBe(found);
});
