import {
  clockText,
  type Caveats,
  type CardFacts,
  type Instant,
  type SpotFacts,
} from "@kvarter/core";
import type { Vocabulary } from "./english.ts";
import { rulePhrases } from "./rules.ts";
import { joinWithDots, nonEmpty } from "./sentence.ts";
import { termsFragments, termsPhrases } from "./terms.ts";
import { timePhrases } from "./times.ts";

/** Something that a driver must know besides the card's headline. */
export interface Remark {
  /** Tells a screen which icon and colour to give it. */
  kind: "price" | "limit" | "ban" | "doubt" | "diesel";
  text: string;
}

export function remarkPhrases(words: Vocabulary) {
  const { moment } = timePhrases(words);
  const { price, limit } = termsFragments(words);
  const { change } = termsPhrases(words);
  const { priceDetails } = rulePhrases(words);
  const say = words.card;

  /** What to do about limit and disc, leaving out what the headline and the figure say. */
  function stayRemarks({ at, terms, stay, figure, laterRestriction }: CardFacts): Remark[] {
    if (terms.status === "no_parking") return [];
    const limitIsHeadline = terms.status === "time_limited";
    const parked = stay.arrival < at && (stay.discTime !== null || stay.moveReason === "limit");
    const disc =
      stay.discTime !== null && (parked ? say.discAt : say.setDisc)(clockText(stay.discTime));
    const onArrival = [
      limitIsHeadline && !terms.incomplete && say.noCharge,
      !limitIsHeadline && terms.maxMinutes !== null && limit(terms.maxMinutes),
      parked && say.arrived(moment(stay.arrival, at)),
      terms.discRequired && disc,
    ];
    const alreadySaid = (figure && "at" in figure) || laterRestriction?.start === stay.moveBy;
    const deadline = (moveBy: Instant) =>
      `${moveBy > at ? say.moveBy : say.ranOut} ${moment(moveBy, at)}`;
    const ahead = [
      !terms.discRequired && disc,
      stay.moveBy !== null && !alreadySaid && deadline(stay.moveBy),
    ];
    if (!laterRestriction) return [{ kind: "limit", text: joinWithDots(...onArrival, ...ahead) }];
    const restriction = { ...laterRestriction.terms, priceRule: null, freeMinutes: 0 };
    const cause = change({ ...laterRestriction, terms: restriction }, at, terms);
    return [
      { kind: "limit", text: joinWithDots(...onArrival) },
      { kind: stay.moveReason ?? "limit", text: joinWithDots(cause, ...ahead) },
    ];
  }

  /** Each reason to check the sign, with the publisher's words. */
  function doubts({ doubts: all }: Caveats): string[] {
    return [...new Set(all.map(({ reason }) => reason))].map((reason) => {
      const texts = nonEmpty(all.map((doubt) => doubt.reason === reason && doubt.text));
      return nonEmpty([words.doubts[reason], texts.map(words.quoted).join(", ")]).join(": ");
    });
  }

  function remarks(facts: CardFacts & Partial<SpotFacts>): Remark[] {
    const { at, terms, laterPayment } = facts;
    const prices = terms.priceRule ? priceDetails(terms.priceRule) : [];
    if (terms.status === "unknown" && terms.pricePerHourDkk !== null) {
      prices.unshift(joinWithDots(words.terms.paid, price(terms.priceRule!)));
    }
    if (laterPayment) prices.push(change(laterPayment, at));
    const warning = terms.status === "unknown" ? "" : `${say.checkSign}. `;
    return [
      ...doubts(facts).map((text, index): Remark => ({
        kind: "doubt",
        text: index === 0 ? warning + text : text,
      })),
      ...stayRemarks(facts).filter(({ text }) => text),
      ...prices.map((text): Remark => ({ kind: "price", text })),
      ...(facts.dieselTown ? [{ kind: "diesel", text: say.diesel } as const] : []),
    ];
  }

  return { doubts, remarks };
}
