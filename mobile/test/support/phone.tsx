import AsyncStorage from "@react-native-async-storage/async-storage";
import NetInfo from "@react-native-community/netinfo";
import { act, cleanup, fireEvent, render, screen } from "@testing-library/react-native";
import { stores } from "zustand";
import { App } from "@/app/app";
import { provideServices } from "@/services/services";
import { localBilling } from "../../../dev/app/billing/local-billing";
import { edition } from "../../editions/release";

export const unreachableApi = {
  send: () => Promise.reject(new TypeError("Network request failed")),
};

/** Starts the whole app with an empty memory. Called again in one test, it is a restart. */
export async function launchApp({
  at = "2027-01-12T10:00:00+01:00",
  preferences,
  root = <App />,
  ...services
} = {}) {
  await cleanup();
  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  for (const store of stores) store.setState(store.getInitialState(), true);
  await AsyncStorage.clear();
  const state = { onboarded: true, ...preferences };
  await AsyncStorage.multiSet([
    ["kvarter.preferences", JSON.stringify({ state, version: 1 })],
    ...stored,
  ]);

  jest.useFakeTimers({ now: new Date(at) });
  provideServices({ ...edition, api: unreachableApi, billing: localBilling, ...services });
  await render(root);
  await letTimePass(100);
}

export function letTimePass(ms) {
  return act(() => jest.advanceTimersByTimeAsync(ms));
}

export async function press(name, role = "button") {
  await fireEvent.press(await screen.findByRole(role, { name }));
}

export function reconnect() {
  return act(async () => NetInfo.listeners.forEach((listener) => listener({ isConnected: true })));
}
