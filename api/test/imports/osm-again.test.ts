import { expect, test } from "vitest";
import { onBothDatabases } from "../../../test/support/databases.ts";
import { feature, fileOf, spot, square } from "../../../test/support/publisher-files.ts";
import { reportLines } from "../../src/importers/report-words.ts";
import { effects, importer } from "../support/importing.ts";

const lots = (tags) =>
  [0, 1, 2, 3].map((n) =>
    feature({ "@id": `way/${n}`, amenity: "parking", ...tags }, square(spot(n), 20)),
  );

const idsOf = (records) => records.map(({ id }) => id).sort();

onBothDatabases("a place that changes its type", (engine) => {
  test("from car park to zone is no removal, and staff's work stands", async () => {
    const { deps, run, stored, ask, edit, remove } = await importer(engine);
    await run("osm", lots({ parking: "rooftop" }));
    await edit("carPark", "osm-way-1", { name: "Torvet", pricePerHourDkk: 12 });
    await edit("carPark", "osm-way-2", { entryMethod: "camera" });
    await remove("carPark", "osm-way-3");
    const before = await stored();

    const report = await run("osm", lots({ fee: "no" }));
    expect(effects(report)).toEqual({ changed: 3, kept: 3 });
    const after = await stored();
    expect(idsOf(after.zones)).toEqual(["osm-way-0", "osm-way-1", "osm-way-2"]);
    // A zone has no entry method, so that car park stays.
    expect(after.privateCarParks).toMatchObject([{ id: "osm-way-2", entryMethod: "camera" }]);
    expect(await ask(spot(1))).toMatchObject({
      pricePerHourDkk: 12,
      zone: { name: "Torvet", kind: "paid" },
    });

    expect((await run("osm", lots({ fee: "no" }))).changeId).toBeNull();
    await deps.history.undo("editor", report.changeId);
    const undone = await stored();
    expect([undone.zones, idsOf(undone.privateCarParks)]).toEqual([
      [],
      idsOf(before.privateCarParks),
    ]);
  });

  test("from zone to car park keeps staff's ban", async () => {
    const { run, stored, edit } = await importer(engine);
    await run("osm", lots({}));
    const rules = [{ days: [6], start: "06:00", end: "14:00" }];
    await edit("zone", "osm-way-1", { kind: "no_parking", rules });
    expect(effects(await run("osm", lots({ parking: "underground" })))).toEqual({
      changed: 4,
      kept: 1,
    });
    const { zones, privateCarParks } = await stored();
    expect(zones).toEqual([]);
    expect(privateCarParks.flatMap((it) => it.rules)).toMatchObject([
      { ...rules[0], noParking: true },
    ]);
  });
});

test("a newer file gives an unchanged place its date only once a year", async () => {
  const { run } = await importer();
  const from = (timestamp, features = lots({})) => run("osm", fileOf(features, { timestamp }));
  await from("2026-05-01T00:00:00Z");
  const oneChanged = lots({}).with(0, lots({ fee: "yes" })[0]);
  expect(effects(await from("2026-06-01T00:00:00Z", oneChanged))).toEqual({
    changed: 1,
    unchanged: 3,
  });
  expect(effects(await from("2027-01-01T00:00:00Z", oneChanged))).toEqual({ changed: 4 });
});

test("the report counts and quotes what was not understood", async () => {
  const { run } = await importer();
  const odd = lots({ parking: "rooftop", "maxstay:conditional": "no @ SH" })[0];
  expect(reportLines(await run("osm", lots({ fee: "no" }).with(0, odd))).slice(-2)).toEqual([
    "Not understood, and shown to drivers as it stands: 1",
    "  osm-way-0: no limit (SH)",
  ]);
});
