// A phone stores records as they came and judges them each time that it reads them, so an updated
// app understands what it already has. What it understands is what the schemas declare.
import type { PrivateCarPark, RuledZone } from "../model/catalogue.ts";
import { carParkSchema, zoneSchema } from "../schemas/catalogue.ts";
import { ruleSchema } from "../schemas/rule.ts";
import type { RuleSet } from "../timeline/terms.ts";
import type { Synced } from "./format.ts";
import { knownFieldsOf, isKnown } from "./known-shape.ts";
import { strictestCarPark, strictestZone, type KnownRecord } from "./strictest-reading.ts";

/** To overlook part of a source never asks less of a driver, so anything may be added to it. */
const SHARED: KnownRecord = { source: true, rules: knownFieldsOf(ruleSchema) };
const ZONE: KnownRecord = { ...knownFieldsOf(zoneSchema), ...SHARED };
const CAR_PARK: KnownRecord = { ...knownFieldsOf(carParkSchema), ...SHARED };

type Judged<Item> = Item & Pick<RuleSet, "needsUpdate">;

export function readSyncedZone(synced: Synced<RuledZone>): Judged<RuledZone> {
  const zone = synced.original ? { ...synced.original, polygon: synced.polygon } : synced;
  return isKnown(zone, ZONE) ? zone : { ...strictestZone(zone, ZONE), needsUpdate: true };
}

export function readSyncedCarPark(synced: Synced<PrivateCarPark>): Judged<PrivateCarPark> {
  const carPark = synced.original ?? synced;
  if (isKnown(carPark, CAR_PARK)) return carPark;
  return { ...strictestCarPark(carPark, CAR_PARK), needsUpdate: true };
}
