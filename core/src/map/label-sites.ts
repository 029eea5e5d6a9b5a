import polylabel from "polylabel";
import { METERS_PER_DEGREE_LAT, metersPerDegreeLng, movedBy } from "../geo/measure.ts";
import type { RuledZone } from "../model/catalogue.ts";
import type { LatLng, OutlinePart, Position } from "../model/geometry.ts";
import type { PlaceIndex } from "../place/place-index.ts";
import type { MapShape } from "./shapes.ts";
import { toGround, type MapView } from "./view.ts";

const SAMPLE_STEP_POINTS = 20;
const PRECISION_METERS = 2;

const deepestPoints = new WeakMap<OutlinePart, LatLng>();

/** The point deepest inside a polygon. */
export function deepestPointOf(rings: OutlinePart): LatLng {
  if (!deepestPoints.has(rings)) {
    const [lng, lat] = rings[0]![0]!;
    const lngScale = metersPerDegreeLng(lat);
    const inMeters = rings.map((ring) =>
      ring.map(([x, y]): Position => [(x - lng) * lngScale, (y - lat) * METERS_PER_DEGREE_LAT]),
    );
    const [east, north] = polylabel(inMeters, PRECISION_METERS);
    deepestPoints.set(rings, movedBy({ lat, lng }, east, north));
  }
  return deepestPoints.get(rings)!;
}

/** A grid of points over the view, each with the zone that names it. The deepest come first. */
function sampleView(placeIndex: PlaceIndex, view: MapView) {
  const columns = Math.round(view.width / SAMPLE_STEP_POINTS);
  const rows = Math.round(view.height / SAMPLE_STEP_POINTS);
  const samples = Array.from({ length: columns * rows }, (_, index) => {
    const column = index % columns;
    const row = Math.floor(index / columns);
    const point = toGround(view, {
      x: (column + 0.5) * SAMPLE_STEP_POINTS,
      y: (row + 0.5) * SAMPLE_STEP_POINTS,
    });
    const depth = Math.min(column + 1, columns - column, row + 1, rows - row);
    const offCentre = Math.hypot(column + 0.5 - columns / 2, row + 0.5 - rows / 2);
    return { point, zone: placeIndex.zonesAt(point)[0], depth, offCentre };
  });
  // One sweep from each corner carries the distance to the nearest border across the grid.
  for (const sweep of [samples, [...samples].reverse()]) {
    sweep.forEach((sample, index) => {
      for (const behind of [1, columns - 1, columns, columns + 1]) {
        const neighbour = sweep[index - behind];
        const depth = neighbour && neighbour.zone === sample.zone ? neighbour.depth + 1 : 1;
        sample.depth = Math.min(sample.depth, depth);
      }
    });
  }
  return samples.sort((a, b) => b.depth - a.depth || a.offCentre - b.offCentre);
}

/**
 * Where each drawn zone's label could stand, best first. Its middle comes first, because a label
 * there keeps still as the map moves. Then comes whatever can be seen of it, from the inside out.
 */
export function labelSites(placeIndex: PlaceIndex, view: MapView, shapes: MapShape[]) {
  const sites = new Map<RuledZone, LatLng[]>();
  for (const { zone, rings } of shapes)
    sites.set(zone, [...(sites.get(zone) ?? []), deepestPointOf(rings)]);
  for (const { zone, point } of sampleView(placeIndex, view)) {
    if (zone) sites.get(zone)?.push(point);
  }
  return sites;
}
