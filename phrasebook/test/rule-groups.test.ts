import { ruleLinesOn, wallClock } from "@kvarter/core";
import { expect, test } from "vitest";
import {
  caseZones,
  instantOf,
  ruleSetOf,
  timelineOf,
} from "../../core/test/support/case-places.ts";
import { phrasebook } from "../src/index.ts";

const { day } = wallClock(instantOf("Tue 10:00"));
const groupsIn = (zone) =>
  phrasebook("en").ruleGroups(ruleLinesOn(zone, day), day, timelineOf(zone));

test("what several rules share is said once, and no rule is lost", () => {
  const groups = groupsIn(caseZones.city);
  const rows = groups.flatMap((group) => group.rows);
  expect(groups.map(({ shared }) => shared)).toEqual([
    [],
    ["First hour free, but you must register"],
  ]);
  expect(rows.flatMap(({ details }) => details)).toEqual([]);
  expect(rows).toHaveLength(ruleLinesOn(caseZones.city, day).length);
});

test("next year's price comes last with its date, and an old price has its year", () => {
  const zone = ruleSetOf(
    "paid",
    { pricePerHourDkk: 30, validFrom: "2028-01-01" },
    { pricePerHourDkk: 20, validFrom: "2026-01-01", start: "08:00" },
  );
  expect(groupsIn(zone).flatMap(({ rows }) => rows)).toMatchObject([
    { duty: "20 kr/h", details: [], priceYear: "2026 price" },
    { duty: "30 kr/h", details: ["From 1 Jan 2028"], priceYear: null },
  ]);
});
