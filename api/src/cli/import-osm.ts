import { once } from "node:events";
import path from "node:path";
import { Worker } from "node:worker_threads";

/** The same extension as this file: TypeScript in a checkout, and JavaScript in a release. */
const WORKER_FILE = path.join(
  import.meta.dirname,
  `osm-worker${path.extname(import.meta.filename)}`,
);

/** With 2 GB or more to spare, V8 lets its heap grow to four times what is in use. */
const resourceLimits = { maxOldGenerationSizeMb: 1024, maxYoungGenerationSizeMb: 96 };

/** Imports in a thread, since only a thread can be given limits on its memory. */
export async function importOsm(file: string | undefined, options: object) {
  await once(new Worker(WORKER_FILE, { workerData: { file, options }, resourceLimits }), "exit");
}
