import type { ChangeEntry, ChangeQuery, ChangedRecord, Paged, Paging } from "@kvarter/core";
import type { RecordType, UndoObstacle, Undoable } from "@kvarter/core";
import type { Db } from "../../db/connect.ts";
import { Refusal } from "../../errors.ts";
import * as changes from "../../repositories/catalogue/changes.ts";
import { operatorUses, placeWithoutOperator } from "../../repositories/catalogue/listings.ts";
import { findRecords } from "../../repositories/catalogue/records.ts";
import { staffRefusal } from "../../validators/staff-refusal.ts";
import type { Journal, Revision } from "./journal.ts";
import { differingFields, fieldsOf } from "./staff-fields.ts";

function cannotUndo(why: string, obstacle: UndoObstacle) {
  return staffRefusal("conflict", `This cannot be undone: ${why}.`, { obstacle });
}

async function existingChange(db: Db, id: number): Promise<ChangeEntry> {
  const change = await changes.findChange(db, id);
  if (!change) throw new Refusal("not_found", "There is no such change.");
  return change;
}

function differencesOf({ body, bodyAfter }: changes.ChangeItem): ChangedRecord["differences"] {
  if (!body || !bodyAfter) return [];
  const [before, after] = [JSON.parse(body), JSON.parse(bodyAfter)];
  return differingFields(before, after).map((field) =>
    field === "polygon"
      ? { field }
      : { field, before: fieldsOf(before)[field], after: fieldsOf(after)[field] },
  );
}

/** Refuses unless every record is still as the change left it. */
async function reversalsOf(trx: Db, type: RecordType, items: changes.ChangeItem[]) {
  const stored = await findRecords(
    trx,
    type,
    items.map((item) => item.id),
  );
  const reversals: Revision[] = [];
  for (const { id, name, body, bodyAfter, origin, staffFields } of items) {
    const before = stored.get(id)!;
    if (before.body !== bodyAfter) {
      const later = await changes.authorshipOf(trx, before);
      const obstacle = { reason: "changed_since", record: { type, id, name }, ...later } as const;
      throw cannotUndo(`${later.updatedBy} has changed ${name} since`, obstacle);
    }
    reversals.push({ id, before, content: body && JSON.parse(body), origin, staffFields });
  }
  return reversals;
}

/** An operator that came with an import stays if other places have come to use it. */
async function withoutAdoptedOperators(trx: Db, operators: changes.ChangeItem[]) {
  const uses = await operatorUses(trx);
  return operators.filter(({ id, effect }) => effect !== "added" || !uses.has(id));
}

export function history({ db, journal }: { db: Db; journal: Journal }) {
  return {
    changes: (query: ChangeQuery) => changes.pageOfChanges(db, query),

    async changedRecords(changeId: number, paging: Paging): Promise<Paged<ChangedRecord>> {
      await existingChange(db, changeId);
      const page = await changes.pageOfItems(db, changeId, paging);
      const rows = page.rows.map((item) => {
        const { type, id, name, effect } = item;
        return { type, id, name, effect, differences: differencesOf(item) };
      });
      return { ...page, rows };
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
            await change.save(type, await reversalsOf(trx, type, items));
          }
        }

        const record = await placeWithoutOperator(trx);
        if (record) {
          const why = `${record.name} would be left without its operator`;
          throw cannotUndo(why, { reason: "operator_needed", record });
        }
        return {};
      });
    },
  };
}
