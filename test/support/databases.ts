import { randomUUID } from "node:crypto";
import { cpSync, mkdtempSync, writeFileSync } from "node:fs";
import path from "node:path";
import { connect } from "@kvarter/api/db/connect";
import { migrate } from "@kvarter/api/db/migrate";
import { readSettings } from "@kvarter/api/settings";
import { once } from "es-toolkit/function";
import pg from "pg";
import { describe, inject, onTestFinished } from "vitest";

/** A new folder that is removed when the run ends. */
export function scratchFolder() {
  return mkdtempSync(path.join(inject("scratch"), "case-"));
}

/** A path in such a folder. The file is there only if it is given content. */
export function scratchFile(content) {
  const file = path.join(scratchFolder(), "file");
  if (content !== undefined) writeFileSync(file, content);
  return file;
}

const administrator = once(async () => {
  const pool = new pg.Pool({ connectionString: inject("postgresUrl"), allowExitOnIdle: true });
  // From version 15, PostgreSQL copies block by block unless it is told not to, which is slower.
  const { rows } = await pool.query("show server_version_num");
  return { pool, strategy: rows[0].server_version_num >= 150_000 ? "strategy file_copy" : "" };
});

async function postgresCopyOf(original = "template1") {
  const name = `kvarter_${randomUUID().replaceAll("-", "")}`;
  const { pool, strategy } = await administrator();
  await pool.query(`create database ${name} template ${path.basename(original)} ${strategy}`);
  return `${inject("postgresUrl")}/${name}`;
}

async function newDatabase(engine, original) {
  const KVARTER_HOME = mkdtempSync(path.join(inject("homes"), "home-"));
  if (original) cpSync(original.KVARTER_HOME, KVARTER_HOME, { recursive: true });
  return {
    KVARTER_HOME,
    DATABASE_URL: engine === "SQLite" ? "" : await postgresCopyOf(original?.DATABASE_URL),
    SMTP_URL: "",
    PORT: "0",
    LOG_LEVEL: "silent",
    COPENHAGEN_WFS_URL: inject("absentPublisherUrl"),
  };
}

/** The environment variables that name a database which Kvarter has never used. */
export const unusedDatabase = (engine = "SQLite") => newDatabase(engine);

/** Makes databases as `fill` leaves one. It runs once for each engine, since a copy is far quicker. */
export function databasesLike(fill) {
  async function original(engine) {
    const env = await unusedDatabase(engine);
    await using db = connect(readSettings(env));
    await fill(db);
    return env;
  }
  const originals = {};
  return async (engine) => newDatabase(engine, await (originals[engine] ??= original(engine)));
}

const migratedDatabase = databasesLike(migrate);

/** The environment variables that name a new database with empty tables. */
export async function emptyDatabase(engine = "SQLite") {
  const env = await migratedDatabase(engine);
  await using db = connect(readSettings(env));
  await db.updateTable("catalogueHead").set({ catalogueId: randomUUID() }).execute();
  return env;
}

/** A connection of the test's own. */
export function connectionTo(env) {
  const db = connect(readSettings(env));
  onTestFinished(() => db.destroy());
  return db;
}

export function onPostgres(title, suite) {
  describe.skipIf(!inject("postgresUrl"))(`${title} on PostgreSQL`, () => suite("PostgreSQL"));
}

export function onBothDatabases(title, suite) {
  describe(`${title} on SQLite`, () => suite("SQLite"));
  onPostgres(title, suite);
}
