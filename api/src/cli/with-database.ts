import { connect, type Db } from "../db/connect.ts";
import { migrate } from "../db/migrate.ts";
import { readSettings } from "../settings.ts";

/** For verbs that need none of the server's services, and so need not wait for them to load. */
export async function withDatabase<Result>(work: (db: Db) => Promise<Result>) {
  const db = connect(readSettings(process.env));
  try {
    await migrate(db);
    return await work(db);
  } finally {
    await db.destroy();
  }
}
