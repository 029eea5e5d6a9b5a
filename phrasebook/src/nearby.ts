import {
  USUAL_STAY_MINUTES,
  isHere,
  isKnownOnlyAsFeeless,
  sizeOf,
  stockNameOf,
  wallClock,
  weekdayOf,
} from "@kvarter/core";
import type { Advice, Instant, NearbyPlace, StayOutcome, StaySpan } from "@kvarter/core";
import type { Vocabulary } from "./english.ts";
import { placePhrases } from "./places.ts";
import { quantityPhrases } from "./quantities.ts";
import { capitalised, joinWithDots, nonEmpty } from "./sentence.ts";
import { termsFragments, termsPhrases } from "./terms.ts";
import { timePhrases } from "./times.ts";

/** One row of a list of places. */
export interface NearbyWords {
  name: string;
  note: string;
  figure: string | null;
  distance: string;
}

export function nearbyPhrases(words: Vocabulary) {
  const { distance, duration, hourlyRange, money } = quantityPhrases(words);
  const { dayName, dayUnlessSame, moment, span } = timePhrases(words);
  const { ban, limit, summary } = termsFragments(words);
  const { mapLabel } = termsPhrases(words);
  const { placeName } = placePhrases(words);
  const say = words.nearby;

  /** A straight line is only a rough guide to the walk. */
  const roughly = (meters: number) => distance(Math.max(10, Math.round(meters / 10) * 10));

  function rates({ hourlyPrices }: StayOutcome): string | null {
    return hourlyPrices.length > 0 ? hourlyRange(hourlyPrices) : null;
  }

  function stayParts({ overstay, costDkk, needsDisc, conditions, terms }: StayOutcome): string[] {
    if (overstay) return [say.notAllowed];
    if (costDkk === null) return [words.names.status[terms.status === "paid" ? "paid" : "unknown"]];
    // "0 kr" alone would read as if there were nothing to see to.
    const duty = conditions[0] ? say.conditions[conditions[0]] : needsDisc && say.disc;
    return nonEmpty([money(costDkk), costDkk === 0 && duty]);
  }

  /** Who may park there, and how far the figure can be trusted. */
  const provisos = ({ heldBay, conditions, pastPriceYear }: StayOutcome) => [
    heldBay && ban(heldBay),
    ...conditions.map((condition) => say.conditions[condition]),
    pastPriceYear !== null && words.card.priceYear(pastPriceYear),
  ];

  function stayNotes(outcome: StayOutcome, from: Instant) {
    const { overstay, moveBy, costDkk, known, needsDisc, terms } = outcome;
    const move = moveBy !== null && say.moveBy(moment(moveBy, from));
    if (overstay) return [terms.status === "no_parking" ? ban(terms.reservedFor) : move];
    return [
      costDkk === null ? say.costUnknown : rates(outcome),
      costDkk !== null && !known && say.checkSign,
      needsDisc && say.setDisc,
      move,
      ...provisos(costDkk ? outcome : { ...outcome, pastPriceYear: null }),
    ];
  }

  /** The price itself is the row's figure. */
  function arrivalNotes({ terms, paidUntil }: StayOutcome, at: Instant) {
    if (terms.status !== "paid") return [summary(terms)];
    const until = paidUntil !== null && words.time.until(moment(paidUntil, at));
    return [
      nonEmpty([words.terms.paid, until]).join(" "),
      terms.maxMinutes !== null && limit(terms.maxMinutes),
    ];
  }

  return {
    /** "Fri 18:00–23:00". It names the day even if that is today. */
    staySpan({ from, until }: StaySpan, now: Instant): string {
      const today = dayUnlessSame(from, now) === null;
      const times = span(from, until, now);
      return capitalised(today ? `${dayName(weekdayOf(wallClock(now).day))} ${times}` : times);
    },
    /** "90 kr", "0 kr · disc", "Not allowed" */
    stayLabel: (outcome: StayOutcome) => stayParts(outcome).join(" · "),
    /** A place by what a stay comes to there. */
    placeForStay(place: NearbyPlace, from: Instant): NearbyWords {
      const { outcome, carPark, distanceMeters } = place;
      const own = outcome.parkedSince
        ? say.parkedSince(moment(outcome.parkedSince, from))
        : place.name && say.yourSpot;
      const kind = isHere(place) ? own : carPark && !stockNameOf(place.name) && say.carPark;
      const total = outcome.costDkk === null ? null : money(outcome.costDkk);
      return {
        name: placeName(place.name) || capitalised(say.yourSpot),
        note: joinWithDots(kind, ...stayNotes(outcome, from)) || words.uncharged.no_charge,
        figure: outcome.overstay ? say.notAllowed : total,
        distance: isHere(place) ? say.here : roughly(distanceMeters),
      };
    },
    /** A place by its terms on arrival. */
    placeOnArrival(place: NearbyPlace, at: Instant): NearbyWords {
      const { name, outcome, zones, carPark, distanceMeters } = place;
      const { terms, moveBy } = outcome;
      const { source } = carPark ?? zones[0]!;
      const move = moveBy !== null && terms.maxMinutes === null && say.moveBy(moment(moveBy, at));
      // A row has one line, and so one reason to doubt it.
      const credit =
        outcome.pastPriceYear === null &&
        source?.unconfirmed &&
        source.publisher.replace(/^© | contributors$/g, "");
      const notes = isKnownOnlyAsFeeless(place) ? [say.noFee] : arrivalNotes(outcome, at);
      const oneFigure = terms.priceRule ? { ...terms, maxMinutes: null } : terms;
      return {
        name: placeName(name),
        note: joinWithDots(...notes, move, ...provisos(outcome), credit),
        figure: terms.status === "unknown" ? null : mapLabel(oneFigure),
        distance: roughly(distanceMeters),
      };
    },
    /** "Save 90 kr in Nordvest". A warning comes before a saving. */
    stayHeadline(here: NearbyPlace | null, advice: Advice | null): string {
      if (!here) return words.card.noData;
      if (here.outcome.overstay) return say.notAllowedHere;
      if (!here.outcome.known) return say.unknownHere;
      if (advice?.kind !== "cheaper") return say.costHere(money(here.outcome.costDkk!));
      const { place, savingDkk } = advice;
      const [zone] = place.zones;
      return (zone && sizeOf(zone) === "district" ? say.save : say.saveAt)(
        money(savingDkk),
        placeName(place.name),
      );
    },
    /** "Cheaper nearby" and "27 kr/h in 360 m", for a driver who has chosen no stay. */
    advice({ kind, place: { outcome, distanceMeters } }: Advice) {
      const [terms, ...duty] = rates(outcome) ? [rates(outcome)] : stayParts(outcome);
      const allowed = capitalised(say.allowed(duration(USUAL_STAY_MINUTES)));
      return {
        lead: kind === "cheaper" ? say.cheaper : allowed,
        text: [say.away(terms!, roughly(distanceMeters)), ...duty].join(" · "),
      };
    },
  };
}
