import type { Operator, PrivateCarPark, RuledZone, Zone, ZoneKind } from "../model/catalogue.ts";
import type { Bounds } from "../model/geometry.ts";
import type { ErrorBody } from "../model/wire.ts";
import type { Attention } from "./attention.ts";
import type { RecordRef, UndoObstacle } from "./history-wire.ts";
import type { Problem } from "./problems.ts";

export interface Paging {
  /** From 1. */
  page?: number;
  pageSize?: number;
}

export interface Paged<Row> extends Required<Paging> {
  rows: Row[];
  total: number;
}

export interface Provenance {
  /** Sent back with an edit, which is refused if the record has changed since. */
  updatedAt: string;
  updatedBy: string;
  /** The import that brought the record. Null if staff made it. */
  origin: string | null;
}

export type StaffZone = RuledZone & Provenance;
export type StaffCarPark = PrivateCarPark & Provenance;
export type StaffOperator = Operator & Provenance;

/** Part of the answer to every write. Null if the write changed nothing. */
export interface Undoable {
  changeId: number | null;
}

export interface ZoneFilter {
  /** Every word must be in the name, code, municipality or id. */
  q?: string;
  kind?: ZoneKind;
  municipality?: string;
  operatorId?: string;
  attention?: Attention;
}

export const ZONE_SORTS = ["name", "municipality", "kind", "area", "updatedAt"] as const;

export interface ZoneQuery extends ZoneFilter, Paging {
  sort?: (typeof ZONE_SORTS)[number];
  descending?: boolean;
}

export interface ZoneRow extends Omit<StaffZone, "polygon"> {
  bounds: Bounds;
  attention: Attention[];
}

export interface ZoneSummary {
  total: number;
  attention: Record<Attention, number>;
  municipalities: string[];
}

export interface ZoneOutlines {
  /** Largest first, as many as a map draws with ease. */
  zones: Pick<Zone, "id" | "name" | "kind" | "polygon">[];
  /** How many are in view. */
  total: number;
}

/** A zone that a change of shared rules would reach. */
export interface SharingZone extends Pick<Zone, "id" | "name" | "municipality" | "operatorId"> {
  bounds: Bounds;
  priceYear: number | null;
}

/** The zones that share one set of rules with a price. */
export interface TariffRow extends Pick<RuledZone, "rules"> {
  /** One of them. */
  zoneId: string;
  /** The first five distinct names. */
  names: string[];
  municipalities: string[];
  zones: number;
  /** The oldest among them. */
  priceYear: number | null;
}

export type CarParkQuery = Pick<ZoneFilter, "q" | "operatorId"> & Paging;

export type CarParkPin = Pick<PrivateCarPark, "id" | "name" | "location">;

export interface OperatorUse {
  zones: number;
  carParks: number;
}

export interface OperatorRow extends StaffOperator {
  usedBy: OperatorUse;
}

/** A refusal from a staff route, with its cause as data. */
export interface StaffErrorBody<Current = unknown> extends ErrorBody {
  /** With `invalid`. */
  problems?: Problem[];
  /** With `problems` in an imported catalogue: the record that has them. */
  recordId?: string;
  /** With `conflict` on an edit: who got there first, and the record now (null if deleted). */
  conflict?: { updatedAt: string; updatedBy: string; current: Current | null };
  /** With `in_use`. */
  usedBy?: OperatorUse & { examples: RecordRef[] };
  /** With `conflict` on an undo. */
  obstacle?: UndoObstacle;
}
