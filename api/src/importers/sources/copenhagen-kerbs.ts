// The property `bemaerkning` has held disabled residents' number plates. It must never be read.
import { reservedBay, ruleContent, timeLimit } from "@kvarter/core";
import type { Duty } from "@kvarter/core";
import type { Feature } from "../files/feature.ts";
import { OPERATORS } from "../operators.ts";
import type { Layer } from "../pipeline.ts";
import { Skip } from "../refusals.ts";
import { TOWNS } from "../towns/index.ts";
import { gap, hasBareHours, termsOfSign, townZone, type ZoneTerms } from "../zone-terms.ts";

/** What a value of `p_ordning` or `restriktionstype` says, or leaves to the sign text. */
interface Marking {
  duty?: Duty;
  textStates?: "limit" | "duty";
  private?: boolean;
}

const MARKINGS: [RegExp, Marking][] = [
  [/^(Rød|Grøn|Blå|Gul) betalingszone$/i, {}],
  [/^Privat ordning/i, { private: true }],
  [/^Handicap parkering$/i, { duty: reservedBay("disabled") }],
  [/^(El-Bil plads|Elbil-plads (med|uden) ladestandere?)$/i, { duty: reservedBay("electric") }],
  [/^(Delebil parkering|El-delebil-plads)$/i, { duty: reservedBay("car_share") }],
  [/^Ambassade parkering$/i, { duty: reservedBay("embassy") }],
  [/^Motorcykel parkering$/i, { duty: reservedBay("motorcycle") }],
  [/^(El-)?taxiholdeplads$/i, { duty: reservedBay("taxi") }],
  [/^(Turistbus plads|Forbeholdt busser)$/i, { duty: reservedBay("bus") }],
  [/^Erhvervspladser/i, { duty: reservedBay("business") }],
  [/^(Standsnings|Parkerings)forbud$/i, { duty: { noParking: true } }],
  [/^3 timers restriktion$/i, { duty: timeLimit(180) }],
  [/^(Besøgsplads|Tidsbegrænsning)$/i, { textStates: "limit" }],
  [/^Flere restriktioner$/i, { textStates: "duty" }],
];

const markingOf = (value: string) => MARKINGS.find(([pattern]) => pattern.test(value))?.[1];

function termsOfKerb(feature: Feature): ZoneTerms & { isPrivate: boolean } {
  const values = ["restriktionstype", "p_ordning"].flatMap((name) => feature.text(name) ?? []);
  const markings = values.flatMap((value) => markingOf(value) ?? []);
  const text = feature.text("restriktionstekst");
  // Bare hours belong to the restriction if it names a duty, and otherwise to the scheme.
  const [timed, ...constant] = markings.flatMap(({ duty }) => duty ?? []);
  const { rules, gaps } = termsOfSign(text, timed);
  rules.push(...constant.map(ruleContent));

  const reservedHours = timed?.reservedFor && hasBareHours(text);
  const awaits = (what: Marking["textStates"]) =>
    markings.some(({ textStates }) => textStates === what);
  if (reservedHours) gaps.push(gap("reserved_hours", text));
  else if (awaits("limit") && !rules.some(({ maxMinutes }) => maxMinutes))
    gaps.push(gap("limit_unknown"));
  gaps.push(
    ...values.filter((value) => !markingOf(value)).map((value) => gap("unread_text", value)),
  );
  const restricted = awaits("duty") || feature.text("restriktion") === "ja";
  if (restricted && rules.length + gaps.length === 0) gaps.push(gap("duty_unknown"));

  const status = feature.text("p_status") ?? "oprettet";
  if (/^midlertidigt nedlagt$/i.test(status))
    rules.push(ruleContent({ noParking: true, note: "Midlertidigt nedlagt" }));
  else if (!/^oprettet$/i.test(status)) gaps.push(gap("unread_text", status));

  return { rules, gaps, isPrivate: markings.some((marking) => marking.private) };
}

const nameOf = (feature: Feature) => feature.text("vejnavn");

export const copenhagenKerbs: Layer = {
  title: "Copenhagen's kerbs (the layer p_pladser)",
  idPrefix: "cph-kerb",
  recognises: (feature) => feature.has("p_ordning"),
  nameOf,
  idOf: (feature) => feature.required("id"),
  read(feature) {
    const { rules, gaps, isPrivate } = termsOfKerb(feature);
    if (!isPrivate && rules.length + gaps.length === 0) throw new Skip("no_rule_of_its_own");
    const place = townZone(TOWNS.copenhagen, {
      name: nameOf(feature),
      kind: isPrivate ? "private" : undefined,
      polygon: feature.outline(),
      rules,
      gaps,
      source: {
        licence: "CC BY 4.0",
        outlineDate: feature.date("rettelsedato", "oprettelsesdato"),
      },
    });
    return isPrivate ? { ...place, operator: OPERATORS.unknown } : place;
  },
};
