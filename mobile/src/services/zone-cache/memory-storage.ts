import type {
  Squares,
  SyncProgress,
  StoredRecord,
  StoredSource,
  ZoneStorage,
} from "./zone-storage";

/** For where SQLite cannot be opened: a second browser tab, or a page served over plain http. */
export function createMemoryStorage(): ZoneStorage {
  const cellOfKey = new Map<string, string | null>();
  const cells = new Map<string | null | undefined, Map<string, string>>();
  let incoming: StoredRecord[][] = [];
  let progress: SyncProgress | null = null;
  let squares: Squares | null = null;

  function file(records: StoredRecord[]) {
    for (const [key, cell, body] of records) {
      cells.get(cellOfKey.get(key))?.delete(key);
      cellOfKey.set(key, cell);
      if (body) cells.set(cell, (cells.get(cell) ?? new Map()).set(key, body));
    }
  }

  return {
    readProgress: async () => progress,

    readSquares: async () => squares,

    read: async (wanted) =>
      wanted.flatMap((cell) =>
        Array.from(cells.get(cell) ?? [], ([key, body]) => ({ key, cell, body })),
      ),

    async readSources() {
      const sources = new Map<string, StoredSource>();
      for (const bodies of cells.values()) {
        for (const body of bodies.values()) {
          const { publisher, licence = null } = JSON.parse(body).source ?? {};
          if (publisher) sources.set(`${publisher}\n${licence}`, { publisher, licence });
        }
      }
      return [...sources.values()];
    },

    countByCell: async () =>
      Object.fromEntries([...cells].flatMap(([cell, { size }]) => (size ? [[cell, size]] : []))),

    async store(page) {
      progress = page.progress;
      incoming = [...(page.first ? [] : incoming), page.records];
      if (!page.finish) return;
      if (page.finish === "replace") cells.clear();
      squares = null;
      file(incoming.splice(0).flat());
    },

    async storeSquares(download) {
      if (download.first) cells.clear();
      squares = download.squares;
      file(download.records);
    },

    destroy: async () => cells.clear(),
  };
}
