import { ZONE_KINDS, hidesLargerZones, type ZoneKind } from "@kvarter/core";
import { useQuery } from "@tanstack/react-query";
import { useId } from "react";
import { useTranslation } from "react-i18next";
import { SelectField, TextField } from "@/components/form/bound-fields";
import { choicesOf } from "@/components/inputs";
import { Panel } from "@/components/panel";
import { OperatorField } from "@/components/record/operator-field";
import { usePhrases } from "@/i18n/language";
import { lists } from "@/services/lists";

export function ZoneFacts({ kind }: { kind: ZoneKind }) {
  const { t } = useTranslation(["record", "zones"]);
  const { names } = usePhrases();
  const municipalities = useQuery(lists.municipalities()).data?.rows;
  const hasBorders = municipalities?.some(({ bounds }) => bounds);
  const listId = useId();
  const usual = t(`zones:overrides.${hidesLargerZones({ kind })}`);
  return (
    <Panel title={t("details")}>
      <div className="grid grid-cols-1 gap-4 @sm:grid-cols-2 @2xl:grid-cols-3">
        <TextField name="name" label={t("fields.name")} />
        <TextField
          name="municipality"
          label={t("fields.municipality")}
          placeholder={hasBorders ? t("zones:fromOutline") : undefined}
          list={listId}
        />
        <TextField name="code" label={t("fields.code")} />
        <SelectField
          name="kind"
          label={t("fields.kind")}
          choices={choicesOf(ZONE_KINDS, (kind) => names.zoneKind[kind])}
        />
        <OperatorField />
        <SelectField
          name="overrides"
          label={t("fields.overrides")}
          blank={t("zones:overrides.usual", { usual })}
          choices={choicesOf(["false", "true"] as const, (hides) => t(`zones:overrides.${hides}`))}
        />
      </div>
      <datalist id={listId}>
        {municipalities?.map(({ name }) => (
          <option key={name} value={name} />
        ))}
      </datalist>
    </Panel>
  );
}
