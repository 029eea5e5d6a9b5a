import type {
  FileSummary,
  ImportReport,
  ImportSource,
  SheetMapping,
  ZoneMapping,
} from "@kvarter/core";
import { askStaffApi, sendAsStaff } from "./http";

export interface ImportOrder {
  source: ImportSource;
  /** Without one, the server downloads from the publisher. */
  file?: File;
  mapping?: ZoneMapping | SheetMapping;
}

interface Consent {
  /** The fingerprint of the review. */
  apply: string;
  allowRemoval: boolean;
}

/** Only reviews, unless the editor has agreed to a review. */
export function runImport(
  { source, file, mapping }: ImportOrder,
  signal: AbortSignal,
  consent?: Consent,
) {
  return askStaffApi<ImportReport>(`/imports/${source}/${file ? "file" : "publisher"}`, {
    method: "POST",
    body: file,
    signal,
    query: { ...consent, mapping: JSON.stringify(mapping) },
  });
}

export const forgetSource = (id: string) =>
  sendAsStaff(`/saved-sources/${id}`, { method: "DELETE" });

export function summariseFile(body: File) {
  return askStaffApi<FileSummary>("/imports/geojson/properties", { method: "POST", body });
}

export type ExportName = "catalogue.json" | "car-parks.csv" | "car-parks-template.csv";

/** A plain link would not carry the token. */
export async function downloadExport(name: ExportName) {
  const href = URL.createObjectURL(await (await sendAsStaff(`/exports/${name}`)).blob());
  Object.assign(document.createElement("a"), { href, download: `kvarter-${name}` }).click();
  URL.revokeObjectURL(href);
}
