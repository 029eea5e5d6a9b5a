import { cellsOfSquare, squaresFor } from "@kvarter/core";
import { minBy } from "es-toolkit/array";
import type { Api } from "../api";
import { downloadSquare } from "./download";
import type { DownloadedSquares, Squares } from "./zone-storage";

/** A view that needs more than this waits for the whole catalogue. */
const MOST_SQUARES = 12;

export const cellsOfSquares = (names: string[] = []) => new Set(names.flatMap(cellsOfSquare));

/** The list with the fewest cells goes first: a card's, and then those of Nearby and the map. */
export function mostNeededSquare(
  lists: string[][],
  whole: ReadonlySet<string>,
): string | undefined {
  const needs = lists
    .filter((cells) => !cells.every((cell) => whole.has(cell)))
    .map((cells) => ({ cells, squares: squaresFor(cells, whole) }))
    .filter(({ squares }) => squares.length <= MOST_SQUARES);
  return minBy(needs, ({ cells }) => cells.length)?.squares[0];
}

/** Fetches a square to add to those that the phone `had`. Screens are showing the `held` lists of cells. */
export async function downloadSquares(
  api: Api,
  name: string,
  had: Squares | null,
  held: string[][],
): Promise<DownloadedSquares> {
  const { edition, records } = await downloadSquare(api, name);
  if (edition === had?.edition) {
    return { records, squares: { edition, names: [...had.names, name] }, first: false };
  }

  // A zone that has moved could be missing from both an old square and a new one. The old ones must
  // go, and those in use are fetched again first, so that no screen loses its answer.
  const whole = cellsOfSquares(had?.names);
  const inUse = held.filter((cells) => cells.every((cell) => whole.has(cell)));
  const [names, parts] = [[name], [records]];
  for (let next; (next = mostNeededSquare(inUse, cellsOfSquares(names))); names.push(next)) {
    const square = await downloadSquare(api, next);
    if (square.edition !== edition) throw new Error("The catalogue has changed again.");
    parts.push(square.records);
  }
  return { records: parts.flat(), squares: { edition, names }, first: true };
}
