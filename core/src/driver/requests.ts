import type { ParkingSession, Vehicle } from "../model/driver.ts";

export type VehicleFields = Pick<Vehicle, "name" | "fuel" | "size" | "plate">;

/** With an id of the phone's making, sending it twice adds it once. */
export type VehicleRequest = VehicleFields & { id?: string };

export type SessionFields = Omit<ParkingSession, "id" | "userId">;

/** `createdAt` tells the newer of two starts. `startedAt` cannot: the arrival may be put back. */
export type SessionStart = Partial<SessionFields> & { id?: string; lat: number; lng: number };
