import type {
  ChangeAction,
  ChangeEffect,
  ChangeSubject,
  RecordType,
  ZoneKind,
} from "@kvarter/core";

/** Milliseconds since 1970, strictly later for each write. It is also that change's id. */
export type Stamp = number;

/** All that an undo must put back. */
export interface RecordState {
  /** The record as JSON, with its rules. Null once it is removed. */
  body: string | null;
  origin: string | null;
  /** What staff have edited, which imports leave alone. */
  staffFields: string;
}

export interface RecordRow extends RecordState {
  type: RecordType;
  id: string;
  stamp: Stamp;
  /** Its place among the records of one write, so that a sync page can end between them. */
  position: number;
}

/** What staff search and filter by, derived from each zone and car park that exists. */
export interface ListingRow {
  type: RecordType;
  id: string;
  stamp: Stamp;
  origin: string | null;
  name: string;
  sortName: string;
  searchText: string;
  operatorId: string;
  municipality: string | null;
  kind: ZoneKind | null;
  west: number | null;
  south: number | null;
  east: number | null;
  north: number | null;
  area: number | null;
  rulesKey: string | null;
  statesPrice: number | null;
  priceYear: number | null;
  /** Set if it states a price. */
  priceList: string | null;
  /** These three are YYYY-MM-DD. */
  lapsedFrom: string | null;
  lapsedUntil: string | null;
  lastChangeOn: string | null;
  /** One bit for each of `ATTENTIONS`. */
  shortcomings: number | null;
}

export interface ChangeRow extends Record<ChangeEffect, number> {
  id: Stamp;
  actor: string;
  action: ChangeAction;
  origin: string | null;
  subjectType: ChangeSubject["type"];
  subjectId: string;
  subjectName: string;
  searchText: string;
  undoes: Stamp | null;
}

/** The random `mark` tells a change from one that got the same id after a database was wound back. */
export interface MarkedChange {
  id: Stamp;
  mark: number;
}

/** A record, or a layer of the backdrop, as it was before a change. */
export interface ChangeItemRow extends RecordState {
  changeId: Stamp;
  position: number;
  type: ChangeSubject["type"];
  id: string;
  name: string;
  effect: ChangeEffect;
}

export interface CatalogueTables {
  catalogueHead: { catalogueId: string; stamp: Stamp };
  /** `key` joins type and id. Keyed by two columns, PostgreSQL scans the table as it first fills. */
  catalogueRecords: RecordRow & { key: string };
  catalogueListings: ListingRow;
  changes: ChangeRow & MarkedChange;
  changeItems: ChangeItemRow;
}
