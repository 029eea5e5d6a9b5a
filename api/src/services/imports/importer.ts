import { hash } from "node:crypto";
import { MAX_LISTED_RECORDS } from "@kvarter/core";
import type { ImportReport, ImportedRecord, Listing, RecordTally } from "@kvarter/core";
import type { Download } from "../../importers/download.ts";
import { shortHash } from "../../importers/names.ts";
import { operatorFinder } from "../../importers/operators.ts";
import { batchOf, layersOf, originOf, type ImportInput } from "../../importers/read-source.ts";
import { fileRefusal } from "../../importers/refusals.ts";
import { SkipList } from "../../importers/skip-list.ts";
import { writeCarParkSheet } from "../../importers/sources/car-park-sheet.ts";
import { readBackdrop } from "../../importers/sources/copenhagen-backdrop.ts";
import type { Settings } from "../../settings.ts";
import type { Backdrop } from "../backdrop.ts";
import type { CatalogueReader } from "../catalogue/catalogue-reader.ts";
import type { CatalogueWriter } from "../catalogue/catalogue-writer.ts";

export interface ImportRequest extends Omit<ImportInput, "download"> {
  actor: string;
  dryRun?: boolean;
  /** The fingerprint of the review that staff agreed to. */
  reviewed?: string;
  onProgress?(message: string): void;
}

interface Needs {
  backdrop: Backdrop;
  catalogueReader: CatalogueReader;
  catalogueWriter: CatalogueWriter;
  downloadPolicy: Download["policy"];
  settings: Settings;
}

type Order = ImportRequest & ImportInput;
type Findings = Omit<ImportReport, "source" | "applied">;

const listing = <Item>(items: Item[]): Listing<Item> => ({
  count: items.length,
  items: items.slice(0, MAX_LISTED_RECORDS),
});
const listingOf = ({ count, records }: RecordTally) => ({ count, items: records });

/** Refuses what differs from the review. The order of records does not count: downloads have none. */
function agreedFingerprint({ file, mapping, reviewed }: ImportRequest, lists: unknown[][]): string {
  const fingerprint = shortHash(
    file ? [hash("sha256", file), mapping] : lists.flat().map(shortHash).sort(),
  );
  if (reviewed === undefined || reviewed === fingerprint) return fingerprint;
  throw fileRefusal(
    "changed_since_review",
    "The data is no longer what was reviewed. Review it again.",
  );
}

async function importPlaces(
  { catalogueReader, catalogueWriter }: Needs,
  request: Order,
): Promise<Findings> {
  const { actor, dryRun } = request;
  const origin = originOf(request);
  const operators = await catalogueReader.operators();
  const { skipped, ...batch } = await batchOf(request, {
    origin,
    operators,
    operatorNamed: operatorFinder(operators),
    carParks: await catalogueReader.carParks(),
    earlierZones: () => catalogueReader.zonesFrom(origin),
  });
  const { zones, rules, privateCarParks } = batch.catalogue;
  const fingerprint = agreedFingerprint(request, [zones, rules, privateCarParks]);
  const outcome = await catalogueWriter.applyImport({ ...batch, origin, actor, dryRun });
  const incomplete = zones.filter((zone) => zone.incomplete);
  return {
    fingerprint,
    changeId: outcome.changeId,
    added: listingOf(outcome.added),
    changed: listingOf(outcome.changed),
    removed: listingOf(outcome.removed),
    kept: listingOf(outcome.kept),
    unchanged: outcome.unchanged,
    skipped,
    incomplete: listing(incomplete.map(({ id, name, gaps = [] }) => ({ id, name, gaps }))),
  };
}

async function importBackdrop({ backdrop }: Needs, request: Order): Promise<Findings> {
  const skips = new SkipList();
  const layers = (await layersOf(request)).map((features) => readBackdrop(features, skips));
  const fingerprint = agreedFingerprint(
    request,
    layers.map(({ shapes }) => shapes),
  );
  const effects: Record<"added" | "changed" | "unchanged", ImportedRecord[]> = {
    added: [],
    changed: [],
    unchanged: [],
  };
  for (const { name, shapes } of layers) {
    const effect = await backdrop.replaceLayer(name, shapes, { dryRun: request.dryRun });
    effects[effect].push({ type: "backdrop", id: name, name });
  }
  return {
    fingerprint,
    changeId: null,
    added: listing(effects.added),
    changed: listing(effects.changed),
    removed: listing([]),
    kept: listing([]),
    unchanged: effects.unchanged.length,
    skipped: skips.groups,
    incomplete: listing([]),
  };
}

export function importer(needs: Needs) {
  const { settings, downloadPolicy } = needs;
  return {
    /** Everything is read and checked before anything is written. */
    async run(request: ImportRequest): Promise<ImportReport> {
      const { source, dryRun, onProgress = () => {} } = request;
      const download = { address: settings.copenhagenWfsUrl, policy: downloadPolicy, onProgress };
      const run = source === "copenhagen-backdrop" ? importBackdrop : importPlaces;
      return { source, applied: !dryRun, ...(await run(needs, { ...request, download })) };
    },

    carParkTemplate: () => writeCarParkSheet(),
  };
}
