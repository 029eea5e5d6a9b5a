import { hash } from "node:crypto";
import {
  dateText,
  priceListOf,
  rulesFingerprint,
  statesPrice,
  type CalendarDay,
  type TariffQuery,
} from "@kvarter/core";
import { uniq } from "es-toolkit/array";
import { sql, type SqlBool } from "kysely";
import type { Db } from "../../db/connect.ts";
import { needs } from "./listings.ts";
import type { Contents } from "./records.ts";
import { holdsWords, pageOf } from "./search.ts";

type StoredZone = Contents["zone"];

/** The kind counts too, since the same rule is a ban in a no-parking zone. */
export function rulesKeyOf({ kind, rules }: StoredZone): string {
  return hash("sha1", kind + rulesFingerprint(rules), "base64");
}

const priced = (db: Db) => db.selectFrom("catalogueListings").where("statesPrice", "=", 1);

/** The lists that the zones are on, by id, and those that have the zones' rules, by their key. */
async function storedLists(db: Db, zones: StoredZone[]) {
  const ids = zones.map(({ id }) => id);
  const own = await priced(db)
    .select(["id", "priceList"])
    .where("type", "=", "zone")
    .where("id", "in", ids)
    .execute();
  const alike = await priced(db)
    .select(["rulesKey", "priceList"])
    .distinct()
    .where("rulesKey", "in", uniq(zones.map(rulesKeyOf)))
    .orderBy("priceList")
    .execute();
  return { own: Map.groupBy(own, (it) => it.id), alike: Map.groupBy(alike, (it) => it.rulesKey) };
}

/**
 * Tells the price list of each of these zones, before they are saved. Where no code names a list, it
 * is named for the rules that it began with, and its zones stay on it whatever their prices become.
 */
export async function priceListNamer(db: Db, zones: StoredZone[]) {
  const uncoded = zones.filter((zone) => !zone.code && statesPrice(zone));
  const stored = uncoded.length > 0 ? await storedLists(db, uncoded) : null;
  return (zone: StoredZone): string | null => {
    if (!statesPrice(zone)) return null;
    const owner = priceListOf(zone);
    if (zone.code) return owner;
    const rulesKey = rulesKeyOf(zone);
    const lists = [...(stored?.own.get(zone.id) ?? []), ...(stored?.alike.get(rulesKey) ?? [])];
    return lists.find((it) => it.priceList?.startsWith(owner))?.priceList ?? owner + rulesKey;
  };
}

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
