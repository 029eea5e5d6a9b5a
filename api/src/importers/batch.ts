import { checkCarPark, checkOperator, checkZone, rulesOwnedBy } from "@kvarter/core";
import type { CarParkDraft, Catalogue, Checked, Operator, ZoneDraft } from "@kvarter/core";
import type { Bounds, ImportReport, PrivateCarPark } from "@kvarter/core";
import { isAbroad, middleOf } from "./abroad.ts";
import { Skip } from "./refusals.ts";

/** What the catalogue holds already, as far as an importer needs to know. */
export interface ExistingRecords {
  origin: string;
  operators: Operator[];
  operatorNamed(name: string | null | undefined): Operator;
  carParks: (PrivateCarPark & { origin: string | null })[];
  deletedCarParks(): Promise<PrivateCarPark[]>;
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
  /** What else the review says about the file. */
  remarks?: Partial<Pick<ImportReport, "unread" | "columns" | "renamed">>;
}

/** What an importer makes of one feature or row. */
export type Place = { operator: Operator } & (
  { zone: Omit<ZoneDraft, "operatorId"> } | { carPark: Omit<CarParkDraft, "operatorId"> }
);

function skipUnlessValid({ problems: [problem] }: Checked<unknown>, within = "") {
  if (!problem) return;
  const abroad = problem.code === "outside_denmark" || problem.code === "axes_swapped";
  const reason = abroad
    ? "outside_denmark"
    : problem.path === "polygon"
      ? "bad_shape"
      : "bad_value";
  throw new Skip(reason, null, { problem: { ...problem, path: within + problem.path } });
}

/** The catalogue would refuse a whole batch for one bad record, so each is checked as it is read. */
export function checkPlace(place: Place, id?: string) {
  const shared = { id, operatorId: place.operator.id };
  skipUnlessValid(checkOperator(place.operator), "operator.");
  skipUnlessValid(
    "zone" in place
      ? checkZone({ ...place.zone, ...shared })
      : checkCarPark({ ...place.carPark, ...shared }),
  );
  const { lat, lng } = middleOf("zone" in place ? place.zone : place.carPark);
  if (isAbroad({ lat, lng }))
    throw new Skip("outside_denmark", `${lat.toFixed(4)}, ${lng.toFixed(4)}`);
}

export function catalogueOf(places: Iterable<[id: string, place: Place]>): Catalogue {
  const operators = new Map<string, Operator>();
  const catalogue: Catalogue = { zones: [], rules: [], operators: [], privateCarParks: [] };
  for (const [id, place] of places) {
    const operatorId = place.operator.id;
    operators.set(operatorId, place.operator);
    if ("zone" in place) {
      const { rules, ...zone } = place.zone;
      // The catalogue stamps a zone when it stores it.
      catalogue.zones.push({ ...zone, id, operatorId, updatedAt: "" });
      catalogue.rules.push(...rulesOwnedBy(id, rules));
    } else {
      const rules = rulesOwnedBy(id, place.carPark.rules).map((rule, at) => ({
        ...rule,
        ...place.carPark.rules[at],
      }));
      catalogue.privateCarParks.push({ ...place.carPark, id, operatorId, rules });
    }
  }
  return { ...catalogue, operators: [...operators.values()] };
}
