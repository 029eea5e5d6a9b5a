import { IMPORT_SOURCES, MAX_UPLOAD_BYTES, type ImportSource } from "@kvarter/core";
import Joi from "joi";
import type { Cradle } from "../container/container.ts";
import { writeCarParkSheet } from "../importers/sources/car-park-sheet.ts";
import { checkedMapping } from "../validators/zone-mapping.ts";
import { endpoint, type Call } from "./endpoint.ts";

interface ImportQuery {
  apply?: string;
  mapping?: string;
}

const sources = Object.keys(IMPORT_SOURCES) as ImportSource[];
const sourceAmong = (names: ImportSource[]) =>
  Joi.object<{ source: ImportSource }>({
    source: Joi.string()
      .valid(...names)
      .required(),
  });

const apply = Joi.string()
  .hex()
  .max(64)
  .description("The fingerprint of a review. Without it, nothing is changed");
const mapping = Joi.string().description(
  "For the source geojson: which properties to read, as JSON",
);

const upload = {
  method: "post",
  access: "staff",
  upload: true,
  maxBodyBytes: MAX_UPLOAD_BYTES,
} as const;

function reviewOrApply(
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

function download(
  name: string,
  summary: string,
  content: (cradle: Cradle) => Promise<Blob | string>,
) {
  const type = name.endsWith(".csv") ? "text/csv" : "application/json";
  return endpoint({
    method: "get",
    path: `/staff/exports/${name}`,
    summary,
    access: "staff",
    controller: async (cradle) => new File([await content(cradle)], name, { type }),
  });
}

export const importEndpoints = [
  endpoint({
    ...upload,
    path: "/staff/imports/:source/file",
    summary: "Review a file, or apply one that was reviewed",
    params: sourceAmong(sources),
    query: Joi.object<ImportQuery>({ apply, mapping }),
    controller: reviewOrApply,
  }),
  endpoint({
    method: "post",
    path: "/staff/imports/:source/publisher",
    summary: "Review the publisher's current data, or apply what was reviewed",
    access: "staff",
    params: sourceAmong(sources.filter((source) => IMPORT_SOURCES[source].downloadable)),
    query: Joi.object<ImportQuery>({ apply }),
    controller: reviewOrApply,
  }),
  endpoint({
    ...upload,
    path: "/staff/imports/geojson/properties",
    summary: "List the properties of a GeoJSON file, with their commonest values",
    controller: ({ importThreads }, { body }: Call<Buffer>) => importThreads.run("summary", body),
  }),
  download("catalogue.json", "Export the whole catalogue", ({ importThreads }) =>
    importThreads.run("catalogueExport"),
  ),
  download("car-parks.csv", "Export the car parks for a spreadsheet", ({ importThreads }) =>
    importThreads.run("carParkExport"),
  ),
  download("car-parks-template.csv", "An empty car-park sheet", async () => writeCarParkSheet()),
];
