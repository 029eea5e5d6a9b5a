import { movedBy } from "@kvarter/core";
import { describe, expect, test } from "vitest";
import { onBothDatabases } from "../../../test/support/databases.ts";
import {
  copenhagenZones,
  feature,
  fileOf,
  samplesBySource,
  spot,
  square,
} from "../../../test/support/publisher-files.ts";
import { effects, importer, skipCounts, sunday, tuesday } from "../support/importing.ts";

onBothDatabases("importing", (engine) => {
  test("Copenhagen's zones are joined to their tariffs", async () => {
    const { run, ask } = await importer(engine);
    const report = await run("copenhagen-zones", copenhagenZones());
    expect(effects(report)).toEqual({ added: 6 });
    expect(skipCounts(report)).toEqual({ not_for_visitors: 1, not_in_force: 1 });
    expect(await ask(spot(0))).toMatchObject({
      pricePerHourDkk: 47,
      zone: {
        name: "Rød zone",
        code: "Rød",
        source: { priceYear: 2026, outlineDate: "2026-05-26" },
      },
    });
    expect(await ask(spot(4))).toMatchObject({ maxMinutes: 180, zone: { name: "Havnestad" } });
    expect(await ask(spot(5))).toMatchObject({ status: "unknown", zone: { rules: [] } });
    expect(await ask(spot(6))).toMatchObject({ status: "no_data" });
  });

  test("a second import changes nothing, whatever the order of the features", async () => {
    for (const [source, features] of Object.entries(samplesBySource())) {
      const { run, stored } = await importer(engine);
      expect(effects(await run(source, features)), source).toEqual({ added: 2 });
      const before = await stored();
      expect(effects(await run(source, features.toReversed())), source).toEqual({ unchanged: 2 });
      expect(await stored()).toEqual(before);
    }
  });

  test("a newer file changes what differs, and a dry run only says so", async () => {
    const { run, stored } = await importer(engine);
    await run("copenhagen-zones", copenhagenZones());
    const before = await stored();
    const newer = copenhagenZones();
    newer[0].geometry = square(spot(0), 150);
    newer[1].properties.kategori = "Tidligere Betalingszone";
    const expected = { changed: 1, removed: 1, unchanged: 4 };
    expect(effects(await run("copenhagen-zones", newer, { dryRun: true }))).toEqual(expected);
    expect(await stored()).toEqual(before);
    expect(effects(await run("copenhagen-zones", newer))).toEqual(expected);
    expect((await stored()).zones).toHaveLength(5);
  });

  test("a zone with no id of its own keeps ours when it is redrawn or recoloured", async () => {
    const { run, ask } = await importer(engine);
    const { aarhus } = samplesBySource();
    await run("aarhus", aarhus);
    const { zone } = await ask(spot(0));
    aarhus[0].geometry = square(movedBy(spot(0), 30, 0), 190);
    aarhus[0].properties.navn = "Gul";
    expect(effects(await run("aarhus", aarhus))).toEqual({ changed: 1, unchanged: 1 });
    expect((await ask(spot(0))).zone).toMatchObject({ id: zone.id, name: "Gul zone" });
    expect(effects(await run("aarhus", aarhus))).toEqual({ unchanged: 2 });
  });
});

test.each([{ crs: { type: "name", properties: { name: "urn:ogc:def:crs:EPSG::25832" } } }, {}])(
  "metres are converted, given %j",
  async (header) => {
    const { run, ask } = await importer();
    // 56° N on zone 32's central meridian, 9° E, is 6,206,079.6 m north.
    const ring = [[-5, -5], [5, -5], [5, 5], [-5, 5], [-5, -5]].map(([x, y]) => [500_000 + x, 6_206_080 + y, 12]); // prettier-ignore
    const [{ properties }] = copenhagenZones();
    await run(
      "copenhagen-zones",
      fileOf([feature(properties, { type: "Polygon", coordinates: [ring] })], header),
    );
    expect(await ask({ lat: 56, lng: 9 })).toMatchObject({ status: "paid" });
    expect(await ask(movedBy({ lat: 56, lng: 9 }, 0, 7))).toMatchObject({ status: "no_data" });
  },
);

test("Aarhus is free on Sundays, and has no rules for an unknown colour", async () => {
  const { run, ask } = await importer();
  await run("aarhus", samplesBySource().aarhus);
  expect(await ask(spot(0), { at: tuesday("20:00") })).toMatchObject({ pricePerHourDkk: 11 });
  expect(await ask(spot(0), { at: sunday() })).toMatchObject({ status: "free" });
  expect(await ask(spot(1))).toMatchObject({ status: "unknown" });
});

describe("a lot in Vejle", () => {
  const free = {
    sted: "Torvet",
    afgift: "Uden P-afgift",
    limit: "Uden tidsbegrænsning",
    vtype: "free",
  };
  const periode = "Hverdage: 7-17, Lørdag: 7-14";
  // prettier-ignore
  test.each([
    [{}, "free", "free", []],
    [{ afgift: null }, "unknown", "unknown", ["fee_unknown"]],
    [{ limit: null }, "unknown", "unknown", ["limit_unknown"]],
    [{ afgift: "Se automat" }, "unknown", "unknown", ["unread_text"]],
    [{ afgift: "Kræver P-tilladelse" }, "no_parking", "no_parking", []],
    [{ periode }, "unknown", "unknown", ["duty_unknown"]],
    [{ note: "Beboer/Zonekort" }, "unknown", "unknown", ["residents"]],
    [{ afgift: "P-afgift", periode }, "paid", "free", []],
    [{ afgift: "P-afgift" }, "paid", "paid", []],
    [{ limit: "Max 2 timer", periode }, "time_limited", "time_limited", []],
    [{ limit: null, periode: "Max 30 min" }, "time_limited", "time_limited", []],
    [{ afgift: "Beboerparkering", limit: "2 timer 7-17 (7-14)", periode }, "time_limited", "free", []],
    [{ limit: "Max 2 timer 9-17 (9-14)", periode }, "time_limited", "unknown", ["hours_conflict"]],
  ])("%j is %s on Tuesday at 08:00 and %s on Sunday", async (given, weekday, weekend, gaps) => {
    const { run, ask } = await importer();
    await run("vejle", [feature({ ...free, ...given }, square(spot(0)))]);
    const { status, zone } = await ask(spot(0), { at: tuesday("08:00") });
    expect([status, (await ask(spot(0), { at: sunday() })).status]).toEqual([weekday, weekend]);
    expect(zone.gaps?.map(({ reason }) => reason) ?? []).toEqual(gaps);
    expect(zone.note).toBe(given.note);
  });
});

describe("a publisher's own GeoJSON", () => {
  const town = { municipality: "Prøveby", nameProperty: "sted" };
  const lots = (property, values) =>
    values.map((value, n) => feature({ sted: `Plads ${n}`, [property]: value }, square(spot(n))));

  test("is read from its sign text, and what is unread or missing is not free", async () => {
    const { run, ask, stored } = await importer();
    const features = lots("skilt", [
      "2 timer 8-18",
      "Gratis",
      "3 timer 8-19, ferier undtaget",
      null,
    ]);
    const report = await run("geojson", features, {
      mapping: { ...town, signTextProperty: "skilt" },
    });
    const onSunday = await Promise.all(features.map((_, n) => ask(spot(n), { at: sunday() })));
    expect(onSunday.map(({ status }) => status)).toEqual(["free", "free", "unknown", "unknown"]);
    expect(await ask(spot(0))).toMatchObject({ maxMinutes: 120, zone: { name: "Plads 0" } });
    expect(report.incomplete.items[0].gaps).toEqual([
      { reason: "unread_text", text: "3 timer 8-19, ferier undtaget" },
    ]);
    expect((await stored()).operators).toMatchObject([
      { name: "Prøveby Kommune", kind: "municipal" },
    ]);
  });

  test("takes each tariff from typed text, or from the town's known ones", async () => {
    const { run, ask } = await importer();
    const tariffs = {
      tariffProperty: "takst",
      tariffTexts: { A: "14,50 kr/time 9-18" },
      priceYear: 2027,
    };
    await run("geojson", lots("takst", ["A", "rød", "constructor"]), {
      mapping: { ...town, ...tariffs, municipality: "aarhus" },
    });
    expect(await ask(spot(0))).toMatchObject({
      pricePerHourDkk: 14.5,
      zone: { source: { priceYear: 2027 } },
    });
    expect(await ask(spot(1))).toMatchObject({
      pricePerHourDkk: 25,
      zone: { source: { priceYear: 2026 } },
    });
    expect(await ask(spot(2))).toMatchObject({ status: "unknown" });
  });

  test("leaves the town's other layers alone", async () => {
    const { run, stored } = await importer();
    for (const layer of ["pladser", "gader"]) {
      await run("geojson", lots("skilt", ["1 time"]), {
        mapping: { ...town, layer, signTextProperty: "skilt" },
      });
    }
    expect((await stored()).zones).toHaveLength(2);
  });

  test("is refused with a property or an operator that is not there", async () => {
    const { run } = await importer();
    const mapped = (more) =>
      run("geojson", lots("skilt", ["1 time"]), { mapping: { ...town, ...more } });
    await expect(mapped({ signTextProperty: "tekst" })).rejects.toThrow("sted, tekst");
    await expect(mapped({ signTextProperty: "skilt", operatorId: "nobody" })).rejects.toThrow(
      "does not exist",
    );
  });
});

test("a backdrop file is told apart by its features, and districts keep their names", async () => {
  const { run, deps } = await importer();
  const districts = [feature({ bydel_nr: 1, navn: "Midtby" }, square(spot(0)))];
  expect(effects(await run("copenhagen-backdrop", districts))).toEqual({ added: 1 });
  expect(effects(await run("copenhagen-backdrop", districts))).toEqual({ unchanged: 1 });
  const { features } = JSON.parse(await deps.backdrop.geojsonOf("districts"));
  expect(features[0].properties).toEqual({ name: "Midtby" });
});
