import { isBan, priceListOf, rulesOwnedBy, whenKey, withoutValidity } from "@kvarter/core";
import { chunk } from "es-toolkit/array";
import { BATCH_ROWS, type Db } from "../../db/connect.ts";
import { findRecords, type Contents } from "../../repositories/catalogue/records.ts";
import { leadersOfPriceLists } from "../../repositories/catalogue/price-lists.ts";
import { checkedContent } from "../../validators/catalogue-records.ts";
import type { Revision } from "./journal.ts";
import { PRICE_FIELDS, hasStaffPrices, keepStaffFields } from "./staff-fields.ts";

type StoredZone = Contents["zone"];

function restrictionsOf({ kind, rules }: StoredZone): string[] {
  return rules
    .filter((rule) => isBan(rule, kind) || rule.maxMinutes !== null)
    .map((rule) =>
      JSON.stringify([whenKey(withoutValidity(rule)), isBan(rule, kind), rule.maxMinutes]),
    );
}

/** Taking the list's rules must not cost the outline a limit, a ban or a doubt of its own. */
function canJoin(zone: StoredZone, leader: StoredZone): boolean {
  const kept = new Set(restrictionsOf(leader));
  const gaps = zone.gaps ?? [];
  return (
    restrictionsOf(zone).every((it) => kept.has(it)) &&
    gaps.every(({ reason }) => reason === "fee_unknown")
  );
}

/** Gives an imported outline that is new the prices that staff have set for its code. */
export async function priceListJoiner(db: Db): Promise<(revision: Revision) => Revision> {
  const leaders = new Map<string, StoredZone>();
  for (const ids of chunk(await leadersOfPriceLists(db), BATCH_ROWS)) {
    for (const { body, staffFields } of (await findRecords(db, "zone", ids)).values()) {
      const zone: StoredZone = JSON.parse(body!);
      if (zone.code && hasStaffPrices(staffFields)) leaders.set(priceListOf(zone), zone);
    }
  }
  return (revision) => {
    const { before, content: zone } = revision;
    if (before.body || revision.staffFields || !zone || !("polygon" in zone)) return revision;
    const leader = leaders.get(priceListOf(zone));
    if (!leader || !canJoin(zone, leader)) return revision;
    const prices = { ...leader, rules: rulesOwnedBy(zone.id, leader.rules) };
    const staffFields = PRICE_FIELDS.join(" ");
    const content = checkedContent("zone", keepStaffFields(staffFields, prices, zone));
    return { ...revision, content, staffFields };
  };
}
