import { IMPORT_SOURCES, MAX_UPLOAD_BYTES, type ImportSource } from "@kvarter/core";
import Joi from "joi";
import * as imports from "../controllers/imports.ts";
import { fileSummary, importReport } from "../validators/answers/imports.ts";
import { endpoint, type Call } from "./endpoint.ts";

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

const download = { method: "get", access: "staff" } as const;

export const importEndpoints = [
  endpoint({
    ...upload,
    path: "/staff/imports/:source/file",
    summary: "Review a file, or apply one that was reviewed",
    params: sourceAmong(sources),
    query: Joi.object<imports.ImportQuery>({ apply, mapping }),
    answer: importReport,
    controller: imports.reviewOrApply,
  }),
  endpoint({
    method: "post",
    path: "/staff/imports/:source/publisher",
    summary: "Review the publisher's current data, or apply what was reviewed",
    access: "staff",
    params: sourceAmong(sources.filter((source) => IMPORT_SOURCES[source].downloadable)),
    query: Joi.object<imports.ImportQuery>({ apply }),
    answer: importReport,
    controller: imports.reviewOrApply,
  }),
  endpoint({
    ...upload,
    path: "/staff/imports/geojson/properties",
    summary: "List the properties of a GeoJSON file, with their commonest values",
    answer: fileSummary,
    controller: ({ importThreads }, { body }: Call<Buffer>) => importThreads.run("summary", body),
  }),
  endpoint({
    ...download,
    path: "/staff/exports/catalogue.json",
    summary: "Export the whole catalogue",
    controller: imports.exportCatalogue,
  }),
  endpoint({
    ...download,
    path: "/staff/exports/car-parks.csv",
    summary: "Export the car parks for a spreadsheet",
    controller: imports.exportCarParks,
  }),
  endpoint({
    ...download,
    path: "/staff/exports/car-parks-template.csv",
    summary: "An empty car-park sheet",
    controller: imports.carParkTemplate,
  }),
];
