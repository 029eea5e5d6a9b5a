import { movedBy } from "@kvarter/core";
import { expect, test } from "vitest";
import { onBothDatabases } from "../../../test/support/databases.ts";
import { feature, point, spot, square } from "../../../test/support/publisher-files.ts";
import { isAbroad } from "../../src/importers/abroad.ts";
import { caseFile, driverView, effects, importer, skipCounts } from "../support/importing.ts";

const mapping = { municipality: "Prøveby", nameProperty: "navn", signTextProperty: "skilt" };
const RØNNE = { lat: 55.1, lng: 14.702 };

onBothDatabases("a town's own file", (engine) => {
  test("is filtered, gives payment codes and car parks, and is saved as a source", async () => {
    const { run, stored, deps } = await importer(engine);
    const features = [
      feature(
        { navn: "Torvet", skilt: "10 kr/time", status: "i drift", app: "4711" },
        square(spot(0)),
      ),
      feature({ navn: "Havnen", skilt: "8 kr/time", status: "i drift" }, square(spot(1))),
      feature({ navn: "Nedlagt", skilt: "1 time", status: "nedlagt" }, square(spot(2))),
      feature(
        { navn: "P-huset", skilt: "2 timer", status: "i drift", antal: 80, etager: 3 },
        point(spot(3)),
      ),
    ];
    const full = {
      ...mapping,
      layer: "Pladser",
      codeProperty: "app",
      code: "5000",
      capacityProperty: "antal",
      filter: { property: "status", values: ["i drift"] },
    };
    await run("geojson", features, { mapping: full, dryRun: true });
    expect(await deps.savedSources.list()).toEqual([]);

    const report = await run("geojson", features, { mapping: full });
    expect([skipCounts(report), report.unread]).toEqual([{ filtered_out: 1 }, ["etager"]]);
    expect(await stored()).toMatchObject({
      zones: [{ code: "4711" }, { code: "5000" }],
      privateCarParks: [{ name: "P-huset", capacity: 80, rules: [{ maxMinutes: 120 }] }],
    });

    features[3].geometry = point(movedBy(spot(3), 30, 0));
    const saved = { mapping: await deps.savedSources.mappingOf("Prøveby pladser") };
    expect(effects(await run("geojson", features, saved))).toEqual({ changed: 1, unchanged: 2 });
    await deps.savedSources.forget("proeveby-pladser");
    await expect(deps.savedSources.mappingOf("Prøveby pladser")).rejects.toThrow("Saved: none");
  });

  test.each([
    ["zone", square],
    ["carPark", point],
  ])("that is numbered anew leaves staff's edit on its own %s", async (type, shape) => {
    const { run, edit } = await importer(engine);
    const numbered = (...spots) =>
      spots.map((n, at) =>
        feature({ nr: at + 1, navn: `Plads ${n}`, skilt: "2 timer" }, shape(spot(n))),
      );
    const byNumber = { mapping: { ...mapping, idProperty: "nr" } };
    await run("geojson", numbered(1, 2, 3), byNumber);
    await edit(type, "proeveby-zones-2", { name: "Torvet" });

    const shifted = numbered(0, 1, 2, 3);
    const report = await run("geojson", shifted, byNumber);
    expect(effects(report)).toEqual({ added: 1, kept: 1, unchanged: 2 });
    expect(report.kept.items[0].differences).toEqual([
      { field: "name", before: "Plads 2", after: "Torvet" },
    ]);
    expect(effects(await run("geojson", shifted, byNumber))).toEqual({ kept: 1, unchanged: 3 });
  });

  test("keeps its zones with an operator that staff have renamed", async () => {
    const { run, edit } = await importer(engine);
    const file = caseFile("bornholm-old-crs.geojson");
    await run("geojson", file, { mapping });
    await edit("operator", "proeveby-kommune", { name: "Byens Parkering" });
    expect(await run("geojson", file, { mapping })).toMatchObject({ unchanged: 1, changeId: null });
  });

  test("lands in Rønne however its system is spelt, and is refused from Sweden", async () => {
    const { run, ask } = await importer(engine);
    const bornholm = JSON.parse(caseFile("bornholm-old-crs.geojson"));
    const withCrs = (crs) => run("geojson", JSON.stringify({ ...bornholm, crs }), { mapping });
    await withCrs(bornholm.crs);
    expect(await ask(RØNNE)).toMatchObject({ maxMinutes: 120 });
    for (const crs of [
      "EPSG:25833",
      { type: "OGC", properties: { urn: "urn:ogc:def:crs:EPSG::25833" } },
      { type: "link", properties: { href: "ref/epsg/25833/proj4/" } },
    ]) {
      expect(effects(await withCrs(crs))).toEqual({ unchanged: 1 });
    }
    await expect(withCrs({ wkt: "…" })).rejects.toMatchObject({
      fields: { file: "unknown_projection" },
    });
    await expect(run("geojson", caseFile("refused-sweden.geojson"), { mapping })).rejects.toThrow(
      "outside Denmark",
    );
  });
});

test.each([
  ["Helsingør's ferry port", 56.033, 12.617, false],
  ["Nordhavn", 55.722, 12.62, false],
  ["Christiansø", 55.32, 15.188, false],
  ["Kruså at the border", 54.841, 9.403, false],
  ["Helsingborg's ferry port", 56.043, 12.69, true],
  ["Malmö's harbour", 55.618, 12.985, true],
  ["Flensburg", 54.785, 9.436, true],
  ["Puttgarden", 54.502, 11.228, true],
])("%s at %f, %f is abroad: %s", (_, lat, lng, abroad) => {
  expect(isAbroad({ lat, lng })).toBe(abroad);
});

test("a file of points needs no terms, and a neighbour with the same name is another car park", async () => {
  const { run } = await importer();
  const points = { mapping: { municipality: "Prøveby", nameProperty: "navn" } };
  const report = await run("geojson", [feature({ navn: "P-huset" }, point(spot(0)))], points);
  expect(report.added.items).toMatchObject([{ type: "carPark", name: "P-huset" }]);
  const both = [movedBy(spot(0), 80, 0), spot(0)].map((at) =>
    feature({ navn: "P-huset" }, point(at)),
  );
  expect(effects(await run("geojson", both, points))).toEqual({ added: 1, unchanged: 1 });
  expect(skipCounts(await run("geojson", [...both, both[0]], points))).toEqual({ repeated_id: 1 });
});

test("a long line is a strip from end to end, around its bends too", async () => {
  const { run, stored } = await importer();
  const corners = Array.from({ length: 1000 }, (_, n) => movedBy(spot(0), -10 * n, (n % 2) * 10));
  const line = { type: "LineString", coordinates: corners.map(({ lat, lng }) => [lng, lat]) };
  await run("geojson", [feature({ navn: "Vejen", skilt: "1 time" }, line)], { mapping });
  const ask = driverView(await stored());
  const outsideBends = (meters) =>
    corners
      .slice(1, -1)
      .filter((corner, n) => ask(movedBy(corner, 0, n % 2 ? -meters : meters)).zone);
  expect([outsideBends(2).length, outsideBends(5).length]).toEqual([998, 0]);
});
