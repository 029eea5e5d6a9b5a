const { cpSync } = require("node:fs");
const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");
const settings = require("./build-settings");

const config = getDefaultConfig(__dirname);
const edition = path.join(__dirname, "editions", settings.edition);

// Expo writes these into the bundle, and caches a file that reads one under its value.
process.env.EXPO_PUBLIC_SERVER_URL = settings.serverUrl;
process.env.EXPO_PUBLIC_IOS_MAP = settings.iosGoogleMapsApiKey ? "google" : "apple";

// expo-sqlite runs as WebAssembly in a browser.
config.resolver.assetExts.push("wasm");

// Metro cannot bundle MapLibre's worker, so it is served as it stands, from the public folder.
const worker = "dist/maplibre-gl-worker.mjs";
cpSync(require.resolve(`maplibre-gl/${worker}`), path.join(__dirname, "public", worker));

// Choosing the edition here keeps the other one's code out of the bundle altogether.
config.resolver.resolveRequest = (context, name, platform) => {
  if (name !== "kvarter-edition") return context.resolveRequest(context, name, platform);
  if (platform !== "web") settings.requireServerUrl();
  return context.resolveRequest(context, edition, platform);
};

module.exports = config;
