import { describe, expect, onTestFinished, test } from "vitest";
import { startMockPublisher } from "../../../test/support/mock-publisher.ts";
import { copenhagenZones, feature, spot, square } from "../../../test/support/publisher-files.ts";
import { DOWNLOAD_POLICY } from "../../src/importers/download.ts";
import { openCatalogue } from "../support/catalogue.ts";
import { kvarter } from "../support/cli.ts";
import { effects, importer } from "../support/importing.ts";
import { PATIENTLY } from "../support/probes.ts";

async function withPublisher(layers = { p_zoner_kbh: copenhagenZones() }) {
  const publisher = await startMockPublisher(layers);
  onTestFinished(publisher.close);
  const downloadPolicy = { pageSize: 3, timeoutMs: 60_000, retries: 2, firstPauseMs: 1 };
  const env = { COPENHAGEN_WFS_URL: publisher.url };
  return {
    publisher,
    downloadPolicy,
    ...(await importer("SQLite", { env, parts: { downloadPolicy } })),
  };
}

test("a layer is fetched page by page, with progress", async () => {
  const { run, publisher } = await withPublisher();
  const progress = [];
  const report = await run("copenhagen-zones", undefined, {
    onProgress: (line) => progress.push(line),
  });
  expect(effects(report)).toEqual({ added: 6 });
  expect(progress).toEqual([3, 6, 8].map((count) => `p_zoner_kbh: ${count} of 8`));
  expect(publisher.queries[2]).toMatchObject({
    typeName: "k101:p_zoner_kbh",
    srsname: "EPSG:4326",
    startIndex: "6",
  });
});

test.each([
  ["a 503", (response) => response.writeHead(503).end()],
  ["a dropped connection", (response) => response.destroy()],
  ["half a body", (response) => response.write("{", () => response.destroy())],
])("%s is tried again", async (_, fail) => {
  const { run, publisher } = await withPublisher();
  publisher.tamper = (page, response) =>
    publisher.queries.length === 2 ? void fail(response) : page;
  expect(effects(await run("copenhagen-zones"))).toEqual({ added: 6 });
});

test.each([
  [503, 3],
  [404, 1],
])("a publisher that keeps answering %i is asked %i times", async (status, tries) => {
  const { run, publisher } = await withPublisher();
  publisher.tamper = (_, response) => void response.writeHead(status).end();
  const said = [];
  const onProgress = (line) => said.push(line);
  await expect(run("copenhagen-zones", undefined, { onProgress })).rejects.toThrow(`${status}`);
  expect(publisher.queries).toHaveLength(tries);
  expect(said).toEqual(Array(tries - 1).fill(expect.stringContaining("503; trying again")));
});

const answering = (text) => (_, response) => void response.end(text);

test.each([
  ["answered with nothing", answering("")],
  [
    'XML instead of GeoJSON ("No such layer")',
    answering("<?xml?><Exception>No such layer</Exception>"),
  ],
  ["cut off", answering('{"features": [')],
  ["not GeoJSON", answering("null")],
  ["status 404", (_, response) => void response.writeHead(404).end()],
  ["sent 8 of the 16", (page) => ({ ...page, totalFeatures: 16 })],
  ["sent 3 of the 8", (page) => ({ ...page, features: copenhagenZones().slice(0, 3) })],
  ["sent 0 of the 0", () => ({ features: [], totalFeatures: 0 })],
])("nothing changes, and staff are told: %s", async (cause, tamper) => {
  const { run, stored, publisher } = await withPublisher();
  await run("copenhagen-zones", copenhagenZones().slice(4));
  const before = await stored();
  publisher.tamper = tamper;
  await expect(run("copenhagen-zones")).rejects.toMatchObject({
    code: "publisher_failed",
    message: expect.stringContaining(cause),
  });
  expect(await stored()).toEqual(before);
});

test("a publisher that stalls is given up on", async () => {
  const { run, publisher, downloadPolicy } = await withPublisher();
  downloadPolicy.timeoutMs = 50;
  publisher.tamper = (_, response) => void response.write("{");
  await expect(run("copenhagen-zones")).rejects.toThrow("did not answer in time");
});

describe("a download that hangs is cancelled, and changes nothing", () => {
  async function hanging() {
    const publisher = await startMockPublisher();
    onTestFinished(publisher.close);
    const setup = await openCatalogue("SQLite", { env: { COPENHAGEN_WFS_URL: publisher.url } });
    return { publisher, waiting: publisher.hang(), ...setup };
  }

  test("by a caller who hangs up, which frees the import threads", async () => {
    const { publisher, waiting, server, staff, read } = await hanging();
    const editor = new AbortController();
    for (const query of ["", "?apply=00"]) {
      fetch(`${server.url}/staff/imports/copenhagen-zones/publisher${query}`, {
        method: "POST",
        headers: { Authorization: `Bearer ${staff.token}` },
        signal: editor.signal,
      }).catch(() => {});
    }
    await expect.poll(() => waiting.size, PATIENTLY).toBe(2);

    editor.abort();
    await expect.poll(() => waiting.size, { timeout: DOWNLOAD_POLICY.timeoutMs / 2 }).toBe(0);
    expect(await read("exports/catalogue.json")).toMatchObject({ zones: [] });
    expect(publisher.queries).toHaveLength(2);
  });

  test("by Ctrl-C on the command line", async () => {
    const { waiting, server, read } = await hanging();
    const command = kvarter(server.env, ["import", "copenhagen-zones"]);
    onTestFinished(() => void command.kill());
    await expect.poll(() => waiting.size, PATIENTLY).toBe(1);

    command.kill("SIGINT");
    expect(await command).toMatchObject({
      signal: "SIGINT",
      stderr: expect.stringContaining("Ctrl-C cancels"),
    });
    expect((await read("changes")).rows).toEqual([]);
  });
});

test("the backdrop is replaced only when all four layers have arrived", async () => {
  const layer = (properties) => [feature(properties, square(spot(0)))];
  const { run, publisher } = await withPublisher({
    karre_oversigtskort: layer({ objekt_type: "Karré" }),
    vand_oversigtskort: layer({ objekt_type: "Hav" }),
    park_groent_omr_oversigtskort: layer({ objekt_type: "Park" }),
  });
  await expect(run("copenhagen-backdrop")).rejects.toThrow("bydel");
  publisher.layers.bydel = layer({ bydel_nr: 1, navn: "Midtby" });
  expect(effects(await run("copenhagen-backdrop"))).toEqual({ added: 4 });
});

test("a source with no known address asks for a file", async () => {
  const { run, publisher } = await withPublisher();
  await expect(run("vejle")).rejects.toThrow("needs a file");
  expect(publisher.queries).toEqual([]);
});
