import { paymentHasBegun, timesOf, type Instant, type ParkingSession } from "@kvarter/core";
import { useTranslation } from "react-i18next";
import { Notice } from "@/components/notice";
import { usePhrases } from "@/hooks/use-phrases";

interface LimitEndedNoticeProps {
  session: ParkingSession;
  now: Instant;
  onRemind(): void;
}

/** For a session that has expired only because the limit's hours are over. */
export function LimitEndedNotice({ session, now, onRemind }: LimitEndedNoticeProps) {
  const { t } = useTranslation("parking");
  const { moment } = usePhrases();
  const times = timesOf(session);
  const { expiresAt, moveBy } = times;
  if (expiresAt === null || expiresAt > now) return null;
  const paying = paymentHasBegun(times, now);
  const unreminded = moveBy !== null && !session.remindAtMoveBy;
  return (
    <Notice
      tone={paying ? "info" : "good"}
      icon={paying ? "card-outline" : "checkmark-circle-outline"}
      title={t("limitEnded.title", { time: moment(expiresAt, now) })}
      note={t(paying ? "limitEnded.paying" : "limitEnded.note")}
      action={unreminded ? { label: t("limitEnded.remind"), onPress: onRemind } : undefined}
    />
  );
}
