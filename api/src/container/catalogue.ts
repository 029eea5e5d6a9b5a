import { asFunction } from "awilix";
import { createCatalogueReader } from "../services/catalogue/catalogue-reader.ts";
import { createCatalogueWriter } from "../services/catalogue/catalogue-writer.ts";
import { createJournal } from "../services/catalogue/journal.ts";

export const catalogueParts = {
  journal: asFunction(createJournal).singleton(),
  catalogueReader: asFunction(createCatalogueReader).singleton(),
  catalogueWriter: asFunction(createCatalogueWriter).singleton(),
};
