import { deleteDatabaseAsync, openDatabaseAsync } from "expo-sqlite";
import type { StoredRecord, ZoneStorage } from "./zone-storage";

const FILE = "zones.db";
/** Raise it when the tables or the cell names change. A new field in a record needs nothing. */
const FORMAT = 1;

const TABLES = `
  CREATE TABLE IF NOT EXISTS bookmark (id INTEGER PRIMARY KEY, body TEXT NOT NULL);
  CREATE TABLE IF NOT EXISTS records (key TEXT PRIMARY KEY, cell TEXT, body TEXT);
  CREATE TABLE IF NOT EXISTS incoming (key TEXT PRIMARY KEY, cell TEXT, body TEXT);
  CREATE INDEX IF NOT EXISTS records_by_cell ON records (cell);`;

const BOOKMARKS = { progress: 1, squares: 2 };

const FINISH = {
  replace: `DROP TABLE records; ALTER TABLE incoming RENAME TO records; ${TABLES}
    DELETE FROM bookmark WHERE id = ${BOOKMARKS.squares};`,
  update: "REPLACE INTO records SELECT * FROM incoming; DELETE FROM incoming;",
};

/** Tells a file that will never work again from a passing fault, such as a full disk. */
export function isCorruption(error: unknown): boolean {
  return /malformed|not a database|no such (table|column)/.test(String(error));
}

export async function openSqliteStorage(): Promise<ZoneStorage> {
  const db = await openDatabaseAsync(FILE);

  async function readBookmark(id: number) {
    const row = await db.getFirstAsync<{ body: string }>(
      "SELECT body FROM bookmark WHERE id = ?",
      id,
    );
    return row && JSON.parse(row.body);
  }

  const setBookmark = (id: number, value: unknown) =>
    db.runAsync("REPLACE INTO bookmark VALUES (?, ?)", id, JSON.stringify(value));

  const insert = (table: "records" | "incoming", records: StoredRecord[]) =>
    db.runAsync(
      `REPLACE INTO ${table} SELECT value ->> 0, value ->> 1, value ->> 2 FROM json_each(?)`,
      JSON.stringify(records),
    );

  return {
    async readProgress() {
      const header = await db.getFirstAsync<{ user_version: number }>("PRAGMA user_version");
      if (header?.user_version === 0) {
        await db.execAsync(`${TABLES} PRAGMA user_version = ${FORMAT};`);
      } else if (header?.user_version !== FORMAT) {
        throw new Error("The zone cache is of another format.");
      }
      return readBookmark(BOOKMARKS.progress);
    },

    readSquares: () => readBookmark(BOOKMARKS.squares),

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
        await insert("incoming", records);
        if (finish) await db.execAsync(`${FINISH[finish]} DELETE FROM records WHERE cell IS NULL;`);
        await setBookmark(BOOKMARKS.progress, progress);
      }),

    storeSquares: ({ records, squares, first }) =>
      db.withTransactionAsync(async () => {
        if (first) await db.execAsync("DELETE FROM records");
        await insert("records", records);
        await setBookmark(BOOKMARKS.squares, squares);
      }),

    async destroy() {
      await db.closeAsync();
      await deleteDatabaseAsync(FILE);
    },
  };
}
