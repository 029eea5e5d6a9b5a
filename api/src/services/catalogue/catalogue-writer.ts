import type { Catalogue, Undoable } from "@kvarter/core";
import { inSnapshot, type Db } from "../../db/connect.ts";
import { BORDERS_LAYER, Borders } from "../../municipalities/borders.ts";
import { backdropLayers } from "../../repositories/backdrop-layers.ts";
import { checkedContents } from "../../validators/catalogue-file.ts";
import { ImportPlan, type ImportScope, type Published } from "./import-plan.ts";
import { ImportTally, type ImportOutcome } from "./import-tally.ts";
import { effectOf, type Journal, type OpenChange } from "./journal.ts";
import { locatePlaces } from "./locate-places.ts";

export interface ImportTerms {
  origin: string;
  actor: string;
  dryRun?: boolean;
  /** Sees exactly what is about to be written, and throws to stop it. */
  approve?(outcome: ImportOutcome): void;
}

type ImportOrder = ImportTerms & ImportScope;

export type CatalogueWriter = ReturnType<typeof catalogueWriter>;

/** Each import is one step in the history. */
export function catalogueWriter({ db, journal }: { db: Db; journal: Journal }) {
  async function carryOut(
    { origin, actor, dryRun, approve }: ImportTerms,
    work: (db: Db, change?: OpenChange) => Promise<ImportOutcome>,
  ): Promise<ImportOutcome & Undoable> {
    if (dryRun) return { ...(await inSnapshot(db, work)), changeId: null };
    return journal.recordPrepared({ actor, action: "import", origin }, async (change) => {
      const outcome = await work(change.trx, change);
      approve?.(outcome);
      return outcome;
    });
  }

  /** What staff edited or deleted stays as they left it. */
  function importContents({ contents, ...order }: ImportOrder & { contents: Published }) {
    return carryOut(order, (snapshot, change) =>
      new ImportPlan(snapshot, contents, order).run((...batch) => change?.save(...batch)),
    );
  }

  return {
    importContents,

    /** The same for a catalogue that nobody has checked. */
    async applyImport({ catalogue, ...order }: ImportOrder & { catalogue: Catalogue }) {
      return importContents({ ...order, contents: checkedContents(catalogue) });
    },

    /** Replaces layers of the backdrop, or the borders, each given as GeoJSON text. */
    importLayers(terms: ImportTerms, layers: { name: string; geojson: string }[]) {
      return carryOut(terms, async (snapshot, change) => {
        const tally = new ImportTally();
        for (const { name, geojson } of layers) {
          const stored = (await backdropLayers({ db: snapshot }).geojsonOf(name)) ?? null;
          if (stored === geojson) {
            tally.unchanged++;
            continue;
          }
          tally.note(effectOf(stored, geojson), { type: "backdrop", id: name, name });
          tally.witness([name, stored, geojson]);
          await change?.saveLayer(name, stored, geojson);
        }
        const borders = layers.find(({ name }) => name === BORDERS_LAYER);
        if (borders) await locatePlaces(snapshot, new Borders(borders.geojson), tally, change);
        return tally.outcome;
      });
    },
  };
}
