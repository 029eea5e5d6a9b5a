import { existsSync } from "node:fs";
import path from "node:path";
import { expect, onTestFinished, test } from "vitest";
import { EXAMPLE_CATALOGUE, EXAMPLE_SPOTS } from "../../dev/examples.ts";
import { developmentSites } from "../../dev/server/folders.ts";
import { launchChromium } from "./support/chromium.ts";
import { drawnZones, expectCard, tapMap } from "./support/map.ts";
import { expectText, inChromium } from "./support/product.ts";

/** As on a phone: the app's own files are at hand, and nothing else is. */
function serveOnlyTheApp(route) {
  const { pathname } = new URL(route.request().url());
  const file = path.join(developmentSites.app, pathname === "/" ? "index.html" : pathname);
  return existsSync(file) ? route.fulfill({ path: file }) : route.abort();
}

inChromium("the zone cache", (product) => {
  test("says that nothing is downloaded, then fills, and drops a deleted zone", async () => {
    const page = await product.openPhone({
      position: EXAMPLE_SPOTS.free,
      before: (page) => page.route("**/zones*", (route) => route.abort()),
    });
    await expectText(page, "Not downloaded yet");
    await page.unrouteAll();
    await page.clock.fastForward("05:00");
    await expectCard(page, "Free now");

    const zones = EXAMPLE_CATALOGUE.zones.filter(({ kind }) => kind !== "free");
    await product.stack.deps.catalogueWriter.applyImport({
      origin: "examples",
      actor: "test",
      catalogue: { ...EXAMPLE_CATALOGUE, zones },
    });
    await page.clock.fastForward("05:00");
    await expectCard(page, "No rule data for this spot.");
  });

  test("works in a second tab, which cannot open the first one's file", async () => {
    const first = await product.openPhone({ position: EXAMPLE_SPOTS.paid });
    await expectCard(first, "Example paid zone");
    const second = await first.context().newPage();
    await second.goto("/");
    await expectCard(second, "Example paid zone");
    await second.close();
    await tapMap(first, EXAMPLE_SPOTS.twoHours);
    await expectCard(first, "Max 2 hours");
  });

  test("works over plain http, where a page has no files", async () => {
    const browser = await launchChromium(
      "--host-resolver-rules=MAP kvarter.test 127.0.0.1",
      "--no-proxy-server",
    );
    onTestFinished(() => browser.close());
    const page = await browser.newPage({ locale: "en-GB" });
    await page.addInitScript(() => {
      localStorage["kvarter.preferences"] = '{"state":{"onboarded":true},"version":1}';
    });
    await page.goto(product.stack.url.replace("127.0.0.1", "kvarter.test"));
    expect(await page.evaluate(() => isSecureContext)).toBe(false);
    await tapMap(page, EXAMPLE_SPOTS.paid);
    await expectCard(page, "Example paid zone");
  });

  test("answers and draws after a restart with the server stopped", async () => {
    const page = await product.openPhone({ position: EXAMPLE_SPOTS.paid });
    await expectCard(page, "Example paid zone");
    await page.context().route("**", serveOnlyTheApp);
    await product.stack.close();
    await page.reload();
    await expectCard(page, "Example paid zone", "Example Kommune", "20 kr");
    expect(await drawnZones(page)).toContain("example-2-hour-zone");
    await tapMap(page, { lat: 55.6786, lng: 12.5333 });
    await expectCard(page, "Frederiksberg Kommune");
  });
});
