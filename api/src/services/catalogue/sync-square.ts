import { METERS_PER_DEGREE_LAT, boundsOfSquare, cellOfArea, cellsOfSquare } from "@kvarter/core";
import { SYNC_FORMAT, cellOfCarPark, partInSquare, type SyncSquare } from "@kvarter/core";
import { chunk, uniq } from "es-toolkit/array";
import { BATCH_ROWS, type Db } from "../../db/connect.ts";
import { headReader } from "../../repositories/catalogue/head.ts";
import { zonesIn } from "../../repositories/catalogue/listings.ts";
import { readRecords, storedRecords } from "../../repositories/catalogue/records.ts";
import { unpack } from "./unpack.ts";

// How far a square's cells reach past its edges: those for zones of up to that length, and the largest.
const NEAR_METERS = 1000;
const FAR_METERS = 100_000;

/** Only the outline tells a kerb. The areas' cells reach further, so this misses none of them. */
async function likelyZones(snapshot: Db, square: string, cells: Set<string>) {
  const near = await zonesIn(snapshot, boundsOfSquare(square, NEAR_METERS));
  const far = await zonesIn(snapshot, boundsOfSquare(square, FAR_METERS), {
    longerThanDegrees: NEAR_METERS / METERS_PER_DEGREE_LAT,
  });
  return [...near, ...far].filter(({ bounds }) => cells.has(cellOfArea(bounds)));
}

/** Reads all the records that a phone files under a square's cells. */
export function squareReader() {
  // No column says where a car park is, so they are all read once for each edition.
  let filed = { edition: "", carParks: [] as { id: string; cell: string }[] };

  async function carParksIn(snapshot: Db, edition: string, cells: Set<string>) {
    if (filed.edition !== edition) {
      const all = await readRecords(snapshot, "carPark");
      filed = { edition, carParks: all.map((it) => ({ id: it.id, cell: cellOfCarPark(it) })) };
    }
    return filed.carParks.filter(({ cell }) => cells.has(cell));
  }

  return async (snapshot: Db, square: string): Promise<SyncSquare> => {
    const { edition } = await headReader(snapshot)();
    const cells = new Set(cellsOfSquare(square));
    const found = unpack(await storedRecords(snapshot, "operator"));
    for (const [type, places] of [
      ["zone", await likelyZones(snapshot, square, cells)],
      ["carPark", await carParksIn(snapshot, edition, cells)],
    ] as const) {
      for (const ids of chunk(uniq(places.map(({ id }) => id)), BATCH_ROWS)) {
        unpack(await storedRecords(snapshot, type, ids), found);
      }
    }
    return { format: SYNC_FORMAT, edition, ...partInSquare(found, square) };
  };
}
