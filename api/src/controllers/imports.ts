import type { ImportSource } from "@kvarter/core";
import type { Cradle } from "../container/container.ts";
import { writeCarParkSheet } from "../importers/sources/car-park-sheet.ts";
import type { Call } from "../routers/endpoint.ts";
import { checkedMapping } from "../validators/zone-mapping.ts";

export interface ImportQuery {
  apply?: string;
  mapping?: string;
}

export function reviewOrApply(
  { importThreads }: Cradle,
  { params, query, body, user }: Call<Buffer | undefined, ImportQuery, { source: ImportSource }>,
) {
  return importThreads.run("import", {
    source: params.source,
    file: body,
    mapping: query.mapping ? checkedMapping(query.mapping) : undefined,
    actor: user.email,
    dryRun: !query.apply,
    reviewed: query.apply,
  });
}

export async function exportCatalogue({ importThreads }: Cradle) {
  const json = await importThreads.run("catalogueExport");
  return new File([json], "catalogue.json", { type: "application/json" });
}

export async function exportCarParks({ importThreads }: Cradle) {
  const sheet = await importThreads.run("carParkExport");
  return new File([sheet], "car-parks.csv", { type: "text/csv" });
}

export function carParkTemplate() {
  return new File([writeCarParkSheet()], "car-parks-template.csv", { type: "text/csv" });
}
