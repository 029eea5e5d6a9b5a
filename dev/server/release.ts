// Builds what the npm package holds: the command, the release edition of the app, and the console.
import { rmSync } from "node:fs";
import path from "node:path";
import { build } from "esbuild";
import manifest from "../../package.json" with { type: "json" };
import { appBuild, buildWithProgress, consoleBuild } from "./builds.ts";
import { checkout } from "./folders.ts";

await buildWithProgress([appBuild("release"), consoleBuild]);

// Node does not run TypeScript from node_modules, so the package holds the command as JavaScript.
const outdir = path.join(checkout, "api/dist");
rmSync(outdir, { recursive: true, force: true });
await build({
  absWorkingDir: checkout,
  entryPoints: ["api/src/cli/main.ts", "api/src/**/*-worker.ts"],
  entryNames: "[name]",
  outdir,
  bundle: true,
  splitting: true,
  platform: "node",
  format: "esm",
  external: Object.keys(manifest.dependencies),
  // The bundled CommonJS libraries require Node's own modules.
  banner: {
    js: `const require = globalThis.process.getBuiltinModule("module").createRequire(import.meta.url);`,
  },
});
