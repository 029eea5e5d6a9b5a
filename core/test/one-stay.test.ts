import { describe, expect, test } from "vitest";
import { GENERATED_CENTRE } from "../../test/support/generated-catalogue.ts";
import {
  PlaceIndex,
  Timeline,
  earlierStays,
  figuresToday,
  isAtStay,
  isStandingAt,
  likelyPaidUntil,
  limitMayGoOn,
  movedBy,
  placeAfter,
  placeOf,
  planAt,
  planParking,
  planStay,
  quoteStay,
  ruleContent,
  rulesOwnedBy,
  stayAt,
  stayGoesOn,
  stillParked,
  termsHaveChanged,
} from "../src/index.ts";
import { caseZones, instantOf, ruleSetOf, timelineOf } from "./support/case-places.ts";
import { rectangle } from "./support/rectangles.ts";

const map = new PlaceIndex(Object.values(caseZones));
const TWO_HOURS = { lat: 56, lng: 9.21 };
const PAID = { lat: 56, lng: 9.2 };
const KERB_EDGE = { lat: 56.01048, lng: 9.26 };

const stayIn = (spot, arrival = "Tue 13:05", more = {}) =>
  stayAt(placeOf(map, { spot, ...more }), instantOf(arrival), null);
const asSession = (stay) => ({ ...stay, id: "a-session" });
const position = (spot, north = 0) => ({ ...movedBy(spot, 0, north), accuracyMeters: 8 });
const stored = (time) => new Date(instantOf(time)).toISOString();

test.each([
  ["12 hours past its deadline", TWO_HOURS, "Wed 03:14", "Wed 03:15"],
  ["after 24 hours if it has no deadline", PAID, "Wed 13:04", "Wed 13:05"],
])("a stay lapses %s, and a session never does", (_, spot, before, after) => {
  const stay = stayIn(spot);
  expect([before, after].map((now) => stayGoesOn(stay, instantOf(now)))).toEqual([true, false]);
  expect(stayGoesOn(asSession(stay), instantOf("Sun 23:00"))).toBe(true);
});

test.each([
  ["a position 60 m away in its zone", TWO_HOURS, position(TWO_HOURS, 60), true],
  ["a position 90 m away in its zone", TWO_HOURS, position(TWO_HOURS, 90), false],
  ["a position that has drifted off its kerb", KERB_EDGE, position(KERB_EDGE, 12), true],
  ["a position well off its kerb", KERB_EDGE, position(KERB_EDGE, 40), false],
  ["a pin beside its kerb", KERB_EDGE, movedBy(KERB_EDGE, 0, 6), false],
])("a stay is meant by %s: %#", (_, parked, spot, expected) => {
  expect(isAtStay(stayIn(parked), { spot }, map)).toBe(expected);
});

test("the next stretch of a kerb goes on with the stay, unless its rules are other ones", () => {
  const stretch = (id, south, maxMinutes) =>
    rectangle(id, [-2, south, 2, south + 20], { maxMinutes }, { name: "Amagerbrogade" });
  const street = new PlaceIndex([
    stretch("a", -10, 60),
    stretch("b", 40, 60),
    stretch("c", -60, 30),
  ]);
  const stay = stayAt(placeOf(street, { spot: GENERATED_CENTRE }), instantOf("Tue 13:05"), null);
  const isAt = (north) => isAtStay(stay, { spot: position(GENERATED_CENTRE, north) }, street);
  expect([isAt(50), isAt(-50)]).toEqual([true, false]);
});

test("a car park is not the street beside it", () => {
  expect(isAtStay(stayIn(PAID), { spot: PAID, carParkId: "a-car-park" }, map)).toBe(false);
});

test("a driver stands at a pin only within the position's error", () => {
  const positions = [position(PAID, 15), position(PAID, 40), null];
  expect(positions.map((phone) => isStandingAt(PAID, phone))).toEqual([true, false, false]);
  expect(isStandingAt(position(PAID), position(PAID, 40))).toBe(true);
});

test("parking again is in doubt once time has passed, and must be settled once it has run out", () => {
  const answers = (stay) =>
    ["13:05", "13:20", "14:05", "15:15"].map((now) => stillParked(stay, instantOf(`Tue ${now}`)));
  expect(answers(stayIn(TWO_HOURS))).toEqual(["sure", "sure", "likely", "unknown"]);
  expect(answers(asSession(stayIn(TWO_HOURS)))).toEqual(["sure", "likely", "likely", "unknown"]);
});

test("a limit may go on for an hour after the driver has left", () => {
  const goesOn = (spot, now) =>
    limitMayGoOn({ stay: stayIn(spot), leftAt: instantOf("Tue 14:00") }, instantOf(now));
  expect([goesOn(TWO_HOURS, "Tue 14:59"), goesOn(TWO_HOURS, "Tue 15:00")]).toEqual([true, false]);
  expect(goesOn(PAID, "Tue 14:10")).toBe(false);
});

describe("a sign", () => {
  const sign = ruleSetOf("free", { start: "15:00", end: "18:00", noParking: true });

  test("gives the stay its deadline and the reason, and stands for the next car on the spot", () => {
    const stay = stayIn(PAID, "Tue 13:05", { sign });
    expect(stay).toMatchObject({ sign, moveBy: stored("Tue 15:00"), moveReason: "ban" });
    const signs = [10, 60].map((north) => placeAfter(stay, { spot: position(PAID, north) }).sign);
    expect(signs).toEqual([sign, undefined]);
  });

  test.each([
    [null, {}],
    ["fee", { incomplete: true, gaps: [{ reason: "fee_unknown" }] }],
    ["rules", { incomplete: true, gaps: [{ reason: "fee_unknown" }, { reason: "duty_unknown" }] }],
  ])("leaves the stay with the doubt %s", (doubt, more) => {
    expect(stayIn(PAID, "Tue 13:05", { sign: { ...sign, ...more } }).doubt).toBe(doubt);
  });

  test("with a figure beyond all bounds is kept without it, and as incomplete", () => {
    const odd = ruleSetOf("free", { maxMinutes: 60 }, { pricePerHourDkk: 1e9 });
    const kept = stayIn(PAID, "Tue 13:05", { sign: odd }).sign;
    expect(kept).toMatchObject({ incomplete: true, rules: [{ maxMinutes: 60 }] });
  });
});

describe("times that were given, with no word of where they came from,", () => {
  const given = (time) => {
    const moveBy = stored(time);
    return { ...stayIn(TWO_HOURS), followsRules: false, terms: [], moveBy, expiresAt: moveBy };
  };
  const place = placeOf(map, { spot: TWO_HOURS });

  test.each([
    ["hold where they are stricter than the map", "Tue 14:15", "Tue 14:15", false],
    ["follow the map where they agree with it", "Tue 15:15", "Tue 15:15", true],
    ["give way to a stricter map", "Tue 17:15", "Tue 15:15", true],
  ])("%s", (_, time, expected, followsRules) => {
    const stay = given(time);
    const figures = figuresToday(stay, place, instantOf("Tue 14:00"));
    expect(figures).toMatchObject({ moveBy: stored(expected), followsRules });
    expect(planAt({ ...place, stay }, instantOf("Tue 14:00")).moveBy).toBe(instantOf(expected));
    expect(termsHaveChanged(stay, figures)).toBe(time !== expected);
  });
});

test("each earlier stay is listed once, however many sessions carried it", () => {
  const session = (id, arrival, left, spot = TWO_HOURS) => ({
    ...spot,
    id,
    startedAt: stored(`Tue ${arrival}`),
    endedAt: left && stored(`Tue ${left}`),
  });
  const ended = [
    session("undone", "15:00", "15:30"),
    session("parked again", "13:05", "15:00"),
    session("first", "13:05", null),
    session("elsewhere", "13:05", null, PAID),
  ];
  const listed = earlierStays(ended, session("running", "15:00", null));
  expect(listed.map(({ ids }) => ids)).toEqual([["parked again", "first"], ["elsewhere"]]);
});

test("two more hours for a car that has had its two free ones are not free", () => {
  const priceSteps = [
    { afterMinutes: 120, pricePerHourDkk: 23 },
    { afterMinutes: 180, pricePerHourDkk: 27 },
  ];
  const timeline = timelineOf(ruleSetOf("paid", { pricePerHourDkk: 0, priceSteps }));
  const [arrival, now, end] = ["Tue 10:00", "Tue 12:00", "Tue 14:00"].map(instantOf);
  expect(quoteStay(timeline, now, end).cost.totalDkk).toBe(0);
  expect(quoteStay(timeline, now, end, planStay(timeline, arrival)).cost.totalDkk).toBe(50);
});

test.each([
  ["a whole hour", 0, "Tue 10:05", "Tue 11:05"],
  ["the end of the free time", 120, "Tue 10:05", "Tue 12:05"],
  ["the morning, where the hour outlasts payment", 0, "Tue 22:30", "Wed 08:00"],
  ["the morning, where the free time does", 120, "Tue 21:30", "Wed 08:00"],
])("the time paid to that is offered is %s", (_, freeMinutes, arrival, expected) => {
  const rule = ruleContent({ start: "08:00", end: "23:00", pricePerHourDkk: 25, freeMinutes });
  const timeline = new Timeline([{ kind: "paid", rules: rulesOwnedBy("zone", [rule]) }]);
  const now = instantOf(arrival);
  expect(likelyPaidUntil(timeline, planParking(timeline, now), 15, now)).toBe(instantOf(expected));
});
