import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import {
  connectionTo,
  onBothDatabases,
  onPostgres,
  scratchFile,
} from "../../../test/support/databases.ts";
import { batchesOf } from "../../src/db/backup-file.ts";
import { restoreBackup, writeBackup } from "../../src/db/backup.ts";
import { bodyOf, manyZones, openCatalogue, zone } from "../support/catalogue.ts";
import { kvarter } from "../support/cli.ts";
import { everyRow, times, untilBlockedBy } from "../support/probes.ts";

async function backupOf(server) {
  const file = scratchFile();
  await writeBackup(server.deps.db, file);
  return file;
}

onBothDatabases("a restore", (engine) => {
  test("signs everyone out, and says which staff and how many accounts came back", async () => {
    const { server, staff } = await openCatalogue(engine);
    const removed = await server.staff("removed@example.com");
    const [signedOut, deleted] = await times(2, () => server.driver());
    const { email } = signedOut.user;
    await bodyOf(server.anyone.post("/auth/code", { email }));
    const code = await server.mail.codeFor(email);
    const file = await backupOf(server);
    await bodyOf(server.anyone.post("/auth/verify", { email, code }));
    await bodyOf(signedOut.post("/auth/sign-out"));
    await bodyOf(deleted.delete("/account"));
    await server.deps.staffRecords.remove("removed@example.com");

    const { stdout } = await kvarter(server.env, ["restore", file]);

    expect(stdout).toContain(`Everyone must sign in again.
Staff who came back: removed@example.com
Accounts that came back: 1
`);
    for (const each of [staff, removed, signedOut, deleted]) {
      const { status, body } = await each.get("/account");
      expect([status, body.accountDeleted]).toEqual([401, undefined]);
    }
    expect((await server.anyone.post("/auth/verify", { email, code })).status).toBe(400);
  });

  test("leaves every acknowledged write in the database or in the way back", async () => {
    const { server, staff, publish } = await openCatalogue(engine);
    await publish(manyZones(1500));
    const drivers = await times(5, () => server.driver());
    const writers = [
      (id) => staff.post("/staff/zones", zone(id)),
      ...drivers.map((driver) => (id) => driver.post("/sessions", { id, lat: 56, lng: 10 })),
    ];

    const file = await backupOf(server);
    let restoring;
    const acknowledged = [];
    async function untilRefused(write) {
      while (!restoring?.exitCode) {
        const id = randomUUID();
        const { status } = await write(id);
        if (status !== 201) return status;
        acknowledged.push(id);
        if (acknowledged.length > writers.length)
          restoring ??= kvarter(server.env, ["restore", file]);
      }
    }
    expect(new Set(await Promise.all(writers.map(untilRefused)))).toEqual(new Set([401]));

    const wayBack = (await restoring).stdout.split("To undo this, restore ")[1];
    const saved = (await Array.fromAsync(batchesOf(wayBack))).map(({ rows }) => rows);
    const stored = Object.values(await everyRow(server.deps.db));
    const kept = new Set([...saved, ...stored].flat().map(({ id }) => id));
    expect(acknowledged.length).toBeGreaterThan(writers.length);
    expect(acknowledged.filter((id) => !kept.has(id))).toEqual([]);
  });
});

onPostgres("a restore", (engine) => {
  test("does not deadlock with a writer that takes the tables in the other order", async () => {
    const { server } = await openCatalogue(engine);
    const file = await backupOf(server);
    const db = connectionTo(server.env);
    const wayBack = scratchFile();

    let restoring;
    await server.deps.db.transaction().execute(async (writer) => {
      await writer.insertInto("staff").values({ email: "late@example.com" }).execute();
      restoring = restoreBackup(db, file, wayBack);
      await untilBlockedBy(writer);
      await writer.updateTable("users").set({ paidUntil: null }).execute();
    });
    await restoring;

    expect(JSON.stringify(await Array.fromAsync(batchesOf(wayBack)))).toContain("late@example.com");
  });
});
