import { UNKNOWN_OPERATOR_ID, type Rule } from "@kvarter/core";
import type { Place } from "@/shared/place/use-place";

/** A kerb inside a paid zone is paid for to that zone's operator, under its code. */
export function billFor({ zones, operator, operators }: Place, rule: Rule | null) {
  const zone = zones.find(({ id }) => id === rule?.zoneId);
  const payee = zone ? operators.get(zone.operatorId) : operator;
  return { code: zone?.code, payee: payee?.id === UNKNOWN_OPERATOR_ID ? null : payee };
}
