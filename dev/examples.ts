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

/** The point so many metres from the middle of the first plot. */
export const examplePoint = (east: number, north: number) => movedBy(plot(0, 0), east, north);

/** Only the development server has zones at these. */
export const HIGH_STREET_SPOTS = {
  startedHours: examplePoint(565, -730),
  electricBay: examplePoint(660, -661),
  disabledBay: examplePoint(725, -661),
  motorcycleBay: examplePoint(605, -673),
  rushHourKerb: examplePoint(695, -673),
  customers: examplePoint(695, -612),
  season: examplePoint(806, -752),
};

const PLOT_METERS = 250;
const UPDATED_AT = "2027-01-01T00:00:00Z";

const workingHours = (terms: Partial<RuleContent>) =>
  ruleContent({ days: MONDAY_TO_FRIDAY, start: "08:00", end: "18:00", ...terms });

export function rectangle(middle: LatLng, width: number, height: number): Zone["polygon"] {
  const corners: Position[] = [
    [-1, -1],
    [1, -1],
    [1, 1],
    [-1, 1],
    [-1, -1],
  ];
  const ring = corners.map(([east, north]): Position => {
    const { lat, lng } = movedBy(middle, (east * width) / 2, (north * height) / 2);
    return [Number(lng.toFixed(6)), Number(lat.toFixed(6))];
  });
  return { type: "Polygon", coordinates: [ring] };
}

const plotAt = (spot: keyof typeof EXAMPLE_SPOTS) =>
  rectangle(EXAMPLE_SPOTS[spot], PLOT_METERS, PLOT_METERS);

export function example(
  polygon: Zone["polygon"],
  name: string,
  kind: Zone["kind"],
  ...rules: RuleContent[]
) {
  const id = name.toLowerCase().replace(/\W+/g, "-");
  const zone: Zone = {
    id,
    name,
    kind,
    municipality: "Example",
    operatorId: kind === "private" ? "example-parking" : "example-kommune",
    polygon,
    updatedAt: UPDATED_AT,
  };
  return { zone, rules: rulesOwnedBy(id, rules) };
}

const examples = [
  example(plotAt("paid"), "Example paid zone", "paid", workingHours({ pricePerHourDkk: 20 })),
  example(
    plotAt("twoHours"),
    "Example 2-hour zone",
    "time_limited",
    workingHours({ maxMinutes: 120, discRequired: true }),
  ),
  example(
    plotAt("electricExempt"),
    "Example electric exemption",
    "paid",
    workingHours({ pricePerHourDkk: 20, exemptFuels: ["electric"] }),
    workingHours({ maxMinutes: 180, discRequired: true }),
  ),
  example(
    plotAt("fifteenMinutes"),
    "Example 15-minute bay",
    "time_limited",
    ruleContent({ maxMinutes: 15, discRequired: true }),
  ),
  example(plotAt("free"), "Example free zone", "free"),
  example(plotAt("noParking"), "Example no-parking zone", "no_parking"),
  example(
    plotAt("private"),
    "Example private lot",
    "private",
    ruleContent({ pricePerHourDkk: 12 }),
  ),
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
