import { chromium } from "playwright-core";
import { inject } from "vitest";

// Chromium reads only the last --disable-features, so this repeats what we need of Playwright's.
const DISABLED_FEATURES = [
  // They change how a page loads.
  "AvoidCorsURLLoaderRestartOnRedirect",
  "AvoidUnnecessaryBeforeUnloadCheckSync",
  "DestroyProfileOnBrowserClose",
  "HttpsFirstBalancedModeAutoEnable",
  "HttpsUpgrades",
  "PaintHolding",
  "ThirdPartyStoragePartitioning",
  // They call outside services.
  "AimEnabled",
  "LensOverlay",
  "MediaRouter",
  "NetworkTimeServiceQuerying",
  "OptimizationHints",
  "PreconnectToSearch",
  // The unseen address bar's popups cost each context a renderer and a second of CPU time.
  "WebUIOmniboxAimPopup",
  "WebUIOmniboxFullPopup",
  "WebUIOmniboxPopup",
];

export const launchChromium = (...args) =>
  chromium.launch({
    executablePath: inject("chromium"),
    args: [`--disable-features=${DISABLED_FEATURES}`, "--disable-gpu-rasterization", ...args],
  });
