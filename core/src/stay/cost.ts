import type { Rule } from "../model/catalogue.ts";
import { wallClock } from "../time/copenhagen.ts";
import { MINUTE_MS, dropSeconds, type Instant } from "../time/instant.ts";
import type { Terms } from "../timeline/terms.ts";
import type { Timeline } from "../timeline/timeline.ts";

export interface CostLine {
  kind: "charged" | "free_minutes" | "daily_cap" | "no_charge";
  start: Instant;
  end: Instant;
  /** 0 unless the line is charged. */
  pricePerHourDkk: number;
  costDkk: number;
}

export type CostObstacle = "banned" | "rules_unknown" | "price_unknown";

export type Cost =
  | { totalDkk: number; lines: CostLine[] }
  | { totalDkk: null; obstacle: CostObstacle; from: Instant };

// Money is counted in sixtieths of an øre, so that a minute at any hourly price is a whole number.
const unitsPerMinute = (pricePerHourDkk: number) => Math.round(pricePerHourDkk * 100);
const toUnits = (dkk: number) => Math.round(dkk * 100) * 60;
const toOre = (units: number) => Math.floor((units + 30) / 60);

interface Meter {
  paidMinutes: number;
  paidMinutesToday: number;
  unitsToday: number;
}

/** A price that holds for the next so many minutes, up to a ceiling. */
interface Rate extends Pick<CostLine, "kind" | "pricePerHourDkk"> {
  minutes: number;
  unitsLeft: number;
}

function gratis(kind: CostLine["kind"], minutes = Infinity): Rate {
  return { kind, pricePerHourDkk: 0, minutes, unitsLeft: 0 };
}

function currentRate(rule: Rule | null, meter: Meter): Rate {
  if (!rule) return gratis("no_charge");
  const freeLeft = (rule.freeMinutes ?? 0) - meter.paidMinutes;
  if (freeLeft > 0) return gratis("free_minutes", freeLeft);
  const unitsLeft = toUnits(rule.dailyMaxDkk ?? Infinity) - meter.unitsToday;
  if (unitsLeft <= 0) return gratis("daily_cap");

  const steps = rule.priceSteps ?? [];
  const reached = steps.filter((step) => step.afterMinutes <= meter.paidMinutesToday).length;
  const pricePerHourDkk = (steps[reached - 1] ?? rule).pricePerHourDkk ?? 0;
  const toNextStep = (steps[reached]?.afterMinutes ?? Infinity) - meter.paidMinutesToday;
  const toCap = Math.ceil(unitsLeft / unitsPerMinute(pricePerHourDkk));
  return { kind: "charged", pricePerHourDkk, minutes: Math.min(toNextStep, toCap), unitsLeft };
}

function obstacleIn({ status, priceRule, incomplete }: Terms): CostObstacle | null {
  if (status === "no_parking") return "banned";
  if (status === "unknown" || status === "no_data") return "rules_unknown";
  return (priceRule ? priceRule.priceUnknown : incomplete) ? "price_unknown" : null;
}

/** What a stay costs, rounded once. The lines add up to the total. */
export function estimateCost(timeline: Timeline, arrivedAt: Instant, stayMinutes: number): Cost {
  let start = dropSeconds(arrivedAt);
  const departure = start + stayMinutes * MINUTE_MS;
  const meter: Meter = { paidMinutes: 0, paidMinutesToday: 0, unitsToday: 0 };
  const lines: CostLine[] = [];
  let units = 0;
  let oreBeforeLine = 0;

  while (start < departure) {
    const { terms, end: sliceEnd } = timeline.sliceFrom(start);
    const obstacle = obstacleIn(terms);
    if (obstacle) return { totalDkk: null, obstacle, from: start };
    if (wallClock(start).minute === 0) meter.paidMinutesToday = meter.unitsToday = 0;

    const { kind, pricePerHourDkk, ...rate } = currentRate(terms.priceRule, meter);
    const end = Math.min(sliceEnd, departure, start + rate.minutes * MINUTE_MS);
    const minutes = (end - start) / MINUTE_MS;
    const charge = Math.min(minutes * unitsPerMinute(pricePerHourDkk), rate.unitsLeft);

    let line = lines.at(-1);
    if (line?.kind !== kind || line.pricePerHourDkk !== pricePerHourDkk) {
      line = { kind, start, end, pricePerHourDkk, costDkk: 0 };
      lines.push(line);
      oreBeforeLine = toOre(units);
    }
    units += charge;
    line.end = end;
    line.costDkk = (toOre(units) - oreBeforeLine) / 100;

    if (terms.priceRule) {
      meter.paidMinutes += minutes;
      meter.paidMinutesToday += minutes;
      meter.unitsToday += charge;
    }
    start = end;
  }
  return { totalDkk: toOre(units) / 100, lines };
}
