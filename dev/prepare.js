// npm's `prepare` and `build`. In a fresh clone this runs on the machine's own Node, with nothing
// installed, so it is plain JavaScript and uses no library.
import { execSync } from "node:child_process";
import { existsSync, mkdirSync, readFileSync, realpathSync, unlinkSync } from "node:fs";
import path from "node:path";

const { name, devDependencies } = JSON.parse(readFileSync("package.json", "utf8"));
const { npm_package_resolved: folderToPack = "", ...env } = process.env;

const isCheckout = (folder) => existsSync(folder) && realpathSync(folder) === realpathSync(".");

/** Standard output is left to `npm pack`, which prints the tarball's name there. */
const run = (command) => execSync(command, { env, stdio: ["ignore", 2, 2] });

function buildRelease() {
  const tools = Object.keys(devDependencies).map((tool) => path.join("node_modules", tool));
  // The options of the npm that started us are inherited, and these would defeat the install.
  if (!tools.every(existsSync)) {
    run("npm ci --include=dev --no-global --location=project --no-dry-run");
  }
  run("node dev/server/release.ts");
}

/**
 * Installing globally from git, npm passes --global on to the install in its temporary clone. That
 * puts a link to the clone where the package is about to be unpacked, and the clone is then deleted.
 * Dependencies that were already unpacked there would be lost too. `bundleDependencies` in
 * package.json prevents that, since npm unpacks a package that has any before all others.
 */
function removeLinkToClone() {
  const installed = path.join(execSync("npm root --global", { encoding: "utf8" }).trim(), name);
  if (!isCheckout(installed)) return;
  unlinkSync(installed);
  mkdirSync(installed);
}

// `prepare` also follows every install in a checkout, which needs no release.
const packing = isCheckout(folderToPack);
if (packing && (env.npm_config_global || env.npm_config_location === "global")) removeLinkToClone();
if (packing || env.npm_lifecycle_event === "build") buildRelease();
