import { UNKNOWN_OPERATOR_ID, paymentZone, type Operator } from "@kvarter/core";
import type {
  EnvironmentalTown,
  Instant,
  NearbyCarPark,
  Neighbour,
  SpotFacts,
} from "@kvarter/core";
import { cardPhrases } from "./card.ts";
import type { Vocabulary } from "./english.ts";
import { placePhrases } from "./places.ts";
import { quantityPhrases } from "./quantities.ts";
import { capitalised, nonEmpty } from "./sentence.ts";
import { termsFragments } from "./terms.ts";
import { timePhrases } from "./times.ts";

export function spotPhrases(words: Vocabulary) {
  const { distance } = quantityPhrases(words);
  const { summary } = termsFragments(words);
  const { card } = cardPhrases(words);
  const { moment } = timePhrases(words);
  const { placeName } = placePhrases(words);
  const say = words.spot;

  /** "17 kr/h", "no parking from 15:00" */
  function termsThere({ terms, ahead, concern, place }: Neighbour, at: Instant): string {
    if (ahead && concern === "move") {
      const restriction = { ...ahead.terms, priceRule: null, freeMinutes: 0 };
      return summary(restriction, words.time.from(moment(ahead.start, at)));
    }
    const code = concern === "code" && paymentZone(place.zones)?.code;
    return nonEmpty([
      summary({ ...terms, freeMinutes: 0 }),
      concern === "operator" && say.otherOperator,
      code && say.otherCode(code),
    ]).join(", ");
  }

  const away = (name: string, meters: number) => say.away(placeName(name), distance(meters));

  /** "Gul zone, 15 m away: 17 kr/h" */
  function neighbour(other: Neighbour, at: Instant): string {
    const { name, distanceMeters, place, concern } = other;
    const weighty = concern === "move" || concern === "price";
    const terms = (weighty || !place.carPark) && termsThere(other, at);
    return `${away(name, distanceMeters)}: ${nonEmpty([place.carPark && say.ownTerms, terms]).join(", ")}`;
  }

  const nearbyCarPark = ({ carPark, distanceMeters }: NearbyCarPark) =>
    `${away(carPark.name, distanceMeters)}: ${say.ownTerms}`;
  const dieselNotice = (town: EnvironmentalTown) => words.spot.diesel(words.towns[town]);

  return {
    neighbour,
    neighbourTerms: (other: Neighbour, at: Instant) => capitalised(termsThere(other, at)),
    nearbyCarPark,
    dieselNotice,
    operatorName: (operator?: Pick<Operator, "id" | "name"> | null) =>
      operator && operator.id !== UNKNOWN_OPERATOR_ID ? operator.name : words.operators.unknown,
    /** Every other way to pay is a brand name. */
    wayToPay: (method: string) => (method === "Pay machine" ? words.operators.payMachine : method),
    /** The whole card as lines of plain text. */
    cardLines(facts: SpotFacts, { operator }: { operator?: string } = {}) {
      const { headline, figure, follows, remarks, footnote } = card(facts);
      const figureParts = figure ? [figure.value, figure.caption] : [];
      if (facts.figure?.kind === "move_by") figureParts.reverse();
      return nonEmpty([
        nonEmpty([facts.zones[0] && placeName(facts.zones[0].name), operator]).join(" · "),
        headline,
        follows,
        capitalised(figureParts.join(" ")),
        ...remarks.filter(({ kind }) => kind !== "diesel").map(({ text }) => text),
        facts.neighbour && neighbour(facts.neighbour, facts.at),
        ...facts.carParks.map(nearbyCarPark),
        facts.dieselTown && dieselNotice(facts.dieselTown),
        footnote,
      ]);
    },
  };
}
