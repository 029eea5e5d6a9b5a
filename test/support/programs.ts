import { existsSync, globSync } from "node:fs";
import path from "node:path";

/** Finds a program on PATH or in `moreFolders`. If it is missing, CI fails and others are told. */
export function findProgram(title, names, moreFolders = []) {
  const folders = [...process.env.PATH.split(path.delimiter), ...globSync(moreFolders)];
  const found = names
    .flatMap((name) => folders.map((folder) => path.resolve(folder, name)))
    .find((file) => existsSync(file));
  if (found) return found;
  if (process.env.CI) throw new Error(`${title} is missing, and CI skips nothing.`);
  console.warn(`${title} was not found, so the suites that need it are skipped.`);
  return null;
}

export function findChromium() {
  const { CHROMIUM } = process.env;
  return findProgram(
    "Chromium",
    CHROMIUM ? [CHROMIUM] : ["chromium", "chromium-browser", "google-chrome"],
  );
}
