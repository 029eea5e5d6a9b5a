import type { Fuel, VehicleSize } from "@kvarter/core";
import type { IconName } from "@/components/icon";

export const FUEL_ICONS: Record<Fuel, IconName> = {
  petrol: "water-outline",
  diesel: "water",
  electric: "flash-outline",
  hybrid: "leaf-outline",
  plugin_hybrid: "battery-charging-outline",
  gas: "flame-outline",
};

export const SIZE_ICONS: Record<VehicleSize, IconName> = {
  car: "car-outline",
  van: "bus-outline",
  motorcycle: "bicycle-outline",
};
