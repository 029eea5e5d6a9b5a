import { expect, test } from "vitest";
import { onBothDatabases } from "../../test/support/databases.ts";
import { importLayer } from "./support/importing.ts";
import { serverForSuite } from "./support/server.ts";

const lake = (lng) => ({
  properties: { name: "Lake", owner: "left out" },
  geometry: {
    type: "Polygon",
    coordinates: [
      [
        [lng, 55],
        [12.2, 55],
        [12.2, 55.1],
        [lng, 55],
      ],
    ],
  },
});

onBothDatabases("the map backdrop", (engine) => {
  const server = serverForSuite(engine);
  const style = async () => (await server.anyone.get("/map/style.json?theme=light")).body;

  test("draws the coast and names from our own server before anything is imported", async () => {
    const { sources, layers } = await style();
    expect(Object.keys(sources)).toEqual(["coast", "names"]);
    expect(layers.filter(({ source }) => source && !sources[source])).toEqual([]);
    for (const { data } of Object.values(sources)) {
      expect((await server.anyone.get(data)).body.features.length).toBeGreaterThan(0);
    }
    expect((await server.anyone.get("/map/layers/water")).status).toBe(404);
  });

  test("is credited in the reader's language", async () => {
    const { body } = await server.anyone.get("/map/style.json?language=da");
    expect(body.sources.coast.attribution).toBe("© OpenStreetMap-bidragydere");
  });

  test("gives a changed layer a new address, so that no browser keeps the old one", async () => {
    await importLayer(server.deps, "water", [lake(12)]);
    const before = (await style()).sources.water.data;
    await importLayer(server.deps, "water", [lake(12.1234567)]);
    const after = (await style()).sources.water.data;

    expect(after).not.toBe(before);
    const [{ properties, geometry }] = (await server.anyone.get(after)).body.features;
    expect([properties, geometry.coordinates[0][0]]).toEqual([{ name: "Lake" }, [12.12346, 55]]);
  });
});

onBothDatabases("a self-hosted map style", (engine) => {
  const KVARTER_MAP_STYLE_URL = "https://maps.example/style.json";
  const server = serverForSuite(engine, { env: { KVARTER_MAP_STYLE_URL } });

  test("takes the backdrop's place", async () => {
    const response = await fetch(`${server.url}/map/style.json`, { redirect: "manual" });
    expect(response.headers.get("location")).toBe(KVARTER_MAP_STYLE_URL);
  });
});
