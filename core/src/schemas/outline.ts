import * as v from "valibot";
import { DENMARK_BOUNDS, areaOf, boundsContain, partsOf } from "../geo/measure.ts";
import type { LatLng, Outline, OutlinePart } from "../model/geometry.ts";
import { code, type ProblemCode } from "./problems.ts";

const isListOf = (value: unknown, isItem: (item: unknown) => boolean): value is unknown[] =>
  Array.isArray(value) && value.length > 0 && value.every(isItem);

/** GeoJSON allows a height as a third number. */
const isPosition = (value: unknown) =>
  isListOf(value, Number.isFinite) && (value.length === 2 || value.length === 3);

const isPart = (value: unknown) => isListOf(value, (ring) => isListOf(ring, isPosition));

function isOutline(value: unknown): boolean {
  const { type, coordinates } = Object(value);
  if (type === "Polygon") return isPart(coordinates);
  return type === "MultiPolygon" && isListOf(coordinates, isPart);
}

function placeFault({ lat, lng }: LatLng): ProblemCode | null {
  if (boundsContain(DENMARK_BOUNDS, { lat, lng })) return null;
  return boundsContain(DENMARK_BOUNDS, { lat: lng, lng: lat }) ? "axes_swapped" : "outside_denmark";
}

function ringFault(ring: OutlinePart[number]): ProblemCode | null {
  for (const [lng, lat] of ring) {
    const fault = placeFault({ lat, lng });
    if (fault) return fault;
  }
  const [first, last] = [ring[0]!, ring.at(-1)!];
  const closed = first[0] === last[0] && first[1] === last[1];
  if (ring.length < (closed ? 4 : 3)) return "too_few_corners";
  return closed ? null : "ring_open";
}

/** A ring may cross itself: publishers' outlines do, and the lookup copes. */
function outlineFault(outline: Outline): ProblemCode | null {
  const fault = partsOf(outline).flat().map(ringFault).find(Boolean);
  return fault ?? (areaOf(outline) > 0 ? null : "no_area");
}

const faultless = <Value>(faultOf: (value: Value) => ProblemCode | null) =>
  v.rawCheck<Value>(({ dataset, addIssue }) => {
    const message = dataset.typed && faultOf(dataset.value);
    if (message) addIssue({ message });
  });

export const outlineSchema = v.pipe(
  v.custom<Outline>(isOutline, code("not_outline")),
  faultless(outlineFault),
  v.transform(({ type, coordinates }) => ({ type, coordinates }) as Outline),
);

export const locationSchema = v.pipe(
  v.object({ lat: v.number(), lng: v.number() }),
  faultless(placeFault),
);
