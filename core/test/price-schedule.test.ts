import { expect, test } from "vitest";
import { Timeline, checkRules, dateText, dayOfText, ruleContent } from "../src/index.ts";
import { lapsedDates, ruleLinesOn, rulesFingerprint, rulesOwnedBy } from "../src/index.ts";
import { rulesToChange, scheduledDays, unlikelyJumps } from "../src/index.ts";
import { withChange, withoutChange } from "../src/index.ts";

const TODAY = dayOfText("2027-01-12");
const day = (pricePerHourDkk, more) =>
  ruleContent({ start: "08:00", end: "18:00", pricePerHourDkk, ...more });
const EVENING = ruleContent({ start: "18:00", end: "23:00", pricePerHourDkk: 10 });
const LIST = [day(20), EVENING];

/** Edits the rules of the daytime, as the console's form would. */
function change(all, date, edit, renews) {
  const from = dayOfText(date);
  const rules = rulesToChange(all, from).map((it) =>
    it.start === "08:00" ? { ...it, ...edit } : it,
  );
  const { value, problems } = checkRules(withChange(all, { from, rules, renews }, TODAY));
  expect(problems).toEqual([]);
  return value;
}

const priced = (all, date, pricePerHourDkk) => change(all, date, { pricePerHourDkk });

function pricesOn(rules, dates, time = "10:00") {
  const timeline = new Timeline([{ kind: "paid", rules: rulesOwnedBy("z", rules) }]);
  return dates.split(" ").map((date) => {
    const terms = timeline.termsAt(Date.parse(`2027-${date}T${time}+01:00`));
    return terms.pricePerHourDkk ?? terms.status;
  });
}

test("a price from a date leaves today's alone, and touches no other rule", () => {
  const rules = priced(LIST, "2027-03-01", 24);
  expect(pricesOn(rules, "01-12 02-28 03-01")).toEqual([20, 20, 24]);
  expect(rules).toContainEqual(EVENING);
  expect(scheduledDays(rules, TODAY).map(dateText)).toEqual(["2027-03-01"]);
  expect(lapsedDates(rules)).toBeNull();
});

test("a second change on the same day corrects the first", () => {
  const twice = priced(priced(LIST, "2027-03-01", 42), "2027-03-01", 24);
  expect(twice).toEqual(priced(LIST, "2027-03-01", 24));
});

test("a change holds until the next that is scheduled, and each can be withdrawn", () => {
  const both = priced(priced(LIST, "2027-03-01", 24), "2027-02-01", 22);
  const without = (...dates) =>
    dates.map(dayOfText).reduce((all, on) => withoutChange(all, on), both);

  expect(pricesOn(both, "01-31 02-01 03-01")).toEqual([20, 22, 24]);
  expect(pricesOn(without("2027-02-01"), "01-31 02-01 03-01")).toEqual([20, 20, 24]);
  expect(pricesOn(without("2027-03-01"), "01-31 02-01 03-01")).toEqual([20, 22, 22]);
  expect(rulesFingerprint(without("2027-02-01", "2027-03-01"))).toBe(rulesFingerprint(LIST));
});

test("hours that lose their price are free, and not lapsed", () => {
  const rules = change(LIST, "2027-02-01", { start: "09:00" });
  expect(pricesOn(rules, "01-31 02-01", "08:30")).toEqual([20, "free"]);
  expect(lapsedDates(rules)).toBeNull();
  expect(rulesFingerprint(withoutChange(rules, dayOfText("2027-02-01")))).toBe(
    rulesFingerprint(LIST),
  );
});

test("a lapsed price is renewed until the next one begins", () => {
  const gap = [
    day(30, { validUntil: "2026-12-31" }),
    day(24, { validFrom: "2027-03-01" }),
    EVENING,
  ];
  expect(lapsedDates(gap)).toEqual({ validFrom: "2027-01-01", validUntil: "2027-02-28" });
  expect(pricesOn(change(gap, "2027-01-12", {}), "01-11 01-12 03-01")).toEqual(["unknown", 30, 24]);
});

test("an unchanged price keeps its year unless it is renewed", () => {
  const years = (rules) =>
    ruleLinesOn({ kind: "paid", rules, source: { priceYear: 2026 } }, TODAY).map(
      ({ rule, pastPriceYear }) => [rule.pricePerHourDkk, pastPriceYear],
    );
  expect(years(priced(LIST, "2027-01-12", 22)).flat()).toEqual([22, null, 10, 2026]);
  expect(years(change(LIST, "2027-01-12", {}, () => true)).flat()).toEqual([20, null, 10, null]);
});

test("a price that was replaced over a year ago is dropped", () => {
  const old = [day(18, { validUntil: "2025-12-31" }), day(20, { validFrom: "2026-01-01" })];
  expect(priced(old, "2027-01-12", 22).map((rule) => rule.pricePerHourDkk)).toEqual([22, 20]);
});

const stepped = (pricePerHourDkk) =>
  day(10, { priceSteps: [{ afterMinutes: 60, pricePerHourDkk }] });

test.each([
  ["a lost comma", [day(27)], day(2950), [{ from: 27, to: 2950 }]],
  ["a lost digit", [day(27)], day(2), [{ from: 27, to: 2 }]],
  ["a price of nothing", [day(27)], day(0), [{ from: 27, to: 0 }]],
  ["an ordinary rise", [day(27)], day(29.5), []],
  ["a step", [stepped(27)], stepped(270), [{ from: 27, to: 270 }]],
  [
    "a daily maximum",
    [day(9, { dailyMaxDkk: 130 })],
    day(9, { dailyMaxDkk: 1400 }),
    [{ from: 130, to: 1400 }],
  ],
  ["new hours at a plain price", [EVENING], day(45), []],
  ["new hours at a wild one", [EVENING], day(2950), [{ from: null, to: 2950 }]],
])("unlikely jumps with %s", (_, before, after, jumps) => {
  expect(unlikelyJumps(before, [after])).toEqual(jumps);
});
