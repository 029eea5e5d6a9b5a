import fc from "fast-check";
import { expect, test } from "vitest";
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
import { importer } from "../support/importing.ts";

const SAMPLES = Object.entries(samplesBySource());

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
