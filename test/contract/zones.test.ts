import { SYNC_FORMAT, attachRules, boundsAround, cellsAround, movedBy } from "@kvarter/core";
import { partInSquare, squaresFor } from "@kvarter/core";
import seedrandom from "seedrandom";
import { beforeAll, expect, test } from "vitest";
import { EXAMPLE_CATALOGUE } from "../../dev/examples.ts";
import { GENERATED_CENTRE, generateCatalogue } from "../support/generated-catalogue.ts";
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

/** Kerbs, lots, strips and districts of 20 m to 150 km, each about as far from the centre as it can matter. */
function zonesOfEverySize(like) {
  const random = seedrandom("sizes");
  return Array.from({ length: 600 }, (_, n) => {
    const length = 20 * 7500 ** random();
    const offset = () => (random() - 0.5) * Math.min(5000 + 6 * length, 100_000);
    const centre = movedBy(GENERATED_CENTRE, offset() - length / 4, offset());
    const [long, short] = [length, n % 3 ? length * random() : 5].map((meters) =>
      boundsAround(centre, Math.max(meters, 5) / 2),
    );
    const [[west, , east], [, south, , north]] = n % 2 ? [long, short] : [short, long];
    const ring = [0, 1, 3, 2, 0].map((bits) => [bits & 1 ? east : west, bits & 2 ? north : south]);
    return { ...like, id: `sized-${n}`, polygon: { type: "Polygon", coordinates: [ring] } };
  });
}

contract("a square of the zone feed", (api) => {
  const ask = (square) => api.as().post("/zones/square", { format: SYNC_FORMAT, square });
  const squareAt = (point) => squaresFor(cellsAround(point), new Set())[0];
  const { catalogue: town, randomPoint } = generateCatalogue({ kerbs: 500, large: 3 });
  town.zones.push(...zonesOfEverySize({ ...town.zones[0], kind: "free" }));
  town.privateCarParks = Array.from({ length: 60 }, (_, n) => ({
    ...EXAMPLE_CATALOGUE.privateCarParks[0],
    id: `car-park-${n}`,
    operatorId: "generated",
    location: randomPoint(),
    rules: [],
  }));
  beforeAll(async () => void (await api.zones.save(town)));

  test.each([0, -2000, -4000])("holds all of its cells and no more, %i m east", async (east) => {
    const square = squareAt(movedBy(GENERATED_CENTRE, east, east / 2));
    const { body } = await ask(square);
    for (const [kind, records] of Object.entries(partInSquare(town, square))) {
      expect(records).not.toEqual([]);
      expect(idsOf(body[kind])).toEqual(idsOf(records));
    }
    expect(body.zones.length).toBeLessThan(town.zones.length / 2);
    expect(JSON.stringify(body)).not.toContain("updatedBy");
  });

  test("shares its edition with other squares until anything changes", async () => {
    const here = squareAt(GENERATED_CENTRE);
    const { edition, zones } = (await ask(here)).body;
    expect((await ask("0/0")).body.edition).toBe(edition);
    expect(idsOf(zones)).toContain("large-0");

    await api.zones.remove({ zones: ["large-0"] });
    const { body } = await ask(here);
    expect(body.edition).not.toBe(edition);
    expect(idsOf(body.zones)).not.toContain("large-0");
  });

  test("cannot be asked for by position", async () => {
    expect(await ask("12.5683/55.6761")).toMatchObject(refusal(400, "invalid"));
  });
});
