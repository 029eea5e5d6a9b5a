import type { FeatureCollection } from "geojson";

type Places = Record<string, [lng: number, lat: number]>;

const CITIES: Places = {
  København: [12.568, 55.676],
  Aarhus: [10.204, 56.157],
  Odense: [10.388, 55.396],
  Aalborg: [9.919, 57.048],
  Esbjerg: [8.452, 55.467],
  Rønne: [14.706, 55.101],
};

const TOWNS: Places = {
  Randers: [10.036, 56.461],
  Kolding: [9.472, 55.49],
  Horsens: [9.85, 55.861],
  Vejle: [9.536, 55.709],
  Roskilde: [12.08, 55.642],
  Herning: [8.974, 56.139],
  Silkeborg: [9.545, 56.17],
  Helsingør: [12.61, 56.034],
  Næstved: [11.761, 55.23],
  Viborg: [9.402, 56.453],
  Fredericia: [9.753, 55.566],
  Køge: [12.182, 55.458],
  Holstebro: [8.616, 56.36],
  Hillerød: [12.301, 55.928],
  Slagelse: [11.355, 55.403],
  Holbæk: [11.713, 55.716],
  Sønderborg: [9.792, 54.912],
  Svendborg: [10.607, 55.06],
  Hjørring: [9.982, 57.458],
  Frederikshavn: [10.534, 57.441],
  "Nykøbing F": [11.874, 54.769],
  Thisted: [8.694, 56.957],
  Malmö: [13.003, 55.6],
  Flensburg: [9.437, 54.784],
};

const DISTRICTS: Places = {
  "Indre By": [12.581, 55.6835],
  Østerbro: [12.58, 55.7055],
  Nørrebro: [12.549, 55.6965],
  Vesterbro: [12.548, 55.6675],
  Frederiksberg: [12.525, 55.681],
  Christianshavn: [12.594, 55.6725],
  Amagerbro: [12.605, 55.6635],
  Sundby: [12.616, 55.648],
  "Islands Brygge": [12.578, 55.6635],
  Ørestad: [12.579, 55.631],
  Sydhavn: [12.54, 55.65],
  Valby: [12.51, 55.662],
  Vanløse: [12.488, 55.688],
  Brønshøj: [12.495, 55.705],
  Bispebjerg: [12.532, 55.711],
  Nordhavn: [12.597, 55.712],
  Hellerup: [12.57, 55.733],
  Kastrup: [12.637, 55.633],
  Hvidovre: [12.475, 55.642],
  Rødovre: [12.454, 55.681],
  "Kalvebod Fælled": [12.54, 55.61],
  Midtbyen: [10.205, 56.1565],
  Trøjborg: [10.213, 56.171],
  Frederiksbjerg: [10.197, 56.144],
};

export const placeNames: FeatureCollection = {
  type: "FeatureCollection",
  features: Object.entries({ city: CITIES, town: TOWNS, district: DISTRICTS }).flatMap(
    ([rank, places]) =>
      Object.entries(places).map(([name, coordinates]) => ({
        type: "Feature",
        properties: { name, rank },
        geometry: { type: "Point", coordinates },
      })),
  ),
};
