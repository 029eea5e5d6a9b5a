import type { ChangeSubject, FieldDifference, Gap, RuleContent } from "@kvarter/core";
import { useTranslation } from "react-i18next";
import { BeforeAfter } from "@/components/before-after";
import { useOperatorName } from "@/components/record/operator-names";
import { RuleDifferences, ruleDifferences } from "@/components/rules/rule-differences";
import { fieldName } from "@/i18n/field-name";
import { usePhrases } from "@/i18n/language";

interface Props extends FieldDifference {
  type: ChangeSubject["type"];
  /** Operators that are not in the catalogue yet. */
  newOperators?: ChangeSubject[];
}

export function FieldChange({ type, field, before, after, newOperators }: Props) {
  const { t } = useTranslation(["history", "zones", "operators"]);
  const phrases = usePhrases();
  const operatorName = useOperatorName(newOperators);
  const { zoneKind, entryMethod, access } = phrases.names;
  const wordLists: Record<string, Record<string, string>> = {
    kind: type === "zone" ? zoneKind : t("operators:kinds", { returnObjects: true }),
    overrides: t("zones:overrides", { returnObjects: true }),
    entryMethod,
    access,
  };

  function inWords(value: unknown): string {
    if (field === "incomplete" || field === "source.unconfirmed") return t(value ? "yes" : "no");
    if (value == null) return t("blank");
    if (field === "operatorId") return operatorName(`${value}`) ?? `${value}`;
    if (field === "pricePerHourDkk") return phrases.hourlyPrice(Number(value));
    if (field === "gaps")
      return (value as Gap[])
        .map(({ reason, text }) => text ?? t(`zones:gaps.${reason}`))
        .join(", ");
    if (field === "capacity") return phrases.number(Number(value));
    if (typeof value === "object") return Object.values(value).join(", ") || t("blank");
    return wordLists[field]?.[`${value}`] ?? `${value}`;
  }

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
        <BeforeAfter before={inWords(before)} after={inWords(after)} />
      )}
    </div>
  );
}
