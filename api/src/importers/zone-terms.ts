import { TEXT_LIMITS, readSign, statesFee, zoneKindOf } from "@kvarter/core";
import type { Duty, Gap, RuleContent, Source, ZoneDraft, ZoneKind } from "@kvarter/core";
import { memoize } from "es-toolkit/function";
import type { Place } from "./batch.ts";
import type { Town } from "./towns/index.ts";

/** What is known of a zone's terms, and what is not. */
export interface ZoneTerms {
  rules: RuleContent[];
  gaps: Gap[];
}

export function gap(reason: Gap["reason"], text?: string | null): Gap {
  return { reason, ...(text && { text: text.slice(0, TEXT_LIMITS.note).toWellFormed() }) };
}

/** Thousands of kerbs share a few dozen texts. */
const readOnce = memoize(([text, duty]: [string, Duty?]) => readSign(text, { duty }), {
  getCacheKey: (sign) => JSON.stringify(sign),
});

/** If any word is unread, the driver is shown the whole text. */
export function termsOfSign(text: string | null, duty?: Duty): ZoneTerms {
  const { rules, unread } = readOnce([text ?? "", duty]);
  // "Kun for kunder" says nothing of limit or price, and must not make its zone a free one.
  const onlyConditions =
    rules.length > 0 && !rules.some((rule) => rule.noParking || rule.maxMinutes || statesFee(rule));
  return {
    rules: [...rules],
    gaps: unread.length > 0 || onlyConditions ? [gap("unread_text", text)] : [],
  };
}

export function tariffOf({ tariffs }: Town, code: string): RuleContent[] {
  const known = Object.keys(tariffs).find((key) => key.toLowerCase() === code.toLowerCase());
  return known ? tariffs[known]! : [];
}

/** Whether a text makes sense only once something else says what its hours are for. */
export function hasBareHours(text: string | null): boolean {
  const isRead = (duty?: Duty) => termsOfSign(text, duty).gaps.length === 0;
  return !isRead() && isRead({ noParking: true });
}

type TownZone = Pick<ZoneDraft, "polygon" | "rules" | "gaps" | "code" | "note"> & {
  /** A zone with no name is named after the town. */
  name: string | null;
  /** By default, whatever the rules make it. */
  kind?: ZoneKind;
  source?: Partial<Source>;
};

export function townSource(
  { operator, priceYear }: Town,
  rules: RuleContent[],
  more?: Partial<Source>,
): Source {
  const priced = rules.some(({ pricePerHourDkk }) => pricePerHourDkk);
  return { publisher: operator.name, ...(priced && { priceYear }), ...more };
}

/** A zone that a town runs and publishes. */
export function townZone(town: Town, { gaps = [], ...zone }: TownZone): Place {
  const { municipality, operator } = town;
  return {
    operator,
    zone: {
      ...zone,
      name: zone.name ?? municipality,
      municipality,
      kind: zone.kind ?? zoneKindOf({ rules: zone.rules, gaps }),
      source: townSource(town, zone.rules, zone.source),
      ...(gaps.length > 0 && { incomplete: true, gaps }),
    },
  };
}
