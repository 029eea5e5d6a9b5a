import { once } from "node:events";
import { mkdtempSync, rmSync } from "node:fs";
import { createServer } from "node:http";
import { tmpdir } from "node:os";
import path from "node:path";

/**
 * Vitest's global setup: one folder for all that the run writes, and a publisher that is always
 * down, so that no test can reach the real one by accident.
 */
export default async function provideScratch({ provide }) {
  const folder = mkdtempSync(path.join(tmpdir(), "kvarter-test-"));
  const publisher = createServer((_request, response) => response.writeHead(404).end());
  await once(publisher.listen(0, "127.0.0.1"), "listening");
  provide("scratch", folder);
  provide("absentPublisherUrl", `http://127.0.0.1:${publisher.address().port}`);
  return () => {
    publisher.close();
    rmSync(folder, { recursive: true });
  };
}
