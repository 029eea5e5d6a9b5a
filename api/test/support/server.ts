import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { request } from "node:http";
import { gunzipSync } from "node:zlib";
import { afterAll, beforeAll, onTestFinished } from "vitest";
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

/** `fetch` would take about as long over a request as the server does. */
async function exchange(address, options, content) {
  const [response] = await once(request(address, options).end(content), "response");
  const { statusCode: status, headers } = response;
  const bytes = Buffer.concat(await response.toArray());
  if (status === 301) return exchange(new URL(headers.location, address), options);
  const text = String(headers["content-encoding"] === "gzip" ? gunzipSync(bytes) : bytes);
  const isJson = text && headers["content-type"]?.includes("json");
  return { status, body: isJson ? JSON.parse(text) : text || null, headers };
}

/** `get`, `post` and so on resolve with `{status, body, headers}`. A Buffer is sent as it is. */
export function clientOf(url, token, moreHeaders = {}) {
  return withVerbs((method, path, body) => {
    const isJson = body !== undefined && !Buffer.isBuffer(body);
    const headers = {
      "Accept-Encoding": "gzip",
      ...(isJson && { "Content-Type": "application/json" }),
      ...(token && { Authorization: `Bearer ${token}` }),
      ...moreHeaders,
    };
    return exchange(url + path, { method, headers }, isJson ? JSON.stringify(body) : body);
  });
}

/** The real server on `database` or a new one, with real SMTP. `parts` replace those of its container. */
export async function openServer(engine = "SQLite", { database, env: given, parts, sites } = {}) {
  const mail = await startMailCatcher();
  const env = { ...(database ?? (await emptyDatabase(engine))), SMTP_URL: mail.smtpUrl, ...given };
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

export async function serverForTest(engine, options) {
  const server = await openServer(engine, options);
  onTestFinished(server.close);
  return server;
}

/** One server for the enclosing suite. The result is filled in once the tests run. */
export function serverForSuite(engine, options) {
  const server = {};
  beforeAll(async () => void Object.assign(server, await openServer(engine, options)));
  afterAll(() => server.close?.());
  return server;
}
