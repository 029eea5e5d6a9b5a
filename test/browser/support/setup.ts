import { buildIfStale, builds } from "../../../dev/server/builds.ts";
import { findChromium } from "../../support/programs.ts";

/** Vitest's global setup: finds Chromium and builds what it will open. */
export default async function prepareBrowser({ provide }) {
  const chromium = findChromium();
  provide("chromium", chromium);
  if (chromium) await Promise.all(builds.map(buildIfStale));
}
