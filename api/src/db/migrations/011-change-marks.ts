import type { Kysely } from "kysely";

export async function up(db: Kysely<unknown>) {
  await db.schema
    .alterTable("changes")
    .addColumn("mark", "integer", (column) => column.notNull().defaultTo(0))
    .execute();
}
