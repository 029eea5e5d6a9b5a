import { describe, expect, test } from "vitest";
import { PlaceIndex, cardFactsAtSpot, movedBy, neighboursOf, placeOf } from "../src/index.ts";
import { ruleContent, rulesOwnedBy } from "../src/index.ts";
import { instantOf } from "./support/case-places.ts";

const HERE = { lat: 56, lng: 10 };

const named = (placeIndex, spot = HERE, at = "Tue 10:00") =>
  cardFactsAtSpot(placeIndex, spot, instantOf(at)).neighbour;

/** A zone from `west` to `east` metres of HERE. */
function strip(id, west, east, terms, more = {}) {
  const ring = [
    [west, -500],
    [east, -500],
    [east, 500],
    [west, 500],
    [west, -500],
  ]
    .map(([x, y]) => movedBy(HERE, x, y))
    .map(({ lat, lng }) => [lng, lat]);
  const polygon = { type: "Polygon", coordinates: [ring] };
  return {
    id,
    name: id,
    kind: "paid",
    operatorId: "town",
    polygon,
    rules: rulesOwnedBy(id, [ruleContent(terms)]),
    ...more,
  };
}

const cheap = { pricePerHourDkk: 10 };
const dear = { pricePerHourDkk: 45 };

test.each([
  ["a dearer zone 15 m away", 15, dear, {}, 5, true],
  ["the same from a pin", 15, dear, {}, undefined, false],
  ["a dearer zone 8 m from a pin", 8, dear, {}, undefined, true],
  ["a dearer zone 30 m away", 30, dear, {}, 5, false],
  ["the same with a poor position", 30, dear, {}, 40, true],
  ["the same with an approximate outline", 30, dear, { accuracyMeters: 25 }, undefined, true],
  ["a zone with the same terms", 15, cheap, {}, 5, false],
  ["a cheaper zone", 15, { pricePerHourDkk: 5 }, {}, 5, false],
  ["a cheaper zone with a limit", 15, { maxMinutes: 60 }, {}, 5, true],
  ["a ban", 15, { noParking: true }, {}, 5, true],
  ["another operator", 15, cheap, { operatorId: "other" }, 5, true],
])("%s", (_, meters, terms, more, accuracyMeters, isNamed) => {
  const placeIndex = new PlaceIndex([
    strip("here", -500, meters, cheap),
    strip("there", meters, 500, terms, more),
  ]);
  const found = named(placeIndex, { ...HERE, accuracyMeters });
  expect(found && [found.name, Math.round(found.distanceMeters), found.place.zoneId]).toEqual(
    isNamed ? ["there", meters, "there"] : null,
  );
});

test("a paid zone begins where the free island that hides it ends", () => {
  const placeIndex = new PlaceIndex([
    strip("around", -400, 400, dear),
    strip("island", -50, 12, {}, { kind: "free" }),
  ]);
  expect(named(placeIndex, { ...HERE, accuracyMeters: 5 }).name).toBe("around");
});

test("a zone is named from a spot with no data", () => {
  expect(named(new PlaceIndex([strip("there", 6, 400, { pricePerHourDkk: 0 })]))).toMatchObject({
    name: "there",
    concern: "rules",
  });
});

describe("of several, the card names", () => {
  const town = strip("town", -500, 500, cheap, { code: "A" });
  const kerb = (id, west, terms, more) =>
    strip(id, west, west + 2, terms, { kind: "time_limited", ...more });
  const rushBan = kerb("rush", 6, { noParking: true, start: "15:00", end: "18:00" });
  const oneHour = kerb("hour", 2, { maxMinutes: 60 });
  const dearer = kerb("dearer", -9, dear);
  const otherCode = kerb("code", -4, cheap, { code: "B" });

  test.each([
    ["a ban that has yet to begin", [rushBan], "Tue 14:50", "rush", "move", "Tue 15:00"],
    ["tomorrow's ban", [rushBan], "Tue 22:00", "rush", "move", "Wed 15:00"],
    ["a ban before a nearer limit", [oneHour, rushBan], "Tue 14:50", "rush", "move", "Tue 15:00"],
    [
      "the limit while it is the sooner",
      [oneHour, rushBan],
      "Tue 10:00",
      "hour",
      "move",
      "Tue 11:00",
    ],
    ["a deadline before a price", [dearer, rushBan], "Tue 22:00", "rush", "move", "Wed 15:00"],
    ["a price before another code", [otherCode, dearer], "Tue 10:00", "dearer", "price", null],
    ["another code to pay with", [otherCode], "Tue 10:00", "code", "code", null],
  ])("%s", (_, kerbs, at, name, concern, moveBy) => {
    expect(named(new PlaceIndex([town, ...kerbs]), HERE, at)).toMatchObject({
      name,
      concern,
      moveBy: moveBy && instantOf(moveBy),
    });
  });

  test("no ban that begins after the car must be gone anyway", () => {
    const limited = strip("town", -500, 500, { maxMinutes: 60 });
    expect(named(new PlaceIndex([limited, rushBan]))).toBeNull();
  });

  test("a dearer car park, and then not a second time", () => {
    const location = movedBy(HERE, 5, 0);
    const carPark = { id: "p", name: "P-hus", location, pricePerHourDkk: 60, rules: [] };
    const facts = cardFactsAtSpot(new PlaceIndex([town], [carPark]), HERE, instantOf("Tue 10:00"));
    expect(facts).toMatchObject({ neighbour: { name: "P-hus", concern: "price" }, carParks: [] });
  });

  test("one, and the detail lists them all", () => {
    const placeIndex = new PlaceIndex([town, otherCode, dearer, oneHour, rushBan]);
    const place = placeOf(placeIndex, { spot: HERE });
    const all = neighboursOf(place, placeIndex, instantOf("Tue 14:50"));
    expect(all.map(({ name }) => name)).toEqual(["rush", "hour", "dearer", "code"]);
  });
});
