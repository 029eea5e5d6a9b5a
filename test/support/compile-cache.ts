import { enableCompileCache, flushCompileCache } from "node:module";
import { afterAll } from "vitest";

enableCompileCache();
// Node writes the cache when it exits, but Vitest kills its workers.
afterAll(() => flushCompileCache());
