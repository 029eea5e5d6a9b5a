import { MAX_LISTED_VALUES, TEXT_LIMITS, type FileSummary } from "@kvarter/core";
import { fileRefusal, refuseTooMany } from "../refusals.ts";
import { Feature } from "./feature.ts";
import { projectionOf } from "./projection.ts";

function firstPosition({ geometry }: Feature): [number, number] {
  let position = geometry.coordinates;
  while (Array.isArray(position) && Array.isArray(position[0])) position = position[0];
  const [x, y] = Array.isArray(position) ? position : [];
  return typeof x === "number" && typeof y === "number" ? [x, y] : [NaN, NaN];
}

export function featuresOf(json: unknown, limit?: number): Feature[] {
  const { type, crs, features: members } = Object(json);
  const listed: unknown = type === "Feature" ? [json] : type === "FeatureCollection" && members;
  if (!Array.isArray(listed)) {
    throw fileRefusal("not_geojson", "The file is JSON, but not a GeoJSON FeatureCollection.");
  }
  if (listed.length === 0) throw fileRefusal("empty", "The file is empty: it has no features.");
  refuseTooMany(listed.length, limit);

  // The first GeoJSON also let each feature, or each geometry, name the system.
  const first = Object(listed[0]);
  const project = projectionOf(crs ?? first.crs ?? first.geometry?.crs);
  const asked = new Set<string>();
  const features = listed.map((raw) => new Feature(raw, project, asked));
  const positions = features.map(firstPosition);
  const abroad = positions.filter(([x, y]) => !project(x, y));
  if (abroad.filter(([x, y]) => project(y, x)).length > positions.length - abroad.length) {
    throw fileRefusal(
      "swapped_axes",
      "The file has its axes swapped: GeoJSON has longitude before latitude.",
    );
  }
  return features;
}

/** The properties that hold something, and that no importer has looked at. Their values stay unread. */
export function unreadProperties(features: Feature[]): string[] {
  const unread = new Set<string>();
  for (const { properties, asked } of features) {
    for (const name in properties) {
      if (!asked.has(name) && (properties[name] ?? "") !== "") unread.add(name);
    }
  }
  return [...unread].slice(0, MAX_LISTED_VALUES).map((name) => name.slice(0, TEXT_LIMITS.name));
}

export function summarise(features: Feature[]): FileSummary {
  const countsByProperty = new Map<string, Map<string, number>>();
  for (const feature of features) {
    for (const name of Object.keys(feature.properties)) {
      const counts = countsByProperty.get(name) ?? new Map<string, number>();
      const value = feature.text(name);
      if (value !== null) counts.set(value, (counts.get(value) ?? 0) + 1);
      countsByProperty.set(name, counts);
    }
  }
  const properties = [...countsByProperty].map(([name, counts]) => {
    const values = [...counts].map(([value, count]) => ({ value, count }));
    return {
      name,
      filled: values.reduce((sum, { count }) => sum + count, 0),
      distinct: values.length,
      values: values.sort((a, b) => b.count - a.count).slice(0, MAX_LISTED_VALUES),
    };
  });
  const points = features.filter(({ isPoint }) => isPoint).length;
  return { features: features.length, points, properties };
}
