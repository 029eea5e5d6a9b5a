import { copenhagenIso, readSign, rulesOwnedBy } from "@kvarter/core";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { navigator } from "@/navigation/navigator";
import { EXAMPLE_SPOTS } from "../../../dev/examples";
import { setPosition } from "./fake-location";
import { notifications } from "./fake-notifications";
import { letTimePass, press, reconnect } from "./phone";
import { launchSignedIn } from "./signed-in";

export const tuesday = (time) => `2027-01-12T${time}:00+01:00`;
export const wednesday = (time) => `2027-01-13T${time}:00+01:00`;

/** A subscriber who has just arrived, by default in the two-hour disc zone at 13:05. */
export async function arrive({ spot = EXAMPLE_SPOTS.twoHours, time = "13:05", ...options } = {}) {
  await setPosition(spot);
  return launchSignedIn({ at: tuesday(time), ...options });
}

export async function confirmParking() {
  await press("Park here");
  await screen.findByRole("timer");
  await letTimePass(100);
}

export async function parkFromMap() {
  await press("Map", "tab");
  await press("Park here");
  await screen.findByRole("button", { name: "Edit arrival" });
  await confirmParking();
}

/** Opens Checklist or ParkHere for any kind of place. */
export function openFor(page, place) {
  return act(async () => navigator.navigate(page, { place }));
}

export function signAt(spot, text, more) {
  const sign = { kind: "time_limited", rules: rulesOwnedBy("sign", readSign(text).rules), ...more };
  return { kind: "sign", spot, sign };
}

/** Sets the clock without running each second's tick on the way. */
export async function skipTo(at) {
  jest.setSystemTime(Date.parse(at) - 60_000);
  await letTimePass(60_000);
}

export async function wakeUp() {
  await reconnect();
  await letTimePass(100);
}

export async function putArrivalBack(time) {
  await press("Edit arrival");
  await fireEvent.press(screen.getByRole("radio", { name: time.slice(0, 2) }));
  await press(time, "radio");
  await press("Use this time");
}

export const remindersDue = () =>
  notifications.waiting().map(({ trigger }) => copenhagenIso(trigger.date));
export const remindersShown = () => notifications.shown().map(({ title }) => title);

export async function expectShown(...texts) {
  for (const text of texts) expect((await screen.findAllByText(text))[0]).toBeOnTheScreen();
}
