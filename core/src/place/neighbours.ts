import { groupsOf } from "../groups.ts";
import { UNKNOWN_OPERATOR_ID } from "../imports/sources.ts";
import type { RuledZone } from "../model/catalogue.ts";
import { forcingRestriction } from "../stay/restriction.ts";
import { planStay } from "../stay/stay.ts";
import type { Instant } from "../time/instant.ts";
import { dearestFirst, isPaidPlace, type Terms } from "../timeline/terms.ts";
import type { Period } from "../timeline/timeline.ts";
import { bordersNear, positionErrorMeters } from "./border.ts";
import type { PlaceIndex } from "./place-index.ts";
import { placeOf, type Place } from "./place.ts";

/** What it would cost to mistake one place for the other, weightiest first. */
const CONCERNS = ["move", "price", "doubt", "disc", "rules", "operator", "code", "none"] as const;

/** A zone or car park that the car may really be in. */
export interface Neighbour {
  name: string;
  place: Place;
  distanceMeters: number;
  terms: Terms;
  moveBy: Instant | null;
  /** The ban or limit behind `moveBy`, if it has yet to begin. */
  ahead: Period | null;
  concern: (typeof CONCERNS)[number];
}

type Outlook = Pick<Neighbour, "place" | "terms" | "moveBy" | "ahead">;

/** On a kerb inside a paid zone, it is the larger zone that a payment app asks for. */
export function paymentZone(zones: readonly RuledZone[]): RuledZone | undefined {
  return zones.find(isPaidPlace);
}

function outlookAt(place: Place, at: Instant): Outlook {
  const plan = planStay(place.timeline, at);
  const cause = forcingRestriction(place.timeline, plan);
  const ahead = cause && cause.start > at ? cause : null;
  return { place, terms: place.timeline.termsAt(at), moveBy: plan.moveBy, ahead };
}

const payee = ({ zones }: Place) => (paymentZone(zones) ?? zones[0])?.operatorId;

function concernOf(there: Outlook, here: Outlook): Neighbour["concern"] {
  const { status, priceRule, discRequired } = there.terms;
  if (here.terms.status === "no_parking") return "none";
  if ((there.moveBy ?? Infinity) < (here.moveBy ?? Infinity)) return "move";
  if (priceRule && (!here.terms.priceRule || dearestFirst(priceRule, here.terms.priceRule) < 0)) {
    return "price";
  }
  // That a car park has terms and an operator of its own is said of every one.
  if (there.place.carPark) return "none";
  if (status === "unknown" && here.terms.status !== status) return "doubt";
  if (discRequired && !here.terms.discRequired) return "disc";
  if (here.place.zones.length === 0) return "rules";
  if (![payee(here.place), UNKNOWN_OPERATOR_ID].includes(payee(there.place))) return "operator";
  const code = paymentZone(there.place.zones)?.code;
  return code && code !== paymentZone(here.place.zones)?.code ? "code" : "none";
}

function weightiestFirst(a: Neighbour, b: Neighbour): number {
  if (a.concern !== b.concern) return CONCERNS.indexOf(a.concern) - CONCERNS.indexOf(b.concern);
  const sooner = a.concern === "move" && a.moveBy! - b.moveBy!;
  const dearer = a.concern === "price" && dearestFirst(a.terms.priceRule!, b.terms.priceRule!);
  return sooner || dearer || a.distanceMeters - b.distanceMeters;
}

/** All within the position's error, weightiest first. Those that read alike stand once. */
export function neighboursOf(place: Place, placeIndex: PlaceIndex, at: Instant): Neighbour[] {
  const { spot, mayUseBay, timeline } = place;
  if (place.carPark) return [];
  const found = [
    ...bordersNear(placeIndex, spot).map(({ zone, across, distanceMeters }) => {
      return { name: zone.name, distanceMeters, ref: { spot: across, mayUseBay } };
    }),
    ...placeIndex
      .carParksNear(spot, positionErrorMeters(spot))
      .map(({ carPark, distanceMeters }) => {
        const ref = { spot: carPark.location, carParkId: carPark.id };
        return { name: carPark.name, distanceMeters, ref };
      }),
  ];
  if (found.length === 0) return [];

  const here = outlookAt(place, at);
  const neighbours = found.map(({ ref, ...named }) => {
    const there = outlookAt(placeOf(placeIndex, ref, timeline.vehicle), at);
    return { ...named, ...there, concern: concernOf(there, here) };
  });
  return groupsOf(neighbours.sort(weightiestFirst), ({ name, concern, moveBy, terms }) => {
    return [name, concern, moveBy, terms.status, terms.pricePerHourDkk, terms.reservedFor];
  }).map(([nearest]) => nearest);
}

/** The one that the card names. */
export function weightiestNeighbour(place: Place, placeIndex: PlaceIndex, at: Instant) {
  const [first] = neighboursOf(place, placeIndex, at);
  return first && first.concern !== "none" ? first : null;
}
