import type { Db } from "../db/connect.ts";
import type { Tables } from "../db/tables.ts";

export class BackdropRepository {
  readonly #db: Db;

  constructor({ db }: { db: Db }) {
    this.#db = db;
  }

  digests() {
    return this.#db.selectFrom("backdropLayers").select(["name", "digest"]).execute();
  }

  async geojsonOf(name: string) {
    const layers = this.#db.selectFrom("backdropLayers");
    return (await layers.select("geojson").where("name", "=", name).executeTakeFirst())?.geojson;
  }

  async save(layer: Tables["backdropLayers"]) {
    await this.#db
      .insertInto("backdropLayers")
      .values(layer)
      .onConflict((conflict) => conflict.column("name").doUpdateSet(layer))
      .execute();
  }
}
