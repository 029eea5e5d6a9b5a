import { listen } from "../http/server.ts";
import { releaseSites } from "../release-sites.ts";
import { checkServerSettings } from "../validators/settings.ts";
import { withDependencies } from "./with-dependencies.ts";

/** Resolves when the server has been told to stop, and has. */
export async function serve() {
  checkServerSettings(process.env);
  await withDependencies(async (deps) => {
    const { url, close } = await listen(deps, releaseSites);
    const toldToStop = new Promise((stop) => process.on("SIGINT", stop).on("SIGTERM", stop));
    console.log(`App      ${url}\nConsole  ${url}/console\nAPI      ${url}/docs`);
    if (!deps.settings.smtpUrl) console.log("SMTP_URL is not set, so nobody can sign in.");
    await toldToStop;
    await close();
  });
}
