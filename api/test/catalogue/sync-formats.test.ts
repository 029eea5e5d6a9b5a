import { SYNC_FORMAT, attachRules, readSyncedCarPark, readSyncedZone } from "@kvarter/core";
import { expect, test } from "vitest";
import { bodyOf, carPark, dayPrice, openCatalogue, zone } from "../support/catalogue.ts";

/** Both formats of a zone and a car park, stored with fields that only a later server would take. */
async function pagesWith({ rule, ...records }) {
  const { server, publish } = await openCatalogue();
  const rules = [dayPrice(20, { freeMinutes: 60, maxMinutes: 180 })];
  await publish([zone("a", { rules })], { privateCarParks: [carPark("b", { rules })] });
  const { db } = server.deps;
  const stored = db.selectFrom("catalogueRecords").selectAll().where("type", "!=", "operator");
  for (const { key, type, body } of await stored.execute()) {
    const record = { ...JSON.parse(body), ...records[type] };
    Object.assign(record.rules[0], rule);
    const row = db.updateTable("catalogueRecords").where("key", "=", key);
    await row.set({ body: JSON.stringify(record) }).execute();
  }
  const get = (query) => server.anyone.get(`/zones${query}`);
  return { get, first: await bodyOf(get("")), whole: await bodyOf(get(`?format=${SYNC_FORMAT}`)) };
}

test("a page is in the newest format that both sides know, and plain records are alike in all", async () => {
  const { get, first, whole } = await pagesWith({});
  expect(whole.format).toBe(SYNC_FORMAT);
  expect(first).toEqual({ ...whole, format: 1 });
  expect(await bodyOf(get("?format=999"))).toEqual(whole);
  for (const nonsense of ["0", "1.5", "new"]) {
    const { status, body } = await get(`?format=${nonsense}`);
    expect([status, Object.keys(body.fields)]).toEqual([400, ["format"]]);
  }
});

test.each([
  { validFrom: "2028-01-01" },
  { validUntil: "2026-12-31" },
  { season: { from: "06-01", until: "08-31" } },
  { billingMinutes: 60 },
  { conditions: ["customers"] },
])("an app that names no format is told to check the sign where a rule has %j", async (rule) => {
  const { first, whole } = await pagesWith({ rule });
  const gaps = [{ reason: "unread_text", text: expect.stringContaining("Update Kvarter") }];
  expect(first.zones).toMatchObject([{ incomplete: true, gaps }]);
  expect(first.rules).toMatchObject([{ pricePerHourDkk: 20, maxMinutes: 180 }]);
  expect(first.rules[0]).not.toHaveProperty("freeMinutes");
  expect(first.privateCarParks).toMatchObject([
    { pricePerHourDkk: null, rules: [{ pricePerHourDkk: null, maxMinutes: 180 }] },
  ]);

  expect(whole.zones[0]).not.toHaveProperty("incomplete");
  expect(whole.rules).toMatchObject([{ ...rule, freeMinutes: 60 }]);
});

test("it meets no unknown value, and once updated reads its cache as a new download", async () => {
  const { first, whole } = await pagesWith({
    rule: { reservedFor: "horses", days: [99] },
    zone: { kind: "market" },
    carPark: { entryMethod: "valet" },
  });
  expect(first).toMatchObject({
    zones: [{ kind: "time_limited" }],
    rules: [{ noParking: true, days: [1, 2, 3, 4, 5, 6, 7, 8] }],
    privateCarParks: [{ entryMethod: null }],
  });
  expect(first.rules[0]).not.toHaveProperty("reservedFor");

  const read = (page) => [
    attachRules(page).map(readSyncedZone),
    page.privateCarParks.map(readSyncedCarPark),
  ];
  expect(read(first)).toEqual(read(whole));
});
