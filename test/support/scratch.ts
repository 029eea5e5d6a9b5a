import { once } from "node:events";
import { existsSync, mkdtempSync, rmSync, statfsSync } from "node:fs";
import { createServer } from "node:http";
import { tmpdir } from "node:os";
import path from "node:path";

const IN_MEMORY = "/dev/shm";

function hasRoom(folder) {
  const { bavail, bsize } = statfsSync(folder);
  return bavail * bsize > 2e9;
}

/**
 * Vitest's global setup: folders for all that the run writes, and a publisher that is always down,
 * so that no test can reach the real one by accident.
 */
export default async function provideScratch({ provide }) {
  const folderIn = (parent) => mkdtempSync(path.join(parent, "kvarter-test-"));
  const scratch = folderIn(tmpdir());
  // On a disk, SQLite waits for every commit to reach it.
  const homes = folderIn(existsSync(IN_MEMORY) && hasRoom(IN_MEMORY) ? IN_MEMORY : tmpdir());
  const publisher = createServer((_request, response) => response.writeHead(404).end());
  await once(publisher.listen(0, "127.0.0.1"), "listening");
  provide("scratch", scratch);
  provide("homes", homes);
  provide("absentPublisherUrl", `http://127.0.0.1:${publisher.address().port}`);
  return () => {
    publisher.close();
    for (const folder of [scratch, homes]) rmSync(folder, { recursive: true });
  };
}
