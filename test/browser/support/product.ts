import axe from "axe-core";
import { afterAll, beforeAll, describe, expect, inject, onTestFinished } from "vitest";
import { startStack } from "../../../dev/server/stack.ts";
import { emptyDatabase } from "../../support/databases.ts";
import { mapFileOf } from "../../support/map-file.ts";
import { sharedChromium } from "./chromium.ts";

const TUESDAY_10 = "2027-01-12T10:00:00+01:00";

/**
 * A suite in Chromium, with a real server of its own. The server holds the starter set, or the
 * files in `openData` if that is given. `env` is a function that gives further settings.
 * `product.stack` is set once the tests run.
 */
export function inChromium(title, suite, { openData = null, env, engine } = {}) {
  describe.skipIf(!inject("chromium"))(title, () => {
    const product = {
      openPhone: (options) => openPhone(product, options),
      openPage: (options) => openPage(product, options),
    };
    beforeAll(async () => {
      const settings = {
        ...(await emptyDatabase(engine)),
        // Without a map file, each page would spend a second on the sketch of five towns.
        KVARTER_MAP_FILE: openData ? "" : mapFileOf(),
        ...(await env?.()),
      };
      product.stack = await startStack({ env: settings, openData });
      product.browser = await sharedChromium();
    });
    afterAll(() => product.stack?.close());
    suite(product);
  });
}

/** A blank page with storage of its own. An uncaught error on it fails the test. */
async function openPage({ browser, stack }, options = {}) {
  const context = await browser.newContext({
    baseURL: stack.url,
    reducedMotion: "reduce",
    colorScheme: "dark",
    locale: "en-GB",
    ...options,
  });
  context.setDefaultTimeout(45_000);
  const errors = [];
  context.on("weberror", (event) => errors.push(event.error().stack));
  onTestFinished(async () => {
    await context.close();
    expect(errors).toEqual([]);
  });
  return context.newPage();
}

/** The app at phone size, past onboarding, with its clock running from `at`. No `position` denies it. */
async function openPhone(
  product,
  { at = TUESDAY_10, position, preferences, before, permissions = [], ...options } = {},
) {
  const state = { onboarded: true, ...preferences };
  const localStorage = [
    { name: "kvarter.preferences", value: JSON.stringify({ state, version: 1 }) },
  ];
  const page = await openPage(product, {
    viewport: { width: 390, height: 844 },
    geolocation: position && {
      latitude: position.lat,
      longitude: position.lng,
      accuracy: position.accuracyMeters ?? 8,
    },
    permissions: position ? ["geolocation", ...permissions] : permissions,
    storageState: { cookies: [], origins: [{ origin: product.stack.url, localStorage }] },
    ...options,
  });
  await page.clock.install({ time: new Date(at) });
  await before?.(page);
  await page.goto("/");
  return page;
}

/** Waits until the text is on screen. A string must match an element's whole text. */
export async function expectText(scope, text) {
  await scope.getByText(text, { exact: true }).filter({ visible: true }).first().waitFor();
}

export async function expectNoText(scope, text) {
  await scope
    .getByText(text, { exact: true })
    .filter({ visible: true })
    .first()
    .waitFor({ state: "hidden" });
}

export async function press(scope, name, role = "button") {
  await scope.getByRole(role, { name, exact: true }).click();
}

export async function expectAccessible(page) {
  if (await page.evaluate(() => !window.axe)) await page.evaluate(`${axe.source}; null`);
  const violations = await page.evaluate(
    async () => (await window.axe.run({ resultTypes: ["violations"] })).violations,
  );
  const serious = violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .map(({ id, nodes }) => ({ id, where: nodes.map((node) => node.html) }));
  expect(serious).toEqual([]);
}

/** For `openPhone`: the smallest screen, with a notch and a home bar. */
export const SMALL_PHONE = {
  viewport: { width: 320, height: 568 },
  async before(page) {
    const devTools = await page.context().newCDPSession(page);
    await devTools.send("Emulation.setSafeAreaInsetsOverride", { insets: { top: 44, bottom: 34 } });
  },
};
