import path from "node:path";
import { execa } from "execa";
import { expect, test } from "vitest";
import { scratchFile, unusedDatabase } from "../../../test/support/databases.ts";
import { copenhagenZones, fileOf, samplesBySource } from "../../../test/support/publisher-files.ts";
import { kvarter } from "../support/cli.ts";

test("import reports what it would do, what it did, and why it skipped", async () => {
  const env = await unusedDatabase();
  const features = copenhagenZones();
  features[1].geometry = null;
  const args = ["import", "copenhagen-zones", scratchFile(fileOf(features))];
  const dryRun = await kvarter(env, [...args, "--dry-run"]);
  expect(dryRun.stdout).toContain("Skipped, no shape: 1\n  feature 2 (Blå zone)");
  expect(dryRun.stdout).toContain("nothing was written");
  expect((await kvarter(env, args)).stdout).toContain(
    "5 added, 0 changed, 0 removed, 0 unchanged, 3 skipped",
  );
  expect((await kvarter(env, args)).stdout).toContain("0 added, 0 changed, 0 removed, 5 unchanged");
});

test("in a checkout, the command and its thread run from the source", async () => {
  const main = path.join(import.meta.dirname, "../../src/cli/main.ts");
  const file = scratchFile(fileOf(samplesBySource().osm));
  const run = execa({ env: await unusedDatabase() });
  expect((await run`${process.execPath} ${main} import osm ${file}`).stdout).toContain("2 added");
});

test("a town's mapping is saved, and a large removal must be allowed", async () => {
  const env = await unusedDatabase();
  const lots = samplesBySource().vejle;
  const mapping = { municipality: "Odense", nameProperty: "sted", signTextProperty: "limit" };
  await kvarter(env, [
    "import",
    "geojson",
    scratchFile(fileOf(lots)),
    "--mapping",
    JSON.stringify(mapping),
  ]);

  const fewer = ["import", "geojson", scratchFile(fileOf(lots.slice(1))), "--saved", "Odense"];
  expect(await kvarter(env, fewer)).toMatchObject({
    exitCode: 1,
    stdout: "",
    stderr: expect.stringMatching(/remove or replace 1 of the 2 .* --allow-removal/),
  });
  expect((await kvarter(env, [...fewer, "--allow-removal"])).stdout).toContain(
    "Removed: 1\n  Plads 1",
  );
});

test.each([
  ["truncated", () => ["import", "vejle", scratchFile('{"type": "Feat')]],
  ["not a catalogue", () => ["import", "catalogue", scratchFile(fileOf(copenhagenZones()))]],
  ["no such file", () => ["import", "vejle", scratchFile()]],
  ["Allowed choices", () => ["import", "atlantis"]],
  ["at most 500 characters", () => ["sign", "1 time ".repeat(100)]],
])("a refusal is one line: %s", async (cause, args) => {
  const { exitCode, stdout, stderr } = await kvarter(await unusedDatabase(), args());
  expect([exitCode, stdout]).toEqual([1, ""]);
  expect(stderr.split("\n")).toEqual([expect.stringContaining(cause)]);
});

test("sign answers in words or as JSON", async () => {
  const args = ["sign", "3 timer 8-19, ferier undtaget"];
  expect((await kvarter({}, args)).stdout).toMatch(
    /^Mon–Fri, 08:00–19:00: Max 3 hours.*\nNot understood: "ferier undtaget"$/,
  );
  expect(JSON.parse((await kvarter({}, [...args, "--json"])).stdout)).toMatchObject({
    rules: [{ maxMinutes: 180 }],
    unread: ["ferier undtaget"],
  });
});
