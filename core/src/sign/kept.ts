import type * as v from "valibot";
import { rulesFingerprint } from "../editing/same-rules.ts";
import { metersBetween } from "../geo/measure.ts";
import type { LatLng } from "../model/geometry.ts";
import type { keptSignSchema } from "../schemas/signpost.ts";
import type { SourcedRuleSet } from "../timeline/terms.ts";
import { readSignpost } from "./pole/read-signpost.ts";

/** A pole that a driver has read, where they read it. */
export type KeptSign = v.InferOutput<typeof keptSignSchema>;

const SIGN_REACH_METERS = 20;
/** Less than a street is wide, so that each side can have its own. */
const SAME_POLE_METERS = 5;

export const isAtSign = (sign: LatLng, spot: LatLng) =>
  metersBetween(sign, spot) <= SAME_POLE_METERS;

/** The signs that may hold at a spot, nearest first. */
export function keptSignsNear(kept: readonly KeptSign[], spot: LatLng): KeptSign[] {
  const near = kept.filter((sign) => metersBetween(sign, spot) <= SIGN_REACH_METERS);
  return near.sort((a, b) => metersBetween(a, spot) - metersBetween(b, spot));
}

/** The pole that stands on the spot itself. */
export const keptSignAt = (kept: readonly KeptSign[], spot: LatLng) =>
  keptSignsNear(kept, spot).find((sign) => isAtSign(sign, spot)) ?? null;

export const hasRulesOf = ({ pole }: KeptSign, { rules }: SourcedRuleSet) =>
  rulesFingerprint(readSignpost(pole, []).ruleSet.rules) === rulesFingerprint(rules);

/** Not while its hours are in question, nor if nothing at all could be made of it. */
export function isWorthKeeping({ rules, incomplete, gaps = [] }: SourcedRuleSet): boolean {
  if (gaps.some(({ reason }) => reason === "hours_conflict")) return false;
  return rules.length > 0 || !incomplete;
}
