import { VEHICLE_SIZES, asksPayment, exemptionFrom, feeOf, freeMinutesOf } from "@kvarter/core";
import type { BayHolder, CostLine, RuleContent, RuleLine, VehicleTraits } from "@kvarter/core";
import type { Condition, MeteredFee, PriceYears } from "@kvarter/core";
import type { Vocabulary } from "./english.ts";
import { quantityPhrases } from "./quantities.ts";
import { capitalised, joinWithAnd, joinWithDots, nonEmpty } from "./sentence.ts";
import { termsFragments } from "./terms.ts";
import { timePhrases } from "./times.ts";

export interface RuleWords {
  /** "Mon–Fri" */
  days: string;
  /** "08:00–18:00" */
  windows: string[];
  /** "45 kr/h", "Max 2 hours", "No parking" */
  duty: string;
  /** Its dates, the rest of what it asks, the year of an old price, whom it spares, and its note. */
  details: string[];
  /** Why it does not bind the vehicle: "Electric vehicles exempt". Null if it does. */
  exemption: string | null;
}

export function rulePhrases(words: Vocabulary) {
  const { hourlyPrice, money, shortDuration } = quantityPhrases(words);
  const { dates, days, fullDate, window } = timePhrases(words);
  const { price, limit, first, ban } = termsFragments(words);
  const say = words.rules;

  function steps({ pricePerHourDkk, steps: priceSteps }: MeteredFee): string | null {
    if (priceSteps.length === 0) return null;
    const prices = [pricePerHourDkk, ...priceSteps.map((step) => step.pricePerHourDkk)];
    const hourly = priceSteps.every((step, index) => step.afterMinutes === (index + 1) * 60);
    // Danish decimal commas would be lost among the commas of a list.
    if (hourly && prices.every(Number.isInteger)) {
      return say.hourByHour(prices.slice(0, -1).join(", "), money(prices.at(-1)!));
    }
    const later = priceSteps.map((step) =>
      say.priceAfter(hourlyPrice(step.pricePerHourDkk), shortDuration(step.afterMinutes)),
    );
    return [hourlyPrice(prices[0]!), ...later].join(", ");
  }

  const started = (minutes: number) =>
    minutes === 60 ? say.startedHour : say.startedBlock(shortDuration(minutes));

  const meterDetails = (fee: MeteredFee) => [
    steps(fee),
    fee.billingMinutes > 1 && say.paidInFull(started(fee.billingMinutes)),
    fee.dailyMaxDkk !== null && say.dailyMax(money(fee.dailyMaxDkk)),
  ];

  /** What the hourly price leaves out: free minutes, rising prices, started hours and the cap. */
  function priceDetails(rule: RuleContent): string[] {
    const fee = feeOf(rule);
    const freeMinutes = freeMinutesOf(fee);
    return nonEmpty([
      fee.kind === "unknown" && say.priceUnknown,
      freeMinutes > 0 && say.freeButRegister(first(freeMinutes)),
      ...(fee.kind === "metered" ? meterDetails(fee) : []),
    ]).map(capitalised);
  }

  const condition = (name: Condition) => words.conditions[name];

  function whoIsSpared({ exemptFuels, allowedSizes }: RuleContent) {
    const fuels = exemptFuels.map((fuel) => words.fuelGroups[fuel]);
    const sizes = allowedSizes.map((size) => words.sizeGroups[size]);
    const everySize = sizes.length === 0 || sizes.length === VEHICLE_SIZES.length;
    return {
      fuel: fuels.length > 0 ? capitalised(say.exempt(joinWithAnd(fuels, words.and))) : null,
      size: everySize ? null : say.onlyFor(joinWithAnd(sizes, words.and)),
    };
  }

  function duties({ rule, status }: RuleLine): string[] {
    if (status === "no_parking") return [capitalised(ban(rule.reservedFor))];
    const paid = asksPayment(rule);
    return nonEmpty([
      paid && capitalised(price(rule)),
      rule.maxMinutes !== null && capitalised(limit(rule.maxMinutes)),
      rule.discRequired && say.discRequired,
      ...(paid ? priceDetails(rule) : []),
    ]);
  }

  return {
    priceDetails,
    /** "Electric cars" */
    bayHolder: (holder: BayHolder) => capitalised(words.holders[holder]),
    /** "Customers only" */
    condition,
    /** "2026 prices" or, where the years differ, "18 kr/h is a 2026 price". */
    priceYears({ pastPriceYear, olderPrices }: PriceYears): string | null {
      if (pastPriceYear === null) return null;
      const each = olderPrices.map(({ rule, year }) => words.card.olderPrice(price(rule), year));
      return joinWithDots(...each) || words.card.priceYear(pastPriceYear);
    },
    ruleLine(
      line: RuleLine,
      vehicle: VehicleTraits | null = null,
      holderOf: readonly BayHolder[] = [],
    ): RuleWords {
      const { rule, lapsed, pastPriceYear } = line;
      const nothing = feeOf(rule).kind === "free" ? words.uncharged.no_charge : say.nothingAsked;
      const [duty = nothing, ...rest] = duties(line);
      const spared = whoIsSpared(rule);
      const reason = exemptionFrom(rule, vehicle, holderOf);
      const exemption = reason === "bay" ? say.yourBay : reason && spared[reason];
      return {
        days: days(line.days),
        windows: line.windows.map(window),
        duty,
        details: nonEmpty([
          lapsed ? say.lapsed(fullDate(rule.validUntil!)) : dates(rule),
          ...rest,
          pastPriceYear ? say.priceYear(pastPriceYear) : null,
          ...(rule.conditions ?? []).map(condition),
          ...Object.values(spared).filter((text) => text !== exemption),
          rule.note,
        ]),
        exemption,
      };
    },
    /** How a part of a stay is charged: "45 kr/h, each started hour", "Daily maximum reached". */
    costRate({ kind, pricePerHourDkk, billingMinutes }: CostLine): string {
      if (kind !== "charged") return words.uncharged[kind];
      const block = billingMinutes > 1 && started(billingMinutes);
      return nonEmpty([hourlyPrice(pricePerHourDkk), block]).join(", ");
    },
  };
}
