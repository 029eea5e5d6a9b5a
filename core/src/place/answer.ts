import type { VehicleTraits } from "../model/driver.ts";
import type { LatLng } from "../model/geometry.ts";
import { estimateCost } from "../stay/cost.ts";
import { planStay } from "../stay/stay.ts";
import { copenhagenIso } from "../time/copenhagen.ts";
import type { Instant } from "../time/instant.ts";
import { Timeline } from "../timeline/timeline.ts";
import type { PlaceIndex } from "./place-index.ts";

export interface Question extends LatLng {
  at: Instant;
  stayMinutes?: number;
  vehicle?: VehicleTraits | null;
}

const isoOrNull = (at: Instant | null) => (at === null ? null : copenhagenIso(at));

/** Everything about one point at one time, as plain JSON. */
export function answerQuestion(placeIndex: PlaceIndex, question: Question) {
  const { at, stayMinutes, vehicle } = question;
  const zones = placeIndex.zonesAt(question);
  const timeline = new Timeline(zones, vehicle);
  const terms = timeline.termsAt(at);
  const stay = planStay(timeline, at);
  return {
    status: terms.status,
    zoneIds: zones.map((zone) => zone.id),
    carParkIds: placeIndex.carParksNear(question).map(({ carPark }) => carPark.id),
    pricePerHourDkk: terms.pricePerHourDkk,
    freeMinutes: terms.freeMinutes,
    maxMinutes: terms.maxMinutes,
    discRequired: terms.discRequired,
    reservedFor: terms.reservedFor,
    incomplete: terms.incomplete,
    until: isoOrNull(timeline.nextChange(at)),
    discTime: isoOrNull(stay.discTime),
    expiresAt: isoOrNull(stay.expiresAt),
    moveBy: isoOrNull(stay.moveBy),
    ...(stayMinutes !== undefined && { costDkk: estimateCost(timeline, at, stayMinutes).totalDkk }),
  };
}
