import { copyFileSync, truncateSync, writeFileSync } from "node:fs";
import path from "node:path";
import { DatabaseSync } from "node:sqlite";
import { SYNC_FORMAT } from "@kvarter/core";
import { screen } from "@testing-library/react-native";
import { useCacheState } from "@/services/zone-cache/zone-cache";
import { EXAMPLE_CATALOGUE, EXAMPLE_SPOTS } from "../../dev/examples";
import { GENERATED_CENTRE, generateCatalogue } from "../../test/support/generated-catalogue";
import { tapMap } from "./support/fake-maps";
import { databaseFile, disk } from "./support/fake-sqlite";
import { NO_DATA, expectCard, launchAt } from "./support/map-card";
import { letTimePass, press, reconnect, unreachableApi } from "./support/phone";
import { createStandIn } from "./support/stand-in";

const here = EXAMPLE_SPOTS.paid;
const [paidZone] = EXAMPLE_CATALOGUE.zones;
const [paidRule] = EXAMPLE_CATALOGUE.rules;
const successor = {
  zones: [{ ...paidZone, id: "successor", name: "Successor" }],
  rules: [{ ...paidRule, zoneId: "successor" }],
};

const examples = (pageSize) => createStandIn({ catalogue: EXAMPLE_CATALOGUE, pageSize });
const cacheFile = () => databaseFile("zones.db");

/** A connection that drops after so many more answers. */
function cutAfter(answers, api) {
  return { send: (call) => (answers-- > 0 ? api : unreachableApi).send(call) };
}

test("the card works from the cache with no server", async () => {
  await launchAt(here);
  await launchAt(here, unreachableApi);
  await expectCard("Example paid zone", "Example Kommune", "20 kr");
  await tapMap(EXAMPLE_SPOTS.carPark);
  await expectCard(/Example car park/);
});

test("a cache of the first format still opens", async () => {
  copyFileSync(path.join(__dirname, "fixtures/zones-format-1.db"), cacheFile());
  await launchAt(here, unreachableApi);
  await expectCard("Example paid zone", "Example Kommune", "20 kr");
  await tapMap(EXAMPLE_SPOTS.carPark);
  await expectCard(/Example car park/);
  await tapMap({ lat: 55.598, lng: 12.54 });
  await expectCard("Example kerb");
});

test("launch reads a neighbourhood, not the country", async () => {
  const { catalogue } = generateCatalogue({ kerbs: 30_000 });
  await launchAt(GENERATED_CENTRE, createStandIn({ catalogue }));
  await launchAt(GENERATED_CENTRE, unreachableApi);
  await expectCard("Generated Kommune");
  const read = [...useCacheState.getState().cells.values()].flatMap((cell) => cell?.zones ?? []);
  expect(read).not.toEqual([]);
  expect(read.length).toBeLessThan(300);
});

describe("a sync that is cut off", () => {
  test("gives no answer from half a catalogue, and goes on where it stopped", async () => {
    const api = examples(3);
    await launchAt(here, cutAfter(1, api));
    await launchAt(here, unreachableApi);
    expect(screen.getByText("Not downloaded yet")).toBeOnTheScreen();
    expect(screen.queryByTestId("place-card")).toBeNull();

    await launchAt(here, api);
    await expectCard("Example paid zone");
    const paths = api.calls.map((call) => call.path);
    expect(paths.filter((path) => path === `/zones?format=${SYNC_FORMAT}`)).toHaveLength(1);
  });

  test.each([
    [
      "a change",
      ({ zones }) => {
        zones.remove({ zones: [paidZone.id] });
        zones.save(successor);
      },
      1,
    ],
    ["another catalogue", ({ zones }) => zones.replace({ ...EXAMPLE_CATALOGUE, ...successor }), 3],
  ])("keeps the old answers until all of %s has come", async (_what, change, answers) => {
    const api = await launchAt(here, examples(1));
    change(api);
    await launchAt(here, cutAfter(answers, api));
    await expectCard("Example paid zone");
    await launchAt(here, api);
    await expectCard("Successor");
  });

  test.each([
    ["by itself", () => letTimePass(5000)],
    ["when the network returns", reconnect],
    ["when the driver asks", () => press("Try again")],
  ])("is tried again %s", async (_when, prompt) => {
    const api = await launchAt(here, Object.assign(examples(), { offline: true }));
    api.offline = false;
    await prompt();
    await expectCard("Example paid zone");
  });
});

describe.each(["SQLite", "memory"])("kept in %s", (storage) => {
  beforeEach(() => {
    disk.locked = storage === "memory";
  });

  test("a deleted rule, and then a deleted zone, leave the phone at the next sync", async () => {
    const api = await launchAt(EXAMPLE_SPOTS.electricExempt, examples(4));
    await expectCard("Paid until 18:00");
    const zone = EXAMPLE_CATALOGUE.zones.find(({ name }) => name.includes("electric"));
    api.zones.save({ zones: [zone], rules: EXAMPLE_CATALOGUE.rules.filter((r) => r.maxMinutes) });
    await letTimePass(5 * 60_000);
    await expectCard("Max 3 hours");

    api.zones.remove({ zones: [zone.id] });
    await reconnect();
    await expectCard(NO_DATA);
    expect(screen.getAllByTestId("polygon")).toHaveLength(EXAMPLE_CATALOGUE.zones.length - 1);
  });

  test("nothing of the old catalogue is left after a restore", async () => {
    const api = await launchAt(EXAMPLE_SPOTS.free, examples(2));
    await expectCard("Free now");
    api.zones.replace({ ...EXAMPLE_CATALOGUE, ...successor });
    await reconnect();
    await expectCard(NO_DATA);
    await tapMap(here);
    await expectCard("Successor");
  });
});

const pageWith = (changes) => ({ ...examples().zones.page(), ...changes });

test.each([
  ["nothing", 200, null],
  ["a sign-in page", 200, "<html>"],
  ["a refusal", 503, { code: "unavailable" }],
  ["a page with no rules list", 200, pageWith({ rules: undefined })],
  ["a zone with no outline", 200, pageWith({ zones: [{ id: "bare", kind: "free" }] })],
  ["the same page for ever", 200, pageWith({ zones: [], more: true })],
])("a reply of %s changes nothing", async (_what, status, body) => {
  const odd = { send: async () => ({ status, body }) };
  await launchAt(here, odd);
  expect(screen.getByText("The download failed")).toBeOnTheScreen();
  await launchAt(here);
  await launchAt(here, odd);
  await expectCard("Example paid zone", "20 kr");
});

function alter(sql) {
  const db = new DatabaseSync(cacheFile());
  db.exec(sql);
  db.close();
}

test.each([
  ["is not a database", () => writeFileSync(cacheFile(), "rubbish ".repeat(1000))],
  ["is cut short", () => truncateSync(cacheFile(), 5000)],
  ["has lost a table", () => alter("DROP TABLE records")],
  ["holds a garbled record", () => alter("UPDATE records SET body = '{' WHERE key LIKE '%paid%'")],
  ["is of a format to come", () => alter("PRAGMA user_version = 99")],
])("a cache that %s gives no answer, and is rebuilt", async (_what, damage) => {
  const api = await launchAt(here);
  damage();
  api.offline = true;
  await launchAt(here, api);
  expect(screen.getByText("Not downloaded yet")).toBeOnTheScreen();
  api.offline = false;
  await reconnect();
  await expectCard("Example paid zone");
  await launchAt(here, unreachableApi);
  await expectCard("Example paid zone");
});

test("a full disk keeps what the phone has, and the change comes once there is room", async () => {
  const api = await launchAt(here);
  api.zones.remove({ zones: [paidZone.id] });
  disk.full = true;
  await launchAt(here, api);
  await expectCard("Example paid zone");
  disk.full = false;
  await reconnect();
  await expectCard(NO_DATA);
});

test("a phone with no room for a first download answers from memory", async () => {
  disk.full = true;
  await launchAt(here);
  await expectCard("Example paid zone");
});

test("records from a later release ask for an update, are kept whole, and spoil no others", async () => {
  const api = examples();
  api.zones.save({
    zones: [{ ...paidZone, kind: "market" }],
    rules: [{ ...paidRule, onlyInSnow: true }],
  });
  await launchAt(EXAMPLE_SPOTS.free, api);
  await expectCard("Free now");
  await tapMap(here);
  await expectCard("Check the sign", "Update Kvarter to see all the rules here");
  await press("Checklist");
  expect(await screen.findByRole("checkbox", { name: /Check the sign/ })).toHaveTextContent(
    /Update Kvarter/,
  );

  const db = new DatabaseSync(cacheFile());
  const { body } = db.prepare("SELECT body FROM records WHERE key = ?").get(`zones/${paidZone.id}`);
  db.close();
  expect(JSON.parse(body)).toMatchObject({ kind: "market", rules: [{ onlyInSnow: true }] });
  expect(body).not.toMatch(/incomplete|needsUpdate/);
});
