import { expect, test } from "vitest";
import { ZONE_SLOTS, withZoneSlots } from "../src/index.ts";

test("in another's style, zones go over everything but the names at its top", () => {
  const layers = Object.entries({
    land: "fill",
    arrows: "symbol",
    houses: "fill",
    names: "symbol",
  });
  const style = withZoneSlots({ layers: layers.map(([id, type]) => ({ id, type })) });
  expect(style.layers.map(({ id }) => id)).toEqual([
    "land",
    "arrows",
    "houses",
    ZONE_SLOTS.fills,
    ZONE_SLOTS.lines,
    "names",
  ]);
  expect(withZoneSlots(style)).toBe(style);
});
