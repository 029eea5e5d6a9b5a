import { priceListOf } from "@kvarter/core";
import { chunk } from "es-toolkit/array";
import { sql, type Kysely } from "kysely";

interface Tables {
  catalogueRecords: { type: string; id: string; body: string };
  catalogueListings: { type: string; id: string; statesPrice: number; priceList: string };
}

/** No stored rule has dates yet, so only the price list needs filling in. */
export async function up(db: Kysely<Tables>) {
  for (const column of ["priceList", "lapsedFrom", "lapsedUntil", "lastChangeOn"]) {
    await db.schema.alterTable("catalogueListings").addColumn(column, "text").execute();
  }
  const priced = await db
    .selectFrom("catalogueRecords")
    .select(["id", "body"])
    .where("type", "=", "zone")
    .where("id", "in", db.selectFrom("catalogueListings").select("id").where("statesPrice", "=", 1))
    .execute();
  const lists = Map.groupBy(priced, ({ body }) => priceListOf(JSON.parse(body)));
  for (const [owner, zones] of lists) {
    // A list with no code is named for its rules.
    const hasCode = JSON.parse(zones[0]!.body).code;
    const priceList = hasCode ? owner : sql<string>`${owner} || "rulesKey"`;
    const ids = zones.map(({ id }) => id);
    const update = db
      .updateTable("catalogueListings")
      .set({ priceList })
      .where("type", "=", "zone");
    for (const some of chunk(ids, 500)) await update.where("id", "in", some).execute();
  }
}
