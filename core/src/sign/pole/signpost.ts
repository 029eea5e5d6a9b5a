import type { SignAnswers } from "../text/doubts.ts";

export const SIGN_FACES = ["parking", "no_parking", "no_stopping", "zone", "private"] as const;
export type SignFace = (typeof SIGN_FACES)[number];

/** How hours are printed tells their days: weekdays, Saturday, or Sundays and holidays. */
export const HOUR_PRINTS = ["black", "bracketed", "red"] as const;
export type HourPrint = (typeof HOUR_PRINTS)[number];

export const VEHICLE_SYMBOLS = [
  "car",
  "van",
  "motorcycle",
  "electric",
  "disabled",
  "taxi",
  "bus",
  "lorry",
] as const;
export type VehicleSymbol = (typeof VEHICLE_SYMBOLS)[number];

export const SYMBOL_SCOPES = ["only", "except"] as const;
export type SymbolScope = (typeof SYMBOL_SCOPES)[number];

/** A sign and the plate under it, as the driver entered them. */
export interface PostedSign {
  face: SignFace;
  /** In the sign's own words: "2 timer". */
  limit: string;
  words: string;
  hours: Record<HourPrint, string>;
  symbols: VehicleSymbol[];
  /** The two are opposites, so neither is assumed. */
  scope: SymbolScope | null;
  /** What the driver has answered to the questions of its reading. */
  answers?: SignAnswers;
}

export interface Signpost {
  /** From the top of the pole. They hold together. */
  signs: PostedSign[];
  /** The driver has looked for a pay machine and a paid zone's sign, and found neither. */
  noPaymentSeen: boolean;
}

export function bareSign(face: SignFace): PostedSign {
  const hours = { black: "", bracketed: "", red: "" };
  return { face, limit: "", words: "", hours, symbols: [], scope: null };
}

export const forbids = (face: SignFace) => face === "no_parking" || face === "no_stopping";
