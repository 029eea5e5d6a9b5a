import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { SelectEntry } from "@/components/form/bound-fields";
import { failureText } from "@/i18n/failure-text";
import { usePhrases } from "@/i18n/language";
import { lists } from "@/services/lists";

export function useOperatorChoices() {
  const { data = [] } = useQuery(lists.operators());
  const { operatorName } = usePhrases();
  return data.map((operator) => ({ value: operator.id, label: operatorName(operator) }));
}

export function useOperatorName(): (operatorId: string) => string | undefined {
  const choices = useOperatorChoices();
  return (operatorId) => choices.find(({ value }) => value === operatorId)?.label;
}

export function OperatorEntry({ blank }: { blank?: string }) {
  const { t } = useTranslation(["record", "common"]);
  const { error, isPending } = useQuery(lists.operators());
  return (
    <SelectEntry
      name="operatorId"
      label={t("fields.operatorId")}
      blank={isPending ? t("common:loading") : (blank ?? t("common:choose"))}
      hint={error ? failureText(error) : undefined}
      choices={useOperatorChoices()}
    />
  );
}
