import { describe, expect, test } from "vitest";
import { bayToClaim, carParkTimeline, cardFactsAt, costByDay, quoteStay } from "../src/index.ts";
import { lengthsToQuote, planStay } from "../src/index.ts";
import { instantOf, ruleSetOf, timelineOf } from "./support/case-places.ts";

describe("a car park's own price holds whenever no rule has one", () => {
  const evening = { start: "18:00", end: "23:00", pricePerHourDkk: 10 };
  const mondayNight = { days: [1], start: "22:00", end: "06:00", pricePerHourDkk: 0 };
  const motorcycles = { allowedSizes: ["motorcycle"], pricePerHourDkk: 5 };

  test.each([
    [30, evening, "Tue 10:00", "paid", 30, []],
    [30, evening, "Tue 19:00", "paid", 10, []],
    [30, mondayNight, "Tue 03:00", "free", null, []],
    [30, mondayNight, "Wed 03:00", "paid", 30, []],
    [30, motorcycles, "Tue 10:00", "paid", 30, []],
    [30, { ...evening, validUntil: "2026-12-31" }, "Tue 19:00", "paid", 30, []],
    [null, evening, "Tue 10:00", "unknown", null, [{ reason: "fee_unknown" }]],
    [null, evening, "Tue 19:00", "paid", 10, []],
  ])("%s kr with %j at %s", (ownPrice, rule, at, status, pricePerHourDkk, doubts) => {
    const { rules } = ruleSetOf("private", rule);
    const timeline = carParkTimeline({ id: "p", rules, pricePerHourDkk: ownPrice });
    expect(cardFactsAt(timeline, instantOf(at))).toMatchObject({
      terms: { status, pricePerHourDkk },
      doubts,
    });
  });
});

test.each([
  ["city", "Tue 17:00", "Thu 09:00", [141, 594, 93]],
  ["stepped", "Fri 10:00", "Sun 12:00", [130, 130, 0]],
])("the days of a stay in %s from %s to %s add up to its cost", (zone, from, to, costs) => {
  const stay = [timelineOf(zone), instantOf(from), instantOf(to)];
  expect(costByDay(...stay).map(({ costDkk }) => costDkk)).toEqual(costs);
  expect(quoteStay(...stay).cost.totalDkk).toBe(costs.reduce((sum, cost) => sum + cost));
});

test.each([
  [{ pricePerHourDkk: 20 }, 120],
  [{ maxMinutes: 90 }, 60],
  [{ maxMinutes: 15, discRequired: true }, 15],
  [{ noParking: true, start: "10:12" }, 7],
])("under %j the estimate opens on %i minutes", (rule, minutes) => {
  const timeline = timelineOf(ruleSetOf("paid", rule));
  const { lengths, first } = lengthsToQuote(cardFactsAt(timeline, instantOf("Tue 10:05")));
  expect(first).toBe(minutes);
  expect(lengths).toContain(minutes);
});

const PETROL = { fuel: "petrol", size: "car" };

test.each([
  [{ reservedFor: "disabled" }, PETROL, "disabled"],
  [{ reservedFor: "disabled", start: "15:00" }, PETROL, "disabled"],
  [{ reservedFor: "electric" }, null, "electric"],
  [{ reservedFor: "electric" }, PETROL, null],
  [{ noParking: true }, null, null],
])("under %j the driver of %j can claim: %s", (rule, vehicle, holder) => {
  const timeline = timelineOf(ruleSetOf("no_parking", rule), vehicle);
  expect(bayToClaim(timeline, planStay(timeline, instantOf("Tue 10:00")))).toBe(holder);
});
