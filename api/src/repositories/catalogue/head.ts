import { sql } from "kysely";
import type { Stamp } from "../../db/catalogue-tables.ts";
import type { Db } from "../../db/connect.ts";

/** Compiled once, since most syncs need no other query. */
export function headReader(db: Db) {
  const query = db.selectFrom("catalogueHead").selectAll().compile();
  return async () => (await db.executeQuery(query)).rows[0]!;
}

/**
 * The first statement of every catalogue write. The row stays locked until the commit, so writes
 * become visible in the order of their stamps, and a phone that has seen one has missed none before.
 */
export async function advanceHead(trx: Db, now: number): Promise<Stamp> {
  const { stamp } = await trx
    .updateTable("catalogueHead")
    .set({ stamp: sql`case when stamp < ${now} then ${now} else stamp + 1 end` })
    .returning("stamp")
    .executeTakeFirstOrThrow();
  return stamp;
}

/** As `advanceHead`, for a write that was prepared beforehand. False if another has come between. */
export async function moveHead(trx: Db, from: Stamp, to: Stamp): Promise<boolean> {
  const moved = trx.updateTable("catalogueHead").set({ stamp: to }).where("stamp", "=", from);
  return (await moved.executeTakeFirstOrThrow()).numUpdatedRows > 0;
}
