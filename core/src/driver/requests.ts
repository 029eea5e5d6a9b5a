import type { ParkingSession, User, Vehicle } from "../model/driver.ts";
import type { MAIL_LANGUAGES } from "./sign-in.ts";

export interface CodeRequest {
  email: string;
  /** Of the mail. English unless given. */
  language?: (typeof MAIL_LANGUAGES)[number];
}

export interface CodeAttempt {
  email: string;
  code: string;
}

export interface SignedIn {
  token: string;
  user: User;
}

export type VehicleFields = Pick<Vehicle, "name" | "fuel" | "size" | "plate">;

/** With an id of the phone's making, sending it twice adds it once. */
export type VehicleRequest = VehicleFields & { id?: string };

export type SessionFields = Omit<ParkingSession, "id" | "userId">;

/** `createdAt` tells the newer of two starts. `startedAt` cannot: the arrival may be put back. */
export type SessionStart = Partial<SessionFields> & { id?: string; lat: number; lng: number };
