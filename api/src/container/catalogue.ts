import { asFunction } from "awilix";
import { createCatalogueBrowser } from "../services/catalogue/catalogue-browser.ts";
import { createCatalogueEditor } from "../services/catalogue/catalogue-editor.ts";
import { createCatalogueReader } from "../services/catalogue/catalogue-reader.ts";
import { createCatalogueWriter } from "../services/catalogue/catalogue-writer.ts";
import { createHistory } from "../services/catalogue/history.ts";
import { createJournal } from "../services/catalogue/journal.ts";
import { createSharedRules } from "../services/catalogue/shared-rules.ts";

export const catalogueParts = {
  journal: asFunction(createJournal).singleton(),
  catalogueReader: asFunction(createCatalogueReader).singleton(),
  catalogueWriter: asFunction(createCatalogueWriter).singleton(),
  catalogueBrowser: asFunction(createCatalogueBrowser).singleton(),
  catalogueEditor: asFunction(createCatalogueEditor).singleton(),
  sharedRules: asFunction(createSharedRules).singleton(),
  history: asFunction(createHistory).singleton(),
};
