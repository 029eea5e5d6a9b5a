import { execa } from "execa";
import getPort from "get-port";
import { expect, onTestFinished, test } from "vitest";
import { checkout } from "../../dev/server/folders.ts";
import { unusedDatabase, scratchFolder } from "../support/databases.ts";
import { INSTALL_PATIENCE_MS, answerFrom } from "./support.ts";

test(
  "`npm run phone` serves a manifest and a bundle that lead to the running server",
  async () => {
    const env = {
      ...(await unusedDatabase()),
      HOST: "127.0.0.1",
      KVARTER_OPEN_DATA: scratchFolder(),
      NODE_ENV: "development",
      EXPO_UNSTABLE_HEADLESS: "1",
    };
    const port = await getPort();
    const phone = execa({
      cwd: checkout,
      env,
      reject: false,
    })`${process.execPath} dev/server/phone.ts --port ${port}`;
    onTestFinished(async () => {
      phone.kill();
      await phone;
    });

    for (const platform of ["ios", "android"]) {
      const headers = { "expo-platform": platform, accept: "application/expo+json" };
      const { launchAsset } = JSON.parse(await answerFrom(`http://127.0.0.1:${port}`, headers));
      const bundle = await answerFrom(launchAsset.url);
      const [, serverUrl] = bundle.match(/"EXPO_PUBLIC_SERVER_URL":[^"]*"([^"]+)"/);
      expect(await answerFrom(`${serverUrl}/zones`)).toContain("Rød zone");
      expect(bundle.includes("Try a time and place")).toBe(true);
    }
  },
  INSTALL_PATIENCE_MS,
);
