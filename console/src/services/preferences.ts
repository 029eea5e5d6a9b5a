import type { Language } from "@kvarter/phrasebook";
import { create } from "zustand";
import { persist } from "zustand/middleware";

type Scheme = "dark" | "light";

export interface Preferences {
  theme: Scheme | "system";
  language: Language | "system";
}

export const usePreferences = create<Preferences>()(
  persist((): Preferences => ({ theme: "system", language: "system" }), {
    name: "kvarter.console.preferences",
  }),
);

/** The theme in use. It changes after the page's colours have, so that the map can read them. */
export const useScheme = create<Scheme>(() => "dark");

const prefersLight = matchMedia("(prefers-color-scheme: light)");

function dressPage() {
  const { theme } = usePreferences.getState();
  const scheme = theme !== "system" ? theme : prefersLight.matches ? "light" : "dark";
  document.documentElement.dataset.theme = scheme;
  useScheme.setState(scheme, true);
}

dressPage();
usePreferences.subscribe(dressPage);
prefersLight.addEventListener("change", dressPage);
