import { deleteDatabaseAsync, openDatabaseAsync } from "expo-sqlite";
import type { ZoneStorage } from "./zone-storage";

const FILE = "zones.db";
/** Raise it when the tables or the cell names change. A new field in a record needs nothing. */
const FORMAT = 1;

const TABLES = `
  CREATE TABLE IF NOT EXISTS bookmark (id INTEGER PRIMARY KEY, body TEXT NOT NULL);
  CREATE TABLE IF NOT EXISTS records (key TEXT PRIMARY KEY, cell TEXT, body TEXT);
  CREATE TABLE IF NOT EXISTS incoming (key TEXT PRIMARY KEY, cell TEXT, body TEXT);
  CREATE INDEX IF NOT EXISTS records_by_cell ON records (cell);`;

const FINISH = {
  replace: `DROP TABLE records; ALTER TABLE incoming RENAME TO records; ${TABLES}`,
  update: "REPLACE INTO records SELECT * FROM incoming; DELETE FROM incoming;",
};

/** Tells a file that will never work again from a passing fault, such as a full disk. */
export function isCorruption(error: unknown): boolean {
  return /malformed|not a database|no such (table|column)/.test(String(error));
}

export async function openSqliteStorage(): Promise<ZoneStorage> {
  const db = await openDatabaseAsync(FILE);
  return {
    async readProgress() {
      const header = await db.getFirstAsync<{ user_version: number }>("PRAGMA user_version");
      if (header?.user_version === 0) {
        await db.execAsync(`${TABLES} PRAGMA user_version = ${FORMAT};`);
      } else if (header?.user_version !== FORMAT) {
        throw new Error("The zone cache is of another format.");
      }
      const row = await db.getFirstAsync<{ body: string }>("SELECT body FROM bookmark");
      return row && JSON.parse(row.body);
    },

    read: (cells) =>
      db.getAllAsync(
        "SELECT key, cell, body FROM records WHERE cell IN (SELECT value FROM json_each(?))",
        JSON.stringify(cells),
      ),

    readSources: () =>
      db.getAllAsync(
        `SELECT DISTINCT body ->> '$.source.publisher' AS publisher, body ->> '$.source.licence' AS licence
         FROM records WHERE publisher IS NOT NULL`,
      ),

    async countByCell() {
      // As one row, since each row is a trip from native code.
      const row = await db.getFirstAsync<{ counts: string }>(
        `SELECT json_group_object(cell, count) AS counts
         FROM (SELECT cell, count(*) AS count FROM records GROUP BY cell)`,
      );
      return JSON.parse(row!.counts);
    },

    store: ({ records, progress, first, finish }) =>
      db.withTransactionAsync(async () => {
        if (first) await db.execAsync("DELETE FROM incoming");
        await db.runAsync(
          "REPLACE INTO incoming SELECT value ->> 0, value ->> 1, value ->> 2 FROM json_each(?)",
          JSON.stringify(records),
        );
        if (finish) await db.execAsync(`${FINISH[finish]} DELETE FROM records WHERE cell IS NULL;`);
        await db.runAsync("REPLACE INTO bookmark VALUES (1, ?)", JSON.stringify(progress));
      }),

    async destroy() {
      await db.closeAsync();
      await deleteDatabaseAsync(FILE);
    },
  };
}
