import type { Kysely } from "kysely";

export async function up({ schema }: Kysely<unknown>) {
  await schema
    .createTable("reports")
    .addColumn("id", "text", (column) => column.primaryKey())
    .addColumn("userId", "text", (column) =>
      column.notNull().references("users.id").onDelete("cascade"),
    )
    .addColumn("receivedAt", "text", (column) => column.notNull())
    .addColumn("content", "text", (column) => column.notNull())
    .addColumn("state", "text", (column) => column.notNull())
    .addColumn("zoneId", "text")
    .execute();
  await schema.createIndex("reportsByUser").on("reports").column("userId").execute();
  await schema
    .createIndex("reportsByState")
    .on("reports")
    .columns(["state", "receivedAt"])
    .execute();
}
