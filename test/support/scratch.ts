import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

/** Vitest's global setup: one folder for all that the run writes. */
export default function provideScratch({ provide }) {
  const folder = mkdtempSync(path.join(tmpdir(), "kvarter-test-"));
  provide("scratch", folder);
  return () => rmSync(folder, { recursive: true });
}
