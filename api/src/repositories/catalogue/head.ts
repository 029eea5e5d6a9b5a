import { sql } from "kysely";
import type { MarkedChange, Stamp } from "../../db/catalogue-tables.ts";
import type { Db } from "../../db/connect.ts";

export async function headStamp(db: Db): Promise<Stamp> {
  return (await db.selectFrom("catalogueHead").select("stamp").executeTakeFirstOrThrow()).stamp;
}

/** The head with the latest change. Compiled once, since most syncs need no other query. */
export function headReader(db: Db) {
  const latestId = db.selectFrom("changes").select((eb) => eb.fn.max("id").as("id"));
  const query = db
    .selectFrom("catalogueHead")
    .leftJoin("changes", (join) => join.on("changes.id", "=", latestId))
    .select(["catalogueId", "stamp", "id", "mark"])
    .compile();
  return async () => {
    const { catalogueId, stamp, id, mark } = (await db.executeQuery(query)).rows[0]!;
    // No two states of the catalogue share an edition, even across a restore or a winding back.
    const edition = `${catalogueId}_${stamp}.${mark ?? 0}`;
    return { catalogueId, stamp, edition, latest: { id: id ?? 0, mark: mark ?? 0 } };
  };
}

/** The history only grows, so a change can be missing only from a database that was wound back. */
export async function hasChange(db: Db, { id, mark }: Partial<MarkedChange>): Promise<boolean> {
  if (!id) return true;
  const found = await db.selectFrom("changes").select("mark").where("id", "=", id).execute();
  return found.some((change) => change.mark === mark);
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
