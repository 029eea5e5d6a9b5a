import {
  checkSharedRulesChange,
  type Problem,
  type SharingZone,
  type StaffZone,
} from "@kvarter/core";
import { useMutation } from "@tanstack/react-query";
import { useNavigate } from "@tanstack/react-router";
import { useState } from "react";
import { get } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { ruleValues, uncheckedRule } from "@/forms/rule-values";
import { readNumber } from "@/forms/typed-text";
import { useCheckedForm } from "@/forms/use-checked-form";
import { thisYear } from "@/i18n/time-text";
import { announceChange } from "@/services/changes";
import { changeSharedRules } from "@/services/shared-rules";
import { priceSlots } from "./price-slots";

export function usePriceChange(zone: StaffZone, sharing: SharingZone[]) {
  const { t } = useTranslation("prices");
  const navigate = useNavigate();
  // The server refuses the change if a zone no longer has the rules that the editor began from.
  const [from] = useState(zone.rules);
  const slots = priceSlots(from);
  const [pricesOnly, setPricesOnly] = useState(slots.length > 0);

  const form = useCheckedForm(
    {
      rules: from.map(ruleValues),
      priceYear: slots.length > 0 ? `${thisYear()}` : "",
      // Another town may have the same rules by chance, and sets its prices for itself.
      zoneIds: sharing
        .filter(({ municipality }) => municipality === zone.municipality)
        .map(({ id }) => id),
    },
    (values) => {
      // A rule may do without a price, but a price left blank on the list must not make it free.
      const blanks = slots
        .map(({ uses }): Problem => ({ path: uses[0]!.field, code: "required" }))
        .filter(({ path }) => pricesOnly && !`${get(values, path)}`.trim());
      if (blanks.length > 0) return { value: null, problems: blanks };
      const { zoneIds, rules, priceYear } = values;
      return checkSharedRulesChange({
        zoneIds,
        from,
        rules: rules.map(uncheckedRule),
        priceYear: readNumber(priceYear),
      });
    },
  );

  const applying = useMutation({
    mutationFn: changeSharedRules,
    async onSuccess(change) {
      await navigate({ to: slots.length > 0 ? "/prices" : "/zones", ignoreBlocker: true });
      announceChange(t("applied", { count: change.changed }), change);
    },
  });

  return { form, from, applying, pricesOnly, editWholeRules: () => setPricesOnly(false) };
}
