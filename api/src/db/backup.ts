import { randomUUID } from "node:crypto";
import { difference } from "es-toolkit/array";
import { advanceHead, headStamp } from "../repositories/catalogue/head.ts";
import {
  BACKUP_FORMAT,
  batchesOf,
  firstRowsIn,
  saveBackup,
  verifiedHeading,
  type Batch,
  type Heading,
} from "./backup-file.ts";
import type { ChangeRow } from "./catalogue-tables.ts";
import { inSnapshot, type Db } from "./connect.ts";
import { MIGRATION_NAMES, appliedMigrations } from "./migrate.ts";
import { inScratchDatabase, migrateScratch, tablesOf } from "./scratch-database.ts";
import type { Tables } from "./tables.ts";
import { readRows, shutOutWriters } from "./whole-tables.ts";

/** A database with rows in neither counts as empty. */
const WORTH_KEEPING = ["catalogueRecords", "users"] as const;

/** Never restored, since they may have been withdrawn or used after the backup. */
const CREDENTIALS = ["tokens", "signInCodes"] as const;

/** The head row is left out, since a restored catalogue must be a new one to every phone. */
async function copiedTables(scratch: Db) {
  return (await tablesOf(scratch)).filter((table) => table !== "catalogueHead");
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

async function saveRows(trx: Db, migrations: string[], file: string) {
  const tables = await inScratchDatabase(migrations, copiedTables);
  let count = 0;
  async function* entries(): AsyncGenerator<Heading | Batch> {
    yield { format: BACKUP_FORMAT, migrations, stamp: await headStamp(trx) };
    for await (const batch of readRows(trx, tables)) {
      count += batch.rows.length;
      yield batch;
    }
  }
  await saveBackup(file, entries());
  return count;
}

async function isEmpty(db: Db) {
  for (const table of WORTH_KEEPING) {
    if (await db.selectFrom(table).select("id").limit(1).executeTakeFirst()) return false;
  }
  return true;
}

/** Why this database must not replace that backup. History only grows, and a restore brings it along. */
async function mismatchWith(db: Db, file: string) {
  if (await isEmpty(db)) {
    const worthKeeping = await firstRowsIn(file, WORTH_KEEPING);
    return worthKeeping.length > 0 && `The database is empty and ${file} is not`;
  }
  const steps = ((await firstRowsIn(file, ["changes"])) as ChangeRow[]).map(({ id }) => id);
  if (steps.length === 0) return false;
  const shared = await db.selectFrom("changes").select("id").where("id", "in", steps).execute();
  return shared.length === 0 && `${file} is a backup of another database`;
}

/** Only reads, so a database of an earlier version is saved as it is. Returns the number of rows. */
export async function writeBackup(db: Db, file: string): Promise<number> {
  const migrations = await appliedMigrations(db);
  if (migrations.length === 0) {
    throw new Error("Kvarter has never used this database. Check KVARTER_HOME or DATABASE_URL.");
  }
  const mismatch = await mismatchWith(db, file);
  if (mismatch) {
    throw new Error(`${mismatch}, so it was left alone. Check KVARTER_HOME or DATABASE_URL.`);
  }
  return inSnapshot(db, (snapshot) => saveRows(snapshot, migrations, file));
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

async function peopleIn(db: Db) {
  const staff = await db.selectFrom("staff").select("email").orderBy("email").execute();
  const users = await db.selectFrom("users").select("id").execute();
  return { staff: staff.map(({ email }) => email), accounts: users.map(({ id }) => id) };
}

/**
 * All or nothing. What it replaces is first saved in `wayBack`, with all writers waiting, so every
 * write is either in that file or made after the restore.
 */
export function restoreBackup(db: Db, file: string, wayBack: string) {
  return openBackup(file, async (backup) => {
    for (const table of CREDENTIALS) await backup.deleteFrom(table).execute();
    const tables = await copiedTables(backup);
    return db.transaction().execute(async (trx) => {
      // Editors begin with the head and drivers with their account, so those are locked first.
      await shutOutWriters(trx, ["catalogueHead", "users", ...tables]);
      await saveRows(trx, MIGRATION_NAMES, wayBack);
      const [before, after] = [await peopleIn(trx), await peopleIn(backup)];
      await advanceHead(trx, await headStamp(backup));
      await trx.updateTable("catalogueHead").set({ catalogueId: randomUUID() }).execute();
      return {
        rows: await replaceRows(trx, tables, readRows(backup, tables)),
        staffBack: difference(after.staff, before.staff),
        accountsBack: difference(after.accounts, before.accounts).length,
      };
    });
  });
}
