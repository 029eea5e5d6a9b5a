// What every screen needs of a phone. Each feature's native modules are faked in a file beside this.
jest.mock("react-native-worklets", () => ({
  ...jest.requireActual("react-native-worklets/src/mock"),
  getUIRuntimeHolder: () => ({}),
}));
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () => {
  const listeners = new Set();
  const addEventListener = (listener) => {
    listeners.add(listener);
    listener({ isConnected: true });
    return () => listeners.delete(listener);
  };
  return { listeners, addEventListener, configure() {} };
});
jest.mock("expo-font", () => ({ loadAsync: async () => {}, isLoaded: () => true }));
jest.mock("expo-crypto", () => ({ randomUUID: require("node:crypto").randomUUID }));
jest.mock("expo-linking", () => ({ openSettings: jest.fn() }));
jest.mock("expo-localization", () => ({ useLocales: () => [{ languageCode: "en" }] }));

// React Native's preset makes this a mock, which would record each of React's many calls.
performance.now = Date.now;

// Remembers every store, so that a restart can empty the app's memory.
jest.mock("zustand", () => {
  const zustand = jest.requireActual("zustand");
  const stores = [];
  const create = (build) => (build ? stores[stores.push(zustand.create(build)) - 1] : create);
  return { ...zustand, create, stores };
});

beforeEach(() => require("@react-native-async-storage/async-storage").clear());
