// What the manual of 1.0.0 tells a program to do, done against this server on that release's database.
import { randomUUID } from "node:crypto";
import { writeFileSync } from "node:fs";
import path from "node:path";
import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { scratchFolder } from "../../test/support/databases.ts";
import { feature, fileOf, spot, square } from "../../test/support/publisher-files.ts";
import { bodyOf } from "./support/catalogue.ts";
import { kvarter } from "./support/cli.ts";
import { FIRST_RELEASE, firstReleaseDatabase } from "./support/first-release.ts";
import { clientOf, openServer } from "./support/server.ts";

let server;
beforeAll(async () => {
  const database = await firstReleaseDatabase("SQLite");
  server = await openServer("SQLite", { database, parts: { now: FIRST_RELEASE.now } });
});
afterAll(() => server.close());

describe("routes", () => {
  const zonesSince = (since) => bodyOf(server.anyone.get(`/zones?since=${since}`));

  test.each([
    "/health",
    "/ready",
    "/map/style.json",
    "/map/layers/parks",
    "/docs",
    "/openapi.json",
  ])("GET %s", async (address) => expect((await server.anyone.get(address)).status).toBe(200));

  test("a driver signs in, keeps a vehicle and a session, and leaves", async () => {
    const email = "new@example.com";
    await bodyOf(server.anyone.post("/auth/code", { email, language: "da" }));
    const code = await server.mail.codeFor(email);
    const { token, user } = await bodyOf(server.anyone.post("/auth/verify", { email, code }));
    expect(user).toMatchObject({ email, planStatus: "trial" });
    const driver = clientOf(server.url, token);

    const [id, sessionId] = [randomUUID(), randomUUID()];
    const car = { name: "Family car", fuel: "petrol", size: "car" };
    const where = { lat: 55.6761, lng: 12.5683 };
    const tooShort = "name must have 1 to 40 characters";
    const refusal = { code: "invalid", message: tooShort, fields: { name: tooShort } };
    // prettier-ignore
    for (const [verb, address, sent, status, body] of [
      ["post", "/vehicles", { id, ...car }, 201, car],
      ["post", "/vehicles", { ...car, name: "" }, 400, refusal],
      ["put", `/vehicles/${id}`, { ...car, size: "van" }, 200, { size: "van" }],
      ["patch", `/vehicles/${id}`, { fuel: "gas" }, 200, { fuel: "gas", size: "van" }],
      ["patch", "/account", { activeVehicleId: id }, 200, { activeVehicleId: id }],
      ["get", "/vehicles", undefined, 200, [{ id }]],
      ["post", "/sessions", { id: sessionId, ...where }, 201, { ...where, state: "active" }],
      ["put", `/sessions/${sessionId}`, { expiresAt: "2027-01-04T10:00" }, 200, { expiresAt: "2027-01-04T09:00:00.000Z" }],
      ["get", "/sessions", undefined, 200, [{ id: sessionId, state: "expired" }]],
      ["patch", `/sessions/${sessionId}`, { state: "ended" }, 200, { state: "ended" }],
      ["delete", `/sessions/${sessionId}`, undefined, 204, null],
      ["delete", `/vehicles/${id}`, undefined, 204, null],
      ["get", `/vehicles/${id}`, undefined, 404, { code: "not_found" }],
      ["get", "/staff/zones", undefined, 403, { code: "forbidden" }],
      ["delete", "/account", undefined, 204, null],
      ["get", "/account", undefined, 401, { code: "signed_out" }],
    ]) {
      expect(await driver[verb](address, sent), `${verb} ${address}`).toMatchObject({ status, body });
    }
  });

  test("a copy of the zones is kept with each page's next, unescaped", async () => {
    const first = await bodyOf(server.anyone.get("/zones"));
    expect([first.zones.length, first.privateCarParks.length, first.more]).toEqual([16, 5, false]);
    const { catalogueId, next } = first;
    expect(await zonesSince(next)).toMatchObject({ catalogueId, next, zones: [], rules: [] });
  });

  test.each([
    ["2025-01-10T08:00:00Z", 16],
    ["2025-01-10T08:00:00.123Z", 16],
    ["2025-01-10T08:00:00.123456+01:00", 16],
    ["2025-01-10T08:00", 16],
    ["2099-01-01T00:00:00Z", 0],
    ["2099-01-01T00:00:00.000Z", 0],
  ])("since=%s is a time in the same catalogue", async (since, count) => {
    const { catalogueId } = await zonesSince("");
    const page = await zonesSince(since);
    expect([page.catalogueId, page.zones.length]).toEqual([catalogueId, count]);
  });

  test("staff review a file and apply it", async () => {
    const editor = clientOf(server.url, FIRST_RELEASE.tokens.editor);
    const address = "/staff/imports/car-parks/file";
    const sheet = Buffer.from("navn;breddegrad;længdegrad;pris\nHavnehuset;55,4;10,39;24,50");
    const { fingerprint, added } = await bodyOf(editor.post(address, sheet));
    expect(added).toMatchObject({ count: 1, items: [{ name: "Havnehuset" }] });
    const { changeId } = await bodyOf(editor.post(`${address}?apply=${fingerprint}`, sheet));
    await bodyOf(editor.post(`/staff/changes/${changeId}/undo`));
  });
});

describe("commands", () => {
  let cwd;
  beforeAll(() => void (cwd = scratchFolder()));

  async function run(line, { more = [], input = "" } = {}) {
    const args = [...line.split(" "), ...more];
    const { exitCode, stdout, stderr } = await kvarter(server.env, args, { cwd, input });
    expect(exitCode, stderr).toBe(0);
    return stdout;
  }

  test("lookup, in words and from an export", async () => {
    const words = await run("lookup 55.6761 12.5683 --at 2026-12-15T17:00 --stay 960");
    expect(words.split("\n")).toEqual(
      expect.arrayContaining([
        "Rød zone · Københavns Kommune",
        "Paid until 18:00",
        "then 18 kr/h until 23:00",
        "45 kr per hour",
        "A stay of 16 hours: about 234 kr",
      ]),
    );

    writeFileSync(path.join(cwd, "catalogue.json"), await run("export"));
    const vehicle = { fuel: "petrol", size: "van" };
    const input = JSON.stringify({ ...spot(4), at: "2027-01-12T10:05", stayMinutes: 60, vehicle });
    expect(JSON.parse(await run("lookup --batch --catalogue catalogue.json", { input }))).toEqual({
      status: "time_limited",
      zoneIds: ["cph-5"],
      carParkIds: [],
      pricePerHourDkk: null,
      freeMinutes: 0,
      maxMinutes: 180,
      discRequired: true,
      reservedFor: null,
      incomplete: false,
      until: "2027-01-12T19:00:00+01:00",
      discTime: "2027-01-12T10:15:00+01:00",
      expiresAt: "2027-01-12T13:15:00+01:00",
      moveBy: "2027-01-12T13:15:00+01:00",
      costDkk: 0,
    });
  });

  test("sign", async () => {
    expect(JSON.parse(await run("sign --json", { more: ["2 timer 8-18"] }))).toMatchObject({
      rules: [{ days: [1, 2, 3, 4, 5], start: "08:00", end: "18:00", maxMinutes: 120 }],
      unread: [],
    });
  });

  test("import geojson, with a mapping", async () => {
    const shape = square({ lat: 55.47, lng: 8.46 });
    const file = fileOf([feature({ navn: "Torvet", skilt: "2 timer 8-18" }, shape)]);
    writeFileSync(path.join(cwd, "zones.geojson"), file);
    const more = [
      '{"municipality": "Esbjerg", "nameProperty": "navn", "signTextProperty": "skilt"}',
    ];
    expect(await run("import geojson zones.geojson --mapping", { more })).toContain("1 added");
  });

  test("backup, staff and restore", async () => {
    const staff = () => server.deps.staffRecords.list();
    const before = await staff();
    await run("backup nightly.backup");
    await run("staff add third@example.com");
    expect(await staff()).toHaveLength(before.length + 1);
    await run("restore nightly.backup");
    expect(await staff()).toEqual(before);
  });
});
