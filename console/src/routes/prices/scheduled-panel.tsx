import { rulesValidOn, scheduledDays, withoutChange, withoutValidity } from "@kvarter/core";
import { lapsedRules, type CalendarDay, type StaffZone } from "@kvarter/core";
import { useMutation } from "@tanstack/react-query";
import { useNavigate } from "@tanstack/react-router";
import { isEqual } from "es-toolkit";
import { Undo2 } from "lucide-react";
import { useFormState, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/button";
import { SaveFailure } from "@/components/form/save-failure";
import { Panel } from "@/components/panel";
import { RuleDifferences, ruleDifferences } from "@/components/rules/rule-differences";
import { usePhrases } from "@/i18n/language";
import { dayText, today } from "@/i18n/time-text";
import { announceChange } from "@/services/changes";
import { changeSharedRules } from "@/services/shared-rules";

interface Props {
  zone: StaffZone;
  zoneIds: string[];
  onFailure(error: Error): unknown;
}

interface ChangeProps extends Props {
  day: CalendarDay;
  locked: boolean;
}

function ScheduledChange({ zone: { rules, kind }, zoneIds, day, locked, onFailure }: ChangeProps) {
  const { t } = useTranslation("prices");
  const navigate = useNavigate();
  const date = dayText(day);
  const rulesOn = (then: CalendarDay) => rulesValidOn(rules, then).map(withoutValidity);
  const differences = ruleDifferences(usePhrases(), rulesOn(day - 1), rulesOn(day), kind);
  const withdrawing = useMutation({
    mutationFn: () => changeSharedRules({ zoneIds, from: rules, rules: withoutChange(rules, day) }),
    onError: onFailure,
    async onSuccess(change) {
      await navigate({ to: "/prices", ignoreBlocker: true });
      const withdrawn = t("scheduled.withdrawn", { date });
      announceChange(withdrawn, change, withdrawn);
    },
  });
  return (
    <li className="flex flex-col gap-3 px-4 py-3.5 sm:px-5">
      <div className="flex items-center justify-between gap-3">
        <h3 className="text-base font-semibold text-accent">{t("fromDate", { date })}</h3>
        <Button
          size="small"
          icon={Undo2}
          aria-label={t("scheduled.withdrawFrom", { date })}
          disabled={locked || zoneIds.length === 0}
          busy={withdrawing.isPending}
          onClick={() => withdrawing.mutate()}
        >
          {t("scheduled.withdraw")}
        </Button>
      </div>
      {differences.length > 0 ? (
        <RuleDifferences differences={differences} />
      ) : (
        <p className="text-muted-foreground">{t("scheduled.same")}</p>
      )}
      {lapsedRules(rules, day).length > 0 && (
        <p className="text-caution">{t("scheduled.lapses")}</p>
      )}
      <SaveFailure error={withdrawing.error} />
    </li>
  );
}

export function ScheduledPanel(props: Props) {
  const { t } = useTranslation("prices");
  const days = scheduledDays(props.zone.rules, today());
  // Withdrawing leaves the page, which would lose what was typed.
  const { defaultValues } = useFormState();
  const locked = !isEqual(useWatch({ name: "rules" }), defaultValues?.rules);
  if (days.length === 0) return null;
  return (
    <Panel
      flush
      title={t("states.scheduled")}
      about={t(locked ? "scheduled.locked" : "scheduled.about")}
    >
      <ul className="divide-y">
        {days.map((day) => (
          <ScheduledChange key={day} {...props} day={day} locked={locked} />
        ))}
      </ul>
    </Panel>
  );
}
