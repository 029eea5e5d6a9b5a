const { cpSync } = require("node:fs");
const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
const edition = path.join(__dirname, "editions", process.env.KVARTER_EDITION ?? "release");

// expo-sqlite runs as WebAssembly in a browser.
config.resolver.assetExts.push("wasm");

// Metro cannot bundle MapLibre's worker, so it is served as it stands, from the public folder.
const worker = "dist/maplibre-gl-worker.mjs";
cpSync(require.resolve(`maplibre-gl/${worker}`), path.join(__dirname, "public", worker));

// Choosing the edition here keeps the other one's code out of the bundle altogether.
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(context, name === "kvarter-edition" ? edition : name, platform);

module.exports = config;
