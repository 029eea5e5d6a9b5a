import { randomUUID } from "node:crypto";
import { mkdtempSync } from "node:fs";
import path from "node:path";
import pg from "pg";
import { describe, inject } from "vitest";

/** A new folder that is removed when the run ends. */
export function scratchFolder() {
  return mkdtempSync(path.join(inject("scratch"), "case-"));
}

/** The environment variables that name a new, empty database. */
export async function emptyDatabase(engine = "SQLite") {
  const env = {
    KVARTER_HOME: scratchFolder(),
    DATABASE_URL: "",
    SMTP_URL: "",
    PORT: "0",
    LOG_LEVEL: "silent",
    COPENHAGEN_WFS_URL: inject("absentPublisherUrl"),
  };
  if (engine === "SQLite") return env;
  const name = `kvarter_${randomUUID().replaceAll("-", "")}`;
  const client = new pg.Client(inject("postgresUrl"));
  await client.connect();
  await client.query(`create database ${name}`);
  await client.end();
  return { ...env, DATABASE_URL: `${inject("postgresUrl")}/${name}` };
}

export function onPostgres(title, suite) {
  describe.skipIf(!inject("postgresUrl"))(`${title} on PostgreSQL`, () => suite("PostgreSQL"));
}

export function onBothDatabases(title, suite) {
  describe(`${title} on SQLite`, () => suite("SQLite"));
  onPostgres(title, suite);
}
