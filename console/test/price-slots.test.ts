import { ruleContent } from "@kvarter/core";
import { expect, test } from "vitest";
import { priceSlots } from "../src/routes/prices/price-slots.ts";

const rule = (days, start, end, pricePerHourDkk, more) =>
  ruleContent({ days, start, end, pricePerHourDkk, ...more });
const slotsOf = (...rules) =>
  priceSlots(rules).map(({ kind, amount, uses }) => `${kind} ${amount} ×${uses.length}`);

test("a price stands once, also when its night is split at midnight", () => {
  expect(
    slotsOf(
      rule([6], "08:00", "17:00", 26),
      rule([1], "23:00", "24:00", 6),
      rule([6], "17:00", "18:00", 26),
      rule([2], "00:00", "08:00", 6),
      rule([1], "08:00", "18:00", 26),
    ),
  ).toEqual(["hourly 26 ×3", "hourly 6 ×2"]);
});

test("a day and an evening that cost the same can be changed apart", () => {
  expect(slotsOf(rule([1], "08:00", "18:00", 18), rule([1], "18:00", "23:00", 18))).toEqual([
    "hourly 18 ×1",
    "hourly 18 ×1",
  ]);
});

test("steps and the daily maximum are prices too, and a rule with no price has none", () => {
  const rising = { priceSteps: [{ afterMinutes: 60, pricePerHourDkk: 15 }], dailyMaxDkk: 130 };
  expect(
    slotsOf(
      rule([1], "07:00", "24:00", 10, rising),
      rule([6], "07:00", "17:00", 10, rising),
      rule([7], "07:00", "17:00", null),
    ),
  ).toEqual(["hourly 10 ×2", "step 15 ×2", "cap 130 ×2"]);
});
