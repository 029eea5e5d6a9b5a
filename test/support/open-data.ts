import { existsSync, globSync, mkdirSync, symlinkSync } from "node:fs";
import path from "node:path";
import { describe } from "vitest";
import { openDataFolder } from "../../dev/server/folders.ts";
import { scratchFolder } from "./databases.ts";

/** The same folder but for the country's OpenStreetMap file, which takes seconds to import. */
function townsOnly() {
  const folder = scratchFolder();
  for (const name of globSync("**/*.{geojson,pmtiles}", { cwd: openDataFolder })) {
    mkdirSync(path.join(folder, path.dirname(name)), { recursive: true });
    symlinkSync(path.join(openDataFolder, name), path.join(folder, name));
  }
  return folder;
}

/** A suite on the publishers' real files, which are not part of the repository. */
export function onOpenData(title, suite, { wholeCountry = false } = {}) {
  const present = existsSync(openDataFolder);
  if (!present) console.warn(`Skipped "${title}": the folder KVARTER_OPEN_DATA is not there.`);
  describe.skipIf(!present)(title, () =>
    suite(wholeCountry || !present ? openDataFolder : townsOnly()),
  );
}
