import { priceListOf } from "@kvarter/core";
import { useQuery } from "@tanstack/react-query";
import { useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/button";
import { Notice } from "@/components/notice";
import { mainDuty } from "@/components/rules/rule-words";
import { plainText } from "@/forms/formats";
import { ruleValues } from "@/forms/rule-values";
import { usePhrases } from "@/i18n/language";
import { lists } from "@/services/lists";
import type { ZoneValues } from "./zone-values";

/** Puts a zone that has no rules yet on the price list of its town and code. */
export function PriceListOffer() {
  const { t } = useTranslation("prices");
  const phrases = usePhrases();
  const { control, getValues, setValue } = useFormContext<ZoneValues>();
  const [municipality, code, rules] = useWatch({
    control,
    name: ["municipality", "code", "rules"],
  });
  const enabled = Boolean(municipality.trim() && code.trim()) && rules.length === 0;
  const found = useQuery({ ...lists.tariffs({ q: `${code} ${municipality}` }), enabled });
  const list = found.data?.rows.find(
    (row) =>
      priceListOf({ ...row, municipality: row.municipalities[0]! }) ===
      priceListOf({ ...row, municipality, code }),
  );
  if (!enabled || !list) return null;

  function join({ kind, operatorId, source, rules }: NonNullable<typeof list>) {
    const edit = { shouldDirty: true };
    setValue("kind", kind, edit);
    setValue("operatorId", operatorId, edit);
    setValue(
      "rules",
      rules.map(({ id, ...rule }) => ruleValues(rule)),
      edit,
    );
    if (!source?.priceYear) return;
    setValue("source.priceYear", plainText(source.priceYear), edit);
    setValue("source.publisher", getValues("source.publisher") || source.publisher, edit);
  }

  return (
    <Notice
      tone="info"
      title={t("offer.title", { code: list.code, municipality: list.municipalities[0] })}
      action={<Button onClick={() => join(list)}>{t("offer.join")}</Button>}
    >
      {t("offer.about", { prices: mainDuty(phrases, list) })}
    </Notice>
  );
}
