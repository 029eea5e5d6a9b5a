// Test files share their modules, so every fake is put in place here, and made new before each test.
import AsyncStorage from "@react-native-async-storage/async-storage";
import { keychain } from "expo-secure-store";
import { emptyStores } from "zustand";
import { i18n } from "@/i18n/language";
import { resetLocation } from "./fake-location";
import { resetNotifications } from "./fake-notifications";
import { wipeDatabases } from "./fake-sqlite";
import { START, closeApp, setTextSize } from "./phone";

jest.mock("react-native-worklets", () => ({
  ...jest.requireActual("react-native-worklets/src/mock"),
  getUIRuntimeHolder: () => ({}),
}));
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("@gorhom/bottom-sheet", () => ({
  __esModule: true,
  ...require("@gorhom/bottom-sheet/mock"),
}));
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
jest.mock("expo-secure-store", () => {
  const keychain = new Map();
  return {
    keychain,
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => void keychain.set(key, value),
    deleteItemAsync: async (key) => void keychain.delete(key),
  };
});
jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock("expo-crypto", () => ({ randomUUID: require("node:crypto").randomUUID }));
jest.mock("expo-font", () => ({ loadAsync: async () => {}, isLoaded: () => true }));
jest.mock("expo-linking", () => ({ openSettings: jest.fn() }));
jest.mock("expo-localization", () => ({ useLocales: () => [{ languageCode: "en" }] }));
jest.mock("expo-location", () => require("./fake-location"));
jest.mock("expo-notifications", () => require("./fake-notifications").library);
jest.mock("expo-sqlite", () => require("./fake-sqlite"));
jest.mock("react-native-maps", () => require("./fake-maps"));
jest.mock("expo-image-picker", () => require("./fake-camera").library("picker"));
jest.mock("expo-image-manipulator", () => require("./fake-camera").library("manipulator"));
jest.mock("expo-mlkit-ocr", () => require("./fake-camera").library("recogniser"));

jest.mock("@/services/server-url", () => ({ serverUrl: "https://kvarter.example" }));
// Jest cannot run `import()`.
jest.mock("@/services/photo/load-reader", () => ({
  loadReader: jest.fn(async () => require("@/services/photo/photo-reader")),
}));

// Remembers every store, so that a restart can empty the app's memory.
jest.mock("zustand", () => {
  const zustand = jest.requireActual("zustand");
  const stores = [];
  const create = (build) => (build ? stores[stores.push(zustand.create(build)) - 1] : create);
  const emptyStores = () => stores.forEach((one) => one.setState(one.getInitialState(), true));
  return { ...zustand, create, stores, emptyStores };
});

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(START) });
  emptyStores();
  keychain.clear();
  wipeDatabases();
  resetLocation();
  resetNotifications();
  setTextSize();
  await AsyncStorage.clear();
  await i18n.changeLanguage("en");
});
afterEach(closeApp);
afterAll(wipeDatabases);
