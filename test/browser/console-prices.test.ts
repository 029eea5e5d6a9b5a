import { expect, test } from "vitest";
import { addZone, inConsole, openConsole, panel, ruleRow, save } from "./support/console.ts";
import { expectAccessible, expectNoText, expectText, press } from "./support/product.ts";
import { field } from "./support/sign-in.ts";

const inOdense = (n) => ({ lat: 55.4 + n / 100, lng: 10.38 });
const WEEKDAYS = { days: [1, 2, 3, 4, 5], start: "08:00", end: "18:00" };

inConsole("Prices from a date in the console", (product) => {
  async function openOnTuesday(path) {
    const opened = await openConsole(product, "/operators");
    await opened.page.clock.install({ time: "2027-01-12T10:00:00+01:00" });
    await opened.page.goto(`/console${path}`);
    return opened;
  }

  test("a price is scheduled past a bad date and an unlikely jump, and then withdrawn", async () => {
    const { zone, path, colleague } = await addZone(product, "Havnen", inOdense(0), { code: "H" });
    const { page } = await openOnTuesday(`/prices/${zone.id}`);
    await field(page, "New price in place of 12 kr").fill("1450");
    await field(page, "First day").fill("30.2.2027");
    await press(page, "Apply to 1 zone");
    await expectText(page, "That date does not exist.");
    expect(await field(page, "First day").inputValue()).toBe("30.2.2027");

    await field(page, "First day").fill("1.3.2027");
    await press(page, "Apply to 1 zone");
    await expectText(page, "From 12 kr to 1,450 kr");
    await press(page, "Go back");
    await field(page, "New price in place of 12 kr").fill("14,50");
    await press(page, "Apply to 1 zone");
    await expectText(page, "Changes 1 Mar 2027");
    expect((await colleague("GET", path)).rules).toMatchObject([
      { pricePerHourDkk: 14.5, validFrom: "2027-03-01" },
      { pricePerHourDkk: 12, validUntil: "2027-02-28" },
    ]);

    await press(page, "Havnen", "link");
    await expectText(panel(page, "Scheduled"), "14.50 kr/h");
    await expectAccessible(page);
    await press(page, "Withdraw the change from 1 Mar 2027");
    await expectText(page, "The change from 1 Mar 2027 is withdrawn");
    await expectNoText(page, "Changes 1 Mar 2027");
    expect((await colleague("GET", path)).rules).toEqual(zone.rules);
  });

  test("a zone with no rules joins its code's price list, and its rule takes the other fields", async () => {
    const rules = [{ ...WEEKDAYS, pricePerHourDkk: 19, validFrom: "2027-01-01" }];
    await addZone(product, "Torvet", inOdense(1), { code: "T", rules });
    const { path } = await addZone(product, "Sidegaden", inOdense(2), { rules: [] });
    const { page, stored } = await openOnTuesday(path);
    await field(page, "Zone code").fill("t");
    await press(page, "Join the price list");

    const row = ruleRow(page, 1);
    await press(row, "More fields");
    await field(row, "Last day").fill("31.12.2026");
    await field(row, "Season begins").fill("1/5");
    await field(row, "Season ends").fill("31.9");
    await field(row, "Paid per started").fill("1 t");
    await press(row, "Marked bays only");
    await press(page, "Save zone");
    await expectText(row, "That date does not exist.");
    await field(row, "Season ends").fill("30.9");
    await expectText(row, "The last day cannot be before the first.");
    await field(row, "Last day").fill("31.12.2027");
    await save(page);
    expect((await stored()).rules).toMatchObject([
      {
        ...rules[0],
        validUntil: "2027-12-31",
        season: { from: "05-01", until: "09-30" },
        billingMinutes: 60,
        conditions: ["marked_bays"],
      },
    ]);
  });
});
