import { BRAND, TONE_COLORS, type Scheme } from "@kvarter/core/colors";
import type { Language } from "@kvarter/phrasebook";
import { create } from "zustand";
import { persist } from "zustand/middleware";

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

function applyTheme() {
  const { theme } = usePreferences.getState();
  const scheme = theme !== "system" ? theme : prefersLight.matches ? "light" : "dark";
  const { dataset, style } = document.documentElement;
  dataset.theme = scheme;
  style.setProperty("--primary", BRAND.fill);
  style.setProperty("--primary-foreground", BRAND.text);
  for (const [tone, { text }] of Object.entries(TONE_COLORS[scheme])) {
    style.setProperty(`--${tone}`, text);
  }
  useScheme.setState(scheme, true);
}

applyTheme();
usePreferences.subscribe(applyTheme);
prefersLight.addEventListener("change", applyTheme);
