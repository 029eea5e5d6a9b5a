import { GRACE_MS } from "../http/graceful-close.ts";
import { listen } from "../http/server.ts";
import { keepToThisMachine } from "../http/this-machine.ts";
import { releaseSites } from "../release-sites.ts";
import { checkServerSettings } from "../validators/settings.ts";
import { withDependencies } from "./with-dependencies.ts";

const EXIT_WITHIN_MS = GRACE_MS + 2000;

/** Resolves when the server has been told to stop, and has. */
export async function serve() {
  checkServerSettings(process.env);
  const guard = keepToThisMachine(process.env);
  await withDependencies(async (deps) => {
    const { url, close } = await listen(deps, releaseSites, guard);
    const toldToStop = new Promise((stop) => process.on("SIGINT", stop).on("SIGTERM", stop));
    console.log(`App      ${url}\nConsole  ${url}/console\nAPI      ${url}/docs`);
    if (!deps.settings.smtpUrl) console.log("SMTP_URL is not set, so nobody can sign in.");
    const { name, email } = deps.settings.operator;
    if (!name || !email) {
      console.log("The privacy page needs KVARTER_OPERATOR_NAME and KVARTER_OPERATOR_EMAIL.");
    }
    await toldToStop;
    // Whatever still waits for the database by then has nobody left to answer.
    setTimeout(() => process.exit(), EXIT_WITHIN_MS).unref();
    await close();
  });
}
