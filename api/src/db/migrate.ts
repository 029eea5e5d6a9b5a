import { Migrator } from "kysely";
import type { Db } from "./connect.ts";
import * as catalogue from "./migrations/001-catalogue.ts";
import * as accounts from "./migrations/002-accounts.ts";
import * as backdrop from "./migrations/003-backdrop.ts";

const migrations = {
  "001-catalogue": catalogue,
  "002-accounts": accounts,
  "003-backdrop": backdrop,
};

export async function migrate(db: Db) {
  const provider = { getMigrations: async () => migrations };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) throw error;
}
