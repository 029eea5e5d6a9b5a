import { existsSync, readFileSync, statSync, writeFileSync } from "node:fs";
import path from "node:path";
import { expect, test } from "vitest";
import {
  connectionTo,
  onBothDatabases,
  onPostgres,
  scratchFile,
  scratchFolder,
  unusedDatabase,
} from "../../../test/support/databases.ts";
import { verifiedHeading } from "../../src/db/backup-file.ts";
import { restoreBackup, writeBackup } from "../../src/db/backup.ts";
import { MIGRATION_NAMES } from "../../src/db/migrate.ts";
import { inScratchDatabase, tablesOf } from "../../src/db/scratch-database.ts";
import { bodyOf, openCatalogue, zone } from "../support/catalogue.ts";
import { kvarter } from "../support/cli.ts";
import { FIRST_RELEASE, firstReleaseDatabase } from "../support/first-release.ts";
import { everyRow } from "../support/probes.ts";

async function catalogueInUse(engine, name) {
  const setup = await openCatalogue(engine);
  await setup.publish(Array.from({ length: 600 }, (_, n) => zone(`${name}-${n}`)));
  const driver = await setup.server.driver();
  const vehicle = await bodyOf(driver.post("/vehicles", { name, fuel: "gas", size: "van" }));
  await bodyOf(driver.post("/sessions", { vehicleId: vehicle.id, lat: 56.0051, lng: 10.0049 }));
  return { ...setup, lastEdit: await setup.edit(`zones/${name}-1`, { name: "Blå 🅿️\u2028zone" }) };
}

async function contentsOf({ server }) {
  const { catalogueHead, tokens, ...tables } = await everyRow(server.deps.db);
  const rows = Object.entries(tables).flatMap(([name, all]) =>
    all.map((row) => name + JSON.stringify(row)),
  );
  return { catalogueId: catalogueHead[0].catalogueId, rows: rows.sort() };
}

function testRestoring(fromEngine, toEngine) {
  test(`from ${fromEngine} replaces everything in ${toEngine}, as a new catalogue`, async () => {
    const [source, target] = [
      await catalogueInUse(fromEngine, "a"),
      await catalogueInUse(toEngine, "b"),
    ];
    const [saved, replaced] = [await contentsOf(source), await contentsOf(target)];
    const file = scratchFile();

    expect((await kvarter(source.server.env, ["backup", file])).stderr).toBe("");
    expect((await kvarter(target.server.env, ["restore", file])).stderr).toBe("");

    const restored = await contentsOf(target);
    expect(restored.rows).toEqual(saved.rows);
    expect([saved.catalogueId, replaced.catalogueId]).not.toContain(restored.catalogueId);
    expect(statSync(file).mode & 0o777).toBe(0o600);
    const editor = await target.server.staff();
    await bodyOf(editor.post(`/staff/changes/${source.lastEdit.changeId}/undo`));
  });
}

onPostgres("a backup across engines", () => {
  testRestoring("SQLite", "PostgreSQL");
  testRestoring("PostgreSQL", "SQLite");
});

onBothDatabases("a backup", (engine) => {
  testRestoring(engine, engine);

  test("that was restored by mistake can be undone", async () => {
    const [wrong, setup] = [await openCatalogue(engine), await catalogueInUse(engine, "a")];
    const [file, before] = [scratchFile(), await contentsOf(setup)];
    await writeBackup(wrong.server.deps.db, file);

    const { stdout } = await kvarter(setup.server.env, ["restore", file]);
    expect((await contentsOf(setup)).rows).not.toEqual(before.rows);
    await kvarter(setup.server.env, ["restore", stdout.split("To undo this, restore ")[1]]);
    expect((await contentsOf(setup)).rows).toEqual(before.rows);
  });

  test("covers every table", async () => {
    const { server } = await openCatalogue(engine);
    const tables = Object.keys(await everyRow(server.deps.db));
    expect(new Set(await inScratchDatabase(MIGRATION_NAMES, tablesOf))).toEqual(new Set(tables));
  });

  test("that is damaged changes nothing", async () => {
    const setup = await catalogueInUse(engine, "a");
    const { db } = setup.server.deps;
    const file = scratchFile();
    await writeBackup(db, file);
    await setup.edit("zones/a-2", { name: "After the backup" });
    const before = await contentsOf(setup);
    const bytes = readFileSync(file);
    const flipped = (at) => bytes.with(at, ~bytes.at(at));

    for (const damaged of [
      bytes.subarray(0, -4),
      bytes.subarray(0, 2000),
      flipped(3000),
      flipped(-6),
      "",
      "{}",
    ]) {
      writeFileSync(file, damaged);
      await expect(restoreBackup(db, file, scratchFile())).rejects.toThrow("not a Kvarter backup");
    }
    expect(await contentsOf(setup)).toEqual(before);
  });

  test("creates no database, and does not replace a good backup with an empty one", async () => {
    const good = readFileSync(FIRST_RELEASE.backup);
    const file = scratchFile(good);
    const fromCron = { ...(await unusedDatabase(engine)), KVARTER_HOME: "", HOME: scratchFolder() };
    const refusal = (words) => ({ exitCode: 1, stderr: expect.stringMatching(words) });

    expect(await kvarter(fromCron, ["backup", file])).toMatchObject(
      refusal(/(no database at|never used).*KVARTER_HOME/),
    );
    expect(existsSync(path.join(fromCron.HOME, ".kvarter"))).toBe(false);
    if (fromCron.DATABASE_URL) expect(await everyRow(connectionTo(fromCron))).toEqual({});

    await kvarter(fromCron, ["staff", "add", "editor@example.com"]);
    expect(await kvarter(fromCron, ["backup", file])).toMatchObject(refusal("database is empty"));

    const sheet = path.join(import.meta.dirname, "../fixtures/files/clean.csv");
    await kvarter(fromCron, ["import", "car-parks", sheet]);
    expect(await kvarter(fromCron, ["backup", file])).toMatchObject(refusal("another database"));
    expect(readFileSync(file).equals(good)).toBe(true);
  });

  test("of an earlier version's database does not migrate it", async () => {
    const file = scratchFile();
    await kvarter(await firstReleaseDatabase(engine), ["backup", file]);
    expect(await verifiedHeading(file)).toEqual(await verifiedHeading(FIRST_RELEASE.backup));
  });

  test("replaces an earlier backup, but no other file", async () => {
    const { server, publish } = await openCatalogue(engine);
    const { db } = server.deps;
    const [file, older] = [scratchFile(), scratchFile()];
    await publish([zone("a")]);
    expect(await writeBackup(db, older)).toBe(await writeBackup(db, older));
    await publish([zone("a"), zone("b")]);
    const rows = await writeBackup(db, file);
    await restoreBackup(db, older, scratchFile());
    expect(await writeBackup(db, file)).toBeLessThan(rows);

    writeFileSync(file, "Something else");
    await expect(writeBackup(db, file)).rejects.toThrow("left alone");
    expect(readFileSync(file, "utf8")).toBe("Something else");
  });
});
