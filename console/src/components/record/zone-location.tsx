import type { ZoneRow } from "@kvarter/core";
import { useTranslation } from "react-i18next";
import { useDistrictNear } from "@/services/districts";

/** "København · near Østerbro", since a town's zones often share a name. */
export function ZoneLocation({ municipality, bounds }: Pick<ZoneRow, "municipality" | "bounds">) {
  const { t } = useTranslation("zones");
  const district = useDistrictNear(bounds);
  return district && district !== municipality
    ? `${municipality} · ${t("near", { district })}`
    : municipality;
}
