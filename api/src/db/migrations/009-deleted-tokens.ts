import type { Kysely } from "kysely";

export async function up(db: Kysely<unknown>) {
  await db.schema
    .createTable("deletedTokens")
    .addColumn("digest", "text", (column) => column.primaryKey())
    .addColumn("expiresAt", "text", (column) => column.notNull())
    .execute();
}
