import { sql } from "kysely";
import type { Cradle } from "../container/container.ts";
import { Refusal } from "../errors.ts";

export const alive = () => ({ status: "ok" });

export async function ready({ db }: Cradle) {
  try {
    await sql`select 1`.execute(db);
    return alive();
  } catch {
    throw new Refusal("unavailable", "The database does not answer.");
  }
}
