import { hash } from "node:crypto";
import { priceListOf, rulesFingerprint, statesPrice } from "@kvarter/core";
import { uniq } from "es-toolkit/array";
import type { Db } from "../../db/connect.ts";
import type { Contents } from "./records.ts";

type StoredZone = Contents["zone"];

/** The kind counts too, since the same rule is a ban in a no-parking zone. */
export function rulesKeyOf({ kind, rules }: StoredZone): string {
  return hash("sha1", kind + rulesFingerprint(rules), "base64");
}

/** The lists that the zones are on, by id, and those that have the zones' rules, by their key. */
async function storedLists(db: Db, zones: StoredZone[]) {
  const priced = db.selectFrom("catalogueListings").where("statesPrice", "=", 1);
  const ids = zones.map(({ id }) => id);
  const own = await priced
    .select(["id", "priceList"])
    .where("type", "=", "zone")
    .where("id", "in", ids)
    .execute();
  const alike = await priced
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
