import type { BayHolder, Rule, RuleContent, Zone, ZoneKind } from "../model/catalogue.ts";
import type { VehicleTraits } from "../model/driver.ts";

/** What the timeline reads of a zone, a car park or a sign. */
export interface RuleSet {
  kind: ZoneKind;
  incomplete?: boolean;
  /** It holds something that only a later build understands, which could be any duty or ban. */
  needsUpdate?: boolean;
  rules: readonly Rule[];
}

/** A zone tells how far it can be trusted. A sign does not. */
export type SourcedRuleSet = RuleSet & Pick<Zone, "gaps" | "source" | "accuracyMeters">;

export type Status = "no_data" | "no_parking" | "unknown" | "paid" | "time_limited" | "free";

/** What is asked of a driver at one minute. */
export interface Terms {
  status: Status;
  /** Null when nothing is charged, and when the price is not known: see `priceRule`. */
  pricePerHourDkk: number | null;
  /** Set whenever payment is due. It holds any steps and daily cap. */
  priceRule: Rule | null;
  freeMinutes: number;
  maxMinutes: number | null;
  discRequired: boolean;
  /** Set when the only bans in force are reservations. */
  reservedFor: BayHolder | null;
  /** Something is not known here, so the lack of a price does not mean "no charge". */
  incomplete: boolean;
  /** The rules in force that bind the vehicle. */
  rules: readonly Rule[];
}

export type Exemption = "fuel" | "size";

function coversSize(rule: RuleContent, vehicle: VehicleTraits | null): boolean {
  return !vehicle || rule.allowedSizes.length === 0 || rule.allowedSizes.includes(vehicle.size);
}

/** Why a rule does not bind a vehicle, or null if it does. */
export function exemptionFrom(rule: RuleContent, vehicle: VehicleTraits | null): Exemption | null {
  if (vehicle && rule.exemptFuels.includes(vehicle.fuel)) return "fuel";
  return coversSize(rule, vehicle) ? null : "size";
}

export function isBan(rule: RuleContent, kind: ZoneKind): boolean {
  return kind === "no_parking" || Boolean(rule.noParking || rule.reservedFor);
}

/** A price that starts at 0 and rises still has to be paid for, so it never reads as free. */
export function asksPayment(rule: RuleContent): boolean {
  const prices = [rule, ...(rule.priceSteps ?? [])];
  return Boolean(rule.priceUnknown) || prices.some((price) => (price.pricePerHourDkk ?? 0) > 0);
}

function priceRank(rule: RuleContent): number {
  return rule.priceUnknown ? Number.MAX_VALUE : (rule.pricePerHourDkk ?? 0);
}

/** Negative when `a` is the dearer rule. */
export function dearestFirst(a: RuleContent, b: RuleContent): number {
  return priceRank(b) - priceRank(a) || (a.freeMinutes ?? 0) - (b.freeMinutes ?? 0);
}

const NO_DATA: Terms = {
  status: "no_data",
  pricePerHourDkk: null,
  priceRule: null,
  freeMinutes: 0,
  maxMinutes: null,
  discRequired: false,
  reservedFor: null,
  incomplete: false,
  rules: [],
};

/** The most restrictive reading, duty by duty, of the rules that are in force. */
export function combineTerms(
  ruleSets: readonly RuleSet[],
  isInForce: (rule: Rule) => boolean,
  vehicle: VehicleTraits | null,
): Terms {
  if (ruleSets.length === 0) return NO_DATA;

  const bans: Rule[] = [];
  const duties: Rule[] = [];
  let alwaysBanned = false;
  let uncovered = ruleSets.some((ruleSet) => ruleSet.needsUpdate);
  for (const { kind, rules } of ruleSets) {
    if (rules.length === 0) {
      alwaysBanned ||= kind === "no_parking";
      uncovered ||= kind !== "free";
    }
    const inForce = rules.filter(isInForce);
    const permits = inForce.filter((rule) => !isBan(rule, kind));
    uncovered ||= permits.length > 0 && !permits.some((rule) => coversSize(rule, vehicle));
    for (const rule of inForce) {
      if (!exemptionFrom(rule, vehicle)) (isBan(rule, kind) ? bans : duties).push(rule);
    }
  }
  // Ties go to the lower id, so that the order of records never matters.
  for (const rules of [bans, duties]) rules.sort((a, b) => (a.id < b.id ? -1 : 1));

  const incomplete = ruleSets.some((ruleSet) => ruleSet.incomplete);
  if (alwaysBanned || bans.length > 0) {
    const onlyReserved = !alwaysBanned && bans.every((ban) => ban.reservedFor);
    const reservedFor = (onlyReserved && bans[0]?.reservedFor) || null;
    return { ...NO_DATA, status: "no_parking", reservedFor, incomplete, rules: bans };
  }

  const priceRule = duties.filter(asksPayment).sort(dearestFirst)[0] ?? null;
  const limits = duties.flatMap((rule) => rule.maxMinutes ?? []);
  const known = priceRule ? "paid" : limits.length > 0 ? "time_limited" : "free";
  return {
    status: uncovered || (known === "free" && incomplete) ? "unknown" : known,
    pricePerHourDkk: priceRule && !priceRule.priceUnknown ? (priceRule.pricePerHourDkk ?? 0) : null,
    priceRule,
    freeMinutes: priceRule?.freeMinutes ?? 0,
    maxMinutes: limits.length > 0 ? Math.min(...limits) : null,
    discRequired: vehicle?.size !== "motorcycle" && duties.some((rule) => rule.discRequired),
    reservedFor: null,
    incomplete,
    rules: duties,
  };
}

/** Whether a driver would notice no change between the two. */
export function sameTerms(a: Terms, b: Terms): boolean {
  return (
    a.status === b.status &&
    a.pricePerHourDkk === b.pricePerHourDkk &&
    a.freeMinutes === b.freeMinutes &&
    a.maxMinutes === b.maxMinutes &&
    a.discRequired === b.discRequired
  );
}
