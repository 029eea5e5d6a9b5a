import { movedBy } from "@kvarter/core";
import { expect, test } from "vitest";
import { scratchFile } from "../../../test/support/databases.ts";
import { spot } from "../../../test/support/publisher-files.ts";
import { Refusal } from "../../src/errors.ts";
import { fileAt } from "../../src/importers/files/on-disk.ts";
import { effects, importer, skipCounts } from "../support/importing.ts";
import { pbfBlocks, pbfOf } from "../support/osm-pbf.ts";

const at = (east, north) => movedBy(spot(0), east, north);
const LOT = { amenity: "parking" };
/** Real node ids have outgrown 32 bits. */
const FIRST_NODE = 12_000_000_000;

/** A lot, a bent street, a lot in two pieces with a hole, an entrance, and a house. */
function town() {
  const nodes = new Map();
  const way = (id, tags, corners) => ({
    type: "way",
    id,
    tags,
    nodes: corners.split(" ").map((corner) => {
      const node = {
        type: "node",
        id: FIRST_NODE + nodes.size,
        ...at(...corner.split(",").map(Number)),
      };
      return (nodes.get(corner) ?? nodes.set(corner, node).get(corner)).id;
    }),
  });
  const ways = [
    way(1, { ...LOT, name: "Torvet på Søen", maxstay: "2 hours" }, "0,0 30,0 30,30 0,30 0,0"),
    way(2, { highway: "service", "parking:right:restriction": "no_parking" }, "100,0 150,0 150,50"),
    way(3, {}, "200,0 260,0 260,60"),
    way(4, {}, "200,0 200,60 260,60"),
    way(5, {}, "220,20 240,20 240,40 220,40 220,20"),
    way(6, {}, "300,0 320,0 320,20 300,0"),
    way(7, { building: "yes" }, "400,0 420,0 420,20 400,0"),
  ];
  return [
    {
      type: "node",
      id: 1,
      tags: { ...LOT, parking: "underground", capacity: "80" },
      ...at(-99, 0),
    },
    ...nodes.values(),
    ...ways,
    {
      type: "relation",
      id: 1,
      tags: { ...LOT, type: "multipolygon", fee: "yes" },
      ways: [5, 3, 6, 4],
    },
  ];
}

test.each([
  ["as Geofabrik writes it", pbfOf(town())],
  ["that is not packed", pbfOf(town(), { packing: 1 })],
  ["in the opposite order", pbfOf(town().reverse(), { sorted: false })],
])("a file %s gives lots, street sides and car parks", async (_how, file) => {
  const { run, ask, stored } = await importer();
  expect(effects(await run("osm", file))).toEqual({ added: 4 });
  const statuses = {
    time_limited: ["15,15"],
    no_parking: ["125,-1", "125,-7.5", "153,-3", "157,25"],
    paid: ["210,50", "250,10", "315,5"],
    no_data: ["125,1", "125,-9", "146,25", "230,30", "415,5"],
  };
  for (const [status, points] of Object.entries(statuses)) {
    for (const point of points) {
      expect((await ask(at(...point.split(",").map(Number)))).status, point).toBe(status);
    }
  }
  const source = { licence: "ODbL", outlineDate: "2026-12-08", unconfirmed: true };
  expect((await ask(at(15, 15))).zone).toMatchObject({ name: "Torvet på Søen", source });
  expect((await stored()).privateCarParks).toMatchObject([
    { id: "osm-node-1", capacity: 80, source },
  ]);
  expect(effects(await run("osm", file))).toEqual({ unchanged: 4 });
});

test("a file on disk is read in pieces, with progress", async () => {
  const { deps } = await importer();
  const houses = Array.from({ length: 100_000 }, (_, n) => ({
    type: "node",
    id: n + 2,
    ...at(n % 97, 0),
  }));
  const file = scratchFile(pbfOf(town().toSpliced(1, 0, ...houses)));
  const said = [];
  const request = { source: "osm", actor: "test", onProgress: (message) => said.push(message) };
  const report = await deps.importer.run({ ...request, ...(await fileAt(file, "osm")) });
  expect(effects(report)).toEqual({ added: 4 });
  expect(said).toContain("Reading the file: 50%");
});

test("a bad object is skipped and counted, and the record that it had stays", async () => {
  const { run, stored } = await importer();
  await run("osm", pbfOf(town()));
  const before = await stored();
  const withoutCorner = town().filter(({ id }) => id !== FIRST_NODE + 1);
  const withOpenRing = town().map((it) => (it.ways ? { ...it, ways: [3, 5] } : it));
  const withoutMember = town().filter(({ type, id }) => type !== "way" || id !== 4);
  const abroad = town().map((it) => (it.tags?.capacity ? { ...it, lat: 48 } : it));
  for (const objects of [withoutCorner, withOpenRing, withoutMember, abroad]) {
    const report = await run("osm", pbfOf(objects));
    expect(effects(report)).toEqual({ unchanged: 3 });
    const flaw = objects === abroad ? "outside_denmark" : "no_shape";
    expect(skipCounts(report)).toEqual({ [flaw]: 1, no_rule_of_its_own: 1 });
  }
  expect(await stored()).toEqual(before);
});

test("a cut, damaged or foreign file is refused with the cause, and changes nothing", async () => {
  const { run, stored } = await importer();
  const whole = pbfOf(town());
  await run("osm", whole);
  const before = await stored();
  let reached = 0;
  const blockEnds = new Set(pbfBlocks(town()).map((block) => (reached += block.length)));
  const cuts = [...whole.keys()].filter((length) => length > 0 && !blockEnds.has(length));
  const files = [
    ...cuts.map((length) => ["truncated", whole.subarray(0, length)]),
    ["damaged", whole.with(-9, whole.at(-9) ^ 0xff)],
    ["damaged", Buffer.concat([whole, Buffer.from("<html>Bad gateway</html>")])],
    ["unsupported_pbf", pbfOf(town(), { packing: 7 })],
    ["unsupported_pbf", pbfOf(town(), { needs: ["HistoricalInformation"] })],
    ["wrong_layer", pbfOf(town().map((it) => ({ ...it, tags: {} })))],
    ["not_json", '<?xml version="1.0"?><osm/>'],
    ["not_osm", Buffer.from("PMTiles\x03\x7f\0\0\0")],
    ["empty", ""],
  ];
  for (const [fault, file] of files) {
    await expect(run("osm", file), `${file.length} bytes`).rejects.toMatchObject({
      fields: { file: fault },
    });
  }
  // Cut after its last node or way it is a valid file, but one that would remove too much.
  for (const length of [...blockEnds].slice(0, -1)) {
    await expect(run("osm", whole.subarray(0, length))).rejects.toBeInstanceOf(Refusal);
  }
  await expect(run("osm", whole, { maxFeatures: 3 })).rejects.toMatchObject({ code: "too_large" });
  expect(await stored()).toEqual(before);
});

test("a file that is cut between two full blocks is refused on a first import too", async () => {
  const { run } = await importer();
  const many = (object) => Array.from({ length: 9000 }, (_, n) => ({ ...object, id: n + 100 }));
  const objects = town()
    .toSpliced(-1, 0, ...many({ type: "way", nodes: [100, 101] }))
    .toSpliced(1, 0, ...many({ type: "node", ...at(0, 0) }));
  const blocks = [...pbfBlocks(objects)];
  await expect(run("osm", Buffer.concat(blocks.slice(0, 2)))).rejects.toThrow("among its nodes");
  await expect(run("osm", Buffer.concat(blocks.slice(0, 4)))).rejects.toThrow("among its ways");
  expect(effects(await run("osm", Buffer.concat(blocks)))).toEqual({ added: 4 });
});
