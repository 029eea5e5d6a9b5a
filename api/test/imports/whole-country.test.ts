import path from "node:path";
import { DAY_MS, PlaceIndex, Timeline, attachRules, cardFactsAt } from "@kvarter/core";
import { deepestPointOf, isUnconfirmed, partsOf } from "@kvarter/core";
import { phrasebook } from "@kvarter/phrasebook";
import { expect, test } from "vitest";
import { onOpenData } from "../../../test/support/open-data.ts";
import { fileAt } from "../../src/importers/files/on-disk.ts";
import { importOpenDataFolder } from "../../src/importers/open-data-folder.ts";
import { municipalityNamed } from "../../src/municipalities/register.ts";
import { effects, importer, tuesday } from "../support/importing.ts";

function wholeCountry(folder) {
  let imported;

  async function load() {
    const { deps, run, stored } = await importer();
    await importOpenDataFolder(deps, folder);
    const catalogue = await stored();
    const file = await fileAt(path.join(folder, "osm/denmark.osm.pbf"), "osm");
    const zones = attachRules(catalogue);
    return {
      again: await run("osm", undefined, file),
      places: [...zones, ...catalogue.privateCarParks].filter(isUnconfirmed),
      index: new PlaceIndex(zones),
      towns: new PlaceIndex(zones.filter((zone) => !isUnconfirmed(zone))),
    };
  }
  const country = () => (imported ??= load());

  async function cardAt(lat, lng, time) {
    const zones = (await country()).index.zonesAt({ lat, lng });
    return phrasebook("en").card(cardFactsAt(new Timeline(zones), tuesday(time)));
  }

  test(
    "has over 10,000 places in 95 municipalities, and a second import changes nothing",
    { timeout: 180_000 },
    async () => {
      const { places, again } = await country();
      expect(places.length).toBeGreaterThan(10_000);
      expect(
        new Set(places.flatMap(({ municipality = "" }) => municipalityNamed(municipality) ?? []))
          .size,
      ).toBeGreaterThanOrEqual(95);
      expect(effects(again)).toEqual({ unchanged: places.length });
    },
  );

  test("no point has lost a town's price, limit or ban, or become free", async () => {
    const { places, index, towns } = await country();
    const points = places
      .flatMap(({ polygon }) => (polygon ? partsOf(polygon) : []))
      .map(deepestPointOf);
    expect(points.filter((point) => towns.zonesAt(point).length > 0).length).toBeGreaterThan(500);
    const isLooser = (was, is) =>
      is.status !== "no_parking" &&
      (was.status === "no_parking" ||
        (is.status === "free" && was.status !== "free") ||
        (was.status === "paid" && (is.status !== "paid" || is.priceRule !== was.priceRule)) ||
        (is.maxMinutes ?? Infinity) > (was.maxMinutes ?? Infinity));
    const loosened = points.filter((point) => {
      const both = [towns, index].map((it) => new Timeline(it.zonesAt(point)));
      return both
        .flatMap((timeline) => [...timeline.periods(tuesday(), tuesday() + 7 * DAY_MS)])
        .some(({ start }) => isLooser(...both.map((timeline) => timeline.termsAt(start))));
    });
    expect(loosened).toEqual([]);
  });

  test("a lot in Aalborg is paid until 19:00, with credit and date", async () => {
    expect(await cardAt(57.044238, 9.912821)).toMatchObject({
      headline: "Paid until 19:00",
      figure: { value: expect.stringMatching(/^7\skr$/) },
      footnote: expect.stringContaining("© OpenStreetMap contributors, December 2025"),
    });
  });

  test("Hjarnøgade in Aarhus is banned on one side only", async () => {
    expect((await cardAt(56.161597, 10.201674)).status).toBe("no_parking");
    expect((await cardAt(56.161632, 10.201785)).status).not.toBe("no_parking");
  });

  test("a private lot on Amager is not free at night, as the street is", async () => {
    const lot = { lat: 55.65472, lng: 12.62053 };
    const street = new Timeline((await country()).towns.zonesAt(lot));
    expect(street.termsAt(tuesday("23:00")).status).toBe("free");
    expect(await cardAt(lot.lat, lot.lng, "23:00")).toMatchObject({
      headline: "Max 3 hours",
      footnote: expect.stringContaining("Private land"),
    });
  });
}

onOpenData("OpenStreetMap's file of the whole country", wholeCountry, { wholeCountry: true });
