import { OPERATORS } from "@kvarter/api/importers/operators";
import type { Operator, PrivateCarPark } from "@kvarter/core";

type Row = [
  name: string,
  lat: number,
  lng: number,
  capacity: number,
  operator?: Operator,
  known?: Partial<PrivateCarPark>,
];

const { qPark, jeudan, apcoa, unknown } = OPERATORS;

const ROWS: Row[] = [
  ["Q-Park Israels Plads", 55.68251, 12.5684, 1150, qPark],
  ["Q-Park Adelgade", 55.68268, 12.58229, 92, qPark],
  ["Jeudan Kvæsthusmolen", 55.68083, 12.59413, 500, jeudan],
  ["Jeudan Dronningens Tværgade", 55.6833, 12.58844, 320, jeudan],
  ["Jeudan Gammel Mønt", 55.68076, 12.58162, 300, jeudan],
  ["BLOX", 55.67236, 12.57867, 350],
  ["Magasin", 55.67887, 12.58309, 214],
  ["Field's", 55.63031, 12.57758, 3000],
  ["P-hus Arena", 55.62566, 12.57528, 416, apcoa, { openHours: "24/7" }],
  ["P-hus Asger Jorn", 55.62019, 12.57434, 616, unknown, { pricePerHourDkk: 24 }],
  ["Dokk1", 56.1527, 10.21398, 973],
  ["Bruuns Galleri", 56.14984, 10.20623, 967],
  ["Friis", 57.04769, 9.92733, 731],
];

export const STARTER_CAR_PARKS = ROWS.map(
  ([name, lat, lng, capacity, operator = unknown, known], index): PrivateCarPark => ({
    id: `starter-car-park-${index + 1}`,
    name,
    location: { lat, lng },
    operatorId: operator.id,
    capacity,
    entryMethod: null,
    pricePerHourDkk: null,
    openHours: null,
    rules: [],
    source: { publisher: "Københavns Kommune, OpenStreetMap contributors, ParkAPI" },
    ...known,
  }),
);
