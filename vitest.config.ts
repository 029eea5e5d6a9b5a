import { defineConfig } from "vitest/config";

const project = (name: string, include: string[], ...globalSetup: string[]) => ({
  test: {
    name,
    include: include.map((folder) => `${folder}/**/*.test.ts`),
    globalSetup,
    setupFiles: ["test/support/compile-cache.ts"],
    // Node loads the source as it does in `npm start`, and once for each worker. So a test puts
    // back whatever it changes in a module, and `vi.mock` is not available.
    experimental: { viteModuleRunner: false, nodeLoader: false },
    isolate: false,
    // Little here runs long enough to repay the top compiler.
    execArgv: ["--max-opt=2"],
    testTimeout: 180_000,
    hookTimeout: 180_000,
    expect: { poll: { timeout: 45_000 } },
  },
});

export default defineConfig({
  test: {
    maxWorkers: "100%",
    globalSetup: ["test/support/scratch.ts"],
    projects: [
      project("unit", ["{core,phrasebook,dev}/test"]),
      // The console's source is written for Vite to load.
      { test: { name: "console", include: ["console/test/*.test.ts"], isolate: false } },
      project(
        "api",
        ["api/test", "test/contract"],
        "test/support/postgres.ts",
        "test/support/command.ts",
      ),
      project(
        "browser",
        ["test/browser"],
        "test/support/postgres.ts",
        "test/browser/support/setup.ts",
      ),
      project("release", ["test/release"]),
      project("install", ["test/install"]),
    ],
  },
});
