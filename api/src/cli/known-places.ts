import { createReadStream } from "node:fs";
import { json } from "node:stream/consumers";
import { PlaceIndex, type Operator, type RuledZone } from "@kvarter/core";
import { catalogueReader, type CatalogueReader } from "../services/catalogue/catalogue-reader.ts";
import { checkedContents } from "../validators/catalogue-file.ts";
import { withDatabase } from "./with-database.ts";

export interface Known {
  placeIndex: PlaceIndex;
  operators: Operator[];
}

async function catalogueIn(file: string): Promise<Known> {
  const parsed = await json(createReadStream(file)).catch((cause: Error) => {
    throw cause instanceof SyntaxError ? new Error(`${file} is not valid JSON.`, { cause }) : cause;
  });
  const contents = checkedContents(parsed);
  const zones = contents.zone.map((zone) => ({ ...zone, updatedAt: "" }));
  return { placeIndex: new PlaceIndex(zones, contents.carPark), operators: contents.operator };
}

/** All of an exported catalogue or, with no file, the zones that are wanted from the database. */
export function knownPlaces(
  file: string | undefined,
  wantedZones: (reader: CatalogueReader) => Promise<RuledZone[]>,
): Promise<Known> {
  if (file) return catalogueIn(file);
  return withDatabase(async (db) => {
    const reader = catalogueReader({ db });
    const placeIndex = new PlaceIndex(await wantedZones(reader), await reader.carParks());
    return { placeIndex, operators: await reader.operators() };
  });
}
