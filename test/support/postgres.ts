import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { execa } from "execa";
import getPort from "get-port";
import { findProgram } from "./programs.ts";

/** Its hundreds of databases are each used for a moment, and need outlive no crash. */
const THROWAWAY = [
  "--fsync=off",
  "--synchronous_commit=off",
  "--full_page_writes=off",
  "--wal_level=minimal",
  "--max_wal_senders=0",
  "--autovacuum=off",
].join(" ");

/** Vitest's global setup: one throwaway PostgreSQL for the run, provided as `postgresUrl`. */
export default async function startPostgres({ provide }) {
  const pgCtl = findProgram("PostgreSQL", ["pg_ctl"], ["/usr/lib/postgresql/*/bin"]);
  if (!pgCtl) return provide("postgresUrl", null);

  const folder = await mkdtemp(path.join(tmpdir(), "kvarter-postgres-"));
  const port = await getPort();
  // PostgreSQL refuses to run as root.
  const asRoot = process.getuid?.() === 0;
  if (asRoot) await execa("chown", ["postgres", folder]);
  const [command, ...prefix] = asRoot ? ["runuser", "-u", "postgres", "--", pgCtl] : [pgCtl];
  const control = (...args) =>
    execa(command, [...prefix, "-D", path.join(folder, "data"), ...args], { cwd: folder });

  await control(
    "init",
    "-o",
    "--auth=trust --username=postgres --encoding=UTF8 --no-locale --no-sync",
  );
  await control(
    "start",
    "-l",
    path.join(folder, "log"),
    "-o",
    `-h 127.0.0.1 -p ${port} -k ${folder} ${THROWAWAY}`,
  );
  provide("postgresUrl", `postgres://postgres@127.0.0.1:${port}`);
  // Blocking here would run out the clock on the workers that Vitest is stopping meanwhile.
  return async () => {
    await control("stop", "-m", "immediate");
    await rm(folder, { recursive: true });
  };
}
