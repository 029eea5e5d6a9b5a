import type { Language } from "@kvarter/phrasebook";
import type { Palette } from "@/theme/tokens";

export function setWindowAppearance(palette: Palette, language: Language) {
  document.documentElement.lang = language;
  document.documentElement.style.colorScheme = palette.scheme;
  document.body.style.backgroundColor = palette.page;
}
