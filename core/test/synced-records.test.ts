import { expect, test } from "vitest";
import {
  Timeline,
  buildChecklist,
  carParkTimeline,
  estimateCost,
  cardFactsAt,
} from "../src/index.ts";
import { readSyncedCarPark, readSyncedZone, ruleContent, rulesOwnedBy } from "../src/index.ts";
import { signTimeline } from "../src/index.ts";

const TUESDAY = Date.parse("2027-01-12T10:00:00+01:00");
const SUNDAY = Date.parse("2027-01-17T10:00:00+01:00");
const CAR = { fuel: "petrol", size: "car" };
const PAID = { days: [1, 2, 3, 4, 5], start: "08:00", end: "18:00", pricePerHourDkk: 20 };

const rulesWith = (rule) => rulesOwnedBy("a", [ruleContent({ ...PAID, ...rule })]);
const zoneWith = (rule, more) => ({ id: "a", kind: "paid", rules: rulesWith(rule), ...more });
const carParkWith = (more) => ({ id: "a", pricePerHourDkk: 30, rules: [], ...more });

function expectUpdateAskedFor(timeline, ...statuses) {
  const cards = [TUESDAY, SUNDAY].map((at) => cardFactsAt(timeline, at));
  expect(cards.map(({ terms }) => terms.status)).toEqual(statuses);
  for (const { at, doubts, figure } of cards) {
    expect([doubts[0].reason, figure]).toEqual(["needs_update", null]);
    expect(estimateCost(timeline, at, 60).totalDkk).toBeNull();
  }
}

// prettier-ignore
test.each([
  ["a rule's field", { onlyInSnow: true }, {}, "unknown", "unknown"],
  ["a price step's field", { priceSteps: [{ afterMinutes: 60, pricePerHourDkk: 9, fee: 5 }] }, {}, "unknown", "unknown"],
  ["a fuel", { exemptFuels: ["steam"] }, {}, "unknown", "unknown"],
  ["a ban's field", { noParking: true, onlyInSnow: true }, {}, "no_parking", "unknown"],
  ["a ban's size", { noParking: true, allowedSizes: ["wide"] }, {}, "no_parking", "unknown"],
  ["a ban's day", { noParking: true, days: [99] }, {}, "no_parking", "no_parking"],
  ["a ban's time", { noParking: true, start: "dusk" }, {}, "no_parking", "no_parking"],
  ["a bay's holder", { reservedFor: "horses" }, {}, "no_parking", "unknown"],
  ["a zone's kind", {}, { kind: "market" }, "unknown", "unknown"],
  ["a free zone's field", {}, { kind: "free", rules: [], tidal: false }, "unknown", "unknown"],
  ["a gap's reason", {}, { incomplete: true, gaps: [{ reason: "fog" }] }, "unknown", "unknown"],
])("a zone asks for an update when this is unknown: %s", (_what, rule, more, ...statuses) => {
  expectUpdateAskedFor(new Timeline([readSyncedZone(zoneWith(rule, more))], CAR), ...statuses);
});

test("no unknown value is left for a screen to word, and the known duties still hold", () => {
  const rule = { maxMinutes: 60, discRequired: true, exemptFuels: ["steam", "gas"] };
  const gaps = [{ reason: "fog", text: "Tåge" }];
  const zone = readSyncedZone(zoneWith(rule, { kind: "market", gaps }));
  expect(zone).toMatchObject({
    kind: "time_limited",
    gaps: [{ reason: "duty_unknown", text: "Tåge" }],
    rules: [{ exemptFuels: ["gas"] }],
  });
  const timeline = new Timeline([zone]);
  const items = buildChecklist(timeline, cardFactsAt(timeline, TUESDAY).stay).map(
    ({ kind }) => kind,
  );
  expect(items).toEqual(
    expect.arrayContaining(["set_disc", "pay", "check_sign", "move_for_limit"]),
  );
});

test.each([
  { lift: "broken" },
  { entryMethod: "valet" },
  { rules: rulesWith({ onlyInSnow: true }) },
])("a car park asks for an update: %#", (more) => {
  const timeline = carParkTimeline(readSyncedCarPark(carParkWith(more)));
  expectUpdateAskedFor(timeline, "unknown", "unknown");
});

test("a sign does not settle what is unknown about the zone around it", () => {
  const zone = readSyncedZone(zoneWith({ pricePerHourDkk: null, tollDkk: 5 }));
  expectUpdateAskedFor(signTimeline({ kind: "free", rules: [] }, [zone]), "unknown", "unknown");
});

test("empty fields, more about the source and larger numbers are understood", () => {
  const rule = { weather: null, permits: [], pricePerHourDkk: 99_999 };
  const zone = zoneWith(rule, { source: { publisher: "Example", telephone: "1" } });
  expect(readSyncedZone(zone)).toBe(zone);
});

test("what was simplified for the first release reads in full once the app is updated", () => {
  const [zone, carPark, polygon] = [zoneWith({}), carParkWith({}), { type: "Polygon" }];
  const simplified = { incomplete: true, pricePerHourDkk: null, rules: [] };
  expect(readSyncedZone({ ...simplified, polygon, original: zone })).toEqual({ ...zone, polygon });
  expect(readSyncedCarPark({ ...simplified, original: carPark })).toEqual(carPark);
});
