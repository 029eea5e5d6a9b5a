import { screen } from "@testing-library/react-native";
import { launchApp } from "./support/phone";

test.each([
  ["dark", "light"],
  ["light", "dark"],
])("in the %s theme, the native screen asks for a %s status bar", async (theme, style) => {
  await launchApp({ preferences: { theme, onboarded: false } });
  const screens = screen.container.queryAll(({ type }) => type === "RNSScreen");
  expect(screens.map(({ props }) => props.statusBarStyle)).toEqual([style]);
});
