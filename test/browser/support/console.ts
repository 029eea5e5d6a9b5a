import { describe, inject } from "vitest";
import { onBothDatabases } from "../../support/databases.ts";
import { square } from "../../support/publisher-files.ts";
import { inChromium, press } from "./product.ts";

export const DESKTOP = { width: 1360, height: 900 };

/**
 * The app's browser suites run on SQLite, so the console's take PostgreSQL where there is one. They
 * run on both with `onBoth`, and all of them do with BOTH_DATABASES=1.
 */
export function inConsole(title, suite, { onBoth = process.env.BOTH_DATABASES, ...options } = {}) {
  const run = (engine) => inChromium("in Chromium", suite, { ...options, engine });
  if (onBoth) return onBothDatabases(title, run);
  const engine = inject("postgresUrl") ? "PostgreSQL" : "SQLite";
  describe(`${title} on ${engine}`, () => run(engine));
}

/** Calls the staff routes as an editor at another desk. */
async function staffMember({ stack: { deps, url } }, email) {
  await deps.staffRecords.add(email);
  const { token } = await deps.accounts.issueToken(email);
  async function call(method, path, body) {
    const headers = { "Content-Type": "application/json", Authorization: `Bearer ${token}` };
    const response = await fetch(`${url}/staff${path}`, {
      method,
      headers,
      body: JSON.stringify(body),
    });
    if (!response.ok) throw new Error(await response.text());
    return response.json();
  }
  return { email, token, call };
}

/** The console at `path`, for an editor who signed in earlier. */
export async function openConsole(product, path, options = {}) {
  const { email, token } = await staffMember(product, "editor@example.com");
  const { call } = await staffMember(product, "colleague@example.com");
  const value = JSON.stringify({ state: { email, token }, version: 0 });
  const origins = [
    { origin: product.stack.url, localStorage: [{ name: "kvarter.console.sign-in", value }] },
  ];
  const page = await product.openPage({
    viewport: DESKTOP,
    storageState: { cookies: [], origins },
    ...options,
  });
  await page.goto(`/console${path}`);
  /** The record whose page is open, as the server has it. */
  const stored = () => call("GET", new URL(page.url()).pathname.replace("/console", ""));
  return { page, token, call, stored };
}

export function panel(page, name) {
  return page.getByRole("region", { name, exact: true });
}

export function ruleRow(page, number) {
  return page.getByRole("group", { name: `Rule ${number}`, exact: true });
}

export async function choose(scope, name, label) {
  await scope.getByRole("combobox", { name, exact: true }).selectOption({ label });
}

/** Presses the button, and waits until the server has taken the form. */
export async function save(page, button = "Save zone") {
  await press(page, button);
  await page.getByText(/^Saved .* by editor@example.com$/).waitFor();
}

/** Once the map has loaded: gives the screen point that lies so far from the map's middle. */
export async function pointsOnMap(page) {
  await page.getByRole("button", { name: "Zoom in" }).waitFor();
  const canvas = panel(page, "Map");
  await canvas.evaluate((element) => element.scrollIntoView({ block: "center" }));
  const { x, y, width, height } = await canvas.boundingBox();
  return (right, down) => [x + width / 2 + right, y + height / 2 + down];
}

/** Picks a drawing tool and draws a square, which reaches `half` points from its middle. */
export async function drawSquare(page, tool, half, right = 0) {
  await press(page, tool);
  await page.getByText("Click each corner").waitFor();
  const at = await pointsOnMap(page);
  for (const [x, y] of [
    [-1, -1],
    [1, -1],
    [1, 1],
    [-1, 1],
    [-1, -1],
  ]) {
    await page.mouse.click(...at(right + x * half, y * half));
  }
  await page.getByText("Click each corner").waitFor({ state: "hidden" });
}

/** A paid zone around `centre`, added by another editor. */
export async function addZone(product, name, centre, more = {}) {
  const { call } = await staffMember(product, "colleague@example.com");
  const [operator] = await call("GET", "/operators");
  const zone = await call("POST", "/zones", {
    name,
    municipality: "Odense",
    kind: "paid",
    operatorId: operator.id,
    polygon: square(centre),
    rules: [{ days: [1, 2, 3, 4, 5], start: "08:00", end: "18:00", pricePerHourDkk: 12 }],
    ...more,
  });
  return { zone, path: `/zones/${encodeURIComponent(zone.id)}`, colleague: call };
}
