import { describe, expect, test } from "vitest";
import { GENERATED_CENTRE, generateCatalogue } from "../../test/support/generated-catalogue.ts";
import {
  PlaceIndex,
  LABEL,
  HOUR_MS,
  MAP_SCALES,
  MOST_CAR_PARK_SIGNS,
  MOST_LABELS,
  MOST_SHAPES,
  answerQuestion,
  attachRules,
  cellOfZone,
  cellsAround,
  cellsInView,
  clustersOfCells,
  lookOf,
  mapReader,
  markPlacer,
  metersBetween,
  overviewDots,
  movedBy,
  bordersNear,
  scaleFor,
  shapesInView,
  toScreen,
} from "../src/index.ts";
import { rectangle } from "./support/rectangles.ts";

const at = Date.parse("2027-01-12T10:00:00+01:00");
const { catalogue, randomPoint } = generateCatalogue({ kerbs: 30_000 });
const zones = attachRules(catalogue);
const town = new PlaceIndex(zones);
const filed = Map.groupBy(zones, cellOfZone);

const placeIndexOf = (cells) => new PlaceIndex(cells.flatMap((cell) => filed.get(cell) ?? []));
const viewOf = (metersPerPoint, centre = GENERATED_CENTRE) => {
  return { centre, metersPerPoint, width: 390, height: 440 };
};

const wording = ({ terms, stay }) =>
  stay ? `${stay.costDkk} kr` : `${terms.pricePerHourDkk}/${terms.maxMinutes}`;

function marksOn(placeIndex, view, { taken = [], until = null, vehicle, place } = {}) {
  const shapes = shapesInView(placeIndex, view);
  const read = mapReader(at, until, vehicle);
  return (place ?? markPlacer())({ placeIndex, view, shapes, read, wording, taken });
}

/** The look of the last of the zones. */
function lookAmong(zones, { until = null, vehicle } = {}) {
  const placeIndex = new PlaceIndex(zones);
  const shape = shapesInView(placeIndex, viewOf(1)).find(({ zone }) => zone === zones.at(-1));
  return lookOf(shape, placeIndex, mapReader(at, until, vehicle));
}

const district = (terms, zone) => rectangle("district", [-200, -200, 200, 200], terms, zone);
const lot = (terms, zone) => rectangle("lot", [60, 60, 100, 100], terms, zone);
const kerb = (terms, zone) =>
  rectangle("kerb", [80, 80, 120, 88], terms, { kind: "no_parking", ...zone });
const paid = district({ pricePerHourDkk: 45 });
const electric = { fuel: "electric", size: "car" };

describe("cells", () => {
  test("those around a spot give the same answer and border as the whole town", () => {
    for (let n = 0; n < 1500; n++) {
      const spot = { ...randomPoint(), accuracyMeters: [undefined, 5, 90][n % 3] };
      const near = placeIndexOf(cellsAround(spot));
      expect(near.zonesAt(spot)).toEqual(town.zonesAt(spot));
      expect(bordersNear(near, spot)).toEqual(bordersNear(town, spot));
    }
  });

  test.each([3, 120, 260, 499, 990, 15_000, 200_000])("reach both ends of %d metres", (meters) => {
    for (const width of [5, meters]) {
      for (let shift = 0; shift < meters; shift += meters / 7) {
        const zone = rectangle("zone", [shift, shift, shift + meters, shift + width], {});
        for (const [lng, lat] of zone.polygon.coordinates[0]) {
          expect(cellsAround({ lat, lng })).toContain(cellOfZone(zone));
        }
      }
    }
  });

  test.each([0.05, 1.7, 1.8, 12, 50, 1000, 40_000])("are few at %d metres a point", (scale) => {
    expect(cellsInView(viewOf(scale)).length).toBeLessThan(2000);
  });

  test.each([1, 7])("hold all that is drawn at %d metres a point", (scale) => {
    const keysFrom = (placeIndex) => shapesInView(placeIndex, viewOf(scale)).map(({ key }) => key);
    expect(keysFrom(placeIndexOf(cellsInView(viewOf(scale))))).toEqual(keysFrom(town));
  });
});

describe("shapes", () => {
  test("kerbs are drawn only when zoomed in, and never crowd out the zone around them", () => {
    expect(shapesInView(town, viewOf(7)).filter(({ size }) => size === "kerb")).toEqual([]);
    const close = shapesInView(town, viewOf(1.5));
    expect(close).toHaveLength(MOST_SHAPES);
    expect(close.map(({ zone }) => zone.id)).toContain("large-0");
  });

  test("an outline has fewer corners further out, and the same ones after a drag", () => {
    const ringsIn = (view) => shapesInView(town, view).find((s) => s.zone.id === "large-0").rings;
    expect(ringsIn(viewOf(30))[0].length).toBeLessThan(ringsIn(viewOf(1))[0].length / 4);
    expect(ringsIn(viewOf(7.01, movedBy(GENERATED_CENTRE, 200, 0)))).toBe(ringsIn(viewOf(7)));
  });
});

describe("looks", () => {
  test("a reader that outlives a sync gives the new price", () => {
    const read = mapReader(at, null, null);
    expect(read([paid]).pricePerHourDkk).toBe(45);
    expect(read([district({ pricePerHourDkk: 50 })]).pricePerHourDkk).toBe(50);
  });

  const evening = { start: "18:00", end: "22:00" };
  const limit = { kind: "time_limited" };

  test.each([
    ["a ban in force", [paid, kerb({})], "no_parking"],
    ["a ban at other hours, in a paid zone", [paid, kerb(evening)], "paid"],
    ["a ban at other hours", [kerb(evening)], "free"],
    ["a ban at other hours, and a gap", [kerb(evening, { incomplete: true })], "no_data"],
    ["a limit", [kerb({ maxMinutes: 60 }, limit)], "time_limited"],
  ])("a kerb with %s has the colour of its state", (_, zones, color) => {
    expect(lookAmong(zones)).toMatchObject({ size: "kerb", color });
  });

  test("a bay is red, except for the vehicle that may use it", () => {
    const zones = [paid, kerb({ reservedFor: "electric" })];
    expect(lookAmong(zones).color).toBe("no_parking");
    expect(lookAmong(zones, { vehicle: electric }).color).toBe("paid");
  });

  test("a district or lot keeps its kind's colour, but is never green while in doubt", () => {
    expect(lookAmong([district({ ...evening, maxMinutes: 60 }, limit)]).color).toBe("time_limited");
    expect(lookAmong([lot({}, { kind: "free", incomplete: true })]).color).toBe("no_data");
    expect(lookAmong([lot({}, { ...limit, rules: [] })]).color).toBe("no_data");
  });

  test("a paid zone's shade deepens with its price", () => {
    const shadeAt = (pricePerHourDkk) => lookAmong([district({ pricePerHourDkk })]).shade;
    expect([6, 18, 27, 47].map(shadeAt)).toEqual([0, 1, 2, 3]);
  });

  test.each([
    [2, "free"],
    [4, "no_parking"],
  ])("a stay of %d hours colours a 3-hour zone as %s", (hours, color) => {
    const zones = [district({ maxMinutes: 180 }, limit)];
    expect(lookAmong(zones, { until: at + hours * HOUR_MS }).color).toBe(color);
  });

  test("the map comes closer for a lot, and closest for a kerb", () => {
    const { district: street, lot: close, kerb: closest } = MAP_SCALES;
    const scales = [undefined, paid, lot({}), kerb({})].map(scaleFor);
    expect(scales).toEqual([street, street, close, closest]);
  });

  test.each([40, 200, 1200])(
    "dots at %d metres a point count every kerb, and stand on the town",
    (scale) => {
      const kerbCells = [...filed].filter(([cell]) => cell.startsWith("kerb"));
      const counts = Object.fromEntries(kerbCells.map(([cell, { length }]) => [cell, length]));
      const dots = overviewDots(clustersOfCells(counts), viewOf(scale));
      expect(dots.reduce((sum, { count }) => sum + count, 0)).toBe(30_000);
      expect(dots.filter((dot) => metersBetween(dot, GENERATED_CENTRE) > 10_000)).toEqual([]);
    },
  );
});

describe("marks", () => {
  test.each([0.5, 1.5, 7, 30])("labels at %d metres a point are true and apart", (scale) => {
    const view = viewOf(scale);
    const { labels } = marksOn(town, view);
    expect(labels.length).toBeGreaterThan(3);
    expect(labels.length).toBeLessThanOrEqual(MOST_LABELS);
    const drawnAt = ({ point, callout }) => {
      const { x, y } = toScreen(view, point);
      return { x, y: callout ? y - LABEL.stem - LABEL.height / 2 : y };
    };
    for (const { zone, point, text, callout } of labels) {
      const answer = answerQuestion(town, { ...point, at });
      expect(answer.zoneIds[0]).toBe(zone.id);
      expect(text).toBe(`${answer.pricePerHourDkk}/${answer.maxMinutes}`);
      const { x, y } = drawnAt({ point, callout });
      const touching = labels
        .map(drawnAt)
        .filter((other) => Math.abs(other.x - x) < 60 && Math.abs(other.y - y) < 26);
      expect(touching).toHaveLength(1);
    }
  });

  test("a zone whose middle is out of view is labelled in the part that shows", () => {
    const placeIndex = new PlaceIndex([
      rectangle("east", [60, -5000, 9000, 5000], { pricePerHourDkk: 26 }),
    ]);
    const [{ point }] = marksOn(placeIndex, viewOf(1)).labels;
    expect(toScreen(viewOf(1), point).x).toBeGreaterThan(290);
    expect(toScreen(viewOf(1), point).x).toBeLessThan(350);
  });

  test("a zone inside another is labelled with the rules of both, and the outer one beside it", () => {
    const placeIndex = new PlaceIndex([
      rectangle("outer", [-200, -200, 200, 200], { pricePerHourDkk: 45 }),
      rectangle("inner", [-60, -60, 60, 60], { maxMinutes: 60 }),
    ]);
    expect(marksOn(placeIndex, viewOf(1)).labels.map(({ text }) => text)).toEqual([
      "45/null",
      "45/60",
    ]);
  });

  test("a label steps aside for the position", () => {
    const placeIndex = new PlaceIndex([
      rectangle("zone", [-200, -200, 200, 200], { pricePerHourDkk: 45 }),
    ]);
    const [{ point }] = marksOn(placeIndex, viewOf(1), {
      taken: [{ x: 195, y: 220, width: 40, height: 40 }],
    }).labels;
    const { x, y } = toScreen(viewOf(1), point);
    expect(Math.hypot(x - 195, y - 220)).toBeGreaterThan(33);
  });

  test("a district's price keeps its distance from a car park's sign", () => {
    const placeIndex = new PlaceIndex([paid], [{ id: "park", location: GENERATED_CENTRE }]);
    const { x, y } = toScreen(viewOf(1), marksOn(placeIndex, viewOf(1)).labels[0].point);
    expect(Math.hypot(x - 195, y - 220)).toBeGreaterThan(48);
  });

  test("a zone in two outlines has one label", () => {
    const halves = [-200, 0].map((west) =>
      rectangle(`${west}`, [west, -200, west + 200, 200], { pricePerHourDkk: 25 }, { name: "Rød" }),
    );
    expect(marksOn(new PlaceIndex(halves), viewOf(1)).labels).toHaveLength(1);
  });

  test("a label stays where it is when the pin leaves or the card changes height", () => {
    const [placeIndex, place] = [new PlaceIndex([paid]), markPlacer()];
    const taken = [{ x: 195, y: 220, width: 40, height: 40 }];
    const [{ point }] = marksOn(placeIndex, viewOf(1), { taken, place }).labels;
    const lower = { ...viewOf(1), height: 400 };
    expect(marksOn(placeIndex, lower, { place }).labels[0].point).toBe(point);
  });

  test("a chosen stay turns labels into totals", () => {
    const { labels } = marksOn(new PlaceIndex([paid]), viewOf(1), { until: at + 2 * HOUR_MS });
    expect(labels).toMatchObject([{ text: "90 kr", status: "paid" }]);
  });

  test("a bay has its pictogram, with the price for a vehicle that may use it", () => {
    const placeIndex = new PlaceIndex([paid, kerb({ reservedFor: "electric" })]);
    const labelFor = (vehicle) => marksOn(placeIndex, viewOf(1), { vehicle }).labels[1];
    expect(labelFor(null)).toMatchObject({ bay: "electric", text: "", status: "no_parking" });
    expect(labelFor(electric)).toMatchObject({ bay: "electric", text: "45/null", status: "paid" });
  });

  test("a kerb that says what the zone around it does has no label", () => {
    const placeIndex = new PlaceIndex([paid, kerb({ start: "18:00", end: "22:00" })]);
    expect(marksOn(placeIndex, viewOf(1)).labels).toMatchObject([{ zone: paid }]);
  });

  test("car parks gather around the largest when zoomed out, and part at street level", () => {
    const carParks = Array.from({ length: 400 }, (_, n) => ({
      id: `park-${n}`,
      capacity: n,
      location: movedBy(GENERATED_CENTRE, (n % 20) * 100 - 1000, Math.floor(n / 20) * 100 - 1000),
    }));
    const signsAt = (scale) => marksOn(new PlaceIndex([], carParks), viewOf(scale)).signs;
    expect(signsAt(7)).toHaveLength(MOST_CAR_PARK_SIGNS);
    expect(signsAt(7)[0].carParks[0].id).toBe("park-399");
    expect(signsAt(7).flatMap((sign) => sign.carParks)).toHaveLength(400);
    expect(signsAt(0.7).map((sign) => sign.carParks.length)).toEqual(Array(9).fill(1));
  });
});
