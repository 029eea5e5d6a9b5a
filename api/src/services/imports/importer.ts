import { MAX_LISTED_RECORDS, isUnconfirmed } from "@kvarter/core";
import type { ImportReport, Listing } from "@kvarter/core";
import { sortBy, uniqBy } from "es-toolkit/array";
import type { ExistingRecords } from "../../importers/batch.ts";
import type { Download } from "../../importers/download.ts";
import { operatorFinder } from "../../importers/operators.ts";
import { batchOf, layersOf, originOf, type ImportInput } from "../../importers/read-source.ts";
import { fileRefusal } from "../../importers/refusals.ts";
import { removalWarning } from "../../importers/report-words.ts";
import { SkipList } from "../../importers/skip-list.ts";
import { readBackdrop } from "../../importers/sources/copenhagen-backdrop.ts";
import { readBorders } from "../../importers/sources/municipalities.ts";
import { BORDERS_LAYER } from "../../municipalities/borders.ts";
import type { Contents } from "../../repositories/catalogue/records.ts";
import type { Settings } from "../../settings.ts";
import { layerText } from "../backdrop.ts";
import type { CatalogueReader } from "../catalogue/catalogue-reader.ts";
import type { CatalogueWriter, ImportTerms } from "../catalogue/catalogue-writer.ts";
import type { Municipalities } from "../catalogue/municipalities.ts";
import type { SavedSources } from "./saved-sources.ts";

export interface ImportRequest extends Omit<ImportInput, "download"> {
  actor: string;
  dryRun?: boolean;
  /** The fingerprint of the review that staff agreed to. */
  reviewed?: string;
  /** Lets it remove over a fifth of what the source gave before. */
  allowRemoval?: boolean;
  onProgress?(message: string): void;
  /** Cancels the download. */
  signal?: AbortSignal;
}

export interface Needs {
  catalogueReader: CatalogueReader;
  catalogueWriter: CatalogueWriter;
  downloadPolicy: Download["policy"];
  municipalities: Municipalities;
  savedSources: SavedSources;
  settings: Settings;
}

type Order = ImportRequest & ImportInput;

const listing = <Item>(items: Item[]): Listing<Item> => ({
  count: items.length,
  items: items.slice(0, MAX_LISTED_RECORDS),
});

const NO_REMARKS = { incomplete: listing([]), unread: [], columns: [], renamed: listing([]) };

function termsOf(order: Order): ImportTerms {
  const { actor, dryRun, reviewed, allowRemoval } = order;
  const origin = originOf(order);
  return {
    origin,
    actor,
    dryRun,
    approve({ fingerprint, largeRemoval }) {
      if (reviewed !== undefined && reviewed !== fingerprint) {
        const message = "The data or the catalogue has changed since the review. Review it again.";
        throw fileRefusal("changed_since_review", message);
      }
      if (largeRemoval && !allowRemoval) {
        throw fileRefusal("large_removal", removalWarning(origin, largeRemoval));
      }
    },
  };
}

/** Every unconfirmed place is incomplete, so only those with words that were not understood count. */
const needsALook = (place: Contents["zone" | "carPark"]) =>
  isUnconfirmed(place)
    ? place.gaps?.some(({ text }) => text)
    : "incomplete" in place && place.incomplete;

async function existingRecords(reader: CatalogueReader, origin: string): Promise<ExistingRecords> {
  const operators = await reader.operators();
  return {
    origin,
    operators,
    operatorNamed: operatorFinder(operators, await reader.operatorNames()),
    carParks: await reader.carParks(),
    formerCarParks: reader.formerCarParks,
    deletedCarParks: reader.deletedCarParks,
    earlierZones: () => reader.zonesFrom(origin),
  };
}

async function importPlaces({ catalogueReader, catalogueWriter }: Needs, order: Order) {
  const terms = termsOf(order);
  const { skipped, remarks, ...batch } = await batchOf(order, () =>
    existingRecords(catalogueReader, terms.origin),
  );
  const outcome = await catalogueWriter.importContents({ ...batch, ...terms });
  const { zone, carPark } = batch.contents;
  const incomplete = [...zone.values().filter(needsALook), ...carPark.values().filter(needsALook)];
  return {
    ...outcome,
    ...remarks,
    skipped,
    incomplete: listing(incomplete.map(({ id, name, gaps = [] }) => ({ id, name, gaps }))),
  };
}

async function importBackdrop({ catalogueWriter }: Needs, order: Order) {
  const skips = new SkipList();
  const layers = (await layersOf(order)).map((features) => {
    const { name, shapes } = readBackdrop(features, skips);
    return { name, geojson: layerText(shapes) };
  });
  return { ...(await catalogueWriter.importLayers(termsOf(order), layers)), skipped: skips.groups };
}

/** A municipality that the file lacks keeps the border that it has. */
async function importBorders({ catalogueWriter, municipalities }: Needs, order: Order) {
  const skips = new SkipList();
  const given = readBorders((await layersOf(order)).flat(), skips);
  const borders = uniqBy([...given, ...(await municipalities.borders())], ({ name }) => name);
  const geojson = layerText(
    sortBy(borders, ["name"]).map(({ name, polygon }) => ({
      properties: { name },
      geometry: polygon,
    })),
  );
  const layers = [{ name: BORDERS_LAYER, geojson }];
  return { ...(await catalogueWriter.importLayers(termsOf(order), layers)), skipped: skips.groups };
}

const LAYER_IMPORTS = new Map([
  ["copenhagen-backdrop", importBackdrop],
  ["municipalities", importBorders],
]);

/** Everything is read and checked before anything is written. */
export async function runImport(needs: Needs, request: ImportRequest): Promise<ImportReport> {
  const { settings, downloadPolicy, savedSources } = needs;
  const { source, dryRun, mapping, signal, onProgress = () => {} } = request;
  const download = {
    address: settings.copenhagenWfsUrl,
    policy: downloadPolicy,
    onProgress,
    signal,
  };
  const run = LAYER_IMPORTS.get(source) ?? importPlaces;
  const findings = await run(needs, { ...request, download });
  if (source === "geojson" && !dryRun) await savedSources.save(mapping!);
  return { source, applied: !dryRun, ...NO_REMARKS, ...findings };
}
