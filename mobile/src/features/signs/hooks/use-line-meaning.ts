import { ruleContent, ruleLines, rulesOwnedBy } from "@kvarter/core";
import type { Duty, PlateLine, WordMeaning } from "@kvarter/core";
import { useTranslation } from "react-i18next";
import { usePhrases } from "@/hooks/use-phrases";

/** Translates one line of a plate, word for word. */
export function useLineMeaning() {
  const { t } = useTranslation("signs");
  const phrases = usePhrases();

  function inWords(duty: Duty) {
    const [line] = ruleLines({ kind: "free", rules: rulesOwnedBy("line", [ruleContent(duty)]) });
    return phrases.ruleLine(line!);
  }

  const whoIsSpared = ({ exemptFuels = [], allowedSizes = [] }: Duty) =>
    inWords({ exemptFuels, allowedSizes }).details;

  function translate(word: WordMeaning): string | string[] {
    switch (word.kind) {
      case "days":
        return phrases.days(word.days);
      case "hours":
        return phrases.window(word);
      case "other_times":
        return t("lines.otherTimes");
      case "exception":
        return [...whoIsSpared(word.terms), ...(word.terms.note ? [t("lines.someExempt")] : [])];
      case "duty": {
        const { terms, aspect } = word;
        if (Object.keys(terms).length === 0)
          return t(aspect === "price" ? "lines.noCharge" : "lines.noLimit");
        if (terms.priceUnknown) return t("lines.payment");
        if (terms.freeMinutes)
          return t("lines.freeMinutes", { duration: phrases.duration(terms.freeMinutes) });
        const { duty, details } = inWords({ ...terms, note: null });
        return [duty, ...details];
      }
      default:
        return [];
    }
  }

  return ({ meanings }: PlateLine) => meanings.flatMap(translate).join(" · ");
}
