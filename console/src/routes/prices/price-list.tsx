import { ruleContent, whenOf, withoutValidity, yearOfPrice } from "@kvarter/core";
import type { RuleContent, Source } from "@kvarter/core";
import { ArrowRight } from "lucide-react";
import { useId } from "react";
import { useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FieldError } from "@/components/field";
import { BoundInput, useFieldError } from "@/components/form/bound-fields";
import { RuleHours } from "@/components/rules/rule-hours";
import { wordsOfRules } from "@/components/rules/rule-words";
import { usePhrases } from "@/i18n/language";
import { priceSlots, type PriceSlot } from "./price-slots";
import { PriceYear } from "./price-year";

function PriceLine({ slot, source }: { slot: PriceSlot; source?: Source }) {
  const { kind, amount, afterMinutes = 0, uses } = slot;
  const { t } = useTranslation("prices");
  const phrases = usePhrases();
  const { setValue } = useFormContext();
  const id = useId();
  const { field: name, rule: first } = uses[0]!;
  const hours = uses.map(({ rule }) => ruleContent(withoutValidity(whenOf(rule))));
  const old = phrases.money(amount);
  return (
    <li className="flex flex-wrap items-center justify-end gap-x-4 gap-y-2 px-4 py-3.5 sm:px-5">
      <div id={id} className="min-w-0 flex-1 basis-56">
        <p className="mb-1 flex flex-wrap items-center gap-x-2.5 gap-y-1">
          <span className="caps text-muted-foreground">
            {t(`slots.${kind}`, { after: phrases.duration(afterMinutes) })}
            {first.season && ` · ${phrases.dates({ season: first.season })}`}
          </span>
          <PriceYear year={yearOfPrice(first, source)} />
        </p>
        {wordsOfRules(phrases, hours).map(({ days, windows }) => (
          <p key={days}>
            <RuleHours days={days} windows={windows} />
          </p>
        ))}
      </div>
      <div className="flex items-center gap-2.5 text-muted-foreground">
        <span className="text-base whitespace-nowrap tabular-nums">{old}</span>
        <ArrowRight />
        <BoundInput
          name={name}
          format="kroner"
          aria-label={t("inPlaceOf", { old })}
          aria-describedby={`${id} ${id}-error`}
          className="h-11 w-24 text-right text-lg font-semibold tabular-nums"
          onFocus={({ target }) => target.select()}
          onChange={({ target }) =>
            uses.forEach(({ field }) => setValue(field, target.value, { shouldDirty: true }))
          }
        />
        {t("kroner")}
      </div>
      <div className="w-full text-right empty:hidden">
        <FieldError id={`${id}-error`}>{useFieldError(name)}</FieldError>
      </div>
    </li>
  );
}

/** Each price once. Typing a new one writes it into every rule of the form that has it. */
export function PriceList({ rules, source }: { rules: RuleContent[]; source?: Source }) {
  return (
    <ul className="divide-y">
      {priceSlots(rules).map((slot) => (
        <PriceLine key={slot.uses[0]!.field} slot={slot} source={source} />
      ))}
    </ul>
  );
}
