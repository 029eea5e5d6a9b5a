import { expect, test } from "vitest";
import { EXAMPLE_SPOTS } from "../../dev/examples.ts";
import { tapMap } from "./support/map.ts";
import { expectAccessible, expectText, inChromium, press } from "./support/product.ts";
import { openSignedIn } from "./support/sign-in.ts";

const tuesday = (time) => `2027-01-12T${time}:00+01:00`;
const ARRIVAL = { at: tuesday("13:05"), position: EXAMPLE_SPOTS.twoHours };

/** Keeps each notification that the page hands to the browser. */
function watchNotifications() {
  window.notified = [];
  window.Notification = class extends Notification {
    constructor(...details) {
      super(...details);
      window.notified.push(this);
    }
  };
}

const notified = (page) => page.evaluate(() => window.notified.map(({ title }) => title));

async function skipTo(page, time) {
  await page.clock.fastForward(Date.parse(tuesday(time)) - (await page.evaluate(() => Date.now())));
}

async function openParkHere(page) {
  await press(page, "Park here");
  await page.getByRole("button", { name: "Edit arrival" }).waitFor();
}

async function confirmParking(page, remindedAt) {
  await press(page, "Park here");
  await page.getByRole("timer").waitFor();
  await expectText(page, remindedAt);
}

inChromium("parking", (product) => {
  async function arrive(options) {
    const { page, elsewhere } = await openSignedIn(product, {
      ...ARRIVAL,
      permissions: ["notifications"],
      before: (blank) => blank.addInitScript(watchNotifications),
      ...options,
    });
    // The server tells active from expired by its own clock.
    const onServer = async () =>
      (await elsewhere("GET", "/sessions")).map(
        ({ zoneId, state }) => `${zoneId}: ${state === "ended" ? state : "open"}`,
      );
    return { page, onServer };
  }

  test("acceptance check 4: at 13:05 in a two-hour zone the disc is set to 13:15", async () => {
    const page = await product.openPhone({ ...ARRIVAL, colorScheme: "light" });
    await press(page, "Checklist");
    await expectText(page, "Set disc to 13:15");
    await expectText(page, "Move by 15:15");
    await page.getByRole("checkbox", { name: "Set disc" }).click();
    await page.getByRole("checkbox", { name: "Set disc", checked: true }).waitFor();
    await expectAccessible(page);
    await press(page, "Done");
    await expectText(page, "Max 2 hours");
  });

  test("acceptance check 6: a 15-minute lead sets the reminder for 15:00, and the countdown runs", async () => {
    const { page } = await arrive();
    await press(page, "Checklist");
    await expectText(page, "Set disc to 13:15");
    await press(page, "Done");
    await skipTo(page, "13:20");
    await openParkHere(page);
    await page.getByRole("radio", { name: "15 min", checked: true }).waitFor();
    await expectAccessible(page);
    await confirmParking(page, "15:00");
    await expectText(page, "Move by 15:15");
    await expectText(page, "In a browser, reminders work only while the page is open.");
    await expectAccessible(page);
    expect(await notified(page)).toEqual([]);

    await skipTo(page, "14:06");
    await page.reload();
    await page.getByRole("button", { name: /^Parked/ }).click();
    await expectText(page.getByRole("timer"), /^1:0\d:\d\d$/);
    await press(page, "Edit reminder");
    await expectAccessible(page);
  });

  test("acceptance check 7: offline, the reminder appears at 15:00 and leads to the session", async () => {
    const { page } = await arrive({ colorScheme: "light" });
    await openParkHere(page);
    await expectAccessible(page);
    await confirmParking(page, "15:00");
    await press(page, "Map", "tab");
    await page.context().setOffline(true);
    await skipTo(page, "14:58");
    expect(await notified(page)).toEqual([]);
    await skipTo(page, "15:00");
    await expect.poll(() => notified(page)).toEqual(["Your time runs out at 15:15"]);

    await page.evaluate(() => window.notified[0].dispatchEvent(new Event("click")));
    await skipTo(page, "15:16");
    await expectText(page.getByRole("timer"), "Ran out 15:15");
    await expectAccessible(page);
    await press(page, "I've left");
    await expectText(page, "You are not parked");
    await expectAccessible(page);
  });

  test("acceptance check 9: a new session ends the old one, and one reminder remains", async () => {
    const { page, onServer } = await arrive();
    await openParkHere(page);
    await confirmParking(page, "15:00");
    await press(page, "Map", "tab");
    await openParkHere(page);
    await tapMap(page, EXAMPLE_SPOTS.electricExempt);
    await expectText(page, "This ends your current parking: Example 2-hour zone");
    await expectText(page, "3 hours");
    await confirmParking(page, "16:00");
    await expect
      .poll(onServer)
      .toEqual(["example-electric-exemption: open", "example-2-hour-zone: ended"]);
    await skipTo(page, "16:01");
    await expect.poll(() => notified(page)).toEqual(["Your time runs out at 16:15"]);
  });

  test("a paid stay counts its cost, reminds on request, and is kept afterwards", async () => {
    const permissions = ["notifications", "clipboard-read", "clipboard-write"];
    const { page } = await arrive({ position: EXAMPLE_SPOTS.paid, permissions });
    await expectText(page, /Cheaper nearby/);
    await openParkHere(page);
    await confirmParking(page, "0 kr");
    await press(page, "Paid to 14:05", "radio");
    await expectText(page, "Keep this page open");
    await expectAccessible(page);
    await skipTo(page, "13:50");
    await expectText(page, "15 kr");
    await expect.poll(() => notified(page)).toEqual(["You have paid until 14:05"]);

    await press(page, "I've left");
    await expectText(page, "Parking ended");
    await page.getByRole("button", { name: /13:05–13:5/ }).click();
    await press(page, "Share");
    await expectText(page, "Copied");
    expect(await page.evaluate(() => navigator.clipboard.readText())).toContain("13:05: 20 kr/h");
    await expectAccessible(page);
  });

  test("parking offline, restarting and reconnecting leaves one session on the server", async () => {
    const { page, onServer } = await arrive();
    await openParkHere(page);
    await page.route(/\/(sessions|vehicles|account|zones)\b/, (route) => route.abort());
    await confirmParking(page, "15:00");
    await page.reload();
    await expectText(page, "Move by 15:15");
    expect(await onServer()).toEqual([]);

    await page.unrouteAll();
    await skipTo(page, "13:30");
    await expect.poll(onServer).toEqual(["example-2-hour-zone: open"]);
  });
});
