import { DEFAULT_MIGRATION_TABLE, Migrator, sql } from "kysely";
import type { Db } from "./connect.ts";
import * as catalogue from "./migrations/001-catalogue.ts";
import * as accounts from "./migrations/002-accounts.ts";
import * as backdrop from "./migrations/003-backdrop.ts";
import * as zonesByPlace from "./migrations/004-zones-by-place.ts";

const migrations = {
  "001-catalogue": catalogue,
  "002-accounts": accounts,
  "003-backdrop": backdrop,
  "004-zones-by-place": zonesByPlace,
};

/** Names the format of the database, and of its backups. */
export const MIGRATION_NAMES = Object.keys(migrations);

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
  const provider = { getMigrations: async () => migrations };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) throw error;
}
