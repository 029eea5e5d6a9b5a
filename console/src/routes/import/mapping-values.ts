import { checkZoneMapping, problemsForZones } from "@kvarter/core";
import type { Checked, FileSummary, Problem, ZoneMapping } from "@kvarter/core";
import { mapValues } from "es-toolkit";
import { readNumber } from "@/forms/typed-text";
import type { TypedTerms } from "./tariff-terms";

export const PROPERTY_FIELDS = [
  "nameProperty",
  "idProperty",
  "signTextProperty",
  "tariffProperty",
  "codeProperty",
  "capacityProperty",
] as const;

const TEXT_FIELDS = [
  "municipality",
  "layer",
  "operatorId",
  "code",
  "licence",
  ...PROPERTY_FIELDS,
] as const;

export function mappingValues(saved: Partial<ZoneMapping> = {}) {
  const texts = Object.fromEntries(TEXT_FIELDS.map((field) => [field, saved[field] ?? ""]));
  return {
    ...(texts as Record<(typeof TEXT_FIELDS)[number], string>),
    priceYear: `${saved.priceYear ?? ""}`,
    terms: Object.entries(saved.tariffTexts ?? {}) satisfies TypedTerms,
    filter: saved.filter ?? { property: "", values: [] },
  };
}
export type MappingValues = ReturnType<typeof mappingValues>;

/** What was chosen for an earlier file must be in this one too, or be chosen anew. */
export function checkMapping(
  { terms, priceYear, filter, ...texts }: MappingValues,
  { features, points, properties }: FileSummary,
): Checked<ZoneMapping> {
  const mapping = {
    ...mapValues(texts, (text) => text || undefined),
    priceYear: readNumber(priceYear),
    tariffTexts: texts.tariffProperty
      ? Object.fromEntries(terms.filter(([, text]) => text.trim()))
      : undefined,
    filter: filter.property ? filter : undefined,
  };
  const chosen = PROPERTY_FIELDS.map((path): [string, string] => [path, texts[path]]);
  const absent = [...chosen, ["filter.property", filter.property] as const]
    .filter(([, property]) => property && !properties.some(({ name }) => name === property))
    .map(([path]): Problem => ({ path, code: "not_in_file" }));
  const checked = checkZoneMapping(mapping);
  const problems = [
    ...checked.problems,
    ...absent,
    ...(points < features ? problemsForZones(mapping) : []),
  ];
  return problems.length > 0 ? { value: null, problems } : checked;
}
