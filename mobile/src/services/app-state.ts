import { create, type StoreApi } from "zustand";

export interface Ownership<State> {
  /** What outlives a sign-out: all of it, or the named fields. The rest is the driver's. */
  belongsToPhone?: true | (keyof State)[];
}

const resets: (() => void)[] = [];

export function registerState<State extends object>(
  store: StoreApi<State>,
  { belongsToPhone = [] }: Ownership<State>,
) {
  if (belongsToPhone === true) return;
  resets.push(() => {
    const blank = { ...store.getInitialState() };
    for (const field of belongsToPhone) blank[field] = store.getState()[field];
    store.setState(blank, true);
  });
}

/** A zustand store that lasts until the app is closed. */
export function createState<State extends object>(
  initial: State,
  ownership: Ownership<NoInfer<State>> = {},
) {
  const store = create<State>(() => initial);
  registerState(store, ownership);
  return store;
}

/** Puts every store, stored or not, back as it first was, apart from what belongs to the phone. */
export function forgetPersonalState() {
  for (const reset of resets) reset();
}
