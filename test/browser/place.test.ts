import { movedBy } from "@kvarter/core";
import { beforeAll, expect, test } from "vitest";
import { EXAMPLE_SPOTS } from "../../dev/examples.ts";
import { tapMap } from "./support/map.ts";
import { ODD_SPOTS, addOddPlaces } from "../support/odd-places.ts";
import { cardOn, expectTexts, openDetail, previewTime } from "./support/place.ts";
import {
  SMALL_PHONE,
  expectAccessible,
  expectNoText,
  inChromium,
  press,
} from "./support/product.ts";
import { openSignedIn } from "./support/sign-in.ts";

const ODENSE = { lat: 55.396, lng: 10.388 };

const ruleWith = (page, hasText) => page.getByRole("listitem").filter({ hasText });
const bottomOf = (locator) => locator.boundingBox().then(({ y, height }) => y + height);
const colourOf = (locator) => locator.evaluate((node) => globalThis.getComputedStyle(node).color);

inChromium("what a driver reads about a place", (product) => {
  beforeAll(() => addOddPlaces(product));

  test("acceptance check 8: a rule that exempts the active electric car is greyed out with the reason", async () => {
    const { page } = await openSignedIn(product, {
      position: EXAMPLE_SPOTS.electricExempt,
      vehicles: [{ fuel: "electric" }],
    });
    await expectTexts(cardOn(page), "Max 3 hours", "For Family car");
    await openDetail(page);
    const [fee, limit] = [ruleWith(page, "20 kr/h"), ruleWith(page, "Max 3 hours")];
    await expectTexts(fee, "Electric vehicles exempt");
    await expectTexts(limit, "In force", "Parking disc required");
    await expectNoText(fee, "In force");
    const grey = await colourOf(limit.getByText("08:00–18:00"));
    expect(await colourOf(fee.getByText("20 kr/h"))).toBe(grey);
    expect(await colourOf(fee.getByText("Mon–Fri"))).toBe(grey);
    expect(await colourOf(limit.getByText("Mon–Fri"))).not.toBe(grey);
    await expectAccessible(page);
  });

  test("the card answers for every kind of place", async () => {
    const page = await product.openPhone({
      position: EXAMPLE_SPOTS.twoHours,
      at: "2027-01-12T13:01+01:00",
    });
    const card = cardOn(page);
    await expectTexts(
      card,
      "Max 2 hours",
      "15:15",
      "Free from 18:00",
      "No charge · set disc to 13:15",
    );
    for (const [spot, ...texts] of [
      [EXAMPLE_SPOTS.paid, "Paid until 18:00", "20 kr", "then free until Wed 08:00", "Park here"],
      [EXAMPLE_SPOTS.free, "Free now", "No change in the next two weeks"],
      [EXAMPLE_SPOTS.private, "Example Parking", "Paid at all hours", "12 kr"],
      [ODD_SPOTS.kerb, "Prøvegade", "Max 1 hour", "Set disc to 13:15", "14:15"],
      [ODD_SPOTS.charger, "Reserved: electric cars", "Checklist"],
    ]) {
      await tapMap(page, spot);
      await expectTexts(card, ...texts);
    }
    await expectNoText(card, "Park here");

    await tapMap(page, movedBy(ODD_SPOTS.kerb, 16, 0));
    await expectTexts(card, "Example paid zone");
    await expectAccessible(page);
    await press(card, "Prøvegade, 6 m away: 20 kr/h, max 1 hour");
    await expectTexts(card, "Prøvegade", "then no parking until 18:00");

    await openDetail(page);
    await expectTexts(page, "Also applies here", "Example paid zone", "Kun i afmærkede båse");
    await expectTexts(page, "kerb", "No parking from 15:00", "App · Pay machine");
    await expectTexts(
      page,
      "Signs on the spot come first",
      "Next holiday: Maundy Thursday, 25 Mar",
    );
    await press(page, "2 h", "radio");
    await expectTexts(page, "That is longer than allowed. Move by 14:15.");
  });

  test("a preview is never taken for now, and a half-known zone never for free", async () => {
    const page = await product.openPhone({ position: ODD_SPOTS.unread, colorScheme: "light" });
    const card = cardOn(page);
    await expectTexts(card, "Check the sign. Some words were not understood: “juli undtaget”");
    expect(await card.innerText()).not.toMatch(/free|no charge/i);

    await previewTime(page, "Saturday 16 January", "20");
    await expectTexts(card, "Preview · Sat 16 Jan 20:00", "Check the sign");
    expect(await card.innerText()).not.toMatch(/free|no charge/i);
    await tapMap(page, EXAMPLE_SPOTS.paid);
    await expectTexts(card, "until Mon 08:00, then 20 kr/h");
    await expectNoText(page, /Free now|^Now/);
    await expectAccessible(page);

    await openDetail(page);
    await expectTexts(page, "Sat 20:00", "16 Jan · Saturday", "20 kr/h from Mon 08:00");
    await expectNoText(page, /^Now|^Today/);
    await expectAccessible(page);
    await press(page, /Back to now/);
    await expectTexts(page, "Today · Tuesday", "Free from 18:00");

    await press(page, "Back");
    await previewTime(page, "Saturday 16 January", "20");
    await press(card, "Checklist");
    await expectTexts(page, /^Pay Example Kommune/);
    await press(page, "Done");
    await expectTexts(card, "Paid until 18:00");
  });

  test("on the smallest phone, the price, a warning and the buttons all stand above the tabs", async () => {
    const page = await product.openPhone({
      position: movedBy(ODD_SPOTS.kerb, 16, 0),
      preferences: { language: "da" },
      ...SMALL_PHONE,
    });
    const card = cardOn(page);
    async function expectInView(name) {
      const tabs = await page.getByRole("tablist").boundingBox();
      const button = card.getByRole("button", { name });
      await expect.poll(() => bottomOf(button)).toBeLessThanOrEqual(tabs.y);
    }
    await expectTexts(card, "Betaling til 18:00", "20 kr.", /^Prøvegade, 6 m herfra/);
    await expectInView("Parkér her");
    await tapMap(page, ODD_SPOTS.kerb);
    await expectTexts(card, "20 kr.", "Maks. 1 time");
    await expectInView("Parkér her");
    await tapMap(page, ODENSE);
    await expectInView("Læs skiltet her");
    await expectAccessible(page);
  });

  test("on the smallest phone, the time picker's button stands above the home bar", async () => {
    const page = await product.openPhone(SMALL_PHONE);
    await press(page, /^Now · /);
    const button = page.getByRole("button", { name: "Show this time" });
    await expect.poll(() => bottomOf(button)).toBeLessThanOrEqual(568 - 34);
    await expectAccessible(page);
  });

  test("a car park tells what is known, and what is not", async () => {
    const page = await product.openPhone({ position: movedBy(EXAMPLE_SPOTS.carPark, 30, 0) });
    await press(page, "Example car park, 30 m away: a car park with terms of its own");
    await expectTexts(
      page,
      "Example Parking · Car park",
      "30 kr/h",
      "Plate camera",
      /^Open /,
      "120",
    );
    await expectTexts(page, "60 kr", "Checklist", "Park here");
    await expectAccessible(page);

    await press(page, "Back");
    await tapMap(page, movedBy(ODD_SPOTS.bareCarPark, 0, 45));
    await press(cardOn(page), /^Baggården/);
    await expectTexts(page, "Customers only", "Not known: price, opening hours and entry method.");
    expect(
      await page
        .getByText(/not known/i)
        .filter({ visible: true })
        .count(),
    ).toBe(1);
    await expectNoText(page, /free|no charge|0 kr/i);
  });

  test("with no data, a diesel driver gets the town's notice, the general rules and the sign reader", async () => {
    const { page } = await openSignedIn(product, {
      position: ODENSE,
      vehicles: [{ fuel: "diesel" }],
    });
    await expectTexts(cardOn(page), "No rule data for this spot.", /^Environmental zone in Odense/);
    await press(page, "General rules");
    await expectTexts(page, "10 m", "from a junction", "Red figures");
    await expectAccessible(page);
    await press(page, "Back");
    await press(page, "Read a sign here");
    await page.getByRole("heading", { name: "Read a sign" }).waitFor();
  });

  test("until the rules are downloaded the card says that, and offers to try again", async () => {
    const page = await product.openPhone({
      position: EXAMPLE_SPOTS.paid,
      preferences: { language: "da" },
      timezoneId: "America/New_York",
      before: (blank) => blank.route("**/zones*", (route) => route.abort()),
    });
    await expectTexts(page, "Ikke hentet endnu");
    await expectNoText(page, /Ingen data/);
    await page.unrouteAll();
    await press(page, "Prøv igen");
    await expectTexts(
      cardOn(page),
      "Betaling til 18:00",
      "20 kr.",
      "derefter gratis til ons. 08:00",
    );
    await press(page, /^Nu · tir\. 10:/);
    await expectAccessible(page);
  });
});
