import {
  SYNC_FORMAT,
  WORST_ACCURACY_METERS,
  boundsAround,
  positionErrorMeters,
} from "@kvarter/core";
import type { Bounds, Catalogue, Spot, SyncPage } from "@kvarter/core";
import type { ExportedProvenance, PrivateCarPark } from "@kvarter/core";
import { chunk, takeRightWhile } from "es-toolkit/array";
import { isEqual } from "es-toolkit/predicate";
import type { RecordRow, Stamp } from "../../db/catalogue-tables.ts";
import { BATCH_ROWS, inSnapshot, type Db } from "../../db/connect.ts";
import { operatorNames, stepsOf } from "../../repositories/catalogue/changes.ts";
import { hasChange, headReader } from "../../repositories/catalogue/head.ts";
import { zoneBoxesFrom, zonesIn } from "../../repositories/catalogue/listings.ts";
import { isoOf, operatorsAfter, readRecords } from "../../repositories/catalogue/records.ts";
import { recordsAfter, recordsOf } from "../../repositories/catalogue/records.ts";
import { deletedByStaff } from "../../repositories/catalogue/records.ts";
import { provenanceOf } from "./merge-exported.ts";
import { BEGINNING, WHOLE_WRITE, cursorText, type SyncCursor } from "./sync-cursor.ts";

/** A phone parses and stores a page in one go, so pages are kept small in both respects. */
const PAGE_ROWS = 1000;
const PAGE_CHARACTERS = 1_000_000;

/** A border is judged by what lies a step across it. */
const BEYOND_BORDER_METERS = 2;

const LISTS = { zone: "zones", carPark: "privateCarParks", operator: "operators" } as const;

type Changes = Pick<SyncPage, keyof Catalogue | "removed">;

const noChanges = (): Changes => ({
  zones: [],
  rules: [],
  operators: [],
  privateCarParks: [],
  removed: { zones: [], operators: [], privateCarParks: [] },
});

function unpack(rows: RecordRow[], into = noChanges()): Changes {
  for (const { type, id, stamp, body } of rows) {
    if (body === null) into.removed[LISTS[type]].push(id);
    else if (type !== "zone") into[LISTS[type]].push(JSON.parse(body));
    else {
      const { rules, ...zone } = JSON.parse(body);
      zone.updatedAt = isoOf(stamp);
      into.zones.push(zone);
      into.rules.push(...rules);
    }
  }
  return into;
}

const endOf = (stamp: Stamp) => ({ stamp, position: WHOLE_WRITE });

function firstPageOf(rows: RecordRow[]): RecordRow[] {
  let characters = 0;
  return rows.slice(0, PAGE_ROWS).filter(({ body }) => {
    const fits = characters < PAGE_CHARACTERS;
    characters += body?.length ?? 0;
    return fits;
  });
}

async function wholeOf(
  snapshot: Db,
  visit: (row: RecordRow) => unknown = () => {},
): Promise<Catalogue> {
  const everything = noChanges();
  let rows: RecordRow[] = [];
  do {
    rows = await recordsAfter(snapshot, rows.at(-1) ?? BEGINNING, PAGE_ROWS);
    unpack(rows, everything);
    rows.forEach(visit);
  } while (rows.length === PAGE_ROWS);
  const { removed, ...catalogue } = everything;
  return catalogue;
}

export type CatalogueReader = ReturnType<typeof catalogueReader>;

export function catalogueReader({ db }: { db: Db }) {
  const readHead = headReader(db);

  async function zonesWithin(bounds: Bounds, filter?: { onlyApproximate: boolean }) {
    const batches = chunk(await zonesIn(db, bounds, filter), BATCH_ROWS);
    return (await Promise.all(batches.map((batch) => recordsOf(db, "zone", batch)))).flat();
  }

  async function pageAfter(since: SyncCursor, headStamp: Stamp) {
    const found = await recordsAfter(db, since, PAGE_ROWS + 1);
    const rows = firstPageOf(found);
    const last = rows.at(-1) ?? BEGINNING;
    const more = rows.length < found.length;
    // An operator that was written after its zones must not reach the phone after them.
    if (more) rows.push(...(await operatorsAfter(db, last)));
    // Read after the rows, so that none of them is of a later change.
    const { latest } = await readHead();
    const next = cursorText(more ? last : endOf(Math.max(headStamp, last.stamp)), latest);
    return { ...unpack(rows), next, more };
  }

  return {
    async changesSince(since = BEGINNING): Promise<SyncPage> {
      const { catalogueId, stamp, latest } = await readHead();
      if (since.position === WHOLE_WRITE && since.stamp >= stamp && isEqual(since.seen, latest)) {
        const next = cursorText(endOf(stamp), latest);
        return { format: SYNC_FORMAT, catalogueId, ...noChanges(), next, more: false };
      }
      const page = await pageAfter(since, stamp);
      // To a phone that has seen a change which is gone, this is another catalogue.
      const suffix = (await hasChange(db, since.seen)) ? "" : "-wound-back";
      return { format: SYNC_FORMAT, catalogueId: catalogueId + suffix, ...page };
    },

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
