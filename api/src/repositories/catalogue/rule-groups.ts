import type { SharingZone } from "@kvarter/core";
import type { Db } from "../../db/connect.ts";
import { rulesKeyOf } from "./price-lists.ts";
import type { Contents } from "./records.ts";

/** Zones without rules have nothing in common, so each stands alone. */
export async function zonesSharingRules(db: Db, zone: Contents["zone"]): Promise<SharingZone[]> {
  const rows = await db
    .selectFrom("catalogueListings")
    .where("rulesKey", "=", rulesKeyOf(zone))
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
