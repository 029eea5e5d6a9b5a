import { newRecordId, type Problem, type RecordType, type Undoable } from "@kvarter/core";
import type { RecordRow } from "../../db/catalogue-tables.ts";
import type { Db } from "../../db/connect.ts";
import { isAbroad, middleOf } from "../../importers/abroad.ts";
import { storedBorders } from "../../municipalities/borders.ts";
import { authorshipOf } from "../../repositories/catalogue/changes.ts";
import { operatorUses, placesOf } from "../../repositories/catalogue/listings.ts";
import { findRecord, isoOf, readRecords } from "../../repositories/catalogue/records.ts";
import { TYPE_NAMES, checkedContent, notFound } from "../../validators/catalogue-records.ts";
import { refusalOf, staffRefusal } from "../../validators/staff-refusal.ts";
import { NEVER_STORED, type Journal, type OpenChange, type Revision } from "./journal.ts";
import { takesUsedName } from "./operator-names.ts";
import { EVERY_FIELD, staffRevision, withOwnRuleIds } from "./staff-fields.ts";

const EXAMPLES_OF_USE = 3;

/** A record, and the `updatedAt` that the editor saw on it. */
interface Target {
  type: RecordType;
  id: string;
  updatedAt?: string;
}

/** Who wrote the record last, and what it is now. */
async function conflictWith(trx: Db, row: RecordRow) {
  const [current = null] = await readRecords(trx, row.type, [row.id]);
  return { ...(await authorshipOf(trx, row)), current };
}

async function unchangedRecord(trx: Db, { type, id, updatedAt }: Target): Promise<RecordRow> {
  const row = await findRecord(trx, type, id);
  if (row && updatedAt && Date.parse(updatedAt) !== row.stamp) {
    const conflict = await conflictWith(trx, row);
    const deed = `${conflict.current ? "changed" : "deleted"} this ${TYPE_NAMES[type].toLowerCase()}`;
    throw staffRefusal("conflict", `${conflict.updatedBy} ${deed} after you opened it.`, {
      conflict,
    });
  }
  if (!row?.body) throw notFound(type);
  return row;
}

async function refuseIfInUse(trx: Db, operatorId: string) {
  const use = (await operatorUses(trx)).get(operatorId);
  if (!use) return;
  const examples = await placesOf(trx, operatorId, EXAMPLES_OF_USE);
  const others = use.zones + use.carParks - examples.length;
  const names = [...examples.map((it) => it.name), ...(others > 0 ? [`${others} more`] : [])];
  const message = `This operator is still used by ${new Intl.ListFormat("en-GB").format(names)}.`;
  throw staffRefusal("in_use", message, { usedBy: { ...use, examples } });
}

async function problemWith(trx: Db, revision: Revision): Promise<Problem | null> {
  const content = revision.content!;
  if (!("operatorId" in content)) {
    return (await takesUsedName(trx, revision)) ? { path: "name", code: "name_taken" } : null;
  }
  if (isAbroad(middleOf(content))) {
    return { path: "polygon" in content ? "polygon" : "location", code: "outside_denmark" };
  }
  const operator = await findRecord(trx, "operator", content.operatorId);
  return operator?.body ? null : { path: "operatorId", code: "unknown_operator" };
}

async function saved(change: OpenChange, actor: string, type: RecordType, revision: Revision) {
  const { content, origin } = revision;
  const problem = await problemWith(change.trx, revision);
  if (problem) throw refusalOf(TYPE_NAMES[type], [problem]);
  await change.save(type, [revision]);
  return { ...content, updatedAt: isoOf(change.stamp), updatedBy: actor, origin };
}

/** Staff's changes to one record at a time. */
export function catalogueEditor({ journal }: { journal: Journal }) {
  return {
    create(actor: string, type: RecordType, draft: object) {
      const content = withOwnRuleIds(checkedContent(type, { id: newRecordId(), ...draft }));
      const { id } = content;
      return journal.record({ actor, action: "create" }, async (change) => {
        const before = await findRecord(change.trx, type, id);
        if (before?.body) {
          const conflict = await conflictWith(change.trx, before);
          throw staffRefusal("conflict", `The id "${id}" is taken.`, { conflict });
        }
        const { locate } = await storedBorders(change.trx);
        const revision = {
          id,
          before: before ?? NEVER_STORED,
          content: locate(content),
          origin: null,
          staffFields: EVERY_FIELD,
        };
        return saved(change, actor, type, revision);
      });
    },

    edit(actor: string, target: Required<Target>, draft: object) {
      const { type, id } = target;
      const content = checkedContent(type, { ...draft, id });
      return journal.record({ actor, action: "edit" }, async (change) => {
        const { locate } = await storedBorders(change.trx);
        const revision = staffRevision(await unchangedRecord(change.trx, target), locate(content));
        if (revision) return saved(change, actor, type, revision);
        return (await readRecords(change.trx, type, [id]))[0]!;
      });
    },

    remove(actor: string, target: Target): Promise<Undoable> {
      const { type, id } = target;
      return journal.record({ actor, action: "delete" }, async (change) => {
        const before = await unchangedRecord(change.trx, target);
        if (type === "operator") await refuseIfInUse(change.trx, id);
        const { origin } = before;
        await change.save(type, [{ id, before, content: null, origin, staffFields: EVERY_FIELD }]);
        return {};
      });
    },
  };
}
