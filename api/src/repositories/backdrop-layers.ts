import { hash } from "node:crypto";
import type { Db } from "../db/connect.ts";

export const digestOf = (geojson: string) => hash("sha256", geojson).slice(0, 16);

/** The statement that stores a layer of the backdrop. Null removes it. */
export function savingLayer(db: Db, name: string, geojson: string | null) {
  if (geojson === null) return db.deleteFrom("backdropLayers").where("name", "=", name);
  const layer = { name, geojson, digest: digestOf(geojson) };
  return db
    .insertInto("backdropLayers")
    .values(layer)
    .onConflict((conflict) => conflict.column("name").doUpdateSet(layer));
}

export type BackdropLayers = ReturnType<typeof backdropLayers>;

export function backdropLayers({ db }: { db: Db }) {
  const layers = db.selectFrom("backdropLayers");
  return {
    digests: () => layers.select(["name", "digest"]).execute(),

    geojsonOf: async (name: string) =>
      (await layers.select("geojson").where("name", "=", name).executeTakeFirst())?.geojson,
  };
}
