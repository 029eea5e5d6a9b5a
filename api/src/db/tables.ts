import type { AccountTables } from "./account-tables.ts";
import type { CatalogueTables } from "./catalogue-tables.ts";

export interface Tables extends CatalogueTables, AccountTables {
  backdropLayers: { name: string; digest: string; geojson: string };
  /** `mapping` is a `ZoneMapping` as JSON. */
  savedSources: { id: string; mapping: string };
}
