import { VEHICLE_SIZES, asksPayment, exemptionFrom } from "@kvarter/core";
import type { BayHolder, CostLine, RuleContent, RuleLine, VehicleTraits } from "@kvarter/core";
import type { Vocabulary } from "./english.ts";
import { quantityPhrases } from "./quantities.ts";
import { capitalised, joinWithAnd, nonEmpty } from "./sentence.ts";
import { termsFragments } from "./terms.ts";
import { timePhrases } from "./times.ts";

export interface RuleWords {
  /** "Mon–Fri" */
  days: string;
  /** "08:00–18:00" */
  windows: string[];
  /** "45 kr/h", "Max 2 hours", "No parking" */
  duty: string;
  /** The rest of what it asks, whom it spares, and its note. */
  details: string[];
  /** Why it does not bind the vehicle: "Electric vehicles exempt". Null if it does. */
  exemption: string | null;
}

export function rulePhrases(words: Vocabulary) {
  const { hourlyPrice, money, shortDuration } = quantityPhrases(words);
  const { days, window } = timePhrases(words);
  const { price, limit, first, ban } = termsFragments(words);
  const say = words.rules;

  function steps({ pricePerHourDkk, priceSteps = [] }: RuleContent): string | null {
    if (priceSteps.length === 0) return null;
    const prices = [pricePerHourDkk ?? 0, ...priceSteps.map((step) => step.pricePerHourDkk)];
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

  /** What the hourly price leaves out: free minutes, rising prices and the daily cap. */
  function priceDetails(rule: RuleContent): string[] {
    const { freeMinutes = 0, dailyMaxDkk, priceUnknown } = rule;
    return nonEmpty([
      priceUnknown && say.priceUnknown,
      freeMinutes > 0 && say.freeButRegister(first(freeMinutes)),
      steps(rule),
      dailyMaxDkk !== undefined && say.dailyMax(money(dailyMaxDkk)),
    ]).map(capitalised);
  }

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
    ruleLine(line: RuleLine, vehicle: VehicleTraits | null = null): RuleWords {
      const [duty = say.nothingAsked, ...rest] = duties(line);
      const spared = whoIsSpared(line.rule);
      const reason = exemptionFrom(line.rule, vehicle);
      const exemption = reason && spared[reason];
      const others = Object.values(spared).filter((text) => text !== exemption);
      return {
        days: days(line.days),
        windows: line.windows.map(window),
        duty,
        details: nonEmpty([...rest, ...others, line.rule.note]),
        exemption,
      };
    },
    /** How a part of a stay is charged: "45 kr/h", "Daily maximum reached". */
    costRate: ({ kind, pricePerHourDkk }: CostLine) =>
      kind === "charged" ? hourlyPrice(pricePerHourDkk) : words.uncharged[kind],
  };
}
