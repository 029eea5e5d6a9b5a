import type { Vehicle } from "@kvarter/core";
import { useTranslation } from "react-i18next";

/** "Nordvest · Family car" */
export function usePlaceLine(placeName?: string | null, vehicle?: Vehicle | null): string {
  const { t } = useTranslation("parking");
  return [placeName ?? t("unnamedPlace"), vehicle?.name].filter(Boolean).join(" · ");
}
