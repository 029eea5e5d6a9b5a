import {
  IMPORT_SOURCES,
  IMPORT_SOURCE_NAMES,
  MAX_UPLOAD_BYTES,
  type ImportSource,
} from "@kvarter/core";
import * as wire from "@kvarter/core/wire";
import Joi from "joi";
import type { Services } from "../container/container.ts";
import { checkedMapping } from "../validators/zone-mapping.ts";
import { controller, type Call } from "./controller.ts";

interface ImportQuery {
  apply?: string;
  mapping?: string;
}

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

const upload = { upload: true, maxBodyBytes: MAX_UPLOAD_BYTES };

function reviewOrApply(
  { importThreads }: Services,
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

export const fromFile = controller({
  summary: "Review a file, or apply one that was reviewed",
  ...upload,
  params: sourceAmong(IMPORT_SOURCE_NAMES),
  query: Joi.object<ImportQuery>({ apply, mapping }),
  answer: wire.importReportSchema,
  handle: reviewOrApply,
});

export const fromPublisher = controller({
  summary: "Review the publisher's current data, or apply what was reviewed",
  params: sourceAmong(IMPORT_SOURCE_NAMES.filter((source) => IMPORT_SOURCES[source].downloadable)),
  query: Joi.object<ImportQuery>({ apply }),
  answer: wire.importReportSchema,
  handle: reviewOrApply,
});

export const fileProperties = controller({
  summary: "List the properties of a GeoJSON file, with their commonest values",
  ...upload,
  answer: wire.fileSummarySchema,
  handle: ({ importThreads }, { body }: Call<Buffer>) => importThreads.run("summary", body),
});

export const exportCatalogue = controller({
  summary: "Export the whole catalogue",
  async handle({ importThreads }) {
    const json = await importThreads.run("catalogueExport");
    return new File([json], "catalogue.json", { type: "application/json" });
  },
});

export const exportCarParks = controller({
  summary: "Export the car parks for a spreadsheet",
  async handle({ importThreads }) {
    const sheet = await importThreads.run("carParkExport");
    return new File([sheet], "car-parks.csv", { type: "text/csv" });
  },
});

export const carParkTemplate = controller({
  summary: "An empty car-park sheet",
  handle: ({ importer }) =>
    new File([importer.carParkTemplate()], "car-parks-template.csv", { type: "text/csv" }),
});
