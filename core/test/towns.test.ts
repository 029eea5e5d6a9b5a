import { expect, test } from "vitest";
import { nearestTown } from "../src/index.ts";

test.each([
  ["Rådhuspladsen", 55.6761, 12.5683, "København"],
  ["Nordvest, which is closer to Frederiksberg's centre", 55.703, 12.53, "København"],
  ["Frederiksberg's town hall, inside the capital", 55.6786, 12.5333, "Frederiksberg"],
  ["Store Torv", 56.1567, 10.2084, "Aarhus"],
  ["the north bank of Limfjorden", 57.06, 9.923, "Nørresundby"],
  ["a field on Funen", 55.21, 10.45, "Ringe"],
  ["the ferry on Bornholm", 55.098, 14.693, "Rønne"],
  ["Malmö", 55.605, 13.0, undefined],
])("the town nearest to %s", (_, lat, lng, name) => {
  expect(nearestTown({ lat, lng })?.name).toBe(name);
});
