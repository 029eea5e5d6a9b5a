import type { InferOutput } from "valibot";
import type { sessionSchema, userSchema, vehicleSchema } from "../schemas/driver.ts";
import type * as stays from "../schemas/stay.ts";

export const FUELS = ["petrol", "diesel", "electric", "hybrid", "plugin_hybrid", "gas"] as const;
export type Fuel = (typeof FUELS)[number];

export const VEHICLE_SIZES = ["car", "van", "motorcycle"] as const;
export type VehicleSize = (typeof VEHICLE_SIZES)[number];

export const LANGUAGES = ["en", "da"] as const;

export const LEAD_MINUTES = [5, 10, 15, 30] as const;
export type LeadMinutes = (typeof LEAD_MINUTES)[number];

export type User = InferOutput<typeof userSchema>;
export type PlanStatus = User["planStatus"];

export type Vehicle = InferOutput<typeof vehicleSchema>;

/** All that the rules need to know about a vehicle. */
export type VehicleTraits = Pick<Vehicle, "fuel" | "size">;

export type SignRules = InferOutput<typeof stays.signRulesSchema>;
export type KeptTerms = InferOutput<typeof stays.keptTermsSchema>;
export type StayFacts = InferOutput<typeof stays.stayFactsSchema>;
export type StayFigures = InferOutput<typeof stays.stayFiguresSchema>;

/** Where the driver's car stands, and since when. There is one at a time. */
export type Stay = InferOutput<typeof stays.staySchema>;

export type ParkingSession = InferOutput<typeof sessionSchema>;
