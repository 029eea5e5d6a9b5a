import { boundsMeet, centreOf, differingFields, metersBetween } from "@kvarter/core";
import type { ExportedProvenance, RecordRef, RecordType } from "@kvarter/core";
import { uniqBy } from "es-toolkit/array";
import { once } from "es-toolkit/function";
import type { RecordRow, RecordState, Stamp } from "../../db/catalogue-tables.ts";
import { BATCH_ROWS, type Db } from "../../db/connect.ts";
import { storedBorders } from "../../municipalities/borders.ts";
import { batchesOf, type Sequence } from "../../packed-list.ts";
import { stepsOf } from "../../repositories/catalogue/changes.ts";
import { placesAddedBy, placesFrom } from "../../repositories/catalogue/listings.ts";
import { findRecords, recordKey, readRecords } from "../../repositories/catalogue/records.ts";
import type { Content, Contents } from "../../repositories/catalogue/records.ts";
import { TYPE_NAMES } from "../../validators/catalogue-records.ts";
import { refusalOf } from "../../validators/staff-refusal.ts";
import { OTHER_TYPE, asNewType, handsOverEverything } from "./change-of-type.ts";
import { ImportTally, extentOf } from "./import-tally.ts";
import { priceListJoiner } from "./join-price-list.ts";
import { NEVER_STORED, effectOf, type Revision } from "./journal.ts";
import { editedHere, mergeExported } from "./merge-exported.ts";
import { STARTER, mergePublished, withStoredDate } from "./merge-published.ts";
import { mergeRow } from "./merge-sheet.ts";
import { storedNamesakes } from "./operator-names.ts";
import { EXPORTED } from "./staff-fields.ts";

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
  /** With `byStaff`: the stamp that each record had when it was exported. */
  versions?: ReadonlyMap<string, Stamp>;
  /** The file is an export, and says this about its records. */
  provenance?: readonly ExportedProvenance[];
}

/** The records of a file, each of which has been checked. */
export type Published = { [Type in RecordType]: Sequence<Contents[Type]> };

type Stored = RecordState & Partial<RecordRow>;

const ANOTHER_PLACE_METERS = 100;

const idsIn = (records: Sequence<Content>) => new Set(records.values().map(({ id }) => id));

/** Another file that numbers its features alike would take over their ids, and remove none. */
function isElsewhere(before: Content, after: Content): boolean {
  if (!("operatorId" in before && "operatorId" in after)) return false;
  const [was, is] = [extentOf(before), extentOf(after)];
  return !boundsMeet(was, is) && metersBetween(centreOf(was), centreOf(is)) > ANOTHER_PLACE_METERS;
}

function altersRecord({ before, content, staffFields }: Revision): boolean {
  if (!content) return false;
  return (
    !before.body || staffFields !== before.staffFields || JSON.stringify(content) !== before.body
  );
}

/** Works out an import batch by batch, so that the stored catalogue is never all in memory. */
export class ImportPlan {
  private readonly tally = new ImportTally();
  private readonly db: Db;
  private readonly published: Published;
  private readonly scope: ImportScope;
  private readonly provenance: Map<string, ExportedProvenance>;
  /** Each operator that a written record names, with one such record. */
  private readonly neededOperators = new Map<string, RecordRef>();
  private namesakes = new Map<string, string>();
  /** What the source gave before under the same id, but as the other type of place. */
  private readonly predecessors = new Map<string, RecordState>();
  private readonly priceLists = once(() => priceListJoiner(this.db));
  private readonly borders = once(() => storedBorders(this.db));

  constructor(db: Db, published: Published, scope: ImportScope) {
    this.db = db;
    this.published = published;
    this.scope = scope;
    this.provenance = new Map(scope.provenance?.map((it) => [recordKey(it.type, it.id), it]));
  }

  async run(save: (type: RecordType, revisions: Revision[]) => unknown) {
    this.namesakes = await storedNamesakes(this.db, [...this.published.operator.values()]);
    const formerly = await this.formerPlaces();
    const ids = { zone: idsIn(this.published.zone), carPark: idsIn(this.published.carPark) };
    const retained = new Set(this.scope.retain);
    for (const type of ["zone", "carPark"] as const) {
      for await (const merged of this.merges(type)) {
        await save(
          type,
          merged.flatMap(([place, revision]) => this.revisePlace(type, place, revision) ?? []),
        );
      }
      const missing = formerly.filter(
        (place) => place.type === type && !ids[type].has(place.id) && !retained.has(place.id),
      );
      for await (const batch of this.withStored(type, missing)) {
        await save(
          type,
          batch.flatMap(
            ([place, before]) =>
              this.removePlace(place, before, ids[OTHER_TYPE[type]].has(place.id)) ?? [],
          ),
        );
      }
    }
    await this.refuseUnknownOperators();
    for await (const merged of this.merges("operator")) {
      await save(
        "operator",
        merged.flatMap(([operator, revision]) => this.reviseOperator(operator, revision) ?? []),
      );
    }
    return this.tally.outcome;
  }

  private async *withStored<Item extends { id: string }>(type: RecordType, items: Sequence<Item>) {
    for (const batch of batchesOf(items, BATCH_ROWS)) {
      const ids = batch.map((item) => item.id);
      const stored = await findRecords(this.db, type, ids);
      yield batch.map((item): [Item, Stored] => [item, stored.get(item.id) ?? NEVER_STORED]);
    }
  }

  /** Each record of the file, with what it becomes when it meets the stored one. */
  private async *merges(type: RecordType) {
    const { origin, byStaff, versions, provenance } = this.scope;
    const onItsPriceList = await this.priceLists();
    const { locate } = await this.borders();
    const areRows = byStaff && type !== "operator";
    for await (const batch of this.withStored<Content>(type, this.published[type])) {
      const ids = batch.map(([{ id }]) => id);
      const steps = Map.groupBy(areRows ? await stepsOf(this.db, type, ids) : [], ({ id }) => id);
      if (!areRows && !provenance) await this.findPredecessors(type, batch);
      const merge = (record: Content, before: Stored) => {
        const { id } = record;
        if (provenance)
          return mergeExported(type, record, before, this.provenance.get(recordKey(type, id)));
        if (!areRows) {
          const earlier = this.predecessors.get(recordKey(type, id));
          const stored = earlier && "operatorId" in record ? asNewType(earlier, record) : before;
          return onItsPriceList({ ...mergePublished(type, record, stored, origin), before });
        }
        const past = { steps: steps.get(id) ?? [], version: versions?.get(id) };
        return mergeRow(type, record, before, origin, past);
      };
      yield batch.map(([published, before]) => {
        const record = withStoredDate(locate(this.withStoredOperator(published)), before);
        return [record, merge(record, before)] as const;
      });
    }
  }

  private withStoredOperator(record: Content): Content {
    const operatorId = "operatorId" in record && this.namesakes.get(record.operatorId);
    return operatorId ? { ...record, operatorId } : record;
  }

  private async findPredecessors(type: RecordType, batch: [Content, Stored][]) {
    const ids = batch.flatMap(([{ id }, { body, staffFields }]) => (body || staffFields ? [] : id));
    if (type === "operator" || ids.length === 0) return;
    for (const [id, row] of await findRecords(this.db, OTHER_TYPE[type], ids)) {
      const leftATrace = row.origin === this.scope.origin && (row.body || row.staffFields);
      if (leftATrace) this.predecessors.set(recordKey(type, id), row);
    }
  }

  /** The places that go unless the file has them. */
  private async formerPlaces(): Promise<RecordRef[]> {
    const { db, scope } = this;
    const { origin, removeMissing = true, replacesStarter, provenance } = scope;
    const distinct = (places: RecordRef[]) => uniqBy(places, ({ type, id }) => recordKey(type, id));
    const own = distinct([
      ...(removeMissing ? await placesFrom(db, origin) : []),
      ...(provenance ? await placesAddedBy(db, origin) : []),
    ]);
    this.tally.losses.of = own.length;
    if (provenance) {
      const deleted = provenance.flatMap((it) => (it.deleted ? { ...it, ...it.deleted } : []));
      return distinct([...own, ...deleted]);
    }
    if (!replacesStarter || origin === STARTER) return own;
    const towns = new Set<unknown>(this.published.zone.values().map((zone) => zone.municipality));
    return own.concat((await placesFrom(db, STARTER)).filter((it) => towns.has(it.municipality)));
  }

  /** Null if the record would stay as it is. */
  private revisePlace(type: RecordType, published: Content, revision: Revision) {
    const { tally } = this;
    const { content: after } = revision;
    const ref = { type, id: published.id, name: (after ?? published).name };
    const overruled =
      !after || (after !== published && differingFields(published, after).length > 0);
    if (overruled) {
      tally.note("kept", ref, { before: published, after, clash: after ? "edited" : "deleted" });
    }
    if (!after || !altersRecord(revision)) {
      if (!overruled) tally.unchanged++;
      return null;
    }
    const before: Content | null = revision.before.body && JSON.parse(revision.before.body);
    const retyped = this.predecessors.has(recordKey(type, ref.id));
    tally.note(effectOf(before ?? retyped, after), ref, { before, after });
    const isOwn = revision.before.origin === this.scope.origin && !this.scope.byStaff;
    if (isOwn && before && isElsewhere(before, after)) tally.losses.count++;
    if ("operatorId" in after) this.neededOperators.set(after.operatorId, ref);
    return revision;
  }

  private removePlace(
    { type, id, name }: RecordRef,
    stored: Stored,
    retyped: boolean,
  ): Revision | null {
    const { tally, scope } = this;
    const ref = { type, id, name };
    const { deleted, origin = stored.origin } = this.provenance.get(recordKey(type, id)) ?? {};
    const staffFields = deleted ? EXPORTED : "";
    const removal = { id, name, before: stored, content: null, origin, staffFields };
    if (!stored.body) {
      // It was deleted on another server, and the publisher's next file must not bring it here.
      if (stored.staffFields) return null;
      tally.note("kept", ref, { clash: "deleted" });
      return removal;
    }
    if (retyped && !scope.provenance && handsOverEverything(stored)) return removal;
    const before: Content = JSON.parse(stored.body);
    const edited = scope.provenance ? editedHere(stored) : stored.staffFields;
    if (edited || (deleted && stored.stamp! > Date.parse(deleted.at))) {
      tally.note("kept", ref, { before, clash: "missing" });
      return null;
    }
    tally.note("removed", ref, { before });
    if (stored.origin !== STARTER && !deleted) tally.losses.count++;
    return removal;
  }

  /** Origins share operators, so none is removed. A deleted one returns only when it is needed. */
  private reviseOperator(published: Content, merged: Revision) {
    const { id, before } = merged;
    if (this.namesakes.has(id)) return null;
    const returns = !merged.content && this.neededOperators.has(id);
    const revision = returns ? { ...merged, content: published, staffFields: "" } : merged;
    if (!altersRecord(revision)) return null;
    const after = revision.content!;
    const finding = { before: before.body && JSON.parse(before.body), after };
    this.tally.note("operators", { type: "operator", id, name: after.name }, finding);
    return revision;
  }

  private async refuseUnknownOperators() {
    const operators = [
      ...(await readRecords(this.db, "operator")),
      ...this.published.operator.values(),
    ];
    const known = new Set(operators.map((operator) => operator.id));
    for (const [operatorId, { type, id }] of this.neededOperators) {
      if (known.has(operatorId)) continue;
      const problem = { path: "operatorId", code: "unknown_operator" } as const;
      throw refusalOf(TYPE_NAMES[type], [problem], id);
    }
  }
}
