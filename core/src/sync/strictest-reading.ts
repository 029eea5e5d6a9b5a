// What is left of a record for a build that knows only part of it. Every guess asks more of the
// driver, never less: a ban with dates that the build cannot read holds on every date.
import { RULE_DAYS, type PrivateCarPark, type Rule, type RuledZone } from "../model/catalogue.ts";
import { always } from "../when/index.ts";
import { isKnown, withoutUnknownValues, type KnownFields } from "./known-shape.ts";

export type KnownRecord = KnownFields & { rules: KnownFields };

function strictestRule(rule: Rule, known: KnownFields): Rule {
  if (isKnown(rule, known)) return rule;
  // Free minutes are the one relief that could win over another rule's duty.
  const { freeMinutes, ...kept } = withoutUnknownValues(rule, known);
  return {
    ...kept,
    ...(kept.days.length < rule.days.length && { days: [...RULE_DAYS] }),
    ...(!(kept.start && kept.end) && always()),
    ...(kept.reservedFor !== rule.reservedFor && { noParking: true }),
  };
}

export function strictestZone(zone: RuledZone, known: KnownRecord): RuledZone {
  const kept = withoutUnknownValues(zone, known);
  return {
    ...kept,
    // This kind claims no fee, and does not hide the zones around it.
    kind: kept.kind ?? "time_limited",
    incomplete: true,
    gaps: kept.gaps?.map((gap) => ({ ...gap, reason: gap.reason ?? "duty_unknown" })),
    rules: zone.rules.map((rule) => strictestRule(rule, known.rules)),
  };
}

export function strictestCarPark(carPark: PrivateCarPark, known: KnownRecord): PrivateCarPark {
  const kept = withoutUnknownValues(carPark, known);
  return {
    ...kept,
    entryMethod: kept.entryMethod ?? null,
    rules: carPark.rules.map((rule) => strictestRule(rule, known.rules)),
  };
}
