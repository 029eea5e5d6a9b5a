// Brings Copenhagen's day prices for 2027 and Aarhus's free Sundays to the zones that still have
// the first release's rules. It writes its own step in the history, since the journal moves on.
import { rulesOwnedBy, ruleSchema, searchTextOf, type Rule, type RuledZone } from "@kvarter/core";
import { partition, sortBy } from "es-toolkit/array";
import type { Kysely } from "kysely";
import * as v from "valibot";
import { rulesKeyOf } from "../../repositories/catalogue/listing-rows.ts";

type Row = Record<string, string | number | null>;
type Table = "catalogueHead" | "catalogueRecords" | "catalogueListings" | "changes" | "changeItems";
type Db = Kysely<Record<Table, Row>>;

interface Update {
  municipality: string;
  rules(old: Rule[]): Rule[];
  /** The listing's columns that change, besides the key of its rules. */
  listing(old: Row, zone: RuledZone): Row;
}

const ACTOR = "Kvarter";
const NEW_YEAR = "2027-01-01";
const UNKNOWN_PRICE_BIT = 2;

const dayPrice = (pricePerHourDkk: number): Update => ({
  municipality: "København",
  rules(old) {
    const [day, rest] = partition(old, ({ start }) => start >= "08:00" && start < "18:00");
    return [
      ...day.map((rule) => ({ ...rule, pricePerHourDkk, validFrom: NEW_YEAR })),
      ...sortBy(rest, [({ start }) => start !== "18:00"]),
      ...day.map((rule) => ({ ...rule, validUntil: "2026-12-31" })),
    ];
  },
  listing: () => ({ lastChangeOn: NEW_YEAR }),
});

const FREE_SUNDAYS: Update = {
  municipality: "Aarhus",
  rules: (old) => old.filter((rule) => !rule.priceUnknown),
  listing({ shortcomings }, { gaps = [] }): Row {
    if (gaps.some(({ reason }) => reason === "fee_unknown")) return {};
    return { shortcomings: Number(shortcomings) & ~UNKNOWN_PRICE_BIT };
  },
};

/** By the key of the rules that the first release gave them. */
const UPDATES: Record<string, Update> = {
  "YQfITjpBzSoKQ/H+lEJXNILe2OU=": dayPrice(47), // Rød and Grøn
  "3U6VZJlnhj4+er8eFstiVPwp5T0=": dayPrice(27), // Blå
  "QxdTPNqir1pSxYybDLU+FpRo/8Q=": dayPrice(17), // Gul
  "vWmds0lnywLRGK9SNAQMQtiNUs0=": FREE_SUNDAYS, // Rød
  "/gJrw+i95Y4BuBMvJ0AfvNn8zf4=": FREE_SUNDAYS, // Grøn
  "eNRacXGtfgUtxxepOFOnibDkJ50=": FREE_SUNDAYS, // Gul
};

async function outdatedZones(db: Db) {
  const listings = await db
    .selectFrom("catalogueListings")
    .selectAll()
    .where("rulesKey", "in", Object.keys(UPDATES))
    .orderBy("id")
    .execute();
  const outdated = [];
  for (const listing of listings) {
    const update = UPDATES[listing.rulesKey!]!;
    // Staff who gave the old day price a later year have said that it still holds.
    const confirmed = update !== FREE_SUNDAYS && Number(listing.priceYear) > 2026;
    if (confirmed || listing.municipality !== update.municipality) continue;
    const record = db.selectFrom("catalogueRecords").where("key", "=", `zone/${listing.id}`);
    const before = await record.select(["body", "origin", "staffFields"]).executeTakeFirstOrThrow();
    const zone: RuledZone = JSON.parse(before.body as string);
    zone.rules = rulesOwnedBy(zone.id, update.rules(zone.rules)).map((it) =>
      v.parse(ruleSchema, it),
    );
    outdated.push({ before, zone, columns: update.listing(listing, zone) });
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
