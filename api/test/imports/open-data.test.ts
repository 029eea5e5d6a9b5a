import { readFileSync } from "node:fs";
import path from "node:path";
import { Timeline, attachRules } from "@kvarter/core";
import { expect, test } from "vitest";
import { onOpenData } from "../../../test/support/open-data.ts";
import { importOpenDataFolder } from "../../src/importers/open-data-folder.ts";
import { driverView, effects, importer, tuesday } from "../support/importing.ts";

onOpenData("the publishers' real files", (folder) => {
  const read = (name) => readFileSync(path.join(folder, `${name}.geojson`));
  let everything;

  async function imported() {
    if (everything) return everything;
    const { deps, stored } = await importer();
    await importOpenDataFolder(deps, folder);
    const catalogue = await stored();
    const again = await importOpenDataFolder(deps, folder);
    return (everything = { catalogue, again, ask: driverView(catalogue) });
  }

  test("Copenhagen has 25 zones, of which March to June changes three", async () => {
    const { run } = await importer();
    expect(effects(await run("copenhagen-zones", read("copenhagen/zones-2026-03")))).toEqual({
      added: 25,
    });
    const june = await run("copenhagen-zones", read("copenhagen/zones"));
    expect(effects(june)).toEqual({ changed: 3, unchanged: 22 });
    expect(june.changed.items.map(({ id }) => id).sort()).toEqual(["cph-20", "cph-502", "cph-671"]);
  });

  test("all twelve import, and a second time changes nothing", async () => {
    const { again } = await imported();
    expect(again.map((report) => Object.keys(effects(report)))).toEqual(
      Array(12).fill(["unchanged"]),
    );
  });

  test.each([
    [55.6761, 12.5683, "Rød"],
    [55.69, 12.553, "Blå"],
    [55.668, 12.5595, "Grøn"],
    [55.703, 12.548, "Gul"],
    [55.667581, 12.560836, "HK"],
    [55.6875, 12.4915, "VL"],
    [55.6786, 12.5333, "2000"],
  ])("%d, %d is in %s alone", async (lat, lng, code) => {
    const { zone, zoneIds } = (await imported()).ask({ lat, lng });
    expect([zone.code, zoneIds.length]).toEqual([code, 1]);
  });

  test("prices and costs", async () => {
    const { ask } = await imported();
    const [townHall, frederiksberg] = [
      { lat: 55.6761, lng: 12.5683 },
      { lat: 55.6786, lng: 12.5333 },
    ];
    expect(ask(townHall)).toMatchObject({
      pricePerHourDkk: 47,
      until: "2027-01-12T18:00:00+01:00",
      zone: { name: "Rød zone", operatorId: "kk" },
    });
    expect(ask(townHall, { at: tuesday("17:00"), stayMinutes: 16 * 60 }).costDkk).toBe(238);
    expect(ask(frederiksberg, { stayMinutes: 180 }).costDkk).toBe(46);
    expect(ask(frederiksberg, { stayMinutes: 480 }).costDkk).toBe(130);
  });

  test("Amagerbrogade is banned until noon, and then limited to an hour", async () => {
    const { ask } = await imported();
    const kerb = { lat: 55.645073, lng: 12.614802 };
    expect(ask(kerb)).toMatchObject({
      status: "no_parking",
      until: "2027-01-12T12:00:00+01:00",
      zone: { name: "Amagerbrogade" },
    });
    expect(ask(kerb, { at: tuesday("13:00") })).toMatchObject({
      status: "time_limited",
      maxMinutes: 60,
    });
  });

  test("three sign texts are left unread", async () => {
    const { zones } = (await imported()).catalogue;
    const gaps = zones.filter(({ id }) => !id.startsWith("osm")).flatMap((zone) => zone.gaps ?? []);
    const unread = gaps.filter(({ reason }) => reason === "unread_text").map(({ text }) => text);
    expect(new Set(unread)).toEqual(
      new Set(["8-17", "Følg skiltning", "Kræver P-tilladelse i dagtimerne"]),
    );
    expect(gaps.filter(({ reason }) => reason === "hours_conflict")).toHaveLength(21);
  });

  test("no lot in Vejle with an unknown fee is ever free", async () => {
    const { run, stored } = await importer();
    const { features } = JSON.parse(read("vejle/zones"));
    await run(
      "vejle",
      features.filter(({ properties }) => properties.afgift === null),
    );
    const lots = attachRules(await stored());
    const periods = lots.flatMap((lot) => [...new Timeline([lot]).periods(tuesday())]);
    expect(lots).toHaveLength(29);
    expect(periods.filter(({ terms }) => terms.status === "free")).toEqual([]);
  });

  test("OpenStreetMap doubles none of the city's car parks that it knows by name", async () => {
    const names = (await imported()).catalogue.privateCarParks.map(({ name }) => name);
    for (const name of [/Israels Plads/, /Borgergade/, /DGI/, /Illum/]) {
      expect(
        names.filter((it) => name.test(it)),
        String(name),
      ).toHaveLength(1);
    }
    expect(names.filter((name) => name.includes("Adelgade"))).toHaveLength(2);
  });
});
