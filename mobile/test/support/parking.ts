import { copenhagenIso, movedBy, readSign, rulesOwnedBy } from "@kvarter/core";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { navigator } from "@/navigation/navigator";
import { EXAMPLE_CATALOGUE, EXAMPLE_SPOTS } from "../../../dev/examples";
import { setPosition } from "./fake-location";
import { notifications, resetNotifications } from "./fake-notifications";
import { wipeDatabases } from "./fake-sqlite";
import { closeApp, letTimePass, press, reconnect, storedAs } from "./phone";
import { launchSignedIn } from "./signed-in";

/** Places with no zone. */
export const ODENSE = { lat: 55.4, lng: 10.39 };
export const NOWHERE = { lat: 56, lng: 9 };

export const tuesday = (time) => `2027-01-12T${time}:00+01:00`;
export const wednesday = (time) => `2027-01-13T${time}:00+01:00`;

/** A subscriber who has just arrived, by default in the two-hour disc zone at 13:05. */
export async function arrive({ spot = EXAMPLE_SPOTS.twoHours, time = "13:05", ...options } = {}) {
  await setPosition(spot);
  return launchSignedIn({ at: tuesday(time), ...options });
}

export const northOf = (spot, meters) => movedBy(spot, 0, meters);

/** The examples, with a change to each rule of one zone. */
export const exampleWith = (zoneId, change) => ({
  ...EXAMPLE_CATALOGUE,
  rules: EXAMPLE_CATALOGUE.rules.map((rule) =>
    rule.zoneId === zoneId ? { ...rule, ...change } : rule,
  ),
});

/** Starts the app on a phone that holds nothing but the driver's sign-in. */
export async function takeAnotherPhone(user, launch) {
  await closeApp();
  wipeDatabases();
  resetNotifications();
  await AsyncStorage.clear();
  await AsyncStorage.setItem(...storedAs("account", { user }));
  await launch();
}

export async function confirmParking() {
  await press("Park here");
  await screen.findByRole("timer");
  await letTimePass(100);
}

export async function park() {
  await press("Park here");
  await screen.findByRole("button", { name: "Edit arrival" });
  await confirmParking();
}

export async function parkFromMap() {
  await press("Map", "tab");
  await park();
}

export const parkHereButton = () => screen.queryByRole("button", { name: "Park here" });

export const drawnSign = () => screen.getByRole("img", { name: /sign as entered|empty pole/ });

/** Opens Checklist or ParkHere for any kind of place. */
export function openFor(page, place) {
  return act(async () => navigator.navigate(page, { place }));
}

export function signAt(spot, text, more) {
  const sign = { kind: "time_limited", rules: rulesOwnedBy("sign", readSign(text).rules), ...more };
  return { spot, sign };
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
  notifications
    .waiting()
    .map(({ trigger }) => copenhagenIso(trigger.date))
    .sort();
export const remindersShown = () => notifications.shown().map(({ title }) => title);

export async function expectShown(...texts) {
  for (const text of texts) expect((await screen.findAllByText(text))[0]).toBeOnTheScreen();
}
