import { randomBytes } from "node:crypto";
import type { RecordType, Undoable } from "@kvarter/core";
import type { RecordRow } from "../../db/catalogue-tables.ts";
import type { Db } from "../../db/connect.ts";
import { Refusal } from "../../errors.ts";
import { storedBorders } from "../../municipalities/borders.ts";
import { authorshipOf } from "../../repositories/catalogue/changes.ts";
import { operatorUses, placesOf } from "../../repositories/catalogue/listings.ts";
import {
  findRecord,
  isoOf,
  readRecords,
  type Content,
} from "../../repositories/catalogue/records.ts";
import { TYPE_NAMES, checkedContent, notFound } from "../../validators/catalogue-records.ts";
import { refusalOf, staffRefusal } from "../../validators/staff-refusal.ts";
import { NEVER_STORED, type Journal, type OpenChange, type Revision } from "./journal.ts";
import { EVERY_FIELD, staffRevision, withOwnRuleIds } from "./staff-fields.ts";

const EXAMPLES_OF_USE = 3;

/** A record, and the `updatedAt` that the editor saw on it. */
interface Target {
  type: RecordType;
  id: string;
  updatedAt?: string;
}

/** Short, because drivers see the id of a zone that has no code. */
const newId = () => randomBytes(5).toString("hex");

async function unchangedRecord(trx: Db, { type, id, updatedAt }: Target): Promise<RecordRow> {
  const row = await findRecord(trx, type, id);
  if (row && updatedAt && Date.parse(updatedAt) !== row.stamp) {
    const [current = null] = await readRecords(trx, type, [id]);
    const conflict = { ...(await authorshipOf(trx, row)), current };
    const deed = `${current ? "changed" : "deleted"} this ${TYPE_NAMES[type].toLowerCase()}`;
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

async function refuseUnknownOperator(trx: Db, type: RecordType, content: Content) {
  if (!("operatorId" in content)) return;
  if ((await findRecord(trx, "operator", content.operatorId))?.body) return;
  throw refusalOf(TYPE_NAMES[type], [{ path: "operatorId", code: "unknown_operator" }]);
}

async function saved(change: OpenChange, actor: string, type: RecordType, revision: Revision) {
  const { content, origin } = revision;
  await refuseUnknownOperator(change.trx, type, content!);
  await change.save(type, [revision]);
  return { ...content, updatedAt: isoOf(change.stamp), updatedBy: actor, origin };
}

/** Staff's changes to one record at a time. */
export function catalogueEditor({ journal }: { journal: Journal }) {
  return {
    create(actor: string, type: RecordType, draft: object) {
      const content = withOwnRuleIds(checkedContent(type, { id: newId(), ...draft }));
      const { id } = content;
      return journal.record({ actor, action: "create" }, async (change) => {
        const before = (await findRecord(change.trx, type, id)) ?? NEVER_STORED;
        if (before.body) throw new Refusal("conflict", `The id "${id}" is taken.`);
        const { locate } = await storedBorders(change.trx);
        const revision = {
          id,
          before,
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
