import type { Language } from "@kvarter/phrasebook";
import { useLocales } from "expo-localization";
import { createInstance } from "i18next";
import { createContext, use } from "react";
import { usePreferences } from "@/services/preferences";
import * as da from "./da";
import * as en from "./en";

declare module "i18next" {
  interface CustomTypeOptions {
    defaultNS: "common";
    resources: typeof en;
  }
}

/** For text outside a screen, such as a reminder. Screens use `useTranslation`. */
export const i18n = createInstance();

void i18n.init({
  lng: "en",
  resources: { en: { ...en }, da: { ...da } },
  defaultNS: "common",
  initAsync: false,
  // React never treats text as markup.
  interpolation: { escapeValue: false },
});

export const LanguageContext = createContext<Language>("en");

export const useLanguage = () => use(LanguageContext);

/** By the driver's choice, or else the phone's. */
export function useChosenLanguage(): Language {
  const choice = usePreferences((preferences) => preferences.language);
  const spoken = useLocales().find(
    ({ languageCode }) => languageCode === "da" || languageCode === "en",
  );
  if (choice !== "system") return choice;
  return spoken?.languageCode === "da" ? "da" : "en";
}
