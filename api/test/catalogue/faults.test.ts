import { sql } from "kysely";
import { expect, test, vi } from "vitest";
import {
  connectionTo,
  emptyDatabase,
  onBothDatabases,
  onPostgres,
  unusedDatabase,
} from "../../../test/support/databases.ts";
import { openContainer } from "../../src/container/container.ts";
import { advanceHead } from "../../src/repositories/catalogue/head.ts";
import { readSettings } from "../../src/settings.ts";
import { TOWN, bodyOf, carPark, openCatalogue, syncingPhone, zone } from "../support/catalogue.ts";
import { kvarter, serverProcess } from "../support/cli.ts";
import { PATIENTLY, times, untilBlockedBy } from "../support/probes.ts";
import { clientOf } from "../support/server.ts";

/** Leaves no connection open, so that the server under test is the database's only user. */
async function editorTokenFor(env) {
  const container = await openContainer(readSettings(env));
  await container.cradle.staffRecords.add("staff@example.com");
  const { token } = await container.cradle.accounts.issueToken("staff@example.com");
  await container.dispose();
  return token;
}

/** Reads and writes again until no other editor has come between. */
async function addOneSpace(editor) {
  const path = "/staff/car-parks/garage";
  const garage = await bodyOf(editor.get(path));
  const { status } = await editor.put(path, { ...garage, capacity: garage.capacity + 1 });
  if (status === 409) await addOneSpace(editor);
  else expect(status).toBe(200);
}

onBothDatabases("the catalogue under faults", (engine) => {
  test("processes that start at once on an empty database share one catalogue", async () => {
    const env = await unusedDatabase(engine);
    const ids = await times(4, async () => {
      const { url } = await serverProcess(env);
      return (await bodyOf(clientOf(url).get("/zones"))).catalogueId;
    });
    expect([...new Set(ids)]).toEqual([expect.any(String)]);
  });

  test("eight editors on two server processes and a polling phone lose no change", async () => {
    const { server, staff, publish } = await openCatalogue(engine);
    await publish([], { privateCarParks: [carPark("garage", { capacity: 0 })] });
    const servers = await times(2, () => serverProcess(server.env));
    const clients = servers.map(({ url }) => clientOf(url, staff.token));
    const phone = syncingPhone();

    let editing = true;
    const editors = times(8, async (editor) => {
      for (let n = 0; n < 25; n++) {
        await bodyOf(clients[editor % 2].post("/staff/zones", zone(`${editor}-${n}`)));
        if (n % 5 === 0) await addOneSpace(clients[editor % 2]);
      }
    }).finally(() => (editing = false));
    for (let poll = 0; editing; poll++) await phone.sync(clients[poll % 2]);
    await editors;
    await phone.sync(clients[0]);

    expect(phone.zones.size).toBe(200);
    expect(phone.privateCarParks.get("garage").capacity).toBe(40);
  });

  test("a server killed during writes has lost none that it acknowledged", async () => {
    const env = await emptyDatabase(engine);
    const token = await editorTokenFor(env);
    const doomed = await serverProcess(env);
    const editor = clientOf(doomed.url, token);
    await bodyOf(editor.post("/staff/operators", TOWN));

    const acknowledged = [];
    await times(8, async (writer) => {
      for (let n = 0; n < 1000; n++) {
        const answer = await editor.post("/staff/zones", zone(`${writer}-${n}`)).catch(() => null);
        if (!answer) return;
        if (acknowledged.push(answer.body.id) === 60) void doomed.kill();
      }
    });

    const restarted = clientOf((await serverProcess(env)).url, token);
    const phone = syncingPhone();
    await phone.sync(restarted);
    expect(acknowledged.length).toBeGreaterThanOrEqual(60);
    expect(acknowledged.filter((id) => phone.zones.get(id)?.rules.length !== 1)).toEqual([]);
    expect((await restarted.get("/staff/zones")).body.total).toBe(phone.zones.size);
    expect((await restarted.get("/staff/changes")).body.total).toBe(phone.zones.size + 1);
  });

  test("while another connection writes, reads are answered and writes wait their turn", async () => {
    const { server, staff, publish, read } = await openCatalogue(engine);
    await publish([zone("a")]);
    const driver = await server.driver();
    const longImport = await connectionTo(server.env).startTransaction().execute();
    await advanceHead(longImport, Date.now());

    const record = vi.spyOn(server.deps.journal, "record");
    const vehicle = driver.post("/vehicles", { name: "Family car", fuel: "petrol", size: "car" });
    const edits = times(15, (n) => bodyOf(staff.post("/staff/zones", zone(`z${n}`))));
    await vi.waitUntil(() => record.mock.calls.length === 15, PATIENTLY);

    expect((await bodyOf(server.anyone.get("/zones"))).zones).toHaveLength(1);
    expect((await driver.get("/account")).status).toBe(200);
    expect((await kvarter(server.env, ["lookup", "56.005", "10.005"])).stdout).toMatch(/^a · /);
    await longImport.commit().execute();
    await Promise.all([edits, bodyOf(vehicle)]);
    expect((await read("zones")).total).toBe(16);
  });

  test("a database from a newer version is refused", async () => {
    const { server } = await openCatalogue(engine);
    await sql`insert into kysely_migration values ('999-future', '2099')`.execute(server.deps.db);
    expect(await kvarter(server.env, ["export"])).toMatchObject({
      exitCode: 1,
      stderr: "error: This database was written by a newer version of Kvarter.",
    });
  });
});

onPostgres("a server", (engine) => {
  test("outlives the loss of its connections, both idle and in use", async () => {
    const env = await emptyDatabase(engine);
    const token = await editorTokenFor(env);
    const editor = clientOf((await serverProcess(env)).url, token);
    await times(4, () => bodyOf(editor.get("/zones")));
    const holder = await connectionTo(env).startTransaction().execute();
    await advanceHead(holder, Date.now());

    const cutOff = editor.post("/staff/operators", TOWN);
    await untilBlockedBy(holder);
    await sql`select pg_terminate_backend(pid, 30000) from pg_stat_activity
      where datname = current_database() and pid <> pg_backend_pid()`.execute(holder);
    await holder.commit().execute();

    expect((await cutOff).status).toBe(500);
    await vi.waitUntil(async () => (await editor.get("/zones")).status === 200, PATIENTLY);
    expect((await editor.post("/staff/operators", TOWN)).status).toBe(201);
  });
});
