import type { ExpoConfig } from "expo/config";
import { withDangerousMod } from "expo/config-plugins";
import {
  androidGoogleMapsApiKey,
  edition,
  iosGoogleMapsApiKey,
  requireServerUrl,
} from "./build-settings";

const identifier = "dk.kvarter.app";
const locationText = {
  en: "Kvarter uses your position to show the parking rules where you are.",
  da: "Kvarter bruger din placering til at vise parkeringsreglerne, hvor du er.",
};
const cameraText = {
  en: "Kvarter uses the camera to read a parking sign. The photo stays on your phone.",
  da: "Kvarter bruger kameraet til at læse et parkeringsskilt. Fotoet bliver på din telefon.",
};
const photosText = {
  en: "Kvarter reads the parking sign in a photo that you choose. It stays on your phone.",
  da: "Kvarter læser parkeringsskiltet på et foto, du vælger. Det bliver på din telefon.",
};

const reasonsIn = (language: "en" | "da") => ({
  ios: {
    NSCameraUsageDescription: cameraText[language],
    NSLocationWhenInUseUsageDescription: locationText[language],
    NSPhotoLibraryUsageDescription: photosText[language],
  },
});

const config: ExpoConfig = {
  name: "Kvarter",
  slug: "kvarter",
  scheme: "kvarter",
  version: "1.1.0",
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  locales: { en: reasonsIn("en"), da: reasonsIn("da") },
  ios: {
    bundleIdentifier: identifier,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      UIViewControllerBasedStatusBarAppearance: true,
    },
    entitlements: { "com.apple.developer.usernotifications.time-sensitive": true },
  },
  android: {
    package: identifier,
    adaptiveIcon: {
      foregroundImage: "./assets/icon-foreground.png",
      monochromeImage: "./assets/icon-foreground.png",
      backgroundColor: "#5E6AD2",
    },
    permissions: ["SCHEDULE_EXACT_ALARM"],
    blockedPermissions: ["READ_EXTERNAL_STORAGE", "WRITE_EXTERNAL_STORAGE", "SYSTEM_ALERT_WINDOW"],
  },
  web: { favicon: "./assets/favicon.png", output: "single" },
  plugins: [
    ["react-native-maps", { androidGoogleMapsApiKey, iosGoogleMapsApiKey }],
    [
      "expo-location",
      {
        locationWhenInUsePermission: locationText.en,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      "expo-notifications",
      { icon: "./assets/notification.png", color: "#5E6AD2", enableRemoteNotifications: false },
    ],
    [
      "expo-image-picker",
      {
        cameraPermission: cameraText.en,
        photosPermission: photosText.en,
        microphonePermission: false,
      },
    ],
    ["expo-mlkit-ocr", { iosEngine: "vision" }],
    ["expo-secure-store", { faceIDPermission: false }],
    ["expo-localization", { supportedLocales: ["en", "da"] }],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash.png",
        imageWidth: 112,
        backgroundColor: "#E4E8F0",
        dark: { backgroundColor: "#010102" },
      },
    ],
  ],
};

/** Runs only when a native project is made, so that the web app builds without settings. */
function withSettingsCheck(base: ExpoConfig, platform: "ios" | "android") {
  return withDangerousMod(base, [
    platform,
    (project) => {
      if (edition === "release") requireServerUrl();
      if (platform === "android" && !androidGoogleMapsApiKey) {
        throw new Error("Set GOOGLE_MAPS_ANDROID_KEY. Android shows no map without it.");
      }
      return project;
    },
  ]);
}

export default withSettingsCheck(withSettingsCheck(config, "ios"), "android");
