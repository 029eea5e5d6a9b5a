import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { TextField, CheckboxField } from "@/components/form/bound-fields";
import { Panel } from "@/components/panel";
import { GapFields } from "@/components/record/gap-fields";
import type { ZoneValues } from "./zone-values";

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
      {incomplete && <GapFields />}
    </Panel>
  );
}
