import type { Subject } from "@kvarter/api/backdrop/layer-styles";
import { METERS_PER_DEGREE_LAT, metersPerDegreeLng, type LatLng } from "@kvarter/core";
import type { Feature, Geometry } from "geojson";
import { EXAMPLE_SPOTS } from "../../examples.ts";
import { TOWN_SPOTS } from "../../town-spots.ts";
import { housesAlong, pathsIn } from "./blocks.ts";
import { readShapes, type Sheet } from "./sheet.ts";
import { METER, joinEnds, rounded, roundedRing, type Point } from "./tidy.ts";

const RANKS = [
  { list: "throughRoads", kind: "major_road", kind_detail: "primary", setback: 15 },
  { list: "mainStreets", kind: "major_road", kind_detail: "tertiary", setback: 11 },
  { list: "streets", kind: "minor_road", kind_detail: "residential", setback: 8 },
  { list: "lanes", kind: "path", kind_detail: "pedestrian", setback: 5 },
] as const;

export const feature = (subject: Subject, geometry: Geometry, properties = {}): Feature => ({
  type: "Feature",
  properties: { subject, ...properties },
  geometry,
});

const pathsOf = (shapes: { path: Point[] }[]) => shapes.map(({ path }) => path);

function middleOf(path: Point[]): Point {
  const mean = (axis: keyof Point) => path.reduce((sum, at) => sum + at[axis], 0) / path.length;
  return { x: mean("x"), y: mean("y") };
}

/** A sheet as a map file would hold it. Houses line its streets, wherever the ground is not open. */
export function draw(sheet: Sheet): Feature[] {
  const origin = readShapes(sheet.ground, sheet.pointAt)[0]!.points[0]!;
  const [perLng, perLat] = [metersPerDegreeLng(origin.lat) * METER, METERS_PER_DEGREE_LAT * METER];
  const onSheet = ({ lat, lng }: LatLng): Point => ({
    x: Math.round((lng - origin.lng) * perLng),
    y: Math.round((lat - origin.lat) * perLat),
  });
  const read = (shapes?: string) =>
    readShapes(shapes, sheet.pointAt).map(({ name, points }) => ({
      name,
      path: points.map(onSheet),
    }));
  const position = ({ x, y }: Point) =>
    [origin.lng + x / perLng, origin.lat + y / perLat].map(
      (degrees) => Math.round(degrees * 1e5) / 1e5,
    );
  const line = (path: Point[]): Geometry => ({
    type: "LineString",
    coordinates: path.map(position),
  });
  const area = (...rings: Point[][]): Geometry => ({
    type: "Polygon",
    coordinates: rings.map((ring) => [...ring, ring[0]!].map(position)),
  });
  const names = (kind: string, shapes: ReturnType<typeof read>) =>
    shapes
      .filter(({ name }) => name)
      .map(({ name, path }) =>
        feature("places", { type: "Point", coordinates: position(middleOf(path)) }, { kind, name }),
      );

  const water = read(sheet.water);
  const canals = read(sheet.canals);
  const parks = read(sheet.parks);
  const halls = read(sheet.halls);
  const railways = read(sheet.railways);
  const open = [...water, ...parks, ...read(sheet.squares), ...halls];
  const ranks = RANKS.map(({ list, setback, ...kinds }) => ({
    roads: read(sheet[list]),
    setback,
    kinds,
  }));
  joinEnds(pathsOf(ranks.flatMap(({ roads }) => roads)), 40 * METER);

  const houses = housesAlong(
    ranks.map(({ roads, setback }) => ({ lines: pathsOf(roads), setback })),
    { areas: pathsOf(open), lines: pathsOf([...canals, ...railways]) },
    [...Object.values(TOWN_SPOTS), EXAMPLE_SPOTS.free].map(onSheet),
  );
  const walks = pathsIn(pathsOf(parks), pathsOf([...water, ...halls]));

  return [
    ...read(sheet.ground).map(({ path }) => feature("earth", area(path))),
    ...parks.map(({ path }) => feature("landuse", area(roundedRing(path, 12 * METER)))),
    ...water.map(({ path }) => feature("water", area(roundedRing(path, 25 * METER)))),
    ...canals.map(({ path }) =>
      feature("water", line(rounded(path, 50 * METER)), { kind: "canal" }),
    ),
    ...houses.map((rings) => feature("buildings", area(...rings))),
    ...halls.map(({ path }) => feature("buildings", area(path))),
    ...railways.map(({ path }) =>
      feature("roads", line(rounded(path, 150 * METER)), { kind: "rail" }),
    ),
    ...walks.map((path) => feature("roads", line(path), { kind: "path" })),
    ...ranks.flatMap(({ roads, kinds }) =>
      roads.map(({ name, path }) =>
        feature("roads", line(rounded(path, 20 * METER)), { ...kinds, name }),
      ),
    ),
    ...names("landmark", open),
    ...names("neighbourhood", read(sheet.districts)),
  ];
}
