import { openContainer, type Cradle } from "../container/container.ts";
import { readSettings } from "../settings.ts";

/** Opens the database for the length of one verb. */
export async function withCradle<Result>(work: (cradle: Cradle) => Promise<Result>) {
  const container = await openContainer(readSettings(process.env));
  try {
    return await work(container.cradle);
  } finally {
    await container.dispose();
  }
}
