import { movedBy, ruleContent, rulesOwnedBy } from "@kvarter/core";
import seedrandom from "seedrandom";

export const GENERATED_CENTRE = { lat: 55.6761, lng: 12.5683 };

const WEEKDAYS = [1, 2, 3, 4, 5];
const KERBS_PER_SQUARE_KM = 300;

/**
 * A town as dense in kerbs as Copenhagen, growing outwards from its centre as `kerbs` grows.
 * The first large zone always covers the centre.
 */
export function generateCatalogue({ kerbs, large = 100, seed = "kvarter" }) {
  const random = seedrandom(seed);
  const pick = (choices) => choices[Math.floor(random() * choices.length)];
  const side = Math.max(10_000, Math.sqrt(kerbs / KERBS_PER_SQUARE_KM) * 1000);
  const randomPoint = () =>
    movedBy(GENERATED_CENTRE, (random() - 0.5) * side, (random() - 0.5) * side);
  const catalogue = {
    zones: [],
    rules: [],
    operators: [
      { id: "generated", name: "Generated Kommune", kind: "municipal", paymentMethods: ["App"] },
    ],
    privateCarParks: [],
  };

  function addZone(zone, centre, cornersInMeters, rule) {
    const ring = cornersInMeters.map(([east, north]) => {
      const { lat, lng } = movedBy(centre, east, north);
      return [Number(lng.toFixed(6)), Number(lat.toFixed(6))];
    });
    catalogue.zones.push({
      ...zone,
      municipality: "Generated",
      operatorId: "generated",
      updatedAt: "2027-01-01T00:00:00Z",
      polygon: { type: "Polygon", coordinates: [[...ring, ring[0]]] },
    });
    catalogue.rules.push(...rulesOwnedBy(zone.id, [ruleContent(rule)]));
  }

  for (let n = 0; n < large; n++) {
    const radius = 400 + random() * 500;
    const lobes = 3 + Math.floor(random() * 5);
    const corners = Array.from({ length: 400 }, (_, corner) => {
      const angle = (corner / 400) * 2 * Math.PI;
      const reach = radius * (1 + 0.2 * Math.sin(lobes * angle) + 0.02 * random());
      return [reach * Math.cos(angle), reach * Math.sin(angle)];
    });
    addZone(
      { id: `large-${n}`, name: `Large zone ${n}`, kind: "paid" },
      n === 0 ? GENERATED_CENTRE : randomPoint(),
      corners,
      { days: WEEKDAYS, start: "08:00", end: "18:00", pricePerHourDkk: pick([17, 26, 45]) },
    );
  }

  for (let n = 0; n < kerbs; n++) {
    const angle = random() * Math.PI;
    const [cos, sin, half] = [Math.cos(angle), Math.sin(angle), 5 + random() * 25];
    const corners = [
      [-half, -2.5],
      [half, -2.5],
      [half, 2.5],
      [-half, 2.5],
    ].map(([x, y]) => [x * cos - y * sin, x * sin + y * cos]);
    const maxMinutes = pick([null, 15, 30, 60, 120, 180]);
    addZone(
      { id: `kerb-${n}`, name: `Kerb ${n}`, kind: maxMinutes ? "time_limited" : "no_parking" },
      randomPoint(),
      corners,
      {
        days: WEEKDAYS,
        start: pick(["07:00", "08:00", "09:00"]),
        end: pick(["16:00", "18:00", "22:00"]),
        maxMinutes,
        discRequired: maxMinutes !== null,
      },
    );
  }
  return { catalogue, randomPoint };
}
