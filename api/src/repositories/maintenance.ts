import { sql } from "kysely";
import type { Db } from "../db/connect.ts";

export const ping = (db: Db) => sql`select 1`.execute(db);

export async function deleteExpired(db: Db, now: string) {
  for (const table of ["signInCodes", "rateCounts", "tokens", "deletedTokens"] as const) {
    await db.deleteFrom(table).where("expiresAt", "<=", now).execute();
  }
}
