import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    testTimeout: 120_000,
    hookTimeout: 180_000,
    projects: [
      {
        extends: true,
        test: { name: "unit", include: ["{core,phrasebook,console,dev}/test/**/*.test.ts"] },
      },
      {
        extends: true,
        test: { name: "api", include: ["api/test/**/*.test.ts", "test/contract/**/*.test.ts"] },
      },
      {
        extends: true,
        test: { name: "browser", include: ["test/browser/**/*.test.ts"] },
      },
    ],
  },
});
