import { clockText, countdownOf, keptTermsAt, timesOf } from "@kvarter/core";
import type { Instant, ParkingSession } from "@kvarter/core";
import { useTranslation } from "react-i18next";
import { FactGrid, type Fact } from "@/components/facts";
import { usePhrases } from "@/hooks/use-phrases";
import { useReminderHealth } from "@/state/stay/reminder";
import { useParking } from "@/state/stay/store";

interface SessionFactsProps {
  session: ParkingSession;
  now: Instant;
  /** Left out where the cost has a card of its own. */
  withPayment: boolean;
}

export function SessionFacts({ session, now, withPayment }: SessionFactsProps) {
  const { arrival, discTime, expiresAt, moveBy, paidFrom } = timesOf(session);
  const { t } = useTranslation("parking");
  const { charge, moment } = usePhrases();
  const given = useParking(({ reminders }) => reminders);
  const off = useReminderHealth(
    ({ permission }) => permission !== null && permission !== "granted",
  );

  /** What the phone really holds, which is not always what the driver asked for. */
  function reminder(): Pick<Fact, "value" | "ink"> {
    if (off && expiresAt !== null) return { value: t("facts.reminderOff"), ink: "caution" };
    if (given.length === 0) return { value: t("facts.none") };
    const ahead = given.map(({ fireAt }) => fireAt).filter((fireAt) => fireAt > now);
    const moments = ahead.sort((a, b) => a - b).map((fireAt) => moment(fireAt, now));
    return { value: moments.join("\n") || t("facts.reminderPast") };
  }

  const facts: Fact[] = [];
  if (discTime !== null) {
    const value = t("facts.setTo", { time: clockText(discTime) });
    facts.push({ icon: "time-outline", label: t("facts.disc"), value });
  }
  facts.push({ icon: "notifications-outline", label: t("facts.reminder"), ...reminder() });
  if (paidFrom !== null && withPayment) {
    const terms = keptTermsAt(session, now);
    const value =
      (terms?.priceRule && charge(terms)) || t("facts.dueFrom", { time: moment(paidFrom, now) });
    facts.push({ icon: "card-outline", label: t("facts.payment"), value, ink: "info" });
  }
  // The clock may count down to the end of the limit's hours, or not down at all.
  if (moveBy !== null && countdownOf(session, now).mark !== moveBy) {
    const time = moment(moveBy, now);
    const value = session.doubt === "rules" ? t("facts.orSooner", { time }) : time;
    facts.push({ icon: "flag-outline", label: t("facts.moveBy"), value });
  }
  if (facts.length % 2 === 1) {
    facts.push({ icon: "enter-outline", label: t("facts.arrived"), value: moment(arrival, now) });
  }
  return <FactGrid facts={facts} />;
}
