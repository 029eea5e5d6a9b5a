import type { InferOutput } from "valibot";
import type { sessionSchema, userSchema, vehicleSchema } from "../schemas/driver.ts";

export const FUELS = ["petrol", "diesel", "electric", "hybrid", "plugin_hybrid", "gas"] as const;
export type Fuel = (typeof FUELS)[number];

export const VEHICLE_SIZES = ["car", "van", "motorcycle"] as const;
export type VehicleSize = (typeof VEHICLE_SIZES)[number];

export const LEAD_MINUTES = [5, 10, 15, 30] as const;
export type LeadMinutes = (typeof LEAD_MINUTES)[number];

export type User = InferOutput<typeof userSchema>;
export type PlanStatus = User["planStatus"];

export type Vehicle = InferOutput<typeof vehicleSchema>;

/** All that the rules need to know about a vehicle. */
export type VehicleTraits = Pick<Vehicle, "fuel" | "size">;

export type ParkingSession = InferOutput<typeof sessionSchema>;
