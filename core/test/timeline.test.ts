import fc from "fast-check";
import { expect, test } from "vitest";
import {
  CONDITIONS,
  FUELS,
  RULE_DAYS,
  Timeline,
  VEHICLE_SIZES,
  carParkRuleSet,
  estimateCost,
  planStay,
  ruleContent,
  rulesOwnedBy,
} from "../src/index.ts";
import { answerByTheMinute } from "./support/reference.ts";

const sometimes = (value, odds = 4) =>
  fc.oneof({ arbitrary: fc.constant(undefined), weight: odds }, value);
const edges = ["00:00", "02:00", "02:30", "03:00", "07:00", "08:10", "12:00", "17:45", "23:00"];

// Easter with the spring clock change, Ascension, the autumn change, New Year and a leap day.
const FIRST_DAYS = [
  "2027-03-24",
  "2027-05-04",
  "2027-10-28",
  "2027-12-23",
  "2027-12-28",
  "2028-02-25",
  "2028-03-23",
];
const nearbyDay = fc.integer({ min: -3, max: 4 });

const rule = fc
  .record({
    days: fc.subarray([...RULE_DAYS], { minLength: 1 }),
    start: fc.constantFrom(...edges),
    end: fc.constantFrom(...edges, "23:59", "24:00"),
    maxMinutes: fc.constantFrom(null, null, 15, 60, 180, 1440),
    pricePerHourDkk: fc.constantFrom(null, null, 0, 6, 6, 12.55, 12.55, 45, 45),
    discRequired: fc.boolean(),
    exemptFuels: fc.subarray(["electric"]),
    allowedSizes: fc.oneof(fc.constant([]), fc.subarray([...VEHICLE_SIZES])),
    noParking: sometimes(fc.constant(true), 9),
    reservedFor: sometimes(fc.constantFrom("electric", "motorcycle", "disabled", "taxi"), 9),
    begins: sometimes(nearbyDay, 3),
    lasts: sometimes(fc.nat(6), 3),
    seasonEnds: sometimes(fc.tuple(nearbyDay, nearbyDay)),
    billingMinutes: sometimes(fc.constantFrom(15, 60, 1440), 1),
    conditions: sometimes(fc.subarray([...CONDITIONS])),
    priceUnknown: sometimes(fc.constant(true), 12),
    freeMinutes: sometimes(fc.constantFrom(30, 120)),
    dailyMaxDkk: sometimes(fc.constantFrom(20, 130)),
    priceSteps: sometimes(
      fc.constant([
        { afterMinutes: 45, pricePerHourDkk: 15 },
        { afterMinutes: 200, pricePerHourDkk: 27.5 },
      ]),
    ),
  })
  .map((given) =>
    ruleContent({ ...given, priceSteps: given.pricePerHourDkk ? given.priceSteps : undefined }),
  );

const zones = fc
  .array(
    fc.record({
      kind: fc.constantFrom("paid", "paid", "time_limited", "free", "private", "no_parking"),
      incomplete: sometimes(fc.constant(true), 9),
      rules: fc.array(rule, { maxLength: 5 }),
    }),
    { minLength: 1, maxLength: 2 },
  )
  .map((drawn) => drawn.map((zone, n) => ({ ...zone, rules: rulesOwnedBy(`z${n}`, zone.rules) })));

const arrival = fc
  .tuple(fc.constantFrom(...FIRST_DAYS), fc.nat(5 * 1440))
  .map(([date, minutes]) => Date.parse(date) + minutes * 60_000);

/** Dates are drawn as days from the arrival, so that most of them fall within the stay. */
function datedAround(at, zones) {
  const date = (days) => new Date(at + days * 86_400_000).toISOString().slice(0, 10);
  const dated = ({ begins, lasts, seasonEnds, ...rule }) => ({
    ...rule,
    ...(begins !== undefined && { validFrom: date(begins) }),
    ...(lasts !== undefined && { validUntil: date((begins ?? -3) + lasts) }),
    ...(seasonEnds && {
      season: { from: date(seasonEnds[0]).slice(5), until: date(seasonEnds[1]).slice(5) },
    }),
  });
  return zones.map((zone) => ({ ...zone, rules: zone.rules.map(dated) }));
}

const vehicle = fc.option(
  fc.record({ fuel: fc.constantFrom(...FUELS), size: fc.constantFrom(...VEHICLE_SIZES) }),
);

const driver = fc.record({ vehicle, holderOf: fc.subarray(["disabled"]) });

test("terms, stay and cost agree with a minute-by-minute evaluation, in any record order", () => {
  fc.assert(
    fc.property(zones, driver, arrival, fc.nat(3000), (drawn, driver, at, stayMinutes) => {
      const { vehicle, holderOf } = driver;
      const zones = datedAround(at, drawn);
      const reversed = zones
        .toReversed()
        .map((zone) => ({ ...zone, rules: zone.rules.toReversed() }));
      const timeline = new Timeline(reversed, vehicle).asHolder(holderOf);
      expect({
        ...timeline.termsAt(at),
        ...planStay(timeline, at),
        until: timeline.nextChange(at),
        costDkk: estimateCost(timeline, at, stayMinutes).totalDkk,
      }).toMatchObject(answerByTheMinute(zones, vehicle, at, stayMinutes, holderOf));
    }),
    { seed: 510, numRuns: 500 },
  );
});

const TUESDAY_10 = Date.parse("2027-01-12T10:00:00+01:00");
const paidZone = (terms) =>
  new Timeline([{ kind: "paid", rules: rulesOwnedBy("z", [ruleContent(terms)]) }]);

test("a cost's lines name the free minutes, each step and the cap, and add up", () => {
  const timeline = paidZone({
    pricePerHourDkk: 10,
    freeMinutes: 30,
    priceSteps: [{ afterMinutes: 60, pricePerHourDkk: 20 }],
    dailyMaxDkk: 35,
  });
  const { totalDkk, lines } = estimateCost(timeline, TUESDAY_10, 240);
  expect(
    lines.map(({ kind, start, end, costDkk }) => [kind, (end - start) / 60_000, costDkk]),
  ).toEqual([
    ["free_minutes", 30, 0],
    ["charged", 30, 5],
    ["charged", 90, 30],
    ["daily_cap", 90, 0],
  ]);
  expect(totalDkk).toBe(35);
});

test("a price that starts at nothing and rises is not free", () => {
  const timeline = paidZone({
    pricePerHourDkk: 0,
    priceSteps: [{ afterMinutes: 60, pricePerHourDkk: 20 }],
  });
  expect(timeline.termsAt(TUESDAY_10).status).toBe("paid");
  expect(estimateCost(timeline, TUESDAY_10, 120).totalDkk).toBe(20);
});

test.each([
  ["no price and no rules", null, [], "unknown"],
  ["no price, outside its limit's hours", null, [{ days: [6], maxMinutes: 60 }], "unknown"],
  ["a price", 24, [], "paid"],
  ["a price and a limit", 24, [{ maxMinutes: 60 }], "paid"],
  ["a price of nothing", 0, [], "free"],
])("a car park with %s", (_, pricePerHourDkk, contents, status) => {
  const rules = rulesOwnedBy("p", contents.map(ruleContent));
  const timeline = new Timeline([carParkRuleSet({ id: "p", pricePerHourDkk, rules })]);
  expect(timeline.termsAt(TUESDAY_10).status).toBe(status);
});

test("a started hour is one line, also where it outlasts its price", () => {
  const timeline = paidZone({ end: "10:30", pricePerHourDkk: 30, billingMinutes: 60 });
  const { lines } = estimateCost(timeline, TUESDAY_10, 90);
  expect(lines).toMatchObject([
    { kind: "charged", billingMinutes: 60, end: TUESDAY_10 + 3_600_000, costDkk: 30 },
    { kind: "no_charge", costDkk: 0 },
  ]);
});
