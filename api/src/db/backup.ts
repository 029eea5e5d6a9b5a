import { randomUUID } from "node:crypto";
import { isDeepStrictEqual } from "node:util";
import { advanceHead, headReader } from "../repositories/catalogue/head.ts";
import {
  BACKUP_FORMAT,
  batchesOf,
  saveBackup,
  verifiedHeading,
  type Batch,
  type Heading,
} from "./backup-file.ts";
import { BATCH_ROWS, inSnapshot, type Db } from "./connect.ts";
import { MIGRATION_NAMES } from "./migrate.ts";
import type { Tables } from "./tables.ts";

/**
 * Each after those that it refers to. The head row is left out, since a restored catalogue must be
 * a new one to every phone.
 */
export const COPIED_TABLES: (keyof Tables)[] = [
  "catalogueRecords",
  "catalogueListings",
  "changes",
  "changeItems",
  "backdropLayers",
  "staff",
  "users",
  "tokens",
  "purchases",
  "takenIds",
  "vehicles",
  "sessions",
  "signInCodes",
  "rateCounts",
];

/** Returns the number of rows. */
export function writeBackup(db: Db, file: string): Promise<number> {
  return inSnapshot(db, async (snapshot) => {
    const readHead = headReader(snapshot);
    const { stamp } = await readHead();
    let count = 0;
    async function* entries(): AsyncGenerator<Heading | Batch> {
      yield { format: BACKUP_FORMAT, migrations: MIGRATION_NAMES, stamp };
      for (const table of COPIED_TABLES) {
        const rows: object[] = [];
        for await (const row of snapshot.selectFrom(table).selectAll().stream(BATCH_ROWS)) {
          count++;
          if (rows.push(row) === BATCH_ROWS) yield { table, rows: rows.splice(0) };
        }
        if (rows.length > 0) yield { table, rows };
      }
    }
    await saveBackup(file, entries());
    return count;
  });
}

/** All or nothing. What it replaces is first saved in `wayBack`. Returns the number of rows. */
export async function restoreBackup(db: Db, file: string, wayBack: string): Promise<number> {
  const heading = await verifiedHeading(file);
  if (!isDeepStrictEqual(heading.migrations, MIGRATION_NAMES)) {
    throw new Error(
      `${file} has another database format. Restore it with the version that made it.`,
    );
  }
  await writeBackup(db, wayBack);
  return db.transaction().execute(async (trx) => {
    await advanceHead(trx, heading.stamp);
    await trx.updateTable("catalogueHead").set({ catalogueId: randomUUID() }).execute();
    for (const table of COPIED_TABLES.toReversed()) await trx.deleteFrom(table).execute();
    let count = 0;
    for await (const { table, rows } of batchesOf(file)) {
      await trx.insertInto(table).values(rows).execute();
      count += rows.length;
    }
    return count;
  });
}
