import { movedBy } from "@kvarter/core";
import { expect, test } from "vitest";
import { EXAMPLE_SPOTS } from "../../dev/examples.ts";
import { onOpenData } from "../support/open-data.ts";
import { drawnZones, expectCard, findMap, moveMap, tapMap } from "./support/map.ts";
import { SMALL_PHONE, expectAccessible, expectText, inChromium, press } from "./support/product.ts";
import { openSignedIn } from "./support/sign-in.ts";

const CITY_HALL_SQUARE = { lat: 55.6761, lng: 12.5683 };
const MALMO = { lat: 55.605, lng: 13.0 };

const mapOf = (page) => page.locator(".maplibregl-map");

async function pixelOf(page, { lat, lng }) {
  const map = await findMap(page);
  return map.evaluate((map, point) => ({ ...map.project(point).round() }), [lng, lat]);
}

/** How far the card's lower edge is above the tab bar. Below zero, some of the card is hidden. */
async function roomUnderCard(page) {
  const card = await page.getByTestId("place-card").boundingBox();
  return Math.round((await page.getByRole("tablist").boundingBox()).y - card.y - card.height);
}

const expectWholeCard = (page) => expect.poll(() => roomUnderCard(page)).toBe(16);

inChromium("the map", (product) => {
  test("acceptance check 1: the card shows the zone under the driver, and follows them", async () => {
    const page = await product.openPhone({ position: EXAMPLE_SPOTS.paid });
    await expectCard(page, "Example paid zone", "Example Kommune", "Paid until 18:00", "20 kr");
    expect(await drawnZones(page, "highlights")).toEqual(["example-paid-zone"]);
    await expectText(mapOf(page), "15 min");
    await expectText(mapOf(page), /OpenStreetMap/);
    await expectAccessible(page);

    const { lat: latitude, lng: longitude } = EXAMPLE_SPOTS.free;
    await page.context().setGeolocation({ latitude, longitude, accuracy: 8 });
    await expectCard(page, "Example free zone");
    await press(page, "Car park: Example car park");
    await page.getByRole("heading", { name: "Example car park" }).waitFor();
    await press(page, "Back");
    await expectCard(page, "Example free zone");
    await expectWholeCard(page);
  });

  test("acceptance check 2: a tap moves the pin to another zone, and the card follows", async () => {
    const page = await product.openPhone({ position: EXAMPLE_SPOTS.paid, hasTouch: true });
    await drawnZones(page, "highlights");
    // Clear of the zone's label.
    const { x, y } = await pixelOf(page, movedBy(EXAMPLE_SPOTS.twoHours, -90, 90));
    await page.touchscreen.tap(x, y);
    await expectCard(page, "Example 2-hour zone", "Max 2 hours");
    const pin = await page.getByTestId("pin").boundingBox();
    expect([pin.x + pin.width / 2, pin.y + pin.height]).toEqual([x, y]);
    await expectWholeCard(page);

    await press(page, "Locate me");
    await expectCard(page, "Example paid zone");
    await page.getByTestId("pin").waitFor({ state: "detached" });
  });

  test("acceptance check 3: a point in another country has no rule data", async () => {
    const page = await product.openPhone({ position: EXAMPLE_SPOTS.paid, colorScheme: "light" });
    await tapMap(page, MALMO);
    await expectCard(page, "No rule data for this spot.");
    await press(page, "Legend");
    await expectText(page, "No data. That does not mean free");
    await expectAccessible(page);
  });

  test("acceptance check 11: without location there is a banner, and a tap shows rules", async () => {
    const page = await product.openPhone({ viewport: { width: 320, height: 568 } });
    await expectText(mapOf(page), "47 kr/h");
    await tapMap(page, EXAMPLE_SPOTS.paid);
    await expectCard(page, "Paid until 18:00");
    await expectText(page, "Turn on location to see rules where you are.");
    await expectWholeCard(page);

    await press(page, "Show more of the map");
    await expect.poll(() => roomUnderCard(page)).toBeLessThan(-100);
    await tapMap(page, EXAMPLE_SPOTS.private);
    await expectCard(page, "Example private lot");
    await expectWholeCard(page);
  });

  test("on a small phone with a notch, neither banner, session nor card covers the pin", async () => {
    const { page } = await openSignedIn(product, SMALL_PHONE);
    // The pin lets taps through, so wherever it shows, the map is on top.
    const pinShows = () =>
      page
        .getByTestId("pin")
        .first()
        .evaluate((pin) => {
          const { left, right, top, bottom } = pin.getBoundingClientRect();
          const onTopAt = (y) => document.elementFromPoint((left + right) / 2, y);
          return [top, bottom].every((y) => onTopAt(y).closest(".maplibregl-map"));
        });
    await tapMap(page, EXAMPLE_SPOTS.paid);
    await expectText(page, /Cheaper nearby/);
    await expectWholeCard(page);
    await expect.poll(pinShows).toBe(true);

    await press(page, "Park here");
    await page.getByRole("heading", { name: "Park here" }).waitFor();
    await press(page, "Park here");
    await press(page, "Map", "tab");
    await expectText(page, "Parked");
    await expect.poll(pinShows).toBe(true);
  });

  test("on a small phone, showing the car and the driver leaves nothing over the car", async () => {
    const { page } = await openSignedIn(product, { ...SMALL_PHONE, position: EXAMPLE_SPOTS.paid });
    // This line comes after the card, and moves its buttons.
    await expectText(page, /Cheaper nearby/);
    await expectWholeCard(page);
    await press(page, "Park here");
    await page.getByRole("heading", { name: "Park here" }).waitFor();
    await press(page, "Park here");
    await press(page, "Map", "tab");
    const { lat: latitude, lng: longitude } = CITY_HALL_SQUARE;
    await page.context().setGeolocation({ latitude, longitude, accuracy: 8 });
    await expectCard(page, "Rød zone");
    // The map follows the driver a moment after the card does.
    const middle = async () => (await findMap(page)).evaluate((map) => map.getCenter().lat);
    await expect.poll(middle).toBeCloseTo(latitude, 1);
    await press(page, /Show it and me$/);
    const carShows = () =>
      page.getByRole("button", { name: "Your car", exact: true }).evaluate((car) => {
        const { left, right, top, bottom } = car.getBoundingClientRect();
        const onTopAt = (y) => document.elementFromPoint((left + right) / 2, y);
        return [top, bottom].every((y) => onTopAt(y)?.closest(".maplibregl-map"));
      });
    await expect.poll(carShows).toBe(true);
  });

  test("without WebGL, zones are drawn and tapped, and hold still while the card grows", async () => {
    const page = await product.openPhone({
      position: EXAMPLE_SPOTS.free,
      viewport: { width: 600, height: 1100 },
      before: (page) =>
        page.addInitScript(() => (HTMLCanvasElement.prototype.getContext = () => null)),
    });
    await expectCard(page, "Example free zone");
    await expectWholeCard(page);
    const bay = page.getByRole("button", { name: "Zone: 15 min" });
    const bayAtFirst = await bay.boundingBox();

    await press(page, "Zone: 20 kr/h");
    await expectCard(page, "Example paid zone", /Cheaper nearby/);
    await expectWholeCard(page);
    expect(await bay.boundingBox()).toEqual(bayAtFirst);
    await bay.click();
    await expectCard(page, "Example 15-minute bay");
    const map = page.getByRole("region", { name: "Map of parking zones" });
    expect(await map.locator("path").count()).toBeGreaterThan(4);
  });
});

onOpenData("on the real files", (openData) =>
  inChromium(
    "the map",
    (product) => {
      test("answers for a zone and for a kerb", async () => {
        const page = await product.openPhone();
        await tapMap(page, CITY_HALL_SQUARE);
        await expectCard(page, "Rød zone", "Københavns Kommune", "Paid until 18:00", "47 kr");

        const kerb = { lat: 55.645073, lng: 12.614802 };
        await tapMap(page, kerb);
        await expectCard(page, "No parking until 12:00");
        await moveMap(page, kerb, 16);
        await expect
          .poll(() => drawnZones(page, "highlights"))
          .toEqual([expect.stringContaining("kerb")]);
      });
    },
    { openData },
  ),
);
