import type { ChangeSubject, FieldDifference, RuleContent } from "@kvarter/core";
import { useTranslation } from "react-i18next";
import { BeforeAfter } from "@/components/before-after";
import { RuleDifferences, ruleDifferences } from "@/components/rules/rule-differences";
import { fieldName } from "@/i18n/field-name";
import { usePhrases } from "@/i18n/language";
import { useValueWords } from "./use-value-words";

interface Props extends FieldDifference {
  type: ChangeSubject["type"];
  /** Operators that are not in the catalogue yet. */
  newOperators?: ChangeSubject[];
}

export function FieldChange({ type, field, before, after, newOperators }: Props) {
  const { t } = useTranslation("history");
  const phrases = usePhrases();
  const inWords = useValueWords(type, newOperators);
  return (
    <div>
      <p className="caps mb-1 text-muted-foreground">{fieldName(field)}</p>
      {field === "rules" ? (
        <RuleDifferences
          differences={ruleDifferences(phrases, before as RuleContent[], after as RuleContent[])}
        />
      ) : field === "polygon" ? (
        t("reshaped")
      ) : (
        <BeforeAfter before={inWords(field, before)} after={inWords(field, after)} />
      )}
    </div>
  );
}
