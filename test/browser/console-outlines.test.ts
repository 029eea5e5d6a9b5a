import { movedBy, partsOf } from "@kvarter/core";
import { expect, test } from "vitest";
import { square } from "../support/publisher-files.ts";
import {
  addZone,
  choose,
  drawSquare,
  inConsole,
  openConsole,
  pointsOnMap,
  save,
} from "./support/console.ts";
import { expectText, press } from "./support/product.ts";
import { field } from "./support/sign-in.ts";

const CENTRE = { lat: 55.4, lng: 10.38 };
const ringAround = (east, north, half) => square(movedBy(CENTRE, east, north), half).coordinates[0];

/** Two parts, 2,000 unrounded corners, a crossing and 59 holes. One corner is at the very middle. */
function unrulyOutline() {
  const arc = Array.from({ length: 1999 }, (_, n) => {
    const angle = (n / 1998) * 1.5 * Math.PI;
    return movedBy(CENTRE, 1000 * Math.cos(angle), 1000 * Math.sin(angle));
  });
  [arc[300], arc[340]] = [arc[340], arc[300]];
  const edge = [...arc, CENTRE, arc[0]].map(({ lat, lng }) => [lng, lat]);
  const holes = Array.from({ length: 59 }, (_, n) => ringAround(n * 20 - 600, 500, 6));
  return { type: "MultiPolygon", coordinates: [[edge, ...holes], [ringAround(800, -800, 100)]] };
}

async function tabTo(page, target) {
  await target.waitFor();
  for (let presses = 0; presses < 60; presses++) {
    if (await target.evaluate((element) => element === document.activeElement)) return;
    await page.keyboard.press("Tab");
  }
  throw new Error(`Tab does not reach ${target}`);
}

inConsole("Outlines in the console", (product) => {
  test("an untouched outline is saved as it was, and a dragged corner moves nothing else", async () => {
    const { zone, path } = await addZone(product, "Kringlet", CENTRE, { polygon: unrulyOutline() });
    const { page, stored } = await openConsole(product, path);
    await expectText(page, "2 parts · 59 holes · 2,240 corners");
    await press(page, "Reshape");
    await expectText(page, /^Drag a corner/);
    await field(page, "Zone code").fill("59");
    await save(page);
    expect((await stored()).polygon).toEqual(zone.polygon);

    await page.mouse.click(...(await pointsOnMap(page))(0, 0));
    await press(page, "Remove corner");
    await expectText(page, "2 parts · 59 holes · 2,239 corners");
    await press(page, "Undo the last change to the outline");

    const at = await pointsOnMap(page);
    await page.mouse.move(...at(0, 0));
    await page.mouse.down();
    await page.mouse.move(...at(40, 40), { steps: 8 });
    await page.mouse.up();
    await expectText(page, "Unsaved changes");
    await choose(page, "Part or hole", "Part 1, hole 59");
    await press(page, "Remove hole");
    await save(page);

    const [[edge, ...holes], island] = zone.polygon.coordinates;
    const saved = (await stored()).polygon.coordinates;
    const moved = saved[0][0][1999];
    expect(moved[0]).toBeGreaterThan(CENTRE.lng);
    expect(saved).toEqual([[edge.with(1999, moved), ...holes.slice(0, -1)], island]);
  });

  test("holes and parts are drawn, a hole outside is refused, and a step can be undone", async () => {
    const { path } = await addZone(product, "Firkanten", CENTRE);
    const { page, stored } = await openConsole(product, path);
    await drawSquare(page, "Cut hole", 30, 280);
    await expectText(page, /^The hole was not cut/);
    await drawSquare(page, "Cut hole", 40);
    await drawSquare(page, "Add part", 30, -280);
    await expectText(page, "2 parts · 1 hole · 12 corners");
    await press(page, "Undo the last change to the outline");
    await save(page);
    expect(partsOf((await stored()).polygon).map((rings) => rings.length)).toEqual([2]);
  });

  test("a zone is made with the keyboard alone", async () => {
    const { page, stored } = await openConsole(product, "/zones/new");
    const { keyboard } = page;
    async function typeIn(label, text) {
      await tabTo(page, page.getByLabel(label, { exact: true }));
      await keyboard.type(text);
    }
    async function enter(name) {
      await tabTo(page, page.getByRole("button", { name, exact: true }));
      await keyboard.press("Enter");
    }

    await typeIn("Name", "Tast");
    await typeIn("Municipality", "Odense");
    await page.getByRole("option", { name: "Q-Park" }).waitFor({ state: "attached" });
    await typeIn("Operator", "Q");
    await enter("Coordinates");
    await keyboard.insertText("55,41 10,38\n55.42, 10.38\n10.39");
    await enter("Use this outline");
    await expectText(page, /^Line 3 is not a corner/);
    await typeIn("Corners", ";55.42");
    await enter("Use this outline");
    await enter("Add rule");
    for (const key of ["Shift+Tab", "Space"]) await keyboard.press(key);
    await typeIn("Price per hour", "9");
    await keyboard.press("Enter");

    await expectText(page, /^Saved .* by editor@example.com$/);
    const zone = await stored();
    expect(zone.polygon.coordinates[0].map(String)).toEqual([
      "10.38,55.41",
      "10.38,55.42",
      "10.39,55.42",
      "10.38,55.41",
    ]);
    expect(zone.rules).toMatchObject([{ days: [2, 3, 4, 5], pricePerHourDkk: 9 }]);
  });
});
