import { screen } from "@testing-library/react-native";
import { launchApp, press } from "./support/phone";

test("the app opens on the Map tab, in the chosen language", async () => {
  await launchApp({ preferences: { language: "da" } });
  expect(await screen.findByRole("tab", { name: "Kort" })).toBeSelected();
  await press("Konto", "tab");
  expect(screen.getByRole("tab", { name: "Konto" })).toBeSelected();
});
