import { openContainer } from "@kvarter/api/container/container";
import { listen } from "@kvarter/api/http/server";
import { readSettings } from "@kvarter/api/settings";
import { developmentSites } from "./folders.ts";

/** The real server, with everything that development adds around it. */
export async function startStack({ env }: { env: NodeJS.ProcessEnv }) {
  const container = await openContainer(readSettings(env));
  const server = await listen(container.cradle, developmentSites);
  return {
    url: server.url,
    cradle: container.cradle,
    async close() {
      await server.close();
      await container.dispose();
    },
  };
}
