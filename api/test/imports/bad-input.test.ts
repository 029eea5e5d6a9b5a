import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { EXAMPLE_CATALOGUE } from "../../../dev/examples.ts";
import { onBothDatabases } from "../../../test/support/databases.ts";
import {
  feature,
  fileOf,
  samplesBySource,
  spot,
  square,
} from "../../../test/support/publisher-files.ts";
import { Refusal } from "../../src/errors.ts";
import { effects, importer, skipCounts } from "../support/importing.ts";

const SAMPLES = Object.entries(samplesBySource());

const eachPosition = (features, move) =>
  JSON.parse(JSON.stringify(features), (_, value) =>
    typeof value?.[0] === "number" ? move(value) : value,
  );

describe.each(SAMPLES)("%s", (source, features) => {
  test("refuses a bad file with the cause, and changes nothing", async () => {
    const { run, stored } = await importer();
    await run(source, features);
    const before = await stored();
    const whole = fileOf(features);
    const files = [
      ["empty", " \n"],
      ["empty", []],
      ["not_json", "navn;zone"],
      ["not_json", '<?xml version="1.0"?><ServiceExceptionReport/>'],
      ["not_geojson", '{"zones": []}'],
      ["not_geojson", "null"],
      ["swapped_axes", eachPosition(features, ([lng, lat]) => [lat, lng])],
      ["swapped_axes", eachPosition(features, () => [6_175_000, 724_000])],
      ["nothing_usable", eachPosition(features, ([lng, lat]) => [lng, lat - 10])],
      ["unknown_projection", fileOf(features, { crs: { properties: { name: "EPSG:3857" } } })],
      ...SAMPLES.filter(([other]) => other !== source).map(([, file]) => ["wrong_layer", file]),
      ...[...whole.keys()].slice(1).map((length) => ["truncated", whole.subarray(0, length)]),
    ];
    for (const [fault, file] of files) {
      await expect(run(source, file), String(file)).rejects.toMatchObject({
        fields: { file: fault },
      });
    }
    expect(await stored()).toEqual(before);
  });

  test("skips and reports a bad feature, and keeps the record that it had", async () => {
    const { run, stored } = await importer();
    await run(source, features);
    const before = await stored();
    const [good, second] = features;
    const flaws = [
      { ...second, geometry: null },
      { ...second, geometry: { ...second.geometry, coordinates: [[["x"]]] } },
      eachPosition(second, ([lng, lat]) => [lat, lng]),
      null,
    ];
    for (const flawed of flaws) {
      const report = await run(source, [good, flawed]);
      expect(effects(report)).toEqual({ unchanged: 1 });
      expect(report.skipped).toMatchObject([{ count: 1, items: [{ position: 2 }] }]);
    }
    expect(await stored()).toEqual(before);
  });
});

test("a second feature with the same id is reported", async () => {
  const { run } = await importer();
  const [zone] = samplesBySource().frederiksberg;
  expect(skipCounts(await run("frederiksberg", [zone, zone]))).toEqual({ repeated_id: 1 });
});

test("deep nesting spoils only its own feature", async () => {
  const { run } = await importer();
  const [good, { properties }] = samplesBySource().vejle;
  const bad = feature({ ...properties, note: "deep" }, { type: "Polygon", coordinates: "deep" });
  const text = String(fileOf([good, bad])).replaceAll('"deep"', "[".repeat(1e5) + "]".repeat(1e5));
  expect(skipCounts(await run("vejle", text))).toEqual({ bad_shape: 1 });
});

onBothDatabases("fuzzed files", (engine) => {
  const settings = { seed: 1020, numRuns: 150 };
  const mapping = {
    municipality: "By",
    nameProperty: "sted",
    signTextProperty: "limit",
    tariffProperty: "afgift",
  };
  const oddValue = fc.oneof(
    fc.jsonValue({ maxDepth: 3 }),
    fc.constantFrom("\0", "\ud800", "__proto__", "x".repeat(5000), 1e308, -1, { toString: 1 }),
  );
  const reportsOrRefuses = (outcome) =>
    outcome.then(
      (report) => expect(report.applied).toBe(true),
      (error) => expect(error).toBeInstanceOf(Refusal),
    );

  test.each([
    ...SAMPLES.map(([source, features]) => [source, fileOf(features)]),
    ["geojson", fileOf(samplesBySource().vejle)],
    ["copenhagen-backdrop", fileOf([feature({ bydel_nr: 1, navn: "By" }, square(spot(0)))])],
    ["catalogue", JSON.stringify(EXAMPLE_CATALOGUE)],
  ])("%s gives a report or a refusal with any value replaced", async (source, file) => {
    const { run } = await importer(engine);
    const isInsideRing = (key, value) => Number(key) > 0 && typeof [value].flat()[0] === "number";
    let places = 0;
    JSON.parse(file, (key, value) => (isInsideRing(key, value) || places++, value));
    const property = fc.asyncProperty(fc.nat(places - 1), oddValue, (place, odd) => {
      const spoilt = JSON.parse(file, (key, value) =>
        !isInsideRing(key, value) && place-- === 0 ? odd : value,
      );
      return reportsOrRefuses(run(source, JSON.stringify(spoilt), { mapping })).then(() => true);
    });
    await fc.assert(property, settings);
  });

  test("a sheet gives a report or a refusal with any text put in", async () => {
    const { run } = await importer(engine);
    const sheet =
      "id;name;lat;lng;operator;entry;price;capacity\n;P;55,6;12,5;Q;app;20;9\nb;B;55,7;12,5;;;;";
    const oddText = fc.oneof(
      fc.string({ unit: "binary" }),
      fc.constantFrom('"', ";", "\n", "\0", "9".repeat(400)),
    );
    const property = fc.asyncProperty(fc.nat(sheet.length), oddText, (at, text) =>
      reportsOrRefuses(run("car-parks", sheet.slice(0, at) + text + sheet.slice(at))).then(
        () => true,
      ),
    );
    await fc.assert(property, settings);
  });
});
