import type { RuledZone, ZoneKind } from "../model/catalogue.ts";
import type { VehicleTraits } from "../model/driver.ts";
import { outcomeOf, statusOfStay, type StayOutcome } from "../nearby/outcome.ts";
import { zoneArea, type PlaceIndex } from "../place/place-index.ts";
import { sharedReadings } from "../place/shared-readings.ts";
import { HOUR_MS, type Instant } from "../time/instant.ts";
import type { Status, Terms } from "../timeline/terms.ts";
import { middleOf } from "./label-sites.ts";
import type { MapShape } from "./shapes.ts";

/** In kroner an hour: the prices at which a paid zone's shade deepens. */
export const PRICE_SHADES = [0, 10, 20, 35];

/** What the map says of a point: its terms, and what the chosen stay comes to, if there is one. */
export interface MapReading {
  terms: Terms;
  stay: StayOutcome | null;
  /** During a stay, the average. */
  pricePerHourDkk: number;
}

export type MapReader = (zones: readonly RuledZone[]) => MapReading;

export function mapReader(at: Instant, until: Instant | null, vehicle: VehicleTraits | null) {
  return sharedReadings(vehicle, (timeline): MapReading => {
    const terms = timeline.termsAt(at);
    if (until === null) return { terms, stay: null, pricePerHourDkk: terms.pricePerHourDkk ?? 0 };
    const stay = outcomeOf(timeline, { from: at, until });
    return { terms, stay, pricePerHourDkk: ((stay.costDkk ?? 0) * HOUR_MS) / (until - at) };
  });
}

export interface ShapeLook extends Pick<MapShape, "size"> {
  /** Whose colour it takes. What is not known is grey, since amber would read as a time limit. */
  color: Status | ZoneKind;
  /** Where the colour is that of `paid`, its place in `PRICE_SHADES`. */
  shade: number;
}

/** No kind means "not known", so a lot with no rules is stored as time-limited. It must not look so. */
export function shownKind({ kind, rules }: { kind: ZoneKind; rules: readonly unknown[] }) {
  return kind === "time_limited" && rules.length === 0 ? "no_data" : kind;
}

function colorOf({ zone: { kind, rules }, size }: MapShape, { terms, stay }: MapReading) {
  if (kind === "private") return kind;
  if (stay) return statusOfStay(stay);
  // A zone has its kind's colour only where its rules bear that out. A kerb has its state's.
  const trueToKind = kind === "paid" || (kind !== "free" && rules.length > 0);
  if (size !== "kerb" && trueToKind) return kind;
  return terms.status === "unknown" ? "no_data" : terms.status;
}

/** The zones around a shape count too: a kerb in a paid zone is never green when its ban ends. */
export function lookOf(shape: MapShape, placeIndex: PlaceIndex, read: MapReader): ShapeLook {
  const area = zoneArea(shape.zone);
  const zones = placeIndex.zonesAt(middleOf(shape)).filter((zone) => zoneArea(zone) >= area);
  const reading = read(zones.length > 0 ? zones : [shape.zone]);
  const shade = PRICE_SHADES.filter((price) => price <= reading.pricePerHourDkk).length - 1;
  return { size: shape.size, color: colorOf(shape, reading), shade };
}
