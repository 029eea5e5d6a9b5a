import type { Bounds, Catalogue, ImportReport, Operator, PrivateCarPark } from "@kvarter/core";

/** What the catalogue holds already, as far as an importer needs to know. */
export interface Known {
  origin: string;
  operators: Operator[];
  operatorNamed(name: string | null | undefined): Operator;
  carParks: (PrivateCarPark & { origin: string | null })[];
  /** The zones that this origin gave last time. */
  earlierZones(): Promise<EarlierZone[]>;
}

export interface EarlierZone {
  id: string;
  name: string;
  bounds: Bounds;
}

export interface Batch {
  catalogue: Catalogue;
  skipped: ImportReport["skipped"];
  /** The records of features that could not be read this time. */
  retain: string[];
}
