import { randomUUID } from "node:crypto";
import type { ColumnDefinitionBuilder, Kysely } from "kysely";

const notNull = (column: ColumnDefinitionBuilder) => column.notNull();

export async function up(db: Kysely<{ catalogueHead: { catalogueId: string; stamp: number } }>) {
  await db.schema
    .createTable("catalogueHead")
    .addColumn("catalogueId", "text", (column) => column.primaryKey())
    .addColumn("stamp", "bigint", notNull)
    .execute();
  await db.insertInto("catalogueHead").values({ catalogueId: randomUUID(), stamp: 0 }).execute();

  await db.schema
    .createTable("catalogueRecords")
    .addColumn("key", "text", (column) => column.primaryKey())
    .addColumn("type", "text", notNull)
    .addColumn("id", "text", notNull)
    .addColumn("stamp", "bigint", notNull)
    .addColumn("position", "integer", notNull)
    .addColumn("origin", "text")
    .addColumn("staffFields", "text", notNull)
    .addColumn("body", "text")
    .addUniqueConstraint("catalogueRecordsOrder", ["stamp", "position"])
    .execute();
  await db.schema.createIndex("recordsByType").on("catalogueRecords").column("type").execute();

  await db.schema
    .createTable("catalogueListings")
    .addColumn("type", "text", notNull)
    .addColumn("id", "text", notNull)
    .addColumn("stamp", "bigint", notNull)
    .addColumn("origin", "text")
    .addColumn("name", "text", notNull)
    .addColumn("sortName", "text", notNull)
    .addColumn("searchText", "text", notNull)
    .addColumn("operatorId", "text", notNull)
    .addColumn("municipality", "text")
    .addColumn("kind", "text")
    .addColumn("west", "double precision")
    .addColumn("south", "double precision")
    .addColumn("east", "double precision")
    .addColumn("north", "double precision")
    .addColumn("area", "double precision")
    .addColumn("rulesKey", "text")
    .addColumn("statesPrice", "integer")
    .addColumn("priceYear", "integer")
    .addColumn("shortcomings", "integer")
    .addPrimaryKeyConstraint("catalogueListingsKey", ["id", "type"])
    .execute();
  await db.schema
    .createIndex("listingsByRules")
    .on("catalogueListings")
    .column("rulesKey")
    .execute();

  await db.schema
    .createTable("changes")
    .addColumn("id", "bigint", (column) => column.primaryKey())
    .addColumn("actor", "text", notNull)
    .addColumn("action", "text", notNull)
    .addColumn("origin", "text")
    .addColumn("subjectType", "text", notNull)
    .addColumn("subjectId", "text", notNull)
    .addColumn("subjectName", "text", notNull)
    .addColumn("searchText", "text", notNull)
    .addColumn("added", "integer", notNull)
    .addColumn("changed", "integer", notNull)
    .addColumn("removed", "integer", notNull)
    .addColumn("undoes", "bigint", (column) => column.unique())
    .execute();

  await db.schema
    .createTable("changeItems")
    .addColumn("changeId", "bigint", notNull)
    .addColumn("position", "integer", notNull)
    .addColumn("type", "text", notNull)
    .addColumn("id", "text", notNull)
    .addColumn("name", "text", notNull)
    .addColumn("effect", "text", notNull)
    .addColumn("origin", "text")
    .addColumn("staffFields", "text", notNull)
    .addColumn("body", "text")
    .addPrimaryKeyConstraint("changeItemsKey", ["changeId", "position"])
    .addUniqueConstraint("changeItemsByRecord", ["type", "id", "changeId"])
    .execute();
}
