import { asksPayment, checkDate, checkRules, checkSharedRulesChange } from "@kvarter/core";
import { dateText, dayOfText, rulesToChange, rulesValidOn, withChange } from "@kvarter/core";
import type {
  CalendarDay,
  Problem,
  RuleContent,
  RuleDraft,
  SharingZone,
  StaffZone,
} from "@kvarter/core";
import { useMutation } from "@tanstack/react-query";
import { useNavigate } from "@tanstack/react-router";
import { isEqual, uniq } from "es-toolkit";
import { useState } from "react";
import { get } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { ruleValues, uncheckedRule } from "@/forms/rule-values";
import { readDate } from "@/forms/typed-text";
import { useCheckedForm } from "@/forms/use-checked-form";
import { dayText, today } from "@/i18n/time-text";
import { announceChange } from "@/services/changes";
import { changeSharedRules } from "@/services/shared-rules";
import { isOfEarlierYear, priceSlots } from "./price-slots";

/** `zone` is the version that the editor began from. */
export function usePriceChange(zone: StaffZone, onTheList: SharingZone[]) {
  const { t } = useTranslation("prices");
  const navigate = useNavigate();
  const stored = zone.rules;
  const [day, setDay] = useState(today);
  const before = rulesToChange(stored, day);
  const slots = priceSlots(before);
  const [wholeRules, setWholeRules] = useState(false);
  const pricesOnly = !wholeRules && slots.length > 0;

  const isRenewable = (rule: RuleContent) => isOfEarlierYear(rule, zone.source, day);
  const outcome = (rules: readonly RuleContent[], renew: boolean) =>
    withChange(stored, { from: day, rules, renews: (rule) => renew && isRenewable(rule) }, today());

  const form = useCheckedForm(
    {
      from: dateText(day),
      rules: before.map(ruleValues),
      renew: false,
      zoneIds: onTheList.map(({ id }) => id),
    },
    (values) => {
      const edited = checkRules(values.rules.map(uncheckedRule));
      const problems = [
        ...checkDate(readDate(values.from)).problems.map((it) => ({ ...it, path: "from" })),
        ...edited.problems.map((it) => ({ ...it, path: it.path ? `rules.${it.path}` : "rules" })),
        // A rule may do without a price, but a price left blank on the list must not make it free.
        ...slots
          .map(({ uses }): Problem => ({ path: uses[0]!.field, code: "required" }))
          .filter(({ path }) => pricesOnly && !`${get(values, path)}`.trim()),
      ];
      if (!edited.value || problems.length > 0) return { value: null, problems };
      // The server refuses the change if a zone no longer has the rules that the editor began from.
      const rules = outcome(edited.value, values.renew);
      return checkSharedRulesChange({ zoneIds: values.zoneIds, from: stored, rules });
    },
  );

  /** Past a scheduled change, other rules hold. What was typed stays in those that hold on both days. */
  function moveTo(next: CalendarDay) {
    const [rules, typed] = [rulesToChange(stored, next), form.getValues("rules")];
    setDay(next);
    if (isEqual(rules, before)) return;
    const kept = rules.map(
      (rule) => typed.find(({ id }) => id === rule.id && before.includes(rule)) ?? ruleValues(rule),
    );
    form.setValue("rules", [...kept, ...typed.filter(({ id }) => !id)]);
  }

  function typeDate(typed: string) {
    form.setValue("from", typed, { shouldDirty: true });
    const { value } = checkDate(readDate(typed));
    if (value) moveTo(dayOfText(value));
  }

  /** Starts again from a newer version's rules, with `merged` as the edits to them. */
  function startFrom(newer: StaffZone, merged?: RuleDraft[]) {
    const current = rulesToChange(newer.rules, day);
    const values = { ...form.getValues(), rules: (merged ?? current).map(ruleValues) };
    form.reset({ ...values, rules: current.map(ruleValues) });
    form.reset(values, { keepDefaultValues: true });
    const fitsList = priceSlots(current).every(
      ({ uses }) => uniq(uses.map(({ field }) => get(values, field))).length === 1,
    );
    if (!fitsList || values.rules.length !== current.length) setWholeRules(true);
  }

  const applying = useMutation({
    mutationFn: changeSharedRules,
    async onSuccess(change) {
      await navigate({ to: stored.some(asksPayment) ? "/prices" : "/zones", ignoreBlocker: true });
      const words = { count: change.changed, date: dayText(day) };
      announceChange(
        t(day > today() ? "scheduled.done" : "applied", words),
        change,
        t("alreadySo"),
      );
    },
  });

  return {
    form,
    day,
    before,
    outcome,
    applying,
    pricesOnly,
    canRenew: rulesValidOn(stored, day).some(isRenewable),
    typeDate,
    startFrom,
    editWholeRules: () => setWholeRules(true),
  };
}
