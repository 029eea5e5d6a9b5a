import type { ChangeSubject, Gap } from "@kvarter/core";
import { useTranslation } from "react-i18next";
import { usePhrases } from "@/i18n/language";
import { useOperatorName } from "./operator-names";

/** Words for the value of any field but the rules and the outline. */
export function useValueWords(type: ChangeSubject["type"], newOperators?: ChangeSubject[]) {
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

  return function inWords(field: string, value: unknown): string {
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
  };
}
