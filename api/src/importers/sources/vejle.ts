import { asksPayment, holdsAlways, rulesFingerprint } from "@kvarter/core";
import type { Gap, RuleContent } from "@kvarter/core";
import type { Feature } from "../files/feature.ts";
import type { Layer } from "../pipeline.ts";
import { TOWNS } from "../towns/index.ts";
import { gap, hasBareHours, termsOfSign, townZone, type ZoneTerms } from "../zone-terms.ts";

function termsOfLot(feature: Feature): ZoneTerms {
  const [fee, limit, note] = [feature.text("afgift"), feature.text("limit"), feature.text("note")];
  const period = feature.text("periode");
  const hours = hasBareHours(period) ? period : null;
  const gaps: Gap[] = [];

  function rulesOf(text: string | null): RuleContent[] {
    const terms = termsOfSign(text);
    gaps.push(...terms.gaps);
    return terms.rules;
  }

  /** Where a duty's own hours and the lot's disagree, it holds in both. */
  function widened(text: string | null, own: RuleContent[]): RuleContent[] {
    if (own.every(holdsAlways) || !period) return own;
    const inPeriod = termsOfSign(hours, own[0]).rules;
    if (rulesFingerprint(inPeriod) === rulesFingerprint(own)) return own;
    gaps.push(gap("hours_conflict", `${text} / ${period}`));
    return hours ? termsOfSign(`${text}, ${hours}`).rules : own;
  }

  const forResidents = /^Beboerparkering$/i.test(fee ?? "");
  // Of a fee that is only partly read, nothing but the duty to pay is certain.
  const payment = rulesOf(forResidents ? null : fee)
    .filter((rule) => gaps.length === 0 || asksPayment(rule))
    .filter(({ pricePerHourDkk }) => pricePerHourDkk !== 0);
  // As a fee, "2 timer gratis" leaves open what the third hour costs.
  if (payment.some(({ maxMinutes }) => maxMinutes) && !payment.some(asksPayment))
    gaps.push(gap("unread_text", fee));
  const paid = payment.some(holdsAlways)
    ? termsOfSign(hours, payment[0]).rules
    : widened(fee, payment);
  const limited = widened(limit, rulesOf(limit));
  if (!hours && period !== limit && period !== "Ingen") limited.push(...rulesOf(period));

  if (!fee) gaps.push(gap("fee_unknown"));
  if (hours && paid.length + limited.length === 0) gaps.push(gap("duty_unknown", hours));
  if ((forResidents || /beboer/i.test(note ?? "")) && limited.length === 0)
    gaps.push(gap("residents"));
  if (fee && !limit && !period && gaps.length === 0) gaps.push(gap("limit_unknown"));
  return { rules: [...paid, ...limited], gaps };
}

const nameOf = (feature: Feature) => feature.text("sted");

/** The property `vtype` is not the town's, and calls unknown lots free, so it is not read. */
export const vejle: Layer = {
  title: "Vejle's parking lots (features with sted and afgift)",
  idPrefix: "vejle",
  replacesStarter: true,
  recognises: (feature) => feature.has("sted") && feature.has("afgift"),
  nameOf,
  read: (feature) =>
    townZone(TOWNS.vejle, {
      name: nameOf(feature),
      polygon: feature.outline(),
      note: feature.text("note") ?? undefined,
      ...termsOfLot(feature),
    }),
};
