import { useTranslation } from "react-i18next";
import { CheckboxField, TextField } from "@/components/form/bound-fields";
import { Panel } from "@/components/panel";

export function SourcePanel() {
  const { t } = useTranslation("record");
  return (
    <Panel title={t("fields.source")} about={t("source.about")}>
      <div className="grid gap-4 @sm:grid-cols-2 @2xl:grid-cols-[3fr_2fr_2fr_2fr]">
        <TextField name="source.publisher" label={t("source.publisher")} />
        <TextField name="source.licence" label={t("source.licence")} />
        <TextField name="source.outlineDate" label={t("source.outlineDate")} format="date" />
        <TextField name="source.priceYear" label={t("fields.priceYear")} format="number" />
      </div>
      <CheckboxField
        name="source.unconfirmed"
        label={t("source.unconfirmed")}
        hint={t("source.unconfirmedHint")}
      />
    </Panel>
  );
}
