import { WORST_ACCURACY_METERS, boundsAround, positionErrorMeters } from "@kvarter/core";
import type { Bounds, Catalogue, ExportedProvenance, PrivateCarPark, Spot } from "@kvarter/core";
import { chunk, takeRightWhile } from "es-toolkit/array";
import type { RecordRow } from "../../db/catalogue-tables.ts";
import { BATCH_ROWS, inSnapshot, type Db } from "../../db/connect.ts";
import { operatorNames, stepsOf } from "../../repositories/catalogue/changes.ts";
import { zoneBoxesFrom, zonesIn } from "../../repositories/catalogue/listings.ts";
import { deletedByStaff, isoOf, readRecords } from "../../repositories/catalogue/records.ts";
import { recordsAfter, recordsOf } from "../../repositories/catalogue/records.ts";
import { provenanceOf } from "./merge-exported.ts";
import { BEGINNING } from "./sync-cursor.ts";
import { noChanges, unpack } from "./unpack.ts";

/** A border is judged by what lies a step across it. */
const BEYOND_BORDER_METERS = 2;

async function wholeOf(
  snapshot: Db,
  visit: (row: RecordRow) => unknown = () => {},
): Promise<Catalogue> {
  const everything = noChanges();
  let rows: RecordRow[] = [];
  do {
    rows = await recordsAfter(snapshot, rows.at(-1) ?? BEGINNING, BATCH_ROWS);
    unpack(rows, everything);
    rows.forEach(visit);
  } while (rows.length === BATCH_ROWS);
  const { removed, ...catalogue } = everything;
  return catalogue;
}

export type CatalogueReader = ReturnType<typeof catalogueReader>;

export function catalogueReader({ db }: { db: Db }) {
  async function zonesWithin(bounds: Bounds, filter?: { onlyApproximate: boolean }) {
    const batches = chunk(await zonesIn(db, bounds, filter), BATCH_ROWS);
    return (await Promise.all(batches.map((batch) => recordsOf(db, "zone", batch)))).flat();
  }

  return {
    whole: () => inSnapshot(db, (snapshot) => wholeOf(snapshot)),

    /** The catalogue, with where each record came from and what staff have done to it. */
    exported(): Promise<Catalogue & { provenance?: ExportedProvenance[] }> {
      return inSnapshot(db, async (snapshot) => {
        const provenance: ExportedProvenance[] = [];
        const catalogue = await wholeOf(snapshot, (row) => provenance.push(...provenanceOf(row)));
        for (const { type, id, origin, name, stamp } of await deletedByStaff(snapshot)) {
          if (type !== "operator") {
            provenance.push({ type, id, origin, deleted: { name, at: isoOf(stamp) } });
          }
        }
        return { ...catalogue, ...(provenance.length > 0 && { provenance }) };
      });
    },

    /** All that bears on a spot, which reaches further where outlines are approximate. */
    async zonesAround(spot: Spot) {
      const within = (meters: number) => boundsAround(spot, positionErrorMeters(spot) + meters);
      const rough = await zonesWithin(within(WORST_ACCURACY_METERS), { onlyApproximate: true });
      const worst = rough.reduce((most, zone) => Math.max(most, zone.accuracyMeters ?? 0), 0);
      return zonesWithin(within(worst + BEYOND_BORDER_METERS));
    },

    zonesWithin,
    zonesFrom: (origin: string) => zoneBoxesFrom(db, origin),
    zones: () => readRecords(db, "zone"),
    carParks: () => readRecords(db, "carPark"),
    operators: () => readRecords(db, "operator"),
    operatorNames: () => operatorNames(db),
    deletedCarParks: async (): Promise<PrivateCarPark[]> =>
      (await deletedByStaff(db)).flatMap(({ type, body }) =>
        type === "carPark" && body ? JSON.parse(body) : [],
      ),

    async formerCarParks(ids: string[]): Promise<PrivateCarPark[]> {
      const read = (batch: string[]) => stepsOf(db, "carPark", batch);
      const steps = (await Array.fromAsync(chunk(ids, BATCH_ROWS), read)).flat();
      // Only since it was last added: after an undo, the id may have gone to another car park.
      return [...Map.groupBy(steps, ({ id }) => id).values()]
        .flatMap((ofOne) => takeRightWhile(ofOne, ({ body }) => body !== null))
        .flatMap(({ origin, body }) => (origin === null ? JSON.parse(body!) : []));
    },
  };
}
