import { describe, expect, test } from "vitest";
import { GENERATED_CENTRE, generateCatalogue } from "../../test/support/generated-catalogue.ts";
import {
  PlaceIndex,
  LABEL,
  MOST_CAR_PARKS,
  MOST_LABELS,
  MOST_SHAPES,
  answerQuestion,
  attachRules,
  cellOfZone,
  cellsAround,
  cellsInView,
  labelSites,
  movedBy,
  bordersNear,
  placeMarks,
  ruleContent,
  rulesOwnedBy,
  shapesInView,
  toScreen,
} from "../src/index.ts";

const at = Date.parse("2027-01-12T10:00:00+01:00");
const { catalogue, randomPoint } = generateCatalogue({ kerbs: 30_000 });
const zones = attachRules(catalogue);
const town = new PlaceIndex(zones);
const filed = Map.groupBy(zones, cellOfZone);

const placeIndexOf = (cells) => new PlaceIndex(cells.flatMap((cell) => filed.get(cell) ?? []));
const viewOf = (metersPerPoint, centre = GENERATED_CENTRE) => {
  return { centre, metersPerPoint, width: 390, height: 440 };
};

function rectangle(id, [west, south, east, north], terms) {
  const corners = [west, east, east, west, west].map((x, corner) => {
    const { lat, lng } = movedBy(GENERATED_CENTRE, x, corner === 2 || corner === 3 ? north : south);
    return [lng, lat];
  });
  const polygon = { type: "Polygon", coordinates: [corners] };
  return { id, kind: "paid", polygon, rules: rulesOwnedBy(id, [ruleContent(terms)]) };
}

function marksOn(placeIndex, view, taken = []) {
  const sites = labelSites(placeIndex, view, shapesInView(placeIndex, view));
  const wording = (terms) => `${terms.pricePerHourDkk}/${terms.maxMinutes}`;
  return placeMarks({ placeIndex, view, sites, at, vehicle: null, wording, taken });
}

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
    expect(shapesInView(town, viewOf(7)).filter(({ kerb }) => kerb)).toEqual([]);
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
    const [{ point }] = marksOn(placeIndex, viewOf(1), [
      { x: 195, y: 220, width: 40, height: 40 },
    ]).labels;
    const { x, y } = toScreen(viewOf(1), point);
    expect(Math.hypot(x - 195, y - 220)).toBeGreaterThan(33);
  });

  test("of a crowd of car parks, a few of the largest are marked", () => {
    const carParks = Array.from({ length: 400 }, (_, n) => ({
      id: `park-${n}`,
      capacity: n,
      location: movedBy(GENERATED_CENTRE, (n % 20) * 100 - 1000, Math.floor(n / 20) * 100 - 1000),
    }));
    const marked = marksOn(new PlaceIndex([], carParks), viewOf(7)).carParks;
    expect(marked).toHaveLength(MOST_CAR_PARKS);
    expect(marked[0].id).toBe("park-399");
  });
});
