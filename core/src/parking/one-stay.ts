import { rulesFingerprint } from "../editing/same-rules.ts";
import { metersBetween } from "../geo/measure.ts";
import type { RuledZone } from "../model/catalogue.ts";
import type { ParkingSession, Stay } from "../model/driver.ts";
import { isPin, positionErrorMeters, type Spot } from "../place/border.ts";
import type { PlaceIndex } from "../place/place-index.ts";
import type { PlaceRef } from "../place/place.ts";
import { DAY_MS, HOUR_MS, MINUTE_MS, type Instant } from "../time/instant.ts";
import type { Timeline } from "../timeline/timeline.ts";
import { isBannedAt } from "./checklist.ts";
import { isOverdue, timesOf } from "./times.ts";

/** How far back a driver can put the arrival. */
export const EARLIEST_ARRIVAL_MS = DAY_MS;

const LAPSES_AFTER_MS = { moveBy: 12 * HOUR_MS, arrival: DAY_MS };
/** Room for a position that drifts, and for the walk to the sign or the pay machine. */
const SAME_PLACE_METERS = 75;
/** A car that is back sooner than this may never have left. */
const SAME_STAY_MS = HOUR_MS;
const SETTING_THE_DISC_MS = 10 * MINUTE_MS;

/** A stay that the driver has said they left. */
export interface LeftStay {
  stay: Stay;
  leftAt: Instant;
}

export const isSession = (stay: Stay | null): stay is ParkingSession => !!stay && "id" in stay;

/** A session never ends by itself. Any other stay lapses, since few say that they have left. */
export function stayGoesOn(stay: Stay, now: Instant): boolean {
  if (isSession(stay)) return true;
  const { arrival, moveBy } = timesOf(stay);
  const lapsesAt =
    moveBy === null ? arrival + LAPSES_AFTER_MS.arrival : moveBy + LAPSES_AFTER_MS.moveBy;
  return now >= arrival && now < lapsesAt;
}

export function placeOfStay({ lat, lng, carParkId, sign, mayUseBay }: Stay): PlaceRef {
  return { spot: { lat, lng }, carParkId, sign, mayUseBay };
}

const couldBeAt = (point: Spot, spot: Spot) =>
  metersBetween(point, spot) <= Math.min(positionErrorMeters(spot), SAME_PLACE_METERS);

/** Equal for the stretches of one kerb, which publishers cut at each gateway and side street. */
const likenessOf = (zones: RuledZone[]) =>
  JSON.stringify(
    zones.map(({ name, code, operatorId, kind, gaps, incomplete, rules }) => [
      [name, code, operatorId, kind, gaps, incomplete],
      rulesFingerprint(rules),
    ]),
  );

/**
 * Whether a look at a place is a look at the stay: close by and in the same zone. A position
 * that has drifted off the car's kerb still is, while a pin means the very ground that it is on.
 */
export function isAtStay(stay: Stay, wanted: PlaceRef, placeIndex: PlaceIndex): boolean {
  const { spot, carParkId = null } = wanted;
  if (carParkId !== stay.carParkId || metersBetween(stay, spot) > SAME_PLACE_METERS) return false;
  if (carParkId || (!isPin(spot) && couldBeAt(stay, spot))) return true;
  const zones = placeIndex.zonesAt(spot);
  if ((zones[0]?.id ?? null) === stay.zoneId) return true;
  return likenessOf(zones) === likenessOf(placeIndex.zonesAt(stay));
}

/** The stay's own place, with any sign or bay that the driver has come with since. */
export function placeDuring(stay: Stay, wanted: PlaceRef): PlaceRef {
  return {
    spot: { ...wanted.spot, lat: stay.lat, lng: stay.lng },
    carParkId: stay.carParkId,
    sign: wanted.sign ?? stay.sign,
    mayUseBay: wanted.mayUseBay ?? stay.mayUseBay,
  };
}

/** The place of a new arrival near a stay. On the same spot, its sign still stands. */
export function placeAfter(stay: Stay, wanted: PlaceRef): PlaceRef {
  return wanted.sign || !couldBeAt(stay, wanted.spot) ? wanted : { ...wanted, sign: stay.sign };
}

/** Whether a driver whose phone is at `position` is at the spot, and not just looking at it. */
export function isStandingAt(spot: Spot, position: Spot | null): boolean {
  if (!position) return false;
  return isPin(spot) ? couldBeAt(spot, position) : !isFarFrom(spot, position);
}

/** Too far apart for both to be where the car is. */
export function isFarFrom(spot: Spot, position: Spot): boolean {
  return metersBetween(spot, position) > Math.max(SAME_PLACE_METERS, positionErrorMeters(position));
}

export function hasJustLeft({ leftAt }: LeftStay, now: Instant): boolean {
  return now >= leftAt && now < leftAt + SAME_STAY_MS;
}

/** Moving a few metres does not restart a limit, so for a while a stay that was left may go on. */
export function limitMayGoOn(left: LeftStay, now: Instant): boolean {
  return left.stay.moveReason === "limit" && hasJustLeft(left, now);
}

/**
 * Whether the car has stood there since the stay's arrival, when the driver parks at its place.
 * If that is "likely", the driver is asked but need not answer.
 */
export function stillParked(stay: Stay, now: Instant): "sure" | "likely" | "unknown" {
  const times = timesOf(stay);
  if (isOverdue(times, now) || now < times.arrival) return "unknown";
  const sureFor = isSession(stay) ? MINUTE_MS : SAME_STAY_MS;
  return now - times.arrival < sureFor ? "sure" : "likely";
}

/** The disc time that a driver has been shown must not move on while they set the disc. */
export function arrivalStillShown(shown: Instant, timeline: Timeline, now: Instant): boolean {
  return now >= shown && now - shown < SETTING_THE_DISC_MS && !isBannedAt(timeline, shown);
}
