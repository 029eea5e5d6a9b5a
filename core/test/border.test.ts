import { expect, test } from "vitest";
import { PlaceIndex, movedBy, nearbyBorder, ruleContent, rulesOwnedBy } from "../src/index.ts";

const HERE = { lat: 56, lng: 10 };
const TUESDAY_10 = Date.parse("2027-01-12T10:00:00+01:00");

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
])("%s", (_, meters, terms, more, accuracyMeters, named) => {
  const placeIndex = new PlaceIndex([
    strip("here", -500, meters, cheap),
    strip("there", meters, 500, terms, more),
  ]);
  const border = nearbyBorder(placeIndex, { ...HERE, accuracyMeters }, TUESDAY_10);
  expect(
    border && [
      border.zone.id,
      Math.round(border.distanceMeters),
      placeIndex.zonesAt(border.across)[0].id,
    ],
  ).toEqual(named ? ["there", meters, "there"] : null);
});

test("a paid zone begins where the free island that hides it ends", () => {
  const placeIndex = new PlaceIndex([
    strip("around", -400, 400, dear),
    strip("island", -50, 12, {}, { kind: "free" }),
  ]);
  expect(nearbyBorder(placeIndex, { ...HERE, accuracyMeters: 5 }, TUESDAY_10).zone.id).toBe(
    "around",
  );
});

test("a zone is named from a spot with no data", () => {
  expect(
    nearbyBorder(new PlaceIndex([strip("there", 6, 400, cheap)]), HERE, TUESDAY_10).zone.id,
  ).toBe("there");
});
