// Small files in each publisher's form. Their shapes are squares drawn for the tests.
import { movedBy } from "@kvarter/core";

const CENTRE = { lat: 55.6761, lng: 12.5683 };

/** Points in a row, 500 m apart. */
export const spot = (n) => movedBy(CENTRE, -500 * n, 0);

const positions = (centre, offsets) =>
  offsets.map(([east, north]) => movedBy(centre, east, north)).map(({ lat, lng }) => [lng, lat]);

export const point = ({ lat, lng }) => ({ type: "Point", coordinates: [lng, lat] });

export function square(centre, half = 200) {
  const corners = [[-half, -half], [half, -half], [half, half], [-half, half], [-half, -half]]; // prettier-ignore
  return { type: "Polygon", coordinates: [positions(centre, corners)] };
}

/** 20 m from west to east. */
export function kerbLine(centre) {
  return { type: "MultiLineString", coordinates: [positions(centre, [[-10, 0], [10, 0]])] }; // prettier-ignore
}

export const feature = (properties, geometry) => ({ type: "Feature", properties, geometry });

export function fileOf(features, more = {}) {
  return Buffer.from(JSON.stringify({ type: "FeatureCollection", features, ...more }));
}

/** Six bind a visitor: Rød at `spot(0)`, three Blå, Havnestad, and one with an unknown code. */
export function copenhagenZones() {
  return [
    ["Betalingszone", "Rød", "Rød betalingszone"],
    ["Betalingszone", "Blå", "Vest"],
    ["Betalingszone", "Blå", "Nord"],
    ["Betalingszone", "Blå", "Syd"],
    ["Zone med tidsrestriktion", "HA", "Zone med 3-timers restriktion Havnestad"],
    ["Zone med tidsrestriktion", "XX", "Zone med 3-timers restriktion Nyt Kvarter"],
    ["Uden for betalingszoner", "Udenfor", "Udenfor"],
    ["Tidligere Zone med tidsrestriktion", "VL", "Nedlagt"],
  ].map(([kategori, navn, beskrivelse], n) =>
    feature(
      { id: n + 1, kategori, navn, beskrivelse, ret_dato: "2026-05-26T13:45:20.516Z" },
      { type: "MultiPolygon", coordinates: [square(spot(n)).coordinates] },
    ),
  );
}

/** Two usable features for each GeoJSON source. */
export function samplesBySource() {
  const two = (properties, shape) => [0, 1].map((n) => feature(properties(n + 1), shape(spot(n))));
  return {
    "copenhagen-zones": copenhagenZones().slice(0, 2),
    "copenhagen-kerbs": two(
      (id) => ({ id, vejnavn: `Vej ${id}`, p_ordning: null, restriktionstekst: "1 time 9-18" }),
      kerbLine,
    ),
    "copenhagen-car-parks": two(
      (id) => ({ id, vejnavn: `Vej ${id}`, ejer_status: "Privat", antal_pladser: id * 100 }),
      point,
    ),
    frederiksberg: two((id) => ({ id, kategori: "Betalingszone", municipality: "frb" }), square),
    aarhus: two(
      (n) => ({ navn: n === 1 ? "Rød" : "Blå", kategori: "Betalingszone", municipality: "aar" }),
      square,
    ),
    vejle: two(
      (n) => ({ sted: `Plads ${n}`, afgift: "Uden P-afgift", limit: "Max 2 timer" }),
      square,
    ),
    osm: two(
      (n) => ({
        "@id": `way/${n}`,
        amenity: "parking",
        parking: "multi-storey",
        name: `P-hus ${n}`,
      }),
      square,
    ),
  };
}
