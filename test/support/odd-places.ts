import { boundsAround, movedBy, ruleContent, rulesOwnedBy } from "@kvarter/core";
import { EXAMPLE_SPOTS } from "../../dev/examples.ts";

/** The first three lie inside the example paid zone, and the rest on open land. */
export const ODD_SPOTS = {
  kerb: movedBy(EXAMPLE_SPOTS.paid, 70, 0),
  charger: movedBy(EXAMPLE_SPOTS.paid, -70, 0),
  disabled: movedBy(EXAMPLE_SPOTS.paid, 0, -70),
  unread: movedBy(EXAMPLE_SPOTS.paid, 0, 400),
  bareCarPark: movedBy(EXAMPLE_SPOTS.paid, 300, 400),
};

const HALF_SIDE_METERS = 10;

function square(id, name, kind, more = {}) {
  const [west, south, east, north] = boundsAround(ODD_SPOTS[id], HALF_SIDE_METERS);
  // prettier-ignore
  const ring = [[west, south], [east, south], [east, north], [west, north], [west, south]];
  const polygon = { type: "Polygon", coordinates: [ring] };
  return { id, name, kind, polygon, municipality: "Example", operatorId: "odd-kommune", ...more };
}

const rules = (id, ...given) => rulesOwnedBy(id, given.map(ruleContent));

/** The awkward places that the examples lack: nested, reserved and half-known. */
export const ODD_CATALOGUE = {
  zones: [
    square("kerb", "Prøvegade", "time_limited", { note: "Kun i afmærkede båse" }),
    square("charger", "Ladeplads", "no_parking"),
    square("disabled", "Handicapplads", "no_parking"),
    square("unread", "Torvet", "time_limited", {
      incomplete: true,
      gaps: [{ reason: "unread_text", text: "juli undtaget" }],
    }),
  ],
  rules: [
    ...rules(
      "kerb",
      { start: "15:00", end: "18:00", noParking: true },
      { start: "08:00", end: "15:00", maxMinutes: 60, discRequired: true },
    ),
    ...rules("charger", { noParking: true, reservedFor: "electric", exemptFuels: ["electric"] }),
    ...rules("disabled", { reservedFor: "disabled" }),
    ...rules("unread", { start: "08:00", end: "18:00", maxMinutes: 120, discRequired: true }),
  ],
  operators: [
    { id: "odd-kommune", name: "Prøve Kommune", kind: "municipal", paymentMethods: [] },
    { id: "odd-parking", name: "Prøve Parkering", kind: "private", paymentMethods: [] },
  ],
  privateCarParks: [
    {
      id: "bare",
      name: "Baggården",
      location: ODD_SPOTS.bareCarPark,
      operatorId: "odd-parking",
      entryMethod: null,
      pricePerHourDkk: null,
      openHours: null,
      capacity: null,
      access: "customers",
      rules: [],
    },
  ],
};

export function addOddPlaces({ stack }) {
  return stack.deps.catalogueWriter.applyImport({
    origin: "catalogue",
    actor: "test",
    catalogue: ODD_CATALOGUE,
  });
}
