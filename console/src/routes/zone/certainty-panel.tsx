import { GAP_REASONS } from "@kvarter/core";
import { Plus, X } from "lucide-react";
import { useFieldArray, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button, IconButton } from "@/components/button";
import { FieldError } from "@/components/field";
import {
  SelectField,
  TextField,
  CheckboxField,
  useFieldError,
} from "@/components/form/bound-fields";
import { choicesOf } from "@/components/inputs";
import { Panel } from "@/components/panel";
import type { ZoneValues } from "./zone-values";

function Reasons() {
  const { t } = useTranslation("zones");
  const { fields, append, remove } = useFieldArray<ZoneValues, "gaps">({ name: "gaps" });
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

export function CertaintyPanel() {
  const { t } = useTranslation(["zones", "record"]);
  const incomplete = useWatch<ZoneValues, "incomplete">({ name: "incomplete" });
  return (
    <Panel title={t("certainty.title")} about={t("certainty.about")}>
      <div className="grid grid-cols-1 gap-4 @lg:grid-cols-2">
        <TextField name="note" label={t("record:fields.note")} className="col-span-full" />
        <TextField
          name="openHours"
          label={t("record:fields.openHours")}
          hint={t("record:openHoursHint")}
        />
        <TextField
          name="accuracyMeters"
          label={t("record:fields.accuracyMeters")}
          hint={t("certainty.accuracyHint")}
          format="number"
        />
      </div>
      <CheckboxField
        name="incomplete"
        label={t("record:fields.incomplete")}
        hint={t("certainty.incompleteHint")}
      />
      {incomplete && <Reasons />}
    </Panel>
  );
}
