import { test } from "vitest";
import { onOpenData } from "../support/open-data.ts";
import { tapMap } from "./support/map.ts";
import { cardOn, expectTexts, openDetail, pickTime, previewTime } from "./support/place.ts";
import { expectAccessible, expectNoText, inChromium, press } from "./support/product.ts";

const RAADHUSPLADSEN = { lat: 55.6761, lng: 12.5683 };
const FREDERIKSBERG = { lat: 55.6786, lng: 12.5333 };
const AMAGERBROGADE = { lat: 55.645073, lng: 12.614802 };

function realPlaces(product) {
  test("Rådhuspladsen shows Rød zone's price at once, and a night there costs 238 kr", async () => {
    const page = await product.openPhone();
    const [card, stay] = [cardOn(page), page.getByTestId("stay-estimate")];
    await tapMap(page, RAADHUSPLADSEN);
    await expectTexts(card, "Rød zone", "Københavns Kommune", "Paid until 18:00");
    await expectTexts(
      card,
      "47 kr",
      "per hour",
      "then 18 kr/h until 23:00",
      "18 kr/h is a 2026 price",
    );

    await previewTime(page, "Tuesday 12 January", "17");
    await openDetail(page);
    await expectTexts(
      page,
      "23:00–08:00",
      "First hour free, but you must register",
      "EasyPark · Pay machine",
    );
    await press(stay, "Until…", "radio");
    await pickTime(page, "Wednesday 13 January", "09");
    await press(page, "Done");
    await expectTexts(stay, "Your stay · until Wed 09:00", "238 kr", "9 h · 6 kr/h", "54 kr");
    await expectAccessible(page);
  });

  test("Frederiksberg's price rises to its cap, and Amagerbrogade's ban gives way to a limit", async () => {
    const page = await product.openPhone({ position: AMAGERBROGADE });
    const [card, stay] = [cardOn(page), page.getByTestId("stay-estimate")];
    await expectTexts(card, "No parking until 12:00");
    await expectNoText(card, "Park here");
    await previewTime(page, "Tuesday 12 January", "13");
    await expectTexts(card, "Max 1 hour");

    await previewTime(page, "Tuesday 19 January", "10");
    await tapMap(page, FREDERIKSBERG);
    await expectTexts(card, "Hour by hour: 10, 15, 21, 26, then 27 kr", "At most 130 kr a day");
    await openDetail(page);
    for (const [hour, ...texts] of [
      ["13", "46 kr"],
      ["18", "130 kr", /Daily maximum reached/],
    ]) {
      await press(stay, "Until…", "radio");
      await pickTime(page, "Tuesday 19 January", hour);
      await press(page, "Done");
      await expectTexts(stay, ...texts);
    }
  });
}

onOpenData("on the publishers' files", (openData) =>
  inChromium("the card", realPlaces, { openData }),
);
