import { movedBy } from "@kvarter/core";
import { expect, test } from "vitest";
import { onBothDatabases } from "../../../test/support/databases.ts";
import {
  feature,
  fileOf,
  point,
  samplesBySource,
  spot,
  square,
} from "../../../test/support/publisher-files.ts";
import { AREAS, municipalityNamed } from "../../src/municipalities/register.ts";
import { bodyOf, openCatalogue } from "../support/catalogue.ts";
import { effects, importer, skipCounts } from "../support/importing.ts";

/** Frederiksberg's crosses itself in the middle, like a bow tie. */
function borders() {
  const [[a, , , d]] = square(spot(4), 400).coordinates;
  const [[, b, c]] = square(spot(4), 450).coordinates;
  return [
    feature({ kode: "0101", navn: "København" }, square(spot(0), 400)),
    feature(
      { KOMKODE: 147, KOMNAVN: "Frederiksberg Kommune" },
      { type: "Polygon", coordinates: [[a, c, b, d, a]] },
    ),
  ];
}

const PLACES = [
  square(spot(0), 20),
  square(movedBy(spot(4), -300, 0), 20),
  point(movedBy(spot(4), 300, 0)),
  point(movedBy(spot(0), 0, 600)),
  square(spot(30), 20),
].map((shape, n) => feature({ "@id": `way/${n}`, amenity: "parking" }, shape));

const municipalitiesIn = ({ zones, privateCarParks }) =>
  [...zones, ...privateCarParks]
    .sort((a, b) => a.id.localeCompare(b.id))
    .map((it) => it.municipality);

const LOCATED = ["København", "Frederiksberg", "Frederiksberg", "København", "Danmark"];

test("each has one name, however it is written", () => {
  expect(Object.values(AREAS).map(municipalityNamed)).toEqual(Object.values(AREAS));
  const written = [
    "Århus",
    " københavns kommune",
    "Bornholms Regionskommune",
    "Høje Taastrup",
    "Malmö",
  ];
  expect(written.map(municipalityNamed)).toEqual([
    "Aarhus",
    "København",
    "Bornholm",
    "Høje-Taastrup",
    undefined,
  ]);
});

onBothDatabases("municipalities", (engine) => {
  const files = { osm: PLACES, municipalities: borders() };

  test.each([
    ["osm", "municipalities"],
    ["municipalities", "osm"],
  ])("places in or just outside one get it when %s comes before %s", async (...sources) => {
    const { run, stored } = await importer(engine);
    for (const source of sources) await run(source, files[source]);
    expect(municipalitiesIn(await stored())).toEqual(LOCATED);
    for (const source of sources) expect((await run(source, files[source])).changeId).toBeNull();
  });

  test("staff see all 98 before and after the import, which they can undo", async () => {
    const { server, read, whole, undo } = await openCatalogue(engine);
    const run = (source, more) =>
      server.deps.importer.run({ source, file: fileOf(files[source]), actor: "test", ...more });
    await run("osm");
    await run("municipalities", { dryRun: true });
    const before = await read("municipalities");
    expect([before.rows.length, before.unplaced]).toEqual([98, 5]);
    expect(await read("municipality-outlines")).toEqual([]);

    const report = await run("municipalities");
    expect(effects(report)).toEqual({ added: 1, changed: 4 });
    const { rows, unplaced } = await read("municipalities");
    expect(unplaced).toBe(1);
    expect(rows.filter(({ bounds }) => bounds)).toMatchObject([
      { name: "Frederiksberg", zones: 1, unconfirmedZones: 1, carParks: 1 },
      { name: "København", zones: 1, unconfirmedZones: 1, carParks: 1 },
    ]);
    expect(await read("municipality-outlines")).toHaveLength(2);
    expect((await read("car-parks?municipality=Frederiksberg")).rows).toMatchObject([
      { id: "osm-way-2" },
    ]);

    await bodyOf(undo(report));
    expect(await read("municipalities")).toEqual(before);
    expect(municipalitiesIn(await whole())).not.toContain("København");
  });

  test("what staff draw or move gets its municipality, unless they name one", async () => {
    const { server, staff, publish, edit } = await openCatalogue(engine);
    await publish([]);
    await server.deps.importer.run({
      source: "municipalities",
      file: fileOf(borders()),
      actor: "test",
    });
    const drawn = {
      name: "Torvet",
      kind: "paid",
      operatorId: "town",
      polygon: square(spot(0), 20),
    };
    const saved = (more) => bodyOf(staff.post("/staff/zones", { ...drawn, ...more }));
    expect((await saved({})).municipality).toBe("København");
    expect((await saved({ municipality: " " })).municipality).toBe("København");
    expect((await saved({ municipality: "odense kommune" })).municipality).toBe("Odense");

    const garage = await bodyOf(
      staff.post("/staff/car-parks", { name: "P", operatorId: "town", location: spot(0) }),
    );
    const moved = await edit(`car-parks/${garage.id}`, { location: movedBy(spot(4), 300, 0) });
    expect([garage.municipality, moved.municipality]).toEqual(["København", "Frederiksberg"]);
  });
});

test("a bad border is skipped and keeps the one it had, and a foreign file is refused", async () => {
  const { run, stored } = await importer();
  const [good, second] = borders();
  await run("municipalities", [good, second]);
  const report = await run("municipalities", [good, { ...second, geometry: null }]);
  expect([effects(report), skipCounts(report)]).toEqual([{ unchanged: 1 }, { no_shape: 1 }]);

  const zones = [feature({ kommunekode: "0101", navn: "Rød" }, square(spot(0)))];
  for (const [fault, file] of [
    ["wrong_layer", zones],
    ["wrong_layer", samplesBySource().osm],
    ["truncated", fileOf(borders()).subarray(0, 200)],
  ]) {
    await expect(run("municipalities", file)).rejects.toMatchObject({ fields: { file: fault } });
  }
  await run("osm", PLACES);
  expect(municipalitiesIn(await stored())).toEqual(LOCATED);
});
