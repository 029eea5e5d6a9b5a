import { UNKNOWN_OPERATOR_ID, type Operator } from "@kvarter/core";
import type { EnvironmentalTown, NearbyBorder, NearbyCarPark, SpotFacts } from "@kvarter/core";
import { cardPhrases } from "./card.ts";
import type { Vocabulary } from "./english.ts";
import { quantityPhrases } from "./quantities.ts";
import { capitalised, nonEmpty } from "./sentence.ts";
import { termsFragments } from "./terms.ts";

export function spotPhrases(words: Vocabulary) {
  const { distance } = quantityPhrases(words);
  const { summary } = termsFragments(words);
  const { card } = cardPhrases(words);

  /** "Gul zone, 17 kr/h, starts 15 m away" */
  const border = ({ zone, terms, distanceMeters }: NearbyBorder) =>
    words.spot.border(zone.name, summary({ ...terms, freeMinutes: 0 }), distance(distanceMeters));
  /** "Israels Plads, 30 m away" */
  const nearbyCarPark = ({ carPark, distanceMeters }: NearbyCarPark) =>
    words.spot.carPark(carPark.name, distance(distanceMeters));
  const dieselNotice = (town: EnvironmentalTown) => words.spot.diesel(words.towns[town]);

  return {
    border,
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
        nonEmpty([facts.zones[0]?.name, operator]).join(" · "),
        headline,
        follows,
        capitalised(figureParts.join(" ")),
        ...remarks.filter(({ kind }) => kind !== "diesel").map(({ text }) => text),
        facts.border && border(facts.border),
        ...facts.carParks.map(nearbyCarPark),
        facts.dieselTown && dieselNotice(facts.dieselTown),
        footnote,
      ]);
    },
  };
}
