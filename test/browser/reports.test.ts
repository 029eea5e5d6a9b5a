import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { addZone, choose, openConsole, panel, save } from "./support/console.ts";
import { cardOn, expectTexts } from "./support/place.ts";
import { expectAccessible, expectText, inChromium, press } from "./support/product.ts";
import { field, openSignedIn } from "./support/sign-in.ts";

const IN_ODENSE = { at: "2027-01-12T13:05:00+01:00", position: { lat: 55.4, lng: 10.39 } };
const IN_NYBORG = { lat: 55.312, lng: 10.79 };
const MARKUP = '<img src="x" onerror="throw 1"> New sign';

inChromium("from the street back into the map", (product) => {
  test("from a sign in Odense to a reminder, a report, an editor's zone and another driver's card", async () => {
    const { page, user } = await openSignedIn(product, {
      ...IN_ODENSE,
      vehicles: [{}],
      permissions: ["notifications"],
    });
    await press(page, "Read a sign here");
    await press(page, "Parking", "radio");
    await field(page, "Other words").fill("15 min. 8-19");
    await press(page, "No, none");
    await press(page, "Park here");
    await page.getByRole("button", { name: "Edit arrival" }).waitFor();
    await press(page, "Park here");
    await page.getByRole("timer").waitFor();
    await expectTexts(page, "Move by 13:30", "13:15");

    await press(page, "Map", "tab");
    await press(page, "Tell Kvarter");
    await field(page, "Anything to add?").fill(MARKUP);
    await expectAccessible(page);
    await press(page, "Send report");
    await expectText(page, "Thank you");
    await page.close();

    const other = await product.openPhone(IN_ODENSE);
    await expectText(cardOn(other), "No rule data for this spot.");

    const { page: desk, call, stored } = await openConsole(product, "/operators");
    await press(desk, "Reports 1 open", "link");
    await press(desk, "Near Odense", "link");
    await expectText(panel(desk, "What the app says there"), "No rule data for this spot.");
    await expectTexts(panel(desk, "What the driver saw"), MARKUP, /Max 15 min/);
    await expectAccessible(desk);
    await press(desk, "Draft a zone", "link");
    await field(desk, "Name").fill("Nørregade");
    await desk.getByRole("combobox", { name: "Municipality" }).fill("Odense");
    await choose(desk, "Operator", "Københavns Kommune");
    await save(desk);
    await desk.getByRole("link", { name: "Reports", exact: true }).waitFor();

    const [zone, reports] = [await stored(), await call("GET", "/reports")];
    expect(reports.rows).toMatchObject([{ state: "done", zoneId: zone.id }]);
    const seenByStaff = JSON.stringify([zone, reports, await call("GET", "/changes")]);
    for (const trace of [user.id, user.email]) expect(seenByStaff).not.toContain(trace);
    expect(JSON.stringify(zone)).not.toContain("New sign");

    await other.reload();
    await expectTexts(cardOn(other), "Nørregade", /Max 15 min/);
  });

  test("an editor dismisses a report, takes that back, and corrects its zone", async () => {
    const { path } = await addZone(product, "Havnen", IN_NYBORG);
    const { accounts, reports } = product.stack.deps;
    const report = {
      ...IN_NYBORG,
      id: randomUUID(),
      accuracyMeters: null,
      carParkId: null,
      seenAt: "2026-01-13T09:00:00.000Z",
      pole: null,
      words: "The code is 5800",
    };
    await reports.receive((await accounts.open("sender@example.com")).id, report);

    const { page, call } = await openConsole(product, `/reports/${report.id}`);
    await expectText(panel(page, "What the app says there"), "Paid until 18:00");
    await press(page, "Dismiss");
    await expectText(page, "No reports are waiting");
    await press(page, "Undo");
    await press(page, "Near Nyborg", "link");
    await press(page, "Correct zone Havnen", "link");
    await field(page, /code/i).fill("5800");
    await expectText(page, report.words);
    await save(page);
    expect((await call("GET", path)).code).toBe("5800");
    expect((await call("GET", `/reports/${report.id}`)).state).toBe("done");
  });
});
