import { hash } from "node:crypto";
import { MAX_LISTED_RECORDS } from "@kvarter/core";
import type { ImportReport, ImportedRecord, Listing, RecordTally } from "@kvarter/core";
import { shortHash } from "../../importers/names.ts";
import { operatorFinder } from "../../importers/operators.ts";
import { fileRefusal } from "../../importers/refusals.ts";
import { SkipList } from "../../importers/skip-list.ts";
import { readBackdrop } from "../../importers/sources/copenhagen-backdrop.ts";
import type { BackdropService } from "../backdrop-service.ts";
import type { createCatalogueReader } from "../catalogue/catalogue-reader.ts";
import type { createCatalogueWriter } from "../catalogue/catalogue-writer.ts";
import { originOf, type ImportInput, type createImportReader } from "./import-reader.ts";

export interface ImportRequest extends ImportInput {
  actor: string;
  dryRun?: boolean;
  /** The fingerprint of the review that staff agreed to. */
  reviewed?: string;
}

interface Parts {
  importReader: ReturnType<typeof createImportReader>;
  catalogueReader: ReturnType<typeof createCatalogueReader>;
  catalogueWriter: ReturnType<typeof createCatalogueWriter>;
  backdropService: BackdropService;
}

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

export function createImportService({
  importReader,
  catalogueReader,
  catalogueWriter,
  backdropService,
}: Parts) {
  async function importPlaces(request: ImportRequest): Promise<Findings> {
    const { actor, dryRun } = request;
    const origin = originOf(request);
    const operators = await catalogueReader.operators();
    const { skipped, ...batch } = await importReader.batchOf(request, {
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

  async function importBackdrop(request: ImportRequest): Promise<Findings> {
    const skips = new SkipList();
    const layers = (await importReader.layersOf(request)).map((features) =>
      readBackdrop(features, skips),
    );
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
      const effect = await backdropService.replaceLayer(name, shapes, { dryRun: request.dryRun });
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

  return {
    /** Everything is read and checked before anything is written. */
    async run(request: ImportRequest): Promise<ImportReport> {
      const { source, dryRun } = request;
      const findings = await (source === "copenhagen-backdrop" ? importBackdrop : importPlaces)(
        request,
      );
      return { source, applied: !dryRun, ...findings };
    },
  };
}
