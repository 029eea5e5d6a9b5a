import { mkdir } from "node:fs/promises";
import path from "node:path";
import { restoreBackup, writeBackup } from "../db/backup.ts";
import { readSettings } from "../settings.ts";
import { withDatabase } from "./with-database.ts";

export async function backUp(file: string) {
  const rows = await withDatabase((db) => writeBackup(db, file));
  console.log(`Saved ${rows} rows in ${file}.`);
}

export async function restore(file: string) {
  const { home } = readSettings(process.env);
  await mkdir(home, { recursive: true, mode: 0o700 });
  const moment = new Date().toISOString().replace(/[:.]/g, "-");
  const wayBack = path.resolve(home, `before-restore-${moment}.backup`);
  const rows = await withDatabase((db) => restoreBackup(db, file, wayBack));
  console.log(`Restored ${rows} rows from ${file}.\nTo undo this, restore ${wayBack}`);
}
