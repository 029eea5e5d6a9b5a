import { mkdtempDisposable, readFile, truncate, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { MAX_UPLOAD_BYTES } from "@kvarter/core";
import { afterAll, expect, test } from "vitest";
import { startMockPublisher } from "../support/mock-publisher.ts";
import {
  copenhagenZones,
  feature,
  fileOf,
  samplesBySource,
  spot,
  square,
} from "../support/publisher-files.ts";
import { choose, inConsole, openConsole, panel } from "./support/console.ts";
import { expectAccessible, expectText, press } from "./support/product.ts";
import { field } from "./support/sign-in.ts";

let publisher;

async function env() {
  publisher = await startMockPublisher();
  return { COPENHAGEN_WFS_URL: publisher.url };
}

const upload = (page, name, buffer) =>
  page.getByLabel("File to import").setInputFiles({ name, buffer, mimeType: "text/plain" });

async function applyImport(page) {
  await press(page, "Apply the import");
  await expectText(page, "What was imported");
}

async function download(page, button) {
  const [file] = await Promise.all([page.waitForEvent("download"), press(page, button)]);
  return readFile(await file.path(), "utf8");
}

function suite(product) {
  afterAll(() => publisher?.close());

  test("the Blå day price is changed once, three zones follow, and a re-import keeps it", async () => {
    const { page, call } = await openConsole(product, "/import");
    const bluePrices = async () => {
      const { rows } = await call("GET", "/zones?q=Blå&municipality=København");
      return rows.map(({ rules }) => [
        rules[0].validFrom,
        ...new Set(rules.filter((it) => !it.validUntil).map((it) => it.pricePerHourDkk)),
      ]);
    };
    await upload(page, "zones.geojson", fileOf(copenhagenZones()));
    await press(page, "Added 6");
    await expectAccessible(page);
    await applyImport(page);

    await page.clock.install({ time: "2027-01-11T10:00:00+01:00" });
    await page.goto("/console/prices");
    await press(page, "Blå zone", "link");
    await field(page, "New price in place of 27 kr").fill("");
    await press(page, "Apply to 3 zones");
    await expectText(page, "Fill this in.");
    await field(page, "New price in place of 27 kr").fill("29,-");
    await expectText(panel(page, "What changes"), "29 kr/h");
    await expectAccessible(page);
    await press(page, "Apply to 3 zones");
    await expectText(page, "3 zones are updated");
    expect(await bluePrices()).toEqual(Array(3).fill(["2027-01-11", 29, 18, 6]));

    publisher.layers.p_zoner_kbh = copenhagenZones();
    publisher.layers.p_zoner_kbh[1].geometry = square(spot(1), 230);
    await press(page, "Import", "link");
    await press(page, "Update from the publisher");
    await press(page, "Changed 1");
    await press(page, "Kept 3");
    await applyImport(page);
    expect(await bluePrices()).toEqual(Array(3).fill(["2027-01-11", 29, 18, 6]));

    const phone = await product.openPhone({ position: spot(1) });
    await expectText(phone, "Blå zone");
    await expectText(phone, "29 kr");
  });

  test("a publisher that sends half its rows changes nothing, and staff are told why", async () => {
    const { page, call } = await openConsole(product, "/import");
    const before = await call("GET", "/changes");
    publisher.layers.p_zoner_kbh = copenhagenZones().slice(0, 4);
    publisher.tamper = (sent) => ({ ...sent, totalFeatures: 8 });
    await press(page, "Update from the publisher");
    await expectText(page, /^The publisher sent only part of its data/);
    publisher.tamper = (sent) => sent;

    await upload(page, "cut.geojson", fileOf(copenhagenZones()).subarray(0, 500));
    await expectText(page, /^The file is cut off/);

    await using folder = await mkdtempDisposable(path.join(tmpdir(), "kvarter-"));
    const huge = path.join(folder.path, "huge.geojson");
    await writeFile(huge, "");
    await truncate(huge, MAX_UPLOAD_BYTES + 1);
    await page.getByLabel("File to import").setInputFiles(huge);
    await expectText(page, "huge.geojson is 51 MB. A file can be at most 50 MB.");
    expect(await call("GET", "/changes")).toEqual(before);
  });

  test("a publisher that hangs is cancelled, during the review and while applying", async () => {
    const { page, call } = await openConsole(product, "/import?source=copenhagen-kerbs");
    const before = await call("GET", "/changes");
    publisher.layers.p_pladser = samplesBySource()["copenhagen-kerbs"];

    async function pressAndCancel(button) {
      const waiting = publisher.hang();
      await press(page, button);
      await expect.poll(() => waiting.size).toBe(1);
      await press(page, "Cancel the download");
      await expect.poll(() => waiting.size, { timeout: 30_000 }).toBe(0);
      publisher.tamper = (sent) => sent;
    }

    await pressAndCancel("Update from the publisher");
    await press(page, "Update from the publisher");
    await expectText(page, "Review before you apply");
    await pressAndCancel("Apply the import");
    await expectText(page, /^You cancelled it/);
    expect(await call("GET", "/changes")).toEqual(before);
  });

  test("a town's own file is read by its properties, and a zone is left out of a price change", async () => {
    const { page, call } = await openConsole(product, "/import?source=geojson");
    const lots = ["Nord", "Syd"].map((sted, n) =>
      feature({ sted, "takst.kode": "A.1" }, square({ lat: 57.05 - n / 100, lng: 9.92 })),
    );
    await upload(page, "aalborg.geojson", fileOf(lots));
    await field(page, "Municipality").fill("Aalborg");
    await page.getByLabel("Property with the name").selectOption("sted");
    await press(page, "Review the import");
    await expectText(page, "Choose a sign text, a tariff code or both.");
    await choose(page, "Property with a tariff code", "takst.kode (A.1)");
    await field(page, "A.1 · 2 zones").fill("20 kr/time 8-18");
    await upload(page, "aalborg-mended.geojson", fileOf(lots));
    await press(page, "Review the import");
    await press(page, "Added 2");
    await applyImport(page);
    await expectAccessible(page);

    await press(page, "Aalborg", "radio");
    await expectText(page, /^A saved source/);
    await upload(page, "aalborg-again.geojson", fileOf(lots));
    await expectText(page, "2 records are the same as before.");

    await press(page, "Another town's zones", "radio");
    await upload(page, "aalborg-second.geojson", fileOf(lots));
    await field(page, "Municipality").fill("aalborg");
    await expectText(page, "Aalborg is a source already");

    await press(page, "Prices", "link");
    await press(page, "Leave");
    await page
      .getByRole("row", { name: /Aalborg/ })
      .getByRole("link")
      .click();
    await field(page, "New price in place of 20 kr").fill("22");
    await press(page, "Syd", "checkbox");
    await press(page, "Apply to 1 zone");
    await expectText(page, "1 zone is updated");
    expect((await call("GET", "/zones?municipality=Aalborg&sort=name")).rows).toMatchObject([
      { name: "Nord", rules: [{ pricePerHourDkk: 22 }, { pricePerHourDkk: 20 }] },
      { name: "Syd", rules: [{ pricePerHourDkk: 20 }] },
    ]);
  });

  test("car parks come from a filled-in template, and a bad row is named by its number", async () => {
    const { page } = await openConsole(product, "/import?source=car-parks");
    const [headings] = (await download(page, "Download template")).split("\r\n");
    const row = (cells) =>
      headings
        .trim()
        .split(";")
        .map((heading) => cells[heading] ?? "")
        .join(";");
    const place = { lat: "55,4", lng: "10,38", operator: "Q-Park" };
    const rows = [
      row({ ...place, name: "=Kælderen" }),
      row({ ...place, name: "Loftet", lat: "nord" }),
    ];
    await upload(page, "loftet.csv", Buffer.from([headings, rows[1]].join("\r\n")));
    await expectText(page, "Nothing in the file could be used.");
    await expectText(page, "Latitude “nord” is not a clear number");
    await upload(page, "p-huse.csv", Buffer.from([headings, ...rows].join("\r\n")));
    await expectText(page, "1 entry has a fault and is skipped");
    await expectText(page, "Row 3 · Loftet");
    await press(page, "Added 1");
    await applyImport(page);
    expect(await download(page, "Export car parks (CSV)")).toContain("'=Kælderen");
  });

  test("a large removal is a deliberate choice, and is reviewed again when a colleague comes between", async () => {
    const lots = ["Torvet", "Havnen", "Banen"].map((sted, n) =>
      feature({ sted, afgift: "Uden P-afgift", limit: "Max 2 timer" }, square(spot(n + 10))),
    );
    await product.stack.deps.importer.run({
      source: "vejle",
      file: fileOf(lots),
      actor: "command line",
    });
    const { page, call } = await openConsole(product, "/import?source=vejle");
    const left = async () => (await call("GET", "/zones?municipality=Vejle")).rows;
    lots[0].properties.limit = "Max 1 time";
    await upload(page, "vejle.geojson", fileOf(lots.slice(0, 1)));
    await expectText(page, "This removes or replaces 2 of the 3 that the source gave before");
    await press(page, "Havnen");
    expect(await page.getByRole("button", { name: "Apply the import" }).isDisabled()).toBe(true);
    await press(page, "Changed 1");
    expect(await page.locator("del, ins").allInnerTexts()).toEqual(["Max 2 hours", "Max 1 hour"]);

    const banen = `/zones/${(await left())[0].id}`;
    await call("PUT", banen, { ...(await call("GET", banen)), note: "Målt op" });
    await press(page, "Yes, remove or replace 2", "checkbox");
    await press(page, "Apply the import");
    await press(page, "Review again");
    await press(page, "Yes, remove or replace 1", "checkbox");
    await applyImport(page);
    expect(await left()).toMatchObject([{ name: "Banen" }, { name: "Torvet" }]);
    await press(page, "Undo the import");
    await expectText(page, "The import is undone");
    await expect
      .poll(() => page.getByText("The import is applied").count(), { timeout: 5000 })
      .toBe(0);
    expect(await left()).toHaveLength(3);

    await call("POST", `/changes/${(await call("GET", "/changes")).rows[0].id}/undo`);
    await page.clock.setSystemTime(Date.now() + 60_000);
    await page.dispatchEvent("body", "visibilitychange");
    await expectText(page, "The import is applied");
  });

  test("a Danish editor assigns a sheet's columns, and declines a car park as the same one", async () => {
    const before = Buffer.from("navn;lat;lng\nGården;55,47;8,45");
    await product.stack.deps.importer.run({
      source: "car-parks",
      file: before,
      actor: "command line",
    });
    const { page, call } = await openConsole(product, "/import?source=car-parks", {
      locale: "da-DK",
    });
    const buffer = Buffer.from("Navn;Lat;Øst;Dag;Nat\nSøhuset;55,47;8,45;24 kr/time;8", "latin1");
    await page
      .getByLabel("Fil til import")
      .setInputFiles({ name: "p.csv", buffer, mimeType: "text/csv" });
    await expectText(page, /^Der blev ikke fundet en kolonne til Længdegrad/);
    await choose(page, "Øst", "Længdegrad");
    await choose(page, "Dag", "Pris pr. time");
    await expectText(page, "Ikke læst: Nat");
    await press(page, "Gården hedder nu Søhuset", "checkbox");
    await press(page, "Tilføjet 1");
    await expectAccessible(page);
    await press(page, "Gennemfør importen");
    await expectText(page, "Importens resultat");
    expect((await call("GET", "/car-parks?q=sohuset")).rows).toMatchObject([
      { pricePerHourDkk: 24 },
    ]);
    expect((await call("GET", "/car-parks?q=Gården")).rows).toContainEqual(
      expect.objectContaining({ name: "Gården" }),
    );
  });
}

inConsole("Prices and imports in the console", suite, { env });
