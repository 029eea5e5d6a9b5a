import type * as v from "valibot";
import type { postedSignSchema, signpostSchema } from "../../schemas/signpost.ts";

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
export type PostedSign = v.InferOutput<typeof postedSignSchema>;

export type Signpost = v.InferOutput<typeof signpostSchema>;

export function bareSign(face: SignFace): PostedSign {
  const hours = { black: "", bracketed: "", red: "" };
  return { face, limit: "", words: "", hours, symbols: [], scope: null };
}

export const forbids = (face: SignFace) => face === "no_parking" || face === "no_stopping";
