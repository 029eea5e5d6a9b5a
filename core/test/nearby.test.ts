import { describe, expect, test } from "vitest";
import { GENERATED_CENTRE, generateCatalogue } from "../../test/support/generated-catalogue.ts";
import { bestOnGrid } from "../../test/support/nearby-by-grid.ts";
import {
  MINUTE_MS,
  PlaceIndex,
  adviceFor,
  answerQuestion,
  attachRules,
  cellOfZone,
  cellsNearby,
  measuredFrom,
  metersBetween,
  movedBy,
  nearbyPlaces,
  nearestKnown,
  placeHere,
  placeOf,
  shortlist,
} from "../src/index.ts";
import { instantOf } from "./support/case-places.ts";
import { rectangle } from "./support/rectangles.ts";

const spot = GENERATED_CENTRE;
const town = rectangle("Town", [-300, -300, 300, 300], { pricePerHourDkk: 40 });
const east = (terms, zone) => rectangle("East", [300, -300, 900, 300], terms, zone);
const kerb = (terms, zone) => rectangle("Kerb", [50, 0, 80, 5], terms, zone);
const carPark = (given) => {
  return { id: "p", name: "P", location: movedBy(spot, 0, 200), rules: [], ...given };
};

function ask(zones, { minutes = 120, at = "Tue 10:00", vehicle = null, carParks } = {}) {
  const placeIndex = new PlaceIndex(zones, carParks);
  const from = instantOf(at);
  const question = { spot, from, until: from + minutes * MINUTE_MS, vehicle };
  const here = placeHere(placeOf(placeIndex, { spot }, question.vehicle), question);
  const places = nearbyPlaces(placeIndex, question);
  return { here, places, rows: places.map(rowOf), advice: adviceFor(here, places) };
}

const rowOf = ({ name, outcome, distanceMeters }) =>
  `${name} ${outcome.costDkk} kr ${Math.round(distanceMeters)} m`;

describe("the list", () => {
  test("is cheapest first, then nearest, with each point well inside its zone", () => {
    const west = rectangle("West", [-900, -300, -500, 300], { pricePerHourDkk: 10 });
    const far = rectangle("Far", [1001, -300, 1500, 300], { pricePerHourDkk: 1 });
    const carParks = [carPark({ pricePerHourDkk: 25 })];
    expect(ask([far, west, town, east({ pricePerHourDkk: 10 })], { carParks }).rows).toEqual([
      "East 20 kr 312 m",
      "West 20 kr 512 m",
      "P 50 kr 200 m",
      "Town 80 kr 0 m",
    ]);
  });

  test("can be measured and put in order anew from another spot", () => {
    const west = rectangle("West", [-900, -300, -500, 300], { pricePerHourDkk: 10 });
    const { places } = ask([west, town, east({ pricePerHourDkk: 10 })]);
    const further = movedBy(spot, -200, 0);
    const moved = measuredFrom(further, places);
    expect(moved.map(rowOf)).toEqual(["West 20 kr 312 m", "East 20 kr 512 m", "Town 80 kr 0 m"]);
    expect(moved[2].point).toEqual(further);
  });

  test.each([
    ["a limit that is shorter", { maxMinutes: 60 }, false],
    ["a limit that is just enough", { maxMinutes: 120 }, true],
    ["a ban that starts during it", { noParking: true, start: "11:59", end: "13:00" }, false],
    ["a ban that starts at its end", { noParking: true, start: "12:00", end: "13:00" }, true],
    ["a bay for others", { reservedFor: "taxi" }, false],
  ])("has a place only if the whole stay is lawful: %s", (_, terms, listed) => {
    expect(ask([east(terms)]).rows).toHaveLength(Number(listed));
  });

  test.each([
    ["Mo-Fr 07:00-22:00", 1],
    ["Mo-Fr 07:00-11:00", 0],
    ["Sa 07:00-22:00", 0],
    ["ask at the desk", 1],
  ])("has a car park that is open %j %d times", (openHours, times) => {
    const carParks = [carPark({ pricePerHourDkk: 25, openHours })];
    expect(ask([], { carParks }).rows).toHaveLength(times);
  });

  test("names the disc and the registration that come later in the stay", () => {
    const evening = { start: "11:00", end: "18:00" };
    const outcome = (terms) => ask([east({ ...evening, ...terms })]).places[0].outcome;
    expect(outcome({ maxMinutes: 180, discRequired: true })).toMatchObject({
      needsDisc: true,
      moveBy: instantOf("Tue 14:00"),
    });
    expect(outcome({ pricePerHourDkk: 9, freeMinutes: 60 })).toMatchObject({
      costDkk: 0,
      conditions: ["registration"],
    });
  });

  test("has zones of one name once, unless their terms differ", () => {
    const twin = (terms) => rectangle("twin", [-900, -300, -500, 300], terms, { name: "East" });
    const zone = east({ pricePerHourDkk: 10 });
    expect(ask([twin({ pricePerHourDkk: 10 }), zone]).rows).toEqual(["East 20 kr 312 m"]);
    expect(ask([twin({ pricePerHourDkk: 5 }), zone]).rows).toHaveLength(2);
  });

  test("prices a kerb with the zone around it, and finds the end that sticks out", () => {
    expect(ask([town, kerb({ maxMinutes: 180 })]).rows).toContain("Kerb 80 kr 52 m");
    const across = rectangle("Across", [250, 0, 350, 5], { maxMinutes: 180 });
    expect(ask([town, across]).rows[0]).toMatch(/^Across 0 kr 3[01]\d m$/);
  });

  test("finds a free zone through a hole in a paid one", () => {
    const hole = rectangle("hole", [100, -50, 200, 50], {}).polygon.coordinates;
    const holed = { ...town, polygon: { ...town.polygon } };
    holed.polygon.coordinates = [...town.polygon.coordinates, ...hole];
    const inner = rectangle("Inner", [-250, -250, 250, 250], { maxMinutes: 180 });
    expect(ask([holed, inner]).rows[0]).toBe("Inner 0 kr 112 m");
  });
});

describe("a saving", () => {
  test.each([
    ["an unknown price", [east({ priceUnknown: true })]],
    ["no known fee", [east({ maxMinutes: 180 }, { incomplete: true })]],
    ["a low price among unknown rules", [east({ pricePerHourDkk: 1 }, { incomplete: true })]],
    ["a car park with no price", [], [carPark({ pricePerHourDkk: null })]],
  ])("is never %s, which comes last", (_, zones, carParks) => {
    const { places, advice } = ask([...zones, town], { carParks });
    expect(places.map(({ outcome }) => outcome.known)).toEqual([true, false]);
    expect(advice).toBeNull();
  });

  test.each([
    ["a bay that the car may use", [east({ reservedFor: "electric" })]],
    ["a lot for customers", [east({ maxMinutes: 180, conditions: ["customers"] })]],
    ["a car park for customers", [], [carPark({ pricePerHourDkk: 5, access: "customers" })]],
  ])("is never %s, though that is listed", (_, zones, carParks) => {
    const vehicle = { fuel: "electric", size: "car" };
    const { places, advice } = ask([...zones, town], { carParks, vehicle });
    expect(places[0].outcome.costDkk).toBeLessThan(80);
    expect(advice).toBeNull();
  });

  test.each([
    [30, { savingDkk: 20, clear: true }],
    [38, { savingDkk: 4, clear: false }],
  ])("against 40 kr/h, %d kr/h gives %o", (pricePerHourDkk, advice) => {
    expect(ask([town, east({ pricePerHourDkk })]).advice).toMatchObject(advice);
  });

  test("gives way to the nearest lawful place, where the stay is not allowed", () => {
    const ban = rectangle("Ban", [-20, -2, 20, 3], { noParking: true });
    const { here, places, advice } = ask([town, ban, east({ pricePerHourDkk: 10 })]);
    expect([advice.kind, rowOf(advice.place)]).toEqual(["allowed", "Town 80 kr 14 m"]);
    expect(shortlist(here, places, 2).map(({ name }) => name)).toEqual(["Ban", "Town"]);
  });
});

test("a short list keeps the spot, and passes over kerbs that cost what their zone does", () => {
  const dearer = rectangle("West", [-900, -300, -300, 300], { pricePerHourDkk: 50 });
  const zones = [town, kerb({ maxMinutes: 180 }), east({ pricePerHourDkk: 10 }), dearer];
  const { here, places } = ask(zones);
  expect(shortlist(here, places, 3).map(({ name }) => name)).toEqual(["East", "Town", "West"]);
});

test("the nearest known places are those with something to tell", () => {
  const { places } = ask([kerb({}, { rules: [] }), east({ maxMinutes: 60 })], { minutes: 1 });
  expect(nearestKnown(places, 1).map(({ name }) => name)).toEqual(["East"]);
  expect(nearestKnown(places, 2).map(({ name }) => name)).toEqual(["Kerb", "East"]);
});

test("every point offered gives that cost when looked up, and no grid finds a better one", () => {
  const { catalogue, randomPoint } = generateCatalogue({ kerbs: 4000 });
  const zones = attachRules(catalogue);
  const whole = new PlaceIndex(zones);
  const filed = Map.groupBy(zones, cellOfZone);
  let offered = 0;
  for (let round = 0; round < 25; round++) {
    const from = instantOf("Mon 00:00") + round * 401 * MINUTE_MS;
    const stayMinutes = [20, 120, 300, 1440, 4000][round % 5];
    const question = { spot: randomPoint(), from, until: from + stayMinutes * MINUTE_MS };
    const cached = new PlaceIndex(cellsNearby(question.spot).flatMap((it) => filed.get(it) ?? []));
    const places = nearbyPlaces(cached, question);
    for (const { point, zones, outcome, distanceMeters } of places) {
      const answer = answerQuestion(whole, { ...point, at: from, stayMinutes });
      expect([answer.zoneIds[0], answer.costDkk]).toEqual([zones[0].id, outcome.costDkk]);
      expect(Date.parse(answer.moveBy) || Infinity).toBeGreaterThanOrEqual(question.until);
      expect(metersBetween(question.spot, point)).toBeCloseTo(distanceMeters, 0);
      offered++;
    }
    const brief = nearbyPlaces(cached, { ...question, enough: 10 });
    expect(brief.slice(0, 3).map(rowOf)).toEqual(places.slice(0, 3).map(rowOf));
    const best = bestOnGrid(whole, question, 100);
    if (best) expect(places[0].outcome.costDkk).toBeLessThanOrEqual(best.costDkk);
  }
  expect(offered).toBeGreaterThan(500);
});
