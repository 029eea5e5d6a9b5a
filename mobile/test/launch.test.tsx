import { screen } from "@testing-library/react-native";
import { EXAMPLE_SPOTS } from "../../dev/examples";
import { expectCard, launchAt } from "./support/map-card";
import { launchApp, letTimePass, press } from "./support/phone";

test("the app opens on the Map tab, in the chosen language", async () => {
  await launchApp({ preferences: { language: "da" } });
  expect(await screen.findByRole("tab", { name: "Kort" })).toBeSelected();
  await press("Konto", "tab");
  expect(screen.getByRole("tab", { name: "Konto" })).toBeSelected();
});

test("the map starts only once the first card has had its frame", async () => {
  const frames = [];
  const held = jest
    .spyOn(globalThis, "requestAnimationFrame")
    .mockImplementation((draw) => void frames.push(draw));
  await launchAt(EXAMPLE_SPOTS.paid);
  await expectCard("Example paid zone");
  await letTimePass(100);
  held.mockRestore();
  expect(screen.queryByTestId("map")).toBeNull();

  frames.forEach((draw) => requestAnimationFrame(draw));
  expect(await screen.findByTestId("map")).toBeOnTheScreen();
});
