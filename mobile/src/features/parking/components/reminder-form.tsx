import { MINUTE_MS, deadlinesAhead, longestLeadLeft } from "@kvarter/core";
import type { Instant, ParkingTimes, PlannedReminder, ReminderChoice } from "@kvarter/core";
import { useTranslation } from "react-i18next";
import { Notice } from "@/components/notice";
import { RadioList } from "@/components/radio-list";
import { Section } from "@/components/section";
import { usePhrases } from "@/hooks/use-phrases";
import { TimedText } from "@/shared/stay/timed-text";
import { LeadPills } from "./lead-pills";

interface ReminderFormProps {
  times: ParkingTimes;
  choice: ReminderChoice;
  planned: PlannedReminder;
  now: Instant;
  /** The reminder as chosen has fired already, and so will not fire again. */
  spent?: boolean;
  onChange(choice: ReminderChoice): void;
}

export function ReminderForm({ times, choice, planned, now, spent, onChange }: ReminderFormProps) {
  const { t } = useTranslation("parking");
  const { duration, moment, shortDuration } = usePhrases();
  const when = (at: Instant) => ({ time: moment(at, now) });
  const [limitEnd, moveBy] = deadlinesAhead(times, now);
  const atOnce = planned.fireAt <= now && !spent;
  const shorter = longestLeadLeft(planned.deadline, now);
  const firing = atOnce ? "reminder.now" : spent ? "reminder.was" : "reminder.at";
  return (
    <Section
      overline={t("reminder.title")}
      aside={
        <TimedText
          variant="note"
          ink={atOnce ? "caution" : "second"}
          text={t(firing, { ...when(planned.fireAt), lead: shortDuration(choice.leadMinutes) })}
        />
      }
    >
      <LeadPills
        value={choice.leadMinutes}
        onChange={(leadMinutes) => onChange({ ...choice, leadMinutes })}
      />
      {atOnce && (
        <Notice
          tone="caution"
          icon="flash-outline"
          title={t("reminder.atOnce")}
          note={t("reminder.atOnceNote", {
            ...when(planned.deadline),
            left: duration((planned.deadline - now) / MINUTE_MS),
          })}
          action={
            shorter === null
              ? undefined
              : {
                  label: t("reminder.shorten", { lead: shortDuration(shorter) }),
                  onPress: () => onChange({ ...choice, leadMinutes: shorter }),
                }
          }
        />
      )}
      {limitEnd !== undefined && moveBy !== undefined && (
        <RadioList
          label={t("reminder.aim")}
          choices={[
            { value: false, label: t("reminder.beforeLimitEnds", when(limitEnd)) },
            { value: true, label: t("reminder.beforeMove", when(moveBy)) },
          ]}
          value={choice.remindAtMoveBy}
          onChange={(remindAtMoveBy) => onChange({ ...choice, remindAtMoveBy })}
        />
      )}
    </Section>
  );
}
