import { screen } from "@testing-library/react-native";
import { openSettings } from "expo-linking";
import { location } from "./support/fake-location";
import { launchApp, letTimePass, press } from "./support/phone";

const BANNER = "Turn on location to see rules where you are.";

test.each([BANNER, "Locate me"])("a refusal after “%s” never opens the settings", async (name) => {
  openSettings.mockClear();
  location.answer = "denied";
  await launchApp();
  await press(name);
  await letTimePass(100);
  expect(location.permission).toBe("denied");
  expect(screen.queryByText("Location is off")).toBeNull();

  await press(name);
  await press("Not now");
  expect(openSettings).not.toHaveBeenCalled();

  await press(name);
  await press("Open settings");
  expect(openSettings).toHaveBeenCalledTimes(1);
  expect(screen.queryByText("Location is off")).toBeNull();
});
