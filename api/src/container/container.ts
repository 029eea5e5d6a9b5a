import { asFunction, asValue, createContainer, type Resolver } from "awilix";
import { pino, type Logger } from "pino";
import { connect, type Db } from "../db/connect.ts";
import { migrate } from "../db/migrate.ts";
import { DOWNLOAD_POLICY } from "../importers/download.ts";
import { backdropLayers } from "../repositories/backdrop-layers.ts";
import { backdrop, type MapSketch } from "../services/backdrop.ts";
import { catalogueEditor } from "../services/catalogue/catalogue-editor.ts";
import { catalogueReader } from "../services/catalogue/catalogue-reader.ts";
import { catalogueSearch } from "../services/catalogue/catalogue-search.ts";
import { catalogueWriter } from "../services/catalogue/catalogue-writer.ts";
import { history } from "../services/catalogue/history.ts";
import { journal } from "../services/catalogue/journal.ts";
import { municipalities } from "../services/catalogue/municipalities.ts";
import { sharedRules } from "../services/catalogue/shared-rules.ts";
import { syncFeed } from "../services/catalogue/sync-feed.ts";
import { importThreads } from "../services/imports/import-threads.ts";
import { lazyImporter } from "../services/imports/lazy-importer.ts";
import { savedSources } from "../services/imports/saved-sources.ts";
import { maintenance } from "../services/maintenance.ts";
import type { Settings } from "../settings.ts";
import { accountRepositories, accountServices } from "./accounts.ts";

const repositories = {
  ...accountRepositories,
  backdropLayers: asFunction(backdropLayers).singleton(),
};

const services = {
  ...accountServices,
  backdrop: asFunction(backdrop)
    .singleton()
    .disposer((map) => map.close()),
  catalogueEditor: asFunction(catalogueEditor).singleton(),
  catalogueReader: asFunction(catalogueReader).singleton(),
  catalogueSearch: asFunction(catalogueSearch).singleton(),
  catalogueWriter: asFunction(catalogueWriter).singleton(),
  history: asFunction(history).singleton(),
  importer: asFunction(lazyImporter).singleton(),
  journal: asFunction(journal).singleton(),
  maintenance: asFunction(maintenance).singleton(),
  savedSources: asFunction(savedSources).singleton(),
  municipalities: asFunction(municipalities).singleton(),
  sharedRules: asFunction(sharedRules).singleton(),
  syncFeed: asFunction(syncFeed).singleton(),
  mapSketch: asValue<MapSketch | null>(null),
  downloadPolicy: asValue(DOWNLOAD_POLICY),
  importThreads: asFunction(importThreads)
    .singleton()
    .disposer((threads) => threads.stop()),
};

type Resolved<Parts> = { [Name in keyof Parts]: Parts[Name] extends Resolver<infer T> ? T : never };

/** All that a controller can ask for by name. The database and its repositories are not among it. */
export interface Services extends Resolved<typeof services> {
  settings: Settings;
  log: Logger;
  now: () => number;
}

/** Everything in the container. */
export interface Dependencies extends Services, Resolved<typeof repositories> {
  db: Db;
}

/** Opens and migrates the database. A composition root passes the parts that it replaces. */
export async function openContainer(settings: Settings, replacements: Partial<Dependencies> = {}) {
  const container = createContainer<Dependencies>({ strict: true });
  container.register({
    settings: asValue(settings),
    now: asValue(() => Date.now()),
    log: asValue(pino({ level: settings.logLevel })),
    db: asFunction(() => connect(settings))
      .singleton()
      .disposer((db) => db.destroy()),
    ...repositories,
    ...services,
  });
  for (const [name, part] of Object.entries(replacements)) container.register(name, asValue(part));
  try {
    await migrate(container.cradle.db);
  } catch (error) {
    await container.dispose();
    throw error;
  }
  return container;
}
