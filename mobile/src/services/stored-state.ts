import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

const loaders: (() => Promise<void> | void)[] = [];

/** A zustand store of plain data that survives a restart, kept under `kvarter.<name>`. */
export function createStoredState<State extends object>(name: string, initial: State) {
  const store = create<State>()(
    persist(() => initial, {
      name: `kvarter.${name}`,
      version: 1,
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
    }),
  );
  loaders.push(store.persist.rehydrate);
  return store;
}

/** Runs once at launch, before any screen is shown. */
export async function loadStoredState() {
  await Promise.all(loaders.map((load) => load()));
}
