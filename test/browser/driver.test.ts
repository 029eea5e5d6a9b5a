import { expect, test } from "vitest";
import { EXAMPLE_SPOTS } from "../../dev/examples.ts";
import { LOGINS } from "../../dev/server/logins.ts";
import {
  SMALL_PHONE,
  expectAccessible,
  expectNoText,
  expectText,
  inChromium,
  press,
} from "./support/product.ts";
import { field, openSignedIn, signInAs } from "./support/sign-in.ts";

const EMPTY = "Add your car to see rules for it.";
const ACCOUNT_CALLS = /\/(account|vehicles|sessions)\b/;

async function expectScreen(page, text) {
  await expectText(page, text);
  await expectAccessible(page);
}

inChromium("the driver's account", (product) => {
  test("onboarding is swiped or stepped through, and leads to the map once", async () => {
    const page = await product.openPhone({ preferences: { onboarded: false } });
    await expectScreen(page, "Get started");
    await page.getByRole("heading", { name: "May I park here?" }).hover();
    await page.mouse.wheel(390, 0);
    await expectText(page, "Continue");
    await press(page, "Switch to light theme");
    await press(page, "Skip");
    await page.getByRole("heading", { name: "Back in time" }).waitFor();
    await expectScreen(page, "Continue");
    await press(page, "Skip");
    await expectText(page, "Turn on location to see rules where you are.");

    await page.reload();
    await expectText(page, "Turn on location to see rules where you are.");
  });

  test("on a small phone, the welcome's words and the plan's price stand above the button", async () => {
    const page = await product.openPhone({
      ...SMALL_PHONE,
      position: EXAMPLE_SPOTS.twoHours,
      preferences: { onboarded: false },
    });
    async function expectAbove(text, name) {
      const words = await page.getByText(text).boundingBox();
      const button = await page.getByRole("button", { name }).boundingBox();
      expect(words.y + words.height).toBeLessThanOrEqual(button.y - 12);
    }
    await expectAbove(/It works offline too/, "Get started");
    await press(page, "Skip");
    await press(page, "Park here");
    await expectAbove("29 kr", "Start free month");
  });

  test("acceptance check 5: Park here opens the Paywall once the trial has expired", async () => {
    const page = await product.openPhone({ position: EXAMPLE_SPOTS.twoHours });
    await press(page, "Account", "tab");
    await expectScreen(page, "Sign in with your e-mail");
    await signInAs(product, page, LOGINS.expired);
    await expectScreen(page, "No subscription");

    await press(page, "Map", "tab");
    await press(page, "Park here");
    await expectScreen(page, "29 kr");
    await expectText(page, "Your free month has ended");

    await press(page, "Subscribe");
    await page.getByRole("heading", { name: "Park here" }).waitFor();
  });

  test("acceptance check 10: a new account's first vehicle is listed and active", async () => {
    // The trial starts by the server's clock.
    const page = await product.openPhone({ at: Date.now(), colorScheme: "light" });
    await press(page, "Vehicles", "tab");
    await press(page, "Try it free for a month");
    await expectScreen(page, "Try it all for a month");
    await press(page, "Start free month");
    await expectScreen(page, "Sign in with your e-mail");
    await signInAs(product, page, "new@example.com");
    await expectScreen(page, "A name and its fuel are all it takes.");
    await expectText(page, EMPTY);

    await press(page, "Add vehicle");
    await press(page, "Save");
    await expectScreen(page, "Give the vehicle a name.");
    await field(page, "Name").fill("Family car");
    await field(page, "Plate (optional)").pressSequentially("ab 12 345");
    await press(page, "Petrol", "radio");
    await press(page, "Save");

    const entry = page.getByRole("listitem", { name: "Family car" });
    for (const text of ["Active", "Petrol", "AB12345"]) await expectText(entry, text);
    await expectNoText(page, EMPTY);
    await expectAccessible(page);
  });

  test("the second tap on a control that closes something lands on nothing", async () => {
    const { page } = await openSignedIn(product, { vehicles: [{}] });
    await page.evaluate(() =>
      addEventListener("click", ({ target }) => (window.inApp = !!target.closest("main")), true),
    );
    const lastTapReachedPage = () => page.evaluate(() => window.inApp);
    async function tapTwice(name) {
      expect(await lastTapReachedPage()).toBe(true);
      await page.getByRole("button", { name, exact: true }).dblclick({ delay: 30 });
      expect(await lastTapReachedPage(), name).toBe(false);
    }
    await press(page, "Account", "tab");
    for (const closing of ["Cancel", "Close"]) {
      await press(page, "Sign out");
      await tapTwice(closing);
    }
    await press(page, "Vehicles", "tab");
    for (const closing of ["Back", "Save"]) {
      await press(page, "Edit Family car");
      await tapTwice(closing);
    }
    await expectText(page, "Rules are shown for Family car.");
  });

  test("a vehicle added offline outlasts a reload and arrives, and deletion removes it all", async () => {
    const { page, elsewhere } = await openSignedIn(product, {
      vehicles: [{}],
      // As on a plain-http address.
      before: (blank) => blank.addInitScript(() => delete Crypto.prototype.randomUUID),
    });
    await page.route(ACCOUNT_CALLS, (call) => call.abort());
    await press(page, "Vehicles", "tab");
    await press(page, "Add vehicle");
    await field(page, "Name").fill("Runabout");
    await page.getByRole("button", { name: "Save" }).dblclick();
    await expectText(page, "Saved on this phone");

    await page.reload();
    await press(page, "Account", "tab");
    await press(page, "Delete account");
    await press(page, "Delete");
    await expectScreen(page, "The deletion was not confirmed");

    await page.unroute(ACCOUNT_CALLS);
    await page.clock.fastForward("02:00");
    await expectNoText(page, "Saved on this phone");
    expect(await elsewhere("GET", "/vehicles")).toMatchObject([{}, { name: "Runabout" }]);

    await press(page, "Delete");
    await expectText(page, "Sign in with your e-mail");
    expect(await elsewhere("GET", "/account")).toMatchObject({ code: "signed_out" });
    const kept = await page.evaluate(() => JSON.stringify(localStorage));
    expect(kept).not.toMatch(/kvarter\.token|example\.com|Runabout/);
  });
});
