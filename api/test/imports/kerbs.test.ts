import { movedBy } from "@kvarter/core";
import { expect, test } from "vitest";
import {
  copenhagenZones,
  feature,
  kerbLine,
  spot,
  square,
} from "../../../test/support/publisher-files.ts";
import { importer, skipCounts, tuesday } from "../support/importing.ts";

const here = spot(0);
const kerb = (properties, id = 1) =>
  feature({ id, vejnavn: "Prøvegade", p_ordning: null, ...properties }, kerbLine(here));

// prettier-ignore
test.each([
  ["Handicap parkering", null, null, "disabled", "disabled"],
  ["Handicap parkering", "Tidsbegrænsning", "8-16", "disabled", "unknown"],
  ["Elbil-plads uden ladestandere", null, null, "electric", "electric"],
  ["El-Bil plads", "Tidsbegrænsning", "3 timer 8-19", "electric", "electric"],
  ["El-delebil-plads", null, null, "car_share", "car_share"],
  ["El-taxiholdeplads", null, null, "taxi", "taxi"],
  ["Taxiholdeplads", "Standsningsforbud", "7-11", "no_parking", "taxi"],
  [null, "Forbeholdt busser", "8-11", "bus", "unknown"],
  [null, "Erhvervspladser, nye", "7-17 reserveret til erhvervskøretøjer", "business", "free"],
  [null, "Parkeringsforbud", "7-18 (7-13)", "no_parking", "free"],
  [null, "Parkeringsforbud", "7-99", "no_parking", "no_parking"],
  ["3 timers restriktion", "Tidsbegrænsning", "8-19", "time_limited", "free"],
  [null, "Flere restriktioner", "Kun i afmærkede båse", "unknown", "unknown"],
  [null, "Tidsbegrænsning", "3 timer 8-19, ferier undtaget", "time_limited", "unknown"],
  [null, "Flere restriktioner", null, "unknown", "unknown"],
  ["Besøgsplads", null, null, "unknown", "unknown"],
  ["Ladcykelplads", null, null, "unknown", "unknown"],
  ["Privat ordning, diverse", null, null, "unknown", "unknown"],
])("%s, %s, %s: %s at 10:00 and %s at 20:00", async (p_ordning, restriktionstype, restriktionstekst, ...expected) => {
  const { run, ask } = await importer();
  await run("copenhagen-kerbs", [kerb({ p_ordning, restriktionstype, restriktionstekst })]);
  const answers = [await ask(here), await ask(here, { at: tuesday("20:00") })];
  expect(answers.map(({ reservedFor, status }) => reservedFor ?? status)).toEqual(expected);
});

test("a kerb with only its zone's colour gets no zone, unless it is closed", async () => {
  const { run, ask } = await importer();
  const plain = { p_ordning: "Rød betalingszone" };
  const report = await run("copenhagen-kerbs", [
    kerb(plain),
    kerb({}, 2),
    kerb({ ...plain, p_status: "midlertidigt nedlagt" }, 3),
  ]);
  expect(skipCounts(report)).toEqual({ no_rule_of_its_own: 2 });
  expect(await ask(here)).toMatchObject({ status: "no_parking", zoneIds: ["cph-kerb-3"] });
});

test("a bay reaches 2.5 m to each side, ends with its line, and adds to the zone around it", async () => {
  const { run, ask } = await importer();
  await run("copenhagen-zones", copenhagenZones());
  await run("copenhagen-kerbs", [
    kerb({ p_ordning: "El-Bil plads", restriktionstekst: "3 timer" }),
  ]);
  const statusAt = async (east, north) => (await ask(movedBy(here, east, north))).status;
  expect([await statusAt(9.9, 2.4), await statusAt(0, -2.4)]).toEqual(["no_parking", "no_parking"]);
  expect([await statusAt(10.1, 0), await statusAt(0, 2.6)]).toEqual(["paid", "paid"]);
  expect(await ask(here, { vehicle: { fuel: "electric", size: "car" } })).toMatchObject({
    pricePerHourDkk: 47,
    maxMinutes: 180,
  });
});

test("a kerb around an island leaves the island out", async () => {
  const { run, ask } = await importer();
  const geometry = { type: "LineString", coordinates: square(here, 20).coordinates[0] };
  await run("copenhagen-kerbs", [{ ...kerb({ p_ordning: "Taxiholdeplads" }), geometry }]);
  expect(await ask(here)).toMatchObject({ status: "no_data" });
  expect(await ask(movedBy(here, 19, 0))).toMatchObject({ reservedFor: "taxi" });
});

test("a kerb's remark, which can hold a number plate, is neither stored nor reported", async () => {
  const { run, stored } = await importer();
  const bay = kerb({ p_ordning: "Handicap parkering", bemaerkning: "XY99999" });
  const report = await run("copenhagen-kerbs", [bay, { ...bay, geometry: null }]);
  expect(JSON.stringify([report, await stored()])).not.toContain("XY99999");
});
