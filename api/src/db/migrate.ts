import { DEFAULT_MIGRATION_TABLE, Migrator, sql } from "kysely";
import type { Db } from "./connect.ts";
import { MIGRATIONS } from "./migrations/index.ts";

export const MIGRATION_NAMES = Object.keys(MIGRATIONS);

const UNDEFINED_TABLE = "42P01";

/** Oldest first, and none on a new database. */
export async function appliedMigrations(db: Db): Promise<string[]> {
  const applied = sql<{ name: string }>`select name from ${sql.table(DEFAULT_MIGRATION_TABLE)}`;
  const { rows } = await applied.execute(db).catch((error) => {
    if (error.code !== UNDEFINED_TABLE && !error.message.startsWith("no such table")) throw error;
    return { rows: [] };
  });
  const names = rows.map((row) => row.name).sort();
  if (names.some((name) => !MIGRATION_NAMES.includes(name))) {
    throw new Error("This database was written by a newer version of Kvarter.");
  }
  return names;
}

/** Safe when several processes start at once. An up-to-date database is not locked at all. */
export async function migrate(db: Db) {
  if ((await appliedMigrations(db)).length === MIGRATION_NAMES.length) return;
  const provider = { getMigrations: async () => MIGRATIONS };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) throw error;
}
