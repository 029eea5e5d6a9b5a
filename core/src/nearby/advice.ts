import { isSaidToHaveNoFee } from "../place/car-park.ts";
import { isHere, isOpenOffer, type NearbyPlace } from "./places.ts";
import { nearestFirst } from "./sites.ts";

/** The stay that is compared when the driver has chosen none. */
export const USUAL_STAY_MINUTES = 120;

/** A town centre has hundreds of kerbs, and nobody reads further than this on a phone. */
export const LONGEST_NEARBY_LIST = 40;

/** A saving that nobody asked about must be both, to be worth a line on the card. */
const CLEAR_SAVING = { dkk: 10, share: 0.25 };

export type Advice =
  | { kind: "allowed"; place: NearbyPlace }
  | { kind: "cheaper"; place: NearbyPlace; savingDkk: number; clear: boolean };

/** The nearest lawful place if the stay is not allowed here, or else the cheapest, if that saves. */
export function adviceFor(here: NearbyPlace | null, places: NearbyPlace[]): Advice | null {
  const offers = places.filter(isOpenOffer);
  if (!here || !offers[0]) return null;
  const { overstay, costDkk } = here.outcome;
  if (overstay) return { kind: "allowed", place: offers.sort(nearestFirst)[0]! };
  if (costDkk === null) return null;
  const savingDkk = Math.round((costDkk - offers[0].outcome.costDkk!) * 100) / 100;
  const clear = savingDkk >= Math.max(CLEAR_SAVING.dkk, CLEAR_SAVING.share * costDkk);
  return savingDkk > 0 ? { kind: "cheaper", place: offers[0], savingDkk, clear } : null;
}

/**
 * The few places that a card has room for, in their order. The spot and the advice are always among
 * them. A kerb or lot that is no cheaper than the zone around it waits for the full list, and so do a
 * second place of one name and whatever is not an open offer.
 */
export function shortlist(here: NearbyPlace | null, places: NearbyPlace[], length: number) {
  const addsNothing = (place: NearbyPlace, index: number) =>
    places.some(
      (other, otherIndex) =>
        (otherIndex < index && other.name === place.name) ||
        (place.zones.findIndex(({ id }) => id === other.zones[0]?.id) > 0 &&
          other.outcome.costDkk === place.outcome.costDkk),
    );
  const refused = here?.outcome.overstay ? [here] : [];
  const chosen = new Set([...refused, ...places.filter(isHere)]);
  const advice = adviceFor(here, places);
  if (advice) chosen.add(advice.place);
  for (const choosy of [true, false]) {
    places.forEach((place, index) => {
      if (chosen.size >= length) return;
      if (!choosy || (isOpenOffer(place) && !addsNothing(place, index))) chosen.add(place);
    });
  }
  return [...refused, ...places.filter((place) => chosen.has(place))];
}

/** All that is known of the place just now is that OpenStreetMap says it has no fee. */
export function isKnownOnlyAsFeeless({ outcome: { terms }, carPark, zones }: NearbyPlace) {
  const place = carPark ?? zones[0]!;
  return (
    terms.status === "unknown" &&
    terms.maxMinutes === null &&
    place.gaps?.length === 1 &&
    isSaidToHaveNoFee(place, terms)
  );
}

/** The nearest places of which more is known than that they exist, and then the others. */
export function nearestKnown(places: NearbyPlace[], length: number): NearbyPlace[] {
  const isBlank = (place: NearbyPlace) =>
    Number(place.outcome.terms.status === "unknown" && !isKnownOnlyAsFeeless(place));
  return [...places]
    .sort((a, b) => isBlank(a) - isBlank(b) || nearestFirst(a, b))
    .slice(0, length)
    .sort(nearestFirst);
}
