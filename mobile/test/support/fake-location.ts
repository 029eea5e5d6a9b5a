import { act } from "@testing-library/react-native";

const watchers = new Set();

/** `answer` is what the driver chooses when the phone asks. */
export const location = {};

export function resetLocation() {
  watchers.clear();
  Object.assign(location, {
    permission: "undetermined",
    answer: "granted",
    coords: null,
    switchedOn: true,
  });
}

/** Grants the permission and moves the phone. It works before launch as well as after. */
export async function setPosition({ lat, lng, accuracyMeters = 8 }) {
  const coords = { latitude: lat, longitude: lng, accuracy: accuracyMeters };
  Object.assign(location, { permission: "granted", coords });
  if (watchers.size > 0) await act(async () => watchers.forEach((watcher) => watcher({ coords })));
}

export const Accuracy = { High: 4 };

export async function getForegroundPermissionsAsync() {
  return { status: location.permission };
}

export async function requestForegroundPermissionsAsync() {
  if (location.permission === "undetermined") location.permission = location.answer;
  return { status: location.permission };
}

export async function hasServicesEnabledAsync() {
  return location.switchedOn;
}

export async function enableNetworkProviderAsync() {
  location.switchedOn = true;
}

export async function watchPositionAsync(_options, watcher) {
  watchers.add(watcher);
  if (location.coords) watcher({ coords: location.coords });
  return { remove: () => watchers.delete(watcher) };
}
