import { screen, within } from "@testing-library/react-native";
import { EXAMPLE_CATALOGUE } from "../../../dev/examples";
import { setPosition } from "./fake-location";
import { launchApp } from "./phone";
import { createStandIn } from "./stand-in";

export const NO_DATA = "No rule data for this spot.";
export const BANNER = "Turn on location to see rules where you are.";

/** Launches with the phone at `position`, or with no position, and returns the API. */
export async function launchAt(position, api = createStandIn({ catalogue: EXAMPLE_CATALOGUE })) {
  if (position) await setPosition(position);
  await launchApp({ api });
  return api;
}

export async function expectCard(...texts) {
  const card = within(await screen.findByTestId("place-card"));
  for (const text of texts) expect(await card.findAllByText(text)).not.toEqual([]);
}
