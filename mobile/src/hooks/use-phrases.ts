import { phrasebook } from "@kvarter/phrasebook";
import { useTranslation } from "react-i18next";

export function usePhrases() {
  return phrasebook(useTranslation().i18n.language === "da" ? "da" : "en");
}
