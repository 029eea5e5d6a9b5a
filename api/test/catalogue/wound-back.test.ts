import path from "node:path";
import Sqlite from "better-sqlite3";
import { execa } from "execa";
import { expect, test } from "vitest";
import { onBothDatabases, scratchFolder } from "../../../test/support/databases.ts";
import { findProgram } from "../../../test/support/programs.ts";
import { sqliteFileIn } from "../../src/db/sqlite-file.ts";
import { dayPrice, manyZones, openCatalogue, syncingPhone, zone } from "../support/catalogue.ts";

const postgresTool = (name) => findProgram(name, [name], ["/usr/lib/postgresql/*/bin"]);

async function copyFile(from, to) {
  const source = new Sqlite(from);
  await source.backup(to);
  source.close();
}

/** Copies the database behind Kvarter's back, and returns the way to put the copy in its place. */
async function dump({ DATABASE_URL, KVARTER_HOME }) {
  const copy = path.join(scratchFolder(), "copy");
  if (!DATABASE_URL) {
    await copyFile(sqliteFileIn(KVARTER_HOME), copy);
    return () => copyFile(copy, sqliteFileIn(KVARTER_HOME));
  }
  await execa`${postgresTool("pg_dump")} --format=custom --file ${copy} ${DATABASE_URL}`;
  return () =>
    execa`${postgresTool("pg_restore")} --clean --single-transaction --dbname ${DATABASE_URL} ${copy}`;
}

const pricesOn = (phone) => ["a", "b"].map((id) => phone.zones.get(id).rules[0].pricePerHourDkk);

onBothDatabases("a database that was wound back", (engine) => {
  async function afterDump(parts) {
    const { server, publish, edit } = await openCatalogue(engine, { parts });
    await publish([zone("a"), zone("b")]);
    const setPrice = (id, price) => edit(`zones/${id}`, { rules: [dayPrice(price)] });
    return { client: server.anyone, setPrice, windBack: await dump(server.env) };
  }

  test.each([
    ["runs", {}],
    ["stands, so that stamps are used again", { now: () => Date.parse("2027-01-12T09:00:00Z") }],
  ])("is noticed before and after later writes, with a clock that %s", async (_, parts) => {
    const { client, setPrice, windBack } = await afterDump(parts);
    const [early, late, released] = [syncingPhone(), syncingPhone(), syncingPhone(1)];
    const unaffected = syncingPhone();
    await unaffected.sync(client);
    await setPrice("a", 99);
    for (const phone of [early, late, released]) await phone.sync(client);
    expect(pricesOn(released)).toEqual([99, 20]);

    await windBack();
    await early.sync(client);
    expect(pricesOn(early)).toEqual([20, 20]);

    await setPrice("b", 30);
    await setPrice("b", 31);
    for (const phone of [early, late, released]) {
      await phone.sync(client);
      expect(pricesOn(phone)).toEqual([20, 31]);
      expect((await phone.takePage(client)).zones).toEqual([]);
    }
    expect((await unaffected.takePage(client)).zones).toMatchObject([{ id: "b" }]);
  });

  test("is noticed by a phone that has synced once from a plain time", async () => {
    const { client, setPrice, windBack } = await afterDump();
    const phone = syncingPhone(1);
    const { updatedAt } = await setPrice("a", 99);
    await phone.sync(client);
    phone.next = updatedAt;
    expect((await phone.takePage(client)).zones).toEqual([]);

    await windBack();
    await setPrice("b", 30);
    await phone.sync(client);
    expect(pricesOn(phone)).toEqual([20, 30]);
  });

  test("is noticed between two pages of an import that is still there", async () => {
    const { server, staff, publish } = await openCatalogue(engine);
    await publish(manyZones(1100));
    const windBack = await dump(server.env);
    await staff.delete("/staff/zones/z5");
    const phone = syncingPhone();
    await phone.takePage(server.anyone);

    await windBack();
    await phone.sync(server.anyone);
    expect(phone.zones.size).toBe(1100);
  });
});
