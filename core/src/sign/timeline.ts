import type { Rule, RuledZone } from "../model/catalogue.ts";
import type { VehicleTraits } from "../model/driver.ts";
import { asksPayment, isBan, type RuleSet, type SourcedRuleSet } from "../timeline/terms.ts";
import { Timeline } from "../timeline/timeline.ts";
import { splitByCover } from "../when/index.ts";

const allowsLonger = (signed: Rule, zoned: Rule) =>
  (signed.maxMinutes ?? 0) > (zoned.maxMinutes ?? Infinity);

/**
 * A zone is signed only at its border, so its price and limit hold under a P that is silent about
 * them. A limit gives way only on the days on which the sign allows longer for all of its hours.
 * A ban never does: it has a sign of its own, which the driver may not have entered.
 */
function stillHolding(zone: SourcedRuleSet, sign: RuleSet): SourcedRuleSet[] {
  const { kind, rules, source, needsUpdate } = zone;
  if (kind === "no_parking") return [zone];
  const kept = rules
    .flatMap((rule) => {
      const longer = sign.rules.filter((signed) => allowsLonger(signed, rule));
      const { covered, uncovered } = splitByCover(rule, longer);
      const lifted = covered.map((part) => ({ ...part, maxMinutes: null, discRequired: false }));
      return [...uncovered, ...lifted];
    })
    .filter((rule) => isBan(rule, kind) || asksPayment(rule) || rule.maxMinutes !== null);
  return kept.length > 0 || needsUpdate ? [{ kind, rules: kept, source, needsUpdate }] : [];
}

/** A sign and the zones that it stands in. A ban only adds to them, and private land has none. */
export function signTimeline(
  sign: RuleSet,
  zones: readonly RuledZone[],
  vehicle: VehicleTraits | null = null,
) {
  if (sign.kind === "private") return new Timeline([sign], vehicle);
  const onlyBans =
    sign.rules.length > 0 && sign.rules.every((rule) => rule.noParking && !rule.reservedFor);
  const around = onlyBans ? zones : zones.flatMap((zone) => stillHolding(zone, sign));
  return new Timeline([sign, ...around], vehicle);
}

/** The zones that a sign's ground belongs to. Private land is no part of the town's. */
export function zonesUnderSign(sign: RuleSet | null, zones: RuledZone[]): RuledZone[] {
  return sign?.kind === "private" ? zones.filter(({ kind }) => kind === "private") : zones;
}
