import { Kysely, sql } from "kysely";
import { expect, onTestFinished, test, vi } from "vitest";
import { emptyDatabase, onPostgres } from "../../test/support/databases.ts";
import { postgresDialect } from "../src/db/postgres-dialect.ts";
import { openCatalogue } from "./support/catalogue.ts";
import { serverProcess } from "./support/cli.ts";
import { times } from "./support/probes.ts";
import { clientOf } from "./support/server.ts";
import { silentProxy } from "./support/silent-proxy.ts";

/** Long enough for a healthy connection on a busy machine. */
const PATIENCE_MS = 2000;
const MORE_THAN_THE_POOL = 15;

const impatient = (url) => new Kysely({ dialect: postgresDialect(url, PATIENCE_MS) });

onPostgres("connections that go silent", (engine) => {
  async function behindProxy() {
    const env = await emptyDatabase(engine);
    const proxy = await silentProxy(env.DATABASE_URL);
    return { proxy, env: { ...env, DATABASE_URL: proxy.url } };
  }

  test.each([
    ["new ones work at once", true],
    ["new ones are silent too, for a time", false],
  ])("fail their requests and are replaced, when %s", async (_, onlyOld) => {
    const { proxy, env } = await behindProxy();
    const db = impatient(proxy.url);
    onTestFinished(() => db.destroy());
    const { server } = await openCatalogue(engine, { database: env, parts: { db } });
    const statusesOf = async (path) =>
      new Set(await times(MORE_THAN_THE_POOL, async () => (await server.anyone.get(path)).status));
    await times(MORE_THAN_THE_POOL, () => sql`select pg_sleep(0.05)`.execute(db));

    proxy.silence();
    if (onlyOld) proxy.passNewConnections();
    // Requests for zones share a query, so it takes the others to overflow the pool.
    const [zones] = await Promise.all(["/zones", "/ready"].map(statusesOf));
    expect(zones).toContain(500);

    proxy.passNewConnections();
    await vi.waitFor(async () => expect([...(await statusesOf("/ready"))]).toEqual([200]), 60_000);
  });

  test("are told from a statement that is only slow, and PostgreSQL gives up on them too", async () => {
    await using db = impatient((await emptyDatabase(engine)).DATABASE_URL);
    const { rows } = await sql`select pg_sleep(${(2.5 * PATIENCE_MS) / 1000}),
      current_setting('idle_in_transaction_session_timeout') as "locksHeldFor"`.execute(db);
    expect(rows).toMatchObject([{ locksHeldFor: "1min" }]);
  });

  test.each([
    ["idle", []],
    ["in use", ["/ready"]],
  ])("do not keep a server from stopping when they are %s", async (_, asked) => {
    const { proxy, env } = await behindProxy();
    const { url, child } = await serverProcess(env);
    const statusOf = async (path) => (await clientOf(url).get(path)).status;
    expect(await statusOf("/ready")).toBe(200);

    proxy.silence();
    for (const path of asked) expect(await statusOf(path)).toBe(503);
    expect(await statusOf("/health")).toBe(200);
    process.kill(child.pid, "SIGTERM");
    expect((await child).exitCode).toBe(0);
  });
});
