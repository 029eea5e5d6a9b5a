import { clockText } from "@kvarter/core";
import type { Glance, Instant, SpotGlance, Status } from "@kvarter/core";
import type { Vocabulary } from "./english.ts";
import { quantityPhrases } from "./quantities.ts";
import { rulePhrases } from "./rules.ts";
import { capitalised, dotted, present } from "./sentence.ts";
import { termsFragments, termsPhrases } from "./terms.ts";
import { timePhrases } from "./times.ts";

export interface Remark {
  /** Tells a screen which icon and colour to give it. */
  kind: "price" | "limit" | "ban" | "doubt" | "diesel";
  text: string;
}

export interface CardWords {
  status: Status;
  badge: string;
  headline: string;
  /** `status` is the one whose colour the figure takes. */
  figure: { value: string; caption: string; status: Status } | null;
  follows: string | null;
  remarks: Remark[];
  /** The quiet remarks: "2026 prices · approximate outline". */
  footnote: string | null;
}

interface CardOptions {
  /** Then nothing says "now". */
  previewing?: boolean;
  /** The vehicle that the glance is tailored to. */
  vehicleName?: string;
}

export function cardPhrases(words: Vocabulary) {
  const { money } = quantityPhrases(words);
  const { moment, dayUnlessSame } = timePhrases(words);
  const { summary, price, limit } = termsFragments(words);
  const { status, change } = termsPhrases(words);
  const { priceDetails } = rulePhrases(words);
  const say = words.card;

  const until = (end: Instant | null, from: Instant) =>
    end === null ? null : words.time.until(moment(end, from));

  function headline({ at, terms, next }: Glance, previewing: boolean): string {
    switch (terms.status) {
      case "no_data":
        return say.noData;
      case "unknown":
        return say.checkSign;
      case "no_parking":
        return summary(terms, next && !terms.reservedFor ? until(next.start, at) : null);
      case "paid":
        return next ? `${words.terms.paid} ${until(next.start, at)}` : say.alwaysPaid;
      case "time_limited":
        return summary(terms);
      case "free":
        return previewing ? words.terms.free : say.freeNow;
    }
  }

  function follows({ at, terms, next }: Glance): string | null {
    if (!next) return terms.status === "no_data" || terms.status === "unknown" ? null : say.steady;
    if (terms.status === "free" || terms.reservedFor) {
      return `${until(next.start, at)}, ${say.thereafter(summary(next.terms))}`;
    }
    // Only these two headlines have already said when the change comes.
    if (terms.status !== "paid" && terms.status !== "no_parking") return change(next, at);
    return say.thereafter(summary(next.terms, until(next.end, at), terms));
  }

  function figure({ at, figure }: Glance): CardWords["figure"] {
    if (!figure) return null;
    if (figure.kind === "no_charge")
      return { value: money(0), caption: say.perHour, status: "free" };
    if (figure.kind === "move_by") {
      const caption = present([say.moveBy, dayUnlessSame(figure.at, at)]).join(" ");
      return { value: clockText(figure.at), caption, status: "time_limited" };
    }
    const { pricePerHourDkk, priceSteps: [step] = [], freeMinutes } = figure.rule;
    const stepCaption =
      step?.afterMinutes === 60 && !freeMinutes ? words.terms.firstHour : say.perHourAtFirst;
    return {
      value: money(pricePerHourDkk ?? 0),
      caption: step ? stepCaption : say.perHour,
      status: "paid",
    };
  }

  /** What to do about limit and disc, leaving out what the headline and the figure say. */
  function stayRemarks({ at, terms, stay, figure, laterRestriction }: Glance): Remark[] {
    if (terms.status === "no_parking") return [];
    const limitIsHeadline = terms.status === "time_limited";
    const disc = stay.discTime !== null && say.setDisc(clockText(stay.discTime));
    const onArrival = [
      limitIsHeadline && !terms.incomplete && say.noCharge,
      !limitIsHeadline && terms.maxMinutes !== null && limit(terms.maxMinutes),
      terms.discRequired && disc,
    ];
    const alreadySaid = figure?.kind === "move_by" || laterRestriction?.start === stay.moveBy;
    const ahead = [
      !terms.discRequired && disc,
      stay.moveBy !== null && !alreadySaid && `${say.moveBy} ${moment(stay.moveBy, at)}`,
    ];
    if (!laterRestriction) return [{ kind: "limit", text: dotted(...onArrival, ...ahead) }];
    return [
      { kind: "limit", text: dotted(...onArrival) },
      { kind: stay.moveReason ?? "limit", text: dotted(change(laterRestriction, at), ...ahead) },
    ];
  }

  /** Each reason to check the sign, with the publisher's words. */
  function doubts(glance: Glance): string[] {
    const texts = glance.doubts.map(({ reason, text }) =>
      present([words.doubts[reason], text && words.quoted(text)]).join(": "),
    );
    return [...new Set(texts)];
  }

  function remarks(glance: Glance & Partial<SpotGlance>): Remark[] {
    const { at, terms, laterPayment, laterRestriction } = glance;
    const prices = terms.priceRule ? priceDetails(terms.priceRule) : [];
    if (terms.status === "unknown" && terms.pricePerHourDkk !== null) {
      prices.unshift(dotted(words.terms.paid, price(terms.priceRule!)));
    }
    if (laterPayment && laterPayment.start !== laterRestriction?.start) {
      prices.push(change(laterPayment, at));
    }
    const warning = terms.status === "unknown" ? "" : `${say.checkSign}. `;
    return [
      ...doubts(glance).map((text, index): Remark => ({
        kind: "doubt",
        text: index === 0 ? warning + text : text,
      })),
      ...stayRemarks(glance).filter(({ text }) => text),
      ...prices.map((text): Remark => ({ kind: "price", text })),
      ...(glance.dieselTown ? [{ kind: "diesel", text: say.diesel } as const] : []),
    ];
  }

  return {
    doubts,
    card: (glance: Glance, { previewing = false, vehicleName }: CardOptions = {}): CardWords => ({
      status: glance.terms.status,
      badge: status(glance.terms),
      headline: capitalised(headline(glance, previewing)),
      figure: figure(glance),
      follows: follows(glance),
      remarks: remarks(glance),
      footnote:
        dotted(
          glance.privateLand && say.privateLand,
          vehicleName && say.forVehicle(vehicleName),
          glance.pastPriceYear !== null && say.priceYear(glance.pastPriceYear),
          glance.approximateOutline && say.approximateOutline,
        ) || null,
    }),
  };
}
