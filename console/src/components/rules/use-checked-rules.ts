import { checkRules, rulesOwnedBy, type Rule } from "@kvarter/core";
import { useMemo, useState } from "react";
import { useWatch } from "react-hook-form";
import { uncheckedRule, type HasRules } from "@/forms/rule-values";

/** The form's rules as they last made sense, so that nothing flickers while a time is half typed. */
export function useCheckedRules(): { rules: Rule[]; outdated: boolean } {
  const values = useWatch<HasRules, "rules">({ name: "rules" });
  const current = useMemo(() => {
    const { value } = checkRules(values.map(uncheckedRule));
    return value && rulesOwnedBy("draft", value);
  }, [values]);
  const [rules, setRules] = useState(current ?? []);
  if (current && current !== rules) setRules(current);
  return { rules, outdated: !current };
}
