import { DEFAULT_MIGRATION_TABLE, Migrator, sql } from "kysely";
import type { Db } from "./connect.ts";
import { MIGRATIONS } from "./migrations/index.ts";

export const MIGRATION_NAMES = Object.keys(MIGRATIONS);

/** Empty on a new database. Any other failure is met again, and reported, by the migrator. */
async function appliedMigrations(db: Db): Promise<string[]> {
  const applied = sql<{ name: string }>`select name from ${sql.table(DEFAULT_MIGRATION_TABLE)}`;
  const { rows } = await applied.execute(db).catch(() => ({ rows: [] }));
  return rows.map((row) => row.name);
}

/** Safe when several processes start at once. An up-to-date database is not locked at all. */
export async function migrate(db: Db) {
  const applied = await appliedMigrations(db);
  if (applied.some((name) => !MIGRATION_NAMES.includes(name))) {
    throw new Error("This database was written by a newer version of Kvarter.");
  }
  if (applied.length === MIGRATION_NAMES.length) return;
  const provider = { getMigrations: async () => MIGRATIONS };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) throw error;
}
