// An outline as text: a corner on each line, an empty line before each part, "hole" before a hole.
import type { Outline, OutlinePart, Position } from "@kvarter/core";
import { isEqual } from "es-toolkit";
import { outlineOf, ringsOf, type Ring } from "./rings";

const CORNER = /^(\d+(?:[.,]\d+)?)(?:\s*[,;]\s*|\s+)(\d+(?:[.,]\d+)?)$/;
const HOLE = /^(hole|hul):?$/i;

export function writeOutline(outline: Outline | null, holeWord: string): string {
  return ringsOf(outline)
    .flatMap(({ ring, corners }) => [
      ring === 0 ? "" : holeWord,
      ...corners.slice(0, -1).map(([lng, lat]) => `${lat}, ${lng}`),
    ])
    .join("\n")
    .trim();
}

/** In either order: all over Denmark, the latitude is the larger number. */
export function readCorner(text: string): Position | null {
  const numbers = CORNER.exec(text.trim())
    ?.slice(1)
    .map((part) => Number(part.replace(",", ".")));
  return numbers ? [Math.min(...numbers), Math.max(...numbers)] : null;
}

function geometryIn(geoJson: string): unknown {
  try {
    const parsed = JSON.parse(geoJson);
    const feature = parsed.features?.length === 1 ? parsed.features[0] : parsed;
    return feature.geometry ?? feature;
  } catch {
    return geoJson;
  }
}

const closed = (ring: Ring) => (isEqual(ring[0], ring.at(-1)) ? ring : [...ring, ring[0]!]);

/** Also takes GeoJSON. What it gives is still to be checked. */
export function readOutline(text: string): { outline: unknown } | { badLine: number } {
  if (text.trim().startsWith("{")) return { outline: geometryIn(text) };
  const parts: OutlinePart[] = [];
  let begins: "part" | "hole" | null = "part";
  for (const [index, line] of text
    .split("\n")
    .map((line) => line.trim())
    .entries()) {
    const corner = readCorner(line);
    if (corner) {
      if (begins === "part") parts.push([]);
      if (begins) parts.at(-1)!.push([]);
      parts.at(-1)!.at(-1)!.push(corner);
      begins = null;
    } else if (HOLE.test(line) && parts.length > 0) begins = "hole";
    else if (line) return { badLine: index + 1 };
    else begins ??= "part";
  }
  return { outline: outlineOf(parts.map((part) => part.map(closed))) };
}
