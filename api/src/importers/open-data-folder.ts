import { existsSync } from "node:fs";
import path from "node:path";
import type { ImportReport, ImportSource } from "@kvarter/core";
import type { Services } from "../container/container.ts";
import { Refusal } from "../errors.ts";
import { fileAt } from "./files/on-disk.ts";
import { reportTotals } from "./report-words.ts";

/** Of two files for one source, the first that is there is taken. */
const FILES: [ImportSource, ...string[]][] = [
  // First, so that each place is written once, with its municipality.
  ["municipalities", "municipalities.geojson"],
  ["copenhagen-zones", "copenhagen/zones.geojson"],
  ["copenhagen-kerbs", "copenhagen/kerbs.geojson"],
  ["copenhagen-car-parks", "copenhagen/car-parks.geojson"],
  ["frederiksberg", "frederiksberg/zones.geojson"],
  ["aarhus", "aarhus/zones.geojson"],
  ["vejle", "vejle/zones.geojson"],
  ["osm", "osm/denmark.osm.pbf", "osm/car-parks.geojson"],
  ["copenhagen-backdrop", "backdrop/blocks.geojson"],
  ["copenhagen-backdrop", "backdrop/water.geojson"],
  ["copenhagen-backdrop", "backdrop/parks.geojson"],
  ["copenhagen-backdrop", "backdrop/districts.geojson"],
];

/** Imports whichever known files are there. One that is refused is named, and the rest go on. */
export async function importOpenDataFolder(
  { importer }: Services,
  folder: string,
  onProgress: (message: string) => void = () => {},
): Promise<ImportReport[]> {
  const reports: ImportReport[] = [];
  for (const [source, ...names] of FILES) {
    const name = names.find((it) => existsSync(path.join(folder, it)));
    if (!name) continue;
    try {
      const file = await fileAt(path.join(folder, name), source);
      reports.push(await importer.run({ source, ...file, actor: "open data" }));
      onProgress(`${name}: ${reportTotals(reports.at(-1)!)}`);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      onProgress(`${name} was not imported. ${error.message}`);
    }
  }
  return reports;
}
