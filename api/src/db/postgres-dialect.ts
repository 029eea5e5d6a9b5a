import { PostgresDialect } from "kysely";
import pg from "pg";
import Cursor from "pg-cursor";

const CONNECT_TIMEOUT_MS = 10_000;

export function postgresDialect(connectionString: string) {
  // Our counts and millisecond stamps fit a number, which is also what SQLite gives.
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({
    connectionString,
    types,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
  });
  // A lost connection fails its own query and is replaced. Unheard, it would end the process.
  const carryOn = () => {};
  pool.on("error", carryOn).on("connect", (client) => client.on("error", carryOn));
  return new PostgresDialect({ pool, cursor: Cursor });
}
