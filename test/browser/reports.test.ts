import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { addZone, choose, openConsole, panel, save } from "./support/console.ts";
import { choosePhoto, dragCorner } from "./support/photo.ts";
import { cardOn, expectTexts } from "./support/place.ts";
import { expectAccessible, expectText, inChromium, press } from "./support/product.ts";
import { field, openSignedIn } from "./support/sign-in.ts";

const IN_ODENSE = { at: "2027-01-12T13:05:00+01:00", position: { lat: 55.4, lng: 10.39 } };
const IN_NYBORG = { lat: 55.312, lng: 10.79 };
const OF_THE_READER = /photo-reader|text-reader/;
const MARKUP = '<img src="x" onerror="throw 1"> New sign';

inChromium("from the street back into the map", (product) => {
  test("from a picture in Odense to a reminder, a report, an editor's zone and another driver's card", async () => {
    const requests = [];
    const { page, user } = await openSignedIn(product, {
      ...IN_ODENSE,
      vehicles: [{}],
      permissions: ["notifications"],
      before: (blank) => blank.context().on("request", (request) => requests.push(request)),
    });
    const verdict = page.getByTestId("sign-verdict");
    await press(page, "Read a sign here");
    await expectText(page, "Take photo");
    const atLaunch = requests.splice(0);
    expect(atLaunch.map((each) => each.url()).filter((url) => OF_THE_READER.test(url))).toEqual([]);
    for (const script of atLaunch.filter((each) => each.url().includes("/_expo/"))) {
      const code = await (await fetch(script.url())).text();
      expect(code.match(/text-reader|launchCameraAsync|ImageManipulator/)?.[0]).toBeUndefined();
    }

    await choosePhoto(page);
    await dragCorner(page, "top-left", 90, 50);
    await dragCorner(page, "bottom-right", -70, -120);
    await expectAccessible(page);
    await press(page, "Read the sign");
    await press(page, "No symbols");
    expect(await field(page, "Other words").inputValue()).toMatch(
      /^15 min\.?\n8-19\n\(9-15\)\n0-24\nElbiler undtaget$/,
    );
    await expectText(page, "0-24 is drawn in red. Change");
    expect(await verdict.count()).toBe(0);
    await expectAccessible(page);

    // The reader came from our own server, and nothing was sent anywhere.
    const urls = requests.map((each) => each.url()).filter((url) => url.startsWith("http"));
    expect(urls).toContain(`${product.stack.url}/text-reader/recognition.onnx`);
    expect(urls.filter((url) => !url.startsWith(product.stack.url))).toEqual([]);
    expect(requests.filter((each) => each.method() !== "GET")).toEqual([]);

    await press(page, "Yes, it matches");
    await press(page, "No, none");
    await expectTexts(verdict, /Max 15 min/, "13:30");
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
    await expectTexts(panel(desk, "What the driver saw"), MARKUP, "(9-15)", /Max 15 min/);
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
