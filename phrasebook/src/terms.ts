import { feeOf, type MeteredFee } from "@kvarter/core";
import type { ComingTerms, DayChart, Instant, RuleContent, Terms } from "@kvarter/core";
import type { Vocabulary } from "./english.ts";
import { quantityPhrases } from "./quantities.ts";
import { capitalised, nonEmpty } from "./sentence.ts";
import { timePhrases } from "./times.ts";

function priceRange(fee: MeteredFee): [lowest: number, highest: number] {
  const prices = [fee, ...fee.steps].map((price) => price.pricePerHourDkk);
  return [Math.min(...prices), Math.max(...prices)];
}

/** Parts of sentences, uncapitalised, from which the other phrases are built. */
export function termsFragments(words: Vocabulary) {
  const { duration, hourlyPrice, hourlyRange } = quantityPhrases(words);
  const say = words.terms;

  /** "45 kr/h", or "10–27 kr/h" where it changes during the stay. */
  function price(rule: RuleContent): string {
    const fee = feeOf(rule);
    if (fee.kind !== "metered") return fee.kind === "unknown" ? say.paid : hourlyPrice(0);
    return hourlyRange(priceRange(fee));
  }

  const limit = (minutes: number) => say.max(duration(minutes));
  const first = (minutes: number) =>
    minutes === 60 ? say.firstHour : say.first(duration(minutes));
  const ban = (holder: Terms["reservedFor"] | undefined, reserved = say.reserved) =>
    holder ? reserved(words.holders[holder]) : say.noParking;

  /** `lasting` goes after the main duty: "20 kr/h until 18:00, max 2 hours". */
  function summary(terms: Terms, lasting?: string | null, current?: Terms): string {
    const [main, ...rest] = duties(terms, current);
    return [nonEmpty([main, lasting]).join(" "), ...rest].join(", ");
  }

  function duties(terms: Terms, current?: Terms): string[] {
    const { status, priceRule, freeMinutes, maxMinutes } = terms;
    if (status === "no_parking") return [ban(terms.reservedFor, say.reservedFor)];
    if (status === "free") return [terms.discRequired ? say.freeWithDisc : say.free];
    const newlyFree = freeMinutes > 0 && freeMinutes !== current?.freeMinutes;
    const limitGoesOn = priceRule && current?.priceRule && maxMinutes === current.maxMinutes;
    const known = nonEmpty([
      priceRule && price(priceRule),
      newlyFree && say.freeIfRegistered(first(freeMinutes)),
      maxMinutes !== null && !limitGoesOn && limit(maxMinutes),
    ]);
    if (known.length === 0) return [say.unknown];
    return status === "unknown" && current?.status !== status ? [...known, say.restUnknown] : known;
  }

  return { price, limit, first, ban, summary };
}

export function termsPhrases(words: Vocabulary) {
  const { duration, hourlyPrice, money, number, shortDuration } = quantityPhrases(words);
  const { moment, window } = timePhrases(words);
  const { ban, price, summary } = termsFragments(words);

  /** The word on the badge: "Paid", "Time limit", "Reserved". */
  function status({ status, reservedFor }: Terms): string {
    return reservedFor ? words.names.reserved : words.names.status[status];
  }

  function priceLabel(rule: RuleContent, amount: typeof money): string {
    const fee = feeOf(rule);
    if (fee.kind !== "metered") return words.names.status.paid;
    const [lowest, highest] = priceRange(fee);
    return lowest < highest ? words.terms.priceFrom(amount(lowest)) : amount(lowest);
  }

  function label(terms: Terms, amount: typeof money, length: typeof duration): string {
    if (terms.status !== "paid" && terms.status !== "time_limited") return status(terms);
    return nonEmpty([
      terms.priceRule && priceLabel(terms.priceRule, amount),
      terms.maxMinutes !== null && length(terms.maxMinutes),
    ]).join(" · ");
  }

  return {
    status,
    /** "Reserved: taxis" */
    reservedFor: (holder: Terms["reservedFor"]) => capitalised(ban(holder)),
    /** "45 kr/h, max 1 hour", "Free", "Reserved for taxis" */
    terms: (terms: Terms) => capitalised(summary(terms)),
    /** "Free from 17:00", as seen from `from`, without the asides that `current` shares. */
    change: ({ terms, start }: ComingTerms, from: Instant, current?: Terms) =>
      capitalised(summary(terms, words.time.from(moment(start, from)), current)),
    /** "30 kr/h" or "No charge". Null if that is not known. */
    charge(terms: Terms): string | null {
      if (terms.status === "no_parking") return status(terms);
      if (terms.priceRule) return terms.pricePerHourDkk === null ? null : price(terms.priceRule);
      const known = terms.status === "free" || terms.status === "time_limited";
      return known && !terms.incomplete ? words.uncharged.no_charge : null;
    },
    /** "45 kr/h", "from 10 kr/h", "3 h" */
    mapLabel: (terms: Terms) => label(terms, hourlyPrice, shortDuration),
    /** Labels for a band of the day bar, longest first. Show the first that fits. */
    bandLabels(terms: Terms): string[] {
      if (!terms.priceRule)
        return [duration, shortDuration].map((each) => label(terms, money, each));
      // "20 kr · 3 h" would read as the price of three hours.
      const max = (minutes: number) => words.terms.max(shortDuration(minutes));
      const priceAlone = [money, number].map((amount) => priceLabel(terms.priceRule!, amount));
      return [label(terms, money, max), ...priceAlone];
    },
    /** The day bar, for a screen reader. */
    dayChart: ({ bands }: DayChart) =>
      bands
        .map(
          ({ startMinute: start, endMinute: end, terms }) =>
            `${window({ start, end })}: ${summary(terms)}`,
        )
        .join("; "),
  };
}
