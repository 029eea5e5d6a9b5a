// Opens the server to the local network, and serves the app to a phone that talks to it.
import { networkInterfaces } from "node:os";
import path from "node:path";
import { execa } from "execa";
import { offlineExpo } from "./builds.ts";
import { checkout } from "./folders.ts";
import { launch } from "./launch.ts";

const onNetwork = Object.values(networkInterfaces())
  .flat()
  .find((each) => each?.family === "IPv4" && !each.internal);
const host = process.env.HOST || onNetwork?.address;
const stack = await launch({ ...process.env, HOST: host });

const expo = execa("expo", ["start", ...process.argv.slice(2)], {
  cwd: path.join(checkout, "mobile"),
  stdio: "inherit",
  preferLocal: true,
  reject: false,
  env: {
    ...offlineExpo,
    KVARTER_EDITION: "development",
    KVARTER_SERVER_URL: stack.url,
    REACT_NATIVE_PACKAGER_HOSTNAME: host,
  },
});
process.on("SIGTERM", () => expo.kill());
process.exitCode = (await expo).exitCode;
await stack.close();
