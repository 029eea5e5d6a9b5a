import { mkdirSync, writeFileSync } from "node:fs";
import path from "node:path";
import { PlaceIndex, ZONE_KINDS, answerQuestion, attachRules } from "@kvarter/core";
import { expect, test } from "vitest";
import { unusedDatabase, scratchFolder } from "../../test/support/databases.ts";
import { copenhagenZones, fileOf } from "../../test/support/publisher-files.ts";
import { startStack } from "../server/stack.ts";

async function catalogueAfterStart(options) {
  const stack = await startStack(options);
  return stack.deps.catalogueReader.whole().finally(stack.close);
}

const townsOf = (zones) => [...new Set(zones.map((zone) => zone.municipality))].sort();

test("with no data folder, known places get their real terms on approximate outlines", async () => {
  const catalogue = await catalogueAfterStart({ env: await unusedDatabase() });
  const placeIndex = new PlaceIndex(attachRules(catalogue));
  const termsAt = (lat, lng) => {
    const answer = answerQuestion(placeIndex, {
      lat,
      lng,
      at: Date.parse("2027-01-12T10:00+01:00"),
    });
    return [placeIndex.zonesAt({ lat, lng })[0].code, answer.pricePerHourDkk, answer.maxMinutes];
  };
  expect(termsAt(55.6761, 12.5683)).toEqual(["Rød", 47, null]);
  expect(termsAt(55.668, 12.5595)).toEqual(["Grøn", 47, null]);
  expect(termsAt(55.69, 12.553)).toEqual(["Blå", 27, null]);
  expect(termsAt(55.703, 12.548)).toEqual(["Gul", 17, null]);
  expect(termsAt(55.6875, 12.4915)).toEqual(["VL", null, 180]);
  expect(termsAt(55.6786, 12.5333)).toEqual(["2000", 10, null]);
  expect(termsAt(56.1567, 10.2084)).toEqual(["Rød", 25, null]);

  const exact = catalogue.zones.filter((zone) => !zone.accuracyMeters);
  expect(townsOf(exact)).toEqual(["Example"]);
  expect(new Set(exact.map((zone) => zone.kind))).toEqual(new Set(ZONE_KINDS));
});

test("a town's real file replaces its sketches, and a second start changes nothing", async () => {
  const options = { env: await unusedDatabase(), openData: scratchFolder() };
  mkdirSync(path.join(options.openData, "copenhagen"));
  writeFileSync(path.join(options.openData, "copenhagen/zones.geojson"), fileOf(copenhagenZones()));

  const first = await catalogueAfterStart(options);
  expect(townsOf(first.zones.filter((zone) => zone.accuracyMeters))).toEqual([
    "Aarhus",
    "Frederiksberg",
  ]);
  expect(townsOf(first.zones)).toContain("København");
  expect(await catalogueAfterStart(options)).toEqual(first);
});

test("test logins and examples are never added in production", async () => {
  const env = { ...(await unusedDatabase()), NODE_ENV: "production" };
  await expect(startStack({ env })).rejects.toThrow("does not run with NODE_ENV=production");
});
