import { metersBetween } from "../geo/measure.ts";
import type { PrivateCarPark, RuledZone } from "../model/catalogue.ts";
import type { VehicleTraits } from "../model/driver.ts";
import type { LatLng } from "../model/geometry.ts";
import { planAt } from "../parking/figures.ts";
import { carParkTimeline } from "../place/car-park.ts";
import { isOpenThrough } from "../place/opening.ts";
import type { NearbyCarPark, PlaceIndex } from "../place/place-index.ts";
import type { Place } from "../place/place.ts";
import { sharedReadings } from "../place/shared-readings.ts";
import { outcomeOf, type StayOutcome, type StaySpan } from "./outcome.ts";
import { NEARBY_METERS, isClearOfEdges, isWide, nearestFirst, sitesAlong } from "./sites.ts";
import { zonesInReach, type Site } from "./sites.ts";

export interface NearbyQuestion extends StaySpan {
  spot: LatLng;
  vehicle: VehicleTraits | null;
  /** A kerb or small lot is left out once so many nearer ones are on offer at no charge. */
  enough?: number;
}

/** A zone or a car park, with a point at which `outcome` holds. The spot itself is 0 m away. */
export interface NearbyPlace extends Site {
  /** Empty where only the driver's sign is known. */
  name: string;
  /** Smallest first. None for a car park. */
  zones: RuledZone[];
  carPark: PrivateCarPark | null;
  outcome: StayOutcome;
}

export const isHere = (place: NearbyPlace) => place.distanceMeters === 0 && !place.carPark;

function zonePlace(site: Site, zones: RuledZone[], outcome: StayOutcome): NearbyPlace {
  const { point, distanceMeters } = site;
  return { name: zones[0]!.name, point, distanceMeters, zones, carPark: null, outcome };
}

/** The spot itself, allowed or not. A car that stands there keeps its arrival, sign and vehicle. */
export function placeHere(place: Place, span: StaySpan): NearbyPlace | null {
  const { spot, name, zones, timeline } = place;
  if (timeline.ruleSets.length === 0) return null;
  const outcome = outcomeOf(timeline, span, planAt(place, span.from));
  const point = { lat: spot.lat, lng: spot.lng };
  return { name: name ?? "", point, distanceMeters: 0, zones, carPark: null, outcome };
}

/** Equal for places that the driver could not tell apart in a list. */
function likenessOf({ name, outcome }: NearbyPlace): string {
  const { costDkk, known, moveBy, needsDisc, conditions, heldBay } = outcome;
  return `${name}/${costDkk}/${known}/${moveBy}/${needsDisc}/${conditions}/${heldBay}`;
}

/** For any part of the stay. Hours that are not known close nothing. */
function isClosed({ openHours }: RuledZone | PrivateCarPark, { from, until }: StaySpan) {
  return isOpenThrough(openHours, from, until) === false;
}

/** Whether anyone may go there and count on the cost. */
export function isOpenOffer({ outcome }: NearbyPlace): boolean {
  return outcome.known && !outcome.heldBay && !outcome.conditions.includes("customers");
}

/** What the stay comes to under any zones. Searches for the same stay can share one. */
export function stayReader({ vehicle, ...span }: Omit<NearbyQuestion, "spot">) {
  return sharedReadings(vehicle, (timeline) => outcomeOf(timeline, span));
}

type StayReader = ReturnType<typeof stayReader>;

function lawfulZones(placeIndex: PlaceIndex, question: NearbyQuestion, outcomeIn: StayReader) {
  const { spot, enough = Infinity } = question;
  const found = new Map<string, { place: NearbyPlace; clear: boolean }>();

  /** Of places that are alike, the nearest that is clear of edges stands, or else the nearest. */
  function offer(site: Site, zones: RuledZone[], clear = true): NearbyPlace | null {
    const place = zonePlace(site, zones, outcomeIn(zones));
    if (place.outcome.overstay || (site.distanceMeters > 0 && isClosed(zones[0]!, question))) {
      return null;
    }
    const likeness = likenessOf(place);
    const rival = found.get(likeness);
    const better = !rival || (clear === rival.clear ? nearestFirst(place, rival.place) < 0 : clear);
    if (better) found.set(likeness, { place, clear });
    return place;
  }

  /** Beside these edges lies the nearest point of each wide zone, under each set of other zones. */
  function searchBorders(borders: RuledZone[]) {
    const settled = new Set<string>();
    for (const site of borders.flatMap((zone) => sitesAlong(zone, spot, true)).sort(nearestFirst)) {
      const zones = placeIndex.zonesAt(site.point);
      const ids = zones.map(({ id }) => id).join();
      if (!zones[0] || settled.has(ids) || !isWide(zones[0])) continue;
      const clear = isClearOfEdges(placeIndex, site.point, zones);
      if (!offer(site, zones, clear) || clear) settled.add(ids);
    }
  }

  /** The zones around a narrow one only add duties, so its own rules are the best that it can be. */
  function searchNarrow(zone: RuledZone): NearbyPlace | undefined {
    const atBest = outcomeIn([zone]);
    if (atBest.overstay) return;
    for (const site of sitesAlong(zone, spot, false).sort(nearestFirst)) {
      const zones = placeIndex.zonesAt(site.point);
      const place = zones[0]?.id === zone.id && offer(site, zones);
      if (place && place.outcome.costDkk === atBest.costDkk) return place;
    }
  }

  const zonesHere = placeIndex.zonesAt(spot);
  const here = { point: { lat: spot.lat, lng: spot.lng }, distanceMeters: 0 };
  if (zonesHere.length > 0) offer(here, zonesHere);

  const { wide, narrow } = zonesInReach(placeIndex, spot);
  searchBorders([...wide, ...zonesHere.filter((zone) => !isWide(zone))]);
  let atNoCharge = 0;
  for (const zone of narrow) {
    const best = searchNarrow(zone);
    if (best?.outcome.costDkk === 0 && isOpenOffer(best) && ++atNoCharge >= enough) break;
  }
  return Array.from(found.values(), ({ place }) => place);
}

function carParkPlace({ carPark, distanceMeters }: NearbyCarPark, question: NearbyQuestion) {
  const { name, location: point, access } = carPark;
  const outcome = outcomeOf(carParkTimeline(carPark, question.vehicle), question);
  if (access === "customers" && !outcome.conditions.includes("customers")) {
    outcome.conditions.unshift("customers");
  }
  return { name, point, distanceMeters, zones: [], carPark, outcome };
}

const rankOf = ({ outcome }: NearbyPlace) => (outcome.known ? outcome.costDkk! : Number.MAX_VALUE);

const cheapestFirst = (a: NearbyPlace, b: NearbyPlace) =>
  rankOf(a) - rankOf(b) || nearestFirst(a, b) || (a.name < b.name ? -1 : 1);

/** The search takes the spot for a new arrival by the map alone, and `here` may know better. */
export function withPlaceHere(here: NearbyPlace | null, places: NearbyPlace[]): NearbyPlace[] {
  const others = places.filter((place) => !isHere(place));
  return here && !here.outcome.overstay ? [here, ...others].sort(cheapestFirst) : others;
}

/** The same places, from another spot in the same zones. A new search may find nearer ones. */
export function measuredFrom(spot: LatLng, places: NearbyPlace[]): NearbyPlace[] {
  return places
    .map((place) => {
      const point = isHere(place) ? { lat: spot.lat, lng: spot.lng } : place.point;
      return { ...place, point, distanceMeters: metersBetween(spot, point) };
    })
    .sort(cheapestFirst);
}

/** Where the whole stay is lawful: cheapest first, then nearest, and last what is not known. */
export function nearbyPlaces(
  placeIndex: PlaceIndex,
  question: NearbyQuestion,
  outcomeIn = stayReader(question),
): NearbyPlace[] {
  const carParks = placeIndex
    .carParksNear(question.spot, NEARBY_METERS)
    .filter(({ carPark }) => !isClosed(carPark, question))
    .map((near) => carParkPlace(near, question))
    .filter(({ outcome }) => !outcome.overstay);
  return [...lawfulZones(placeIndex, question, outcomeIn), ...carParks].sort(cheapestFirst);
}
