import { existsSync } from "node:fs";
import { describe } from "vitest";
import { openDataFolder } from "../../dev/server/folders.ts";

/** A suite on the publishers' real files, which are not part of the repository. */
export function onOpenData(title, suite) {
  const present = existsSync(openDataFolder);
  if (!present) console.warn(`Skipped "${title}": the folder KVARTER_OPEN_DATA is not there.`);
  describe.skipIf(!present)(title, () => suite(openDataFolder));
}
