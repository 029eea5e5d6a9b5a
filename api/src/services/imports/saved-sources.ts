import type { SavedSource, ZoneMapping } from "@kvarter/core";
import type { Db } from "../../db/connect.ts";
import { Refusal } from "../../errors.ts";
import { datasetOf, slugOf } from "../../importers/names.ts";
import * as stored from "../../repositories/saved-sources.ts";

export type SavedSources = ReturnType<typeof savedSources>;

/** Towns' mappings, each named by its municipality and layer. */
export function savedSources({ db }: { db: Db }) {
  const list = async (): Promise<SavedSource[]> =>
    (await stored.allSources(db)).map(({ id, mapping }) => ({ id, mapping: JSON.parse(mapping) }));

  return {
    list,

    /** By its id, or by its name however that is spelt. */
    async mappingOf(name: string): Promise<ZoneMapping> {
      const sources = await list();
      const ids = [slugOf(name), datasetOf({ municipality: name })];
      const found = sources.find(({ id }) => ids.includes(id));
      if (found) return found.mapping;
      const known = sources.map(({ id }) => id).join(", ") || "none";
      throw new Refusal("not_found", `No source is saved as "${name}". Saved: ${known}.`);
    },

    save: (mapping: ZoneMapping) =>
      stored.saveSource(db, { id: datasetOf(mapping), mapping: JSON.stringify(mapping) }),

    /** What it has imported stays. */
    async forget(id: string) {
      await stored.removeSource(db, id);
      return list();
    },
  };
}
