import { expect, test } from "vitest";
import { EXAMPLE_SPOTS } from "../../dev/examples.ts";
import { expectCard } from "./support/map.ts";
import { openDetail } from "./support/place.ts";
import { expectText, inChromium, press } from "./support/product.ts";

const DESKTOP = { viewport: { width: 1280, height: 720 } };

inChromium("the app in a desktop browser", (product) => {
  test("Back closes one page at a time, and the keyboard reaches only what is showing", async () => {
    const page = await product.openPhone({ ...DESKTOP, position: EXAMPLE_SPOTS.twoHours });
    await openDetail(page);
    await press(page, "Checklist");
    await page.getByRole("checkbox", { name: "Set disc" }).press("Space");
    await page.getByRole("checkbox", { name: "Set disc", checked: true }).waitFor();
    expect(page.url()).toBe(`${product.stack.url}/`);
    await page.goBack();
    await expectText(page, "All rules");
    await page.goBack();
    await expectCard(page, "Max 2 hours");

    await page.getByRole("tab", { name: "Parking" }).press("Space");
    await expectText(page, "No reminder is set. Park here sets one.");
    await page.getByRole("button", { name: "I've left" }).press("Shift+Tab");
    expect(await page.locator("[aria-hidden=true] :focus").count()).toBe(0);
    await page.goBack();
    await expectCard(page, "Max 2 hours");
  });

  test("the time and place chosen under the flask outlast a reload", async () => {
    const page = await product.openPhone(DESKTOP);
    await press(page, "Try a time and place");
    await press(page, "Tue 13:05");
    await press(page, "2 hours", "radio");
    await press(page, "OK");
    await page.reload();
    await expectCard(page, "Max 2 hours", "15:15");
  });

  test("a proxy's error page is a failed download, not a lack of signal", async () => {
    const fail = (call) => call.fulfill({ status: 502, body: "<h1>Bad Gateway</h1>" });
    const page = await product.openPhone({
      ...DESKTOP,
      position: EXAMPLE_SPOTS.twoHours,
      before: (blank) => blank.route(/\/zones\b/, fail),
    });
    await expectText(page, "The download failed");
  });
});
