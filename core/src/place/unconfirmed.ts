// Anyone may have written an unconfirmed place, so it may make a town's answer stricter and no more.
import { UNKNOWN_OPERATOR_ID } from "../imports/sources.ts";
import type { Gap, Rule, Zone } from "../model/catalogue.ts";
import { asksPayment, isBan, isPaidPlace, type SourcedRuleSet } from "../timeline/terms.ts";

type Ground = SourcedRuleSet & Pick<Zone, "operatorId">;

export const isUnconfirmed = ({ source }: Pick<Zone, "source">) => Boolean(source?.unconfirmed);

function withoutFee(rule: Rule): Rule {
  const { priceUnknown, priceSteps, dailyMaxDkk, freeMinutes, billingMinutes, ...rest } = rule;
  return { ...rest, pricePerHourDkk: null };
}

function addition<Place extends Ground>(
  place: Place,
  townCharges: boolean,
  townOperatorId: string,
) {
  const { kind, operatorId } = place;
  const rules = (townCharges ? place.rules.map(withoutFee) : place.rules).filter(
    (rule) => isBan(rule, kind) || rule.maxMinutes || rule.conditions || asksPayment(rule),
  );
  // Words that were not understood could be a ban or a limit.
  const gaps: Gap[] = (place.gaps ?? []).filter(
    ({ reason, text }) => text && !(townCharges && reason === "fee_unknown"),
  );
  if (kind === "private") {
    return { ...place, rules, incomplete: true, gaps: [{ reason: "private_land" }, ...gaps] };
  }
  if (rules.length + gaps.length === 0 && !place.needsUpdate) return null;
  return {
    ...place,
    rules,
    gaps,
    incomplete: gaps.length > 0,
    kind: kind === "paid" && townCharges ? "time_limited" : kind,
    operatorId: operatorId === UNKNOWN_OPERATOR_ID ? townOperatorId : operatorId,
  };
}

/** Kept, so that two lookups in one place give the same objects. */
const additions = new WeakMap<Ground, Map<string, Ground | null>>();

/**
 * Inside a town's own zone, an unconfirmed one keeps only its bans, its limits, its being private
 * land, and its fee if the town asks none. One that has none of those is left out.
 */
export function underTownRules<Place extends Ground>(places: Place[]): Place[] {
  if (!places.some(isUnconfirmed) || places.every(isUnconfirmed)) return places;
  const own = places.filter((place) => !isUnconfirmed(place));
  const charges = own.some(isPaidPlace);
  const { operatorId } = own[0]!;
  const key = `${charges} ${operatorId}`;
  return places.flatMap((place) => {
    if (!isUnconfirmed(place)) return [place];
    const known = additions.get(place) ?? new Map();
    if (!known.has(key)) additions.set(place, known.set(key, addition(place, charges, operatorId)));
    return known.get(key) ?? [];
  });
}
