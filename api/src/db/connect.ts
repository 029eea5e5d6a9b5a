import { mkdirSync } from "node:fs";
import path from "node:path";
import Sqlite from "better-sqlite3";
import { Kysely, PostgresDialect, SqliteDialect } from "kysely";
import pg from "pg";
import type { Settings } from "../settings.ts";
import type { Tables } from "./tables.ts";

export type Db = Kysely<Tables>;

export function connect({ databaseUrl, home }: Settings): Db {
  if (databaseUrl) {
    const pool = new pg.Pool({ connectionString: databaseUrl });
    return new Kysely({ dialect: new PostgresDialect({ pool }) });
  }
  mkdirSync(home, { recursive: true, mode: 0o700 });
  const database = new Sqlite(path.join(home, "kvarter.db"));
  database.pragma("journal_mode = WAL");
  database.pragma("synchronous = FULL");
  return new Kysely({ dialect: new SqliteDialect({ database }) });
}
