import { isBlank } from "./blank.ts";

export const VEHICLE_NAME_MAX = 40;
export const PLATE_MAX = 10;
export const VEHICLES_PER_ACCOUNT = 50;

export type VehicleNameProblem = "empty" | "too_long";
export type PlateProblem = "characters" | "too_long";

export function vehicleNameProblem(typed: string): VehicleNameProblem | null {
  if (isBlank(typed)) return "empty";
  return [...typed.trim()].length > VEHICLE_NAME_MAX ? "too_long" : null;
}

/** "ab 12 345" becomes "AB12345". */
export function tidyPlate(typed: string): string {
  return typed.replace(/\s/g, "").toUpperCase();
}

/** A plate is optional, so an empty one has no problem. */
export function plateProblem(typed: string): PlateProblem | null {
  const plate = tidyPlate(typed);
  if (/[^A-ZÆØÅÄÖÜ\d]/.test(plate)) return "characters";
  return plate.length > PLATE_MAX ? "too_long" : null;
}
