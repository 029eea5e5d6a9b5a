import { asFunction } from "awilix";
import { catalogueBrowser } from "../services/catalogue/catalogue-browser.ts";
import { catalogueEditor } from "../services/catalogue/catalogue-editor.ts";
import { catalogueReader } from "../services/catalogue/catalogue-reader.ts";
import { catalogueWriter } from "../services/catalogue/catalogue-writer.ts";
import { history } from "../services/catalogue/history.ts";
import { journal } from "../services/catalogue/journal.ts";
import { sharedRules } from "../services/catalogue/shared-rules.ts";

export const catalogueParts = {
  journal: asFunction(journal).singleton(),
  catalogueReader: asFunction(catalogueReader).singleton(),
  catalogueWriter: asFunction(catalogueWriter).singleton(),
  catalogueBrowser: asFunction(catalogueBrowser).singleton(),
  catalogueEditor: asFunction(catalogueEditor).singleton(),
  sharedRules: asFunction(sharedRules).singleton(),
  history: asFunction(history).singleton(),
};
