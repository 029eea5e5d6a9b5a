import type { RecordType } from "@kvarter/core";
import type { RecordState } from "../../db/catalogue-tables.ts";
import type { Content } from "../../repositories/catalogue/records.ts";
import { checkedContent } from "../../validators/catalogue-records.ts";
import type { Revision } from "./journal.ts";
import { keepStaffFields } from "./staff-fields.ts";

/** The origin of approximate outlines that stand in until a town's real ones are imported. */
export const STARTER = "starter";

/** A publisher's record, with what staff have edited. It has no content if they deleted it. */
export function mergePublished(
  type: RecordType,
  published: Content,
  before: RecordState,
  origin: string | null,
): Revision {
  const { staffFields, body } = before;
  const withStaffWork = () =>
    body ? checkedContent(type, keepStaffFields(staffFields, JSON.parse(body), published)) : null;
  // A record stays with its first origin, so that an export can be imported without taking it over.
  const unclaimed = !body || before.origin === STARTER;
  return {
    id: published.id,
    before,
    content: staffFields ? withStaffWork() : published,
    origin: unclaimed ? origin : before.origin,
    staffFields,
  };
}

/**
 * An unconfirmed source dates all its places alike. One that is otherwise unchanged keeps its date
 * for the rest of the year, or each new file would send the whole country to every phone again.
 */
export function withStoredDate(published: Content, { body }: RecordState): Content {
  const source = "source" in published ? published.source : undefined;
  if (!body || !source?.unconfirmed) return published;
  const outlineDate: string | undefined = JSON.parse(body).source?.outlineDate;
  if (outlineDate?.slice(0, 4) !== source.outlineDate?.slice(0, 4)) return published;
  const asBefore = { ...published, source: { ...source, outlineDate } };
  return JSON.stringify(asBefore) === body ? asBefore : published;
}
