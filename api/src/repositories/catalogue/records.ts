import type { Operator, PrivateCarPark, Provenance, RecordType, RuledZone } from "@kvarter/core";
import type { RecordRow, Stamp } from "../../db/catalogue-tables.ts";
import type { Db } from "../../db/connect.ts";

export interface Contents {
  zone: Omit<RuledZone, "updatedAt">;
  carPark: PrivateCarPark;
  operator: Operator;
}

export type Content = Contents[RecordType];
export type Cursor = Pick<RecordRow, "stamp" | "position">;

export const isoOf = (stamp: Stamp) => new Date(stamp).toISOString();

export const recordKey = (type: RecordType, id: string) => `${type}/${id}`;

function ofType(db: Db, type: RecordType, ids?: string[]) {
  const records = db.selectFrom("catalogueRecords as record");
  const keys = ids?.map((id) => recordKey(type, id));
  return keys ? records.where("key", "in", keys) : records.where("type", "=", type);
}

/** Removed records are found too. */
export async function findRecords(db: Db, type: RecordType, ids: string[]) {
  const rows = ids.length > 0 ? await ofType(db, type, ids).selectAll().execute() : [];
  return new Map(rows.map((row) => [row.id, row]));
}

export async function findRecord(db: Db, type: RecordType, id: string) {
  return (await findRecords(db, type, [id])).get(id);
}

/** The records of a type that exist, or those of them with the given ids. */
export async function readRecords<Type extends RecordType>(db: Db, type: Type, ids?: string[]) {
  if (ids?.length === 0) return [];
  const rows = await ofType(db, type, ids)
    .innerJoin("changes", "changes.id", "record.stamp")
    .select(["body", "stamp", "actor", "record.origin"])
    .where("body", "is not", null)
    .execute();
  return rows.map(({ body, stamp, actor, origin }): Contents[Type] & Provenance => ({
    ...JSON.parse(body!),
    updatedAt: isoOf(stamp),
    updatedBy: actor,
    origin,
  }));
}

/** As `readRecords`, but as they are stored. */
export function storedRecords(db: Db, type: RecordType, ids?: string[]) {
  return ofType(db, type, ids).selectAll().where("body", "is not", null).execute();
}

/** The records behind some listings, in the same order. */
export async function recordsOf<Type extends RecordType>(
  db: Db,
  type: Type,
  listed: { id: string }[],
) {
  const ids = listed.map((listing) => listing.id);
  const byId = new Map((await readRecords(db, type, ids)).map((record) => [record.id, record]));
  return ids.map((id) => byId.get(id)).filter((record) => record !== undefined);
}

/** The records that staff have deleted, as they last stood. One deleted on another server has no body. */
export function deletedByStaff(db: Db) {
  return db
    .selectFrom("catalogueRecords as record")
    .innerJoin("changeItems as item", (join) =>
      join
        .onRef("item.changeId", "=", "record.stamp")
        .onRef("item.position", "=", "record.position"),
    )
    .select(["record.type", "record.id", "record.stamp", "record.origin", "item.name", "item.body"])
    .where("record.body", "is", null)
    .where("record.staffFields", "<>", "")
    .orderBy("record.key")
    .execute();
}

/** In the order in which they were written. */
export function recordsAfter(db: Db, { stamp, position }: Cursor, limit: number) {
  return db
    .selectFrom("catalogueRecords")
    .selectAll()
    .where((eb) => eb(eb.refTuple("stamp", "position"), ">", eb.tuple(stamp, position)))
    .orderBy("stamp")
    .orderBy("position")
    .limit(limit)
    .execute();
}

export function operatorsAfter(db: Db, { stamp, position }: Cursor) {
  return ofType(db, "operator")
    .selectAll()
    .where("body", "is not", null)
    .where((eb) => eb(eb.refTuple("stamp", "position"), ">", eb.tuple(stamp, position)))
    .execute();
}

export function savingRecords(db: Db, rows: RecordRow[]) {
  return db
    .insertInto("catalogueRecords")
    .values(rows.map((row) => ({ ...row, key: recordKey(row.type, row.id) })))
    .onConflict((conflict) =>
      conflict.column("key").doUpdateSet((eb) => ({
        stamp: eb.ref("excluded.stamp"),
        position: eb.ref("excluded.position"),
        origin: eb.ref("excluded.origin"),
        staffFields: eb.ref("excluded.staffFields"),
        body: eb.ref("excluded.body"),
      })),
    );
}
