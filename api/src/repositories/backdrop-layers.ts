import type { Db } from "../db/connect.ts";
import type { Tables } from "../db/tables.ts";

export type BackdropLayers = ReturnType<typeof backdropLayers>;

export function backdropLayers({ db }: { db: Db }) {
  const layers = db.selectFrom("backdropLayers");
  return {
    digests: () => layers.select(["name", "digest"]).execute(),

    geojsonOf: async (name: string) =>
      (await layers.select("geojson").where("name", "=", name).executeTakeFirst())?.geojson,

    save: (layer: Tables["backdropLayers"]) =>
      db
        .insertInto("backdropLayers")
        .values(layer)
        .onConflict((conflict) => conflict.column("name").doUpdateSet(layer))
        .execute(),
  };
}
