import type { Scheme } from "./status.ts";

const dark = {
  land: "#191C22",
  abroad: "#0C0E11",
  water: "#06101F",
  green: "#162B22",
  building: "#23272F",
  path: "#363C48",
  street: "#4A5261",
  streetEdge: "#191C22",
  mainRoad: "#646E80",
  railway: "#363C48",
  name: "#C9CFD9",
  quietName: "#99A3B2",
};

/** The map under the zones. It is muted, so that only the zones carry colour. */
export const MAP_COLORS: Record<Scheme, typeof dark> = {
  dark,
  light: {
    land: "#F1F0EC",
    abroad: "#E4E8F0",
    water: "#B5D6E0",
    green: "#D3E6CF",
    building: "#E2E0DA",
    path: "#FFFFFF",
    street: "#FFFFFF",
    streetEdge: "#C9CCD3",
    mainRoad: "#FFFFFF",
    railway: "#C9CCD3",
    name: "#4B5563",
    quietName: "#525C6A",
  },
};
