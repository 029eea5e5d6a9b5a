import { PlaceIndex, answerQuestion, attachRules, metersBetween } from "@kvarter/core";
import { expect, test } from "vitest";
import { EXAMPLE_SPOTS, HIGH_STREET_SPOTS } from "../examples.ts";
import { EXAMPLES_WITH_HIGH_STREET } from "../server/example-high-street.ts";
import { mapSketch } from "../server/sketch/map-sketch.ts";
import { joinEnds } from "../server/sketch/tidy.ts";
import { TOWN_SPOTS } from "../town-spots.ts";

function streetsAround(spot, { features }) {
  const near = ([lng, lat]) => metersBetween(spot, { lat, lng }) < 500;
  return features.filter(
    ({ properties: { subject, name }, geometry }) =>
      subject === "roads" && name && geometry.coordinates.some(near),
  );
}

test.each([
  ["coast", ["examples", ...Object.keys(TOWN_SPOTS)]],
  ["blocks", ["examples", "Aarhus", "Aalborg", "Odense", "Rønne"]],
  ["file", ["examples"]],
])("over the %s, the flask's places that lack a real map have named streets", (basis, places) => {
  const sketch = mapSketch(basis);
  const drawn = Object.entries({ examples: EXAMPLE_SPOTS.free, ...TOWN_SPOTS })
    .map(([name, spot]) => [name, streetsAround(spot, sketch).length])
    .filter(([, streets]) => streets > 0);
  expect(drawn.map(([name]) => name)).toEqual(places);
  expect(drawn.filter(([, streets]) => streets < 12)).toEqual([]);
});

test("a street that nearly meets another is joined to it, and a dead end is left", () => {
  const line = (x1, y1, x2, y2) => [
    { x: x1, y: y1 },
    { x: x2, y: y2 },
  ];
  const sides = [line(20, 90, 20, 4), line(40, 90, 40, -4), line(60, 90, 60, 30)];
  joinEnds([line(0, 0, 100, 0), ...sides], 10);
  expect(sides.map(([, end]) => Math.abs(end.y))).toEqual([0, 0, 30]);
});

const examples = new PlaceIndex(attachRules(EXAMPLES_WITH_HIGH_STREET));

test.each([
  ["startedHours", "2027-01-12T10:00+01:00", { status: "paid", costDkk: 28 }],
  ["startedHours", "2028-01-11T10:00+01:00", { status: "paid", costDkk: 32 }],
  ["electricBay", "2027-01-12T10:00+01:00", { status: "no_parking" }],
  ["rushHourKerb", "2027-01-12T10:00+01:00", { status: "paid" }],
  ["rushHourKerb", "2027-01-12T16:00+01:00", { status: "no_parking" }],
  ["customers", "2027-01-12T10:00+01:00", { status: "time_limited", maxMinutes: 60 }],
  ["season", "2027-01-12T10:00+01:00", { status: "time_limited", maxMinutes: 240 }],
  ["season", "2027-07-13T10:00+02:00", { status: "paid", pricePerHourDkk: 10 }],
])("the example %s at %s", (spot, time, answer) => {
  const question = { ...HIGH_STREET_SPOTS[spot], at: Date.parse(time), stayMinutes: 61 };
  expect(answerQuestion(examples, question)).toMatchObject(answer);
});
