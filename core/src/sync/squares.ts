// Until its first download is whole, a phone asks for the places that it needs by square. A square
// is too large to tell where the driver is. Which cells it brings is part of the sync format.
import { METERS_PER_DEGREE_LAT } from "../geo/measure.ts";
import { METERS_PER_DEGREE_LNG, cellOfCarPark, cellOfZone } from "../map/cells.ts";
import { cellsOver, groundOfCell } from "../map/cells.ts";
import type { Catalogue } from "../model/catalogue.ts";
import type { Bounds } from "../model/geometry.ts";

const SQUARE_METERS = 2000;

/** A square's column and row. */
export const SQUARE_NAME = /^-?\d{1,5}\/-?\d{1,5}$/;

export function boundsOfSquare(square: string, marginMeters = 0): Bounds {
  const [x = 0, y = 0] = square.split("/").map((index) => Number(index) * SQUARE_METERS);
  const corner = (meters: number) =>
    [(x + meters) / METERS_PER_DEGREE_LNG, (y + meters) / METERS_PER_DEGREE_LAT] as const;
  return [...corner(-marginMeters), ...corner(SQUARE_METERS + marginMeters)];
}

/** They reach past its edges, so that one square is enough for any point in it. */
export const cellsOfSquare = (square: string) => cellsOver(boundsOfSquare(square));

export function partInSquare(catalogue: Catalogue, square: string): Catalogue {
  const cells = new Set(cellsOfSquare(square));
  const zones = catalogue.zones.filter((zone) => cells.has(cellOfZone(zone)));
  const ids = new Set(zones.map(({ id }) => id));
  return {
    zones,
    rules: catalogue.rules.filter(({ zoneId }) => ids.has(zoneId)),
    operators: catalogue.operators,
    privateCarParks: catalogue.privateCarParks.filter((it) => cells.has(cellOfCarPark(it))),
  };
}

/** The squares that bring the cells which are not yet `whole`, from the middle of them all outwards. */
export function squaresFor(cells: string[], whole: ReadonlySet<string>): string[] {
  const grounds = cells.flatMap((cell) => {
    const ground = groundOfCell(cell);
    if (!ground) return [];
    const { lng, lat, meters } = ground;
    return { cell, meters, x: lng * METERS_PER_DEGREE_LNG, y: lat * METERS_PER_DEGREE_LAT };
  });
  const finestMeters = Math.min(...grounds.map(({ meters }) => meters));
  const finest = grounds.filter(({ meters }) => meters === finestMeters);
  const mean = (axis: "x" | "y") => finest.reduce((sum, it) => sum + it[axis], 0) / finest.length;
  const middle = { x: mean("x"), y: mean("y") };

  const squares = grounds
    .filter(({ cell }) => !whole.has(cell))
    .map((ground) => {
      // Any square within half a cell of a cell brings it. This is the one nearest to the middle.
      const reach = ground.meters - 1;
      const nearest = (axis: "x" | "y") =>
        Math.min(Math.max(middle[axis], ground[axis] - reach), ground[axis] + reach);
      const [x, y] = [nearest("x"), nearest("y")];
      return {
        name: `${Math.floor(x / SQUARE_METERS)}/${Math.floor(y / SQUARE_METERS)}`,
        distance: Math.hypot(x - middle.x, y - middle.y),
      };
    })
    .sort((a, b) => a.distance - b.distance);
  return [...new Set(squares.map(({ name }) => name))];
}
