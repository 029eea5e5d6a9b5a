import { SYNC_FORMAT, attachRules } from "@kvarter/core";
import { beforeAll, expect, test } from "vitest";
import { EXAMPLE_CATALOGUE } from "../../dev/examples.ts";
import { generateCatalogue } from "../support/generated-catalogue.ts";
import { contract, refusal } from "./support/subjects.ts";

const idsOf = (records) => records.map(({ id }) => id).sort();

contract("the zone feed", (api) => {
  const ask = (since) =>
    api.as().get(`/zones?format=${SYNC_FORMAT}&since=${encodeURIComponent(since)}`);
  const page = async (since = "") => (await ask(since)).body;
  beforeAll(async () => void (await api.zones.save(EXAMPLE_CATALOGUE)));

  test("gives anyone the whole catalogue, and then nothing", async () => {
    const first = await page();
    expect(first.format).toBe(SYNC_FORMAT);
    for (const [kind, records] of Object.entries(EXAMPLE_CATALOGUE)) {
      expect(idsOf(first[kind])).toEqual(idsOf(records));
    }
    const none = { zones: [], operators: [], privateCarParks: [] };
    expect(await page(first.next)).toEqual({
      ...first,
      ...none,
      rules: [],
      removed: none,
      more: false,
    });
  });

  test("gives a changed zone with its rules, and the ids of what was removed", async () => {
    const { next, zones } = await page();
    const latest = Math.max(...zones.map(({ updatedAt }) => Date.parse(updatedAt)));
    const [{ rules, ...zone }, removed] = attachRules(EXAMPLE_CATALOGUE);
    const gone = { zones: [removed.id], privateCarParks: idsOf(EXAMPLE_CATALOGUE.privateCarParks) };
    await api.zones.save({ zones: [{ ...zone, name: "Renamed" }], rules });
    await api.zones.remove(gone);

    const changes = await page(next);
    expect(changes).toMatchObject({
      zones: [{ id: zone.id, name: "Renamed" }],
      rules,
      removed: gone,
    });
    expect(Date.parse(changes.zones[0].updatedAt)).toBeGreaterThan(latest);
  });

  test("pages a large change, and never parts a zone from its rules", async () => {
    let latest = await page();
    const town = generateCatalogue({ kerbs: 1200, large: 1 }).catalogue;
    await api.zones.save(town);
    const pages = [];
    do pages.push((latest = await page(latest.next)));
    while (latest.more);

    expect(pages).toHaveLength(2);
    const zones = pages.flatMap(attachRules);
    expect(idsOf(zones)).toEqual(idsOf(town.zones));
    expect(idsOf(zones.flatMap(({ rules }) => rules))).toEqual(idsOf(town.rules));
  });

  test("refuses a `since` that is no time", async () => {
    expect(await ask("yesterday")).toMatchObject(refusal(400, "invalid"));
  });
});
