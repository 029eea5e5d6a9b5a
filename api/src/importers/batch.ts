import { checkCarPark, checkOperator, checkZone } from "@kvarter/core";
import type { CarParkDraft, Checked, Operator, ZoneDraft } from "@kvarter/core";
import type { Bounds, ImportReport, PrivateCarPark } from "@kvarter/core";
import { BATCH_ROWS } from "../db/connect.ts";
import { PackedList } from "../packed-list.ts";
import type { Contents } from "../repositories/catalogue/records.ts";
import type { Published } from "../services/catalogue/import-plan.ts";
import { checkedContent, contentOf } from "../validators/catalogue-records.ts";
import { isAbroad, middleOf } from "./abroad.ts";
import { Skip } from "./refusals.ts";

/** What the catalogue holds already, as far as an importer needs to know. */
export interface ExistingRecords {
  origin: string;
  operators: Operator[];
  operatorNamed(name: string | null | undefined): Operator;
  carParks: (PrivateCarPark & { origin: string | null })[];
  deletedCarParks(): Promise<PrivateCarPark[]>;
  /** These car parks as they were before each of staff's edits. */
  formerCarParks(ids: string[]): Promise<PrivateCarPark[]>;
  /** The zones that this origin gave last time. */
  earlierZones(): Promise<EarlierZone[]>;
}

export interface EarlierZone {
  id: string;
  name: string;
  bounds: Bounds;
}

export interface Batch {
  contents: Published;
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

function validOrSkipped<Value>({ value, problems: [problem] }: Checked<Value>, within = "") {
  if (!problem) return value!;
  const abroad = problem.code === "outside_denmark" || problem.code === "axes_swapped";
  const reason = abroad
    ? "outside_denmark"
    : problem.path === "polygon"
      ? "bad_shape"
      : "bad_value";
  throw new Skip(reason, null, { problem: { ...problem, path: within + problem.path } });
}

/** The record that a place is stored as. A bad one is skipped, and the rest of its file goes on. */
export function recordOf(place: Place, id: string): Contents["zone" | "carPark"] {
  const shared = { id, operatorId: place.operator.id };
  validOrSkipped(checkOperator(place.operator), "operator.");
  const draft =
    "zone" in place
      ? validOrSkipped(checkZone({ ...place.zone, ...shared }))
      : validOrSkipped(checkCarPark({ ...place.carPark, ...shared }));
  const { lat, lng } = middleOf(draft);
  if (isAbroad({ lat, lng }))
    throw new Skip("outside_denmark", `${lat.toFixed(4)}, ${lng.toFixed(4)}`);
  return contentOf<"zone" | "carPark">(id, draft);
}

/** The records of a file, as they will be stored. */
export class RecordList {
  readonly contents = {
    zone: new PackedList<Contents["zone"]>(BATCH_ROWS),
    carPark: new PackedList<Contents["carPark"]>(BATCH_ROWS),
    operator: [] as Operator[],
  };
  readonly #ids = new Set<string>();
  readonly #operatorIds = new Set<string>();

  get size() {
    return this.#ids.size;
  }

  add(id: string, place: Place) {
    const record = recordOf(place, id);
    if (this.#ids.has(id)) throw new Skip("repeated_id", id);
    this.#ids.add(id);
    if ("polygon" in record) this.contents.zone.push(record);
    else this.contents.carPark.push(record);
    if (this.#operatorIds.has(record.operatorId)) return;
    this.#operatorIds.add(record.operatorId);
    this.contents.operator.push(checkedContent("operator", place.operator));
  }
}
