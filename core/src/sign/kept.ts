import type * as v from "valibot";
import { metersBetween } from "../geo/measure.ts";
import type { LatLng } from "../model/geometry.ts";
import type { keptSignSchema } from "../schemas/signpost.ts";
import type { SourcedRuleSet } from "../timeline/terms.ts";

/** A pole that a driver has read, where they read it. */
export type KeptSign = v.InferOutput<typeof keptSignSchema>;

const SIGN_REACH_METERS = 20;

export const isAtSign = (sign: LatLng, spot: LatLng) =>
  metersBetween(sign, spot) <= SIGN_REACH_METERS;

export function keptSignAt(kept: readonly KeptSign[], spot: LatLng): KeptSign | null {
  const near = kept.filter((sign) => isAtSign(sign, spot));
  return near.sort((a, b) => metersBetween(a, spot) - metersBetween(b, spot))[0] ?? null;
}

/** Not while its hours are in question, nor if nothing at all could be made of it. */
export function isWorthKeeping({ rules, incomplete, gaps = [] }: SourcedRuleSet): boolean {
  if (gaps.some(({ reason }) => reason === "hours_conflict")) return false;
  return rules.length > 0 || !incomplete;
}
