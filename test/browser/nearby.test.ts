import { test } from "vitest";
import { onOpenData } from "../support/open-data.ts";
import { cardOn, expectTexts } from "./support/place.ts";
import { expectAccessible, inChromium, press } from "./support/product.ts";

const NOERREBRO = { lat: 55.6935, lng: 12.5425 };

function dinnerInNoerrebro(product) {
  test("a Friday evening is free in Nordvest, which is one tap from the chosen stay", async () => {
    const page = await product.openPhone({ position: NOERREBRO });
    const card = cardOn(page);
    await press(page, /^Now · /);
    for (const choice of ["Friday 15 January", "18", "18:00"]) await press(page, choice, "radio");
    await press(page, "Until: Choose");
    await press(page, "23", "radio");
    await press(page, "Show this stay");
    await expectTexts(card, "Your stay · 5 hours", "Save 90 kr in Nordvest");
    for (const name of [
      /^Nordvest, 0 kr, (59|60|61|62)0 m, Set the disc/,
      /^Gul zone, 90 kr, here/,
      /^Blå zone, 90 kr/,
      /^Frederiksberg.*, 99 kr/,
    ]) {
      await card.getByRole("button", { name }).waitFor();
    }
    await page.getByRole("button", { name: "Zone: 0 kr · disc" }).first().waitFor();
    await expectAccessible(page);
    await press(card, /^Nordvest/);
    await expectTexts(card, "0 kr here");
  });
}

onOpenData(
  "on the publishers' files",
  (openData) => inChromium("nearby", dinnerInNoerrebro, { openData }),
  { wholeCountry: true },
);
