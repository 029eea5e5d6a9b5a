import { MONDAY_TO_FRIDAY, movedBy, ruleContent, rulesOwnedBy } from "@kvarter/core";
import type { Catalogue, LatLng, Position, RuleContent, Zone } from "@kvarter/core";

/** A grid on Kalvebod Fælled, a meadow with no streets that an example could be mistaken for. */
const plot = (column: number, row: number): LatLng => ({
  lat: Number((55.604 - row * 0.003).toFixed(3)),
  lng: Number((12.53 + column * 0.005).toFixed(3)),
});

export const EXAMPLE_SPOTS = {
  paid: plot(0, 0),
  twoHours: plot(1, 0),
  electricExempt: plot(2, 0),
  fifteenMinutes: plot(0, 1),
  free: plot(1, 1),
  noParking: plot(2, 1),
  private: plot(0, 2),
  carPark: plot(1, 2),
};

const HALF_SIDE_METERS = 125;
const UPDATED_AT = "2027-01-01T00:00:00Z";

const workingHours = (terms: Partial<RuleContent>) =>
  ruleContent({ days: MONDAY_TO_FRIDAY, start: "08:00", end: "18:00", ...terms });

function example(
  spot: keyof typeof EXAMPLE_SPOTS,
  name: string,
  kind: Zone["kind"],
  ...rules: RuleContent[]
) {
  const id = name.toLowerCase().replaceAll(" ", "-");
  const corners: Position[] = [
    [-1, -1],
    [1, -1],
    [1, 1],
    [-1, 1],
    [-1, -1],
  ];
  const ring = corners.map(([east, north]): Position => {
    const { lat, lng } = movedBy(
      EXAMPLE_SPOTS[spot],
      east * HALF_SIDE_METERS,
      north * HALF_SIDE_METERS,
    );
    return [Number(lng.toFixed(6)), Number(lat.toFixed(6))];
  });
  const zone: Zone = {
    id,
    name,
    kind,
    municipality: "Example",
    operatorId: kind === "private" ? "example-parking" : "example-kommune",
    polygon: { type: "Polygon", coordinates: [ring] },
    updatedAt: UPDATED_AT,
  };
  return { zone, rules: rulesOwnedBy(id, rules) };
}

const examples = [
  example("paid", "Example paid zone", "paid", workingHours({ pricePerHourDkk: 20 })),
  example(
    "twoHours",
    "Example 2-hour zone",
    "time_limited",
    workingHours({ maxMinutes: 120, discRequired: true }),
  ),
  example(
    "electricExempt",
    "Example electric exemption",
    "paid",
    workingHours({ pricePerHourDkk: 20, exemptFuels: ["electric"] }),
    workingHours({ maxMinutes: 180, discRequired: true }),
  ),
  example(
    "fifteenMinutes",
    "Example 15-minute bay",
    "time_limited",
    ruleContent({ maxMinutes: 15, discRequired: true }),
  ),
  example("free", "Example free zone", "free"),
  example("noParking", "Example no-parking zone", "no_parking"),
  example("private", "Example private lot", "private", ruleContent({ pricePerHourDkk: 12 })),
];

/** Made-up places that cover every kind of zone, for trying the acceptance checks. */
export const EXAMPLE_CATALOGUE: Catalogue = {
  zones: examples.map(({ zone }) => zone),
  rules: examples.flatMap(({ rules }) => rules),
  operators: [
    {
      id: "example-kommune",
      name: "Example Kommune",
      kind: "municipal",
      paymentMethods: ["App", "Pay machine"],
    },
    { id: "example-parking", name: "Example Parking", kind: "private", paymentMethods: ["App"] },
  ],
  privateCarParks: [
    {
      id: "example-car-park",
      name: "Example car park",
      location: EXAMPLE_SPOTS.carPark,
      operatorId: "example-parking",
      entryMethod: "camera",
      pricePerHourDkk: 30,
      openHours: "24/7",
      capacity: 120,
      rules: [],
    },
  ],
};
