import {
  IMPORT_SOURCES,
  IMPORT_SOURCE_NAMES,
  MAX_UPLOAD_BYTES,
  type ImportSource,
} from "@kvarter/core";
import * as wire from "@kvarter/core/wire";
import Joi from "joi";
import * as v from "valibot";
import type { Services } from "../container/container.ts";
import { checkedMapping } from "../validators/import-mapping.ts";
import { controller, type Call } from "./controller.ts";

interface ImportQuery {
  apply?: string;
  allowRemoval?: boolean;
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
const allowRemoval = Joi.boolean().description(
  "Lets it remove over a fifth of what the source gave before",
);
const mapping = Joi.string().description(
  "As JSON: for the source geojson, which properties to read; for car-parks, which columns",
);

const upload = { upload: true, maxBodyBytes: MAX_UPLOAD_BYTES };

function reviewOrApply(
  { importThreads }: Services,
  call: Call<Buffer | undefined, ImportQuery, { source: ImportSource }>,
) {
  const { params, query, body, user } = call;
  const request = {
    source: params.source,
    file: body,
    ...checkedMapping(params.source, query.mapping),
    actor: user.email,
    dryRun: !query.apply,
    reviewed: query.apply,
    allowRemoval: query.allowRemoval,
  };
  return importThreads.run("import", request, call.hangUp?.());
}

export const fromFile = controller({
  summary: "Review a file, or apply one that was reviewed",
  ...upload,
  params: sourceAmong(IMPORT_SOURCE_NAMES),
  query: Joi.object<ImportQuery>({ apply, allowRemoval, mapping }),
  answer: wire.importReportSchema,
  handle: reviewOrApply,
});

export const fromPublisher = controller({
  summary: "Review the publisher's current data, or apply what was reviewed",
  params: sourceAmong(IMPORT_SOURCE_NAMES.filter((source) => IMPORT_SOURCES[source].downloadable)),
  query: Joi.object<ImportQuery>({ apply, allowRemoval }),
  answer: wire.importReportSchema,
  handle: reviewOrApply,
});

export const fileProperties = controller({
  summary: "List the properties of a GeoJSON file, with their commonest values",
  ...upload,
  answer: wire.fileSummarySchema,
  handle: ({ importThreads }, { body }: Call<Buffer>) => importThreads.run("summary", body),
});

export const savedSources = controller({
  summary: "List the towns' mappings, as they were last applied",
  answer: v.array(wire.savedSourceSchema),
  handle: ({ savedSources }) => savedSources.list(),
});

export const forgetSource = controller({
  summary: "Forget a town's mapping, and list the others. What it imported stays",
  params: Joi.object<{ id: string }>({
    id: Joi.string()
      .pattern(/^[\w-]{1,80}$/)
      .required(),
  }),
  answer: v.array(wire.savedSourceSchema),
  handle: ({ savedSources }, { params }) => savedSources.forget(params.id),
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
  handle: async ({ importer }) =>
    new File([await importer.carParkTemplate()], "car-parks-template.csv", { type: "text/csv" }),
});
