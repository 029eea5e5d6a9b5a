import { defineConfig } from "vitest/config";

const project = (name: string, include: string[], ...setups: string[]) => ({
  test: {
    name,
    include: include.map((folder) => `${folder}/**/*.test.ts`),
    globalSetup: ["test/support/scratch.ts", ...setups],
    testTimeout: 180_000,
    hookTimeout: 180_000,
  },
});

export default defineConfig({
  test: {
    projects: [
      project("unit", ["{core,phrasebook,console,dev}/test"]),
      project("api", ["api/test", "test/contract"], "test/support/postgres.ts"),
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
