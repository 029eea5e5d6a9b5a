// These install from the npm registry and take minutes, so they have a script of their own. They
// run the commands of docs/production.md on the latest commit, with two builds in all.
import { globSync, readFileSync } from "node:fs";
import path from "node:path";
import { pathToFileURL } from "node:url";
import { execa } from "execa";
import getPort from "get-port";
import { describe, expect, onTestFinished, test, vi } from "vitest";
import { bodyOf } from "../../api/test/support/catalogue.ts";
import { pbfOf } from "../../api/test/support/osm-pbf.ts";
import { clientOf } from "../../api/test/support/server.ts";
import { workbookOf } from "../../api/test/support/workbook.ts";
import { checkout } from "../../dev/server/folders.ts";
import { startMailCatcher } from "../../dev/server/mail-catcher.ts";
import { unusedDatabase, scratchFolder } from "../support/databases.ts";
import { developmentTracesIn } from "../support/development-traces.ts";
import { mapFileOf } from "../support/map-file.ts";
import { INSTALL_PATIENCE_MS, answerFrom } from "./support.ts";

const manual = readFileSync(path.join(checkout, "docs/production.md"), "utf8");
const [fromClone, fromGit, inPlace] = manual.match(/^npm .+/gm);

/** One for each reader that is loaded only when it is needed. */
const FILES = [
  [
    "osm",
    pbfOf([
      {
        type: "node",
        id: 1,
        lat: 56.2,
        lng: 9.6,
        tags: { amenity: "parking", parking: "underground", name: "Kælderen" },
      },
    ]),
  ],
  [
    "car-parks",
    workbookOf({
      Ark1: [
        ["Navn", "Breddegrad", "Længdegrad", "Operatør"],
        ["Torvet", 56.3, 9.6, "APCOA"],
      ],
    }),
  ],
  ["car-parks", readFileSync(path.join(checkout, "api/test/fixtures/files/windows-1252.csv"))],
];

/** A user's own shell: without the checkout's Node, and without what `npm run` has set. */
function newMachine() {
  const own = Object.entries(process.env).filter(
    ([name]) => !/^(npm_|INIT_CWD$|NODE_ENV$)/.test(name),
  );
  const folders = process.env.PATH.split(path.delimiter).filter(
    (each) => !each.includes("node_modules"),
  );
  const [cwd, prefix] = [scratchFolder(), scratchFolder()];
  const PATH = [path.join(prefix, "bin"), ...folders].join(path.delimiter);
  const env = { ...Object.fromEntries(own), PATH, npm_config_prefix: prefix };
  return {
    run: execa({ cwd, env, extendEnv: false }),
    cwd,
    installed: path.join(prefix, "lib/node_modules/kvarter"),
  };
}

async function expectPages(url) {
  for (const site of ["/", "/console/zones"]) {
    const [, script] = (await answerFrom(url + site)).match(/<script[^>]* src="([^"]+)"/);
    expect((await fetch(url + script)).headers.get("content-type")).toContain("javascript");
  }
  for (const [page, words] of Object.entries({
    "/docs/": "swagger-ui",
    "/openapi.json": "/zones",
    "/privacy": "Kvarter",
    "/delete-account": "Kvarter",
    "/fonts/inter.woff2": "wOF2",
    "/text-reader/worker.js": "recognition.onnx",
    "/text-reader/letters.txt": "P",
    "/map/layers/coast": "DNK",
    "/map/tiles/14/8664/5150": "roads",
  })) {
    expect(await answerFrom(url + page), page).toContain(words);
  }
}

async function expectImports(url, mail, email) {
  await bodyOf(clientOf(url).post("/auth/code", { email }));
  const code = await mail.codeFor(email);
  const { token } = await bodyOf(clientOf(url).post("/auth/verify", { email, code }));
  for (const [source, file] of FILES) {
    const send = (query) =>
      clientOf(url, token).post(`/staff/imports/${source}/file?${query}`, file);
    await bodyOf(send(`apply=${(await bodyOf(send(""))).fingerprint}`));
  }
  const everything = await answerFrom(`${url}/zones`);
  for (const name of ["Kælderen", "Torvet", "Prøvehus Østergade"])
    expect(everything).toContain(name);
}

async function expectWorking(machine, kvarter = "kvarter") {
  const mail = await startMailCatcher();
  onTestFinished(mail.close);
  const PORT = String(await getPort());
  const settings = { PORT, SMTP_URL: mail.smtpUrl, KVARTER_MAP_FILE: mapFileOf() };
  const run = machine.run({ env: { ...(await unusedDatabase()), ...settings } });
  const url = `http://127.0.0.1:${PORT}`;
  async function serve() {
    const server = run({ reject: false })`${kvarter} serve`;
    onTestFinished(() => server.kill());
    expect(await Promise.race([answerFrom(`${url}/ready`), server.then(String)])).toContain('"ok"');
    return (signal) => server.kill(signal) && server;
  }

  await run`${kvarter} import catalogue ${path.join(checkout, "core/test/cases/catalogue.json")}`;
  const { stdout } = await run`${kvarter} lookup 56 9.2 --at 2027-01-12T10:00`;
  expect(stdout).toContain("Paid until 18:00");
  await run`${kvarter} staff add editor@example.com`;
  const backup = path.join(scratchFolder(), "nightly.backup");
  for (const verb of ["backup", "restore"]) await run`${kvarter} ${verb} ${backup}`;

  void (await serve())("SIGKILL");
  await vi.waitFor(() => expect(fetch(url)).rejects.toThrow(), 60_000);

  const stop = await serve();
  await expectPages(url);
  await expectImports(url, mail, "editor@example.com");
  expect((await stop("SIGTERM")).exitCode).toBe(0);
}

const builtFiles = (cwd) => globSync("{api,mobile,console}/dist/**", { cwd }).sort();

describe("the command works", { timeout: INSTALL_PATIENCE_MS }, () => {
  test("installed from a fresh clone, and in that clone without development's packages", async () => {
    const machine = newMachine();
    await machine.run`git clone ${checkout} .`;
    await machine.run(fromClone, { shell: true });
    await expectWorking(machine);

    expect(builtFiles(machine.installed)).toEqual(builtFiles(machine.cwd));
    const scripts = globSync(path.join(machine.installed, "*/dist/**/*.js"));
    expect(scripts.length).toBeGreaterThan(3);
    const code = scripts.map((file) => readFileSync(file, "utf8")).join("");
    expect(developmentTracesIn(code)).toEqual([]);

    await machine.run(inPlace, { shell: true });
    await expectWorking(machine, "bin/kvarter.js");
  });

  test("installed globally from a git address", async () => {
    const machine = newMachine();
    await machine.run(fromGit.replace(/https:\S+/, pathToFileURL(checkout)), { shell: true });
    await expectWorking(machine);
  });
});
