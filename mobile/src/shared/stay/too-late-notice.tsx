import type { Instant, StayPlan } from "@kvarter/core";
import { useTranslation } from "react-i18next";
import { Notice } from "@/components/notice";
import { usePhrases } from "@/hooks/use-phrases";

interface TooLateNoticeProps {
  times: Pick<StayPlan, "arrival" | "moveBy">;
  now: Instant;
  onArrive(arrival: Instant): void;
}

/** Speaks up if, counted from this arrival, the car should not be standing there any more. */
export function TooLateNotice({ times: { arrival, moveBy }, now, onArrive }: TooLateNoticeProps) {
  const { t } = useTranslation("parking");
  const { moment } = usePhrases();
  if (moveBy === null || moveBy > now) return null;
  const reason = moveBy === arrival ? "banned" : "ranOut";
  return (
    <Notice
      tone="bad"
      title={t(`arrival.${reason}.title`, { time: moment(moveBy, now) })}
      note={t(`arrival.${reason}.note`, { arrival: moment(arrival, now) })}
      action={{ label: t("arrival.anew"), onPress: () => onArrive(now) }}
    />
  );
}
