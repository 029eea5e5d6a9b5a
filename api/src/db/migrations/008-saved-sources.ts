import type { Kysely } from "kysely";

export async function up(db: Kysely<unknown>) {
  await db.schema
    .createTable("savedSources")
    .addColumn("id", "text", (column) => column.primaryKey())
    .addColumn("mapping", "text", (column) => column.notNull())
    .execute();
}
