// These install from the npm registry and take minutes, so they have a script of their own.
import { globSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import { pathToFileURL } from "node:url";
import { execa } from "execa";
import getPort from "get-port";
import { expect, onTestFinished, test } from "vitest";
import { checkout } from "../../dev/server/folders.ts";
import { emptyDatabase, scratchFolder } from "../support/databases.ts";
import { developmentTracesIn } from "../support/development-traces.ts";
import { INSTALL_PATIENCE_MS, answerFrom } from "./support.ts";

/** As in a user's own shell: without the checkout's Node, and without what `npm run` has set. */
function plainEnvironment() {
  const own = Object.entries(process.env).filter(
    ([name]) => !/^(npm_|INIT_CWD$|NODE_ENV$)/.test(name),
  );
  const folders = process.env.PATH.split(path.delimiter).filter(
    (each) => !each.includes("node_modules"),
  );
  return { ...Object.fromEntries(own), PATH: folders.join(path.delimiter) };
}

async function packed() {
  const folder = scratchFolder();
  await execa({ cwd: checkout })`npm pack --pack-destination ${folder}`;
  return globSync(path.join(folder, "*.tgz"))[0];
}

test.each([
  ["npm pack", packed],
  ["a git address", () => `git+${pathToFileURL(checkout)}`],
])(
  "the command installed from %s imports, looks up and serves",
  async (_, source) => {
    const cwd = scratchFolder();
    const env = {
      ...plainEnvironment(),
      ...(await emptyDatabase()),
      PORT: String(await getPort()),
    };
    const shell = execa({ cwd, env, extendEnv: false });
    writeFileSync(path.join(cwd, "package.json"), "{}");
    await shell`npm install ${await source()}`;
    const kvarter = path.join(cwd, "node_modules/.bin/kvarter");

    await shell`${kvarter} import catalogue ${path.join(checkout, "core/test/cases/catalogue.json")}`;
    const { stdout } = await shell`${kvarter} lookup 56 9.2 --at 2027-01-12T10:00`;
    expect(stdout).toContain("Paid until 18:00");

    const server = shell({ reject: false })`${kvarter} serve`;
    onTestFinished(() => server.kill());
    const url = `http://127.0.0.1:${env.PORT}`;
    for (const site of ["/", "/console/zones"]) {
      const [, script] = (await answerFrom(url + site)).match(/<script[^>]* src="([^"]+)"/);
      expect((await fetch(url + script)).headers.get("content-type")).toContain("javascript");
    }
    expect(await answerFrom(`${url}/docs/`)).toContain("swagger-ui");
    expect(await answerFrom(`${url}/fonts/inter.woff2`)).toContain("wOF2");
    expect(await answerFrom(`${url}/map/layers/coast`)).toContain("DNK");
    server.kill();
    expect((await server).exitCode).toBe(0);

    const scripts = globSync(path.join(cwd, "node_modules/kvarter/*/dist/**/*.js"));
    expect(scripts.length).toBeGreaterThan(3);
    expect(developmentTracesIn(scripts.map((file) => readFileSync(file, "utf8")).join(""))).toEqual(
      [],
    );
  },
  INSTALL_PATIENCE_MS,
);
