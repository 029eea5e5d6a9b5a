import { dayOfText, rulesToChange, rulesValidOn, withChange, withoutChange } from "@kvarter/core";
import { expect, test } from "vitest";
import { onBothDatabases } from "../../../test/support/databases.ts";
import { bodyOf, dayPrice, openCatalogue, zone } from "../support/catalogue.ts";

const parts = { now: () => Date.parse("2027-01-12T10:00:00Z") };
const coded = (id, code, ...rules) => zone(id, { name: code, code, rules });

const ZONES = [
  coded("blue-1", "Blå", dayPrice(26)),
  coded("blue-2", "Blå", dayPrice(26)),
  coded("red", "Rød", dayPrice(45)),
];

async function openTown(engine, zones) {
  const setup = await openCatalogue(engine, { parts });
  await setup.publish(zones);
  const { staff, read } = setup;
  return {
    ...setup,
    lists: async (query = "") =>
      (await read(`tariffs?${query}`)).rows.map((it) => `${it.names} ${it.zones}`).sort(),
    priceIn: async (id) => (await read(`zones/${id}`)).rules[0].pricePerHourDkk,
    reprice: (zoneIds, from, to) =>
      bodyOf(
        staff.post("/staff/shared-rules", {
          zoneIds,
          from: [dayPrice(from)],
          rules: [dayPrice(to)],
        }),
      ),
  };
}

onBothDatabases("a price list", (engine) => {
  test("keeps its identity when its prices come to equal another's", async () => {
    const { lists, reprice } = await openTown(engine, ZONES);
    await reprice(["blue-1", "blue-2"], 26, 45);
    expect(await lists()).toEqual(["Blå 2", "Rød 1"]);
  });

  test("keeps it with no code too, and a new outline with its rules joins it", async () => {
    const uncoded = (id, price) => zone(id, { name: id.split("-")[0], rules: [dayPrice(price)] });
    const zones = [uncoded("Havn-1", 26), uncoded("Havn-2", 26), uncoded("Torv-1", 45)];
    const { lists, reprice, publish, undo } = await openTown(engine, zones);

    await bodyOf(undo(await reprice(["Havn-1"], 26, 31)));
    await reprice(["Havn-1", "Havn-2"], 26, 29);
    await publish([...zones, uncoded("Havn-3", 29)]);
    expect(await lists()).toEqual(["Havn 3", "Torv 1"]);

    await reprice(["Havn-1", "Havn-2", "Havn-3"], 29, 45);
    expect(await lists()).toEqual(["Havn 3", "Torv 1"]);
  });

  test.each([
    [27, [20, 18, 6]],
    [18, [27, 20, 6]],
  ])("keeps the order of the day when %i kr changes from a date", async (old, coming) => {
    const evening = dayPrice(18, { start: "18:00", end: "23:00" });
    const night = dayPrice(6, { start: "23:00", end: "08:00" });
    const { staff, read } = await openTown(engine, [
      coded("a", "Blå", dayPrice(27), evening, night),
    ]);
    const stored = async () => (await read("tariffs")).rows[0].rules;
    async function save(change) {
      const from = await stored();
      await bodyOf(
        staff.post("/staff/shared-rules", { zoneIds: ["a"], from, rules: change(from) }),
      );
    }
    const pricesOn = async (day) =>
      rulesValidOn(await stored(), day).map((it) => it.pricePerHourDkk);
    const [today, from] = ["2027-01-12", "2027-03-01"].map(dayOfText);
    const edit = (rule) => (rule.pricePerHourDkk === old ? { ...rule, pricePerHourDkk: 20 } : rule);

    await save((all) =>
      withChange(all, { from, rules: rulesToChange(all, from).map(edit) }, today),
    );
    expect([await pricesOn(today), await pricesOn(from)]).toEqual([[27, 18, 6], coming]);
    await save((all) => withoutChange(all, from));
    expect(await pricesOn(from)).toEqual([27, 18, 6]);
  });

  test("is joined by a new outline with its code, unless that has a limit of its own", async () => {
    const { lists, reprice, publish, priceIn } = await openTown(engine, ZONES);
    await reprice(["blue-1", "blue-2"], 26, 29);
    const newer = [
      ...ZONES,
      { ...coded("blue-3", "Blå", dayPrice(26)), code: "BLÅ" },
      coded("limited", "Blå", dayPrice(26, { maxMinutes: 60 })),
      { ...coded("elsewhere", "Blå", dayPrice(26)), municipality: "Other" },
    ];
    await publish(newer);

    expect(await Promise.all(["blue-3", "limited", "elsewhere"].map(priceIn))).toEqual([
      29, 26, 26,
    ]);
    expect(await lists()).toEqual(["Blå 1", "Blå 1", "Blå 3", "Rød 1"]);
    expect((await publish(newer)).changeId).toBeNull();
  });

  test("is not led by one zone that staff have made an exception", async () => {
    const { reprice, publish, priceIn } = await openTown(engine, ZONES);
    await reprice(["blue-1"], 26, 31);
    await publish([...ZONES, coded("blue-3", "Blå", dayPrice(26))]);
    expect(await priceIn("blue-3")).toBe(26);
  });

  test("is found by having lapsed, being from a past year or having a change to come", async () => {
    const span = (price, validFrom, validUntil) => dayPrice(price, { validFrom, validUntil });
    const { lists, read } = await openTown(engine, [
      coded("a", "renewed", span(20, "2026-01-01", "2026-12-31"), span(22, "2027-01-01")),
      coded("b", "old", span(20, "2026-01-01")),
      coded("c", "ended", span(20, "2027-01-01", "2027-01-11")),
      coded("d", "ending", span(20, "2027-01-01", "2027-01-12")),
      coded("e", "gap", span(20, "2027-01-01", "2027-01-05"), span(22, "2027-01-13")),
      coded("f", "past gap", span(20, "2027-01-01", "2027-01-05"), span(22, "2027-01-12")),
    ]);

    expect(await lists("state=lapsed")).toEqual(["ended 1", "gap 1"]);
    expect(await lists("state=old_prices")).toEqual(["old 1"]);
    expect(await lists("state=scheduled")).toEqual(["ending 1", "gap 1"]);
    expect((await read("zones?attention=lapsed")).rows).toMatchObject([
      { id: "c", attention: ["lapsed"] },
      { id: "e", attention: ["lapsed"] },
    ]);
  });
});
