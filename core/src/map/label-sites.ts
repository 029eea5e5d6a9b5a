import polylabel from "polylabel";
import { stepIn, walkEdges } from "../geo/edge-walk.ts";
import {
  METERS_PER_DEGREE_LAT,
  boundsOfRings,
  metersPerDegreeLng,
  movedBy,
} from "../geo/measure.ts";
import type { LatLng, OutlinePart, Position } from "../model/geometry.ts";
import type { PlaceIndex } from "../place/place-index.ts";
import { zoneWidth } from "../place/zone-width.ts";
import type { MapShape } from "./shapes.ts";
import { centreOf, toGround, type MapView } from "./view.ts";
import { sizeOf } from "./zone-size.ts";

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

const kerbMiddles = new WeakMap<OutlinePart, LatLng>();

/** A kerb is equally deep all along, so it is quicker to step in from the middle of a side. */
export function middleOf({ zone, part, rings, size }: MapShape): LatLng {
  if (size !== "kerb") return deepestPointOf(size === "lot" ? part : rings);
  if (!kerbMiddles.has(part)) {
    const centre = centreOf(boundsOfRings(part));
    const [side] = walkEdges({ type: "Polygon", coordinates: part }, centre, Infinity, Infinity);
    kerbMiddles.set(part, side ? stepIn(centre, side, zoneWidth(zone) / 2).point : centre);
  }
  return kerbMiddles.get(part)!;
}

/** A grid of points over the view, each with the smallest district there. The deepest come first. */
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
    const zone = placeIndex.zonesAt(point).find((each) => sizeOf(each) === "district");
    return { point, zone, depth, offCentre };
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

let lastSampled: { of: [PlaceIndex, MapView]; samples: ReturnType<typeof sampleView> } | undefined;

/** Points of whatever can be seen of the shape's zone, from the inside out. */
export function visibleSites(placeIndex: PlaceIndex, view: MapView, shape: MapShape): LatLng[] {
  if (lastSampled?.of[0] !== placeIndex || lastSampled.of[1] !== view) {
    lastSampled = { of: [placeIndex, view], samples: sampleView(placeIndex, view) };
  }
  return lastSampled.samples.flatMap(({ zone, point }) =>
    zone?.id === shape.zone.id ? point : [],
  );
}
