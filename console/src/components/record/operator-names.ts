import { useQuery } from "@tanstack/react-query";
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
