import { statSync } from "node:fs";
import path from "node:path";
import { sql } from "kysely";
import { expect, test } from "vitest";
import { connectionTo, onBothDatabases } from "../../../test/support/databases.ts";
import { generateCatalogue } from "../../../test/support/generated-catalogue.ts";
import { copenhagenZones, fileOf } from "../../../test/support/publisher-files.ts";
import { openCatalogue, reviewAndApply, zonesSeenBy } from "../support/catalogue.ts";
import { serverProcess } from "../support/cli.ts";
import { effects } from "../support/importing.ts";
import { PATIENTLY } from "../support/probes.ts";
import { clientOf } from "../support/server.ts";

/** Rows reach the disk long before they are committed. */
async function bytesWritten({ env, deps }) {
  if (!env.DATABASE_URL) return statSync(path.join(env.KVARTER_HOME, "kvarter.db-wal")).size;
  const { rows } = await sql`select pg_total_relation_size('"catalogueRecords"') as size`.execute(
    deps.db,
  );
  return Number(rows[0].size);
}

/** Stops any import at its last statement, which adds it to the history. Returns the way to let go. */
async function holdUpImports(env) {
  const db = connectionTo(env);
  if (env.DATABASE_URL) {
    const holder = await db.startTransaction().execute();
    await sql`set local idle_in_transaction_session_timeout = 0`.execute(holder);
    await sql`lock table changes in share mode`.execute(holder);
    return () => holder.rollback().execute();
  }
  await sql`create trigger endless before insert on changes begin
    select count(*) from (with recursive ever as (select 1 union all select 1 from ever) select * from ever);
  end`.execute(db);
  return () => sql`drop trigger endless`.execute(db);
}

/** More than SQLite keeps in memory. */
const LARGE_FILE = Buffer.from(JSON.stringify(generateCatalogue({ kerbs: 20_000 }).catalogue));
let reviewOfLargeFile;

onBothDatabases("staff imports", (engine) => {
  test("drivers are answered during a large import, and a server killed then leaves none of it", async () => {
    const { server, staff } = await openCatalogue(engine);
    const review = { source: "catalogue", file: LARGE_FILE, dryRun: true };
    const { fingerprint } = await (reviewOfLargeFile ??= server.deps.importer.run(review));
    const letGo = await holdUpImports(server.env);
    const doomed = await serverProcess(server.env);
    const importing = clientOf(doomed.url, staff.token)
      .post(`/staff/imports/catalogue/file?apply=${fingerprint}`, LARGE_FILE)
      .catch(() => "cut off");

    await expect.poll(() => bytesWritten(server), PATIENTLY).toBeGreaterThan(5e6);
    expect(await zonesSeenBy(clientOf(doomed.url))).toEqual([]);
    await doomed.kill();
    await letGo();
    expect(await importing).toBe("cut off");
    expect(await zonesSeenBy(server.anyone)).toEqual([]);
    expect(
      effects(
        await reviewAndApply(
          staff,
          "/staff/imports/copenhagen-zones/file",
          fileOf(copenhagenZones()),
        ),
      ),
    ).toEqual({ added: 6 });
  });
});
