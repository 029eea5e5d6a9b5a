import fc from "fast-check";
import { expect, test } from "vitest";
import { cellsAround, cellsNearby, cellsOfSquare, squaresFor } from "../src/index.ts";

const degrees = (from, span) => fc.noBias(fc.nat(span * 1e6)).map((n) => from + n / 1e6);
const inDenmark = fc.record({ lat: degrees(54.6, 3), lng: degrees(8, 7) });
const spots = fc.sample(inDenmark, { seed: 510, numRuns: 100 });

/** Takes one square after another, as the app does, until the cells are whole. */
function squaresTaken(cells) {
  const taken = [];
  const whole = new Set();
  for (let next; (next = squaresFor(cells, whole)[0]);) {
    expect(taken).not.toContain(next);
    taken.push(next);
    for (const cell of cellsOfSquare(next)) whole.add(cell);
  }
  expect(cells.filter((cell) => !whole.has(cell))).toEqual([]);
  return taken;
}

test.each([
  ["a pin", 1, cellsAround],
  ["a position", 1, (spot) => cellsAround({ ...spot, accuracyMeters: 10 })],
  ["a rough position", 9, (spot) => cellsAround({ ...spot, accuracyMeters: 2000 })],
  ["the places nearby", 4, cellsNearby],
])("the cells of %s take at most %i of the squares", (_what, most, cellsOf) => {
  for (const spot of spots) expect(squaresTaken(cellsOf(spot)).length).toBeLessThanOrEqual(most);
});

test("a square brings the cells that released apps count on", () => {
  expect(squaresTaken(cellsAround({ lat: 55.6761, lng: 12.5683 }))).toMatchInlineSnapshot(`
    [
      "390/3095",
    ]
  `);
  const grids = Map.groupBy(cellsOfSquare("390/3095"), (cell) => cell.split("/")[0]);
  const ranges = [...grids.values()].map((cells) => `${cells[0]} to ${cells.at(-1)}`);
  expect(ranges).toMatchInlineSnapshot(`
    [
      "all to all",
      "area250/3118/24758 to area250/3129/24769",
      "area1000/779/6189 to area1000/782/6192",
      "area4000/194/1546 to area4000/196/1548",
      "area16000/48/386 to area16000/49/387",
      "area64000/11/96 to area64000/12/97",
      "kerb125/6239/49519 to kerb125/6256/49536",
      "kerb500/1559/12379 to kerb500/1564/12384",
    ]
  `);
});
