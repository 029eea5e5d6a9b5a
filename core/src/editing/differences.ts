import type { RuleContent } from "../model/catalogue.ts";
import type { FieldDifference } from "../wire/history.ts";
import { rulesFingerprint } from "./same-rules.ts";

export const SOURCE_PREFIX = "source.";

/** A record with its source spread out, as `source.priceYear` and so on. */
export function fieldsOf(record: object): Record<string, unknown> {
  const { source = {}, ...fields }: { source?: object } = record;
  const ofSource = Object.entries(source).map(([key, value]) => [SOURCE_PREFIX + key, value]);
  return { ...fields, ...Object.fromEntries(ofSource) };
}

/** For checked values, whose keys come in one order. */
export const isSameValue = (a: unknown, b: unknown) =>
  a === b || JSON.stringify(a) === JSON.stringify(b);

/** A form may spell out what the stored record leaves out. That is no edit. */
function meaningOf(record: object): Record<string, unknown> {
  const fields = fieldsOf(record);
  return {
    ...fields,
    incomplete: fields.incomplete ?? false,
    gaps: fields.gaps ?? [],
    rules: "rules" in record && rulesFingerprint(record.rules as RuleContent[]),
  };
}

export function differingFields(a: object, b: object): string[] {
  const [first, second] = [meaningOf(a), meaningOf(b)];
  const fields = Object.keys({ ...first, ...second });
  return fields.filter((field) => !isSameValue(first[field], second[field]));
}

export function differencesOf(before: object, after: object): FieldDifference[] {
  const [was, is] = [fieldsOf(before), fieldsOf(after)];
  return differingFields(before, after).map((field) =>
    field === "polygon" ? { field } : { field, before: was[field], after: is[field] },
  );
}
