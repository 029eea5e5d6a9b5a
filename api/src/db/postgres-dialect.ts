import { PostgresDialect } from "kysely";
import Cursor from "pg-cursor";

const CONNECT_TIMEOUT_MS = 10_000;

async function openPool(connectionString: string) {
  const { default: pg } = await import("pg");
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
  return pool.on("error", carryOn).on("connect", (client) => client.on("error", carryOn));
}

export function postgresDialect(connectionString: string) {
  return new PostgresDialect({ pool: () => openPool(connectionString), cursor: Cursor });
}
