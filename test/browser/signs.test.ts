import { expect, test } from "vitest";
import { expectTexts } from "./support/place.ts";
import { expectAccessible, expectText, inChromium, press } from "./support/product.ts";
import { field, openSignedIn } from "./support/sign-in.ts";

const AT_THE_POLE = { at: "2027-01-12T13:05:00+01:00", position: { lat: 55.4, lng: 10.39 } };

inChromium("reading a sign", (product) => {
  test("from a street with no data to a running session, offline", async () => {
    const { page } = await openSignedIn(product, {
      ...AT_THE_POLE,
      vehicles: [{}],
      permissions: ["notifications"],
    });
    const verdict = page.getByTestId("sign-verdict");
    const drawing = page.getByRole("img", { name: "The sign as entered" });
    await expectText(page, "No rule data for this spot.");
    await page.route(/\/(zones|account|vehicles|sessions)\b/, (route) => route.abort());
    await press(page, "Read a sign here");
    await press(page, "Parking", "radio");
    await press(page, "2 timer", "checkbox");
    await field(page, "Other words").fill("lordag 8-14\nkun for sejlere");
    await expectTexts(verdict, "Check the sign", /not understood: “kun for sejlere”/);
    await expectAccessible(page);
    await press(page, "Remove kun for sejlere");

    await press(page, "Hours", "tab");
    await field(page, "Black").fill("8-27");
    await expectText(page, "Use two times from 0 to 24, as in 8-18");
    await press(page, "Red 10-16", "checkbox");
    await expectAccessible(page);
    await field(page, "Black").fill("8-18");
    await press(page, "No, none");
    await expectTexts(verdict, "Max 2 hours", "15:15", "No charge · set disc to 13:15");

    await press(page, "Checklist");
    await expectTexts(page, "Set disc to 13:15", "Move by 15:15");
    await press(page, "Done");
    await expectTexts(drawing, "2 timer", "8-18", "10-16", "lørdag 8-14");
    await press(page, "Park here");
    await page.getByRole("button", { name: "Edit arrival" }).waitFor();
    await press(page, "Park here");
    await page.getByRole("timer").waitFor();
    await expectTexts(page, "Move by 15:15", "15:00");
  });

  test("two signs and a symbol, in Danish on a small light screen", async () => {
    const { page } = await openSignedIn(product, {
      ...AT_THE_POLE,
      vehicles: [{ size: "van" }],
      locale: "da-DK",
      colorScheme: "light",
      viewport: { width: 320, height: 640 },
    });
    const verdict = page.getByTestId("sign-verdict");
    await press(page, "Læs skiltet her");
    await press(page, "Parkeringszone", "radio");
    await press(page, "Typiske tekster");
    await press(page, /Mod betaling/, "checkbox");
    await expectAccessible(page);
    await press(page, "Færdig");
    await press(page, "Tilføj endnu et skilt");
    await press(page, "Parkering forbudt", "radio");
    await press(page, "Symboler", "tab");
    await press(page, "Personbil", "checkbox");
    await press(page, "Kun", "radio");
    await expectText(verdict, "Parkering forbudt");
    expect(await page.getByRole("button", { name: "Parkér her" }).count()).toBe(0);
    await expectAccessible(page);
    await press(page, "Undtagen", "radio");
    await page.getByRole("button", { name: "Parkér her" }).waitFor();
  });
});
