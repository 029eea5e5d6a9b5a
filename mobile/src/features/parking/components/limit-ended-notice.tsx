import { paymentHasBegun, type Instant, type ParkingTimes } from "@kvarter/core";
import { useTranslation } from "react-i18next";
import { Notice } from "@/components/notice";
import { usePhrases } from "@/hooks/use-phrases";

/** For a stay that has expired only because the limit's hours are over. */
export function LimitEndedNotice({ times, now }: { times: ParkingTimes; now: Instant }) {
  const { t } = useTranslation("parking");
  const { moment } = usePhrases();
  const { expiresAt } = times;
  if (expiresAt === null || expiresAt > now) return null;
  const paying = paymentHasBegun(times, now);
  return (
    <Notice
      tone={paying ? "info" : "good"}
      icon={paying ? "card-outline" : "checkmark-circle-outline"}
      title={t("limitEnded.title", { time: moment(expiresAt, now) })}
      note={t(paying ? "limitEnded.paying" : "limitEnded.note")}
    />
  );
}
