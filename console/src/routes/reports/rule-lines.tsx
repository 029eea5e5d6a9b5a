import type { RuleSet } from "@kvarter/core";
import { currentRules, wordsOfRules } from "@/components/rules/rule-words";
import { usePhrases } from "@/i18n/language";

export function RuleLines({ ruleSet: { rules, kind } }: { ruleSet: RuleSet }) {
  const lines = wordsOfRules(usePhrases(), currentRules(rules), kind);
  return lines.map(({ duty, days, windows, details }, at) => (
    <p key={at} className="text-[13px] wrap-anywhere text-muted-foreground">
      <span className="font-semibold text-foreground">{duty}</span>
      {["", days, windows.join(", "), ...details].join(" · ")}
    </p>
  ));
}
