import path from "node:path";
import { execa } from "execa";
import { onTestFinished } from "vitest";
import { commandFolder } from "../../../dev/server/folders.ts";

const main = path.join(commandFolder, "main.js");

/** Runs the built command on the database in `env`. Resolves with `{exitCode, stdout, stderr}`. */
export function kvarter(env, args, options = {}) {
  return execa(process.execPath, [main, ...args], { env, reject: false, input: "", ...options });
}

/** `kvarter serve` in a process of its own, which ends with the test. */
export async function serverProcess(env) {
  const child = kvarter(env, ["serve"]);
  const kill = async () => {
    child.kill("SIGKILL");
    await child;
  };
  onTestFinished(kill);
  const url = await new Promise((resolve, reject) => {
    child.stdout.on("data", (text) => {
      const address = /http:\S+/.exec(text);
      if (address) resolve(address[0]);
    });
    child.then(({ stderr }) => reject(new Error(`The server did not start: ${stderr}`)));
  });
  return { url, child, kill };
}
