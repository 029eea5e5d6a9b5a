import { sql } from "kysely";
import { beforeAll, expect, test } from "vitest";
import {
  connectionTo,
  onBothDatabases,
  scratchFile,
  unusedDatabase,
} from "../../../test/support/databases.ts";
import { saveBackup, verifiedHeading } from "../../src/db/backup-file.ts";
import { restoreBackup, writeBackup } from "../../src/db/backup.ts";
import { MIGRATION_NAMES, migrate } from "../../src/db/migrate.ts";
import { MIGRATIONS } from "../../src/db/migrations/index.ts";
import { FIRST_RELEASE, firstReleaseDatabase } from "../support/first-release.ts";
import { everyRow } from "../support/probes.ts";

// A release to come. It adds a table that sorts before the one it refers to, moves a column's data
// there, adds a column, drops a table and writes to the catalogue.
beforeAll(() => {
  const steps = [
    `create table "aPlates" ("vehicleId" text not null references vehicles (id), plate text)`,
    `insert into "aPlates" select id, plate from vehicles where plate is not null`,
    `alter table vehicles drop column plate`,
    `alter table vehicles add column wheels integer not null default 4`,
    `update vehicles set wheels = 2 where size = 'motorcycle'`,
    `drop table "rateCounts"`,
    `update "catalogueHead" set stamp = 9000000000000`,
  ];
  async function up(db) {
    for (const step of steps) await sql.raw(step).execute(db);
  }
  MIGRATIONS["900-to-come"] = { up };
  MIGRATION_NAMES.push("900-to-come");
  return () => delete MIGRATIONS[MIGRATION_NAMES.pop()];
});

async function open(env) {
  const db = connectionTo(await env);
  await migrate(db);
  return db;
}

onBothDatabases("after one more migration", (engine) => {
  test("the first release's backup gives what its database does, and is backed up in turn", async () => {
    const signedOut = { tokens: [], signInCodes: [] };
    const upgraded = {
      ...(await everyRow(await open(firstReleaseDatabase(engine)))),
      ...signedOut,
    };
    const db = await open(unusedDatabase(engine));
    const again = scratchFile();

    for (const file of [FIRST_RELEASE.backup, again]) {
      await restoreBackup(db, file, scratchFile());
      const restored = await everyRow(db);
      expect(restored.aPlates).toMatchObject([{ plate: "AB12345" }]);
      expect(restored.vehicles.map(({ wheels }) => wheels).sort()).toEqual([2, 4, 4]);
      expect(restored.catalogueHead[0].stamp).toBeGreaterThanOrEqual(9e12);
      for (const table of ["aPlates", "vehicles", "sessions", "users", "backdropLayers"]) {
        expect(new Set(restored[table])).toEqual(new Set(upgraded[table]));
      }
      for (const table in upgraded) {
        expect(restored[table], table).toHaveLength(upgraded[table].length);
      }
      await writeBackup(db, again);
    }
  });

  test("a backup of a still later release is refused, and changes nothing", async () => {
    const db = await open(firstReleaseDatabase(engine));
    const [file, before] = [scratchFile(), await everyRow(db)];
    await writeBackup(db, file);
    const heading = await verifiedHeading(file);
    await saveBackup(file, [{ ...heading, migrations: [...heading.migrations, "901-later"] }]);

    await expect(restoreBackup(db, file, scratchFile())).rejects.toThrow("made by a newer version");
    expect(await everyRow(db)).toEqual(before);
  });
});
