import type { Stay, Vehicle } from "@kvarter/core";
import { useTranslation } from "react-i18next";
import { usePhrases } from "@/hooks/use-phrases";
import { useVehicle } from "@/state/vehicles/store";

interface Named {
  name: string | null;
  sign: object | null;
  vehicle: Vehicle | null;
}

/** "Nordvest · Your sign · Family car" */
export function usePlaceLine({ name, sign, vehicle }: Partial<Named> = {}): string {
  const { t } = useTranslation("parking");
  const { placeName } = usePhrases();
  const place = [name && placeName(name), sign && t("yourSign")].filter(Boolean).join(" · ");
  return [place || t("unnamedPlace"), vehicle?.name].filter(Boolean).join(" · ");
}

/** "Nordvest" */
export function useStayName(stay: Stay | null | undefined): string {
  return usePlaceLine({ name: stay?.placeLabel });
}

export function useStayLine({ placeLabel, sign, vehicleId }: Stay): string {
  return usePlaceLine({ name: placeLabel, sign, vehicle: useVehicle(vehicleId) });
}
