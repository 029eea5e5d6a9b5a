import type { Vehicle } from "@kvarter/core";
import { useTranslation } from "react-i18next";

interface Named {
  name: string | null;
  sign: object | null;
  vehicle: Vehicle | null;
}

/** "Nordvest · Your sign · Family car" */
export function usePlaceLine({ name, sign, vehicle }: Partial<Named> = {}): string {
  const { t } = useTranslation("parking");
  const place = [name, sign && t("yourSign")].filter(Boolean).join(" · ");
  return [place || t("unnamedPlace"), vehicle?.name].filter(Boolean).join(" · ");
}
