import { describe, expect, test } from "vitest";
import { carParkRuleSet, isPriceKnown } from "../src/index.ts";
import { carParkTimeline, dayChart, dieselTownAt, cardFactsAt, quoteStay } from "../src/index.ts";
import { textOfMinute, wallClock, weekChart } from "../src/index.ts";
import { caseZones, instantOf, timelineOf } from "./support/case-places.ts";

const facts = (place, at, vehicle) => cardFactsAt(timelineOf(place, vehicle), instantOf(at));
const dayOf = (at) => wallClock(instantOf(at)).day;
const DIESEL_VAN = { fuel: "diesel", size: "van" };

describe("the big figure", () => {
  test.each([
    ["paid", "Tue 10:00", "price"],
    ["overlap", "Tue 10:00", "price"],
    ["two-hours", "Tue 10:00", "move_by"],
    ["two-hours", "Tue 22:00", "move_by"],
    ["paid", "Tue 22:00", "no_charge"],
    ["unpriced", "Tue 10:00", undefined],
    ["half-known", "Tue 22:00", undefined],
    ["always-ban", "Tue 10:00", undefined],
  ])("in %s at %s is %s", (zone, at, kind) => expect(facts(zone, at).figure?.kind).toBe(kind));
});

describe("what lies beyond the next change", () => {
  test.each([
    [["city", "night-ban"], "Tue 10:00", "Thu 22:00"],
    ["two-hours", "Tue 17:00", "Wed 08:00"],
    ["two-hours", "Tue 10:00", undefined],
    ["rush-ban", "Tue 14:20", undefined],
    [["city", "day-limit"], "Tue 10:00", undefined],
  ])("in %s at %s, a restriction from %s", (place, at, start) => {
    expect(facts(place, at).laterRestriction?.start).toBe(start && instantOf(start));
  });

  test.each([
    [["unpriced", "two-hours"], "Tue 07:00", "Tue 09:00"],
    ["paid", "Tue 07:00", undefined],
    ["city", "Tue 10:00", undefined],
  ])("in %s at %s, payment from %s", (place, at, start) => {
    expect(facts(place, at).laterPayment?.start).toBe(start && instantOf(start));
  });
});

describe("caveats", () => {
  const from = (zone, priceYear) => ({ ...caseZones[zone], source: { priceYear } });
  const unread = { ...caseZones["half-known"], gaps: [{ reason: "unread_text" }] };

  test.each([
    ["last year's prices", from("paid", 2026), 2026],
    ["this year's prices", from("paid", 2027), null],
    ["the oldest of two zones", [from("paid", 2026), from("city", 2025)], 2025],
    ["a zone with no prices", from("two-hours", 2026), null],
    ["a price that is not known", from("unpriced", 2026), null],
  ])("the year of %s", (_, place, year) => {
    expect(facts(place, "Tue 10:00").pastPriceYear).toBe(year);
  });

  test.each([
    [[], "paid", DIESEL_VAN],
    [[], "free", null],
    [["no_rules"], "no-rules", DIESEL_VAN],
    [["unspecified"], "half-known", null],
    [["unread_text"], [unread, "paid"], null],
    [["size_not_covered"], "cars-only", DIESEL_VAN],
  ])("the doubts %j", (reasons, place, vehicle) => {
    expect(facts(place, "Tue 10:00", vehicle).doubts.map(({ reason }) => reason)).toEqual(reasons);
  });

  test.each([
    [null, "unknown", [{ reason: "fee_unknown" }]],
    [24, "paid", []],
  ])("a car park priced %s is %s", (pricePerHourDkk, status, doubts) => {
    const timeline = carParkTimeline({ id: "park", rules: [], pricePerHourDkk });
    expect(cardFactsAt(timeline, instantOf("Tue 10:00"))).toMatchObject({
      terms: { status },
      doubts,
    });
  });
});

describe("the day bar", () => {
  // prettier-ignore
  test.each([
    ["city", "Tue 10:00", "08:00 18:00 23:00 24:00", "08:00 18:00 23:00"],
    ["city", "Sat 10:00", "08:00 17:00 18:00 23:00 24:00", "08:00 18:00 23:00"],
    ["city", "2027-03-28T12:00+02:00", "08:00 18:00 23:00 24:00", "08:00 18:00 23:00"],
    ["city", "2027-10-31T12:00+01:00", "08:00 18:00 23:00 24:00", "08:00 18:00 23:00"],
    ["night-ban", "Fri 10:00", "04:00 24:00", "04:00"],
    ["free", "Tue 10:00", "24:00", "06:00 12:00 18:00"],
  ])("of %s on %s", (zone, at, ends, ticks) => {
    const chart = dayChart(timelineOf(zone), dayOf(at));
    expect(chart.bands.map(({ endMinute }) => textOfMinute(endMinute)).join(" ")).toBe(ends);
    expect(chart.ticks.map(textOfMinute).join(" ")).toBe(ticks);
  });

  test("shades each price against the highest", () => {
    const { bands } = dayChart(timelineOf("city"), dayOf("Tue 10:00"));
    expect(bands.map(({ relativePrice }) => relativePrice)).toEqual([6 / 45, 1, 18 / 45, 6 / 45]);
  });
});

describe("the week", () => {
  test("with no holiday in it also shows the next one", () => {
    const { days, nextHoliday } = weekChart(timelineOf("paid"), dayOf("Tue 10:00"));
    expect(days.map(({ bands }) => bands.length)).toEqual([3, 3, 3, 3, 1, 1, 3]);
    expect(nextHoliday).toMatchObject({ holiday: "maundy_thursday", bands: [{ endMinute: 1440 }] });
  });

  test("of Easter follows the holidays", () => {
    const { days, nextHoliday } = weekChart(timelineOf("paid"), dayOf("2027-03-24T12:00+01:00"));
    expect(days.map(({ bands }) => bands.length)).toEqual([3, 1, 1, 1, 1, 1, 3]);
    expect(nextHoliday).toBeNull();
  });
});

test.each([
  ["two-hours", "Tue 13:05", "Tue 15:15", null],
  ["two-hours", "Tue 13:05", "Tue 15:16", { reason: "limit", moveBy: instantOf("Tue 15:15") }],
  ["two-hours", "Tue 17:00", "Tue 23:00", null],
  ["rush-ban", "Tue 14:20", "Tue 15:20", { reason: "ban", moveBy: instantOf("Tue 15:00") }],
])("a stay in %s from %s to %s overstays %j", (zone, from, to, overstay) => {
  expect(quoteStay(timelineOf(zone), instantOf(from), instantOf(to)).overstay).toEqual(overstay);
});

test.each([
  ["diesel", "Rådhuspladsen", 55.6761, 12.5683, "copenhagen"],
  ["diesel", "Frederiksberg", 55.6786, 12.5333, "copenhagen"],
  ["diesel", "Husum", 55.712, 12.465, "copenhagen"],
  ["diesel", "Ørestad Syd", 55.62, 12.574, "copenhagen"],
  ["diesel", "Aarhus", 56.1527, 10.214, "aarhus"],
  ["diesel", "Odense", 55.4, 10.39, "odense"],
  ["diesel", "Aalborg", 57.0477, 9.9273, "aalborg"],
  ["diesel", "Vejle", 55.709, 9.536, null],
  ["petrol", "Odense", 55.4, 10.39, null],
])("the diesel notice for %s in %s", (fuel, _, lat, lng, town) => {
  expect(dieselTownAt({ lat, lng }, { fuel, size: "car" })).toBe(town);
});

test("a priced car park with words that were not understood says to check the sign", () => {
  const gaps = [{ reason: "unread_text", text: "20 kr/time, lukket på markedsdage" }];
  const timeline = carParkTimeline({ id: "park", rules: [], pricePerHourDkk: 20, gaps });
  expect(cardFactsAt(timeline, Date.parse("2027-01-12T10:00+01:00"))).toMatchObject({
    terms: { status: "paid", pricePerHourDkk: 20, incomplete: true },
    doubts: gaps,
  });
});

test("such a car park is never free", () => {
  const gaps = [{ reason: "unread_text", text: "Gratis, lukket på markedsdage" }];
  const timeline = carParkTimeline({ id: "park", rules: [], pricePerHourDkk: 0, gaps });
  expect(timeline.termsAt(Date.parse("2027-01-12T10:00+01:00")).status).toBe("unknown");
});

test.each([
  [20, "unread_text", true],
  [0, "unread_text", false],
  [0, "residents", true],
  [null, "residents", false],
])("a list may give a car park's price of %s with the gap %s: %s", (price, reason, isKnown) => {
  const carPark = { id: "park", rules: [], pricePerHourDkk: price, gaps: [{ reason }] };
  expect(isPriceKnown(carParkRuleSet(carPark))).toBe(isKnown);
});
