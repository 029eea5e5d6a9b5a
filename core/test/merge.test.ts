import fc from "fast-check";
import { expect, test } from "vitest";
import { dayOfText, differingFields, mergeEdits, ruleContent, withChange } from "../src/index.ts";

const rule = (days, more) => ruleContent({ days, start: "08:00", end: "18:00", ...more });
const weekdays = (more) => rule([1, 2, 3, 4, 5], { pricePerHourDkk: 12, ...more });
const saturday = (more) => rule([6], { pricePerHourDkk: 8, ...more });
const night = rule([7], { start: "22:00", end: "06:00", noParking: true });
const [DEARER, LATER] = [{ pricePerHourDkk: 14 }, { end: "20:00" }];
const START = [weekdays(), saturday()];

const mergeRules = (theirs, mine, choices) =>
  mergeEdits(
    { start: { rules: START }, theirs: { rules: theirs }, mine: { rules: mine } },
    choices,
  );

// prettier-ignore
test.each([
  ["a price and an end time in one rule", [weekdays(DEARER), saturday()], [weekdays(LATER), saturday()], [weekdays({ ...DEARER, ...LATER }), saturday()]],
  ["a removal and an edit to the rule after it", [saturday()], [weekdays(), saturday(LATER)], [saturday(LATER)]],
  ["a new first rule and an edit", [night, ...START], [weekdays(LATER), saturday()], [night, weekdays(LATER), saturday()]],
  ["swapped prices and an edit", [weekdays({ pricePerHourDkk: 8 }), saturday({ pricePerHourDkk: 12 })], [weekdays(LATER), saturday()], [weekdays({ pricePerHourDkk: 8, ...LATER }), saturday({ pricePerHourDkk: 12 })]],
  ["the same new rule twice", [...START, night], [night, ...START], [...START, night]],
  ["a removal each", [weekdays()], [saturday()], []],
])("%s merge without a question", (_, theirs, mine, rules) => {
  expect(mergeRules(theirs, mine)).toEqual({ merged: { rules }, clashes: [] });
});

test("two prices for one rule are both shown, and either choice keeps the other edit", () => {
  const [theirs, mine] = [weekdays(DEARER), weekdays({ pricePerHourDkk: 15, ...LATER })];
  const both = { theirs: weekdays({ ...DEARER, ...LATER }), mine };
  for (const side of ["theirs", "mine"]) {
    expect(mergeRules([theirs, saturday()], [mine, saturday()], [side])).toEqual({
      merged: { rules: [both[side], saturday()] },
      clashes: [{ field: "rules", ...both }],
    });
  }
});

test("a rule that one removed and the other edited is asked about", () => {
  const [removed, edited] = [[weekdays()], [weekdays(), saturday(DEARER)]];
  expect(mergeRules(removed, edited).clashes).toEqual([{ field: "rules", mine: edited[1] }]);
  expect(mergeRules(edited, removed).clashes).toEqual([{ field: "rules", theirs: edited[1] }]);
  expect(mergeRules(removed, edited, ["mine"]).merged.rules).toEqual(edited);
});

test("new hours also reach a price that the colleague has begun from a date", () => {
  const from = dayOfText("2027-03-01");
  const theirs = withChange(START, { from, rules: [weekdays(DEARER), saturday()] }, from);
  expect(mergeRules(theirs, [weekdays(LATER), saturday()])).toEqual({
    clashes: [],
    merged: {
      rules: [
        weekdays({ ...DEARER, ...LATER, validFrom: "2027-03-01" }),
        weekdays({ ...LATER, validUntil: "2027-02-28" }),
        saturday(),
      ],
    },
  });
});

test("fields merge one by one, those of the source too, and theirs stand until I choose", () => {
  const start = { name: "Torvet", code: "1", source: { publisher: "Town", priceYear: 2026 } };
  const theirs = { name: "Havnen", source: { publisher: "Town", priceYear: 2027 } };
  const mine = { ...start, name: "Kajen", source: { ...start.source, licence: "CC0" } };
  expect(mergeEdits({ start, theirs, mine })).toEqual({
    merged: { name: "Havnen", source: { publisher: "Town", priceYear: 2027, licence: "CC0" } },
    clashes: [{ field: "name", theirs: "Havnen", mine: "Kajen" }],
  });
});

test("if only one has edited, the merge is that one's version", () => {
  const anyRule = fc
    .record({
      days: fc.constantFrom([1], [6]),
      end: fc.constantFrom("18:00", "20:00"),
      pricePerHourDkk: fc.constantFrom(8, 12),
      validFrom: fc.constantFrom(undefined, "2027-03-01"),
      validUntil: fc.constantFrom(undefined, "2027-12-31"),
    })
    .map(({ days, ...more }) => rule(days, more));
  const draft = fc.record({ rules: fc.uniqueArray(anyRule, { selector: JSON.stringify }) });
  const property = fc.property(draft, draft, (start, edited) => {
    for (const [mine, theirs] of [
      [start, edited],
      [edited, start],
      [edited, edited],
    ]) {
      const { merged, clashes } = mergeEdits({ start, mine, theirs });
      expect([differingFields(merged, edited), clashes]).toEqual([[], []]);
    }
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});
