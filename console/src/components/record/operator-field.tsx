import { useQuery } from "@tanstack/react-query";
import { Plus } from "lucide-react";
import { useState } from "react";
import { useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { IconButton } from "@/components/button";
import { SelectField } from "@/components/form/bound-fields";
import { failureText } from "@/i18n/failure-text";
import { lists } from "@/services/lists";
import { NewOperatorDialog } from "./new-operator-dialog";
import { useOperatorChoices } from "./operator-names";

export function OperatorField({ blank }: { blank?: string }) {
  const { t } = useTranslation(["record", "common"]);
  const { error, isPending } = useQuery(lists.operators());
  const { setValue } = useFormContext();
  const [adding, setAdding] = useState(false);
  return (
    <div className="flex items-start gap-1.5">
      <SelectField
        className="flex-1"
        name="operatorId"
        label={t("fields.operatorId")}
        blank={isPending ? t("common:loading") : (blank ?? t("common:choose"))}
        hint={error ? failureText(error) : undefined}
        choices={useOperatorChoices()}
      />
      <IconButton
        kind="plain"
        size="medium"
        label={t("operator.new")}
        icon={Plus}
        className="mt-5.5"
        onClick={() => setAdding(true)}
      />
      {adding && (
        <NewOperatorDialog
          onAdded={(id) => setValue("operatorId", id, { shouldDirty: true })}
          onClose={() => setAdding(false)}
        />
      )}
    </div>
  );
}
