import { once } from "node:events";
import { chmodSync, globSync, statSync } from "node:fs";
import { get } from "node:http";
import { json } from "node:stream/consumers";
import { expect, test } from "vitest";
import { unusedDatabase, onBothDatabases, scratchFolder } from "../../test/support/databases.ts";
import { keepToThisMachine } from "../src/http/this-machine.ts";
import { RATE_LIMITS } from "../src/services/rate-limiter.ts";
import { openCatalogue } from "./support/catalogue.ts";
import { kvarter, serverProcess } from "./support/cli.ts";
import { times } from "./support/probes.ts";
import { clientOf } from "./support/server.ts";

const NEEDED = /NODE_ENV.*SMTP_URL.*KVARTER_MAIL_FROM.*KVARTER_SECRET/s;

test("the SQLite files are private in a folder that is not, also those of an earlier version", async () => {
  const home = scratchFolder();
  chmodSync(home, 0o755);
  const { server } = await openCatalogue("SQLite", { env: { KVARTER_HOME: home } });
  const files = globSync(`${home}/*`);
  const modes = () => [home, ...files].map((file) => statSync(file).mode & 0o777);
  expect(modes()).toEqual([0o755, 0o600, 0o600, 0o600]);

  for (const file of files) chmodSync(file, 0o644);
  await kvarter(server.env, ["export"]);
  expect(modes()).toEqual([0o755, 0o600, 0o600, 0o600]);
});

test.each([{ HOST: "0.0.0.0" }, { HOST: "::" }, { HOST: "example.com" }, { HOST: "192.0.2.1" }])(
  "outside production, %j is refused with the settings that are missing",
  (env) => {
    expect(() => keepToThisMachine(env)).toThrow(NEEDED);
    expect(keepToThisMachine({ ...env, NODE_ENV: "production" })).toBeUndefined();
  },
);

test("outside production, serve does not start with a proxy in its settings", async () => {
  const env = { ...(await unusedDatabase()), KVARTER_PROXY_HOPS: "1" };
  expect(await kvarter(env, ["serve"])).toMatchObject({
    exitCode: 1,
    stderr: expect.stringMatching(NEEDED),
  });
});

test("outside production, serve answers this machine and refuses what a proxy passes on", async () => {
  const { url, child, kill } = await serverProcess(await unusedDatabase());
  async function ask(headers) {
    const [response] = await once(get(`${url}/zones`, { headers }), "response");
    return { status: response.statusCode, ...(await json(response)) };
  }

  for (const Host of ["127.0.0.1:3000", "localhost", "[::1]:3000"]) {
    expect((await ask({ Host })).status).toBe(200);
  }
  for (const headers of [
    { "X-Forwarded-For": "192.0.2.7" },
    { "X-Forwarded-Proto": "https" },
    { "X-Real-IP": "192.0.2.7" },
    { Forwarded: "for=192.0.2.7" },
    { Host: "parking.example.com" },
  ]) {
    expect(await ask(headers)).toMatchObject({
      status: 503,
      message: expect.stringMatching(NEEDED),
    });
  }
  await kill();
  expect((await child).stderr.match(/KVARTER_SECRET/g)).toHaveLength(1);
});

onBothDatabases("a caller whom the proxy names with a port", (engine) => {
  test.each([
    ["192.0.2.7", "192.0.2.8:1"],
    ["[2001:db8::7]", "[2001:db8:1::7]:1"],
  ])("has one limit as %s, and %s has another", async (address, another) => {
    const { server } = await openCatalogue(engine, { env: { KVARTER_PROXY_HOPS: "1" } });
    async function guess(from, n = 0) {
      const caller = clientOf(server.url, null, { "X-Forwarded-For": from });
      const body = { email: `guess-${n}@example.com`, code: "123456" };
      return (await caller.post("/auth/verify", body)).status;
    }

    await times(RATE_LIMITS.guessesByCaller.uses, (n) => guess(`${address}:${1024 + n}`, n));
    expect([await guess(address), await guess(another)]).toEqual([429, 400]);
  });
});
