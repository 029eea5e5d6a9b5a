import type { OutlinePart, Position } from "@kvarter/core";
import {
  ClipType,
  FillRule,
  booleanOpWithPolyTree,
  isPositive,
  simplifyPaths,
  union,
} from "clipper2-ts";
import type { Path64, Paths64 } from "clipper2-ts";
import { drawnFrom } from "../files/widen-lines.ts";
import type { Side } from "./street-sides.ts";

const WIDTH_MM = 8000;
/** Corners that add less than this are not worth downloading. */
const TOLERANCE_MM = 100;

/** A rectangle beside each stretch of the line, and a wedge that fills each bend. */
function tilesBeside(line: Path64, side: Side): Paths64 {
  const tiles: Paths64 = [];
  line.slice(1).forEach((to, index) => {
    const from = line[index]!;
    const [east, north] = [to.x - from.x, to.y - from.y];
    if (!east && !north) return;
    const scale = (side === "left" ? WIDTH_MM : -WIDTH_MM) / Math.hypot(east, north);
    const [outerFrom, outerTo] = [from, to].map(({ x, y }) => ({
      x: Math.round(x - north * scale),
      y: Math.round(y + east * scale),
    }));
    const before = tiles.at(-1);
    if (before) tiles.push([from, before[2]!, outerFrom!]);
    tiles.push([from, to, outerTo!, outerFrom!]);
  });
  return tiles.map((tile) => (isPositive(tile) ? tile : tile.toReversed()));
}

/** From a street's centre line to 8 m out, on one side as seen along the line. */
export function stripBeside(lines: Position[][], side: Side): OutlinePart[] {
  return drawnFrom(lines, (paths, strip) => {
    const tiles = paths.flatMap((path) => tilesBeside(path, side));
    const rings = simplifyPaths(union(tiles, FillRule.NonZero), TOLERANCE_MM);
    booleanOpWithPolyTree(ClipType.Union, rings, null, strip, FillRule.NonZero);
  });
}
