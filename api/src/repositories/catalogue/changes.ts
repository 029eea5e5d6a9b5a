import { randomInt } from "node:crypto";
import type { ChangeEntry, ChangeQuery, ChangeSubject, Paged, Paging } from "@kvarter/core";
import { searchTextOf, type RecordType } from "@kvarter/core";
import { sql, type Insertable } from "kysely";
import type { ChangeItemRow, ChangeRow, MarkedChange, Stamp } from "../../db/catalogue-tables.ts";
import { BATCH_ROWS, type Db } from "../../db/connect.ts";
import { isoOf } from "./records.ts";
import { holdsWords, pageOf } from "./search.ts";

export interface ChangeItem extends ChangeItemRow {
  bodyAfter: string | null;
}

const entries = (db: Db) =>
  db
    .selectFrom("changes")
    .selectAll()
    .select((eb) =>
      eb
        .selectFrom("changes as undo")
        .select("undo.id")
        .whereRef("undo.undoes", "=", "changes.id")
        .as("undoneBy"),
    );

function entryOf(row: ChangeRow & MarkedChange & Pick<ChangeEntry, "undoneBy">): ChangeEntry {
  const { subjectType: type, subjectId: id, subjectName: name, searchText, mark, ...entry } = row;
  return { ...entry, at: isoOf(row.id), subject: { type, id, name } };
}

export async function findChange(db: Db, id: Stamp) {
  const row = await entries(db).where("id", "=", id).executeTakeFirst();
  return row && entryOf(row);
}

/** Who last wrote a record, and when. */
export async function authorshipOf(db: Db, { stamp }: { stamp: Stamp }) {
  const { at, actor } = (await findChange(db, stamp))!;
  return { updatedAt: at, updatedBy: actor };
}

export async function pageOfChanges(db: Db, asked: ChangeQuery): Promise<Paged<ChangeEntry>> {
  let query = entries(db).orderBy("id", "desc");
  if (asked.q) query = query.where(holdsWords(asked.q));
  if (asked.recordType && asked.recordId) {
    const touching = db
      .selectFrom("changeItems")
      .select("changeId")
      .where("type", "=", asked.recordType)
      .where("id", "=", asked.recordId);
    query = query.where("id", "in", touching);
  }
  const page = await pageOf(query, asked);
  return { ...page, rows: page.rows.map(entryOf) };
}

/** What a change left is not stored twice: it is what the next change found, or else what is there. */
const itemsOf = (db: Db, changeId: Stamp) =>
  db
    .selectFrom("changeItems as item")
    .selectAll("item")
    .select((eb) =>
      eb
        .case()
        .when("item.effect", "<>", "removed")
        .then(
          eb.fn.coalesce(
            eb
              .selectFrom("changeItems as next")
              .select("next.body")
              .whereRef("next.type", "=", "item.type")
              .whereRef("next.id", "=", "item.id")
              .whereRef("next.changeId", ">", "item.changeId")
              .orderBy("next.changeId")
              .limit(1),
            eb
              .selectFrom("catalogueRecords as record")
              .select("record.body")
              .where("record.key", "=", sql<string>`item.type || '/' || item.id`),
            eb
              .selectFrom("backdropLayers as layer")
              .select("layer.geojson")
              .where("item.type", "=", "backdrop")
              .whereRef("layer.name", "=", "item.id"),
          ),
        )
        .end()
        .as("bodyAfter"),
    )
    .where("item.changeId", "=", changeId)
    .orderBy("item.position");

export function pageOfItems(db: Db, changeId: Stamp, paging: Paging) {
  return pageOf(itemsOf(db, changeId), paging);
}

export async function* itemBatches(db: Db, { id, added, changed, removed }: ChangeEntry) {
  for (let first = 0; first < added + changed + removed; first += BATCH_ROWS) {
    yield await itemsOf(db, id)
      .where("item.position", ">=", first)
      .where("item.position", "<", first + BATCH_ROWS)
      .execute();
  }
}

/** Every change to these records, oldest first, with the body that it found and its import, if any. */
export function stepsOf(db: Db, type: RecordType, ids: string[]) {
  return db
    .selectFrom("changeItems as item")
    .innerJoin("changes", "changes.id", "item.changeId")
    .select(["item.id", "item.changeId", "item.body", "changes.origin"])
    .where("item.type", "=", type)
    .where("item.id", "in", ids)
    .orderBy("item.changeId")
    .execute();
}

export function lastChangeTo(db: Db, { type, id }: Omit<ChangeSubject, "name">) {
  return db
    .selectFrom("changeItems")
    .select("changeId as stamp")
    .where("type", "=", type)
    .where("id", "=", id)
    .orderBy("changeId", "desc")
    .limit(1)
    .executeTakeFirstOrThrow();
}

/** Every name that an operator has had, oldest first. */
export function operatorNames(db: Db) {
  return db
    .selectFrom("changeItems")
    .select(["id", "name"])
    .where("type", "=", "operator")
    .orderBy("changeId")
    .execute();
}

export const savingItems = (db: Db, items: ChangeItemRow[]) =>
  db.insertInto("changeItems").values(items);

type NewChange = Omit<Insertable<ChangeRow>, "searchText" | `subject${string}`>;

export async function saveChange(trx: Db, change: NewChange, subject: ChangeSubject) {
  await trx
    .insertInto("changes")
    .values({
      ...change,
      mark: randomInt(1e9),
      subjectType: subject.type,
      subjectId: subject.id,
      subjectName: subject.name,
      searchText: searchTextOf(change.actor, change.origin, subject.name),
    })
    .execute();
}
