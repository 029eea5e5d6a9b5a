import type { Bookmark, FiledRecord, Shelf } from "./shelf";

/** For where SQLite cannot be opened: a second browser tab, or a page served over plain http. */
export function createMemoryShelf(): Shelf {
  const cellOfKey = new Map<string, string | null>();
  const cells = new Map<string | null | undefined, Map<string, string>>();
  let incoming: FiledRecord[][] = [];
  let bookmark: Bookmark | null = null;

  return {
    readBookmark: async () => bookmark,

    read: async (wanted) =>
      wanted.flatMap((cell) =>
        Array.from(cells.get(cell) ?? [], ([key, body]) => ({ key, cell, body })),
      ),

    async store(delivery) {
      bookmark = delivery.bookmark;
      incoming = [...(delivery.first ? [] : incoming), delivery.records];
      if (!delivery.finish) return;
      if (delivery.finish === "replace") cells.clear();
      for (const [key, cell, body] of incoming.splice(0).flat()) {
        cells.get(cellOfKey.get(key))?.delete(key);
        cellOfKey.set(key, cell);
        if (body) cells.set(cell, (cells.get(cell) ?? new Map()).set(key, body));
      }
    },

    destroy: async () => cells.clear(),
  };
}
