import Sqlite from "better-sqlite3";
import { Kysely, SqliteDialect, sql } from "kysely";
import type { Db } from "./connect.ts";
import { MIGRATIONS } from "./migrations/index.ts";
import type { Tables } from "./tables.ts";

/**
 * Lends a new database that has had the named migrations. Its file has no name, so SQLite leaves
 * nothing of it behind even if the process is killed.
 */
export async function inScratchDatabase<Result>(
  migrations: string[],
  work: (scratch: Db) => Promise<Result>,
): Promise<Result> {
  const db: Db = new Kysely({ dialect: new SqliteDialect({ database: new Sqlite("") }) });
  try {
    return await db.transaction().execute(async (scratch) => {
      await migrateScratch(scratch, migrations);
      return work(scratch);
    });
  } finally {
    await db.destroy();
  }
}

export async function migrateScratch(scratch: Db, migrations: string[]) {
  for (const name of migrations) await MIGRATIONS[name]!.up(scratch);
}

/**
 * The tables that the migrations made, each after those that it refers to. The real database
 * cannot be asked, since on PostgreSQL it may hold tables that are not ours.
 */
export async function tablesOf(scratch: Db): Promise<(keyof Tables)[]> {
  const { rows: references } = await sql<{ child: string; parent: string }>`
    select name as child, "table" as parent from sqlite_schema, pragma_foreign_key_list(name)
    where child <> parent`.execute(scratch);
  const afterParents = (table: string): string[] => [
    ...references.flatMap(({ child, parent }) => (child === table ? afterParents(parent) : [])),
    table,
  ];
  const tables = await scratch.introspection.getTables();
  const names = tables.flatMap(({ name, isView }) => (isView ? [] : afterParents(name)));
  return [...new Set(names)] as (keyof Tables)[];
}
