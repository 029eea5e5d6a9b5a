import { afterAll, expect, test, vi } from "vitest";

const stored = new Map();
const localStorage = { getItem: (key) => stored.get(key) ?? null, setItem() {} };
vi.stubGlobal("window", { localStorage });
vi.stubGlobal("localStorage", localStorage);
vi.stubGlobal("addEventListener", () => {});
vi.stubGlobal("matchMedia", () => new EventTarget());
vi.stubGlobal("document", { documentElement: { dataset: {}, style: { setProperty() {} } } });
afterAll(() => vi.unstubAllGlobals());

const stores = {
  preferences: (await import("../src/services/preferences.ts")).usePreferences,
  "sign-in": (await import("../src/services/sign-in-store.ts")).useSignIn,
};

const email = "editor@example.com";

test.each([
  ["preferences", { theme: "light", language: "da" }, { theme: "light", language: "da" }],
  ["preferences", { theme: "sepia", language: "da" }, { theme: "system", language: "da" }],
  ["preferences", { theme: "dark", language: ["da"] }, { theme: "dark", language: "system" }],
  ["preferences", "dark", { theme: "system", language: "system" }],
  ["sign-in", { email, token: "a-B_9" }, { email, token: "a-B_9" }],
  ["sign-in", { email, token: "no\nheader" }, { email, token: null }],
  ["sign-in", { email: { at: 1 }, token: "a-B_9" }, { email: null, token: "a-B_9" }],
  ["sign-in", null, { email: null, token: null }],
])("%s stored as %j is read as %j", async (name, state, read) => {
  stored.set(`kvarter.console.${name}`, JSON.stringify({ state, version: 0 }));
  await stores[name].persist.rehydrate();
  expect(stores[name].getState()).toEqual(read);
});
