import type { Catalogue, ImportOutcome } from "@kvarter/core";
import { inSnapshot, type Db } from "../../db/connect.ts";
import { checkedContents } from "../../validators/catalogue-file.ts";
import { ImportPlan, type ImportScope } from "./import-plan.ts";
import type { Journal } from "./journal.ts";

export interface ImportOrder extends ImportScope {
  actor: string;
  catalogue: Catalogue;
  dryRun?: boolean;
}

export type CatalogueWriter = ReturnType<typeof catalogueWriter>;

export function catalogueWriter({ db, journal }: { db: Db; journal: Journal }) {
  return {
    /** One step in the history. What staff edited or deleted stays as they left it. */
    async applyImport({ actor, catalogue, dryRun, ...scope }: ImportOrder): Promise<ImportOutcome> {
      const plan = new ImportPlan(checkedContents(catalogue), scope);
      if (dryRun) {
        const outcome = await inSnapshot(db, (snapshot) => plan.run(snapshot, () => {}));
        return { ...outcome, changeId: null };
      }
      return journal.record({ actor, action: "import", origin: scope.origin }, (change) =>
        plan.run(change.trx, (type, revisions) => change.save(type, revisions)),
      );
    },
  };
}
