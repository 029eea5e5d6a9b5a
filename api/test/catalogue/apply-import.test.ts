import { expect, test } from "vitest";
import cases from "../../../core/test/cases/catalogue.json" with { type: "json" };
import { onBothDatabases } from "../../../test/support/databases.ts";
import {
  TOWN,
  carPark,
  dayPrice,
  manyZones,
  openCatalogue,
  square,
  zone,
} from "../support/catalogue.ts";

const idsIn = ({ added, changed, removed, kept }) =>
  Object.fromEntries(
    Object.entries({ added, changed, removed, kept })
      .filter(([, tally]) => tally.count > 0)
      .map(([heading, tally]) => [
        heading,
        tally.items
          .map((it) => it.id)
          .sort()
          .join(),
      ]),
  );

onBothDatabases("an import", (engine) => {
  test("comes out as it went in, and changes nothing the second time", async () => {
    const { server, publish, whole } = await openCatalogue(engine);
    await publish([], { catalogue: cases });
    const exported = await whole();
    const before = await server.anyone.get("/zones");

    const zones = cases.zones.map((it) => ({ ...it, updatedAt: expect.any(String) }));
    expect(exported).toStrictEqual({ ...cases, zones });
    for (const origin of ["publisher", "another"]) {
      const again = await publish([], { catalogue: exported, origin });
      expect(again).toMatchObject({ unchanged: 36, operators: { count: 0 }, changeId: null });
    }
    expect((await server.anyone.get("/zones")).body).toEqual(before.body);
  });

  test("adds, changes and removes within its origin, as its dry run foretold", async () => {
    const { publish, whole } = await openCatalogue(engine);
    await publish([zone("same"), zone("redrawn"), zone("gone"), zone("unreadable")]);
    await publish([zone("foreign")], { origin: "another" });
    const before = await whole();
    const batch = [zone("same"), zone("redrawn", { polygon: square(11) }), zone("new")];

    const foretold = await publish(batch, { retain: ["unreadable"], dryRun: true });
    expect(await whole()).toEqual(before);
    const outcome = await publish(batch, { retain: ["unreadable"] });

    expect(idsIn(outcome)).toEqual({ added: "new", changed: "redrawn", removed: "gone" });
    expect(foretold).toEqual({ ...outcome, changeId: null });
    expect(idsIn(await publish([zone("gone")], { removeMissing: false }))).toEqual({
      added: "gone",
    });
  });

  test("keeps staff's price and its year while a new outline and name arrive", async () => {
    const { publish, edit, read } = await openCatalogue(engine);
    const source = { publisher: "Town", outlineDate: "2026-03", priceYear: 2026 };
    await publish([zone("blue", { source })]);
    await edit("zones/blue", { rules: [dayPrice(28)], source: { ...source, priceYear: 2027 } });
    const june = {
      name: "Blå",
      polygon: square(11),
      source: { ...source, outlineDate: "2026-06" },
    };

    expect(idsIn(await publish([zone("blue", june)]))).toEqual({ changed: "blue", kept: "blue" });
    expect(await read("zones/blue")).toMatchObject({
      ...june,
      source: { outlineDate: "2026-06", priceYear: 2027 },
      rules: [{ pricePerHourDkk: 28 }],
    });
    expect((await publish([zone("blue", june)])).changeId).toBeNull();
  });

  test("keeps staff's outline while a new price arrives", async () => {
    const { publish, edit, read } = await openCatalogue(engine);
    await publish([zone("a", { note: "Unwanted" })]);
    const asAFormSendsIt = {
      incomplete: false,
      gaps: [],
      rules: [dayPrice(20, { noParking: false })],
    };
    await edit("zones/a", { ...asAFormSendsIt, polygon: square(12), note: "" });

    await publish([zone("a", { note: "Unwanted", rules: [dayPrice(25)] })]);

    const stored = await read("zones/a");
    expect(stored).toMatchObject({ polygon: square(12), rules: [{ pricePerHourDkk: 25 }] });
    expect(stored).not.toHaveProperty("note");
  });

  test("neither brings back what staff deleted nor removes what they edited", async () => {
    const { staff, publish, edit, whole } = await openCatalogue(engine);
    await publish([zone("deleted"), zone("edited")]);
    await staff.delete("/staff/zones/deleted");
    await edit("zones/edited", { name: "Ours" });
    await edit("operators/town", { paymentMethods: ["Coins"] });
    const before = await whole();

    expect(idsIn(await publish([zone("deleted")]))).toEqual({ kept: "deleted,edited" });
    expect(await whole()).toEqual(before);
  });

  test("brings back a deleted operator only for a place that needs it", async () => {
    const { staff, publish, whole } = await openCatalogue(engine);
    await publish([]);
    await staff.delete("/staff/operators/town");

    await publish([]);
    expect((await whole()).operators).toEqual([]);
    await publish([zone("a")]);
    expect((await whole()).operators).toEqual([TOWN]);
  });

  test("of staff's own file counts as their edit", async () => {
    const { publish, edit, read } = await openCatalogue(engine);
    const garage = (more) => ({ privateCarParks: [carPark("garage", more)] });
    await publish([], garage());
    await edit("car-parks/garage", { pricePerHourDkk: 10 });

    await publish([], { ...garage({ pricePerHourDkk: 30 }), origin: "sheet", byStaff: true });
    await publish([], garage({ capacity: 80 }));

    expect(await read("car-parks/garage")).toMatchObject({ pricePerHourDkk: 30, capacity: 80 });
  });

  test("of a town's zones replaces that town's approximate outlines and no others", async () => {
    const { publish } = await openCatalogue(engine);
    const rough = [zone("rough"), zone("elsewhere", { municipality: "Aarhus" })];
    await publish(rough, { origin: "starter", privateCarParks: [carPark("garage")] });

    expect(idsIn(await publish([zone("kerb")], { origin: "kerbs" }))).toEqual({ added: "kerb" });
    const outcome = await publish([zone("real")], { replacesStarter: true });
    expect(idsIn(outcome)).toEqual({ added: "real", removed: "rough" });
  });

  test("with one fault is refused whole, naming the record", async () => {
    const { publish, whole } = await openCatalogue(engine);
    const sound = manyZones(600);
    const faults = [
      [zone("last", { operatorId: "nobody" }), 'Zone "last": operatorId names an operator'],
      [zone("last", { polygon: square(56, 10) }), "latitude and longitude swapped"],
      [zone("z1"), 'Two zones have the id "z1"'],
    ];
    for (const [faulty, message] of faults) {
      await expect(publish([...sound, faulty])).rejects.toThrow(message);
    }
    await expect(publish([faults[1][0]])).rejects.toMatchObject({ extra: { recordId: "last" } });
    const stray = { ...cases, zones: cases.zones.slice(1) };
    await expect(publish([], { catalogue: stray })).rejects.toThrow('names the zone "paid"');
    await expect(publish([], { catalogue: null })).rejects.toThrow("not a catalogue");
    expect((await whole()).zones).toEqual([]);
  });
});
