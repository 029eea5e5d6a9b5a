import { asFunction, asValue, createContainer, type Resolver } from "awilix";
import { pino, type Logger } from "pino";
import { connect, type Db } from "../db/connect.ts";
import { migrate } from "../db/migrate.ts";
import type { Settings } from "../settings.ts";
import { accountParts } from "./accounts.ts";
import { backdropParts } from "./backdrop.ts";
import { catalogueParts } from "./catalogue.ts";
import { importParts } from "./imports.ts";

type Resolved<Parts> = { [Name in keyof Parts]: Parts[Name] extends Resolver<infer T> ? T : never };

/** Everything that a service or controller can ask for by name. */
export interface Cradle extends Resolved<
  typeof catalogueParts & typeof importParts & typeof accountParts & typeof backdropParts
> {
  settings: Settings;
  db: Db;
  log: Logger;
  now: () => number;
}

/** Opens and migrates the database. A composition root passes the parts that it replaces. */
export async function openContainer(settings: Settings, replacements: Partial<Cradle> = {}) {
  const container = createContainer<Cradle>({ strict: true });
  container.register({
    settings: asValue(settings),
    now: asValue(() => Date.now()),
    log: asValue(pino({ level: settings.logLevel })),
    db: asFunction(() => connect(settings))
      .singleton()
      .disposer((db) => db.destroy()),
    ...catalogueParts,
    ...importParts,
    ...accountParts,
    ...backdropParts,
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
