#!/usr/bin/env node
// Kvarter needs Node 24. On an older one, it hands over to the Node that is installed with it.
import { spawn } from "node:child_process";
import { createRequire } from "node:module";
import path from "node:path";
import { fileURLToPath } from "node:url";

if (Number.parseInt(process.versions.node) >= 24) {
  await import(new URL("../api/dist/main.js", import.meta.url));
} else {
  const require = createRequire(import.meta.url);
  const manifest = require.resolve("node/package.json");
  const node = path.join(path.dirname(manifest), require(manifest).bin.node);
  const command = fileURLToPath(new URL("handed-over.js", import.meta.url));
  const child = spawn(node, [command, ...process.argv.slice(2)], {
    stdio: ["inherit", "inherit", "inherit", "ipc"],
  });
  for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"])
    process.on(signal, () => child.kill(signal));
  child.on("exit", (code) => process.exit(code ?? 1));
}
