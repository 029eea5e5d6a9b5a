import { buildIfStale, builds } from "../../../dev/server/builds.ts";
import { findProgram } from "../../support/programs.ts";

/** Vitest's global setup: finds Chromium and builds what it will open. */
export default async function prepareBrowser({ provide }) {
  const names = process.env.CHROMIUM
    ? [process.env.CHROMIUM]
    : ["chromium", "chromium-browser", "google-chrome"];
  const chromium = findProgram("Chromium", names);
  provide("chromium", chromium);
  if (chromium) await Promise.all(builds.map(buildIfStale));
}
