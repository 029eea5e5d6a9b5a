import { createHash } from "node:crypto";
import { existsSync, globSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import path from "node:path";
import { releaseSites } from "@kvarter/api/release-sites";
import { build as bundle } from "esbuild";
import { execa } from "execa";
import { oraPromise } from "ora";
import manifest from "../../package.json" with { type: "json" };
import { checkout, commandFolder, developmentSites } from "./folders.ts";
import { addTextReader } from "./text-reader.ts";

/** Keeps Expo's tools off the internet. */
export const offlineExpo = { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };

const SHARED_INPUTS = ["package-lock.json", "core/src/**", "phrasebook/src/**"];

interface Build {
  title: string;
  output: string;
  inputs: string[];
  run(): Promise<unknown>;
}

const inWorkspace = (name: string, env = {}) =>
  execa({
    cwd: path.join(checkout, name),
    preferLocal: true,
    env: { NODE_ENV: "production", ...env },
  });

export function appBuild(edition: "development" | "release"): Build {
  const output = (edition === "release" ? releaseSites : developmentSites).app;
  const inMobile = inWorkspace("mobile", { ...offlineExpo, KVARTER_EDITION: edition });
  return {
    title: "the app",
    output,
    inputs: ["mobile/*.{ts,js,json}", "mobile/{src,editions,assets}/**", "dev/{*.ts,app/**}"],
    async run() {
      await inMobile`expo export --platform web --output-dir ${output}`;
      await addTextReader(output);
    },
  };
}

export const consoleBuild: Build = {
  title: "the console",
  output: releaseSites.console,
  inputs: ["console/*.{ts,html,json}", "console/src/**"],
  run: () => inWorkspace("console")`vite build`,
};

/** Node does not run TypeScript from node_modules, so the package holds the command as JavaScript. */
export const commandBuild: Build = {
  title: "the command",
  output: commandFolder,
  inputs: ["api/src/**", "dev/server/builds.ts"],
  async run() {
    rmSync(commandFolder, { recursive: true, force: true });
    await bundle({
      absWorkingDir: checkout,
      entryPoints: ["api/src/cli/main.ts", "api/src/**/*-worker.ts"],
      entryNames: "[name]",
      outdir: commandFolder,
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
  },
};

export const builds = [appBuild("development"), consoleBuild];

function fingerprint({ inputs }: Build): string {
  const hash = createHash("sha256");
  const files = globSync([...SHARED_INPUTS, ...inputs], { cwd: checkout, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => path.resolve(checkout, entry.parentPath, entry.name));
  for (const file of files.sort()) hash.update(file).update(readFileSync(file));
  return hash.digest("hex");
}

/** Returns whether there was anything to build. */
export async function buildIfStale(build: Build): Promise<boolean> {
  const stampFile = path.join(build.output, ".built-from");
  const stamp = fingerprint(build);
  if (existsSync(stampFile) && readFileSync(stampFile, "utf8") === stamp) return false;
  await build.run();
  writeFileSync(stampFile, stamp);
  return true;
}

export async function buildWithProgress(wanted: Build[]) {
  for (const build of wanted) {
    await oraPromise(buildIfStale(build), {
      text: `Building ${build.title}, which can take a minute the first time`,
      successText: (built) =>
        built ? `Built ${build.title}` : `Nothing new to build for ${build.title}`,
    });
  }
}
