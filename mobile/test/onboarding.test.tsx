import { screen } from "@testing-library/react-native";
import { EXAMPLE_CATALOGUE, EXAMPLE_SPOTS } from "../../dev/examples";
import { createStandIn } from "./support/stand-in";
import { edition } from "../editions/release";
import { location, setPosition } from "./support/fake-location";
import { BANNER } from "./support/map-card";
import { launchApp, press } from "./support/phone";

const mapTab = () => screen.findByRole("tab", { name: "Map" });

async function firstLaunch() {
  await setPosition(EXAMPLE_SPOTS.twoHours);
  Object.assign(location, { permission: "undetermined", answer: "granted" });
  const prompts = [edition.position, edition.reminders].map((source) =>
    jest.spyOn(source, "requestPermission"),
  );
  const api = createStandIn({ catalogue: EXAMPLE_CATALOGUE });
  await launchApp({ api, preferences: { onboarded: false } });
  return () => prompts.map(({ mock }) => mock.calls.length);
}

test("each permission is asked for on its own panel, and the map then knows the place", async () => {
  const timesAsked = await firstLaunch();
  await press("Get started");
  expect(timesAsked()).toEqual([0, 0]);
  await press("Continue");
  await screen.findByRole("heading", { name: "Back in time" });
  expect(timesAsked()).toEqual([1, 0]);
  await press("Continue");
  expect(await screen.findByText("Max 2 hours")).toBeOnTheScreen();
  expect(timesAsked()).toEqual([1, 1]);
});

test("either permission can be skipped, and onboarding is shown only once", async () => {
  const timesAsked = await firstLaunch();
  await press("Get started");
  await press("Skip");
  await screen.findByRole("heading", { name: "Back in time" });
  await press("Skip");
  expect(await mapTab()).toBeSelected();
  expect(timesAsked()).toEqual([0, 0]);

  await launchApp({ preferences: { onboarded: false } });
  expect(await mapTab()).toBeSelected();
});

test("a refused permission stops nothing", async () => {
  await firstLaunch();
  location.answer = "denied";
  await press("Get started");
  await press("Continue");
  await press("Skip");
  expect(await screen.findByText(BANNER)).toBeOnTheScreen();
});

test("the language can be changed before anything else", async () => {
  await firstLaunch();
  await press("Dansk");
  expect(await screen.findByRole("heading", { name: "Må jeg holde her?" })).toBeOnTheScreen();
});
