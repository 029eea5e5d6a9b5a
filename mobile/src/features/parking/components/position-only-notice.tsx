import { isInDoubt, type Terms } from "@kvarter/core";
import { useTranslation } from "react-i18next";
import { Notice } from "@/components/notice";

/** Until the rules are `downloaded`, there is no telling whether the spot has any. */
export function PositionOnlyNotice({ terms, downloaded }: { terms: Terms; downloaded: boolean }) {
  const { t } = useTranslation("parking");
  const doubt = downloaded && terms.status === "no_data" ? "start.noData" : "start.noKnownLimit";
  if (isInDoubt(terms)) {
    return (
      <Notice
        tone="caution"
        title={t(doubt)}
        note={`${t("start.goBySigns")} ${t("start.onlyPosition")}`}
      />
    );
  }
  return (
    <Notice
      tone="neutral"
      icon="location-outline"
      title={t("start.noLimit")}
      note={t("start.onlyPosition")}
    />
  );
}
