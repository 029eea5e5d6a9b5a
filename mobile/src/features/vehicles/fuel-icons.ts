import type { Fuel } from "@kvarter/core";
import type { IconName } from "@/components/icon";

export const FUEL_ICONS: Record<Fuel, IconName> = {
  petrol: "water-outline",
  diesel: "water",
  electric: "flash-outline",
  hybrid: "leaf-outline",
  plugin_hybrid: "battery-charging-outline",
  gas: "flame-outline",
};
