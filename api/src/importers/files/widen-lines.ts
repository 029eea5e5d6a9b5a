import { METERS_PER_DEGREE_LAT, metersPerDegreeLng } from "@kvarter/core";
import type { OutlinePart, Position } from "@kvarter/core";
import { ClipperOffset, EndType, JoinType, PolyTree64 } from "clipper2-ts";
import type { Paths64, PolyPath64 } from "clipper2-ts";
import { rounded } from "./projection.ts";

const HALF_WIDTH_MM = 2500;

const childrenOf = (node: PolyPath64) =>
  Array.from({ length: node.count }, (_, at) => node.child(at));

/** Lets `draw` work on the lines in millimetres east and north. */
export function drawnFrom(
  lines: Position[][],
  draw: (paths: Paths64, into: PolyTree64) => void,
): OutlinePart[] {
  const [originLng, originLat] = lines[0]![0]!;
  const perLng = metersPerDegreeLng(originLat) * 1000;
  const perLat = METERS_PER_DEGREE_LAT * 1000;
  const inMillimetres = ([lng, lat]: Position) => ({
    x: Math.round((lng - originLng) * perLng),
    y: Math.round((lat - originLat) * perLat),
  });

  const strips = new PolyTree64();
  draw(
    lines.map((line) => line.map(inMillimetres)),
    strips,
  );

  const ringOf = ({ poly }: PolyPath64) =>
    [...poly!, poly![0]!].map(({ x, y }) =>
      rounded([originLng + x / perLng, originLat + y / perLat]),
    );
  const partsIn = (node: PolyPath64): OutlinePart[] =>
    childrenOf(node).flatMap((strip) => {
      const holes = childrenOf(strip);
      return [[strip, ...holes].map(ringOf), ...holes.flatMap(partsIn)];
    });
  return partsIn(strips);
}

/** The ends are cut square, so that a bay does not reach into the next one. */
export function widenLines(lines: Position[][]): OutlinePart[] {
  return drawnFrom(lines, (paths, strips) => {
    const offset = new ClipperOffset();
    offset.addPaths(paths, JoinType.Miter, EndType.Butt);
    offset.execute(HALF_WIDTH_MM, strips);
  });
}
