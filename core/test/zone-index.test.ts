import fc from "fast-check";
import { expect, test } from "vitest";
import { ZoneIndex } from "../src/index.ts";

function rayCast(ring, { lat, lng }) {
  let inside = false;
  for (let i = 1; i < ring.length; i++) {
    const [[ax, ay], [bx, by]] = [ring[i - 1], ring[i]];
    if (ay > lat !== by > lat && lng < ax + ((bx - ax) * (lat - ay)) / (by - ay)) inside = !inside;
  }
  return inside;
}

const contains = ({ polygon }, point) =>
  polygon.coordinates.some(
    ([outer, ...holes]) => rayCast(outer, point) && !holes.some((hole) => rayCast(hole, point)),
  );

// Corners lie on a coarse grid, so rings cross, share corners and have level edges. Points share
// the grid's latitudes, where a ray meets corners, but never lie on an edge.
const corner = fc.tuple(fc.nat(40), fc.nat(40)).map(([x, y]) => [12 + x / 1000, 55 + y / 1000]);
const ring = fc
  .array(corner, { minLength: 3, maxLength: 120, size: "max" })
  .map((corners) => [...corners, corners[0]]);
const zone = fc
  .array(fc.array(ring, { minLength: 1, maxLength: 3 }), { minLength: 1, maxLength: 2 })
  .map((coordinates) => ({ polygon: { type: "MultiPolygon", coordinates } }));
const point = fc
  .tuple(fc.nat(84), fc.nat(84))
  .map(([x, y]) => ({ lng: 12 + (x - 2) / 2000 + Math.PI / 1e7, lat: 55 + (y - 2) / 2000 }));

test("the index agrees with a plain ray cast", () => {
  fc.assert(
    fc.property(
      fc.array(zone, { maxLength: 12 }),
      fc.array(point, { minLength: 50 }),
      (zones, points) => {
        const index = new ZoneIndex(zones);
        const numbered = (found) => found.map((each) => zones.indexOf(each)).sort();
        expect(points.map((at) => numbered(index.at(at)))).toEqual(
          points.map((at) => numbered(zones.filter((each) => contains(each, at)))),
        );
      },
    ),
    { seed: 510, numRuns: 200 },
  );
});
