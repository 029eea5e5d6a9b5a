import { MINUTE_MS, limitEndsFirst, longestLeadLeft, remindersAhead } from "@kvarter/core";
import type { Instant, ParkingTimes, ReminderChoice } from "@kvarter/core";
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
  now: Instant;
  /** What the phone has been given. One that has fired will not fire again. */
  given?: readonly { fireAt: Instant }[];
  /** The phone would not let a reminder through, so none is promised. */
  silent: boolean;
  onChange(choice: ReminderChoice): void;
}

export function ReminderForm({ times, choice, now, given, silent, onChange }: ReminderFormProps) {
  const { t } = useTranslation("parking");
  const { duration, moment, shortDuration } = usePhrases();
  const when = (at: Instant) => ({ time: moment(at, now) });
  const { expiresAt, moveBy } = times;
  const [planned] = remindersAhead(times, choice, now);
  if (!planned) return null;
  const spent = planned.fireAt <= now && given?.some(({ fireAt }) => fireAt === planned.fireAt);
  const atOnce = planned.fireAt <= now && !spent && !silent;
  const shorter = longestLeadLeft(planned.deadline, now);
  const firing = atOnce ? "reminder.now" : spent ? "reminder.was" : "reminder.at";
  return (
    <Section
      overline={t("reminder.title")}
      aside={
        <TimedText
          variant="note"
          ink={atOnce || silent ? "caution" : "second"}
          text={t(silent ? "facts.reminderOff" : firing, {
            ...when(planned.fireAt),
            lead: shortDuration(choice.leadMinutes),
          })}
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
      {limitEndsFirst(times, now) && expiresAt !== null && moveBy !== null && (
        <RadioList
          label={t("reminder.aim")}
          choices={[
            {
              value: false,
              label: t("reminder.beforeBoth", { ...when(expiresAt), moveBy: moment(moveBy, now) }),
            },
            { value: true, label: t("reminder.beforeMove", when(moveBy)) },
          ]}
          value={choice.remindAtMoveBy}
          onChange={(remindAtMoveBy) => onChange({ ...choice, remindAtMoveBy })}
        />
      )}
    </Section>
  );
}
