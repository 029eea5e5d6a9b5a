import { createContext, use } from "react";
import { StyleSheet, useColorScheme } from "react-native";
import { usePreferences } from "@/services/preferences";
import { palettes, type Palette } from "./tokens";

/** Nearly every view asks for it, and a context costs far less than a subscription for each. */
export const PaletteContext = createContext<Palette>(palettes.dark);

export const usePalette = () => use(PaletteContext);

/** By the driver's choice, or else the phone's. */
export function useChosenPalette(): Palette {
  const choice = usePreferences((preferences) => preferences.theme);
  const phone = useColorScheme() === "light" ? "light" : "dark";
  return palettes[choice === "system" ? phone : choice];
}

/** Makes a hook that returns the style sheet for the current theme. */
export function paletteStyles<const Styles extends Parameters<typeof StyleSheet.create>[0]>(
  build: (palette: Palette) => Styles,
) {
  const sheets = {
    dark: StyleSheet.create(build(palettes.dark)),
    light: StyleSheet.create(build(palettes.light)),
  };
  return function useSheet() {
    return sheets[usePalette().scheme];
  };
}
