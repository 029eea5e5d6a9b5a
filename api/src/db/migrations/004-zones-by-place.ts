import { sql, type Kysely, type SqlBool } from "kysely";

/** Neither engine has a spatial index that the other shares, so zones are ordered by latitude. */
export async function up(db: Kysely<unknown>) {
  const index = (name: string) =>
    db.schema.createIndex(name).on("catalogueListings").columns(["south", "west", "east", "north"]);
  await index("shortListings")
    .where(sql<SqlBool>`north - south <= 0.005`)
    .execute();
  await index("tallListings")
    .where(sql<SqlBool>`north - south > 0.005`)
    .execute();
}
