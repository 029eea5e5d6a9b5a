import { differencesOf } from "@kvarter/core";
import type { ChangeEntry, ChangeQuery, ChangedRecord, Paged, Paging } from "@kvarter/core";
import type { RecordType, UndoObstacle, Undoable } from "@kvarter/core";
import type { Db } from "../../db/connect.ts";
import { Refusal } from "../../errors.ts";
import { backdropLayers } from "../../repositories/backdrop-layers.ts";
import * as changes from "../../repositories/catalogue/changes.ts";
import { operatorUses, placeWithoutOperator } from "../../repositories/catalogue/listings.ts";
import { findRecords } from "../../repositories/catalogue/records.ts";
import { reopenReportsSettledBy } from "../../repositories/reports.ts";
import { staffRefusal } from "../../validators/staff-refusal.ts";
import type { Journal, OpenChange, Revision } from "./journal.ts";
import { takesUsedName } from "./operator-names.ts";

function cannotUndo(why: string, obstacle: UndoObstacle) {
  return staffRefusal("conflict", `This cannot be undone: ${why}.`, { obstacle });
}

async function existingChange(db: Db, id: number): Promise<ChangeEntry> {
  const change = await changes.findChange(db, id);
  if (!change) throw new Refusal("not_found", "There is no such change.");
  return change;
}

function changedRecordOf(item: changes.ChangeItem): ChangedRecord {
  const { type, id, name, effect, body, bodyAfter } = item;
  const compared = type !== "backdrop" && body && bodyAfter;
  const differences = compared ? differencesOf(JSON.parse(body), JSON.parse(bodyAfter)) : [];
  return { type, id, name, effect, differences };
}

async function refuseIfChanged(trx: Db, item: changes.ChangeItem, current: string | null) {
  if (current === item.bodyAfter) return;
  const { type, id, name } = item;
  const later = await changes.authorshipOf(trx, await changes.lastChangeTo(trx, item));
  const obstacle = { reason: "changed_since", record: { type, id, name }, ...later } as const;
  throw cannotUndo(`${later.updatedBy} has changed ${name} since`, obstacle);
}

/** Refuses unless every record is still as the change left it. */
async function reversalsOf(trx: Db, type: RecordType, items: changes.ChangeItem[]) {
  const stored = await findRecords(
    trx,
    type,
    items.map((item) => item.id),
  );
  const reversals: Revision[] = [];
  for (const item of items) {
    const { id, name, body, origin, staffFields } = item;
    const before = stored.get(id)!;
    await refuseIfChanged(trx, item, before.body);
    reversals.push({ id, name, before, content: body && JSON.parse(body), origin, staffFields });
  }
  return reversals;
}

async function restoreRecords(change: OpenChange, type: RecordType, items: changes.ChangeItem[]) {
  const reversals = await reversalsOf(change.trx, type, items);
  await change.save(type, reversals);
  if (type !== "operator") return;
  for (const reversal of reversals) {
    if (!(await takesUsedName(change.trx, reversal))) continue;
    const record = { type, id: reversal.id, name: reversal.content!.name };
    throw cannotUndo(`another operator is now called ${record.name}`, {
      reason: "name_taken",
      record,
    });
  }
}

async function restoreLayers(change: OpenChange, items: changes.ChangeItem[]) {
  for (const item of items) {
    const current = (await backdropLayers({ db: change.trx }).geojsonOf(item.id)) ?? null;
    await refuseIfChanged(change.trx, item, current);
    await change.saveLayer(item.id, current, item.body);
  }
}

/** An operator that came with an import stays if other places have come to use it. */
async function withoutAdoptedOperators(trx: Db, operators: changes.ChangeItem[]) {
  const uses = await operatorUses(trx);
  return operators.filter(({ id, effect }) => effect !== "added" || !uses.has(id));
}

export function history({ db, journal }: { db: Db; journal: Journal }) {
  return {
    changes: (query: ChangeQuery) => changes.pageOfChanges(db, query),

    change: (id: number) => existingChange(db, id),

    async changedRecords(changeId: number, paging: Paging): Promise<Paged<ChangedRecord>> {
      await existingChange(db, changeId);
      const page = await changes.pageOfItems(db, changeId, paging);
      return { ...page, rows: page.rows.map(changedRecordOf) };
    },

    /** An undo is a step of its own, which can be undone in turn. */
    async undo(actor: string, undoes: number): Promise<Undoable> {
      const { origin } = await existingChange(db, undoes);
      return journal.record({ actor, action: "undo", origin, undoes }, async (change) => {
        const { trx } = change;
        const undone = await existingChange(trx, undoes);
        if (undone.undoneBy) throw cannotUndo("it already is", { reason: "already_undone" });

        for await (const batch of changes.itemBatches(trx, undone)) {
          for (const [type, all] of Map.groupBy(batch, (item) => item.type)) {
            const items =
              origin && type === "operator" ? await withoutAdoptedOperators(trx, all) : all;
            if (type === "backdrop") await restoreLayers(change, items);
            else await restoreRecords(change, type, items);
          }
        }

        const record = await placeWithoutOperator(trx);
        if (record) {
          const why = `${record.name} would be left without its operator`;
          throw cannotUndo(why, { reason: "operator_needed", record });
        }
        await reopenReportsSettledBy(trx, undoes);
        return {};
      });
    },
  };
}
