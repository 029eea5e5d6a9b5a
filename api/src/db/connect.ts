import { CompiledQuery, Kysely, type Compilable } from "kysely";
import type { Settings } from "../settings.ts";
import { postgresDialect } from "./postgres-dialect.ts";
import { sqliteDialect } from "./sqlite-dialect.ts";
import { makePrivate, sqliteFileIn } from "./sqlite-file.ts";
import type { Tables } from "./tables.ts";

export type Db = Kysely<Tables>;

/** How many rows go into one statement. Both engines limit its parameters. */
export const BATCH_ROWS = 500;

export function connect({ databaseUrl, home }: Settings): Db {
  if (databaseUrl) return new Kysely({ dialect: postgresDialect(databaseUrl) });
  const file = sqliteFileIn(home);
  makePrivate(file);
  return new Kysely({ dialect: sqliteDialect(file) });
}

/** Runs several reads on the database as it was at one moment, without holding up any writer. */
export function inSnapshot<Result>(db: Db, read: (snapshot: Db) => Promise<Result>) {
  return db
    .transaction()
    .setAccessMode("read only")
    .setIsolationLevel("repeatable read")
    .execute(read);
}

/** A write that has been built and not yet run. */
export type Statement = Compilable & { execute(): Promise<unknown> };

export const runCompiled = (db: Db, sql: string, parameters: unknown[]) =>
  db.executeQuery(CompiledQuery.raw(sql, parameters));
