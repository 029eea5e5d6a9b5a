import { OPERATOR_KINDS } from "@kvarter/core";
import { useTranslation } from "react-i18next";
import { SelectField, TextField } from "@/components/form/bound-fields";
import { choicesOf } from "@/components/inputs";

export function OperatorFacts() {
  const { t } = useTranslation(["record", "operators"]);
  return (
    <>
      <div className="grid grid-cols-1 gap-4 @sm:grid-cols-2">
        <TextField name="name" label={t("fields.name")} />
        <SelectField
          name="kind"
          label={t("fields.kind")}
          choices={choicesOf(OPERATOR_KINDS, (kind) => t(`operators:kinds.${kind}`))}
        />
      </div>
      <TextField
        name="paymentMethods"
        label={t("fields.paymentMethods")}
        hint={t("operators:paymentHint")}
      />
    </>
  );
}
