import type { Kysely } from "kysely";

export async function up(db: Kysely<{ signInCodes: { triesLeft: number } }>) {
  await db.deleteFrom("signInCodes").where("triesLeft", "=", 0).execute();
  await db.schema.alterTable("signInCodes").dropColumn("triesLeft").execute();
}
