import { Timeline, attachRules, estimateCost, readSyncedZone } from "@kvarter/core";
import { rulesOwnedBy } from "@kvarter/core";
import { expect, test } from "vitest";
import { onBothDatabases } from "../../../test/support/databases.ts";
import { connect } from "../../src/db/connect.ts";
import { TOWNS } from "../../src/importers/towns/index.ts";
import { updatingListings } from "../../src/repositories/catalogue/listing-rows.ts";
import { readSettings } from "../../src/settings.ts";
import { checkedContent } from "../../src/validators/catalogue-records.ts";
import { bodyOf, openCatalogue } from "../support/catalogue.ts";
import { FIRST_RELEASE, firstReleaseDatabase } from "../support/first-release.ts";

/** `synced` is what a phone gets that was up to date before the upgrade. */
async function upgraded(engine, beforehand) {
  const database = await firstReleaseDatabase(engine);
  const db = connect(readSettings(database));
  const { stamp } = await db.selectFrom("catalogueHead").selectAll().executeTakeFirst();
  await beforehand?.(db);
  await db.destroy();
  const setup = await openCatalogue(engine, { database, parts: { now: FIRST_RELEASE.now } });
  const since = new Date(stamp).toISOString();
  const page = await bodyOf(setup.server.anyone.get(`/zones?format=2&since=${since}`));
  return { ...setup, synced: new Map(attachRules(page).map((zone) => [zone.id, zone])) };
}

const costOf = (zone, from, hours) =>
  estimateCost(new Timeline([zone]), Date.parse(`${from}+01:00`), hours * 60).totalDkk;

onBothDatabases("in a database that the first release filled,", (engine) => {
  test("phones get 2027's prices with no import, and what staff did stands", async () => {
    const { synced, read, undo } = await upgraded(engine);
    const inAarhus = [...synced.values()].filter((zone) => zone.municipality === "Aarhus");

    expect([...synced.keys()].filter((id) => id.startsWith("cph"))).toEqual([
      "cph-1",
      "cph-2",
      "cph-4",
    ]);
    expect(costOf(synced.get("cph-1"), "2026-12-15T17:00", 16)).toBe(234);
    expect(costOf(synced.get("cph-1"), "2027-01-12T17:00", 16)).toBe(238);
    expect(inAarhus.map((zone) => costOf(zone, "2027-01-10T10:00", 3))).toEqual([0, 0]);
    expect(synced.get("cph-4").name).toBe("Gul zone syd");
    expect(costOf(await read("zones/cph-3"), "2027-01-12T10:00", 1)).toBe(31);

    const [step] = (await read("changes")).rows;
    expect(step).toMatchObject({ actor: "Kvarter", changed: 5 });
    await bodyOf(undo({ changeId: step.id }));
    expect(costOf(await read("zones/cph-1"), "2027-01-12T17:00", 16)).toBe(234);
  });

  test("records and listings are what an import would write today", async () => {
    const { synced, server } = await upgraded(engine);
    const { db } = server.deps;
    const zones = db.selectFrom("catalogueRecords").selectAll().where("type", "=", "zone");
    const rows = await zones.where("body", "is not", null).execute();
    const listings = () => db.selectFrom("catalogueListings").selectAll().orderBy("id").execute();

    for (const { id, body } of rows.filter(({ id }) => synced.has(id))) {
      const zone = JSON.parse(body);
      const town = Object.values(TOWNS).find((it) => it.municipality === zone.municipality);
      const rules = rulesOwnedBy(id, town.tariffs[zone.code]);
      expect(body).toBe(JSON.stringify(checkedContent("zone", { ...zone, rules })));
    }
    const migrated = await listings();
    const contents = rows.map(({ body }) => JSON.parse(body));
    for (const statement of await updatingListings(db, rows, contents)) await statement.execute();
    expect(migrated).toEqual(await listings());
  });

  test("where staff changed one rule, that one stands and the others get the new price", async () => {
    const { synced } = await upgraded(engine, async (db) => {
      const record = db.selectFrom("catalogueRecords").where("id", "=", "cph-1");
      const zone = JSON.parse((await record.select("body").executeTakeFirst()).body);
      zone.rules.find(({ end }) => end === "17:00").pricePerHourDkk = 30;
      const body = JSON.stringify(zone);
      await db.updateTable("catalogueRecords").set({ body }).where("id", "=", "cph-1").execute();
    });
    expect(costOf(synced.get("cph-1"), "2027-01-12T10:00", 1)).toBe(47);
    expect(costOf(synced.get("cph-1"), "2027-01-16T10:00", 1)).toBe(30);
  });

  test("a price that staff confirmed for 2027 is left alone", async () => {
    const { synced } = await upgraded(engine, (db) =>
      db
        .updateTable("catalogueListings")
        .set({ priceYear: 2027 })
        .where("id", "=", "cph-1")
        .execute(),
    );
    expect([synced.has("cph-1"), synced.has("cph-2")]).toEqual([false, true]);
  });

  test("an app of the first release gets the new prices, and no reason to doubt them", async () => {
    const { server, synced } = await upgraded(engine);
    const zones = attachRules(await bodyOf(server.anyone.get("/zones")));
    const red = zones.find(({ id }) => id === "cph-1");

    expect(red.incomplete).toBeUndefined();
    expect(JSON.stringify(red.rules)).not.toMatch(/validFrom|validUntil/);
    expect(costOf(red, "2027-01-12T17:00", 16)).toBe(238);
    expect(readSyncedZone(red)).toEqual(synced.get("cph-1"));
  });
});
