// The part of expo-sqlite that the app uses, over real SQLite files that outlive a restart.
import { randomUUID } from "node:crypto";
import { mkdirSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { DatabaseSync } from "node:sqlite";
import { attempt } from "es-toolkit/util";

const folder = path.join(tmpdir(), `kvarter-phone-${randomUUID()}`);

export const disk = {};

export function databaseFile(name) {
  mkdirSync(folder, { recursive: true });
  return path.join(folder, name);
}

export function wipeDatabases() {
  Object.assign(disk, { locked: false, full: false });
  rmSync(folder, { recursive: true, force: true });
}

export async function openDatabaseAsync(name) {
  if (disk.locked) throw new Error("The file is in use.");
  const db = new DatabaseSync(databaseFile(name));
  // No test cuts the power. A damaged file fails at the app's first query, as it does on a phone.
  attempt(() => db.exec("PRAGMA synchronous = OFF; PRAGMA journal_mode = MEMORY"));
  return {
    execAsync: async (sql) => db.exec(sql),
    runAsync: async (sql, ...values) => db.prepare(sql).run(...values),
    getFirstAsync: async (sql, ...values) => db.prepare(sql).get(...values) ?? null,
    getAllAsync: async (sql, ...values) => db.prepare(sql).all(...values),
    closeAsync: async () => db.close(),
    async withTransactionAsync(task) {
      db.exec("BEGIN");
      try {
        await task();
        if (disk.full) throw new Error("database or disk is full");
        db.exec("COMMIT");
      } finally {
        if (db.isTransaction) db.exec("ROLLBACK");
      }
    },
  };
}

export async function deleteDatabaseAsync(name) {
  rmSync(databaseFile(name));
}
