import { dateText, type CalendarDay, type SharingZone, type TariffQuery } from "@kvarter/core";
import { sql, type SqlBool } from "kysely";
import type { Db } from "../../db/connect.ts";
import { needs } from "./listings.ts";
import { rulesKeyOf } from "./price-lists.ts";
import type { Contents } from "./records.ts";
import { holdsWords, pageOf } from "./search.ts";

const membersOf = (db: Db, rulesKey: string) =>
  db.selectFrom("catalogueListings").where("rulesKey", "=", rulesKey);

/** Zones without rules have nothing in common, so each stands alone. */
export async function zonesSharingRules(db: Db, zone: Contents["zone"]): Promise<SharingZone[]> {
  const rows = await membersOf(db, rulesKeyOf(zone))
    .select(["id", "name", "municipality", "operatorId", "priceYear", "priceList"])
    .select(["west", "south", "east", "north"])
    .$if(zone.rules.length === 0, (query) => query.where("id", "=", zone.id))
    .orderBy("sortName")
    .orderBy("id")
    .$castTo<SharingZone & Record<"west" | "south" | "east" | "north", number>>()
    .execute();
  return rows.map(({ west, south, east, north, ...row }) => ({
    ...row,
    bounds: [west, south, east, north],
  }));
}

const priced = (db: Db) => db.selectFrom("catalogueListings").where("statesPrice", "=", 1);

/** One zone for each price list. Those that cover the most ground come first. */
export function pageOfPriceLists(db: Db, { q, state, ...paging }: TariffQuery, today: CalendarDay) {
  const wanted = [
    q && holdsWords(q),
    state === "scheduled"
      ? sql<SqlBool>`"lastChangeOn" > ${dateText(today)}`
      : state && needs(state, today),
  ];
  let groups = priced(db)
    .select((eb) => [eb.fn.min("id").as("id"), eb.fn.sum("area").as("area")])
    .groupBy(["priceList", "rulesKey"]);
  for (const condition of wanted) {
    if (condition) groups = groups.having((eb) => eb.fn.countAll().filterWhere(condition), ">", 0);
  }
  const largestFirst = db.selectFrom(groups.as("groups")).select("id").orderBy("area", "desc");
  return pageOf(largestFirst.orderBy("id"), paging);
}

/** For each code that staff have worked on, a zone with the rules that most of its zones have. */
export async function leadersOfPriceLists(db: Db): Promise<string[]> {
  const edited = db.selectFrom("catalogueRecords").select("id").where("staffFields", "!=", "");
  const groups = await priced(db)
    .select((eb) => ["priceList", eb.fn.min("id").as("id"), eb.fn.countAll<number>().as("zones")])
    .where("priceList", "in", priced(db).select("priceList").where("id", "in", edited))
    .groupBy(["priceList", "rulesKey"])
    .orderBy("zones", "desc")
    .execute();
  return [...Map.groupBy(groups, (group) => group.priceList).values()].flatMap(([first, second]) =>
    first!.zones === second?.zones ? [] : first!.id,
  );
}
