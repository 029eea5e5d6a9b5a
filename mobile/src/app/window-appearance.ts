import type { Language } from "@kvarter/phrasebook";
import { setBackgroundColorAsync } from "expo-system-ui";
import type { Palette } from "@/theme/tokens";

/** Makes what lies outside React's views match the app. */
export function setWindowAppearance(palette: Palette, _language: Language) {
  void setBackgroundColorAsync(palette.page);
}
