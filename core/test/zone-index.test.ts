import fc from "fast-check";
import { expect, test } from "vitest";
import { generateCatalogue } from "../../test/support/generated-catalogue.ts";
import { ZoneIndex } from "../src/index.ts";

function rayCast(ring, { lat, lng }) {
  let inside = false;
  for (let i = 1; i < ring.length; i++) {
    if (ring[i - 1][1] > lat === ring[i][1] > lat) continue;
    const [[ax, ay], [bx, by]] = [ring[i - 1], ring[i]];
    if (lng < ax + ((bx - ax) * (lat - ay)) / (by - ay)) inside = !inside;
  }
  return inside;
}

const contains = ({ polygon }, point) =>
  polygon.coordinates.some(
    ([outer, ...holes]) => rayCast(outer, point) && !holes.some((hole) => rayCast(hole, point)),
  );

// Corners lie on a coarse grid, so rings cross, share corners and have level edges. Points share
// the grid's latitudes, where a ray meets corners, but never lie on an edge.
function drawnOnGrid(step, mostCorners) {
  const corner = fc.tuple(fc.nat(40), fc.nat(40)).map(([x, y]) => [12 + x * step, 55 + y * step]);
  const ring = fc
    .array(corner, { minLength: 3, maxLength: mostCorners, size: "max" })
    .map((corners) => [...corners, corners[0]]);
  const zone = fc
    .array(fc.array(ring, { minLength: 1, maxLength: 3 }), { minLength: 1, maxLength: 2 })
    .map((coordinates) => ({ polygon: { type: "MultiPolygon", coordinates } }));
  const point = fc.tuple(fc.nat(84), fc.nat(84)).map(([x, y]) => ({
    lng: 12 + (x / 2 - 1 + Math.PI / 1e4) * step,
    lat: 55 + (y / 2 - 1) * step,
  }));
  return [fc.array(zone, { maxLength: 12 }), fc.array(point, { minLength: 100 })];
}

test.each([
  ["tangled districts", 0.001, 120],
  ["plain districts", 0.001, 5],
  ["lots and kerbs", 0.0001, 6],
])("the index agrees with a plain ray cast on %s", (_, step, mostCorners) => {
  fc.assert(
    fc.property(...drawnOnGrid(step, mostCorners), (zones, points) => {
      const index = new ZoneIndex(zones);
      const numbered = (found) => found.map((each) => zones.indexOf(each)).sort();
      expect(points.map((at) => numbered(index.at(at)))).toEqual(
        points.map((at) => numbered(zones.filter((each) => contains(each, at)))),
      );
    }),
    { seed: 510, numRuns: 100 },
  );
});

test("and on a generated town, where many points fall close together", () => {
  const { catalogue, randomPoint } = generateCatalogue({ large: 20, kerbs: 0 });
  const zones = catalogue.zones.map(({ id, polygon }) => ({
    id,
    polygon: { type: "MultiPolygon", coordinates: [polygon.coordinates] },
  }));
  const index = new ZoneIndex(zones);
  const ids = (found) =>
    found
      .map(({ id }) => id)
      .sort()
      .join();
  const points = Array.from({ length: 30_000 }, randomPoint);
  // A ray from north or south of all its corners meets no edge of a zone.
  const bands = zones.map(({ polygon }) => {
    const lats = polygon.coordinates.flat(2).map(([, lat]) => lat);
    return { south: Math.min(...lats), north: Math.max(...lats) };
  });
  const byRay = (at) =>
    zones.filter(
      (zone, n) => at.lat >= bands[n].south && at.lat <= bands[n].north && contains(zone, at),
    );
  expect(points.filter((at) => ids(index.at(at)) !== ids(byRay(at)))).toEqual([]);
});
