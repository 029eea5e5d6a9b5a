import { PostgresDialect } from "kysely";
import type { Client } from "pg";

const PATIENCE_MS = 5000;

async function openPool(connectionString: string, patienceMs: number) {
  const { default: pg } = await import("pg");
  const { ignoreError, watchForSilence } = await import("./postgres-silence.ts");
  // Our counts and millisecond stamps fit a number, which is also what SQLite gives.
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  return new pg.Pool({
    connectionString,
    types,
    connectionTimeoutMillis: 2 * patienceMs,
    keepAlive: true,
    onConnect: (client) => watchForSilence(client as Client, connectionString, patienceMs),
  }).on("error", ignoreError);
}

/** `patienceMs` is how long a connection may be silent before the database is asked about it. */
export function postgresDialect(connectionString: string, patienceMs = PATIENCE_MS) {
  return new PostgresDialect({ pool: () => openPool(connectionString, patienceMs) });
}
