import { GAP_REASONS, type Gap } from "@kvarter/core";
import { Plus, X } from "lucide-react";
import { useFieldArray } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button, IconButton } from "@/components/button";
import { FieldError } from "@/components/field";
import { SelectField, TextField, useFieldError } from "@/components/form/bound-fields";
import { choicesOf } from "@/components/inputs";

/** What is not known about a zone or a car park, a row for each reason. */
export function GapFields() {
  const { t } = useTranslation("zones");
  const { fields, append, remove } = useFieldArray<{ gaps: Required<Gap>[] }>({ name: "gaps" });
  return (
    <>
      {fields.map(({ id }, index) => (
        <div key={id} className="flex items-start gap-2">
          <div className="grid min-w-0 flex-1 grid-cols-1 gap-4 @lg:grid-cols-2">
            <SelectField
              name={`gaps.${index}.reason`}
              label={t("certainty.reason")}
              choices={choicesOf(GAP_REASONS, (reason) => t(`gaps.${reason}`))}
            />
            <TextField name={`gaps.${index}.text`} label={t("certainty.quote")} />
          </div>
          <IconButton
            label={t("certainty.remove")}
            icon={X}
            className="mt-6"
            onClick={() => remove(index)}
          />
        </div>
      ))}
      <FieldError>{useFieldError("gaps")}</FieldError>
      <Button
        size="small"
        icon={Plus}
        className="self-start"
        onClick={() => append({ reason: "fee_unknown", text: "" })}
      >
        {t("certainty.add")}
      </Button>
    </>
  );
}
