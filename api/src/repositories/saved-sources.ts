import type { Db } from "../db/connect.ts";
import type { Tables } from "../db/tables.ts";

export const allSources = (db: Db) =>
  db.selectFrom("savedSources").selectAll().orderBy("id").execute();

export async function saveSource(db: Db, source: Tables["savedSources"]) {
  await db
    .insertInto("savedSources")
    .values(source)
    .onConflict((conflict) => conflict.column("id").doUpdateSet(source))
    .execute();
}

export async function removeSource(db: Db, id: string) {
  await db.deleteFrom("savedSources").where("id", "=", id).execute();
}
