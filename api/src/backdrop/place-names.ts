import { DANISH_TOWNS } from "@kvarter/core";
import type { Feature, Position } from "geojson";

const DISTRICTS: Record<string, [lng: number, lat: number]> = {
  "Indre By": [12.5735, 55.6792],
  Østerbro: [12.58, 55.7055],
  Nørrebro: [12.549, 55.6965],
  Vesterbro: [12.548, 55.6675],
  Nordvest: [12.5272, 55.7062],
  Christianshavn: [12.594, 55.6725],
  Amagerbro: [12.605, 55.6635],
  Sundby: [12.616, 55.648],
  "Islands Brygge": [12.578, 55.6635],
  Ørestad: [12.579, 55.631],
  Sydhavn: [12.54, 55.65],
  Valby: [12.51, 55.662],
  Vanløse: [12.488, 55.688],
  Brønshøj: [12.495, 55.705],
  Bispebjerg: [12.534, 55.715],
  Nordhavn: [12.597, 55.712],
  Hellerup: [12.57, 55.733],
  Kastrup: [12.637, 55.633],
  Hvidovre: [12.475, 55.642],
  Rødovre: [12.454, 55.681],
  "Kalvebod Fælled": [12.54, 55.61],
  Midtbyen: [10.2045, 56.1548],
  Latinerkvarteret: [10.2098, 56.1583],
  Trøjborg: [10.213, 56.171],
  Frederiksbjerg: [10.197, 56.144],
};

const place = (coordinates: Position, properties: object): Feature => ({
  type: "Feature",
  properties,
  geometry: { type: "Point", coordinates },
});

/** Named as in the `places` layer of a map file, for a server that has none. */
export const placeNames = [
  ...DANISH_TOWNS.map(({ lat, lng, ...town }) => place([lng, lat], { kind: "locality", ...town })),
  ...Object.entries(DISTRICTS).map(([name, at]) => place(at, { kind: "neighbourhood", name })),
];
