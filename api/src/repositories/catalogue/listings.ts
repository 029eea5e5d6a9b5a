import { ATTENTIONS, calendarDate, dateText } from "@kvarter/core";
import type { Attention, Bounds, CalendarDay, RecordType } from "@kvarter/core";
import type { ZoneFilter, ZoneQuery, ZoneSummary } from "@kvarter/core";
import { sql, type SqlBool } from "kysely";
import type { Db } from "../../db/connect.ts";
import { countOf, danishOrder, holdsWords, pageOf } from "./search.ts";

const SORT_COLUMNS = {
  name: "sortName",
  municipality: "municipality",
  kind: "kind",
  area: "area",
  updatedAt: "stamp",
} as const;

const listed = (db: Db, type: RecordType) =>
  db.selectFrom("catalogueListings").where("type", "=", type);

const listedRefs = (db: Db) => db.selectFrom("catalogueListings").select(["type", "id", "name"]);

export const attentionBit = (attention: Attention) => 1 << ATTENTIONS.indexOf(attention);

const hasShortcoming = (attention: Attention) =>
  sql<SqlBool>`(shortcomings & ${attentionBit(attention)}) <> 0`;

export function needs(attention: Attention, today: CalendarDay) {
  if (attention === "old_prices") return sql<SqlBool>`"priceYear" < ${calendarDate(today).year}`;
  if (attention !== "lapsed") return hasShortcoming(attention);
  const date = dateText(today);
  return sql<SqlBool>`("lapsedFrom" <= ${date} and coalesce("lapsedUntil", ${date}) >= ${date})`;
}

const SIDES = ["west", "south", "east", "north"] as const;

const boundsOfRow = (row: Record<(typeof SIDES)[number], number | null>) =>
  SIDES.map((side) => row[side]) as Bounds;

function meets([west, south, east, north]: Bounds) {
  return sql<SqlBool>`east >= ${west} and west <= ${east} and north >= ${south} and south <= ${north}`;
}

function matching(db: Db, type: RecordType, filter: ZoneFilter, today: CalendarDay) {
  let query = listed(db, type);
  for (const column of ["kind", "municipality", "operatorId"] as const) {
    if (filter[column]) query = query.where(column, "=", filter[column]);
  }
  if (filter.q) query = query.where(holdsWords(filter.q));
  if (filter.attention) query = query.where(needs(filter.attention, today));
  return query.select("id");
}

export function pageOfIds(db: Db, type: RecordType, query: ZoneQuery, today: CalendarDay) {
  const sorted = matching(db, type, query, today)
    .orderBy(SORT_COLUMNS[query.sort ?? "name"], query.descending ? "desc" : "asc")
    .orderBy("sortName")
    .orderBy("id");
  return pageOf(sorted, query);
}

/** Degrees of latitude. It must be the figure at which the two indexes of listings part. */
const SHORT_ZONE = 0.005;

/** A short zone that reaches the bounds begins just south of them, and tall zones are few. */
export async function zonesIn(
  db: Db,
  bounds: Bounds,
  { onlyApproximate = false, longerThanDegrees = 0 } = {},
) {
  const isLong = sql<SqlBool>`(east - west > ${longerThanDegrees} or north - south > ${longerThanDegrees})`;
  const zones = listed(db, "zone")
    .select(["id", ...SIDES])
    .where(meets(bounds))
    .$if(longerThanDegrees > 0, (query) => query.where(isLong))
    .$if(onlyApproximate, (query) => query.where(hasShortcoming("approximate")));
  const rows = await zones
    .where(sql<SqlBool>`north - south <= ${sql.lit(SHORT_ZONE)}`)
    .where("south", ">=", bounds[1] - SHORT_ZONE)
    .unionAll(zones.where(sql<SqlBool>`north - south > ${sql.lit(SHORT_ZONE)}`))
    .execute();
  return rows.map((row) => ({ id: row.id, bounds: boundsOfRow(row) }));
}

export async function largestZonesIn(
  db: Db,
  { bounds, ...filter }: ZoneFilter & { bounds: Bounds },
  today: CalendarDay,
  limit: number,
) {
  const inView = matching(db, "zone", filter, today).where(meets(bounds));
  const rows = await inView.orderBy("area", "desc").orderBy("id").limit(limit).execute();
  return { rows, total: await countOf(inView) };
}

export async function summariseZones(db: Db, today: CalendarDay): Promise<ZoneSummary> {
  const { total, ...attention } = await listed(db, "zone")
    .select((eb) => eb.fn.countAll<number>().as("total"))
    .select((eb) =>
      ATTENTIONS.map((it) => eb.fn.countAll<number>().filterWhere(needs(it, today)).as(it)),
    )
    .executeTakeFirstOrThrow();
  const towns = await listed(db, "zone").select("municipality").distinct().execute();
  const municipalities = towns.map((row) => row.municipality!).sort(danishOrder);
  return { total, attention, municipalities };
}

export function placesFrom(db: Db, origin: string) {
  return listedRefs(db).select("municipality").where("origin", "=", origin).execute();
}

/** What an import added, whichever origin it gave each place. */
export function placesAddedBy(db: Db, origin: string) {
  return listedRefs(db)
    .select("municipality")
    .where(({ exists, selectFrom }) =>
      exists(
        selectFrom("changeItems as item")
          .innerJoin("changes", "changes.id", "item.changeId")
          .select("item.id")
          .whereRef("item.type", "=", "catalogueListings.type")
          .whereRef("item.id", "=", "catalogueListings.id")
          .where("item.effect", "=", "added")
          .where("changes.action", "=", "import")
          .where("changes.origin", "=", origin),
      ),
    )
    .execute();
}

export async function zoneBoxesFrom(db: Db, origin: string) {
  const rows = await listed(db, "zone")
    .select(["id", "name", ...SIDES])
    .where("origin", "=", origin)
    .execute();
  return rows.map((row) => ({ id: row.id, name: row.name, bounds: boundsOfRow(row) }));
}

export function placesOf(db: Db, operatorId: string, limit: number) {
  return listedRefs(db)
    .where("operatorId", "=", operatorId)
    .orderBy("sortName")
    .limit(limit)
    .execute();
}

export async function operatorUses(db: Db) {
  const rows = await db
    .selectFrom("catalogueListings")
    .select((eb) => [
      "operatorId",
      eb.fn.countAll<number>().filterWhere("type", "=", "zone").as("zones"),
      eb.fn.countAll<number>().filterWhere("type", "=", "carPark").as("carParks"),
    ])
    .groupBy("operatorId")
    .execute();
  return new Map(rows.map(({ operatorId, ...use }) => [operatorId, use]));
}

export function placeWithoutOperator(db: Db) {
  const operatorIds = db
    .selectFrom("catalogueRecords")
    .select("id")
    .where("type", "=", "operator")
    .where("body", "is not", null);
  return listedRefs(db).where("operatorId", "not in", operatorIds).limit(1).executeTakeFirst();
}

export async function idsOf(db: Db, type: RecordType) {
  return (await listed(db, type).select("id").orderBy("id").execute()).map(({ id }) => id);
}

export async function countByMunicipality(db: Db) {
  const rows = await db
    .selectFrom("catalogueListings")
    .select((eb) => [
      "municipality",
      eb.fn.countAll<number>().filterWhere("type", "=", "zone").as("zones"),
      eb.fn.countAll<number>().filterWhere(hasShortcoming("unconfirmed")).as("unconfirmedZones"),
      eb.fn.countAll<number>().filterWhere("type", "=", "carPark").as("carParks"),
    ])
    .groupBy("municipality")
    .execute();
  return new Map(rows.map(({ municipality, ...counts }) => [municipality, counts]));
}
