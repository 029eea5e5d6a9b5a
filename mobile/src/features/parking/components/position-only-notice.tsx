import { isInDoubt, type ParkingTimes, type Terms } from "@kvarter/core";
import { useTranslation } from "react-i18next";
import { Notice } from "@/components/notice";

interface PositionOnlyNoticeProps {
  times: ParkingTimes;
  terms: Terms;
  /** Until the rules are, there is no telling whether the spot has any. */
  downloaded: boolean;
}

export function PositionOnlyNotice({ times, terms, downloaded }: PositionOnlyNoticeProps) {
  const { t } = useTranslation("parking");
  const doubt = downloaded && terms.status === "no_data" ? "start.noData" : "start.noKnownLimit";
  const note = t(times.paidFrom === null ? "start.onlyPosition" : "start.onlyCost");
  if (isInDoubt(terms)) {
    return <Notice tone="caution" title={t(doubt)} note={`${t("start.goBySigns")} ${note}`} />;
  }
  return <Notice tone="neutral" icon="location-outline" title={t("start.noLimit")} note={note} />;
}
