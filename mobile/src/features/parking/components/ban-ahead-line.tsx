import { timesOf, type Instant, type Stay } from "@kvarter/core";
import { useTranslation } from "react-i18next";
import { NoticeLine } from "@/components/notice";
import { usePhrases } from "@/hooks/use-phrases";
import { statusLook } from "@/theme/status-look";

/** Says why there is a deadline, where no limit explains it. */
export function BanAheadLine({ stay, now }: { stay: Stay; now: Instant }) {
  const { t } = useTranslation("parking");
  const { moment } = usePhrases();
  const { moveBy, moveReason } = timesOf(stay);
  if (moveBy === null || moveReason !== "ban") return null;
  const text = t("ban.from", { time: moment(moveBy, now) });
  return <NoticeLine {...statusLook.no_parking} text={text} />;
}
