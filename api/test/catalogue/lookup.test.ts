import { readFileSync } from "node:fs";
import path from "node:path";
import { PlaceIndex, bordersNear, ruleContent } from "@kvarter/core";
import { expect, test } from "vitest";
import { onBothDatabases, scratchFile, unusedDatabase } from "../../../test/support/databases.ts";
import { generateCatalogue } from "../../../test/support/generated-catalogue.ts";
import { questionOfArguments } from "../../src/cli/question.ts";
import { withWholeVehicle } from "../../src/cli/whole-vehicle.ts";
import { openCatalogue } from "../support/catalogue.ts";
import { kvarter } from "../support/cli.ts";

const caseFile = (name) => path.resolve(import.meta.dirname, "../../../core/test/cases", name);
const linesOf = (text) =>
  text
    .trim()
    .split("\n")
    .map((line) => JSON.parse(line));
const catalogue = JSON.parse(readFileSync(caseFile("catalogue.json"), "utf8"));
const cases = linesOf(readFileSync(caseFile("answers.jsonl"), "utf8"));

const lookUp = async (args, options) =>
  kvarter(
    await unusedDatabase(),
    ["lookup", "--catalogue", caseFile("catalogue.json"), ...args],
    options,
  );

onBothDatabases("the command", (engine) => {
  test("answers every case from the database, and from its export", async () => {
    const { server, publish } = await openCatalogue(engine);
    await publish([], { catalogue });
    const { stdout } = await kvarter({ ...server.env, LOG_LEVEL: "trace" }, ["export"]);
    const zones = catalogue.zones.map((it) => ({ ...it, updatedAt: expect.any(String) }));
    expect(JSON.parse(stdout)).toEqual({ ...catalogue, zones, provenance: expect.any(Array) });

    const exported = scratchFile(`\ufeff${stdout}`);
    const input = cases.map(({ question }) => JSON.stringify(question)).join("\n");
    for (const source of [[], ["--catalogue", exported]]) {
      const answers = await kvarter(server.env, ["lookup", "--batch", ...source], { input });
      expect(linesOf(answers.stdout)).toMatchObject(cases.map(({ answer }) => answer));
    }
  });

  test("reads only the zones around a point, and misses none that bear on it", async () => {
    const { server, publish } = await openCatalogue(engine);
    const { catalogue, randomPoint } = generateCatalogue({ kerbs: 3000, large: 10 });
    catalogue.zones.slice(-20).forEach((zone) => (zone.accuracyMeters = 300));
    await publish([], { catalogue });
    const { zones, zonesAround } = server.deps.catalogueReader;
    const whole = new PlaceIndex(await zones());
    const corners = catalogue.zones.slice(-60).map(({ polygon }) => polygon.coordinates[0][0]);
    const spots = [...corners.map(([lng, lat]) => ({ lat, lng })), ...corners.map(randomPoint)];
    const seen = (placeIndex, spot) => [placeIndex.zonesAt(spot), bordersNear(placeIndex, spot)];

    for (const spot of spots) {
      const near = await zonesAround(spot);
      expect(near.length).toBeLessThan(60);
      expect(seen(new PlaceIndex(near), spot)).toEqual(seen(whole, spot));
    }
  });
});

test.each([
  [{ size: "van" }, { exemptFuels: ["petrol"] }, "fuel"],
  [{ fuel: "diesel" }, { noParking: true, allowedSizes: ["van"] }, "size"],
  [{ fuel: "electric" }, { exemptFuels: ["electric"], allowedSizes: ["car"] }, "size"],
])("the vehicle %j is not enough under the rule %j", (vehicle, terms, missing) => {
  const under = (rule) => () =>
    withWholeVehicle({ zonesAt: () => [{ rules: [ruleContent(rule)] }] }, { vehicle });
  expect(under(terms)).toThrow(`depend on the ${missing}`);
  expect(under({ maxMinutes: 60 })().vehicle).toEqual({ fuel: "petrol", size: "car", ...vehicle });
});

test("lookup prints the card, with the cost of a stay", async () => {
  const { stdout } = await lookUp(["56,0", "9,2", "--at", "2027-01-12 10:00", "--stay", "90"]);
  expect(stdout).toMatch(/^paid · Test Kommune\nPaid until 18:00\n/);
  expect(stdout).toMatch(/A stay of 1 hour 30 minutes: about 30\skr$/);
});

test("negative coordinates are numbers, and swapped ones get a hint", async () => {
  const south = await lookUp(["-33,9", "-70.6", "--json"]);
  expect([south.exitCode, JSON.parse(south.stdout).status]).toEqual([0, "no_data"]);
  expect(await lookUp(["9.2", "56"])).toMatchObject({
    stdout: "No rule data for this spot.",
    stderr: "Latitude comes first. Did you mean 56 9.2?",
  });
});

test.each([
  [["95", "9"], "the latitude must be a number from -90 to 90"],
  [["56", "9", "--jsn"], "unknown option '--jsn'"],
  [["56", "9", "--catalogue", "missing.json"], "missing.json: no such file or directory"],
  [["56", "9", "--catalogue", "."], "that is a folder, and a file is needed"],
])("lookup %j is refused in one line", async (args, cause) => {
  expect(await lookUp(args)).toMatchObject({ exitCode: 1, stdout: "", stderr: `error: ${cause}` });
});

test("a bad line in a batch costs no other line its answer", async () => {
  const good = JSON.stringify(cases[0].question);
  const input = [`\ufeff${good}`, "{oops", "", "null", '{"lat":56}', JSON.stringify(cases[1])].join(
    "\r\n",
  );
  const { stdout, stderr, exitCode } = await lookUp(["--batch"], { input });

  expect(linesOf(stdout)).toMatchObject([
    cases[0].answer,
    { line: 2, error: "it is not valid JSON" },
    { line: 4 },
    { line: 5, error: expect.stringContaining("longitude") },
    cases[1].answer,
  ]);
  expect([exitCode, stderr.split("\n").length]).toEqual([1, 3]);
});

test.each(["55.6 12.5", "55,6 12,5", "55.6, 12.5", "55.6,12.5", "55,6, 12,5", "55,6;12,5"])(
  "%s is a position",
  (typed) => {
    expect(questionOfArguments(typed.split(" "), {})).toMatchObject({ lat: 55.6, lng: 12.5 });
  },
);

test.each(["", "55,12", "55.6", "north 12", "1 2 3", "0x37 12", "NaN 12"])(
  "'%s' is none",
  (typed) => {
    expect(() => questionOfArguments(typed.split(" "), {})).toThrow("a latitude and a longitude");
  },
);

test.each([
  ["2027-01-12T10:00", "2027-01-12T09:00Z"],
  ["2027-07-12 10:00:30", "2027-07-12T08:00:30Z"],
  ["2027-07-12", "2027-07-11T22:00Z"],
  ["2027-07-12T10:00:00-04:00", "2027-07-12T14:00Z"],
  ["2027-07-12t10:00z", "2027-07-12T10:00Z"],
])("the time %s is %s", (at, meant) => {
  expect(questionOfArguments(["56 9"], { at }).at).toBe(Date.parse(meant));
});

test.each([
  [{ at: "2027-02-30T10:00" }, "the time"],
  [{ at: "2027-01-12T25:00" }, "the time"],
  [{ at: "12/01/2027" }, "the time"],
  [{ at: "1066-10-14" }, "the time"],
  [{ stay: "-5" }, "the stay"],
  [{ stay: "1.5" }, "the stay"],
  [{ stay: "long" }, "the stay"],
  [{ stay: "999999999" }, "the stay"],
  [{ fuel: "coal" }, "the fuel must be one of petrol"],
  [{ size: "bus" }, "the size must be one of car"],
])("%j is refused", (options, cause) => {
  expect(() => questionOfArguments(["56 9"], options)).toThrow(cause);
});
