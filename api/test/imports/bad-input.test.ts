import { describe, expect, test } from "vitest";
import { feature, fileOf, samplesBySource } from "../../../test/support/publisher-files.ts";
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
