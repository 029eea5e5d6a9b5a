import { globSync, readFileSync } from "node:fs";
import path from "node:path";
import { execa } from "execa";
import { beforeAll, describe, expect, test } from "vitest";
import { offlineExpo } from "../../dev/server/builds.ts";
import { checkout } from "../../dev/server/folders.ts";
import { scratchFolder } from "../support/databases.ts";
import { developmentTracesIn } from "../support/development-traces.ts";

const EXPORT_PATIENCE_MS = 20 * 60_000;
const SERVER_URL = "https://kvarter.example";

const expo = (env) =>
  execa({
    cwd: path.join(checkout, "mobile"),
    preferLocal: true,
    env: {
      ...offlineExpo,
      NODE_ENV: "production",
      KVARTER_SERVER_URL: SERVER_URL,
      ...env,
    },
  });

const bundleIn = (output, platform) =>
  globSync(path.join(output, "_expo/static/js", platform, "*"))
    .map((file) => readFileSync(file, "latin1"))
    .join("");

describe("the bundles that Expo exports by default", () => {
  const output = scratchFolder();
  beforeAll(() => expo()`expo export --output-dir ${output}`, EXPORT_PATIENCE_MS);

  test.each([
    ["ios", "timeSensitive"],
    ["android", "alarmClock"],
    ["web", "new Notification("],
  ])("for %s hold reminders and nothing from development", (platform, reminderCode) => {
    const bundle = bundleIn(output, platform);
    const missing = [reminderCode, "Your time runs out at"].filter(
      (text) => !bundle.includes(text),
    );
    expect(missing).toEqual([]);
    expect(developmentTracesIn(bundle)).toEqual([]);
  });

  test("hold the server's address on phones, and leave the web app to its own origin", () => {
    const platforms = ["ios", "android", "web"];
    const holding = platforms.filter((each) => bundleIn(output, each).includes(SERVER_URL));
    expect(holding).toEqual(["ios", "android"]);
  });

  test(
    "leave no stale address in Metro's cache",
    async () => {
      const [next, moved] = [scratchFolder(), "https://moved.example"];
      await expo({ KVARTER_SERVER_URL: moved })`expo export --platform ios --output-dir ${next}`;
      const bundle = bundleIn(next, "ios");
      expect([SERVER_URL, moved].filter((address) => bundle.includes(address))).toEqual([moved]);
    },
    EXPORT_PATIENCE_MS,
  );
});

test.each([
  ["android", ""],
  ["ios", "http://kvarter.example"],
])("the native tools get no %s release bundle for the address '%s'", async (platform, address) => {
  const file = path.join(scratchFolder(), "bundle");
  const run = expo({ KVARTER_SERVER_URL: address });
  await expect(
    run`expo export:embed --platform ${platform} --dev false --bundle-output ${file}`,
  ).rejects.toThrow("Set KVARTER_SERVER_URL to the https address");
});

test.each([
  ["google", "ios-key"],
  ["apple", ""],
])("iOS is bundled for the %s map when its key is '%s'", async (map, key) => {
  const script = "require('./metro.config.js'), process.env.EXPO_PUBLIC_IOS_MAP";
  expect((await expo({ GOOGLE_MAPS_IOS_KEY: key })`node --print ${script}`).stdout).toBe(map);
});

test("the native projects get our identifiers and keys, and only the permissions that we use", async () => {
  const keys = { GOOGLE_MAPS_ANDROID_KEY: "android-key", GOOGLE_MAPS_IOS_KEY: "ios-key" };
  const config = JSON.parse((await expo(keys)`expo config --type introspect --json`).stdout);
  const { ios, android } = config._internal.modResults;
  const { manifest } = android.manifest;

  expect([config.ios.bundleIdentifier, config.android.package]).toEqual([
    "dk.kvarter.app",
    "dk.kvarter.app",
  ]);
  expect(ios.infoPlist.UIViewControllerBasedStatusBarAppearance).toBe(true);
  expect(ios.infoPlist.GMSApiKey).toBe("ios-key");
  expect(JSON.stringify(manifest.application)).toContain("android-key");

  const reasons = Object.keys(ios.infoPlist).filter((key) => key.endsWith("UsageDescription"));
  expect(reasons.sort()).toEqual([
    "NSCameraUsageDescription",
    "NSLocationWhenInUseUsageDescription",
    "NSPhotoLibraryUsageDescription",
  ]);
  for (const language of ["en", "da"])
    expect(Object.keys(config.locales[language].ios)).toEqual(reasons);
  expect(ios.entitlements).toEqual({
    "com.apple.developer.usernotifications.time-sensitive": true,
  });

  const asked = manifest["uses-permission"]
    .filter(({ $ }) => $["tools:node"] !== "remove")
    .map(({ $ }) => $["android:name"].replace("android.permission.", ""));
  expect(asked.sort()).toEqual([
    "ACCESS_COARSE_LOCATION",
    "ACCESS_FINE_LOCATION",
    "INTERNET",
    "SCHEDULE_EXACT_ALARM",
    "VIBRATE",
  ]);
});
