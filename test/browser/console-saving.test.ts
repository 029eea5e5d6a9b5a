import { expect, test } from "vitest";
import {
  addZone,
  choose,
  inConsole,
  openConsole,
  panel,
  pointsOnMap,
  ruleRow,
  save,
} from "./support/console.ts";
import { expectAccessible, expectText, press } from "./support/product.ts";
import { field } from "./support/sign-in.ts";

const inOdense = (n) => ({ lat: 55.36 + n / 100, lng: 10.38 });
const withRule = (zone, more) => ({ ...zone, rules: [{ ...zone.rules[0], ...more }] });

/** The server gets the page's next write, and the page gets no answer. */
function loseNextAnswer(page) {
  let lost = false;
  return page.route("**/staff/**", async (route) => {
    if (lost || route.request().method() === "GET") return route.fallback();
    lost = true;
    await route.fetch();
    await route.abort();
  });
}

inConsole(
  "Saving in the console",
  (product) => {
    test("a colleague's price outlives my Undo, my refused Delete and my double click", async () => {
      const { path, colleague } = await addZone(product, "Delt", inOdense(0));
      const { page, stored } = await openConsole(product, path);
      await field(page, "Zone code").fill("88");
      await save(page);
      await field(ruleRow(page, 1), "To").fill("20");
      await colleague("PUT", path, withRule(await stored(), { pricePerHourDkk: 14 }));

      await press(page, "Undo");
      await expectText(page, /^colleague@example.com has changed this since you opened it/);
      await colleague("PUT", path, { ...(await stored()), name: "Delt plads" });
      await press(page, "Delete");
      await page.getByRole("button", { name: "Delete zone" }).dblclick({ delay: 100 });
      await expectText(page, "Nothing was deleted");
      await press(page, "Cancel");
      await page.getByRole("button", { name: "Save zone" }).dblclick({ delay: 100 });
      await expectText(panel(page, "Their changes"), "14 kr/h");
      expect((await stored()).rules).toMatchObject([{ pricePerHourDkk: 14, end: "18:00" }]);

      await save(page, "Merge and save");
      expect(await stored()).toMatchObject({
        name: "Delt plads",
        code: "88",
        rules: [{ pricePerHourDkk: 14, end: "20:00" }],
      });

      await field(ruleRow(page, 1), "Price per hour").fill("16");
      await field(page, "Name").fill("Min plads");
      await colleague("PUT", path, {
        ...withRule(await stored(), { pricePerHourDkk: 15 }),
        name: "Deres plads",
      });
      await press(page, "Save zone");
      await press(page, /^Keep theirs.*15 kr\/h/, "radio");
      expect(await page.getByRole("button", { name: "Merge and save" }).isDisabled()).toBe(true);
      await press(page, "Keep mine Min plads", "radio");
      await expectAccessible(page);
      await save(page, "Merge and save");
      expect(await stored()).toMatchObject({ name: "Min plads", rules: [{ pricePerHourDkk: 15 }] });

      await field(page, "Zone code").fill("99");
      await colleague("DELETE", path);
      await press(page, "Save zone");
      await expectText(page, /^colleague@example.com deleted this while you were editing/);
      await press(page, "Save as new");
      await page.waitForURL((url) => !url.pathname.endsWith(path));
      expect(await stored()).toMatchObject({ name: "Min plads", code: "99" });
    });

    test("a price change is merged with a colleague's hours, and says which zones it then leaves", async () => {
      const rules = [{ days: [6], start: "08:00", end: "18:00", pricePerHourDkk: 21 }];
      const { zone, path, colleague } = await addZone(product, "Øst", inOdense(1), { rules });
      const west = await addZone(product, "Vest", inOdense(2), { rules });
      const { page } = await openConsole(product, `/prices/${zone.id}`);
      await field(page, "New price in place of 21 kr").fill("23");
      await colleague("PUT", path, withRule(zone, { end: "20:00" }));
      await press(page, "Apply to 2 zones");
      await press(page, "Merge");
      await expectText(page, "1 chosen zone no longer has these rules");
      await press(page, "Leave it out");

      await loseNextAnswer(page);
      await press(page, "Apply to 1 zone");
      await expectText(page, "It is not known whether this was saved");
      await press(page, "Apply to 1 zone");
      await expectText(page, "The zones have these prices already");
      expect((await colleague("GET", path)).rules).toMatchObject([
        { pricePerHourDkk: 23, end: "20:00" },
        { pricePerHourDkk: 21, end: "20:00" },
      ]);
      expect((await colleague("GET", west.path)).rules).toMatchObject(rules);
    });

    test("an operator is added once from the zone form, and an unclosed part stops the save", async () => {
      const { path } = await addZone(product, "Kajen", inOdense(3));
      const { page, call, stored } = await openConsole(product, path);
      await press(page, "New operator");
      const dialog = page.getByRole("dialog");
      await field(dialog, "Name").fill("københavns  kommune");
      await press(dialog, "Save operator");
      await expectText(dialog, "Another operator has this name.");
      await field(dialog, "Name").fill("Kajens P");
      await loseNextAnswer(page);
      await press(dialog, "Save operator");
      await expectText(dialog, "It is not known whether this was saved");
      await press(dialog, "Save operator");
      await expectText(page, "Kajens P is saved");

      await press(page, "Add part");
      const at = await pointsOnMap(page);
      await page.mouse.click(...at(-60, -60));
      await page.mouse.click(...at(60, -60));
      await press(page, "Save zone");
      await expectText(page, /^Close what you are drawing/);
      expect((await stored()).updatedBy).toBe("colleague@example.com");
      await press(page, "Stop drawing");
      await save(page);
      const added = (await call("GET", "/operators")).filter(({ name }) => name === "Kajens P");
      expect(added).toMatchObject([{ id: (await stored()).operatorId }]);
    });

    test("a new car park is refused in Sweden, and is saved and deleted once past lost answers", async () => {
      const { page, call } = await openConsole(product, "/car-parks/new");
      await field(page, "Name").fill("Siloen");
      await choose(page, "Operator", "Københavns Kommune");
      await field(page, "Latitude").fill("55.6");
      await field(page, "Longitude").fill("13.05");
      await press(page, "Save car park");
      await expectText(panel(page, "Location"), "This lies outside Denmark.");

      await field(page, "Longitude").fill("12.6");
      await loseNextAnswer(page);
      await press(page, "Save car park");
      await expectText(page, "It is not known whether this was saved");
      await field(page, "Spaces").fill("40");
      await save(page, "Save car park");
      expect((await call("GET", "/car-parks?q=Siloen")).rows).toMatchObject([{ capacity: 40 }]);

      await loseNextAnswer(page);
      await press(page, "Delete");
      await press(page, "Delete car park");
      await expectText(page, "It is not known whether it was deleted");
      await press(page, "Delete car park");
      await expectText(page, "Siloen is deleted");
    });
  },
  { onBoth: true },
);
