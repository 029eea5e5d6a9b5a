import { isFlaw } from "@kvarter/core";
import type { Sequence } from "../packed-list.ts";
import { RecordList, recordOf, type Batch, type ExistingRecords, type Place } from "./batch.ts";
import type { Feature } from "./files/feature.ts";
import { Skip, fileRefusal } from "./refusals.ts";
import { carParkMatcher, idsByPlace } from "./same-place.ts";
import { matchRows } from "./same-row.ts";
import { SkipList } from "./skip-list.ts";

/** All that is particular to one publisher's GeoJSON. */
export interface Layer {
  /** Completes "The file is not …". */
  title: string;
  idPrefix: string;
  /** Whether its zones take the place of the town's approximate outlines. */
  replacesStarter?: boolean;
  recognises(feature: Feature): boolean;
  nameOf(feature: Feature): string | null;
  /** The publisher's own id. Zones that have none are known by their shape. */
  idOf?(feature: Feature): string;
  /** Its ids may be row numbers that change with each file, so the place has to agree. */
  renumbers?: boolean;
  /** Throws a `Skip` to leave the feature out. */
  read(feature: Feature, known: ExistingRecords): Place;
}

/** A place whose id depends on the rest of the file. */
type Unsettled<Kind> = Extract<Place, Kind> & { number: number; id?: string };

export async function readLayer(
  layer: Layer,
  features: Sequence<Feature>,
  known: ExistingRecords,
): Promise<Batch> {
  if (!features.values().some(layer.recognises)) {
    throw fileRefusal("wrong_layer", `The file is not ${layer.title}.`);
  }
  const knownElsewhere = carParkMatcher(
    known.carParks.filter(({ origin }) => origin !== known.origin),
  );
  // What the source gave before stays its own, whatever has been added beside it since.
  const stored = new Set<unknown>(known.carParks.map(({ id }) => id));
  const own = known.carParks.filter(({ origin }) => origin === known.origin);
  const knownAsOwn = carParkMatcher(own);
  const skips = new SkipList();
  const places = new RecordList();
  const zones: Unsettled<{ zone: unknown }>[] = [];
  const carParks: Unsettled<{ carPark: unknown }>[] = [];
  const unsettledIds = new Set<unknown>();
  const flawed: { id?: string; name: string | null }[] = [];

  features.values().forEach((feature, index) => {
    const name = layer.nameOf(feature);
    let id: string | undefined;
    const reason = skips.attempt(index + 1, name, () => {
      id = layer.idOf && `${layer.idPrefix}-${layer.idOf(feature)}`;
      const place = layer.read(feature, known);
      const firmId = !layer.renumbers && id;
      // Its id is not known yet, but a flaw must be counted at its place in the file.
      if (!firmId) recordOf(place, id ?? "unknown");
      const carPark = "carPark" in place && { ...place.carPark, operatorId: place.operator.id };
      const isOwn = carPark && (stored.has(id) || (!firmId && knownAsOwn(carPark)));
      const double = carPark && !isOwn && knownElsewhere(carPark);
      if (double) throw new Skip("already_known", double.name);
      if (firmId) return places.add(firmId, place);
      if (id && unsettledIds.has(id)) throw new Skip("repeated_id", id);
      unsettledIds.add(id);
      if ("zone" in place) zones.push({ ...place, id, number: index + 1 });
      else carParks.push({ ...place, id, number: index + 1 });
    });
    if (reason && isFlaw(reason)) flawed.push({ id, name });
  });
  const sightings = carParks.map(({ carPark, id }) => ({ ...carPark, id }));
  const former = await known.formerCarParks(carParks.flatMap(({ id }) => id ?? []));
  matchRows(sightings, own, [], former).forEach(({ id }, at) => {
    const place = carParks[at]!;
    skips.attempt(place.number, place.carPark.name, () => places.add(id, place));
  });
  const allKnown = skips.groups.some(({ reason }) => reason === "already_known");
  if (places.size + zones.length === 0 && !allKnown) throw skips.nothingUsable("feature");

  const unidentified = new Set(flawed.filter(({ id }) => !id).map(({ name }) => name));
  const earlier = zones.length + unidentified.size > 0 ? await known.earlierZones() : [];
  const ids = idsByPlace(
    layer.idPrefix,
    zones.map(({ zone, id }) => ({ ...zone, id })),
    earlier,
  );
  ids.forEach((id, at) => places.add(id, zones[at]!));

  // A flawed feature with no id may have been any earlier record of its name.
  const suspects = [...earlier, ...known.carParks].filter(
    ({ name }) => unidentified.has(name) || unidentified.has(null),
  );
  const retain = [...flawed, ...suspects].flatMap(({ id }) => id ?? []);
  return { contents: places.contents, skipped: skips.groups, retain };
}
