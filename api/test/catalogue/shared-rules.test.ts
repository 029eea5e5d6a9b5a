import { expect, test } from "vitest";
import { onBothDatabases } from "../../../test/support/databases.ts";
import { bodyOf, dayPrice, openCatalogue, zone } from "../support/catalogue.ts";

const tariff = (price) => [dayPrice(price), dayPrice(18, { start: "18:00", end: "23:00" })];

const ZONES = [
  zone("blue-1", { name: "Blå", rules: tariff(26) }),
  zone("blue-2", { name: "Blå", rules: tariff(26).toReversed() }),
  zone("blue-3", {
    name: "Blå",
    rules: tariff(26),
    source: { publisher: "City", priceYear: 2026 },
  }),
  zone("green", { name: "Grøn", rules: tariff(45) }),
  zone("red", { name: "Rød", rules: tariff(45) }),
  zone("unknown-1", { rules: [] }),
  zone("unknown-2", { rules: [] }),
];

async function openCity(engine) {
  const setup = await openCatalogue(engine);
  await setup.publish(ZONES);
  return {
    ...setup,
    sharing: async (id) => (await setup.read(`zones/${id}/sharing`)).map((it) => it.id),
    raise: (zoneIds, from, to) =>
      setup.staff.post("/staff/shared-rules", {
        zoneIds,
        from: tariff(from),
        rules: tariff(to),
        priceYear: 2027,
      }),
    async dayPrices() {
      const rules = (await setup.read("zones")).rows.flatMap((row) => row.rules);
      return rules.filter((rule) => rule.start === "08:00").map((rule) => rule.pricePerHourDkk);
    },
  };
}

onBothDatabases("a change of shared rules", (engine) => {
  test("reaches all three Blå zones, survives a re-import, and is undone in one step", async () => {
    const { sharing, raise, dayPrices, publish, read, undo } = await openCity(engine);

    const change = await bodyOf(raise(await sharing("blue-2"), 26, 28));
    await publish(ZONES);

    expect(change.changed).toBe(3);
    expect(await bodyOf(raise(await sharing("blue-2"), 26, 28))).toEqual({
      changed: 0,
      changeId: null,
    });
    expect(await dayPrices()).toEqual([28, 28, 28, 45, 45]);
    expect((await read("zones/blue-1")).source).toEqual({
      publisher: "Example Kommune",
      priceYear: 2027,
    });
    expect((await read("zones/blue-3")).source).toEqual({ publisher: "City", priceYear: 2027 });
    await bodyOf(undo(change));
    expect(await dayPrices()).toEqual([26, 26, 26, 45, 45]);
  });

  test("can leave a zone out, and is refused whole if one has changed meanwhile", async () => {
    const { sharing, raise, dayPrices } = await openCity(engine);
    expect(await sharing("red")).toEqual(["green", "red"]);
    expect(await sharing("unknown-1")).toEqual(["unknown-1"]);

    await bodyOf(raise(["red"], 45, 50));
    const { status, body } = await raise(["green", "red"], 45, 47);

    expect([status, body.message]).toEqual([
      409,
      "Rød no longer has the rules that you began with.",
    ]);
    expect(await dayPrices()).toEqual([26, 26, 26, 45, 50]);
  });

  test("starts from a list of the tariffs in use", async () => {
    const { read } = await openCity(engine);
    const dearest = { names: ["Grøn", "Rød"], zones: 2, priceYear: null, rules: tariff(45) };

    expect(await read("tariffs")).toMatchObject({
      total: 2,
      rows: [{ names: ["Blå"], municipalities: ["Example"], zones: 3, priceYear: 2026 }, dearest],
    });
    expect((await read("tariffs?q=RØD")).rows).toMatchObject([dearest]);
  });
});
