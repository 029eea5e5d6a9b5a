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

const ofType = (db: Db, type: RecordType) =>
  db.selectFrom("catalogueRecords as record").where("record.type", "=", type);

/** Removed records are found too. */
export async function findRecords(db: Db, type: RecordType, ids: string[]) {
  const query = ofType(db, type).where("id", "in", ids).selectAll();
  const rows = ids.length > 0 ? await query.execute() : [];
  return new Map(rows.map((row) => [row.id, row]));
}

export async function findRecord(db: Db, type: RecordType, id: string) {
  return (await findRecords(db, type, [id])).get(id);
}

/** The records of a type that exist, or those of them with the given ids. */
export async function readRecords<Type extends RecordType>(db: Db, type: Type, ids?: string[]) {
  if (ids?.length === 0) return [];
  const rows = await ofType(db, type)
    .innerJoin("changes", "changes.id", "record.stamp")
    .select(["body", "stamp", "actor", "record.origin"])
    .where("body", "is not", null)
    .$if(ids !== undefined, (query) => query.where("record.id", "in", ids!))
    .execute();
  return rows.map(({ body, stamp, actor, origin }): Contents[Type] & Provenance => ({
    ...JSON.parse(body!),
    updatedAt: isoOf(stamp),
    updatedBy: actor,
    origin,
  }));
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

export async function saveRecords(trx: Db, rows: RecordRow[]) {
  await trx
    .insertInto("catalogueRecords")
    .values(rows)
    .onConflict((conflict) =>
      conflict.columns(["type", "id"]).doUpdateSet((eb) => ({
        stamp: eb.ref("excluded.stamp"),
        position: eb.ref("excluded.position"),
        origin: eb.ref("excluded.origin"),
        staffFields: eb.ref("excluded.staffFields"),
        body: eb.ref("excluded.body"),
      })),
    )
    .execute();
}
