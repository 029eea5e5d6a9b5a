import { LANGUAGES } from "@kvarter/core";
import { BRAND, TONE_COLORS, type Scheme } from "@kvarter/core/colors";
import * as v from "valibot";
import { create, type ExtractState } from "zustand";
import { createStoredState } from "./stored-state";

export const usePreferences = createStoredState("preferences", {
  theme: v.fallback(v.picklist(["system", "dark", "light"]), "system"),
  language: v.fallback(v.picklist(["system", ...LANGUAGES]), "system"),
});

export type Preferences = ExtractState<typeof usePreferences>;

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
