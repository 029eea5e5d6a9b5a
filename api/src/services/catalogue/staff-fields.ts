import { isDeepStrictEqual } from "node:util";
import { rulesFingerprint, rulesOwnedBy } from "@kvarter/core";
import type { RecordState } from "../../db/catalogue-tables.ts";
import type { Content } from "../../repositories/catalogue/records.ts";
import type { Revision } from "./journal.ts";

/** Marks a record that staff made or deleted: an import may touch none of it. */
export const EVERY_FIELD = "*";

export const PRICE_FIELDS = [
  "kind",
  "rules",
  "pricePerHourDkk",
  "incomplete",
  "gaps",
  "source.priceYear",
];

export const hasStaffPrices = (staffFields: string) =>
  staffFields === EVERY_FIELD || staffFields.split(" ").includes("rules");

/** Fields that make sense only together: staff's prices must not get the publisher's year. */
const GROUPS = [PRICE_FIELDS, ["polygon", "accuracyMeters", "source.outlineDate"]];

const SOURCE = "source.";

/** A record with its source spread out, as `source.priceYear` and so on. */
export function fieldsOf(content: Content): Record<string, unknown> {
  const { source = {}, ...fields }: Content & { source?: object } = content;
  const ofSource = Object.entries(source).map(([key, value]) => [SOURCE + key, value]);
  return { ...fields, ...Object.fromEntries(ofSource) };
}

/** A form may spell out what the stored record leaves out. That is no edit. */
function meaningOf(content: Content): Record<string, unknown> {
  const fields = fieldsOf(content);
  return {
    ...fields,
    incomplete: fields.incomplete ?? false,
    gaps: fields.gaps ?? [],
    rules: "rules" in content && rulesFingerprint(content.rules),
  };
}

export function differingFields(a: Content, b: Content): string[] {
  const [first, second] = [meaningOf(a), meaningOf(b)];
  const fields = Object.keys({ ...first, ...second });
  return fields.filter((field) => !isDeepStrictEqual(first[field], second[field]));
}

function withStaffFields(staffFields: string, edited: string[]): string {
  if (staffFields === EVERY_FIELD) return staffFields;
  const grouped = edited.flatMap((field) => GROUPS.find((it) => it.includes(field)) ?? field);
  return [...new Set([...staffFields.split(" "), ...grouped])].join(" ").trim();
}

/** Rules from a form may be copies, so the ids that came with them are not kept. */
export function withOwnRuleIds(content: Content): Content {
  if (!("rules" in content)) return content;
  return { ...content, rules: rulesOwnedBy(content.id, content.rules) };
}

/** Notes which fields staff have edited. Null if they edited none. */
export function staffRevision(before: RecordState, edited: Content): Revision | null {
  const stored = JSON.parse(before.body!);
  const fields = differingFields(stored, edited);
  if (fields.length === 0) return null;
  return {
    id: edited.id,
    before,
    content: fields.includes("rules") ? withOwnRuleIds(edited) : { ...edited, rules: stored.rules },
    origin: before.origin,
    staffFields: withStaffFields(before.staffFields, fields),
  };
}

/** The publisher's record, with the stored values wherever staff have edited. It needs checking. */
export function keepStaffFields(staffFields: string, stored: Content, published: Content): unknown {
  if (staffFields === EVERY_FIELD) return stored;
  const kept = fieldsOf(stored);
  const merged: Record<string, unknown> & { source?: object } = { ...published };
  for (const field of staffFields.split(" ")) {
    if (!field.startsWith(SOURCE)) merged[field] = kept[field];
    else if (merged.source || field in kept) {
      const source = merged.source ?? { publisher: kept["source.publisher"] };
      merged.source = { ...source, [field.slice(SOURCE.length)]: kept[field] };
    }
  }
  const sourceRemoved = staffFields.includes("source.publisher") && !kept["source.publisher"];
  return sourceRemoved ? { ...merged, source: undefined } : merged;
}
