import AsyncStorage from "@react-native-async-storage/async-storage";
import NetInfo from "@react-native-community/netinfo";
import { act, cleanup, fireEvent, render, screen } from "@testing-library/react-native";
import { AppState, Dimensions } from "react-native";
import { emptyStores } from "zustand";
import { App } from "@/app/app";
import { provideServices } from "@/services/services";
import { localBilling } from "../../../dev/app/billing/local-billing";
import { edition } from "../../editions/release";

/** The time at which each test begins: a Tuesday. */
export const START = "2027-01-12T10:00:00+01:00";

const WINDOW = Dimensions.get("window");

export const unreachableApi = {
  send: () => Promise.reject(new TypeError("Network request failed")),
};

/** A store's key and value in AsyncStorage. */
export const storedAs = (name, state) => [`kvarter.${name}`, JSON.stringify({ state, version: 1 })];

/** Starts the whole app with an empty memory. Called again in one test, it is a restart. */
export async function launchApp({ at = START, preferences, root = <App />, ...services } = {}) {
  await closeApp();
  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  emptyStores();
  await AsyncStorage.clear();
  await AsyncStorage.multiSet([
    storedAs("preferences", { onboarded: true, ...preferences }),
    ...stored,
  ]);

  jest.setSystemTime(new Date(at));
  provideServices({ ...edition, api: unreachableApi, billing: localBilling, ...services });
  await render(root);
  await letTimePass(100);
}

export async function closeApp() {
  const now = Date.now();
  await cleanup();
  // Reanimated lets go of its views on a timer, and gets slower with each one that it keeps.
  jest.advanceTimersByTime(50);
  jest.clearAllTimers();
  jest.setSystemTime(now);
}

export function setTextSize(fontScale = WINDOW.fontScale) {
  Dimensions.set({ window: { ...WINDOW, fontScale } });
}

export function letTimePass(ms) {
  return act(() => jest.advanceTimersByTimeAsync(ms));
}

export async function press(name, role = "button") {
  await fireEvent.press(await screen.findByRole(role, { name }));
}

/** Puts the app in the "background", or makes it "active" again. */
export function appBecomes(state) {
  return act(async () => {
    for (const [event, listener] of AppState.addEventListener.mock.calls) {
      if (event === "change") listener(state);
    }
  });
}

export function reconnect() {
  return act(async () => NetInfo.listeners.forEach((listener) => listener({ isConnected: true })));
}
