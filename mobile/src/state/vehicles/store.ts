import { vehicleSchema, type Vehicle } from "@kvarter/core";
import { createStoredState, orNull, soundItems } from "@/services/stored-state";
import { useHasPlan, useUser } from "../account/store";

export const useVehicleStore = createStoredState("vehicles", {
  fields: {
    /** Null until the server's list has arrived, which is not the same as having no vehicles. */
    vehicles: orNull(soundItems(vehicleSchema)),
  },
});

const NONE: Vehicle[] = [];

export function useVehicles(): Vehicle[] {
  return useVehicleStore(({ vehicles }) => vehicles ?? NONE);
}

export function useVehicle(id: string | null | undefined): Vehicle | null {
  return useVehicles().find((vehicle) => vehicle.id === id) ?? null;
}

/** The vehicle that rules are tailored to. Without the plan there is none. */
export function useActiveVehicle(): Vehicle | null {
  const active = useVehicle(useUser()?.activeVehicleId);
  return useHasPlan() ? active : null;
}
