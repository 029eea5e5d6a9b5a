import { chmodSync, mkdirSync, statSync, writeFileSync } from "node:fs";
import path from "node:path";

const OWNER_ONLY = 0o600;
const EVERYONE = 0o007;

export const sqliteFileIn = (home: string) => path.resolve(home, "kvarter.db");

function ignoring(codes: string[], step: () => void) {
  try {
    step();
  } catch (error) {
    if (!codes.includes((error as NodeJS.ErrnoException).code!)) throw error;
  }
}

/**
 * SQLite would let everyone read a new database, and gives its side files the database's mode. A
 * file that exists is never opened here, since closing it would drop this process's locks on it.
 */
export function makePrivate(file: string) {
  mkdirSync(path.dirname(file), { recursive: true, mode: 0o700 });
  ignoring(["EEXIST"], () => writeFileSync(file, "", { flag: "wx", mode: OWNER_ONLY }));
  for (const each of [file, `${file}-wal`, `${file}-shm`]) {
    ignoring(["ENOENT", "EPERM"], () => {
      if (statSync(each).mode & EVERYONE) chmodSync(each, OWNER_ONLY);
    });
  }
}
