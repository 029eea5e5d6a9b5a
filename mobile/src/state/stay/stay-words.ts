import { clockText, keptTermsAt, timesOf } from "@kvarter/core";
import type { Instant, PlannedReminder, Stay } from "@kvarter/core";
import { phrasebook, type Language } from "@kvarter/phrasebook";
import { i18n } from "@/i18n/language";
import type { ReminderText } from "@/services/reminders";

const words = () => ({
  t: i18n.getFixedT(null, "parking"),
  phrases: phrasebook(i18n.language as Language),
});

const withDots = (...parts: (string | false | null)[]) => parts.filter(Boolean).join(" · ");

/** "20 kr/h, max 3 hours · Move by 16:15" */
export function termsInBrief(stay: Stay, now: Instant): string {
  const { t, phrases } = words();
  const { moveBy, paidFrom } = timesOf(stay);
  const terms = keptTermsAt(stay, now);
  const when = (at: Instant) => ({ time: phrases.moment(at, now) });
  return withDots(
    terms && phrases.terms(terms),
    paidFrom !== null && paidFrom > now && t("paidFrom", when(paidFrom)),
    moveBy !== null && t(moveBy > now ? "moveBy" : "countdown.overdue.note", when(moveBy)),
  );
}

export function reminderText(stay: Stay, planned: PlannedReminder, now: Instant): ReminderText {
  const { t, phrases } = words();
  const { about, deadline, fireAt } = planned;
  const { moveBy, moveReason, paidFrom } = timesOf(stay);
  const time = clockText(deadline);
  const when = (at: Instant) => ({ time: phrases.moment(at, fireAt) });
  const body = (...parts: (string | false)[]) =>
    withDots(
      ...parts,
      stay.doubt && t(`doubt.${stay.doubt}`),
      stay.placeLabel && phrases.placeName(stay.placeLabel),
    );

  if (about === "move" && deadline <= now) {
    return { title: t("arrival.ranOut.title", { time }), body: body(t("session.moveNow")) };
  }
  const title = t(`notification.about.${about}`, { time });
  const move = moveBy !== null && t("moveBy", when(moveBy));
  switch (about) {
    case "move":
      return { title, body: body(t(`notification.${moveReason === "ban" ? "ban" : "move"}`)) };
    case "limit_ends": {
      const payment =
        paidFrom !== null &&
        (paidFrom < deadline ? t("notification.stillPaid") : t("paidFrom", when(paidFrom)));
      return { title, body: body(payment, move || t("notification.nothingAhead")) };
    }
    default:
      return { title, body: body(t("notification.payOrMove"), move) };
  }
}
