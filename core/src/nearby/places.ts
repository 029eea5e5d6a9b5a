import { boundsAround } from "../geo/measure.ts";
import type { PrivateCarPark, RuledZone } from "../model/catalogue.ts";
import type { VehicleTraits } from "../model/driver.ts";
import type { LatLng } from "../model/geometry.ts";
import { carParkTimeline } from "../place/car-park.ts";
import { isOpenThrough } from "../place/opening.ts";
import type { NearbyCarPark, PlaceIndex } from "../place/place-index.ts";
import { sharedReadings } from "../place/shared-readings.ts";
import { Timeline } from "../timeline/timeline.ts";
import { outcomeOf, type StayOutcome, type StaySpan } from "./outcome.ts";
import { NEARBY_METERS, isClearOfEdges, isWide, nearestFirst, sitesAlong } from "./sites.ts";
import type { Site } from "./sites.ts";

export interface NearbyQuestion extends StaySpan {
  spot: LatLng;
  vehicle: VehicleTraits | null;
}

/** A zone or a car park, with a point at which `outcome` holds. The spot itself is 0 m away. */
export interface NearbyPlace extends Site {
  name: string;
  /** Smallest first. None for a car park. */
  zones: RuledZone[];
  carPark: PrivateCarPark | null;
  outcome: StayOutcome;
}

function zonePlace(site: Site, zones: RuledZone[], outcome: StayOutcome): NearbyPlace {
  const { point, distanceMeters } = site;
  return { name: zones[0]!.name, point, distanceMeters, zones, carPark: null, outcome };
}

/** The spot itself, from its zones, whether or not the stay is allowed there. */
export function placeHere(zones: RuledZone[], question: NearbyQuestion): NearbyPlace | null {
  const { lat, lng } = question.spot;
  if (zones.length === 0) return null;
  const outcome = outcomeOf(new Timeline(zones, question.vehicle), question);
  return zonePlace({ point: { lat, lng }, distanceMeters: 0 }, zones, outcome);
}

/** Equal for places that the driver could not tell apart in a list. */
function likenessOf({ name, outcome }: NearbyPlace): string {
  const { costDkk, known, moveBy, needsDisc, conditions, heldBay } = outcome;
  return `${name}/${costDkk}/${known}/${moveBy}/${needsDisc}/${conditions}/${heldBay}`;
}

/** For any part of the stay. Hours that are not known close nothing. */
function isClosed(place: { name: string; openHours?: string | null }, { from, until }: StaySpan) {
  return Boolean(place.openHours) && isOpenThrough(place.openHours, from, until) === false;
}

function lawfulZones(placeIndex: PlaceIndex, question: NearbyQuestion): NearbyPlace[] {
  const { spot, vehicle } = question;
  const outcomeIn = sharedReadings(vehicle, (timeline) => outcomeOf(timeline, question));
  const found = new Map<string, { place: NearbyPlace; clear: boolean }>();

  /** Of places that are alike, the nearest that is clear of edges stands, or else the nearest. */
  function offer(site: Site, zones: RuledZone[], isClear: () => boolean): StayOutcome {
    const outcome = outcomeIn(zones);
    const closed = site.distanceMeters > 0 && isClosed(zones[0]!, question);
    if (outcome.overstay || closed) return outcome;
    const place = zonePlace(site, zones, outcome);
    const likeness = likenessOf(place);
    const rival = found.get(likeness);
    const nearer = !rival || nearestFirst(place, rival.place) < 0;
    if (!nearer && rival.clear) return outcome;
    const clear = isClear();
    if (clear || (nearer && !rival?.clear)) found.set(likeness, { place, clear });
    return outcome;
  }

  const zonesHere = placeIndex.zonesAt(spot);
  const here = { point: { lat: spot.lat, lng: spot.lng }, distanceMeters: 0 };
  if (zonesHere.length > 0) offer(here, zonesHere, () => true);

  const inReach = placeIndex.zonesWithin(boundsAround(spot, NEARBY_METERS));
  const borders = inReach.filter(
    (zone) => isWide(zone) || zonesHere.some(({ id }) => id === zone.id),
  );
  for (const site of borders.flatMap((zone) => sitesAlong(zone, spot, true)).sort(nearestFirst)) {
    const zones = placeIndex.zonesAt(site.point);
    if (!zones[0] || !isWide(zones[0])) continue;
    offer(site, zones, () => isClearOfEdges(placeIndex, site.point, zones));
  }

  for (const zone of inReach) {
    // The zones around a kerb or lot only add duties, so its own rules are the best that it can be.
    const atBest = isWide(zone) ? null : outcomeIn([zone]);
    if (!atBest || atBest.overstay) continue;
    for (const site of sitesAlong(zone, spot, false).sort(nearestFirst)) {
      const zones = placeIndex.zonesAt(site.point);
      if (zones[0]?.id !== zone.id) continue;
      const { overstay, costDkk } = offer(site, zones, () => true);
      if (!overstay && costDkk === atBest.costDkk) break;
    }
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

/** Where the whole stay is lawful: cheapest first, then nearest, and last what is not known. */
export function nearbyPlaces(placeIndex: PlaceIndex, question: NearbyQuestion): NearbyPlace[] {
  const carParks = placeIndex
    .carParksNear(question.spot, NEARBY_METERS)
    .filter(({ carPark }) => !isClosed(carPark, question))
    .map((near) => carParkPlace(near, question))
    .filter(({ outcome }) => !outcome.overstay);
  return [...lawfulZones(placeIndex, question), ...carParks].sort(
    (a, b) => rankOf(a) - rankOf(b) || nearestFirst(a, b) || (a.name < b.name ? -1 : 1),
  );
}
