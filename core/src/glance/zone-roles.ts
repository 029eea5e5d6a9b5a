import type { RuledZone } from "../model/catalogue.ts";
import { asksPayment, type RuleSet } from "../timeline/terms.ts";

/** The zones that a sign's ground belongs to. Private land is no part of the town's. */
export function zonesUnderSign(sign: RuleSet | null, zones: RuledZone[]): RuledZone[] {
  return sign?.kind === "private" ? zones.filter(({ kind }) => kind === "private") : zones;
}

/** On a kerb inside a paid zone, it is the larger zone that a payment app asks for. */
export function chargingZone(zones: readonly RuledZone[]): RuledZone | undefined {
  return zones.find(({ kind, rules }) => kind === "paid" || rules.some(asksPayment));
}
