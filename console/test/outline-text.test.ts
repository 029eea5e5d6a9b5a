import { expect, test } from "vitest";
import { feature, spot, square } from "../../test/support/publisher-files.ts";
import { readOutline, writeOutline } from "../src/components/outline/outline-text.ts";

const ring = (n, half) => square(spot(n), half).coordinates[0];
const outline = { type: "MultiPolygon", coordinates: [[ring(0, 200), ring(0, 20)], [ring(1, 50)]] };

test.each(["hole", "hul"])("parts and holes come back exactly from their text (%s)", (word) => {
  expect(readOutline(writeOutline(outline, word))).toEqual({ outline });
});

test("spare empty lines and Windows line ends change nothing", () => {
  const text = `\n${writeOutline(outline, "\nHul:\n")}\n\n`.replaceAll("\n", "\r\n");
  expect(readOutline(text)).toEqual({ outline });
});

test("GeoJSON is taken as a geometry, a feature or a collection of one", () => {
  for (const pasted of [outline, feature({}, outline), { features: [feature({}, outline)] }]) {
    expect(readOutline(JSON.stringify(pasted))).toEqual({ outline });
  }
});

test("a line that is no corner is named", () => {
  expect(readOutline("55.1, 12.1\n\n55.2 nord")).toEqual({ badLine: 3 });
  expect(readOutline("hole\n55.1, 12.1")).toEqual({ badLine: 1 });
});
