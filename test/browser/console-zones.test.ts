import { boundsOf, centreOf, movedBy } from "@kvarter/core";
import { expect, test } from "vitest";
import { square } from "../support/publisher-files.ts";
import {
  addZone,
  choose,
  drawSquare,
  inConsole,
  openConsole,
  panel,
  ruleRow,
  save,
} from "./support/console.ts";
import { expectAccessible, expectNoText, expectText, press } from "./support/product.ts";
import { field, signInAs } from "./support/sign-in.ts";

const inOdense = (n) => movedBy({ lat: 55.4, lng: 10.38 }, n * 1000, 0);

inConsole("Editing zones in the console", (product) => {
  test("a zone that is drawn and given a rule shows on the driver's card", async () => {
    const { page, stored } = await openConsole(product, "/zones/new");
    await press(page, "Save zone");
    await expectText(page, "Draw the outline, or type its coordinates.");
    await expectText(page, "Choose an operator.");
    await field(page, "Name").and(page.locator(":focus")).waitFor();

    await field(page, "Name").fill("Torvet <b>");
    await field(page, "Zone code").fill("4711");
    await page.getByLabel("Municipality").fill("København");
    await choose(page, "Operator", "Københavns Kommune");
    await choose(page, "Zones around it", "Do not apply");
    await drawSquare(page, "Draw the outline", 40);
    await press(page, "Add rule");
    await field(ruleRow(page, 1), "From").fill("9");
    await field(ruleRow(page, 1), "To").fill("kl. 16.30");
    await field(ruleRow(page, 1), "Price per hour").fill("31,50 kr.");
    await field(ruleRow(page, 1), "Time limit").fill("1½ time");

    const preview = panel(page, "What the driver sees");
    await preview.getByLabel("Day", { exact: true }).fill("2027-01-12");
    await field(preview, "Time").fill("10");
    await expectText(preview, "Paid until 16:30");
    await save(page);

    const zone = await stored();
    expect(zone.rules).toMatchObject([
      { start: "09:00", end: "16:30", pricePerHourDkk: 31.5, maxMinutes: 90, discRequired: true },
    ]);
    const phone = await product.openPhone({ position: centreOf(boundsOf(zone.polygon)) });
    await expectText(phone, "Torvet <b>");
    await expectText(phone, "Paid until 16:30");
    await expectText(phone, "31.50 kr");
  });

  test("a deleted rule and a deleted zone leave the phone, and undo brings the zone back", async () => {
    const { path } = await addZone(product, "Havnen", inOdense(0));
    const phone = await product.openPhone({ position: inOdense(0) });
    await expectText(phone, "Paid until 18:00");

    const { page } = await openConsole(product, path);
    await press(ruleRow(page, 1), "Remove the rule");
    await save(page);
    await phone.reload();
    await expectText(phone, "Check the sign");

    await press(page, "Delete");
    await press(page, "Delete zone");
    await expectText(page, "Havnen is deleted");
    await press(page, "History", "link");
    await phone.reload();
    await expectText(phone, "No rule data for this spot.");

    await press(page.getByRole("row", { name: /Deleted Havnen/ }), "Undo");
    await press(page, "Undo this change");
    await expectText(page, "Undid a change to Havnen");
    await phone.reload();
    await expectText(phone, "Havnen");
  });

  test("price steps out of order or at one minute are refused by name, and slips are warned of", async () => {
    const { path } = await addZone(product, "Trappen", inOdense(1));
    const { page, stored } = await openConsole(product, path);
    const rule = ruleRow(page, 1);
    await press(rule, "More fields");
    for (const [step, after] of ["2 t", "1 t"].entries()) {
      await press(rule, "Add price step");
      await field(rule, `Step ${step + 1}, after`).fill(after);
      await field(rule, `Step ${step + 1}, kr/h`).fill("20");
    }
    await press(rule, "Electric");
    await press(rule, "More fields");
    await press(page, "Save zone");
    await expectText(rule, "Step 2 must come later than the step before it.");
    await expectAccessible(page);
    await field(rule, "Step 2, after").fill("120");
    await expectText(rule, "Step 2 begins at the same minute as the step before it.");
    await field(rule, "Step 2, after").fill("3 h");

    await press(rule, "Sunday");
    await expectText(rule, "Holds on Sundays but not on public holidays.");
    await press(rule, "Add holidays");
    await press(rule, "Copy the rule");
    await expectText(ruleRow(page, 2), /^Overlaps rule 1\./);
    await press(ruleRow(page, 2), "Remove the rule");

    const preview = panel(page, "What the driver sees");
    await preview.getByLabel("Day", { exact: true }).fill("2027-12-25");
    await field(preview, "Time").fill("12");
    await expectText(preview, "Paid until 18:00");
    await choose(preview, "Vehicle", "Car · Electric");
    await expectText(preview, "Free now");

    await save(page);
    expect((await stored()).rules).toMatchObject([
      {
        days: [1, 2, 3, 4, 5, 7, 8],
        exemptFuels: ["electric"],
        priceSteps: [{ afterMinutes: 120 }, { afterMinutes: 180 }],
      },
    ]);
  });

  test("a kerb is previewed with the price of the zone around it, unless it sets that aside", async () => {
    await addZone(product, "Midtbyen", inOdense(5));
    const { path } = await addZone(product, "Kantstenen", inOdense(5), {
      kind: "no_parking",
      polygon: square(inOdense(5), 5),
      rules: [{ days: [2], start: "07:00", end: "09:00" }],
    });
    const { page } = await openConsole(product, path);
    const preview = panel(page, "What the driver sees");
    await expectText(preview, "Includes the rules of Midtbyen, which it lies in.");
    await preview.getByLabel("Day", { exact: true }).fill("2027-01-12");
    await field(preview, "Time").fill("10");
    await expectText(preview, "Paid until 18:00");
    await choose(page, "Zones around it", "Do not apply");
    await expectText(preview, "Free now");
  });

  test("a sign's text gives rules, and unread words leave the zone incomplete", async () => {
    const { path } = await addZone(product, "Skiltet", inOdense(2));
    const { page, stored } = await openConsole(product, path);
    const text = "2 timer 8-18 (8-14), ferier undtaget";
    await press(page, "From a sign");
    await field(page, "Sign text").fill(text);
    await page.keyboard.press("Escape");
    await expectText(page, /^Not understood: .*ferier/);
    await expectAccessible(page);
    await press(page, "Replace all rules");
    expect(await field(page, "Words to show").inputValue()).toBe(text);
    await save(page);
    expect(await stored()).toMatchObject({
      incomplete: true,
      gaps: [{ reason: "unread_text", text }],
      rules: [
        { days: [1, 2, 3, 4, 5], end: "18:00", maxMinutes: 120 },
        { days: [6], end: "14:00", maxMinutes: 120 },
      ],
    });
  });

  test("a form outlives a wish to leave, a lost connection and an expired sign-in", async () => {
    const { path } = await addZone(product, "Sejlivet", inOdense(4));
    const { page, token, stored } = await openConsole(product, path);
    await field(page, "Note to drivers").fill("Torvedag om onsdagen");
    await press(page, "Prices", "link");
    await press(page, "Keep editing");
    await press(page, "Account: editor@example.com");
    await press(page, "Sign out", "menuitem");
    await press(page, "Keep editing");

    await page.context().setOffline(true);
    await press(page, "Save zone");
    await expectText(page, "It is not known whether this was saved");
    await page.context().setOffline(false);

    await page.request.post("/auth/sign-out", { headers: { Authorization: `Bearer ${token}` } });
    // A refresh in the background may already have covered the page with the dialog.
    await page.getByText("Save zone").dispatchEvent("click");
    await signInAs(product, page, "editor@example.com");
    await press(page, "Sign in");
    await expectText(page, /^Saved .* by editor@example.com$/);
    expect((await stored()).note).toBe("Torvedag om onsdagen");

    await field(page, "Note to drivers").fill("Glem det");
    await press(page, "Prices", "link");
    await press(page, "Leave");
    await expectNoText(page, "Unsaved changes");
    expect(page.url()).toMatch(/\/console\/prices$/);
  });
});
