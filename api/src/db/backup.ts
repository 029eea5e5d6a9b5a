import { randomUUID } from "node:crypto";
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
import { inScratchDatabase, migrateScratch, tablesOf } from "./scratch-database.ts";
import type { Tables } from "./tables.ts";

/** The head row is left out, since a restored catalogue must be a new one to every phone. */
async function copiedTables(scratch: Db) {
  return (await tablesOf(scratch)).filter((table) => table !== "catalogueHead");
}

const stampOf = async (db: Db) => (await headReader(db)()).stamp;

async function* readRows(trx: Db, tables: (keyof Tables)[]): AsyncGenerator<Batch> {
  for (const table of tables) {
    const rows: object[] = [];
    for await (const row of trx.selectFrom(table).selectAll().stream(BATCH_ROWS)) {
      if (rows.push(row) === BATCH_ROWS) yield { table, rows: rows.splice(0) };
    }
    if (rows.length > 0) yield { table, rows };
  }
}

async function replaceRows(trx: Db, tables: (keyof Tables)[], batches: AsyncIterable<Batch>) {
  for (const table of tables.toReversed()) await trx.deleteFrom(table).execute();
  let count = 0;
  for await (const { table, rows } of batches) {
    await trx.insertInto(table).values(rows).execute();
    count += rows.length;
  }
  return count;
}

/** Returns the number of rows. */
export async function writeBackup(db: Db, file: string): Promise<number> {
  const tables = await inScratchDatabase(MIGRATION_NAMES, copiedTables);
  return inSnapshot(db, async (snapshot) => {
    let count = 0;
    async function* entries(): AsyncGenerator<Heading | Batch> {
      yield { format: BACKUP_FORMAT, migrations: MIGRATION_NAMES, stamp: await stampOf(snapshot) };
      for await (const batch of readRows(snapshot, tables)) {
        count += batch.rows.length;
        yield batch;
      }
    }
    await saveBackup(file, entries());
    return count;
  });
}

/**
 * Lends the backup as a database of today's format. Its rows are loaded into the tables that they
 * came from, and then go through the same migrations as a live database of that age.
 */
async function openBackup<Result>(file: string, work: (backup: Db) => Promise<Result>) {
  const { migrations, stamp } = await verifiedHeading(file);
  if (migrations.some((name, index) => name !== MIGRATION_NAMES[index])) {
    throw new Error(
      `${file} was made by a newer version of Kvarter. Upgrade Kvarter, and then restore it.`,
    );
  }
  return inScratchDatabase(migrations, async (scratch) => {
    await scratch.updateTable("catalogueHead").set({ stamp }).execute();
    await replaceRows(scratch, await copiedTables(scratch), batchesOf(file));
    await migrateScratch(scratch, MIGRATION_NAMES.slice(migrations.length));
    return work(scratch);
  });
}

/** All or nothing. What it replaces is first saved in `wayBack`. Returns the number of rows. */
export function restoreBackup(db: Db, file: string, wayBack: string): Promise<number> {
  return openBackup(file, async (backup) => {
    const tables = await copiedTables(backup);
    await writeBackup(db, wayBack);
    return db.transaction().execute(async (trx) => {
      await advanceHead(trx, await stampOf(backup));
      await trx.updateTable("catalogueHead").set({ catalogueId: randomUUID() }).execute();
      return replaceRows(trx, tables, readRows(backup, tables));
    });
  });
}
