import { MAX_LISTED_RECORDS } from "@kvarter/core";
import type { ImportOutcome, RecordRef, RecordTally, RecordType } from "@kvarter/core";
import { chunk } from "es-toolkit/array";
import type { RecordState } from "../../db/catalogue-tables.ts";
import { BATCH_ROWS, type Db } from "../../db/connect.ts";
import { placesFrom } from "../../repositories/catalogue/listings.ts";
import { findRecords, readRecords, type Content } from "../../repositories/catalogue/records.ts";
import type { ContentLists } from "../../validators/catalogue-file.ts";
import { TYPE_NAMES, checkedContent } from "../../validators/catalogue-records.ts";
import { refusalOf } from "../../validators/staff-refusal.ts";
import { priceListJoiner } from "./joining.ts";
import { NEVER_STORED, effectOf, type Revision } from "./journal.ts";
import { EVERY_FIELD, keepStaffFields, staffRevision } from "./staff-fields.ts";

/** The origin of approximate outlines that stand in until a town's real ones are imported. */
const STARTER = "starter";

export interface ImportScope {
  origin: string;
  /** False adds and updates only. By default, what the origin no longer publishes is removed. */
  removeMissing?: boolean;
  /** Ids that stay although they are missing, such as those of features that could not be read. */
  retain?: readonly string[];
  /** Also removes the approximate outlines of the towns that the batch has zones in. */
  replacesStarter?: boolean;
  /** The file is staff's own work, so what it changes counts as their edit. */
  byStaff?: boolean;
}

const tally = (): RecordTally => ({ count: 0, records: [] });

/** Works out an import batch by batch, so that the stored catalogue is never all in memory. */
export class ImportPlan {
  readonly outcome: Omit<ImportOutcome, "changeId"> = {
    added: tally(),
    changed: tally(),
    removed: tally(),
    kept: tally(),
    unchanged: 0,
    operators: 0,
  };
  private readonly published: ContentLists;
  private readonly scope: ImportScope;
  /** Each operator that a written record names, with one such record. */
  private readonly neededOperators = new Map<string, RecordRef>();

  constructor(published: ContentLists, scope: ImportScope) {
    this.published = published;
    this.scope = scope;
  }

  async run(db: Db, save: (type: RecordType, revisions: Revision[]) => unknown) {
    const onItsPriceList = await priceListJoiner(db);
    const inBatches = async <Item extends { id: string }>(
      type: RecordType,
      items: Item[],
      revise: (item: Item, before: RecordState) => Revision | null,
    ) => {
      for (const batch of chunk(items, BATCH_ROWS)) {
        const stored = await findRecords(
          db,
          type,
          batch.map((item) => item.id),
        );
        await save(
          type,
          batch
            .flatMap((it) => revise(it, stored.get(it.id) ?? NEVER_STORED) ?? [])
            .map(onItsPriceList),
        );
      }
    };

    const formerly = await this.formerPlaces(db);
    for (const type of ["zone", "carPark"] as const) {
      const places: Content[] = this.published[type];
      const staying = new Set([...places.map((place) => place.id), ...(this.scope.retain ?? [])]);
      const missing = formerly.filter((place) => place.type === type && !staying.has(place.id));
      await inBatches(type, places, (place, before) => this.revisePlace(type, place, before));
      await inBatches(type, missing, (place, before) => this.removePlace(place, before));
    }
    await this.refuseUnknownOperators(db);
    await inBatches("operator", this.published.operator, (it, before) =>
      this.reviseOperator(it, before),
    );
    return this.outcome;
  }

  private async formerPlaces(db: Db) {
    const { origin, removeMissing = true, replacesStarter } = this.scope;
    const own = removeMissing ? await placesFrom(db, origin) : [];
    if (!replacesStarter || origin === STARTER) return own;
    const towns = new Set<unknown>(this.published.zone.map((zone) => zone.municipality));
    return own.concat((await placesFrom(db, STARTER)).filter((it) => towns.has(it.municipality)));
  }

  /** Null if the record would stay as it is. */
  private revisionTo(content: Content | null, before: RecordState): Revision | null {
    if (!content || (before.body && JSON.stringify(content) === before.body)) return null;
    // A record stays with its first origin, so that an export can be imported without taking it over.
    const unclaimed = !before.body || before.origin === STARTER;
    const origin = unclaimed ? this.scope.origin : before.origin;
    return { id: content.id, before, content, origin, staffFields: before.staffFields };
  }

  private editTo(content: Content, before: RecordState): Revision | null {
    if (before.body) return staffRevision(before, content);
    return { id: content.id, before, content, origin: this.scope.origin, staffFields: EVERY_FIELD };
  }

  private revisePlace(type: RecordType, published: Content, before: RecordState) {
    const { byStaff } = this.scope;
    const content = byStaff ? published : withStaffWork(type, published, before);
    const revision = byStaff ? this.editTo(published, before) : this.revisionTo(content, before);
    const ref = { type, id: published.id, name: (content ?? published).name };
    const overruled =
      content !== published && JSON.stringify(content) !== JSON.stringify(published);
    if (overruled) this.count("kept", ref);
    if (revision) this.count(effectOf(revision), ref);
    else if (!overruled) this.outcome.unchanged++;
    if (revision && content && "operatorId" in content) {
      this.neededOperators.set(content.operatorId, ref);
    }
    return revision;
  }

  private removePlace({ type, id, name }: RecordRef, before: RecordState): Revision | null {
    this.count(before.staffFields ? "kept" : "removed", { type, id, name });
    if (before.staffFields) return null;
    return { id, before, content: null, origin: before.origin, staffFields: "" };
  }

  /** Origins share operators, so none is removed. A deleted one returns only when it is needed. */
  private reviseOperator(published: Content, before: RecordState) {
    const returns = !before.body && this.neededOperators.has(published.id);
    const content = returns ? published : withStaffWork("operator", published, before);
    const revision = this.revisionTo(content, before);
    if (revision) this.outcome.operators++;
    return revision && returns ? { ...revision, staffFields: "" } : revision;
  }

  private async refuseUnknownOperators(db: Db) {
    const operators = [...(await readRecords(db, "operator")), ...this.published.operator];
    const known = new Set(operators.map((operator) => operator.id));
    for (const [operatorId, { type, id }] of this.neededOperators) {
      if (known.has(operatorId)) continue;
      const problem = { path: "operatorId", code: "unknown_operator" } as const;
      throw refusalOf(TYPE_NAMES[type], [problem], id);
    }
  }

  private count(heading: "added" | "changed" | "removed" | "kept", ref: RecordRef) {
    const counted = this.outcome[heading];
    if (counted.count++ < MAX_LISTED_RECORDS) counted.records.push(ref);
  }
}

/** Null if staff deleted the record. */
function withStaffWork(type: RecordType, published: Content, { staffFields, body }: RecordState) {
  if (!staffFields) return published;
  if (!body) return null;
  return checkedContent(type, keepStaffFields(staffFields, JSON.parse(body), published));
}
