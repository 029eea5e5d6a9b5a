import { openContainer } from "@kvarter/api/container/container";
import { listen } from "@kvarter/api/http/server";
import { readSettings } from "@kvarter/api/settings";
import { checkServerSettings } from "@kvarter/api/validators/settings";
import { seedCatalogue } from "./seed-catalogue.ts";
import { developmentSites, mapFileIn } from "./folders.ts";
import { localReceipts } from "./local-receipts.ts";
import { seedLogins } from "./logins.ts";
import { startMailCatcher } from "./mail-catcher.ts";
import { mapSketch } from "./sketch/map-sketch.ts";

interface StackOptions {
  env: NodeJS.ProcessEnv;
  /** A folder of publishers' files to import on the first start, and perhaps the street map. */
  openData?: string | null;
  onProgress?(step: string): void;
  onCode?(address: string, code: string): void;
}

/** The real server, with everything that development adds around it. */
export async function startStack({
  env,
  openData = null,
  onProgress = () => {},
  onCode,
}: StackOptions) {
  if (readSettings(env).production) {
    throw new Error(
      "This adds test logins and examples, so it does not run with NODE_ENV=production. Use `kvarter serve`.",
    );
  }
  checkServerSettings(env);

  await using opened = new AsyncDisposableStack();
  const mail = await startMailCatcher(onCode);
  opened.defer(mail.close);
  const settings = readSettings({
    ...env,
    SMTP_URL: env.SMTP_URL || mail.smtpUrl,
    KVARTER_MAP_FILE: env.KVARTER_MAP_FILE || mapFileIn(openData),
  });
  const container = await openContainer(settings, { receiptChecker: localReceipts, mapSketch });
  opened.defer(container.dispose);
  await seedCatalogue(container.cradle, openData, onProgress);
  await seedLogins(container.cradle);
  const server = await listen(container.cradle, developmentSites);
  opened.defer(server.close);

  const running = opened.move();
  return { url: server.url, deps: container.cradle, mail, close: () => running.disposeAsync() };
}
