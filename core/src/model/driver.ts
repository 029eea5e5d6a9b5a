export const FUELS = ["petrol", "diesel", "electric", "hybrid", "plugin_hybrid", "gas"] as const;
export type Fuel = (typeof FUELS)[number];

export const VEHICLE_SIZES = ["car", "van", "motorcycle"] as const;
export type VehicleSize = (typeof VEHICLE_SIZES)[number];

export const LEAD_MINUTES = [5, 10, 15, 30] as const;
export type LeadMinutes = (typeof LEAD_MINUTES)[number];

export type PlanStatus = "trial" | "active" | "expired" | "none";

export interface User {
  id: string;
  email: string;
  createdAt: string;
  trialEndsAt: string;
  planStatus: PlanStatus;
  /** Now or earlier. Tells an ended subscription from an ended trial. */
  hasSubscribed: boolean;
  activeVehicleId: string | null;
}

/** All that the rules need to know about a vehicle. */
export interface VehicleTraits {
  fuel: Fuel;
  size: VehicleSize;
}

export interface Vehicle extends VehicleTraits {
  id: string;
  userId: string;
  name: string;
  plate: string | null;
  createdAt: string;
}

export interface ParkingSession {
  id: string;
  userId: string;
  vehicleId: string | null;
  lat: number;
  lng: number;
  zoneId: string | null;
  placeLabel: string | null;
  startedAt: string;
  discTime: string | null;
  expiresAt: string | null;
  leadMinutes: LeadMinutes;
  notificationId: string | null;
  state: "active" | "expired" | "ended";
  /** When standing there becomes unlawful. Later than `expiresAt` when the limit's hours end first. */
  moveBy: string | null;
  /** The first minute of the stay at which payment is due. */
  paidFrom: string | null;
  /** Aims the reminder at `moveBy` and not at `expiresAt`. */
  remindAtMoveBy: boolean;
  /** When "Park here" was pressed. It orders sessions, since `startedAt` can be put back. */
  createdAt: string;
}
