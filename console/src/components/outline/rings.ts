import { ZoneIndex, partsOf, type Outline, type OutlinePart, type Position } from "@kvarter/core";

export type Ring = Position[];

/** Ring 0 is a part's edge, and the rest are its holes. */
export interface RingPlace {
  part: number;
  ring: number;
}

export function outlineOf(parts: OutlinePart[]): Outline | null {
  if (parts.length > 1) return { type: "MultiPolygon", coordinates: parts };
  return parts[0] ? { type: "Polygon", coordinates: parts[0] } : null;
}

export function ringsOf(outline: Outline | null): (RingPlace & { corners: Ring })[] {
  const parts = outline ? partsOf(outline) : [];
  return parts.flatMap((rings, part) => rings.map((corners, ring) => ({ part, ring, corners })));
}

export function withPart(outline: Outline | null, corners: Ring) {
  return outlineOf([...(outline ? partsOf(outline) : []), [corners]]);
}

/** Null unless every corner lies in one and the same part. */
export function withHole(outline: Outline, corners: Ring) {
  const parts = partsOf(outline);
  const index = parts.findIndex((part) => {
    const area = new ZoneIndex([{ polygon: outlineOf([part])! }]);
    return corners.every(([lng, lat]) => area.at({ lat, lng }).length > 0);
  });
  return index === -1 ? null : outlineOf(parts.with(index, [...parts[index]!, corners]));
}

export function withRing(outline: Outline, { part, ring }: RingPlace, corners: Ring) {
  const parts = partsOf(outline);
  return outlineOf(parts.with(part, parts[part]!.with(ring, corners)));
}

export function withoutCorner(corners: Ring, index: number): Ring {
  const open = corners.slice(0, -1).toSpliced(index, 1);
  return [...open, open[0]!];
}

/** A part takes its holes with it. */
export function withoutRing(outline: Outline, { part, ring }: RingPlace) {
  const parts = partsOf(outline);
  return outlineOf(
    ring === 0 ? parts.toSpliced(part, 1) : parts.with(part, parts[part]!.toSpliced(ring, 1)),
  );
}
