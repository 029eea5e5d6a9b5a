import { execFileSync } from "node:child_process";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import getPort from "get-port";
import { findProgram } from "./programs.ts";

/** Vitest's global setup: one throwaway PostgreSQL for the run, provided as `postgresUrl`. */
export default async function startPostgres({ provide }) {
  const pgCtl = findProgram("PostgreSQL", ["pg_ctl"], ["/usr/lib/postgresql/*/bin"]);
  if (!pgCtl) return provide("postgresUrl", null);

  const folder = mkdtempSync(path.join(tmpdir(), "kvarter-postgres-"));
  const port = await getPort();
  // PostgreSQL refuses to run as root.
  const asRoot = process.getuid?.() === 0;
  if (asRoot) execFileSync("chown", ["postgres", folder]);
  const [command, ...prefix] = asRoot ? ["runuser", "-u", "postgres", "--", pgCtl] : [pgCtl];
  const control = (...args) =>
    execFileSync(command, [...prefix, "-D", path.join(folder, "data"), ...args], { cwd: folder });

  control("init", "-o", "--auth=trust --username=postgres --encoding=UTF8 --no-locale --no-sync");
  control("start", "-l", path.join(folder, "log"), "-o", `-h 127.0.0.1 -p ${port} -k ${folder} -F`);
  provide("postgresUrl", `postgres://postgres@127.0.0.1:${port}`);
  return () => {
    control("stop", "-m", "immediate");
    rmSync(folder, { recursive: true });
  };
}
