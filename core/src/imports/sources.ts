/** What can be imported: the kind of file that each takes, and whether its publisher can be asked. */
export const IMPORT_SOURCES = {
  "copenhagen-zones": { format: "geojson", downloadable: true },
  "copenhagen-kerbs": { format: "geojson", downloadable: true },
  "copenhagen-car-parks": { format: "geojson", downloadable: true },
  "copenhagen-backdrop": { format: "geojson", downloadable: true },
  frederiksberg: { format: "geojson", downloadable: false },
  aarhus: { format: "geojson", downloadable: false },
  vejle: { format: "geojson", downloadable: false },
  osm: { format: "osm", downloadable: false },
  municipalities: { format: "geojson", downloadable: false },
  /** Any publisher's zones, read through a `ZoneMapping`. */
  geojson: { format: "geojson", downloadable: false },
  "car-parks": { format: "csv", downloadable: false },
  catalogue: { format: "json", downloadable: false },
} as const;

export type ImportSource = keyof typeof IMPORT_SOURCES;
export const IMPORT_SOURCE_NAMES = Object.keys(IMPORT_SOURCES) as ImportSource[];

export const MAX_UPLOAD_BYTES = 50 * 1024 * 1024;
export const MAX_UPLOAD_FEATURES = 200_000;

/** Stands in where a source does not say who runs a place. */
export const UNKNOWN_OPERATOR_ID = "unknown";

/** A zone has this for its municipality until the borders tell which it lies in. */
export const NO_MUNICIPALITY = "Danmark";
