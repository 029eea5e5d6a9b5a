import { expect, test } from "vitest";
import { TOWN_SPOTS } from "../../dev/town-spots.ts";
import { mapFileOf, streetMap } from "../support/map-file.ts";
import { addZone, drawSquare, openConsole } from "./support/console.ts";
import { drawnZones, findMap, moveMap } from "./support/map.ts";
import {
  expectAccessible,
  expectNoText,
  expectText,
  inChromium,
  press,
} from "./support/product.ts";

const A_FIELD_ON_FUNEN = { lat: 55.21, lng: 10.45 };

async function expectDrawn(page, layer) {
  await page.waitForFunction(
    ([map, layer]) => map.getLayer(layer) && map.queryRenderedFeatures({ layers: [layer] }).length,
    [await findMap(page), layer],
  );
}

/** Leaves the map's requests unanswered, until `release` is called. */
function hangingMapServer() {
  const { promise, resolve } = Promise.withResolvers();
  const hold = (page) => page.route("**/map/**", (route) => promise.then(() => route.continue()));
  return { hold, release: resolve };
}

inChromium("the street map from a map file", (product) => {
  test("zones are drawn while its server hangs, and streets follow when it answers", async () => {
    const server = hangingMapServer();
    const page = await product.openPhone({ position: TOWN_SPOTS.Aarhus, before: server.hold });
    const zones = await drawnZones(page, "highlights");
    await expectText(page, "Waiting for the map");

    server.release();
    await expectDrawn(page, "tiles-streets");
    await expectNoText(page, "Waiting for the map");
    expect(await drawnZones(page, "highlights")).toEqual(zones);
  });

  test("tiles and layers that failed are asked for again", async () => {
    const parts = /\/map\/(tiles|layers)\//;
    const before = (page) => page.route(parts, (route) => route.abort());
    const page = await product.openPhone({ position: A_FIELD_ON_FUNEN, before });
    await expectText(page, "Waiting for the map");

    await page.unroute(parts);
    await expectDrawn(page, "tiles-streets");
    await expectDrawn(page, "coast-land");
  });

  test("an editor in Odense gets streets, under an outline drawn before they came", async () => {
    const { path } = await addZone(product, "Flakhaven", TOWN_SPOTS.Odense);
    const { page } = await openConsole(product, "/operators");
    const server = hangingMapServer();
    await server.hold(page);
    await page.goto(`/console${path}`);
    await drawSquare(page, "Cut hole", 40);
    await press(page, "Reshape");
    await expectDrawn(page, "td-polygon");

    server.release();
    await expectDrawn(page, "coast-land");
    await expectDrawn(page, "td-polygon");
    await moveMap(page, TOWN_SPOTS.Odense, 14);
    await expectDrawn(page, "tiles-street-names");
  });
});

inChromium(
  "a map file whose streets have no names",
  (product) => {
    test("gets the grid where they only graze the view, and a note that goes on a jump", async () => {
      const betweenStreets = { lat: 55.20082, lng: 10.45349 };
      const page = await product.openPhone({ position: betweenStreets });
      await expectText(page, "No street map here");
      await expectDrawn(page, "tiles-streets");
      await expectDrawn(page, "grid");

      await moveMap(page, { lat: 55.19768, lng: 10.448 }, 14);
      await expectText(page, "No street names here");

      // A map that is never idle, as while tiles keep coming, is not looked at again.
      await (await findMap(page)).evaluate((map) => void (map.repaint = true));
      await moveMap(page, TOWN_SPOTS.Aarhus, 14);
      await expectNoText(page, "No street names here");
    });
  },
  { env: () => ({ KVARTER_MAP_FILE: mapFileOf(streetMap({ streetName: "" })) }) },
);

inChromium(
  "the map with no map file",
  (product) => {
    test("keeps room for each label among its names", async () => {
      await expectDrawn(await product.openPhone(), "clearings");
    });

    test("gives the nearest town and a scale, until the sketch's streets are in view", async () => {
      const page = await product.openPhone({ position: A_FIELD_ON_FUNEN });
      await expectText(page, "No street map here");
      await expectText(page, /^Ringe · 3\.\d km$/);
      await expectText(page, /^\d+ m$/);
      await expectAccessible(page);

      await moveMap(page, TOWN_SPOTS.Odense, 14.2);
      await expectDrawn(page, "sketch-street-names");
      await expectNoText(page, "No street map here");
    });
  },
  { env: () => ({ KVARTER_MAP_FILE: "" }) },
);
