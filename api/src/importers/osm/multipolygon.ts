import { ZoneIndex, areaOf } from "@kvarter/core";
import type { Outline, OutlinePart, Position } from "@kvarter/core";

/** Joins lines end to end. Null if some do not close. */
function ringsOf(lines: Position[][]): Position[][] | null {
  const byEnd = Map.groupBy(
    lines.flatMap((line) => [line, line.toReversed()].map((run) => ({ line, run }))),
    ({ run }) => String(run[0]),
  );
  const unused = new Set(lines);
  const rings: Position[][] = [];
  for (const first of unused) {
    unused.delete(first);
    const ring = [...first];
    while (String(ring.at(-1)) !== String(ring[0])) {
      const next = byEnd.get(String(ring.at(-1)))!.find(({ line }) => unused.has(line));
      if (!next) return null;
      unused.delete(next.line);
      for (const position of next.run.slice(1)) ring.push(position);
    }
    rings.push(ring);
  }
  return rings;
}

/** Mappers' roles are often wrong, so a hole is told by lying within another ring. */
function partsOf(rings: Position[][]): OutlinePart[] {
  const shapes = rings
    .map((ring) => {
      const polygon: Outline = { type: "Polygon", coordinates: [ring] };
      return { ring, polygon, area: areaOf(polygon), part: [ring] };
    })
    .sort((a, b) => b.area - a.area);
  const index = new ZoneIndex(shapes);
  return shapes.flatMap(({ ring, area, part }) => {
    // Rings may touch at a corner, so the middle of an edge is asked about.
    const [[lng, lat], [nextLng, nextLat] = [lng, lat]] = ring as [Position, Position?];
    const around = index
      .at({ lng: (lng + nextLng) / 2, lat: (lat + nextLat) / 2 })
      .filter((other) => other.area > area)
      .sort((a, b) => a.area - b.area);
    if (around.length % 2 === 0) return [part];
    around[0]!.part.push(ring);
    return [];
  });
}

/** The area that some ways enclose. There is none unless they all close. */
export function partsWithin(lines: Position[][]): OutlinePart[] {
  const rings = ringsOf(lines) ?? [];
  return rings.length === 1 ? [rings] : partsOf(rings);
}
