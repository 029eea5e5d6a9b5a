// Ordinary work that once lost data without a word.
import { movedBy } from "@kvarter/core";
import { expect, test } from "vitest";
import { onBothDatabases } from "../../../test/support/databases.ts";
import {
  copenhagenZones,
  feature,
  kerbLine,
  spot,
  square,
} from "../../../test/support/publisher-files.ts";
import { JOBS } from "../../src/services/imports/import-jobs.ts";
import { firstReleaseDatabase } from "../support/first-release.ts";
import { caseFile, effects, importer } from "../support/importing.ts";

const LARGE_REMOVAL = { status: 409, fields: { file: "large_removal" } };

const sheet = (...rows) => ["id;name;lat;lng;operator;price", ...rows].join("\n");
const AALBORG = sheet(
  "1;Nord;57,05;9,92;Havne-P;10",
  "2;Midt;57,04;9,92;;12",
  "3;Syd;57,03;9,92;;14",
);

const kerbs = (count) =>
  Array.from({ length: count }, (_, id) =>
    feature({ id, vejnavn: "Vej", p_ordning: "Taxiholdeplads" }, kerbLine(spot(id))),
  );

const prices = async ({ stored }) =>
  Object.fromEntries((await stored()).privateCarParks.map((it) => [it.name, it.pricePerHourDkk]));

const wholeExport = async ({ deps }) => (await JOBS.catalogueExport(deps)).text();

const withPrice = (pricePerHourDkk) => (zone) => ({
  rules: zone.rules.with(0, { ...zone.rules[0], pricePerHourDkk }),
});

onBothDatabases("removing what a source gave", (engine) => {
  test("is refused beyond a fifth, unless it is allowed", async () => {
    const { run, stored } = await importer(engine);
    await run("copenhagen-kerbs", kerbs(25));
    expect(effects(await run("copenhagen-kerbs", kerbs(20)))).toEqual({
      removed: 5,
      unchanged: 20,
    });

    const review = await run("copenhagen-kerbs", kerbs(15), { dryRun: true });
    expect(review.largeRemoval).toEqual({ count: 5, of: 20 });
    await expect(
      run("copenhagen-kerbs", kerbs(15), { reviewed: review.fingerprint }),
    ).rejects.toMatchObject(LARGE_REMOVAL);
    expect((await stored()).zones).toHaveLength(20);
    await run("copenhagen-kerbs", kerbs(2), { allowRemoval: true });
    expect((await stored()).zones).toHaveLength(2);
  });

  test.each([undefined, "nr"])(
    "is refused for a town's second file, with the id in %s",
    async (idProperty) => {
      const { run, stored } = await importer(engine);
      const mapping = {
        municipality: "By",
        nameProperty: "nr",
        signTextProperty: "skilt",
        idProperty,
      };
      const file = (from) =>
        [0, 1].map((nr) => feature({ nr, skilt: "1 time" }, square(spot(from + nr))));
      await run("geojson", file(0), { mapping });
      const before = await stored();
      await expect(run("geojson", file(5), { mapping })).rejects.toMatchObject(LARGE_REMOVAL);
      expect(await stored()).toEqual(before);
    },
  );
});

onBothDatabases("a sheet of car parks", (engine) => {
  test("finds an operator that staff have renamed, also on a server filled from an export", async () => {
    const here = await importer(engine);
    const { id } = await here.deps.catalogueEditor.create("editor", "operator", {
      name: "Egen",
      kind: "private",
    });
    const file = `${AALBORG}\n4;Øst;57,04;9,95;Egen;9`;
    await here.run("car-parks", file);
    await here.edit("operator", "havne-p", { name: "Aalborg Havn A/S" });
    await here.edit("operator", id, { name: "Egen Parkering" });
    expect(await here.run("car-parks", file)).toMatchObject({ unchanged: 4, changeId: null });

    const elsewhere = await importer(engine);
    await elsewhere.run("catalogue", await wholeExport(here));
    expect(await elsewhere.run("car-parks", AALBORG)).toMatchObject({
      unchanged: 3,
      changeId: null,
    });
  });

  test("finds a numbered car park that staff have both renamed and moved", async () => {
    const here = await importer(engine);
    const first = await here.run("car-parks", AALBORG);
    const moved = { name: "Nordhuset", location: { lat: 57.0505, lng: 9.92 } };
    const edit = await here.edit("carPark", "1", moved);
    expect(effects(await here.run("car-parks", AALBORG))).toEqual({ kept: 1, unchanged: 2 });

    for (const { changeId } of [edit, first]) await here.deps.history.undo("editor", changeId);
    await here.run("car-parks", sheet("1;Odense;55,40;10,38;;20"));
    expect(effects(await here.run("car-parks", AALBORG))).toEqual({ added: 3 });
  });

  test("that is numbered anew moves none of its car parks, though they share a name", async () => {
    const here = await importer(engine);
    const numbered = (...lats) =>
      sheet(...lats.map((lat, at) => `${at + 1};P-plads;${lat};9,92;;8`));
    await here.run("car-parks", numbered("57,04", "57,03"));
    const report = await here.run("car-parks", numbered("57,05", "57,04", "57,03"));
    expect([effects(report), report.renamed.count]).toEqual([{ added: 1, unchanged: 2 }, 0]);
  });

  test.each([
    ["an export", ({ deps }) => JOBS.carParkExport(deps)],
    ["staff's own", () => AALBORG],
  ])("that is %s does not undo later edits and deletions", async (_, older) => {
    const here = await importer(engine);
    await here.run("car-parks", AALBORG);
    const file = await older(here);
    await here.edit("carPark", "1", { pricePerHourDkk: 11 });
    await here.remove("carPark", "2");

    const report = await here.run("car-parks", file.replace(";14", ";15"));
    expect(await prices(here)).toEqual({ Nord: 11, Syd: 15 });
    expect(effects(report)).toEqual({ changed: 1, kept: 2 });
    expect(report.kept.items.toSorted((a, b) => a.id - b.id)).toMatchObject([
      { clash: "edited", differences: [{ field: "pricePerHourDkk", before: 10, after: 11 }] },
      { clash: "deleted", name: "Midt" },
    ]);
  });

  test("that is an export is merged field by field, and a new export can change anything", async () => {
    const here = await importer(engine);
    await here.run("car-parks", AALBORG);
    const older = await JOBS.carParkExport(here.deps);
    await here.edit("carPark", "1", { pricePerHourDkk: 11 });

    await here.run(
      "car-parks",
      older.replace(";10;", ";30;").replace("Nord", "Havnen").replace(";14;", ";15;"),
    );
    expect(await prices(here)).toEqual({ Havnen: 11, Midt: 12, Syd: 15 });
    await here.run("car-parks", older.replace(";14;", ";16;"));
    expect(await prices(here)).toEqual({ Havnen: 11, Midt: 12, Syd: 16 });
    await here.run("car-parks", (await JOBS.carParkExport(here.deps)).replace(";11;", ";10;"));
    expect(await prices(here)).toEqual({ Havnen: 10, Midt: 12, Syd: 16 });
  });

  test("never moves one to another town by its id, even with the same name", async () => {
    const here = await importer(engine);
    const odense = sheet(
      "1;Nord;55,41;10,39;;20",
      "2;Åen;55,40;10,39;;22",
      "3;Torvet;55,39;10,39;;24",
    );
    await here.run("car-parks", AALBORG);
    expect(effects(await here.run("car-parks", odense))).toEqual({ added: 3 });
    expect(effects(await here.run("car-parks", AALBORG))).toEqual({ unchanged: 3 });
    expect(effects(await here.run("car-parks", odense.replace("Åen", "Ved Åen")))).toEqual({
      changed: 1,
      unchanged: 2,
    });
    expect((await here.stored()).privateCarParks).toHaveLength(6);

    await here.remove("carPark", "1");
    expect(effects(await here.run("car-parks", sheet("1;Ribe;55,33;8,76;;5")))).toEqual({
      added: 1,
    });
  });

  test("offers a new name at the same position as the same car park", async () => {
    const here = await importer(engine);
    const clean = String(caseFile("clean.csv"));
    const renamed = clean.replace("Prøvehus Østergade", "Byens P-hus");
    await here.run("car-parks", clean);

    const declined = await here.run("car-parks", renamed, {
      dryRun: true,
      sheet: { separateRows: [2] },
    });
    expect(effects(declined)).toEqual({ added: 1, unchanged: 2 });
    const beside = await here.run("car-parks", `${clean}Kælderen;56,1701;9,5501;;;`, {
      dryRun: true,
    });
    expect(effects(beside)).toEqual({ added: 1, unchanged: 3 });
    expect((await here.run("car-parks", renamed)).renamed.items).toEqual([
      { row: 2, from: "Prøvehus Østergade", to: "Byens P-hus" },
    ]);
    expect((await here.stored()).privateCarParks).toHaveLength(3);
  });
});

onBothDatabases("an operator that staff added first", (engine) => {
  test("gets the places of its name, from a town or an export, also once renamed", async () => {
    const [here, elsewhere] = [await importer(engine), await importer(engine)];
    const byHand = { name: "Københavns kommune", kind: "municipal", paymentMethods: ["Mønter"] };
    const { id } = await here.deps.catalogueEditor.create("editor", "operator", byHand);
    await elsewhere.run("copenhagen-zones", copenhagenZones());

    await here.run("copenhagen-zones", copenhagenZones());
    await here.edit("operator", id, { name: "Center for Parkering" });
    expect((await here.run("copenhagen-zones", copenhagenZones())).changeId).toBeNull();
    expect((await here.run("catalogue", await wholeExport(elsewhere))).changeId).toBeNull();
    expect((await here.stored()).operators).toMatchObject([{ id, paymentMethods: ["Mønter"] }]);
  });
});

onBothDatabases("an export of everything", (engine) => {
  async function edited() {
    const here = await importer(engine);
    await here.run("copenhagen-zones", copenhagenZones());
    await here.edit("zone", "cph-2", withPrice(29));
    await here.remove("zone", "cph-3");
    const elsewhere = await importer(engine);
    return { here, elsewhere, ...(await elsewhere.run("catalogue", await wholeExport(here))) };
  }

  test("carries staff's edits and deletions past the city's next file", async () => {
    const { here, elsewhere } = await edited();
    const newer = copenhagenZones();
    newer[1].geometry = square(movedBy(spot(1), 20, 0));
    for (const server of [here, elsewhere]) {
      expect((await server.run("catalogue", await wholeExport(server))).changeId).toBeNull();
      expect(effects(await server.run("copenhagen-zones", newer))).toEqual({
        changed: 1,
        kept: 2,
        unchanged: 4,
      });
      expect(await server.ask(spot(1))).toMatchObject({ pricePerHourDkk: 29 });
      expect(await server.ask(spot(2))).toMatchObject({ status: "no_data" });
    }
  });

  test("is followed by a newer one, except where staff have edited on both servers", async () => {
    const { here, elsewhere } = await edited();
    await here.edit("zone", "cph-2", withPrice(31));
    await here.edit("zone", "cph-1", withPrice(50));
    await here.remove("zone", "cph-4");
    await elsewhere.edit("zone", "cph-1", withPrice(60));

    expect(effects(await elsewhere.run("catalogue", await wholeExport(here)))).toEqual({
      changed: 1,
      kept: 1,
      removed: 1,
      unchanged: 2,
    });
    expect(await elsewhere.ask(spot(1))).toMatchObject({ pricePerHourDkk: 31 });
    expect(await elsewhere.ask(spot(0))).toMatchObject({ pricePerHourDkk: 60 });
  });

  test("leaves no deletion behind when its import is undone", async () => {
    const { elsewhere, changeId } = await edited();
    await elsewhere.deps.history.undo("editor", changeId);
    expect(effects(await elsewhere.run("copenhagen-zones", copenhagenZones()))).toEqual({
      added: 6,
    });
  });

  test("carries the edits in a database of the first release", async () => {
    const released = await importer(engine, { database: await firstReleaseDatabase(engine) });
    const elsewhere = await importer(engine);
    await elsewhere.run("catalogue", await wholeExport(released));
    await elsewhere.run("copenhagen-zones", copenhagenZones());
    expect(await elsewhere.ask(spot(2))).toMatchObject({ pricePerHourDkk: 31 });
    expect(await elsewhere.ask(spot(5))).toMatchObject({ status: "no_data" });
  });
});
