import { once } from "node:events";
import { request } from "node:http";
import { MAX_UPLOAD_BYTES, MAX_UPLOAD_FEATURES } from "@kvarter/core";
import { describe, expect, onTestFinished, test } from "vitest";
import { onBothDatabases } from "../../../test/support/databases.ts";
import { startMockPublisher } from "../../../test/support/mock-publisher.ts";
import { copenhagenZones, fileOf, samplesBySource } from "../../../test/support/publisher-files.ts";
import { openCatalogue, reviewAndApply, zonesSeenBy } from "../support/catalogue.ts";
import { serverProcess } from "../support/cli.ts";
import { effects } from "../support/importing.ts";
import { clientOf, serverForSuite } from "../support/server.ts";

const ZONES = "/staff/imports/copenhagen-zones";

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
