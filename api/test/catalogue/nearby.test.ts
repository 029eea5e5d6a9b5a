import { expect, test } from "vitest";
import { EXAMPLE_CATALOGUE, EXAMPLE_SPOTS } from "../../../dev/examples.ts";
import { unusedDatabase } from "../../../test/support/databases.ts";
import { openCatalogue } from "../support/catalogue.ts";
import { kvarter } from "../support/cli.ts";

const { lat, lng } = EXAMPLE_SPOTS.paid;
const nearby = ["nearby", String(lat), String(lng), "--at", "2027-01-12T10:00"];

test("lists where the stay is allowed, and lookup agrees at each zone's point", async () => {
  const { server, publish } = await openCatalogue();
  await publish([], { catalogue: EXAMPLE_CATALOGUE });
  const [json, words] = await Promise.all(
    [["--json"], []].map((form) => kvarter(server.env, [...nearby, "--stay", "120", ...form])),
  );
  const places = JSON.parse(json.stdout);
  expect(places[0]).toMatchObject({
    name: "Example 2-hour zone",
    distanceMeters: 201,
    costDkk: 0,
    moveBy: "2027-01-12T12:00:00+01:00",
    discRequired: true,
  });
  expect(places.map(({ name }) => name)).not.toContain("Example 15-minute bay");
  expect(words.stdout).toMatch(/^ +0 kr +200 m {2}Example 2-hour zone .*Set the disc/);

  const zones = places.filter(({ carParkId }) => !carParkId);
  const input = zones
    .map(({ lat, lng }) => JSON.stringify({ lat, lng, at: "2027-01-12T10:00", stayMinutes: 120 }))
    .join("\n");
  const { stdout } = await kvarter(server.env, ["lookup", "--batch"], { input });
  const costs = stdout
    .trim()
    .split("\n")
    .map((line) => JSON.parse(line).costDkk);
  expect(costs).toEqual(zones.map(({ costDkk }) => costDkk));
});

test.each([
  [[], "--stay"],
  [["--stay", "0"], "at least 1 minute"],
  [["--stay", "20161"], "20160"],
])("refuses %j", async (stay, cause) => {
  const { exitCode, stderr } = await kvarter(await unusedDatabase(), [...nearby, ...stay]);
  expect([exitCode, stderr]).toEqual([1, expect.stringContaining(cause)]);
});
