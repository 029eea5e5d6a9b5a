import { HORIZON_MS, MINUTE_MS, likelyPaidUntil, nextPaymentStart } from "@kvarter/core";
import { storedTime, timeOf, timesOf } from "@kvarter/core";
import type { Instant, ParkingSession, Timeline } from "@kvarter/core";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/card";
import { Pill } from "@/components/choice-pills";
import { Icon } from "@/components/icon";
import { RemarkLine } from "@/components/remark-line";
import { Row } from "@/components/stack";
import { Text } from "@/components/text";
import { TimePicker } from "@/components/time-picker";
import { usePhrases } from "@/hooks/use-phrases";
import { useHasPlan } from "@/state/account/store";
import { changeStay } from "@/state/stay/actions";
import { askForReminders, useReminderHealth } from "@/state/stay/reminder";

interface PaymentReminderProps {
  session: ParkingSession;
  timeline: Timeline | undefined;
  now: Instant;
}

/** The reminder that a driver can ask for: before payment starts, or before what is paid runs out. */
export function PaymentReminder({ session, timeline, now }: PaymentReminderProps) {
  const { t } = useTranslation("parking");
  const { moment, shortDuration } = usePhrases();
  const navigation = useNavigation();
  const entitled = useHasPlan();
  const unasked = useReminderHealth(({ permission }) => permission === "undetermined");
  const [picking, setPicking] = useState(false);

  const times = timesOf(session);
  const ahead = (stored: string | null) =>
    stored && Date.parse(stored) > now ? timeOf(stored) : null;
  const asked = { until: ahead(session.paidUntil), start: ahead(session.paymentStartsAt) };
  const off = !asked.until && !asked.start;
  const start = asked.start ?? (timeline ? nextPaymentStart(timeline, times, now) : null);
  const until =
    asked.until ?? (start ? null : likelyPaidUntil(timeline, times, session.leadMinutes, now));
  const ranOut = !asked.until && !start && timeOf(session.paidUntil);
  const when = (at: Instant) => ({ time: moment(at, now) });

  const withPlan = (act: () => void) => () =>
    entitled ? act() : navigation.navigate("Paywall", {});

  function ask(paidUntil: Instant | null, paymentStartsAt: Instant | null = null) {
    changeStay(session, {
      paidUntil: storedTime(paidUntil),
      paymentStartsAt: storedTime(paymentStartsAt),
    });
    if (unasked && (paidUntil || paymentStartsAt)) askForReminders();
  }

  const title = t(times.expiresAt === null ? "remindMe.title" : "remindMe.also");
  return (
    <Card>
      <Row spread wrap gap="xs">
        <Row gap="sm">
          <Icon name="notifications-outline" ink="accent" />
          <Text variant="small" weight="semibold">
            {title}
          </Text>
        </Row>
        {!off && (
          <Text variant="small" ink="quiet">
            {t("remindMe.lead", { lead: shortDuration(session.leadMinutes) })}
          </Text>
        )}
      </Row>
      <Row role="radiogroup" aria-label={title} gap="sm" wrap>
        <Pill role="radio" label={t("remindMe.off")} chosen={off} onPress={() => ask(null)} />
        {start !== null && (
          <Pill
            role="radio"
            label={t("remindMe.paymentStarts", when(start))}
            chosen={asked.start !== null}
            onPress={withPlan(() => ask(null, start))}
          />
        )}
        {until !== null && (
          <Pill
            role="radio"
            label={t("remindMe.paidUntil", when(until))}
            chosen={asked.until !== null}
            onPress={withPlan(() => ask(until))}
          />
        )}
        <Pill
          role="radio"
          label={t("remindMe.choose")}
          chosen={false}
          onPress={withPlan(() => setPicking(true))}
        />
      </Row>
      {ranOut ? (
        <RemarkLine
          tone="caution"
          icon="alert-circle-outline"
          text={t("remindMe.ranOut", when(ranOut))}
        />
      ) : null}
      {picking && (
        <TimePicker
          title={t("remindMe.pick")}
          confirmLabel={t("arrival.confirm")}
          value={until ?? start ?? now}
          min={now + MINUTE_MS}
          max={times.moveBy ?? now + HORIZON_MS}
          stepMinutes={5}
          onPick={ask}
          onClose={() => setPicking(false)}
        />
      )}
    </Card>
  );
}
