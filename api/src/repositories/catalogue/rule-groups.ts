import type { Paging, SharingZone } from "@kvarter/core";
import type { Db } from "../../db/connect.ts";
import { rulesKeyOf } from "./listing-rows.ts";
import type { Contents } from "./records.ts";
import { holdsWords, pageOf } from "./search.ts";

const membersOf = (db: Db, rulesKey: string) =>
  db.selectFrom("catalogueListings").where("rulesKey", "=", rulesKey);

/** Zones without rules have nothing in common, so each stands alone. */
export async function zonesSharingRules(db: Db, zone: Contents["zone"]): Promise<SharingZone[]> {
  const rows = await membersOf(db, rulesKeyOf(zone))
    .select(["id", "name", "municipality", "operatorId", "priceYear"])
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

/** One zone for each set of rules with a price. Those that cover the most ground come first. */
export function pageOfPricedGroups(db: Db, { q, ...paging }: Paging & { q?: string }) {
  const priced = db.selectFrom("catalogueListings").where("statesPrice", "=", 1);
  const groups = priced
    .select((eb) => [eb.fn.min("id").as("id"), eb.fn.sum("area").as("area")])
    .$if(Boolean(q), (all) =>
      all.where("rulesKey", "in", priced.select("rulesKey").where(holdsWords(q!))),
    )
    .groupBy("rulesKey");
  const largestFirst = db.selectFrom(groups.as("groups")).select("id").orderBy("area", "desc");
  return pageOf(largestFirst.orderBy("id"), paging);
}
