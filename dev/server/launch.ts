import { existsSync } from "node:fs";
import { buildWithProgress, builds } from "./builds.ts";
import { openDataFolder } from "./folders.ts";
import { LOGINS } from "./logins.ts";
import { startStack } from "./stack.ts";

async function buildAndStart(env: NodeJS.ProcessEnv) {
  await buildWithProgress(builds);
  return startStack({
    env,
    openData: existsSync(openDataFolder) ? openDataFolder : null,
    onProgress: (step) => console.log(`  ${step}`),
    onCode: (address, code) => console.log(`Sign-in code for ${address}: ${code}`),
  });
}

/** Starts the product from a terminal: shows progress, prints the addresses, and stops on Ctrl+C. */
export async function launch(env: NodeJS.ProcessEnv) {
  const stack = await buildAndStart(env).catch((error: Error) => {
    console.error(`Kvarter did not start. ${error.message}`);
    process.exit(1);
  });
  // The first style draws the sketch, which would hold up the first visitor's requests.
  await stack.deps.backdrop.style("dark", "en");
  console.log(`
Kvarter is running.

  App      ${stack.url}
  Console  ${stack.url}/console
  API      ${stack.url}/docs
  Inbox    ${stack.mail.inboxUrl}

Sign in with any address, or with ${Object.values(LOGINS).join(", ")}.
Codes appear here and in the inbox.
`);
  process.on("SIGINT", stack.close).on("SIGTERM", stack.close);
  return stack;
}
