import type { Kysely } from "kysely";

export async function up({ schema }: Kysely<unknown>) {
  await schema.alterTable("reports").addColumn("changeId", "bigint").execute();
}
