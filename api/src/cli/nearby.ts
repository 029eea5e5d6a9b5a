import { MINUTE_MS, NEARBY_METERS, boundsAround, copenhagenIso, dropSeconds } from "@kvarter/core";
import { nearbyPlaces, type Instant, type NearbyPlace } from "@kvarter/core";
import { phrasebook } from "@kvarter/phrasebook";
import { knownPlaces } from "./known-places.ts";
import { questionOfArguments, warnIfSwapped, type QuestionOptions } from "./question.ts";
import { withWholeVehicle } from "./whole-vehicle.ts";

function asJson({ name, point, distanceMeters, zones, carPark, outcome }: NearbyPlace) {
  return {
    name,
    ...point,
    distanceMeters: Math.round(distanceMeters),
    costDkk: outcome.costDkk,
    moveBy: outcome.moveBy === null ? null : copenhagenIso(outcome.moveBy),
    known: outcome.known,
    discRequired: outcome.needsDisc,
    conditions: outcome.conditions,
    reservedFor: outcome.heldBay,
    zoneIds: zones.map(({ id }) => id),
    carParkId: carPark?.id ?? null,
  };
}

function asLine(place: NearbyPlace, from: Instant): string {
  const { name, figure, distance, note } = phrasebook("en").placeForStay(place, from);
  const { lat, lng } = place.point;
  const columns = [(figure ?? "?").padStart(9), distance.padStart(7)];
  return `${columns.join(" ")}  ${name} (${lat} ${lng}): ${note}`;
}

export async function nearby(position: string[], options: QuestionOptions) {
  const typed = questionOfArguments(position, options);
  if (!typed.stayMinutes) throw new Error("the stay must be at least 1 minute");
  const reach = boundsAround(typed, NEARBY_METERS);
  const { placeIndex } = await knownPlaces(options.catalogue, (reader) =>
    reader.zonesWithin(reach),
  );
  const { vehicle = null } = withWholeVehicle(placeIndex, typed, () =>
    placeIndex.zonesWithin(reach),
  );
  const from = dropSeconds(typed.at);
  const until = from + typed.stayMinutes * MINUTE_MS;
  const places = nearbyPlaces(placeIndex, { spot: typed, from, until, vehicle });

  if (options.json) console.log(JSON.stringify(places.map(asJson)));
  else if (places.length > 0) console.log(places.map((place) => asLine(place, from)).join("\n"));
  else console.log("No place within 1,000 m is known to allow this stay.");
  warnIfSwapped(typed);
}
