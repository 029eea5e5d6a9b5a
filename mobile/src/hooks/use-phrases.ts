import { phrasebook } from "@kvarter/phrasebook";
import { useLanguage } from "@/i18n/language";

export const usePhrases = () => phrasebook(useLanguage());
