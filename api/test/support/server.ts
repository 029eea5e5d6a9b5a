import { randomUUID } from "node:crypto";
import { afterAll, beforeAll } from "vitest";
import { localReceipts } from "../../../dev/server/local-receipts.ts";
import { setPlan } from "../../../dev/server/logins.ts";
import { startMailCatcher } from "../../../dev/server/mail-catcher.ts";
import { emptyDatabase } from "../../../test/support/databases.ts";
import { openContainer } from "../../src/container/container.ts";
import { listen } from "../../src/http/server.ts";
import { readSettings } from "../../src/settings.ts";

export function withVerbs(send) {
  const verbs = ["get", "post", "put", "patch", "delete"];
  return Object.fromEntries(verbs.map((verb) => [verb, send.bind(null, verb.toUpperCase())]));
}

/** `get`, `post` and so on resolve with `{status, body, headers}`. A Buffer is sent as it is. */
export function clientOf(url, token, headers = {}) {
  return withVerbs(async (method, path, body) => {
    const isJson = body !== undefined && !Buffer.isBuffer(body);
    const response = await fetch(url + path, {
      method,
      body: isJson ? JSON.stringify(body) : body,
      headers: {
        ...(isJson && { "Content-Type": "application/json" }),
        ...(token && { Authorization: `Bearer ${token}` }),
        ...headers,
      },
    });
    const text = await response.text();
    const answersJson = text && response.headers.get("Content-Type")?.includes("json");
    const answer = answersJson ? JSON.parse(text) : text || null;
    return { status: response.status, body: answer, headers: response.headers };
  });
}

/** The real server on a new database, with real SMTP. `parts` replace those of its container. */
export async function openServer(engine = "SQLite", { env: given, parts, sites } = {}) {
  const mail = await startMailCatcher();
  const env = { ...(await emptyDatabase(engine)), SMTP_URL: mail.smtpUrl, ...given };
  const container = await openContainer(readSettings(env), {
    receiptChecker: localReceipts,
    ...parts,
  });
  const deps = container.cradle;
  const { url, close } = await listen(deps, sites);

  async function driver({ email = `driver-${randomUUID()}@example.com`, plan } = {}) {
    if (plan) await setPlan(deps, email, plan);
    const { token, user } = await deps.accounts.issueToken(email);
    return { ...clientOf(url, token), token, user };
  }

  return {
    url,
    env,
    deps,
    mail,
    anyone: clientOf(url),
    driver,
    async staff(email = "staff@example.com") {
      await deps.staffRecords.add(email);
      return driver({ email });
    },
    async close() {
      await close();
      await container.dispose();
      await mail.close();
    },
  };
}

/** One server for the enclosing suite. The result is filled in once the tests run. */
export function serverForSuite(engine, options) {
  const server = {};
  beforeAll(async () => void Object.assign(server, await openServer(engine, options)));
  afterAll(() => server.close?.());
  return server;
}
