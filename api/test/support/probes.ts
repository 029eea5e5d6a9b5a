import { sql } from "kysely";
import { vi } from "vitest";

/** For waiting on what must happen, however loaded the machine is. */
export const PATIENTLY = { timeout: 120_000 };

/** Runs `work` so many times at once. */
export function times(count, work) {
  return Promise.all(Array.from({ length: count }, (_, index) => work(index)));
}

export function otherThan(code) {
  return code === "000000" ? "000001" : "000000";
}

/** The rows of every table, by table, so that a test also covers tables added after it. */
export async function everyRow(db) {
  const tables = await db.introspection.getTables();
  const read = async ({ name }) => [name, await db.selectFrom(name).selectAll().execute()];
  return Object.fromEntries(await Promise.all(tables.map(read)));
}

/** Waits until another connection to PostgreSQL is held up by this transaction. */
export function untilBlockedBy(trx) {
  const waiting = sql`select from pg_locks where pg_backend_pid() = any(pg_blocking_pids(pid))`;
  return vi.waitUntil(async () => (await waiting.execute(trx)).rows.length > 0, PATIENTLY);
}
