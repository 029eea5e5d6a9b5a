import { sql } from "kysely";
import type { Stamp } from "../../db/catalogue-tables.ts";
import type { Db } from "../../db/connect.ts";

export function readHead(db: Db) {
  return db.selectFrom("catalogueHead").selectAll().executeTakeFirstOrThrow();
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
