import { once } from "node:events";
import { statSync } from "node:fs";
import { request } from "node:http";
import path from "node:path";
import { MAX_UPLOAD_BYTES, MAX_UPLOAD_FEATURES } from "@kvarter/core";
import { sql } from "kysely";
import { describe, expect, onTestFinished, test } from "vitest";
import { connectionTo, onBothDatabases } from "../../../test/support/databases.ts";
import { generateCatalogue } from "../../../test/support/generated-catalogue.ts";
import { startMockPublisher } from "../../../test/support/mock-publisher.ts";
import { copenhagenZones, fileOf, samplesBySource } from "../../../test/support/publisher-files.ts";
import { openCatalogue } from "../support/catalogue.ts";
import { serverProcess } from "../support/cli.ts";
import { effects } from "../support/importing.ts";
import { PATIENTLY } from "../support/probes.ts";
import { clientOf, serverForSuite } from "../support/server.ts";

const ZONES = "/staff/imports/copenhagen-zones";

async function reviewAndApply(staff, address, file) {
  const review = await staff.post(address, file);
  return (
    await staff.post(
      `${address}${address.includes("?") ? "&" : "?"}apply=${review.body.fingerprint}`,
      file,
    )
  ).body;
}

const zonesSeenBy = async (client) => (await client.get("/zones")).body.zones;

/** Rows reach the disk long before they are committed. */
async function bytesWritten({ env, deps }) {
  if (!env.DATABASE_URL) return statSync(path.join(env.KVARTER_HOME, "kvarter.db-wal")).size;
  const { rows } = await sql`select pg_total_relation_size('"catalogueRecords"') as size`.execute(
    deps.db,
  );
  return Number(rows[0].size);
}

/** Stops any import at its last statement, which adds it to the history. Returns the way to let go. */
async function holdUpImports(env) {
  const db = connectionTo(env);
  if (env.DATABASE_URL) {
    const holder = await db.startTransaction().execute();
    await sql`set local idle_in_transaction_session_timeout = 0`.execute(holder);
    await sql`lock table changes in share mode`.execute(holder);
    return () => holder.rollback().execute();
  }
  await sql`create trigger endless before insert on changes begin
    select count(*) from (with recursive ever as (select 1 union all select 1 from ever) select * from ever);
  end`.execute(db);
  return () => sql`drop trigger endless`.execute(db);
}

/** More than SQLite keeps in memory. */
const LARGE_FILE = Buffer.from(JSON.stringify(generateCatalogue({ kerbs: 20_000 }).catalogue));
let reviewOfLargeFile;

onBothDatabases("staff imports", (engine) => {
  test("a file is reviewed through one process and applied through another", async () => {
    const { staff, server } = await openCatalogue(engine);
    const { anyone, env } = server;
    const other = clientOf((await serverProcess(env)).url, staff.token);
    const file = fileOf(copenhagenZones());
    const { body: review } = await staff.post(`${ZONES}/file`, file);
    expect(review).toMatchObject({ applied: false, changeId: null, added: { count: 6 } });

    const apply = `${ZONES}/file?apply=${review.fingerprint}`;
    expect(await other.post(apply, fileOf(copenhagenZones().slice(1)))).toMatchObject({
      status: 409,
    });
    expect(await zonesSeenBy(anyone)).toEqual([]);
    const { body: applied } = await other.post(apply, file);
    expect(await zonesSeenBy(anyone)).toHaveLength(6);
    await staff.post(`/staff/changes/${applied.changeId}/undo`);
    expect(await zonesSeenBy(anyone)).toEqual([]);
  });

  test("an update from the publisher keeps what staff edited and deleted", async () => {
    const publisher = await startMockPublisher({ p_zoner_kbh: copenhagenZones() });
    onTestFinished(publisher.close);
    const { staff, server } = await openCatalogue(engine, {
      env: { COPENHAGEN_WFS_URL: publisher.url },
    });
    await reviewAndApply(staff, `${ZONES}/publisher`);
    const { body: zone } = await staff.get("/staff/zones/cph-2");
    zone.rules[0].pricePerHourDkk = 29;
    await staff.put("/staff/zones/cph-2", zone);
    await staff.delete("/staff/zones/cph-3");

    expect(effects(await reviewAndApply(staff, `${ZONES}/publisher`))).toEqual({
      kept: 2,
      unchanged: 4,
    });
    expect((await staff.get("/staff/zones/cph-2")).body.rules[0].pricePerHourDkk).toBe(29);
    publisher.tamper = (page) => ({ ...page, features: [] });
    expect(await staff.post(`${ZONES}/publisher`)).toMatchObject({
      status: 502,
      body: { fields: { file: "partial_download" } },
    });
    expect(await zonesSeenBy(server.anyone)).toHaveLength(5);
  });

  test("drivers are answered during a large import, and a server killed then leaves none of it", async () => {
    const { server, staff } = await openCatalogue(engine);
    const review = { source: "catalogue", file: LARGE_FILE, dryRun: true };
    const { fingerprint } = await (reviewOfLargeFile ??= server.deps.importer.run(review));
    const letGo = await holdUpImports(server.env);
    const doomed = await serverProcess(server.env);
    const importing = clientOf(doomed.url, staff.token)
      .post(`/staff/imports/catalogue/file?apply=${fingerprint}`, LARGE_FILE)
      .catch(() => "cut off");

    await expect.poll(() => bytesWritten(server), PATIENTLY).toBeGreaterThan(5e6);
    expect(await zonesSeenBy(clientOf(doomed.url))).toEqual([]);
    await doomed.kill();
    await letGo();
    expect(await importing).toBe("cut off");
    expect(await zonesSeenBy(server.anyone)).toEqual([]);
    expect(
      effects(await reviewAndApply(staff, `${ZONES}/file`, fileOf(copenhagenZones()))),
    ).toEqual({ added: 6 });
  });
});

describe("the import and export routes", () => {
  const server = serverForSuite("SQLite");

  test("a publisher's own file is inspected, mapped and applied", async () => {
    const staff = await server.staff();
    const file = fileOf(samplesBySource().vejle);
    const { body: summary } = await staff.post("/staff/imports/geojson/properties", file);
    expect(summary.properties).toContainEqual({
      name: "limit",
      filled: 2,
      distinct: 1,
      values: [{ value: "Max 2 timer", count: 2 }],
    });

    const mapped = (more) =>
      `/staff/imports/geojson/file?${new URLSearchParams({ mapping: JSON.stringify({ municipality: "Prøveby", nameProperty: "sted", ...more }) })}`;
    expect((await staff.post(mapped(), file)).body.fields).toHaveProperty("signTextProperty");
    expect(await staff.post("/staff/imports/geojson/file?mapping={", file)).toMatchObject({
      status: 400,
    });
    expect(await staff.post("/staff/imports/geojson/file", file)).toMatchObject({ status: 400 });
    expect(
      effects(await reviewAndApply(staff, mapped({ signTextProperty: "limit" }), file)),
    ).toEqual({ added: 2 });
  });

  test("the template can be filled in, and both exports import back unchanged", async () => {
    const staff = await server.staff();
    const template = await staff.get("/staff/exports/car-parks-template.csv");
    expect(template.headers["content-disposition"]).toContain("attachment");
    const filled = Buffer.from(`${template.body};Søen;55,68;12,56;Q-Park;app;24,50;;100;public`);
    expect(effects(await reviewAndApply(staff, "/staff/imports/car-parks/file", filled))).toEqual({
      added: 1,
    });

    const sheet = (await staff.get("/staff/exports/car-parks.csv")).body;
    const catalogue = JSON.stringify((await staff.get("/staff/exports/catalogue.json")).body);
    for (const [source, text] of Object.entries({ "car-parks": sheet, catalogue })) {
      const { body } = await staff.post(`/staff/imports/${source}/file`, Buffer.from(text));
      expect(Object.keys(effects(body))).toEqual(["unchanged"]);
    }
  });

  test("an empty upload is refused, and is not taken as a wish to download", async () => {
    const staff = await server.staff();
    expect(await staff.post(`${ZONES}/file`)).toMatchObject({
      status: 400,
      body: { fields: { file: "empty" } },
    });
  });

  test("too many features are refused, and too many bytes before they are sent", async () => {
    const staff = await server.staff();
    const many = fileOf(Array(MAX_UPLOAD_FEATURES + 1).fill({}));
    expect(await staff.post(`${ZONES}/file`, many)).toMatchObject({
      status: 413,
      body: { fields: { file: "too_many_features" } },
    });

    const headers = {
      Authorization: `Bearer ${staff.token}`,
      "Content-Length": MAX_UPLOAD_BYTES + 1,
    };
    const upload = request(`${server.url}${ZONES}/file`, { method: "POST", headers });
    upload.flushHeaders();
    const [response] = await once(upload, "response");
    upload.destroy();
    expect(response.statusCode).toBe(413);
  });
});
