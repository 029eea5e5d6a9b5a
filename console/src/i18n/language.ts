import { phrasebook, type Language } from "@kvarter/phrasebook";
import { createInstance } from "i18next";
import { usePreferences, type Preferences } from "@/services/preferences";
import * as da from "./da";
import * as en from "./en";

declare module "i18next" {
  interface CustomTypeOptions {
    defaultNS: "common";
    resources: typeof en;
  }
}

function chosenLanguage({ language }: Preferences): Language {
  if (language !== "system") return language;
  const spoken = navigator.languages.find((tag) => /^(da|en)\b/.test(tag));
  return spoken?.startsWith("da") ? "da" : "en";
}

/** For text outside a component. Components use `useTranslation`. */
export const i18n = createInstance();

i18n.on("languageChanged", (language) => (document.documentElement.lang = language));

void i18n.init({
  lng: chosenLanguage(usePreferences.getState()),
  resources: { en: { ...en }, da: { ...da } },
  defaultNS: "common",
  initAsync: false,
  // React never treats text as markup.
  interpolation: { escapeValue: false },
});

usePreferences.subscribe((preferences) => void i18n.changeLanguage(chosenLanguage(preferences)));

export function useLanguage(): Language {
  return usePreferences(chosenLanguage);
}

export function usePhrases() {
  return phrasebook(useLanguage());
}

/** For words outside a component. */
export function currentPhrases() {
  return phrasebook(chosenLanguage(usePreferences.getState()));
}
