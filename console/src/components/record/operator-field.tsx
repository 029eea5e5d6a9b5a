import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { SelectField } from "@/components/form/bound-fields";
import { failureText } from "@/i18n/failure-text";
import { lists } from "@/services/lists";
import { useOperatorChoices } from "./operator-names";

export function OperatorField({ blank }: { blank?: string }) {
  const { t } = useTranslation(["record", "common"]);
  const { error, isPending } = useQuery(lists.operators());
  return (
    <SelectField
      name="operatorId"
      label={t("fields.operatorId")}
      blank={isPending ? t("common:loading") : (blank ?? t("common:choose"))}
      hint={error ? failureText(error) : undefined}
      choices={useOperatorChoices()}
    />
  );
}
