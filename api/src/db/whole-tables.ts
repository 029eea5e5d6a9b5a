// Reading and locking whole tables, which the two engines do differently.
import { PostgresIntrospector, sql } from "kysely";
import type { Batch } from "./backup-file.ts";
import { BATCH_ROWS, type Db } from "./connect.ts";
import type { Tables } from "./tables.ts";

type Table = keyof Tables;

const QUERY_CANCELED = "57014";

const isPostgres = (db: Db) => db.introspection instanceof PostgresIntrospector;

async function* fetched(trx: Db, table: Table) {
  await sql`declare reading no scroll cursor for select * from ${sql.table(table)}`.execute(trx);
  for (;;) {
    const { rows } = await sql<object>`fetch ${sql.lit(BATCH_ROWS)} from reading`.execute(trx);
    if (rows.length === 0) break;
    yield rows;
  }
  await sql`close reading`.execute(trx);
}

async function* streamed(trx: Db, table: Table) {
  const rows: object[] = [];
  for await (const row of trx.selectFrom(table).selectAll().stream()) {
    if (rows.push(row) === BATCH_ROWS) yield rows.splice(0);
  }
  if (rows.length > 0) yield rows;
}

export async function* readRows(trx: Db, tables: Table[]): AsyncGenerator<Batch> {
  const read = isPostgres(trx) ? fetched : streamed;
  for (const table of tables) {
    for await (const rows of read(trx, table)) yield { table, rows };
  }
}

/**
 * Waits for the writes under way, and holds up all others until the transaction ends. Reads go on.
 * On SQLite every writing transaction does that already.
 *
 * A writer may hold one table and wait for another that we have. So we let go of everything before
 * PostgreSQL would call that a deadlock and fail one of us, and then try again.
 */
export async function shutOutWriters(trx: Db, tables: Table[]) {
  if (!isPostgres(trx)) return;
  const names = sql.join(tables.map((table) => sql.table(table)));
  await sql`select set_config('statement_timeout', (setting::int / 2)::text, true)
    from pg_settings where name = 'deadlock_timeout'`.execute(trx);
  await sql`savepoint unlocked`.execute(trx);
  for (;;) {
    try {
      await sql`lock table ${names} in share row exclusive mode`.execute(trx);
      await sql`set local statement_timeout to default`.execute(trx);
      return;
    } catch (error) {
      if ((error as { code?: string }).code !== QUERY_CANCELED) throw error;
      await sql`rollback to savepoint unlocked`.execute(trx);
    }
  }
}
