// A phone files each record under one cell, and reads only the cells that it needs. A zone goes in
// the finest grid whose cells are as large as it is, under the cell that holds its centre. It
// therefore reaches at most half a cell beyond that one. Cell names are part of the stored format.
import {
  METERS_PER_DEGREE_LAT,
  boundsAround,
  boundsOf,
  metersPerDegreeLng,
} from "../geo/measure.ts";
import type { PrivateCarPark, Zone } from "../model/catalogue.ts";
import type { Bounds, LatLng } from "../model/geometry.ts";
import { NEARBY_METERS } from "../nearby/sites.ts";
import { positionErrorMeters, type Spot } from "../place/border.ts";
import { KERB_METERS_PER_POINT, isKerb } from "./zone-size.ts";
import { centreOf, drawnBounds, viewBounds, type MapView } from "./view.ts";

/** Holds what has no place, and what is too large for any grid. It is always read. */
export const NATIONAL_CELL = "all";

/** In the middle of Denmark. */
export const METERS_PER_DEGREE_LNG = metersPerDegreeLng(56);
/** Takes in nearby car parks, and the borders that an approximate outline puts in doubt. */
const AREA_REACH_METERS = 300;
/** A position that is less sure than this cannot tell one kerb from another. */
const LONGEST_KERB_REACH_METERS = 100;
const LONGEST_DOUBT_METERS = 1000;
/** The zones of a grid with smaller cells than this would be specks. */
const SMALLEST_CELL_POINTS = 20;
/** From further out, a view holds too many kerbs to read for the sake of one tap. */
const READ_AHEAD_METERS_PER_POINT = 8;

function grid(layer: "area" | "kerb", meters: number) {
  const width = meters / METERS_PER_DEGREE_LNG;
  return { name: layer + meters, meters, width, height: meters / METERS_PER_DEGREE_LAT };
}

type Grid = ReturnType<typeof grid>;

const KERB_GRIDS = [125, 500].map((meters) => grid("kerb", meters));
const AREA_GRIDS = [250, 1000, 4000, 16_000, 64_000].map((meters) => grid("area", meters));
const ALL_GRIDS = [...KERB_GRIDS, ...AREA_GRIDS];
const CAR_PARK_GRID = grid("area", 1000);

function cellAt({ name, width, height }: Grid, lng: number, lat: number): string {
  return `${name}/${Math.floor(lng / width)}/${Math.floor(lat / height)}`;
}

/** Its centre and the length of its side. */
export function groundOfCell(cell: string): (LatLng & { meters: number }) | null {
  const [name, x, y] = cell.split("/");
  const grid = ALL_GRIDS.find((each) => each.name === name);
  if (!grid) return null;
  const { width, height, meters } = grid;
  return { lng: (Number(x) + 0.5) * width, lat: (Number(y) + 0.5) * height, meters };
}

function cellsReaching(grids: Grid[], [west, south, east, north]: Bounds): string[] {
  const cells: string[] = [];
  for (const { name, width, height } of grids) {
    for (let x = Math.floor(west / width - 0.5); x <= east / width + 0.5; x++) {
      for (let y = Math.floor(south / height - 0.5); y <= north / height + 0.5; y++) {
        cells.push(`${name}/${x}/${y}`);
      }
    }
  }
  return cells;
}

function cellOfBox(grids: Grid[], bounds: Bounds): string {
  const [west, south, east, north] = bounds;
  const home = grids.find(({ width, height }) => east - west <= width && north - south <= height);
  const { lat, lng } = centreOf(bounds);
  return home ? cellAt(home, lng, lat) : NATIONAL_CELL;
}

export function cellOfZone(zone: Zone): string {
  return cellOfBox(isKerb(zone) ? ALL_GRIDS : AREA_GRIDS, boundsOf(zone.polygon));
}

/** The cell of a zone with these bounds, unless it is a kerb. */
export const cellOfArea = (bounds: Bounds) => cellOfBox(AREA_GRIDS, bounds);

export function cellOfCarPark({ location }: PrivateCarPark): string {
  return cellAt(CAR_PARK_GRID, location.lng, location.lat);
}

/** The cells that hold all that bears on a spot: its zones, nearby borders and car parks. */
export function cellsAround(spot: Spot): string[] {
  const doubt = Math.min(positionErrorMeters(spot), LONGEST_DOUBT_METERS);
  return [
    NATIONAL_CELL,
    ...cellsReaching(AREA_GRIDS, boundsAround(spot, doubt + AREA_REACH_METERS)),
    ...cellsReaching(KERB_GRIDS, boundsAround(spot, Math.min(doubt, LONGEST_KERB_REACH_METERS))),
  ];
}

/** The cells that hold all that bears on any exact point within the bounds. */
export function cellsOver(bounds: Bounds): string[] {
  const [west, south, east, north] = bounds;
  const { width, height } = grid("area", AREA_REACH_METERS);
  return [
    NATIONAL_CELL,
    ...cellsReaching(AREA_GRIDS, [west - width, south - height, east + width, north + height]),
    ...cellsReaching(KERB_GRIDS, bounds),
  ];
}

/** The cells that hold every place that could be offered near a point. */
export function cellsNearby(point: LatLng): string[] {
  return [NATIONAL_CELL, ...cellsReaching(ALL_GRIDS, boundsAround(point, NEARBY_METERS))];
}

/** The cells that hold what can be seen at the view's scale. Their number does not grow with it. */
export function cellsInView(view: MapView): string[] {
  const { metersPerPoint } = view;
  const grids = [
    ...AREA_GRIDS.filter(({ meters }) => meters / metersPerPoint >= SMALLEST_CELL_POINTS),
    ...(metersPerPoint <= KERB_METERS_PER_POINT ? KERB_GRIDS : []),
  ];
  return [NATIONAL_CELL, ...cellsReaching(grids, drawnBounds(view))];
}

/** The cells that a tap in the view could need, though their zones may be too small to draw. */
export function cellsForTaps(view: MapView): string[] {
  if (view.metersPerPoint > READ_AHEAD_METERS_PER_POINT) return [];
  return cellsReaching(KERB_GRIDS, viewBounds(view));
}
