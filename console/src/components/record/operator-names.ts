import { useQuery } from "@tanstack/react-query";
import { usePhrases } from "@/i18n/language";
import { lists } from "@/services/lists";

export function useOperatorChoices() {
  const { data = [] } = useQuery(lists.operators());
  const { operatorName } = usePhrases();
  return data.map((operator) => ({ value: operator.id, label: operatorName(operator) }));
}

export function useOperatorName(unsaved: { id: string; name: string }[] = []) {
  const choices = useOperatorChoices();
  const { operatorName } = usePhrases();
  return (operatorId: string): string | undefined => {
    const coming = unsaved.find(({ id }) => id === operatorId);
    return coming ? operatorName(coming) : choices.find(({ value }) => value === operatorId)?.label;
  };
}
