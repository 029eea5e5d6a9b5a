import { staysUnknown } from "@kvarter/core";
import type { CardFacts, Instant, Source, Status } from "@kvarter/core";
import type { Vocabulary } from "./english.ts";
import { quantityPhrases } from "./quantities.ts";
import { remarkPhrases, type Answer, type Remark } from "./remarks.ts";
import { rulePhrases } from "./rules.ts";
import { capitalised, joinWithDots, nonEmpty } from "./sentence.ts";
import { termsFragments, termsPhrases } from "./terms.ts";
import { timePhrases } from "./times.ts";

export interface CardWords extends Answer {
  status: Status;
  badge: string;
  remarks: Remark[];
  /** The quiet remarks: "2026 prices · approximate outline". */
  footnote: string | null;
}

interface CardOptions {
  /** Then nothing says "now". */
  previewing?: boolean;
  /** The vehicle that the card is tailored to. */
  vehicleName?: string;
}

export function cardPhrases(words: Vocabulary) {
  const { money } = quantityPhrases(words);
  const { sourceDate, moment } = timePhrases(words);
  const { summary, ban } = termsFragments(words);
  const { status, change } = termsPhrases(words);
  const { deadlineFigure, doubts, remarks, whoseLimit } = remarkPhrases(words);
  const { priceYears } = rulePhrases(words);
  const say = words.card;

  const until = (end: Instant | null, from: Instant) =>
    end === null ? null : words.time.until(moment(end, from));

  const credit = ({ publisher, outlineDate }: Source) =>
    nonEmpty([publisher, outlineDate && sourceDate(outlineDate.slice(0, 7))]).join(", ");

  function headline({ at, terms, next }: CardFacts, previewing: boolean): string {
    switch (terms.status) {
      case "no_data":
        return say.noData;
      case "unknown":
        return say.checkSign;
      case "no_parking":
        if (terms.reservedFor || !next) return ban(terms.reservedFor);
        return summary(terms, until(next.start, at));
      case "paid":
        return next ? `${words.terms.paid} ${until(next.start, at)}` : say.alwaysPaid;
      case "time_limited":
        return summary(terms);
      case "free":
        return previewing ? words.terms.free : say.freeNow;
    }
  }

  function follows(facts: CardFacts): string | null {
    const { at, terms, next, doubts } = facts;
    if (!next) return terms.status === "no_data" || doubts.length > 0 ? null : say.steady;
    if (staysUnknown(facts)) return null;
    if (terms.status === "free" || terms.reservedFor) {
      return `${until(next.start, at)}, ${say.thereafter(summary(next.terms))}`;
    }
    // Only these two headlines have already said when the change comes.
    if (terms.status !== "paid" && terms.status !== "no_parking") return change(next, at, terms);
    return say.thereafter(summary(next.terms, until(next.end, at), terms));
  }

  function figure({ at, figure }: CardFacts): CardWords["figure"] {
    if (!figure) return null;
    if (figure.kind === "no_charge")
      return { value: money(0), caption: say.perHour, status: "free" };
    if (figure.kind !== "price") return deadlineFigure(figure.at, at);
    const { pricePerHourDkk, priceSteps: [step] = [], freeMinutes } = figure.rule;
    const stepCaption =
      step?.afterMinutes === 60 && !freeMinutes ? words.terms.firstHour : say.perHourAtFirst;
    return {
      value: money(pricePerHourDkk ?? 0),
      caption: step ? stepCaption : say.perHour,
      status: "paid",
    };
  }

  return {
    doubts,
    whoseLimit,
    card: (facts: CardFacts, { previewing = false, vehicleName }: CardOptions = {}): CardWords => ({
      status: facts.terms.status,
      badge: status(facts.terms),
      headline: capitalised(headline(facts, previewing)),
      figure: figure(facts),
      follows: follows(facts),
      remarks: remarks(facts, previewing),
      footnote:
        joinWithDots(
          facts.privateLand && say.privateLand,
          vehicleName && say.forVehicle(vehicleName),
          priceYears(facts),
          facts.approximateOutline && say.approximateOutline,
          facts.unconfirmedSource && say.unconfirmed(credit(facts.unconfirmedSource)),
        ) || null,
    }),
  };
}
