// Brings Copenhagen's day prices for 2027 and Aarhus's free Sundays to the rules that are still
// the first release's. It writes its own step in the history, since the journal moves on.
import { priceYearOf, ruleContent, rulesFingerprint, shortcomingsOf } from "@kvarter/core";
import { rulesOwnedBy, ruleSchema, searchTextOf, type Rule, type RuledZone } from "@kvarter/core";
import { partition, sortBy } from "es-toolkit/array";
import type { Kysely } from "kysely";
import * as v from "valibot";
import { rulesKeyOf } from "../../repositories/catalogue/price-lists.ts";

type Row = Record<string, string | number | null>;
type Table = "catalogueHead" | "catalogueRecords" | "catalogueListings" | "changes" | "changeItems";
type Db = Kysely<Record<Table, Row>>;

/** A zone's new rules, and the listing's columns that change besides the key of those. */
type Update = { rules: Rule[]; columns: Row } | null;

const ACTOR = "Kvarter";
const NEW_YEAR = "2027-01-01";
const UNKNOWN_PRICE_BIT = 2;

/** From 2026's price to 2027's, in Rød and Grøn, Blå, and Gul. */
const DAY_PRICES: Record<number, number> = { 45: 47, 26: 27, 17: 17 };

const FIRST_DAY_HOURS: Partial<Rule>[] = [
  { days: [1, 2, 3, 4, 5], start: "08:00", end: "18:00" },
  { days: [6], start: "08:00", end: "17:00" },
  { days: [6], start: "17:00", end: "18:00", freeMinutes: 60 },
  { days: [7, 8], start: "08:00", end: "18:00", freeMinutes: 60 },
];

const FIRST_AARHUS_SUNDAY: Partial<Rule> = {
  days: [7, 8],
  start: "08:00",
  end: "23:00",
  priceUnknown: true,
  note: "Kilderne er uenige om betaling. / Sources disagree on whether payment is due.",
};

const says = (rule: Rule, first: Partial<Rule>) =>
  rulesFingerprint([rule]) === rulesFingerprint([ruleContent(first)]);

function dayPrices(zone: RuledZone, { priceYear }: Row): Update {
  // Staff who gave the old day price a later year have said that it still holds.
  if (Number(priceYear) > 2026) return null;
  for (const [oldPrice, pricePerHourDkk] of Object.entries(DAY_PRICES)) {
    const [day, rest] = partition(zone.rules, (rule) =>
      FIRST_DAY_HOURS.some((hours) => says(rule, { ...hours, pricePerHourDkk: Number(oldPrice) })),
    );
    // One such rule could be in any zone of the staff's own.
    if (day.length < 2) continue;
    const rules = [
      ...day.map((rule) => ({ ...rule, pricePerHourDkk, validFrom: NEW_YEAR })),
      ...sortBy(rest, [({ start }) => start !== "18:00"]),
      ...day.map((rule) => ({ ...rule, validUntil: "2026-12-31" })),
    ];
    return {
      rules,
      columns: { lastChangeOn: NEW_YEAR, priceYear: priceYearOf({ ...zone, rules }) },
    };
  }
  return null;
}

function freeSundays(zone: RuledZone, { shortcomings }: Row): Update {
  const rules = zone.rules.filter((rule) => !says(rule, FIRST_AARHUS_SUNDAY));
  if (rules.length === zone.rules.length) return null;
  if (shortcomingsOf({ ...zone, rules }).unknown_price) return { rules, columns: {} };
  return { rules, columns: { shortcomings: Number(shortcomings) & ~UNKNOWN_PRICE_BIT } };
}

const UPDATES: Record<string, typeof dayPrices> = { København: dayPrices, Aarhus: freeSundays };

async function outdatedZones(db: Db) {
  const listings = await db
    .selectFrom("catalogueListings")
    .selectAll()
    .where("type", "=", "zone")
    .where("statesPrice", "=", 1)
    .where("municipality", "in", Object.keys(UPDATES))
    .orderBy("id")
    .execute();
  const outdated = [];
  for (const listing of listings) {
    const record = db.selectFrom("catalogueRecords").where("key", "=", `zone/${listing.id}`);
    const before = await record.select(["body", "origin", "staffFields"]).executeTakeFirstOrThrow();
    const zone: RuledZone = JSON.parse(before.body as string);
    const update = UPDATES[listing.municipality!]!(zone, listing);
    if (!update) continue;
    zone.rules = rulesOwnedBy(zone.id, update.rules).map((rule) => v.parse(ruleSchema, rule));
    outdated.push({ before, zone, columns: update.columns });
  }
  return outdated;
}

export async function up(db: Db) {
  const outdated = await outdatedZones(db);
  if (!outdated[0]) return;
  const head = await db.selectFrom("catalogueHead").select("stamp").executeTakeFirstOrThrow();
  const stamp = Math.max(Date.now(), Number(head.stamp) + 1);
  await db.updateTable("catalogueHead").set({ stamp }).execute();

  for (const [position, { before, zone, columns }] of outdated.entries()) {
    const { id, name } = zone;
    const item = {
      changeId: stamp,
      position,
      type: "zone",
      id,
      name,
      effect: "changed",
      ...before,
    };
    await db.insertInto("changeItems").values(item).execute();
    await db
      .updateTable("catalogueRecords")
      .set({ stamp, position, body: JSON.stringify(zone) })
      .where("key", "=", `zone/${id}`)
      .execute();
    await db
      .updateTable("catalogueListings")
      .set({ stamp, rulesKey: rulesKeyOf(zone), ...columns })
      .where("type", "=", "zone")
      .where("id", "=", id)
      .execute();
  }

  const subject = outdated[0].zone;
  await db
    .insertInto("changes")
    .values({
      id: stamp,
      actor: ACTOR,
      action: "shared_rules",
      subjectType: "zone",
      subjectId: subject.id,
      subjectName: subject.name,
      searchText: searchTextOf(ACTOR, subject.name),
      added: 0,
      changed: outdated.length,
      removed: 0,
    })
    .execute();
}
