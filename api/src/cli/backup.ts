import { existsSync } from "node:fs";
import { mkdir } from "node:fs/promises";
import path from "node:path";
import { restoreBackup, writeBackup } from "../db/backup.ts";
import { connect } from "../db/connect.ts";
import { sqliteFileIn } from "../db/sqlite-file.ts";
import { readSettings } from "../settings.ts";
import { withDatabase } from "./with-database.ts";

/** Unlike the other verbs, this neither creates the database nor migrates it. */
export async function backUp(file: string) {
  const settings = readSettings(process.env);
  const sqliteFile = sqliteFileIn(settings.home);
  if (!settings.databaseUrl && !existsSync(sqliteFile)) {
    throw new Error(`There is no database at ${sqliteFile}. Set KVARTER_HOME or DATABASE_URL.`);
  }
  const db = connect(settings);
  const rows = await writeBackup(db, file).finally(() => db.destroy());
  console.log(`Saved ${rows} rows in ${file}.`);
}

export async function restore(file: string) {
  const { home, databaseUrl } = readSettings(process.env);
  await mkdir(home, { recursive: true, mode: 0o700 });
  const moment = new Date().toISOString().replace(/[:.]/g, "-");
  const wayBack = path.resolve(home, `before-restore-${moment}.backup`);
  const restored = await withDatabase((db) => restoreBackup(db, file, wayBack));
  const target = databaseUrl ? "the database at DATABASE_URL" : sqliteFileIn(home);
  console.log(`Restored ${restored.rows} rows from ${file} to ${target}. Everyone must sign in again.
Staff who came back: ${restored.staffBack.join(", ") || "none"}
Accounts that came back: ${restored.accountsBack}
To undo this, restore ${wayBack}`);
}
