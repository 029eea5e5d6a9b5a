import { clockText, timesOf } from "@kvarter/core";
import type { Instant, ParkingSession, PlannedReminder } from "@kvarter/core";
import { phrasebook, type Language } from "@kvarter/phrasebook";
import { i18n } from "@/i18n/language";
import type { ReminderText } from "@/services/reminders";

export function reminderText(
  session: ParkingSession,
  planned: PlannedReminder,
  now: Instant,
): ReminderText {
  const t = i18n.getFixedT(null, "parking");
  const { moment } = phrasebook(i18n.language as Language);
  const when = (at: Instant) => ({ time: moment(at, planned.fireAt) });
  const body = (...parts: (string | false)[]) =>
    [...parts, session.placeLabel].filter(Boolean).join(" · ");
  const time = clockText(planned.deadline);

  if (planned.about === "move" && planned.deadline <= now) {
    return { title: t("arrival.ranOut.title", { time }), body: body(t("session.moveNow")) };
  }
  if (planned.about === "move") {
    return { title: t("notification.runsOut", { time }), body: body(t("notification.move")) };
  }
  const { moveBy, paidFrom } = timesOf(session);
  return {
    title: t("notification.limitEnds", { time }),
    body: body(
      paidFrom !== null &&
        (paidFrom < planned.deadline ? t("notification.stillPaid") : t("paidFrom", when(paidFrom))),
      moveBy === null ? t("notification.nothingAhead") : t("moveBy", when(moveBy)),
    ),
  };
}
