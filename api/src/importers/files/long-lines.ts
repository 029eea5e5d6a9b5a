import type { Position } from "@kvarter/core";
import { range, sumBy } from "es-toolkit/math";

const PIECE_POINTS = 200;

/**
 * Widening takes time by the square of a line's points, so long lines are widened piece by piece.
 * Two pieces share a stretch, which leaves no gap at the bend between them.
 */
export function inPieces(lines: Position[][]): Position[][][] {
  if (sumBy(lines, (line) => line.length) <= PIECE_POINTS) return [lines];
  return lines.flatMap((line) =>
    range(0, Math.max(1, line.length - 2), PIECE_POINTS - 2).map((start) => [
      line.slice(start, start + PIECE_POINTS),
    ]),
  );
}
