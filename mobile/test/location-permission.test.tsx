import { screen } from "@testing-library/react-native";
import { openSettings } from "expo-linking";
import { location } from "./support/fake-location";
import { BANNER } from "./support/map-card";
import { launchApp, letTimePass, press } from "./support/phone";

test.each([BANNER, "Locate me"])("a refusal after “%s” never opens the settings", async (name) => {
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
