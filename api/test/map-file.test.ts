import { ZONE_SLOTS } from "@kvarter/core";
import { describe, expect, test } from "vitest";
import { scratchFolder } from "../../test/support/databases.ts";
import { mapFileOf, streetMap, streetTile } from "../../test/support/map-file.ts";
import { openMapFile } from "../src/backdrop/map-file.ts";
import { importLayer } from "./support/importing.ts";
import { serverForSuite } from "./support/server.ts";

describe("a server with a map file", () => {
  const server = serverForSuite("SQLite", { env: { KVARTER_MAP_FILE: mapFileOf() } });
  const style = async () => (await server.anyone.get("/map/style.json")).body;

  test("sends its tiles as they are packed, to be kept for a day", async () => {
    const { tiles } = (await style()).sources;
    expect(tiles).toMatchObject({ maxzoom: 14, bounds: [8, 54, 16, 58] });
    const response = await fetch(
      server.url + tiles.tiles[0].replace("{z}/{x}/{y}", "14/8664/5150"),
    );
    expect(Object.fromEntries(response.headers)).toMatchObject({
      "content-type": "application/vnd.mapbox-vector-tile",
      "content-encoding": "gzip",
      "cache-control": "public, max-age=86400",
    });
    expect(Buffer.from(await response.arrayBuffer())).toEqual(streetTile());
  });

  test.each([
    ["15/1/1", 200],
    ["2/4/0", 404],
    ["30/0/0", 400],
    ["2/-1/0", 400],
  ])("answers the tile %s, which it does not have, with %i", async (tile, status) => {
    expect((await server.anyone.get(`/map/tiles/${tile}`)).status).toBe(status);
  });

  test("has zones' fills lie over buildings, and under water, streets and names", async () => {
    const order = [
      "tiles-buildings",
      ZONE_SLOTS.fills,
      "tiles-water",
      "tiles-streets",
      ZONE_SLOTS.lines,
      "tiles-street-names",
    ];
    const ids = (await style()).layers.map(({ id }) => id);
    expect(ids.filter((id) => order.includes(id))).toEqual(order);
  });

  test("does not draw Copenhagen's imported layers over the file's", async () => {
    await importLayer(server.deps, "blocks", []);
    expect(Object.keys((await style()).sources)).toEqual(["coast", "names", "tiles"]);
  });
});

test.each([
  ["empty", () => mapFileOf(Buffer.alloc(0)), "It is not a PMTiles file"],
  ["a web page", () => mapFileOf("<!doctype html>Not found"), "It is not a PMTiles file"],
  ["cut in its header", () => mapFileOf(streetMap().subarray(0, 20)), "cut short, at 20 of"],
  ["cut in its last tile", () => mapFileOf(streetMap().subarray(0, -1)), "It is cut short"],
  ["of pictures", () => mapFileOf(streetMap({ tileType: 2 })), "not MVT vector tiles"],
  ["in another schema", () => mapFileOf(streetMap({ layers: ["transportation"] })), "Protomaps"],
  ["missing", () => `${scratchFolder()}/none.pmtiles`, "no such file"],
])("a map file that is %s is refused with the cause", async (_, file, cause) => {
  await expect(openMapFile(file())).rejects.toThrow(cause);
});
