import { createHash } from "node:crypto";
import { existsSync, globSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import { execa } from "execa";
import { checkout, developmentSites } from "./folders.ts";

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

export const builds: Build[] = [
  {
    title: "the app",
    output: developmentSites.app,
    inputs: ["mobile/*.{ts,js,json}", "mobile/{src,editions,assets}/**", "dev/app/**"],
    run: () =>
      inWorkspace("mobile", {
        ...offlineExpo,
        KVARTER_EDITION: "development",
      })`expo export --platform web --output-dir ${developmentSites.app}`,
  },
  {
    title: "the console",
    output: developmentSites.console,
    inputs: ["console/*.{ts,html,json}", "console/src/**"],
    run: () => inWorkspace("console")`vite build`,
  },
];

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
