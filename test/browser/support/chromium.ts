import { once } from "es-toolkit";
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
  // Each costs every context a renderer that no page uses.
  "SpareRendererForSitePerProcess",
  "WebUIOmniboxAimPopup",
  "WebUIOmniboxFullPopup",
  "WebUIOmniboxPopup",
];

const ARGUMENTS = [
  `--disable-features=${DISABLED_FEATURES}`,
  // Pages are laid out and shaders compiled, but no test reads the pixels, so none are filled in.
  "--use-angle=swiftshader",
  "--disable-gl-drawing-for-tests",
  "--disable-accelerated-2d-canvas",
  // A test's page is closed before the optimising compilers have paid for themselves.
  "--js-flags=--max-opt=1",
];

export const launchChromium = (...more) =>
  chromium.launch({ executablePath: inject("chromium"), args: [...ARGUMENTS, ...more] });

/** One for all the suites that a worker runs. Playwright closes it when the worker ends. */
export const sharedChromium = once(launchChromium);
