import { SOURCE_PREFIX, differingFields, fieldsOf, rulesOwnedBy } from "@kvarter/core";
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
  "source.unconfirmed",
];

export const hasStaffPrices = (staffFields: string) =>
  staffFields === EVERY_FIELD || staffFields.split(" ").includes("rules");

/** Fields that make sense only together: staff's prices must not get the publisher's year. */
const GROUPS = [PRICE_FIELDS, ["polygon", "accuracyMeters", "source.outlineDate"]];
/** Stands among the fields when they came with an export, and nobody here has edited since. */
export const EXPORTED = "(exported)";

export const namedFields = (staffFields: string) =>
  staffFields.split(" ").filter((field) => field && field !== EXPORTED);

export function withStaffFields(staffFields: string, edited: string[]): string {
  if (staffFields === EVERY_FIELD) return staffFields;
  const grouped = edited.flatMap((field) => GROUPS.find((it) => it.includes(field)) ?? field);
  return [...new Set([...namedFields(staffFields), ...grouped])].join(" ");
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
  for (const field of namedFields(staffFields)) {
    if (!field.startsWith(SOURCE_PREFIX)) merged[field] = kept[field];
    else if (merged.source || field in kept) {
      const source = merged.source ?? { publisher: kept["source.publisher"] };
      merged.source = { ...source, [field.slice(SOURCE_PREFIX.length)]: kept[field] };
    }
  }
  const sourceRemoved = staffFields.includes("source.publisher") && !kept["source.publisher"];
  return sourceRemoved ? { ...merged, source: undefined } : merged;
}
