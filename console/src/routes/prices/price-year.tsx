import { useTranslation } from "react-i18next";
import { Badge } from "@/components/badge";
import { thisYear } from "@/i18n/time-text";

export function PriceYear({ year }: { year: number | null }) {
  const { t } = useTranslation("prices");
  if (year === null) return <Badge tone="neutral">{t("undated")}</Badge>;
  return <Badge tone={year < thisYear() ? "caution" : "good"}>{year}</Badge>;
}
