import { CONDITIONS, type Condition, type STATUSES } from "../model/catalogue.ts";
import type { BayHolder, Rule, RuleContent, Zone, ZoneKind } from "../model/catalogue.ts";
import type { VehicleTraits } from "../model/driver.ts";
import { sizesOf } from "../model/rules.ts";
import type { Standing } from "../when/index.ts";
import { compareFees, feeOf, freeMinutesOf, isDue } from "./fee.ts";

/** What the timeline reads of a zone, a car park or a sign. */
export interface RuleSet {
  kind: ZoneKind;
  incomplete?: boolean;
  /** It holds something that only a later build understands, which could be any duty or ban. */
  needsUpdate?: boolean;
  rules: readonly Rule[];
  /** The one of `rules` that sets the price only while no other does. Null if that is not known. */
  otherHours?: Rule | null;
}

/** A zone tells how far it can be trusted. A sign does not. */
export type SourcedRuleSet = RuleSet &
  Pick<Zone, "gaps" | "source" | "accuracyMeters" | "openHours">;

export type Status = (typeof STATUSES)[number];

/** What is asked of a driver at one minute. */
export interface Terms {
  status: Status;
  /** Null when nothing is charged, and when the price is not known: see `priceRule`. */
  pricePerHourDkk: number | null;
  /** Set whenever payment is due. `feeOf` tells what it charges. */
  priceRule: Rule | null;
  freeMinutes: number;
  maxMinutes: number | null;
  discRequired: boolean;
  /** Set when the only bans in force are reservations. */
  reservedFor: BayHolder | null;
  /** A reservation that is in force, and that this driver may use. */
  heldBay: BayHolder | null;
  conditions: readonly Condition[];
  /** Something is not known here, so the lack of a price does not mean "no charge". */
  incomplete: boolean;
  /** It is incomplete because the rules or prices that are known are for other dates. */
  lapsed: boolean;
  /** The rules in force that bind the vehicle. */
  rules: readonly Rule[];
}

export type Exemption = "fuel" | "size" | "bay";

function coversSize(rule: RuleContent, vehicle: VehicleTraits | null): boolean {
  return !vehicle || rule.allowedSizes.length === 0 || rule.allowedSizes.includes(vehicle.size);
}

/** A vehicle shows by itself that it is electric or a motorcycle. For the rest, the driver says. */
function mayUseBay(
  { reservedFor }: RuleContent,
  vehicle: VehicleTraits | null,
  holderOf: readonly BayHolder[],
): boolean {
  if (!reservedFor) return false;
  return (
    reservedFor === vehicle?.fuel || reservedFor === vehicle?.size || holderOf.includes(reservedFor)
  );
}

/** Why a rule does not bind a vehicle, or null if it does. */
export function exemptionFrom(
  rule: RuleContent,
  vehicle: VehicleTraits | null,
  holderOf: readonly BayHolder[] = [],
): Exemption | null {
  if (vehicle && rule.exemptFuels.includes(vehicle.fuel)) return "fuel";
  if (!coversSize(rule, vehicle)) return "size";
  return mayUseBay(rule, vehicle, holderOf) ? "bay" : null;
}

export function isBan(rule: RuleContent, kind: ZoneKind): boolean {
  return kind === "no_parking" || Boolean(rule.noParking || rule.reservedFor);
}

export const asksPayment = (rule: RuleContent) => isDue(feeOf(rule));

export const hasPaidHours = ({ rules }: Pick<RuleSet, "rules">) => rules.some(asksPayment);

/** Also a paid zone whose prices are not known. */
export const isPaidPlace = (place: Pick<RuleSet, "kind" | "rules">) =>
  place.kind === "paid" || hasPaidHours(place);

/** A free zone and a no-parking zone need none. */
export const lacksRules = ({ kind, rules }: Pick<RuleSet, "kind" | "rules">) =>
  rules.length === 0 && kind !== "free" && kind !== "no_parking";

/** True also of a price of 0, which says that its hours are free. */
export const statesFee = (rule: RuleContent) => feeOf(rule).kind !== "unstated";

/** Negative when `a` is the dearer rule. */
export const dearestFirst = (a: RuleContent, b: RuleContent) => compareFees(feeOf(a), feeOf(b));

/** Lapsed is not free: a rule that has run out says nothing of what took its place. */
function hasLapsed(
  { kind, rules }: RuleSet,
  { inForce, ended, outOfDate }: Standing<Rule>,
  vehicle: VehicleTraits | null,
): boolean {
  if (outOfDate.size === 0) return false;
  const allOutOfDate = (some: readonly Rule[]) =>
    some.length > 0 && some.every((rule) => outOfDate.has(rule));
  if (allOutOfDate(rules)) return true;
  const setsPrice = (rule: Rule) =>
    inForce.has(rule) && statesFee(rule) && coversSize(rule, vehicle);
  if (rules.some(setsPrice)) return false;
  const priced = rules.filter(asksPayment);
  return (kind === "paid" && allOutOfDate(priced)) || priced.some((rule) => ended.has(rule));
}

/** Whether `otherHours` must give way. With no vehicle given, the price is that for a car. */
function hasOwnPrice(inForce: readonly Rule[], size: VehicleTraits["size"] = "car"): boolean {
  return inForce.some((rule) => statesFee(rule) && sizesOf(rule).includes(size));
}

const NO_DATA: Terms = {
  status: "no_data",
  pricePerHourDkk: null,
  priceRule: null,
  freeMinutes: 0,
  maxMinutes: null,
  discRequired: false,
  reservedFor: null,
  heldBay: null,
  conditions: [],
  incomplete: false,
  lapsed: false,
  rules: [],
};

/** The most restrictive reading, duty by duty, of the rules that are in force. */
export function combineTerms(
  ruleSets: readonly SourcedRuleSet[],
  standing: Standing<Rule>,
  vehicle: VehicleTraits | null = null,
  holderOf: readonly BayHolder[] = [],
): Terms {
  if (ruleSets.length === 0) return NO_DATA;

  const bans: Rule[] = [];
  const duties: Rule[] = [];
  const heldBays: Rule[] = [];
  let alwaysBanned = false;
  let uncovered = ruleSets.some((ruleSet) => ruleSet.needsUpdate);
  let unpriced = false;
  for (const { kind, rules, otherHours, incomplete, source } of ruleSets) {
    if (rules.length === 0) {
      alwaysBanned ||= kind === "no_parking";
      // An unconfirmed lot that says nothing only casts doubt on what the town says.
      uncovered ||= kind !== "free" && !(incomplete && source?.unconfirmed);
    }
    const inForce = rules.filter((rule) => rule !== otherHours && standing.inForce.has(rule));
    if (otherHours !== undefined && !hasOwnPrice(inForce, vehicle?.size)) {
      if (otherHours) inForce.push(otherHours);
      else unpriced = true;
    }
    const permits = inForce.filter((rule) => !isBan(rule, kind));
    uncovered ||= permits.length > 0 && !permits.some((rule) => coversSize(rule, vehicle));
    for (const rule of inForce) {
      if (mayUseBay(rule, vehicle, holderOf)) heldBays.push(rule);
      else if (!exemptionFrom(rule, vehicle)) (isBan(rule, kind) ? bans : duties).push(rule);
    }
  }
  // Ties go to the lower id, so that the order of records never matters.
  for (const rules of [bans, duties, heldBays]) rules.sort((a, b) => (a.id < b.id ? -1 : 1));

  const lapsed = ruleSets.some((ruleSet) => hasLapsed(ruleSet, standing, vehicle));
  const incomplete = lapsed || unpriced || ruleSets.some((ruleSet) => ruleSet.incomplete);
  if (alwaysBanned || bans.length > 0) {
    const onlyReserved = !alwaysBanned && bans.every((ban) => ban.reservedFor);
    const reservedFor = (onlyReserved && bans[0]?.reservedFor) || null;
    return { ...NO_DATA, status: "no_parking", reservedFor, incomplete, lapsed, rules: bans };
  }

  const priceRule = duties.filter(asksPayment).sort(dearestFirst)[0] ?? null;
  const fee = feeOf(priceRule);
  const asked = [...duties, ...heldBays].filter((rule) => rule.conditions);
  const limits = duties.flatMap((rule) => rule.maxMinutes ?? []);
  const known = priceRule ? "paid" : limits.length > 0 ? "time_limited" : "free";
  return {
    status: uncovered || (known === "free" && incomplete) ? "unknown" : known,
    pricePerHourDkk: fee.kind === "metered" ? fee.pricePerHourDkk : null,
    priceRule,
    freeMinutes: freeMinutesOf(fee),
    maxMinutes: limits.length > 0 ? Math.min(...limits) : null,
    discRequired: vehicle?.size !== "motorcycle" && duties.some((rule) => rule.discRequired),
    reservedFor: null,
    heldBay: heldBays[0]?.reservedFor ?? null,
    conditions: CONDITIONS.filter((it) => asked.some((rule) => rule.conditions?.includes(it))),
    incomplete,
    lapsed,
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
    a.discRequired === b.discRequired &&
    a.reservedFor === b.reservedFor
  );
}
