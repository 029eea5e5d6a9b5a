import { pino } from "pino";
import { openContainer, type Dependencies } from "../container/container.ts";
import { readSettings } from "../settings.ts";

/** Opens the database for the length of one verb. Standard output is kept for results. */
export async function withDependencies<Result>(work: (deps: Dependencies) => Promise<Result>) {
  const settings = readSettings(process.env);
  const log = pino({ level: settings.logLevel }, process.stderr);
  const container = await openContainer(settings, { log });
  try {
    return await work(container.cradle);
  } finally {
    await container.dispose();
  }
}
