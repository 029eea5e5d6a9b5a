import {
  MINUTE_MS,
  clockText,
  paymentHasBegun,
  readKeptTerms,
  timeOf,
  timesOf,
  wallClock,
} from "@kvarter/core";
import { calendarDate, type ParkingSession } from "@kvarter/core";
import { useTranslation } from "react-i18next";
import { usePhrases } from "@/hooks/use-phrases";
import { useStayName } from "@/shared/stay/use-place-line";
import { useVehicle } from "@/state/vehicles/store";

type Line = [label: string, value: string | false | null | undefined];

const stated = (lines: Line[]) =>
  lines.flatMap(([label, value]) => (value ? { label, value } : []));

/** A session that has ended, in words. */
export function useStayRecord(session: ParkingSession) {
  const { t } = useTranslation("parking");
  const phrases = usePhrases();
  const vehicle = useVehicle(session.vehicleId);
  const times = timesOf(session);
  const { arrival, discTime, moveBy } = times;
  const { day } = wallClock(arrival);
  const endedAt = timeOf(session.endedAt);
  const moment = (at: number | null) => at !== null && phrases.moment(at, arrival);
  const length =
    endedAt !== null && phrases.shortDuration(Math.round((endedAt - arrival) / MINUTE_MS));
  const paid = paymentHasBegun(times, endedAt ?? arrival);
  const { costDkk } = session;
  const cost = costDkk !== null && (paid ? phrases.money(costDkk) : t("facts.noCharge"));

  return {
    name: useStayName(session),
    date: `${phrases.date(day, "wide")} ${calendarDate(day).year}`,
    when: `${phrases.date(day)} · ${endedAt === null ? clockText(arrival) : phrases.span(arrival, endedAt, arrival)}`,
    length,
    paid,
    cost,
    summary: stated([
      [t("facts.arrived"), clockText(arrival)],
      [t("earlier.left"), moment(endedAt) || t("earlier.notRecorded")],
      [t("earlier.length"), length],
      [t("earlier.cost"), cost || t("cost.unknown")],
    ]),
    details: stated([
      [t("facts.disc"), discTime !== null && clockText(discTime)],
      [t("facts.moveBy"), moment(moveBy)],
      [t("earlier.vehicle"), vehicle && [vehicle.name, vehicle.plate].filter(Boolean).join(" · ")],
      [t("note.label"), session.note],
    ]),
    terms: session.terms.map(readKeptTerms).map(({ start, terms }) => ({
      label: t("facts.dueFrom", { time: moment(start) }),
      value: phrases.terms(terms),
    })),
    remarks: [
      session.sign && t("earlier.bySign"),
      session.doubt && t(`earlier.doubt.${session.doubt}`),
      t("earlier.noReceipt"),
    ]
      .filter(Boolean)
      .join(" "),
  };
}
